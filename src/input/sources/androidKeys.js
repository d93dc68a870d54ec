import { ANDROID_BACK } from "../claims.js";
import { range, usageRun } from "./common.js";

/** Linux scan codes, which are positions, to USB HID usages. */
export const USAGE_OF_SCAN_CODE = new Map([
  ...usageRun(0x04, [30, 48, 46, 32, 18, 33, 34, 35, 23, 36, 37, 38, 50]),
  ...usageRun(0x11, [49, 24, 25, 16, 19, 31, 20, 22, 47, 17, 45, 21, 44]),
  ...usageRun(0x1e, range(2, 10)),
  ...usageRun(0x28, [28, 1, 14, 15, 57, 12, 13, 26, 27, 43]),
  ...usageRun(0x33, [39, 40, 41, 51, 52, 53, 58]),
  ...usageRun(0x3a, [...range(59, 10), 87, 88]),
  ...usageRun(0x46, [99, 70, 119, 110, 102, 104, 111, 107, 109, 106, 105, 108, 103]),
  ...usageRun(0x53, [69, 98, 55, 74, 78, 96, 79, 80, 81, 75, 76, 77, 71, 72, 73, 82, 83, 86, 127]),
  ...usageRun(0x67, [117, ...range(183, 8)]),
  [121, 0x85],
  ...usageRun(0x87, [89, 93, 124, 92, 94]),
  ...usageRun(0x90, [122, 123]),
  ...usageRun(0xe0, [29, 42, 56, 125, 97, 54, 100, 126]),
]);

/**
 * KeyEvent key codes of keys that do not print. These come before the scan code, since they follow
 * the user's remapping in Android's settings, and software keyboards send no scan code.
 */
export const USAGE_OF_KEY_CODE = new Map([
  // Many tablet keyboards have Back where Escape would be.
  [ANDROID_BACK, 0x29],
  ...usageRun(0x28, [66, 111, 67, 61, 62]),
  [115, 0x39],
  ...usageRun(0x3a, range(131, 12)),
  ...usageRun(0x4a, [122, 92, 112, 123, 93, 22, 21, 20, 19]),
  ...usageRun(0xe0, [113, 59, 57, 117, 114, 60, 58, 118]),
]);
