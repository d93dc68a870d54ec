import { chordStroke } from "./chordStroke.js";
import { hasRole, hasShortcutRole, leftModifier, namedKey } from "./keyTable.js";
import { isLetter } from "./strokes.js";

const KEY_OF_CHAR = { "\n": "return", "\r": "return", "\t": "tab", "\b": "delete", " ": "space" };

const isPrintable = (key) => [...key].length === 1 && key >= " " && key !== "\x7f";

/** Taps a bar key, which is a name or one character, with exactly these modifiers. */
export function tapKey(keyboard, key, modifiers) {
  if (key === "missionControl") return keyboard.tap(namedKey("up"), [leftModifier("control")]);
  const named = namedKey(key.length === 1 ? KEY_OF_CHAR[key] : key);
  if (named) return keyboard.tap(named, modifiers);
  if (!isPrintable(key)) return;

  const isShortcut = hasShortcutRole(modifiers);
  const shift = hasRole(modifiers, "shift");
  const hasCase = key.toLowerCase() !== key.toUpperCase();
  if (!isShortcut && (!shift || hasCase)) {
    const steps = keyboard.stepsFor(shift ? key.toUpperCase() : key, modifiers);
    for (const step of steps) keyboard.tap(step.stroke, step.modifiers);
    return;
  }
  const isCapital = key !== key.toLowerCase() && isLetter(key.toLowerCase());
  const chord = isCapital ? [...modifiers, leftModifier("shift")] : modifiers;
  keyboard.tap(chordStroke({ label: key }, chord, keyboard.layout), chord);
}

/** Taps a shortcut's keys in turn, under its own modifiers and any that are already held. */
export function tapShortcut(keyboard, { keys, modifiers }, held) {
  const all = [...held, ...modifiers.map(leftModifier).filter(Boolean)];
  for (const key of keys) tapKey(keyboard, key.length === 1 ? key.toLowerCase() : key, all);
}
