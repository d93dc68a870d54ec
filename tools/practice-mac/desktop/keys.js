const FUNCTION_CODES = [
  122, 120, 99, 118, 96, 97, 98, 100, 101, 109, 103, 111, 105, 107, 113, 106, 64, 79, 80, 90,
];
const KEYPAD_CODES = [82, 83, 84, 85, 86, 87, 88, 89, 91, 92];

const key = (name, keyCode, keysym, extra) => ({ name, keyCode, keysym, ...extra });
const pair = (modifier, title, codes, firstKeysym) =>
  ["left", "right"].map((side, at) => key(side + title, codes[at], firstKeysym + at, { modifier }));

/** The keys that no layout changes. */
const FIXED_KEYS = [
  ...pair("command", "Command", [55, 54], 0xffeb),
  ...pair("option", "Option", [58, 61], 0xffe7),
  ...pair("control", "Control", [59, 62], 0xffe3),
  ...pair("shift", "Shift", [56, 60], 0xffe1),
  key("capsLock", 57, 0xffe5),
  key("fn", 63),
  key("return", 36, 0xff0d, { text: "\n" }),
  key("tab", 48, 0xff09, { text: "\t" }),
  key("space", 49, 0x20, { text: " " }),
  key("delete", 51, 0xff08),
  key("escape", 53, 0xff1b),
  key("left", 123, 0xff51),
  key("up", 126, 0xff52),
  key("right", 124, 0xff53),
  key("down", 125, 0xff54),
  key("home", 115, 0xff50),
  key("end", 119, 0xff57),
  key("pageUp", 116, 0xff55),
  key("pageDown", 121, 0xff56),
  key("forwardDelete", 117, 0xffff),
  key("help", 114, 0xff6a),
  ...FUNCTION_CODES.map((code, at) => key(`f${at + 1}`, code, 0xffbe + at)),
  ...KEYPAD_CODES.map((code, at) => key(`keypad${at}`, code, 0xffb0 + at, { text: `${at}` })),
  key("keypadMultiply", 67, 0xffaa, { text: "*" }),
  key("keypadPlus", 69, 0xffab, { text: "+" }),
  key("keypadMinus", 78, 0xffad, { text: "-" }),
  key("keypadDecimal", 65, 0xffae, { text: "." }),
  key("keypadDivide", 75, 0xffaf, { text: "/" }),
  key("keypadEquals", 81, 0xffbd, { text: "=" }),
  key("keypadEnter", 76, 0xff8d, { text: "\n" }),
  key("keypadClear", 71, 0xff7f),
  key("yen", 93, undefined, { text: "¥" }),
  key("ro", 94, undefined, { text: "_" }),
  key("eisu", 102),
  key("kana", 104),
];

export const X11_ALT = [0xffe9, 0xffea];
const HYPER = [0xffed, 0xffee];

export const KEYS_BY_CODE = new Map(FIXED_KEYS.map((fixed) => [fixed.keyCode, fixed]));
export const KEYS_BY_KEYSYM = new Map(FIXED_KEYS.map((fixed) => [fixed.keysym, fixed]));
for (const [left, right] of [X11_ALT, HYPER]) {
  KEYS_BY_KEYSYM.set(left, KEYS_BY_CODE.get(55)).set(right, KEYS_BY_CODE.get(54));
}

/** These act on a press alone, and are never held. */
export const VENDOR_KEYS = new Map([
  [0x1008fd00, "launchpad"],
  [0x1008fd01, "showDesktop"],
  [0x1008fd02, "missionControl"],
  [0x1008fd03, "appWindows"],
]);

/** The character that a keysym stands for, if any. */
export function characterOf(keysym) {
  const isLatin1 = (keysym >= 0x20 && keysym < 0x7f) || (keysym >= 0xa0 && keysym <= 0xff);
  if (isLatin1) return String.fromCodePoint(keysym);
  const codePoint = keysym - 0x01000000;
  return codePoint >= 0x20 && codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : undefined;
}
