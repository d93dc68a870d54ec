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

/** While the device types one of these, its input method sees hardware keys before the app. */
export const INPUT_METHOD_LANGUAGES = ["ja", "ko", "vi", "yue", "zh"];

/** Home, volume, power, playback and brightness stay with an Android device. */
export const ANDROID_SYSTEM_KEY_CODES = [
  3, 24, 25, 26, 79, 85, 86, 87, 88, 89, 90, 91, 126, 127, 164, 220, 221,
];

const combinations = (flags) =>
  flags.reduce((found, flag) => found.flatMap((others) => [others, others | flag]), [0]);

/** The chords that the iOS view takes from the system as key commands. Only iOS asks by chord. */
export function claimedChords(platform) {
  if (platform !== "ios") return [];
  const { shift, control, option, command } = IOS_FLAGS;
  const chords = (inputs, flagSets) =>
    [...inputs].flatMap((input) => flagSets.map((flags) => ({ input, flags })));
  return [
    ...chords(IOS_NAVIGATION_KEYS.keys(), combinations([shift, control, option, command])),
    ...chords("abcdefghijklmnopqrstuvwxyz", [command, command | shift, command | option]),
    ...chords(".,`", [command]),
  ];
}
