/** A modifier map says what each of these four keys does on the Mac. */
export const DEFAULT_MODIFIER_MAP = {
  capsLock: "capsLock",
  control: "control",
  option: "option",
  command: "command",
};

/** Puts Command beside the space bar on a keyboard with Windows and Alt keys. */
export const PC_KEYBOARD_MAP = { ...DEFAULT_MODIFIER_MAP, option: "command", command: "option" };

export const DEFAULT_INPUT_SETTINGS = {
  naturalScroll: true,
  modifierMap: DEFAULT_MODIFIER_MAP,
  standInModifier: "controlOption",
  keyboardMode: "device",
};

const ROLES = [
  { value: "control", label: "Control" },
  { value: "option", label: "Option" },
  { value: "command", label: "Command" },
  { value: "escape", label: "Escape" },
];

/** The keys of a modifier map, each with the values that it may take. */
export const MODIFIER_MAP_CHOICES = [
  {
    key: "capsLock",
    label: "Caps Lock",
    choices: [{ value: "capsLock", label: "Caps Lock" }, ...ROLES],
  },
  { key: "control", label: "Control", choices: ROLES },
  { key: "option", label: "Option or Alt", choices: ROLES },
  { key: "command", label: "Command or Windows", choices: ROLES },
];

export const STAND_IN_CHOICES = [
  { value: "controlOption", label: "Control and Option" },
  { value: "rightOption", label: "Right Option" },
  { value: "rightControl", label: "Right Control" },
  { value: "off", label: "None" },
];

export const KEYBOARD_MODE_CHOICES = [
  { value: "device", label: "Type what is printed on the keys" },
  { value: "mac", label: "Use the Mac's keyboard layout" },
];
