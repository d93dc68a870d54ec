import { markOf } from "./deadKeys.js";
import { ISO_SECTION, leftModifier, namedKey, usKey } from "./keyTable.js";
import { LETTER_ARRANGEMENTS, OTHER_SCRIPTS, US, WHOLE_LAYOUTS } from "./macLayoutTables.js";
import { isLetter, keysymOf } from "./strokes.js";

const LAYERS = {
  plain: [],
  shift: ["shift"],
  option: ["option"],
  shiftOption: ["shift", "option"],
};

const SPACE = { stroke: namedKey("space"), modifiers: [] };

/** The letters that the dead keys of these layouts make. */
const ACCENTED = /^[À-Üà-üÿŸ]$/;

/** Each key of a layer, as its character and the US label of its place. */
const keysOf = (layer) =>
  [...layer].map((char, i) => [char, US.plain[i]]).filter(([char]) => char !== " ");

const keyCodeAt = (place) => usKey(place)?.keyCode ?? ISO_SECTION;

/** What Shift makes of this label on a US keyboard. */
export const shiftedOnUs = (label) => US.shift[US.plain.indexOf(label)];

/** What is known of the layout that the Mac reports, such as "com.apple.keylayout.German". */
export class MacLayout {
  #labels = new Map();
  #characters = new Map();
  #accents = new Map();

  constructor(fullName = "") {
    const name = fullName.split(".").at(-1);
    const table = WHOLE_LAYOUTS.get(name);
    this.isWhollyKnown = Boolean(table);
    this.typesLatin = !OTHER_SCRIPTS.test(name);

    const labels = table?.plain ?? LETTER_ARRANGEMENTS.find(([names]) => names.test(name))?.[1];
    for (const [char, place] of keysOf(labels ?? "")) {
      if (table || isLetter(char)) this.#labels.set(char, keyCodeAt(place));
    }
    if (table) for (const layer of Object.keys(LAYERS)) this.#readLayer(table, layer);
  }

  /** The key code of the key with this label. */
  keyCodeOf(label) {
    return this.#labels.get(label);
  }

  /** The presses that type a character, as `{ stroke, modifiers }`, if the layout has it. */
  spell(char) {
    if (this.#characters.has(char)) return [this.#characters.get(char)];
    const bare = this.#accents.get(markOf(char));
    if (bare?.stroke.keysym === keysymOf(char)) return [bare, SPACE];
    const [letter, mark] = char.normalize("NFD");
    const presses = [this.#accents.get(mark), this.#characters.get(letter)];
    return ACCENTED.test(char) && presses.every(Boolean) ? presses : undefined;
  }

  /** Layers are read simplest first, and the first way to a character stands. */
  #readLayer(table, layer) {
    const modifiers = LAYERS[layer].map(leftModifier);
    for (const [char, place] of keysOf(table[layer])) {
      const press = { stroke: { keysym: keysymOf(char), keyCode: keyCodeAt(place) }, modifiers };
      if (table.dead[layer]?.includes(place)) this.#accents.set(markOf(char), press);
      else if (!this.#characters.has(char)) this.#characters.set(char, press);
    }
  }
}
