import { range, usageRun } from "./common.js";

const run = (first, codes) => usageRun(first, codes.split(" "));
const series = (prefix, items) => [...items].map((item) => prefix + item).join(" ");
const functionKeys = (first, count) => series("F", range(first, count));

/** KeyboardEvent codes, which are positions, to USB HID usages. */
export const USAGE_OF_CODE = new Map([
  ...run(0x04, series("Key", "ABCDEFGHIJKLMNOPQRSTUVWXYZ")),
  ...run(0x1e, series("Digit", "1234567890")),
  ...run(0x28, "Enter Escape Backspace Tab Space Minus Equal BracketLeft BracketRight Backslash"),
  ...run(0x33, "Semicolon Quote Backquote Comma Period Slash CapsLock"),
  ...run(0x3a, functionKeys(1, 12)),
  ...run(0x46, "PrintScreen ScrollLock Pause Insert Home PageUp Delete End PageDown"),
  ...run(0x4f, "ArrowRight ArrowLeft ArrowDown ArrowUp NumLock"),
  ...run(
    0x54,
    series("Numpad", ["Divide", "Multiply", "Subtract", "Add", "Enter", ..."1234567890"]),
  ),
  ...run(0x63, "NumpadDecimal IntlBackslash ContextMenu"),
  ...run(0x67, `NumpadEqual ${functionKeys(13, 8)}`),
  ...run(0x75, "Help"),
  ...run(0x85, "NumpadComma"),
  ...run(0x87, "IntlRo KanaMode IntlYen Convert NonConvert"),
  ...run(0x90, "Lang1 Lang2"),
  ...run(0xe0, "ControlLeft ShiftLeft AltLeft MetaLeft ControlRight ShiftRight AltRight MetaRight"),
]);
