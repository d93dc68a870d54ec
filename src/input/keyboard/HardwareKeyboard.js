import { Timer } from "../../utils/clock.js";
import { standInShortcut, standsInForCommand, TOOLBAR_CHORD } from "../standIns.js";
import { EchoFilter } from "./EchoFilter.js";
import { HeldModifiers } from "./HeldModifiers.js";
import { hasRole, KEYS, namedKey, onlyRole } from "./keyTable.js";
import { KeyTranslator } from "./KeyTranslator.js";
import { tapShortcut } from "./SoftKeyboard.js";
import { isLatin, keyboardTypeOf } from "./strokes.js";

const REPEAT_DELAY_MS = 500;
const REPEAT_INTERVAL_MS = 50;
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

/** One hardware keyboard: its presses and releases, repeat, and the chords that the app takes. */
export class HardwareKeyboard {
  #platform;
  #settings;
  #keyboard;
  #onToolbar;
  #held;
  #translator;
  #echoes = new EchoFilter();
  #pressed = new Map();
  #repeating = null;
  #repeatTimer;
  #lastEscape = null;

  constructor({ platform, settings, keyboard, clock, onToolbar }) {
    this.#platform = platform;
    this.#settings = settings;
    this.#keyboard = keyboard;
    this.#onToolbar = onToolbar;
    this.#held = new HeldModifiers(settings);
    this.#translator = new KeyTranslator({ settings, held: this.#held, keyboard });
    this.#repeatTimer = new Timer(clock);
  }

  get modifiers() {
    return this.#held.onMac();
  }

  /** Takes the system's word for which modifiers are down, from an event of any type. */
  observe(event) {
    if (!this.#held.track(event)) return;
    // A held W must not turn into Command-W, nor repeat its old character under a new Shift.
    if (!this.#repeating?.stroke.name) this.#stopRepeating();
    else this.#repeating.modifiers = this.modifiers;
    // Apple's systems swallow the release of a key that was pressed under Command.
    if (!this.#held.has("command")) {
      for (const [id, press] of this.#pressed) if (press.underCommand) this.#release(id);
    }
    this.#keyboard.lift();
  }

  handleKey(event) {
    this.observe(event);
    const role = this.#held.roleOf(event.usage);
    if (role && role !== "escape") {
      if (event.down && !event.repeat) this.#keyboard.rest();
      return;
    }

    const id = event.usage ?? event.baseText;
    if (event.down && event.repeat) {
      if (this.#platform !== "ios" && this.#repeating === this.#pressed.get(id)) this.#repeat();
      return;
    }
    // A second press means that the first one's release was lost.
    this.#release(id);
    if (!event.down) return;
    this.#stopRepeating();
    this.#keyboard.type = keyboardTypeOf(event) ?? this.#keyboard.type;
    if (role) this.#press(id, event, this.#escape());
    else if (!this.#takeChord(event)) this.#press(id, event, this.#translate(event));
  }

  /** Whether this text only repeats what a hardware key has sent. */
  isEcho({ text, t }) {
    this.#translator.forgetAccent();
    return this.#echoes.textIsEcho(text, t) || this.#repeating?.text === text;
  }

  releaseAll() {
    for (const id of this.#pressed.keys()) this.#release(id);
    this.#translator.forgetAccent();
    this.#held.clear();
    this.#keyboard.lift();
  }

  /** Handles Control-Option chords. Returns true if nothing is left to send for the key. */
  #takeChord(event) {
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
      tapShortcut(this.#keyboard, shortcut, onlyRole(this.modifiers, "capsLock"));
      this.#keyboard.lift();
      return true;
    }
    const standsIn = standsInForCommand(this.#platform, key, held.has("shift"));
    if (standInModifier === "controlOption" && standsIn) held.standIn();
    return false;
  }

  #translate(event) {
    const { standInModifier, keyboardMode } = this.#settings;
    const altGraph = event.altGraph && standInModifier !== "rightOption" && keyboardMode !== "mac";
    const modifiers = this.#held.onMac({ altGraph });
    return (
      this.#cancelChord(event, modifiers) ??
      this.#translator.translate({ ...event, altGraph }, modifiers)
    );
  }

  /** Command-period is Escape. iPadOS reports it as itself, as Escape, as Command-Escape or twice. */
  #cancelChord(event, modifiers) {
    const commandAlone =
      this.#held.has("command") &&
      hasRole(modifiers, "command") &&
      !hasRole(modifiers, "control") &&
      !hasRole(modifiers, "option");
    const isEscape = chordKeyOf(event) === "escape";
    if (!isEscape && !(commandAlone && isPeriod(event, hasRole(modifiers, "shift")))) return null;

    const last = this.#lastEscape;
    this.#lastEscape = { t: event.t, isEscape };
    if (last?.isEscape === !isEscape && event.t - last.t < SAME_ESCAPE_MS) return { steps: [] };
    if (isEscape && !(commandAlone && this.#platform === "ios")) return null;
    return this.#escape(onlyRole(modifiers, "capsLock"), event.text);
  }

  #escape(modifiers = this.modifiers, text = undefined) {
    this.#translator.forgetAccent();
    return { steps: [{ stroke: namedKey("escape"), modifiers }], text };
  }

  #press(id, event, { steps, text }) {
    if (steps.length === 0 || (text && this.#echoes.keyIsEcho(text, event.t))) return;
    for (const { stroke, modifiers } of steps.slice(0, -1)) this.#keyboard.tap(stroke, modifiers);
    const press = { ...steps.at(-1), text, underCommand: this.#held.has("command") };
    this.#keyboard.press(press.stroke, press.modifiers);
    this.#pressed.set(id, press);
    this.#repeating = press;
    // Android and browsers repeat keys themselves. iPadOS does not, and as it may swallow the
    // release of a Command chord, repeating one here could close every window.
    if (this.#platform === "ios" && !press.underCommand) this.#repeatAfter(REPEAT_DELAY_MS);
  }

  #release(id) {
    const press = this.#pressed.get(id);
    if (!press) return;
    this.#pressed.delete(id);
    if (press === this.#repeating) this.#stopRepeating();
    this.#keyboard.release(press.stroke);
  }

  #repeatAfter(ms) {
    this.#repeatTimer.start(ms, () => {
      this.#repeatAfter(REPEAT_INTERVAL_MS);
      this.#repeat();
    });
  }

  #repeat() {
    this.#keyboard.repeat(this.#repeating.stroke, this.#repeating.modifiers);
  }

  #stopRepeating() {
    this.#repeating = null;
    this.#repeatTimer.stop();
  }
}
