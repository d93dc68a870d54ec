import { CAPS_LOCK, KEYS, LEFT_USAGE, leftModifier, RIGHT_USAGE } from "./keyTable.js";

const STAND_IN_USAGE = { rightOption: RIGHT_USAGE.option, rightControl: RIGHT_USAGE.control };
const SIDES = Object.keys(LEFT_USAGE).map((name) => [name, LEFT_USAGE[name], RIGHT_USAGE[name]]);

/** The modifier keys that are down on a hardware keyboard, and what they mean on the Mac. */
export class HeldModifiers {
  #settings;
  #down = new Set();
  #capsLockOn = false;
  #standingIn = false;

  constructor(settings) {
    this.#settings = settings;
  }

  /** True from the first stand-in chord until Control or Option is let go. */
  get standingIn() {
    return this.#standingIn;
  }

  /** The system still changes the case of letters when Caps Lock has been given another job. */
  get caseIsWrong() {
    return this.#capsLockOn && this.roleOf(CAPS_LOCK) !== "capsLock";
  }

  /** By the name printed on the key, whatever it is mapped to. */
  has(name) {
    return this.#down.has(LEFT_USAGE[name]) || this.#down.has(RIGHT_USAGE[name]);
  }

  /** What a modifier key does on the Mac: a modifier's role, or "escape". Undefined for other keys. */
  roleOf(usage) {
    const printed = KEYS.get(usage)?.role;
    if (!printed) return undefined;
    if (usage === STAND_IN_USAGE[this.#settings.standInModifier]) return "command";
    return this.#settings.modifierMap[printed] ?? printed;
  }

  /**
   * Follows a key's own edge, then the event's `mods` for every other modifier, which mends lost
   * presses and releases. Returns whether anything changed.
   */
  track({ usage, down, mods }) {
    const before = this.#fingerprint();
    if (KEYS.get(usage)?.role) this.#down[down ? "add" : "delete"](usage);
    if (mods) {
      this.#capsLockOn = mods.includes("capsLock");
      for (const [name, left, right] of SIDES) {
        const ownEdge = usage === left || usage === right;
        if (mods.includes(name)) {
          if (down !== false && !ownEdge && !this.has(name)) this.#down.add(left);
        } else if (!(ownEdge && down)) {
          this.#down.delete(left);
          this.#down.delete(right);
        }
      }
    }
    if (!this.has("control") || !this.has("option")) this.#standingIn = false;
    return this.#fingerprint() !== before;
  }

  standIn() {
    this.#standingIn = true;
  }

  /** The Mac's keys for what is held. AltGr is left out of a key whose character it chose. */
  onMac({ altGraph = false } = {}) {
    const keys = new Set(this.#standingIn ? [leftModifier("command")] : []);
    for (const usage of this.#down) {
      const printed = KEYS.get(usage).role;
      const role = this.roleOf(usage);
      const usedUp = this.#standingIn && (printed === "control" || printed === "option");
      if (usedUp || !(role in LEFT_USAGE) || (altGraph && usage === RIGHT_USAGE.option)) continue;
      keys.add(KEYS.get((usage === RIGHT_USAGE[printed] ? RIGHT_USAGE : LEFT_USAGE)[role]));
    }
    if (this.#capsLockOn && !this.caseIsWrong) keys.add(KEYS.get(CAPS_LOCK));
    return [...keys];
  }

  clear() {
    this.#down.clear();
    this.#capsLockOn = false;
    this.#standingIn = false;
  }

  #fingerprint() {
    return `${[...this.#down]}${this.#capsLockOn}`;
  }
}
