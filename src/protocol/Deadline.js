import { Timer } from "../utils/clock.js";

/**
 * A time limit on the Mac. It never runs out in the background, where the reply may be sitting
 * unread, and starts afresh on return.
 */
export class Deadline {
  #timer;
  #pending = null;
  #suspended = false;

  constructor(clock) {
    this.#timer = new Timer(clock);
  }

  get isSet() {
    return this.#pending !== null;
  }

  start(ms, onMissed) {
    this.#pending = [ms, onMissed];
    if (this.#suspended) return;
    this.#timer.start(ms, () => {
      this.#pending = null;
      onMissed();
    });
  }

  stop() {
    this.#pending = null;
    this.#timer.stop();
  }

  setSuspended(suspended) {
    if (suspended === this.#suspended) return;
    this.#suspended = suspended;
    if (suspended) this.#timer.stop();
    else if (this.#pending) this.start(...this.#pending);
  }
}
