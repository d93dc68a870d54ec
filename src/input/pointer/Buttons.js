const DOUBLE_CLICK_MS = 500;
const MOST_CLICKS = 7;

/** View points that a pointer may drift between the clicks of a double click. */
const CLICK_SLOP = 4;

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The buttons of one pointing device, with its count of clicks in a row. */
export class Buttons {
  #pointer;
  #picture;
  #onRelease;
  #down = new Map();
  #last = null;

  constructor({ pointer, picture, onRelease }) {
    this.#pointer = pointer;
    this.#picture = picture;
    this.#onRelease = onRelease;
  }

  get anyDown() {
    return this.#down.size > 0;
  }

  isDown(button) {
    return this.#down.has(button);
  }

  /** Whether a move to this point is only the drift of a finger during a double click. */
  isDrift(point) {
    const last = this.#last;
    return last?.clicks > 1 && this.isDown(last.button) && distance(point, last.at) <= CLICK_SLOP;
  }

  /** The cursor has moved: beyond the slop, the next click starts a new count. */
  moved() {
    if (this.#last && distance(this.#picture.cursorInView, this.#last.at) > CLICK_SLOP) {
      this.#last = null;
    }
  }

  press(button, t) {
    this.moved();
    const last = this.#last;
    const chained = last?.button === button && t - last.t <= DOUBLE_CLICK_MS;
    // The Mac takes clicks as one gesture only on the same pixel.
    if (chained) this.#picture.pointAt(last.at);
    const clicks = chained ? Math.min(last.clicks + 1, MOST_CLICKS) : 1;
    this.#last = { button, t, clicks, at: this.#picture.cursorInView };
    this.#down.set(button, clicks);
    this.#pointer.press(this, button, clicks);
  }

  release(button) {
    if (!this.isDown(button)) return;
    this.#pointer.release(this, button, this.#down.get(button));
    this.#down.delete(button);
    this.#onRelease();
  }

  releaseAll() {
    for (const button of this.#down.keys()) this.release(button);
    this.#last = null;
  }
}
