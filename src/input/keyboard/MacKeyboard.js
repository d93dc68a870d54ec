import { hasRole, usKey } from "./keyTable.js";
import { MacLayout } from "./MacLayout.js";
import { isAscii, isLetter, strokeId, textStroke } from "./strokes.js";

function isPaste({ keysym, keyCode }, modifiers) {
  if (!hasRole(modifiers, "command")) return false;
  const char = String.fromCharCode(keysym < 0x80 ? keysym : 0).toLowerCase();
  return isLetter(char) ? char === "v" : keyCode === usKey("v").keyCode;
}

/**
 * The one keyboard that the Mac sees, shared by the hardware keyboard, the bar and the phone.
 * Each key names the modifiers that it needs; between keys, the holders' modifiers are down.
 */
export class MacKeyboard {
  type = "ansi";
  secureInput = false;
  layout = new MacLayout();

  #outlet;
  #beforePaste;
  #holders = new Set();
  #modifiers = [];
  #pressed = new Map();

  constructor({ outlet, beforePaste }) {
    this.#outlet = outlet;
    this.#beforePaste = beforePaste;
  }

  /** `held()` gives the modifiers that a holder keeps down. Returns the function that removes it. */
  addHolder(held) {
    this.#holders.add(held);
    return () => this.#holders.delete(held);
  }

  get resting() {
    return [...this.#holders].flatMap((held) => held());
  }

  /** A password field takes only ASCII by keysym, so other text needs the Mac's own keys. */
  needsKeys(text) {
    return this.secureInput && !isAscii(text);
  }

  /** The presses that type this text, as `{ stroke, modifiers }`. */
  stepsFor(text, modifiers) {
    return [...text].flatMap(
      (char) =>
        (this.needsKeys(char) && this.layout.spell(char)) || {
          stroke: textStroke(char),
          modifiers,
        },
    );
  }

  /** Brings the Mac's modifiers in line with the holders. */
  rest() {
    this.#setModifiers(this.resting);
  }

  /** Like `rest`, but only lets go: a needless tap of a modifier can trigger something on a Mac. */
  lift() {
    this.#keepOnly(this.resting);
  }

  press(stroke, modifiers) {
    this.#setModifiers(modifiers);
    if (isPaste(stroke, modifiers)) this.#outlet.holdUntil(this.#beforePaste?.());
    const id = strokeId(stroke);
    this.#pressed.set(id, (this.#pressed.get(id) ?? 0) + 1);
    this.#send(stroke, true);
  }

  repeat(stroke, modifiers) {
    this.#setModifiers(modifiers);
    this.#send(stroke, true);
  }

  release(stroke) {
    const id = strokeId(stroke);
    const fingers = this.#pressed.get(id) - 1;
    if (fingers > 0) return void this.#pressed.set(id, fingers);
    this.#pressed.delete(id);
    this.#send(stroke, false);
  }

  tap(stroke, modifiers) {
    this.press(stroke, modifiers);
    this.release(stroke);
  }

  #setModifiers(wanted) {
    this.#keepOnly(wanted);
    for (const key of wanted) {
      if (this.#modifiers.includes(key)) continue;
      this.#modifiers.push(key);
      this.#send(key, true);
    }
  }

  #keepOnly(wanted) {
    const unwanted = this.#modifiers.filter((key) => !wanted.includes(key));
    if (unwanted.length === 0) return;
    this.#modifiers = this.#modifiers.filter((key) => wanted.includes(key));
    for (const key of unwanted.reverse()) this.#send(key, false);
  }

  #send({ keysym, keyCode }, down) {
    this.#outlet.send("sendKey", { down, keysym, keyCode, keyboard: this.type });
  }
}
