import { NAMED_KEYS } from "../../../input/barKeys.js";

const MAX_LABEL_LENGTH = 20;

const squash = (text) => text.toLowerCase().replaceAll(" ", "");

/** The key that some text names: one character, or a key's name or label. Otherwise null. */
export function parseKey(text) {
  if (text === " ") return "space";
  const wanted = squash(text).normalize("NFC");
  const named = Object.entries(NAMED_KEYS).find((names) => names.map(squash).includes(wanted));
  return named?.[0] ?? ([...wanted].length === 1 ? wanted : null);
}

/** Reads the New shortcut form. Gives `{ values, errors }`, with a message for each bad field. */
export function readShortcutForm(form) {
  const errors = {};

  const label = form.label.trim();
  if (label === "") errors.label = "Enter a name for this shortcut.";
  else if ([...label].length > MAX_LABEL_LENGTH) {
    errors.label = `Use at most ${MAX_LABEL_LENGTH} characters.`;
  }

  const key = parseKey(form.key);
  if (key === null) errors.key = "Type one character, or pick a key below.";

  return { values: { label, keys: [key], modifiers: form.modifiers }, errors };
}
