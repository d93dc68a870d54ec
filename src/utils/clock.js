/**
 * The clock that the engine is handed outside tests. `now` is monotonic but may stand still while
 * a device sleeps, so time spent in the background is judged by `wall`.
 */
export const systemClock = {
  now: () => performance.now(),
  wall: () => Date.now(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (handle) => clearTimeout(handle),
};

/** Gives the thread back between slices of long work. */
export const nextTask = (clock) => new Promise((resolve) => clock.setTimeout(resolve, 0));

/** One restartable timeout. */
export class Timer {
  #clock;
  #handle = null;

  constructor(clock) {
    this.#clock = clock;
  }

  get running() {
    return this.#handle !== null;
  }

  start(ms, callback) {
    this.stop();
    this.#handle = this.#clock.setTimeout(() => {
      this.#handle = null;
      callback();
    }, ms);
  }

  stop() {
    if (this.#handle !== null) this.#clock.clearTimeout(this.#handle);
    this.#handle = null;
  }
}

const SLICE_MS = 3;

/**
 * Video shares the JavaScript thread, so long work awaits the returned function between small
 * steps. It yields only once a slice's worth of time has gone by.
 */
export function createPacer(clock) {
  let sliceStart = clock.now();
  return async () => {
    if (clock.now() - sliceStart < SLICE_MS) return;
    await nextTask(clock);
    sliceStart = clock.now();
  };
}
