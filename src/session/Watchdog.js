import { RETURN_KEY_FRAME_MS, RETURN_PACKET_MS } from "../protocol/linkInterface.js";
import { Timer } from "../utils/clock.js";

const SILENCE_MS = 5000;
// While the stream is rightly quiet, only TCP shows life: a heartbeat about every 2 s.
const BUSY_SILENCE_MS = 15_000;
// Less than the silence, since a heartbeat from just before the packets stopped proves nothing.
const RECENT_HEARTBEAT_MS = 4000;

/**
 * Notices a dead stream. A still desktop sends no video, so life is judged by authenticated
 * packets, not by frames. It calls `onStreamLost` while TCP still answers, else `onLinkLost`.
 */
export class Watchdog {
  #clock;
  #onStreamLost;
  #onLinkLost;
  #silence;
  #returnPacket;
  #returnKeyFrame;
  #watching = false;
  #busy = false;
  #heardAt = -Infinity;

  constructor({ clock, onStreamLost, onLinkLost }) {
    this.#clock = clock;
    this.#onStreamLost = onStreamLost;
    this.#onLinkLost = onLinkLost;
    this.#silence = new Timer(clock);
    this.#returnPacket = new Timer(clock);
    this.#returnKeyFrame = new Timer(clock);
  }

  get tcpIsAlive() {
    return this.#clock.now() - this.#heardAt < RECENT_HEARTBEAT_MS;
  }

  start() {
    this.#watching = true;
    this.#rearm();
  }

  /** Back from the background, where the stream has often ended unnoticed. */
  startAfterReturn() {
    this.start();
    if (this.#busy) return;
    this.#returnPacket.start(RETURN_PACKET_MS, this.#onStreamLost);
    this.#returnKeyFrame.start(RETURN_KEY_FRAME_MS, this.#onStreamLost);
  }

  stop() {
    this.#watching = false;
    this.#silence.stop();
    this.#endReturn();
  }

  /** A resize, a restart or a sleeping display: no packets are due. */
  setBusy(busy) {
    this.#busy = busy;
    if (busy) this.#endReturn();
    this.#rearm();
  }

  onPacket() {
    this.#returnPacket.stop();
    this.#rearm();
  }

  onPicture() {
    this.#returnKeyFrame.stop();
  }

  onHeartbeat() {
    this.#heardAt = this.#clock.now();
    if (this.#busy) this.#rearm();
  }

  #endReturn() {
    this.#returnPacket.stop();
    this.#returnKeyFrame.stop();
  }

  #rearm() {
    if (!this.#watching) return;
    if (this.#busy) return this.#silence.start(BUSY_SILENCE_MS, this.#onLinkLost);
    this.#silence.start(SILENCE_MS, () =>
      this.tcpIsAlive ? this.#onStreamLost() : this.#onLinkLost(),
    );
  }
}
