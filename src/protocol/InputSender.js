import { concat } from "../utils/bytes.js";
import { Timer } from "../utils/clock.js";
import {
  keyEvent,
  magnifyMessages,
  pointerEvent,
  scrollMessages,
} from "./messages/inputMessages.js";

const SHIFT = { keysym: 0xffe1, keyCode: 56 };
// A Mac may ignore the pointer for a second after a layout. The rest is margin.
const DEAF_MS = 1200;
const MAX_MICROSECONDS = 0x7fffffff;

/** Puts input on the wire, and knows what is down there, since a close releases nothing. */
export class InputSender {
  #layout = null;
  #deafTimer;
  #channel;
  #clock;
  #encrypt;
  #takesGestures;
  #lastEventAt;
  #heldKeys = new Map();
  #lastPointer = null;
  #mayControl = true;

  constructor({ channel, clock, encrypt, takesGestures }) {
    this.#channel = channel;
    this.#clock = clock;
    this.#encrypt = encrypt;
    this.#takesGestures = takesGestures;
    this.#lastEventAt = clock.now();
    this.#deafTimer = new Timer(clock);
  }

  /** Positions are clamped to it. A drag's release may now go unheard, so it is sent again. */
  setLayout(layout) {
    this.#layout = layout;
    if (!this.#lastPointer?.buttons && !this.#deafTimer.running) return;
    this.#deafTimer.start(DEAF_MS, () => this.pointer({ ...this.#lastPointer, clicks: 0 }));
  }

  /** A Mac can lose the first key of a connection, so that key is one that does nothing. */
  warmUp() {
    this.key({ ...SHIFT, down: true });
    this.key({ ...SHIFT, down: false });
  }

  /** A Mac that only lets us watch drops releases too, so those are made up for afterwards. */
  setMayControl(mayControl) {
    const isRegained = mayControl && !this.#mayControl;
    this.#mayControl = mayControl;
    if (isRegained) this.releaseAll();
  }

  key(event) {
    if (!this.#mayControl) return;
    const name = Number.isInteger(event.keyCode) ? `code ${event.keyCode}` : event.keysym;
    if (event.down) this.#heldKeys.set(name, event);
    else this.#heldKeys.delete(name);
    this.#sendWrapped(keyEvent, event);
  }

  pointer(event) {
    if (!this.#mayControl) return;
    this.#lastPointer = event;
    this.#sendWrapped(pointerEvent, this.#clamped(event));
  }

  scroll(event) {
    this.#sendGesture(scrollMessages, event);
  }

  magnify(event) {
    this.#sendGesture(magnifyMessages, event);
  }

  releaseAll() {
    if (this.#lastPointer?.buttons) this.pointer({ ...this.#lastPointer, buttons: 0 });
    for (const event of [...this.#heldKeys.values()].reverse()) this.key({ ...event, down: false });
  }

  close() {
    this.#deafTimer.stop();
    this.releaseAll();
  }

  #clamped(event) {
    const clamp = (value, size) => Math.max(0, Math.min(size - 1, Math.round(value)));
    const { width, height } = this.#layout;
    return { ...event, x: clamp(event.x, width), y: clamp(event.y, height) };
  }

  #sendWrapped(build, event) {
    const now = this.#clock.now();
    // With a time of zero the Mac would chain every press at an unmoved pointer.
    const elapsed = Math.max(1, Math.round(1000 * (now - this.#lastEventAt)));
    this.#lastEventAt = now;
    const { flag, block } = build(event, Math.min(elapsed, MAX_MICROSECONDS));
    this.#channel.send(concat([0x10, flag], this.#encrypt(block)));
  }

  #sendGesture(build, event) {
    if (!this.#takesGestures || !this.#mayControl) return;
    for (const message of build(this.#clamped(event))) this.#channel.send(message);
  }
}
