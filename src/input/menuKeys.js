const COMMANDS = new Map([
  [0x28, "choose"], // Return
  [0x58, "choose"], // Keypad Enter
  [0x2c, "choose"], // Space
  [0x29, "close"], // Escape
  [0x4f, "next"], // Right
  [0x51, "next"], // Down
  [0x50, "previous"], // Left
  [0x52, "previous"], // Up
]);
const TAB = 0x2b;
// While a software keyboard is up, Return and Space may arrive as its text.
const CHOOSING_TEXT = ["\n", " "];

/** What a device event means in the app's own menus: "next", "previous", "choose" or "close". */
export function menuCommand({ type, down, repeat, usage, text, baseText, mods }) {
  if (type === "text" && CHOOSING_TEXT.includes(text)) return "choose";
  if (type !== "key" || !down) return undefined;
  if (usage === TAB) return mods.includes("shift") ? "previous" : "next";
  if (baseText === "." && mods.includes("command")) return "close";
  const command = COMMANDS.get(usage);
  // A held Return must not go on to press whatever it has just opened.
  return repeat && command === "choose" ? undefined : command;
}
