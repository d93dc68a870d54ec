import { hasRole, leftModifier, namedKey, onlyRole } from "./keyTable.js";
import { chordStroke, isLetter, textStroke } from "./strokes.js";

const KEY_OF_CHAR = { "\n": "return", "\r": "return", "\t": "tab", "\b": "delete", " ": "space" };
const SHORTCUT_ROLES = ["command", "control", "option"];

const isPrintable = (key) => [...key].length === 1 && key >= " " && key !== "\x7f";

/** Taps a bar key, which is a name or one character, with exactly these modifiers. */
function tapKey(keyboard, key, modifiers) {
  if (key === "missionControl") return keyboard.tap(namedKey("up"), [leftModifier("control")]);
  const named = namedKey(key.length === 1 ? KEY_OF_CHAR[key] : key);
  if (named) return keyboard.tap(named, modifiers);
  if (!isPrintable(key)) return;

  const isShortcut = SHORTCUT_ROLES.some((role) => hasRole(modifiers, role));
  if (!isShortcut && !hasRole(modifiers, "shift")) return keyboard.tap(textStroke(key), modifiers);
  if (!isShortcut && key.toLowerCase() !== key.toUpperCase()) {
    for (const char of key.toUpperCase()) keyboard.tap(textStroke(char), modifiers);
    return;
  }
  const isCapital = key !== key.toLowerCase() && isLetter(key.toLowerCase());
  const chord = isCapital ? [...modifiers, leftModifier("shift")] : modifiers;
  keyboard.tap(chordStroke({ label: key }, chord, keyboard.layoutName), chord);
}

/** Taps a shortcut's keys in turn, under its own modifiers and any that are already held. */
export function tapShortcut(keyboard, { keys, modifiers }, held) {
  const all = [...held, ...modifiers.map(leftModifier).filter(Boolean)];
  for (const key of keys) tapKey(keyboard, key.length === 1 ? key.toLowerCase() : key, all);
}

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
    if (!isLetter(fresh) || !SHORTCUT_ROLES.some((role) => hasRole(active, role))) return fresh;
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
