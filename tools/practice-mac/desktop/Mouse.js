const BUTTONS = { left: 1, right: 2, middle: 4 };
/** Masks that scroll when they are all that is down, and by how many points. */
const WHEEL_MASKS = { 8: 2, 16: -2 };
const DOUBLE_CLICK_MS = 500;
const DRAG_POINTS = 3;

/** Turns pointer events into moves, presses, clicks and drags. Positions are layout pixels. */
export class Mouse {
  #clock;
  #report;
  #presses = new Map();
  #lastPress = null;
  position = { x: 0, y: 0 };

  constructor(clock, report) {
    this.#clock = clock;
    this.#report = report;
  }

  get heldButtons() {
    return [...this.#presses.keys()];
  }

  handle({ x, y, buttons, clicks, microseconds }, display) {
    const at = { x: Math.min(x, display.width - 1), y: Math.min(y, display.height - 1) };
    if (at.x !== this.position.x || at.y !== this.position.y) {
      this.position = at;
      for (const press of this.#presses.values()) {
        press.dragged ||= Math.hypot(at.x - press.x, at.y - press.y) > DRAG_POINTS * display.scale;
      }
      this.#report({ type: "pointer", ...at, buttons: this.heldButtons });
    }
    if (buttons in WHEEL_MASKS) {
      const still = { phase: "none", momentum: "none", wheel: true };
      this.#report({ type: "scroll", dx: 0, dy: WHEEL_MASKS[buttons], ...still, ...at });
    }
    for (const [button, mask] of Object.entries(BUTTONS)) {
      const down = (buttons & mask) !== 0;
      if (down && !this.#presses.has(button)) this.#press(button, clicks, microseconds);
      else if (!down && this.#presses.has(button)) this.#release(button);
    }
  }

  /** Without a count the Mac chains presses at one spot, and without a time it chains them all. */
  #press(button, clicks, microseconds) {
    const { x, y } = this.position;
    const last = this.#lastPress;
    const time = this.#clock.now();
    const isSameSpot = last?.button === button && last.x === x && last.y === y;
    const chains = isSameSpot && (microseconds === 0 || time - last.time <= DOUBLE_CLICK_MS);
    const count = clicks || (chains ? last.count + 1 : 1);
    this.#lastPress = { button, x, y, time, count, dragged: false };
    this.#presses.set(button, this.#lastPress);
    this.#report({ type: "button", down: true, button, x, y, count });
  }

  #release(button) {
    const { x, y, count, dragged } = this.#presses.get(button);
    this.#presses.delete(button);
    this.#report({ type: "button", down: false, button, ...this.position, count });
    if (dragged) this.#report({ type: "drag", button, from: { x, y }, ...this.position });
    else this.#report({ type: "click", button, ...this.position, count });
  }
}
