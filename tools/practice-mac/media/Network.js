import { Timer } from "../../../src/utils/clock.js";

/** About 400 Mbit/s, in bursts that a stock socket buffer holds. */
const PACED_PACKETS_PER_MS = 48;

/** What happens to the Mac's datagrams on their way: loss, disorder, forgery, stalls and pacing. */
export class Network {
  #mac;
  #state;
  #queue = [];
  #pause;
  #swap;
  #overtaken = null;

  constructor(mac) {
    this.#mac = mac;
    this.#pause = new Timer(mac.clock);
    this.#swap = new Timer(mac.clock);
    this.reseed(mac.faults.seed);
  }

  reseed(seed) {
    // Small seeds are spread out, or their first draws would all be near zero.
    this.#state = Math.imul(seed, 0x9e3779b9) | 1;
  }

  /** `packets` are `{ bytes, deliver, ...what a fault's test may look at }`. */
  send(packets) {
    const { faults } = this.#mac;
    for (const packet of packets) {
      if (faults.silent || faults.udpBlocked === true || faults.udpBlocked === packet.flow)
        continue;
      if (packet.isLast && faults.tailLoss > 0) faults.tailLoss--;
      else if (!this.#strikes(faults.loss, packet)) this.#pass(packet, faults);
    }
    this.#drain();
  }

  stall(ms) {
    this.#pause.start(ms, () => this.#drain());
  }

  close() {
    this.#pause.stop();
    this.#swap.stop();
    this.#queue = [];
  }

  #pass(packet, { forge, reorder, duplicate }) {
    if (this.#strikes(forge, packet)) {
      const bytes = Buffer.from(packet.bytes);
      bytes[bytes.length - 11] ^= 0x40;
      this.#queue.push({ ...packet, bytes });
    }
    if (!this.#overtaken && this.#strikes(reorder, packet)) {
      this.#overtaken = packet;
      return this.#swap.start(1, () => {
        this.#releaseOvertaken();
        this.#drain();
      });
    }
    this.#queue.push(packet);
    if (this.#strikes(duplicate, packet)) this.#queue.push(packet);
    if (this.#overtaken?.flow === packet.flow) this.#releaseOvertaken();
  }

  #releaseOvertaken() {
    this.#swap.stop();
    this.#queue.push(this.#overtaken);
    this.#overtaken = null;
  }

  #drain() {
    if (this.#pause.running) return;
    const burst = this.#queue.splice(0, this.#mac.options.paced ? PACED_PACKETS_PER_MS : Infinity);
    if (this.#queue.length > 0) this.stall(1);
    for (const { deliver, bytes } of burst) deliver(bytes);
  }

  /** A fault is a share of all packets, or a test of each. */
  #strikes(fault, packet) {
    if (typeof fault === "function") return fault(packet);
    return fault > 0 && this.#random() < fault;
  }

  #random() {
    this.#state ^= this.#state << 13;
    this.#state ^= this.#state >>> 17;
    this.#state ^= this.#state << 5;
    return (this.#state >>> 0) / 2 ** 32;
  }
}
