import { DEFAULT_SHORTCUTS, MODIFIERS, NAMED_KEYS } from "../../input/barKeys.js";

/** Stored in place of a built-in shortcut that was removed, so that it does not come back. */
export const REMOVED = { removed: true };

const isKey = (key) =>
  typeof key === "string" && (Object.hasOwn(NAMED_KEYS, key) || [...key].length === 1);
const isModifier = (name) => Object.hasOwn(MODIFIERS, name);
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);

/** A stored shortcut, or undefined if this release could not send it. */
export function readShortcut(record, id) {
  if (record?.removed === true) return REMOVED;
  const usable =
    typeof record?.label === "string" &&
    Number.isFinite(record.order) &&
    isListOf(record.keys, isKey) &&
    record.keys.length > 0 &&
    isListOf(record.modifiers, isModifier);
  return usable ? { ...record, id } : undefined;
}

/** The bar's shortcuts in order: the built-in ones, overlaid with the stored records. */
export function shortcutsFrom(stored) {
  const all = new Map([...DEFAULT_SHORTCUTS.map((shortcut) => [shortcut.id, shortcut]), ...stored]);
  return [...all.values()].filter((record) => record !== REMOVED).sort((a, b) => a.order - b.order);
}
