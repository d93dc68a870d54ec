import { BUTTONS } from "./MacPointer.js";

/** A mouse, trackpad or pen, which points at an absolute place in the view. */
export class HardwarePointer {
  #pointer;
  #picture;
  #buttons;
  #onPress;
  /** Presses are edges of this, so a button held through an outage is not pressed again after it. */
  #reported = 0;

  constructor({ pointer, picture, buttons, onPress }) {
    this.#pointer = pointer;
    this.#picture = picture;
    this.#buttons = buttons;
    this.#onPress = onPress;
  }

  handle({ t, x, y, buttons = 0 }) {
    if (Number.isFinite(x + y) && !this.#buttons.isDrift({ x, y })) {
      this.#picture.pointAt({ x, y });
      this.#buttons.moved();
    }
    const pressed = buttons & ~this.#reported;
    this.#reported = buttons;
    if (pressed) this.#onPress();
    else this.#pointer.follow();
    for (const button of BUTTONS) if (!(buttons & button)) this.#buttons.release(button);
    for (const button of BUTTONS) if (pressed & button) this.#buttons.press(button, t);
  }

  /** The device is out of the app's sight, so its releases will not be reported. */
  forget() {
    this.#reported = 0;
  }
}
