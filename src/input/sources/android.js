import { ANDROID_BACK, ANDROID_META as META, ANDROID_MOUSE } from "../claims.js";
import { printedAccent } from "../keyboard/deadKeys.js";
import { KEYS } from "../keyboard/keyTable.js";
import { USAGE_OF_KEY_CODE, USAGE_OF_SCAN_CODE } from "./androidKeys.js";
import { createAndroidPointer } from "./androidPointer.js";
import { createAndroidText } from "./androidText.js";
import { modsOf } from "./common.js";

// The values of KeyEvent and KeyCharacterMap.
const ACTION_DOWN = 0;
const META_ALT_RIGHT = 0x20;
const COMBINING_ACCENT = 1 << 31;

function charOf(unicode) {
  const codePoint = unicode & ~COMBINING_ACCENT;
  const char = codePoint < 0x20 ? "" : String.fromCodePoint(codePoint);
  return unicode & COMBINING_ACCENT ? printedAccent(char) : char;
}

function handleKey(raw, emit) {
  const { t, keyCode, scanCode, metaState, unicode } = raw;
  const down = raw.action === ACTION_DOWN;
  const usage = USAGE_OF_KEY_CODE.get(keyCode) ?? USAGE_OF_SCAN_CODE.get(scanCode);
  const text = charOf(unicode);

  // Software keyboards send some keys this way, and Shift only as a flag on the character.
  if (scanCode === 0 && !(metaState & (META.control | META.command))) {
    const key = KEYS.get(usage)?.name;
    if (down && key) emit({ t, type: "softKey", key });
    else if (down && text) emit({ t, type: "text", text });
    return;
  }

  const baseText = charOf(raw.baseUnicode);
  emit({
    t,
    type: "key",
    down,
    usage,
    // Alt with a key that has no Alt character gives none at all.
    text: text || baseText || undefined,
    baseText: baseText || undefined,
    mods: modsOf(metaState, META),
    repeat: raw.repeatCount > 0,
    dead: (unicode & COMBINING_ACCENT) !== 0,
    altGraph: Boolean(metaState & META_ALT_RIGHT) && text !== "" && text !== baseText,
  });
}

/** Returns the function that takes the Android view's raw events and hands device events to `emit`. */
export function createAndroidSource(emit) {
  const text = createAndroidText(emit);
  const pointer = createAndroidPointer(emit);
  return (raw) => {
    if (raw.kind === "motion") return pointer.motion(raw);
    if (raw.kind !== "key") return text.feed(raw);
    const fromMouse = (raw.source & ANDROID_MOUSE) === ANDROID_MOUSE;
    if (raw.keyCode === ANDROID_BACK && fromMouse) pointer.back(raw);
    else handleKey(raw, text.emit);
  };
}
