// A stroke is one key as the Mac is told of it: `{ keysym, keyCode }`. Without a key code the Mac
// finds the character in its own layout. With one it presses that position.

import { ISO_SECTION, KEYS } from "./keyTable.js";

const ISO_CORNER_USAGES = [0x35, 0x64];
const ISO_SECTION_LABELS = ["", "§", "^", "@", "²", "º", "½"];
const ISO_ONLY_USAGES = [0x32, 0x64];
const JIS_ONLY_USAGES = [0x87, 0x88, 0x89, 0x8a, 0x8b, 0x90, 0x91];

export const isLetter = (char) => /^[a-z]$/.test(char);
export const isAscii = (text) => /^[ -~]*$/.test(text);
export const isLatin = (char) => /^[!-~\u00a1-\u024f]$/.test(char);

export function keysymOf(char) {
  const codePoint = char?.codePointAt(0) ?? 0;
  return codePoint < 0x100 ? codePoint : 0x01000000 + codePoint;
}

export const textStroke = (char) => ({ keysym: keysymOf(char) });
export const strokeId = ({ keysym, keyCode }) => `${keysym}/${keyCode}`;

/** The Mac key code of a hardware key, if the event says where the key is. */
export function positionOf({ usage, baseText }) {
  // Keyboards disagree on which of these two usages is left of 1, so the label decides.
  if (ISO_CORNER_USAGES.includes(usage) && ISO_SECTION_LABELS.includes(baseText))
    return ISO_SECTION;
  return KEYS.get(usage)?.keyCode;
}

/** What a key shows about the shape of its keyboard, which no platform reports. */
export function keyboardTypeOf(event) {
  if (JIS_ONLY_USAGES.includes(event.usage)) return "jis";
  if (ISO_ONLY_USAGES.includes(event.usage) || positionOf(event) === ISO_SECTION) return "iso";
  return undefined;
}
