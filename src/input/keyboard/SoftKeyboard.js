import { hasShortcutRole, onlyRole } from "./keyTable.js";
import { isLetter } from "./strokes.js";
import { tapKey, tapShortcut } from "./taps.js";

/** The software keyboard and the keyboard bar, which share the sticky modifiers. */
export class SoftKeyboard {
  #keyboard;
  #sticky;
  /** The start of a composition that has already gone to the Mac as a shortcut. */
  #spent = "";

  constructor({ keyboard, sticky }) {
    this.#keyboard = keyboard;
    this.#sticky = sticky;
  }

  type(text) {
    const fresh = text.startsWith(this.#spent) ? text.slice(this.#spent.length) : text;
    this.#spent = "";
    for (const char of fresh.replaceAll("\r\n", "\n")) this.#typeCharacter(char);
  }

  /**
   * A composition stays on the device until it is committed, but some keyboards compose every
   * word, and Command with a letter cannot wait for that. Returns what is still being composed.
   */
  compose(text) {
    if (!text.startsWith(this.#spent)) this.#spent = "";
    const fresh = text.slice(this.#spent.length);
    const active = [...this.#sticky.locked, ...this.#sticky.latched];
    if (!isLetter(fresh) || !hasShortcutRole(active)) return fresh;
    this.#spent = text;
    this.#typeCharacter(fresh);
    return "";
  }

  tapKey(key) {
    this.#withLatched((latched) =>
      tapKey(this.#keyboard, key, [...this.#keyboard.resting, ...latched]),
    );
  }

  tapShortcut(shortcut) {
    this.#withLatched((latched) =>
      tapShortcut(this.#keyboard, shortcut, [...this.#keyboard.resting, ...latched]),
    );
  }

  /** Text already shows the effect of any hardware modifier, so only Caps Lock is left as it is. */
  #typeCharacter(char) {
    const capsLock = onlyRole(this.#keyboard.resting, "capsLock");
    this.#withLatched((latched) =>
      tapKey(this.#keyboard, char, [...capsLock, ...this.#sticky.locked, ...latched]),
    );
  }

  #withLatched(tap) {
    tap(this.#sticky.latched);
    this.#sticky.clearLatched();
    this.#keyboard.lift();
  }
}
