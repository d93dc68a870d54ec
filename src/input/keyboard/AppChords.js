import { standInShortcut, standsInForCommand, TOOLBAR_CHORD } from "../standIns.js";
import { hasRole, KEYS, onlyRole } from "./keyTable.js";
import { isLatin } from "./strokes.js";
import { tapShortcut } from "./taps.js";

const SAME_ESCAPE_MS = 100;

/** How stand-ins know a key: by name, by its digit, or by its Latin label. */
function chordKeyOf({ usage, baseText = "" }) {
  const key = KEYS.get(usage);
  if (key?.name) return key.name;
  return /\d/.test(key?.char) || !isLatin(baseText) ? key?.char : baseText.toLowerCase();
}

/** French keyboards need Shift for their period; elsewhere Command-Shift-period is its own chord. */
const isPeriod = ({ text, baseText }, shift) =>
  shift ? text === "." && baseText !== "." : baseText === ".";

/** The chords of a hardware keyboard that mean something other than themselves. */
export class AppChords {
  #platform;
  #settings;
  #keyboard;
  #held;
  #onToolbar;
  #lastEscape = null;

  constructor({ platform, settings, keyboard, held, onToolbar }) {
    this.#platform = platform;
    this.#settings = settings;
    this.#keyboard = keyboard;
    this.#held = held;
    this.#onToolbar = onToolbar;
  }

  /** Handles Control-Option chords. Returns true if nothing is left to send for the key. */
  take(event) {
    const held = this.#held;
    if (!held.has("control") || !held.has("option") || held.has("command")) return false;
    if (event.altGraph) return false;
    const key = chordKeyOf(event);
    if (key === TOOLBAR_CHORD.key && TOOLBAR_CHORD.modifiers.every((name) => held.has(name))) {
      this.#onToolbar();
      return true;
    }

    const { standInModifier } = this.#settings;
    if (standInModifier === "off" || held.standingIn) return false;
    const shortcut = !held.has("shift") && standInShortcut(key);
    if (shortcut) {
      tapShortcut(this.#keyboard, shortcut, onlyRole(held.onMac(), "capsLock"));
      this.#keyboard.lift();
      return true;
    }
    const standsIn = standsInForCommand(this.#platform, key, held.has("shift"));
    if (standInModifier === "controlOption" && standsIn) held.standIn();
    return false;
  }

  /**
   * Command-period is Escape. iPadOS reports it as itself, as Escape, as Command-Escape or twice.
   * Gives "escape" for it, "echo" for its second report, and null for any other key.
   */
  readCancel(event, modifiers) {
    const commandAlone =
      this.#held.has("command") &&
      hasRole(modifiers, "command") &&
      !hasRole(modifiers, "control") &&
      !hasRole(modifiers, "option");
    const isEscape = chordKeyOf(event) === "escape";
    if (!isEscape && !(commandAlone && isPeriod(event, hasRole(modifiers, "shift")))) return null;

    const last = this.#lastEscape;
    this.#lastEscape = { t: event.t, isEscape };
    if (last?.isEscape === !isEscape && event.t - last.t < SAME_ESCAPE_MS) return "echo";
    return isEscape && !(commandAlone && this.#platform === "ios") ? null : "escape";
  }
}
