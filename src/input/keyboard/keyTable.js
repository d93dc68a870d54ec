// Every key by its USB HID usage, with its Mac key code. A printing key has `char`, its label on a
// US keyboard. Any other key has an X11 `keysym`, and a `name` or a modifier `role`.

export const KEYS = new Map();

function addPrinting(firstUsage, chars, keyCodes) {
  keyCodes.forEach((keyCode, i) => KEYS.set(firstUsage + i, { char: chars[i], keyCode }));
}

function addNamed(usage, name, keysym, keyCode) {
  KEYS.set(usage, { name, keysym, keyCode });
}

addPrinting(0x04, "abcdefghijklm", [0, 11, 8, 2, 14, 3, 5, 4, 34, 38, 40, 37, 46]);
addPrinting(0x11, "nopqrstuvwxyz", [45, 31, 35, 12, 15, 1, 17, 32, 9, 13, 7, 16, 6]);
addPrinting(0x1e, "1234567890", [18, 19, 20, 21, 23, 22, 26, 28, 25, 29]);
addPrinting(0x2d, "-=[]\\\\;'`,./", [27, 24, 33, 30, 42, 42, 41, 39, 50, 43, 47, 44]);
addPrinting(0x64, "`", [50]);
addPrinting(0x87, "_", [94]);
addPrinting(0x89, "¥", [93]);

[
  [0x28, "return", 0xff0d, 36],
  [0x29, "escape", 0xff1b, 53],
  [0x2a, "delete", 0xff08, 51],
  [0x2b, "tab", 0xff09, 48],
  [0x2c, "space", 0x20, 49],
  [0x49, "help", 0xff6a, 114],
  [0x4a, "home", 0xff50, 115],
  [0x4b, "pageUp", 0xff55, 116],
  [0x4c, "forwardDelete", 0xffff, 117],
  [0x4d, "end", 0xff57, 119],
  [0x4e, "pageDown", 0xff56, 121],
  [0x4f, "right", 0xff53, 124],
  [0x50, "left", 0xff51, 123],
  [0x51, "down", 0xff54, 125],
  [0x52, "up", 0xff52, 126],
  [0x53, "keypadClear", 0xff7f, 71],
  [0x54, "keypadDivide", 0xffaf, 75],
  [0x55, "keypadMultiply", 0xffaa, 67],
  [0x56, "keypadMinus", 0xffad, 78],
  [0x57, "keypadPlus", 0xffab, 69],
  [0x58, "keypadEnter", 0xff8d, 76],
  [0x62, "keypad0", 0xffb0, 82],
  [0x63, "keypadDecimal", 0xffae, 65],
  [0x65, "menu", 0xff67, 110],
  [0x67, "keypadEquals", 0xffbd, 81],
  [0x85, "keypadComma", 0xffac, 95],
  [0x90, "kana", 0, 104],
  [0x91, "eisu", 0, 102],
].forEach((row) => addNamed(...row));

[83, 84, 85, 86, 87, 88, 89, 91, 92].forEach((keyCode, i) =>
  addNamed(0x59 + i, `keypad${i + 1}`, 0xffb1 + i, keyCode),
);
[122, 120, 99, 118, 96, 97, 98, 100, 101, 109, 103, 111].forEach((keyCode, i) =>
  addNamed(0x3a + i, `f${i + 1}`, 0xffbe + i, keyCode),
);
[105, 107, 113, 106, 64, 79, 80, 90].forEach((keyCode, i) =>
  addNamed(0x68 + i, `f${i + 13}`, 0xffca + i, keyCode),
);

// Option is X11's Meta: the Mac reads X11's Alt as Command.
[
  [0x39, "capsLock", 0xffe5, 57],
  [0xe0, "control", 0xffe3, 59],
  [0xe1, "shift", 0xffe1, 56],
  [0xe2, "option", 0xffe7, 58],
  [0xe3, "command", 0xffeb, 55],
  [0xe4, "control", 0xffe4, 62],
  [0xe5, "shift", 0xffe2, 60],
  [0xe6, "option", 0xffe8, 61],
  [0xe7, "command", 0xffec, 54],
].forEach(([usage, role, keysym, keyCode]) => KEYS.set(usage, { role, keysym, keyCode }));

// PC keys take the meaning that a Mac gives them: Print Screen, Scroll Lock and Pause are F13 to
// F15, and the Japanese conversion keys are Kana and Eisu.
[
  [0x46, 0x68],
  [0x47, 0x69],
  [0x48, 0x6a],
  [0x75, 0x49],
  [0x88, 0x90],
  [0x8a, 0x90],
  [0x8b, 0x91],
].forEach(([usage, twin]) => KEYS.set(usage, KEYS.get(twin)));

const all = [...KEYS.values()];
const byName = new Map(all.filter((key) => key.name).map((key) => [key.name, key]));

export const namedKey = (name) => byName.get(name);

/** The named keys that a text system reports as a character. */
export const TEXT_OF_KEY = { return: "\n", keypadEnter: "\n", tab: "\t", delete: "\b", space: " " };

/** The key with this label on a US keyboard. */
export const usKey = (char) => all.find((key) => key.char === char);

export const usLabelAt = (keyCode) => all.find((key) => key.keyCode === keyCode)?.char;

/** The key code of the key left of 1 on an ISO keyboard. */
export const ISO_SECTION = 10;
export const CAPS_LOCK = 0x39;
export const LEFT_USAGE = { control: 0xe0, shift: 0xe1, option: 0xe2, command: 0xe3 };
export const RIGHT_USAGE = { control: 0xe4, shift: 0xe5, option: 0xe6, command: 0xe7 };

export const leftModifier = (role) => KEYS.get(LEFT_USAGE[role]);
export const hasRole = (modifiers, role) => modifiers.some((key) => key.role === role);
export const hasShortcutRole = (modifiers) =>
  ["command", "control", "option"].some((role) => hasRole(modifiers, role));
export const withoutRole = (modifiers, role) => modifiers.filter((key) => key.role !== role);
export const onlyRole = (modifiers, role) => modifiers.filter((key) => key.role === role);
