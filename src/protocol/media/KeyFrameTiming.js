/** The Mac drops a request that comes within a second of its last key frame. The rest is margin. */
export const REFUSAL_MS = 1005;
// Four repeats land just past the second that a key frame starts if all of it is lost.
const REPEAT_MS = 265;

/** When to ask for a key frame: at once, then now and again, and the moment the Mac will listen. */
export class KeyFrameTiming {
  #askedAt = -Infinity;
  #listensAt = -Infinity;

  /** Any part of a key frame arrived, whether or not the rest will. */
  sawKeyFrame(at) {
    this.#listensAt = at + REFUSAL_MS;
  }

  asked(now) {
    this.#askedAt = now;
  }

  get dueAt() {
    const repeatAt = this.#askedAt + REPEAT_MS;
    return this.#askedAt < this.#listensAt ? Math.min(repeatAt, this.#listensAt) : repeatAt;
  }
}
