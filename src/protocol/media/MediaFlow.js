import { POSITION_MASK, slotSizeOf } from "./ring.js";
import { readSenderReport, receiverReport } from "./rtcp.js";
import { Srtcp } from "./Srtcp.js";
import { SrtpReceiver } from "./SrtpReceiver.js";

const SLOT_BYTES = 1536;
const BATCH_PACKETS = 256;

/**
 * One UDP flow with the keys of the current offer. Its consumer has `take` (see SrtpReceiver),
 * `takeSenderReport(report, at)` and `oldestNeeded(cursor)`, the first position to keep.
 */
export class MediaFlow {
  #clock;
  #crypto;
  #unsubscribe;
  #cursor = 0;
  #released = 0;
  #skew = 0;
  #receiver = null;
  #incoming = null;
  #outgoing = null;
  #lost = 0;
  // Packets that passed while nobody was listening are not lost.
  #passedOver = 0;

  healthy = true;
  /** When the newest authenticated RTP packet arrived, and the newest of any kind. */
  packetAt = -Infinity;
  heardAt = -Infinity;

  constructor({ port, clock }, endpoints, slots, onPackets) {
    this.#clock = clock;
    this.#crypto = port.crypto;
    this.flow = port.openFlow({ ...endpoints, slots, slotSize: SLOT_BYTES });
    this.#unsubscribe = [
      this.flow.on("packets", onPackets),
      this.flow.on("error", () => (this.healthy = false)),
    ];
  }

  setKeys({ sendKey, receiveKey, ssrc }) {
    this.ssrc = ssrc;
    this.#receiver = new SrtpReceiver(this.flow, this.#crypto, receiveKey);
    this.#incoming = new Srtcp(this.#crypto, receiveKey);
    this.#outgoing = new Srtcp(this.#crypto, sendKey);
    this.#lost = this.#passedOver = 0;
  }

  /** Throws away what is queued. Later packets go to `consumer`, or nowhere if it is null. */
  deliverTo(consumer) {
    if (this.#receiver) this.#receiver.consumer = consumer;
    this.packetAt = this.heardAt = -Infinity;
    this.discard();
  }

  discard() {
    this.#cursor = this.#released = this.flow.poll(this.#released);
    this.flow.poll(this.#released);
  }

  /** Handles what has arrived, in batches, until `deadline`. True if nothing is left. */
  drain(deadline) {
    const receiver = this.#receiver;
    const { consumer } = receiver;
    let waiting = (this.flow.poll(this.#released) - this.#cursor) & POSITION_MASK;
    if (waiting > 0) this.#skew = this.#clock.now() - this.flow.now();
    while (waiting > 0) {
      const count = Math.min(waiting, BATCH_PACKETS);
      const lastSlot = receiver.read(this.#cursor, count);
      if (receiver.consumer !== consumer) return true;
      if (lastSlot >= 0) {
        if (this.packetAt === -Infinity) this.#passedOver = this.#sum("missing") - this.#lost;
        this.heardAt = this.packetAt = this.arrivalOf(lastSlot);
      }
      for (let at = 0; at < receiver.controlSlots.length; at++) {
        this.#readControl(receiver.controlSlots[at], consumer);
      }
      this.#cursor = (this.#cursor + count) & POSITION_MASK;
      waiting -= count;
      if (this.#clock.now() >= deadline) break;
    }
    this.#released = consumer.oldestNeeded(this.#cursor);
    return waiting === 0;
  }

  /** When the packet at a position arrived, on the engine's clock. */
  arrivalOf(position) {
    const { arrivals } = this.flow;
    return arrivals[position & (arrivals.length - 1)] + this.#skew;
  }

  send(packet) {
    if (this.healthy) this.flow.send(this.#outgoing.protect(packet));
  }

  sendReceiverReport() {
    this.send(receiverReport(this.ssrc));
  }

  /** Counts under the current keys. */
  get totals() {
    this.#lost = Math.max(this.#lost, this.#sum("missing") - this.#passedOver);
    return { packets: this.#sum("received"), bytes: this.#receiver.bytes, lost: this.#lost };
  }

  close() {
    if (this.#receiver) this.#receiver.consumer = null;
    this.#unsubscribe.forEach((unsubscribe) => unsubscribe());
    this.flow.close();
  }

  #sum(count) {
    return [...this.#receiver.sources.values()].reduce((sum, source) => sum + source[count], 0);
  }

  #readControl(slot, consumer) {
    const start = slot * slotSizeOf(this.flow);
    const sealed = this.flow.ring.subarray(start, start + this.flow.lengths[slot]);
    const packet = this.#incoming.unprotect(sealed);
    if (!packet) return;
    this.heardAt = Math.max(this.heardAt, this.arrivalOf(slot));
    const report = readSenderReport(packet);
    if (report) consumer.takeSenderReport(report, this.arrivalOf(slot));
  }
}
