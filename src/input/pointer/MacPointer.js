export const LEFT = 1;
export const RIGHT = 2;
export const MIDDLE = 4;
export const BUTTONS = [LEFT, RIGHT, MIDDLE];
export const ANY_BUTTON = LEFT | RIGHT | MIDDLE;

/** The one pointer that the Mac sees, shared by the trackpad, the touch screen and the phone. */
export class MacPointer {
  #outlet;
  #picture;
  #keyboard;
  #holders = new Map(BUTTONS.map((button) => [button, new Set()]));
  #buttons = 0;
  #sent = null;

  constructor({ outlet, picture, keyboard }) {
    this.#outlet = outlet;
    this.#picture = picture;
    this.#keyboard = keyboard;
  }

  get position() {
    const { x, y } = this.#picture.cursor;
    return { x: Math.round(x), y: Math.round(y) };
  }

  /** Tells the Mac where the cursor is, if that is a new pixel. */
  follow() {
    const { x, y } = this.position;
    if (x === this.#sent?.x && y === this.#sent?.y) return;
    this.#keyboard.rest();
    this.#send(0);
  }

  press(holder, button, clicks) {
    this.follow();
    this.#keyboard.rest();
    this.#holders.get(button).add(holder);
    if (this.#buttons & button) return;
    this.#buttons |= button;
    this.#send(clicks);
  }

  release(holder, button, clicks) {
    const holders = this.#holders.get(button);
    if (!holders.delete(holder) || holders.size > 0) return;
    this.#buttons &= ~button;
    this.#send(clicks);
  }

  /** After an outage the Mac's pointer may be anywhere. */
  forgetPosition() {
    this.#sent = null;
  }

  #send(clicks) {
    this.#sent = { ...this.position, buttons: this.#buttons, clicks };
    this.#outlet.send("sendPointer", this.#sent);
  }
}
