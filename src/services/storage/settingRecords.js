import {
  DEFAULT_INPUT_SETTINGS,
  KEYBOARD_MODE_CHOICES,
  MODIFIER_MAP_CHOICES,
  STAND_IN_CHOICES,
} from "../../input/options.js";
import { isPresetId } from "../../utils/macRecord.js";

export const DEFAULT_SETTINGS = {
  // Null until one is chosen: the default depends on how this device decodes.
  defaultPresetId: null,
  audioDefaultOn: true,
  clipboardSync: true,
  showStats: false,
  toolbarOnLeft: false,
  ...DEFAULT_INPUT_SETTINGS,
};

const isFlag = (value) => typeof value === "boolean";
const among = (choices) => (value) => choices.some((choice) => choice.value === value);

const CHECKS = new Map(
  Object.entries({
    defaultPresetId: isPresetId,
    audioDefaultOn: isFlag,
    clipboardSync: isFlag,
    showStats: isFlag,
    toolbarOnLeft: isFlag,
    naturalScroll: isFlag,
    modifierMap: (map) =>
      MODIFIER_MAP_CHOICES.every(({ key, choices }) => among(choices)(map?.[key])),
    standInModifier: among(STAND_IN_CHOICES),
    keyboardMode: among(KEYBOARD_MODE_CHOICES),
  }),
);

/** A stored setting, or undefined if this release does not know its name or its value. */
export const readSetting = (value, name) => (CHECKS.get(name)?.(value) ? value : undefined);
