import { compose, deadKeyOf } from "./deadKeys.js";
import { hasRole, KEYS, withoutRole } from "./keyTable.js";
import { chordStroke, isAscii, keysymOf, positionOf, textStroke } from "./strokes.js";

const TEXT_OF_KEY = { return: "\n", keypadEnter: "\n", tab: "\t", delete: "\b", space: " " };
const CANCELS_ACCENT = ["delete", "escape"];

const NOTHING = { steps: [] };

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
      const stroke = chordStroke(
        { label: label ?? event.text, position },
        modifiers,
        this.#mac.layoutName,
      );
      return { steps: [{ stroke, modifiers }] };
    }
    if (dead) {
      this.#accent = { ...dead, inPlace };
      return accent?.alone ? this.#typed(accent.alone, modifiers, [accent.inPlace]) : NOTHING;
    }
    if (event.text === undefined) return { steps: [inPlace] };

    const text = this.#withRightCase(event.text);
    if (!accent) return this.#typed(text, modifiers, [inPlace]);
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

  #isShortcut({ text, baseText, altGraph }, modifiers, dead) {
    if (hasRole(modifiers, "command") || hasRole(modifiers, "control")) return true;
    if (!hasRole(modifiers, "option") || altGraph) return false;
    // Option is a shortcut modifier unless it chose the character.
    const choseCharacter = dead || (text && text.toLowerCase() !== baseText?.toLowerCase());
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
    // A password field takes only ASCII by keysym.
    const placed = presses.every(({ stroke }) => stroke.keyCode !== undefined);
    if (this.#mac.secureInput && !isAscii(text) && placed) return { steps: presses, text };
    const rest = withoutRole(modifiers, "option");
    return {
      steps: [...text].map((char) => ({ stroke: textStroke(char), modifiers: rest })),
      text,
    };
  }
}
