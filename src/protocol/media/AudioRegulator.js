const PACKET_MS = 10;
const CUSHION_MS = 30;
const CEILING_MS = 200;
const WATCH_MS = 700;

/**
 * Keeps sound live. Late packets make the sink's queue grow by itself into a cushion against the
 * network's jitter. The part of that queue which was never touched in a while is only delay, left
 * by a stall or by a Mac whose clock runs fast, and is shed by skipping packets.
 */
export class AudioRegulator {
  #watchUntil = -Infinity;
  #leastQueuedMs = 0;
  #toSkip = 0;

  /** What to do with a packet: "play" it, "skip" it, or "flush" the queue and then play it. */
  decide(queuedMs, now) {
    if (queuedMs >= CEILING_MS) {
      this.#leastQueuedMs = this.#toSkip = 0;
      return "flush";
    }
    this.#leastQueuedMs = Math.min(this.#leastQueuedMs, queuedMs);
    if (now >= this.#watchUntil) {
      this.#toSkip = Math.floor((this.#leastQueuedMs - CUSHION_MS) / PACKET_MS);
      this.#leastQueuedMs = Infinity;
      this.#watchUntil = now + WATCH_MS;
    }
    if (this.#toSkip <= 0) return "play";
    this.#toSkip--;
    return "skip";
  }
}
