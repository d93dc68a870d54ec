import { leftModifier } from "./keyTable.js";

const DOUBLE_TAP_MS = 500;

export const NO_MODIFIERS = Object.freeze({
  command: "off",
  option: "off",
  control: "off",
  shift: "off",
});

/** The bar's modifiers: a tap latches one for the next key or click, and a double tap locks it. */
export class StickyModifiers {
  state = NO_MODIFIERS;

  #clock;
  #onChange;
  #lastTap = null;

  constructor({ clock, onChange }) {
    this.#clock = clock;
    this.#onChange = onChange;
  }

  get locked() {
    return this.#keysThatAre("locked");
  }

  get latched() {
    return this.#keysThatAre("latched");
  }

  tap(name) {
    if (!Object.hasOwn(NO_MODIFIERS, name)) return;
    const now = this.#clock.now();
    const isDouble = this.#lastTap?.name === name && now - this.#lastTap.at <= DOUBLE_TAP_MS;
    this.#lastTap = { name, at: now };
    const next = { off: "latched", latched: isDouble ? "locked" : "off", locked: "off" };
    this.#change((state, other) => (other === name ? next[state] : state));
  }

  clearLatched() {
    this.#change((state) => (state === "latched" ? "off" : state));
  }

  clear() {
    this.#change(() => "off");
  }

  #keysThatAre(state) {
    return Object.keys(this.state)
      .filter((name) => this.state[name] === state)
      .map(leftModifier);
  }

  #change(nextState) {
    const entries = Object.entries(this.state).map(([name, state]) => [
      name,
      nextState(state, name),
    ]);
    if (entries.every(([name, state]) => state === this.state[name])) return;
    this.state = Object.freeze(Object.fromEntries(entries));
    this.#onChange(this.state);
  }
}
