import { Timer } from "../../utils/clock.js";
import { AppChords } from "./AppChords.js";
import { EchoFilter } from "./EchoFilter.js";
import { HeldModifiers } from "./HeldModifiers.js";
import { namedKey, onlyRole } from "./keyTable.js";
import { KeyTranslator } from "./KeyTranslator.js";
import { keyboardTypeOf } from "./strokes.js";

const REPEAT_DELAY_MS = 500;
const REPEAT_INTERVAL_MS = 50;

/** One hardware keyboard: its presses, releases and repeats. */
export class HardwareKeyboard {
  #platform;
  #settings;
  #keyboard;
  #held;
  #chords;
  #translator;
  #echoes = new EchoFilter();
  #pressed = new Map();
  #repeating = null;
  #repeatTimer;

  constructor({ platform, settings, keyboard, clock, onToolbar }) {
    this.#platform = platform;
    this.#settings = settings;
    this.#keyboard = keyboard;
    this.#held = new HeldModifiers(settings);
    this.#chords = new AppChords({ platform, settings, keyboard, held: this.#held, onToolbar });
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
    else if (!this.#chords.take(event)) this.#press(id, event, this.#translate(event));
  }

  /** Whether this text only repeats what a hardware key has sent. */
  isEcho({ text, t }) {
    return this.#echoes.textIsEcho(text, t) || this.#repeating?.text === text;
  }

  forgetAccent() {
    this.#translator.forgetAccent();
  }

  releaseAll() {
    for (const id of this.#pressed.keys()) this.#release(id);
    this.#translator.forgetAccent();
    this.#held.clear();
    this.#keyboard.lift();
  }

  #translate(event) {
    const { standInModifier, keyboardMode } = this.#settings;
    const altGraph = event.altGraph && standInModifier !== "rightOption" && keyboardMode !== "mac";
    const modifiers = this.#held.onMac({ altGraph });
    const cancel = this.#chords.readCancel(event, modifiers);
    if (cancel === "echo") return { steps: [] };
    if (cancel === "escape") return this.#escape(onlyRole(modifiers, "capsLock"), event.text);
    return this.#translator.translate({ ...event, altGraph }, modifiers);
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
