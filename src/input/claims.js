// Which keys each native view takes for the Mac. It must know at once, so these are its props.

/** UIKeyModifierFlags. */
export const IOS_FLAGS = {
  capsLock: 1 << 16,
  shift: 1 << 17,
  control: 1 << 18,
  option: 1 << 19,
  command: 1 << 20,
};

/** Keys that iPadOS would use to move its own focus: their UIKeyCommand input, and HID usage. */
export const IOS_NAVIGATION_KEYS = new Map([
  ["UIKeyInputEscape", 0x29],
  ["\t", 0x2b],
  ["UIKeyInputRightArrow", 0x4f],
  ["UIKeyInputLeftArrow", 0x50],
  ["UIKeyInputDownArrow", 0x51],
  ["UIKeyInputUpArrow", 0x52],
]);

const combinations = (flags) =>
  flags.reduce((found, flag) => found.flatMap((others) => [others, others | flag]), [0]);

const chords = (inputs, flagSets) =>
  [...inputs].flatMap((input) => flagSets.map((flags) => ({ input, flags })));

const { shift, control, option, command } = IOS_FLAGS;

/** While the device types one of these, its input method sees hardware keys before the app. */
const INPUT_METHOD_LANGUAGES = ["ja", "ko", "vi", "yue", "zh"];

export const IOS_CLAIMS = {
  /** The chords that the view takes from the system as key commands. */
  claims: [
    ...chords(IOS_NAVIGATION_KEYS.keys(), combinations([shift, control, option, command])),
    ...chords("abcdefghijklmnopqrstuvwxyz", [command, command | shift, command | option]),
    ...chords(".,`", [command]),
  ],
  inputMethodLanguages: INPUT_METHOD_LANGUAGES,
  /** A key with one of these never goes to the input method. */
  shortcutFlags: control | command,
};

// The values of KeyEvent, KeyCharacterMap and InputDevice.
export const ANDROID_META = {
  shift: 0x1,
  control: 0x1000,
  option: 0x2,
  command: 0x10000,
  capsLock: 0x100000,
};
export const ANDROID_BACK = 4;
export const ANDROID_MOUSE = 0x2002;
const VIRTUAL_KEYBOARD = -1;
const FLAG_VIRTUAL_HARD_KEY = 0x40;

/** Home, volume, power, playback and brightness. */
const DEVICE_KEYS = [3, 24, 25, 26, 79, 85, 86, 87, 88, 89, 90, 91, 126, 127, 164, 220, 221];

export const ANDROID_CLAIMS = {
  /** The first rule whose fields all match says who gets a key. With none, the app does. */
  keyRules: [
    { to: "system", keyCodes: DEVICE_KEYS },
    // Back stays with the navigation bar and gesture, but not a mouse's button or a keyboard's key.
    { to: "app", keyCodes: [ANDROID_BACK], source: ANDROID_MOUSE },
    { to: "system", keyCodes: [ANDROID_BACK], deviceId: VIRTUAL_KEYBOARD },
    { to: "system", keyCodes: [ANDROID_BACK], flags: FLAG_VIRTUAL_HARD_KEY },
    { to: "app", keyCodes: [ANDROID_BACK] },
    { to: "app", metaState: ANDROID_META.control },
    { to: "app", metaState: ANDROID_META.command },
    { to: "inputMethod", languages: INPUT_METHOD_LANGUAGES },
  ],
};
