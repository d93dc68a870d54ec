/** In the order that macOS writes them. */
export const MODIFIERS = {
  control: { symbol: "⌃", label: "Control" },
  option: { symbol: "⌥", label: "Option" },
  shift: { symbol: "⇧", label: "Shift" },
  command: { symbol: "⌘", label: "Command" },
};

/** The keys that a bar button or shortcut can name. Any other key is its one character. */
export const NAMED_KEYS = {
  escape: "Esc",
  tab: "Tab",
  space: "Space",
  return: "Return",
  delete: "Delete",
  forwardDelete: "Forward Delete",
  left: "←",
  down: "↓",
  up: "↑",
  right: "→",
  home: "Home",
  end: "End",
  pageUp: "Page Up",
  pageDown: "Page Down",
  ...Object.fromEntries(Array.from({ length: 12 }, (_, i) => [`f${i + 1}`, `F${i + 1}`])),
  missionControl: "Mission Control",
};

export const DEFAULT_SHORTCUTS = [
  ["copy", "Copy", "c", "command"],
  ["paste", "Paste", "v", "command"],
  ["cut", "Cut", "x", "command"],
  ["undo", "Undo", "z", "command"],
  ["selectAll", "Select All", "a", "command"],
  ["save", "Save", "s", "command"],
  ["spotlight", "Spotlight", "space", "command"],
  ["switchApp", "Switch App", "tab", "command"],
  ["missionControl", "Mission Control", "missionControl"],
  ["closeWindow", "Close Window", "w", "command"],
  ["forceQuit", "Force Quit", "escape", "option", "command"],
].map(([id, label, key, ...modifiers], order) => ({ id, label, keys: [key], modifiers, order }));

export const describeKey = (key) =>
  Object.hasOwn(NAMED_KEYS, key) ? NAMED_KEYS[key] : key.toUpperCase();

/** A shortcut as a Mac menu would show it, such as "⇧⌘Z". */
export function describeShortcut({ keys, modifiers }) {
  const symbols = Object.entries(MODIFIERS)
    .filter(([name]) => modifiers.includes(name))
    .map(([, { symbol }]) => symbol);
  return symbols.join("") + keys.map(describeKey).join(" ");
}
