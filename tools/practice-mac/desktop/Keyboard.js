import { characterOf, KEYS_BY_CODE, KEYS_BY_KEYSYM, VENDOR_KEYS } from "./keys.js";
import { compose, LAYOUTS } from "./layouts.js";

const MODIFIERS = ["control", "option", "shift", "command"];

const withModifiers = (modifiers, changes) =>
  MODIFIERS.filter((name) => changes[name] ?? modifiers.includes(name));

/**
 * A Mac's keyboard. A key code is a physical key, and the layout decides what it types. A keysym
 * alone is a character, which the Mac looks up in its layout and sets the modifiers for.
 */
export class Keyboard {
  #report;
  #held = new Map();
  #accent = null;
  capsLock = false;

  /** `report` is given each key, text and shortcut entry as it happens. */
  constructor(layout, report) {
    this.#report = report;
    this.setLayout(layout);
  }

  get heldKeys() {
    return [...this.#held.values()].map(({ name }) => name);
  }

  get modifiers() {
    const held = [...this.#held.values()];
    return MODIFIERS.filter((name) => held.some(({ modifier }) => modifier === name));
  }

  setLayout(layout) {
    if (!(layout in LAYOUTS)) throw new Error(`The practice Mac has no layout named "${layout}"`);
    this.layout = LAYOUTS[layout];
    this.#accent = null;
  }

  handle({ down, keysym, keyCode, keyboard }, secureInput) {
    const byCode = keyCode !== undefined;
    const key = byCode ? this.#fromCode(keyCode) : this.#fromKeysym(keysym, secureInput);
    // A release lifts only what was pressed with the same values.
    const id = key.id ?? key.name;
    const repeat = down && this.#held.has(id);

    if (key.name === "capsLock") this.capsLock = byCode ? down : this.capsLock !== down;
    else if (!down) this.#held.delete(id);
    else if (key.name && !key.isMomentary) this.#held.set(id, key);

    const modifiers = withModifiers(this.modifiers, key.sets ?? {});
    this.#report({
      type: "key",
      down,
      key: key.name,
      modifiers,
      repeat,
      keysym,
      keyCode,
      keyboard,
    });
    const acts = key.name && !key.modifier && !["capsLock", "fn"].includes(key.name);
    if (down && acts) this.#act(key, modifiers);
  }

  #fromCode(keyCode) {
    if (KEYS_BY_CODE.has(keyCode)) return KEYS_BY_CODE.get(keyCode);
    const [shift, option] = ["shift", "option"].map((name) => this.modifiers.includes(name));
    const stroke = this.layout.press(keyCode, shift, option);
    if (!stroke) return {};
    const capital = stroke.text.toUpperCase();
    const text = this.capsLock && capital.length === 1 ? capital : stroke.text;
    return { id: `code ${keyCode}`, name: stroke.name, text, isDead: stroke.isDead, prints: true };
  }

  #fromKeysym(keysym, secureInput) {
    if (VENDOR_KEYS.has(keysym)) return { name: VENDOR_KEYS.get(keysym), isMomentary: true };
    const keepsOption = this.modifiers.includes("command");
    const fixed = KEYS_BY_KEYSYM.get(keysym);
    if (fixed?.name === "space" && !keepsOption) return { ...fixed, sets: { option: false } };
    if (fixed) return fixed;

    const character = characterOf(keysym);
    if (!character) return {};
    const stroke = this.layout.find(character);
    return {
      id: `keysym ${keysym}`,
      name: stroke?.name ?? character,
      text: secureInput && keysym > 0x7f ? "" : character,
      prints: true,
      sets: { shift: stroke?.shift, option: stroke?.option || (keepsOption ? undefined : false) },
    };
  }

  #act(key, modifiers) {
    const isCommand = modifiers.includes("command") || modifiers.includes("control");
    const types = key.prints || key.name === "space" || (key.text && modifiers.length === 0);
    if (types && !isCommand) return this.#type(key);

    const cancelsAccent = this.#accent && ["delete", "escape"].includes(key.name);
    if (cancelsAccent) return void (this.#accent = null);
    this.#flushAccent();
    const type = modifiers.length > 0 || key.isMomentary ? "shortcut" : "action";
    this.#report({ type, chord: [...modifiers, key.name].join("+"), key: key.name, modifiers });
  }

  #type({ text, isDead }) {
    if (isDead) {
      this.#flushAccent();
      this.#accent = text;
    } else if (text) {
      this.#report({ type: "text", text: this.#accent ? compose(this.#accent, text) : text });
      this.#accent = null;
    }
  }

  #flushAccent() {
    if (this.#accent) this.#report({ type: "text", text: this.#accent });
    this.#accent = null;
  }
}
