import { chordStroke } from "./chordStroke.js";
import { compose, deadKeyOf } from "./deadKeys.js";
import { hasRole, KEYS, TEXT_OF_KEY, withoutRole } from "./keyTable.js";
import { isLatin, keysymOf, positionOf } from "./strokes.js";

const CANCELS_ACCENT = ["delete", "escape"];
/** From Greek and Cyrillic to Thai and Georgian. */
const OTHER_SCRIPT = /[\u0370-\u10ff]/;

const NOTHING = { steps: [] };

/** The key's upper symbol, when the event shows it. */
function shiftedOf({ text, baseText, mods = [] }) {
  const byShiftAlone = mods.includes("shift") && !mods.includes("option");
  return byShiftAlone && isLatin(text) && text !== baseText ? text : undefined;
}

/**
 * Decides what a hardware key sends. The answer is `{ steps, text }`: strokes with their modifiers,
 * of which the last stays down, and the text that the system may report a second time.
 */
export class KeyTranslator {
  #settings;
  #held;
  #mac;
  #accent = null;

  constructor({ settings, held, keyboard }) {
    this.#settings = settings;
    this.#held = held;
    this.#mac = keyboard;
  }

  forgetAccent() {
    this.#accent = null;
  }

  /** `modifiers` are the Mac's keys for what is held. */
  translate(event, modifiers) {
    const accent = this.#accent;
    this.#accent = null;
    const key = KEYS.get(event.usage);
    if (key?.name) return this.#named(key, event, modifiers, accent);

    const label = event.baseText || key?.char;
    const position = positionOf(event);
    if (!label && !event.text) return NOTHING;
    const inPlace = { stroke: { keysym: keysymOf(label), keyCode: position }, modifiers };
    if (this.#settings.keyboardMode === "mac" && position !== undefined) {
      return { steps: [inPlace], text: event.text };
    }

    const dead = deadKeyOf(event);
    if (this.#isShortcut(event, modifiers, dead)) {
      const shifted = dead ? undefined : shiftedOf(event);
      const printed = {
        label: event.baseText || shifted || label || event.text,
        shifted,
        position,
      };
      const stroke = chordStroke(printed, modifiers, this.#mac.layout);
      return { steps: [{ stroke, modifiers }] };
    }
    if (dead) {
      this.#accent = { ...dead, inPlace };
      return accent?.alone ? this.#typed(accent.alone, modifiers, [accent.inPlace]) : NOTHING;
    }
    if (event.text === undefined) return { steps: [inPlace] };

    const text = this.#withRightCase(event.text);
    if (!accent) return this.#typed(text, modifiers, event.altGraph ? [] : [inPlace]);
    return this.#accented(accent, text, inPlace);
  }

  #named(key, event, modifiers, accent) {
    const step = { stroke: key, modifiers };
    const text = TEXT_OF_KEY[key.name] ?? event.text;
    if (!accent) return { steps: [step], text };
    if (CANCELS_ACCENT.includes(key.name)) return NOTHING;
    if (key.name === "space") return this.#accented(accent, event.text || " ", step);
    const alone = this.#typed(accent.alone ?? "", [], [accent.inPlace]);
    return { steps: [...alone.steps, step], text };
  }

  #isShortcut({ text, baseText, altGraph, mods = [] }, modifiers, dead) {
    if (hasRole(modifiers, "command") || hasRole(modifiers, "control")) return true;
    if (!hasRole(modifiers, "option") || altGraph) return false;
    // Option is a shortcut modifier unless it chose the character.
    const cased = mods.includes("shift") || mods.includes("capsLock");
    const choseCharacter = dead || (text && (cased ? text.toLowerCase() : text) !== baseText);
    return !(this.#held.has("option") && choseCharacter);
  }

  #withRightCase(text) {
    if (!this.#held.caseIsWrong) return text;
    const cased = this.#held.has("shift") ? text.toUpperCase() : text.toLowerCase();
    return cased.length === text.length ? cased : text;
  }

  #accented(accent, text, step) {
    const presses = [accent.inPlace, step];
    // An accent that the device would not name is left to the Mac's layout.
    if (!accent.mark && /^[a-z ]$/i.test(text)) return { steps: presses, text };
    return this.#typed(compose(accent, text), step.modifiers, presses);
  }

  /** `presses` would make the same text by position, if both layouts are the same. */
  #typed(text, modifiers, presses) {
    const placed =
      presses.length > 0 && presses.every(({ stroke }) => stroke.keyCode !== undefined);
    if (placed && this.#goesByPosition(text)) return { steps: presses, text };
    return { steps: this.#mac.stepsFor(text, withoutRole(modifiers, "option")), text };
  }

  /** A Mac puts a password field into a Latin layout, where keys of other scripts type Latin. */
  #goesByPosition(text) {
    const { layout } = this.#mac;
    if (!this.#mac.needsKeys(text) || layout.spell(text)) return false;
    return !layout.isWhollyKnown || OTHER_SCRIPT.test(text);
  }
}
