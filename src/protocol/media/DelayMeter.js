const TICKS_PER_MS = 24;
const JUMP_MS = 30_000;

/** Queueing delay: how much later than usual pictures arrive, given their timestamps. */
export class DelayMeter {
  #origin = null;
  #timestamp = 0;
  #fast = 0;
  #slow = 0;

  get delayMs() {
    return this.#fast - this.#slow;
  }

  /** Call with the first packet of each picture. */
  add(timestamp, arrival) {
    if (this.#origin !== null) this.#origin += ((timestamp - this.#timestamp) | 0) / TICKS_PER_MS;
    this.#timestamp = timestamp;
    if (this.#origin === null || Math.abs(arrival - this.#origin - this.#fast) > JUMP_MS) {
      this.#origin = arrival;
      this.#fast = this.#slow = 0;
    }
    const lag = arrival - this.#origin;
    this.#fast += 0.1 * (lag - this.#fast);
    this.#slow = Math.min(this.#fast, this.#slow + 0.0001 * (lag - this.#slow));
  }
}
