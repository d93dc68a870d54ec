import { Emitter } from "../../../src/utils/Emitter.js";
import { Editor } from "./Editor.js";
import { Keyboard } from "./Keyboard.js";
import { Mouse } from "./Mouse.js";
import { arrange, contains, flowText } from "./places.js";

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/**
 * What is on the Mac's screen, and what input does to it. It draws nothing itself.
 * Events: input (a log entry), change, cursor, keyboard, clipboard and session.
 */
export class Desktop extends Emitter {
  #password;
  #keyboard;
  #mouse;
  #secureInput = false;
  #windowShift = { x: 0, y: 0 };
  /** What a held left button is doing: moving the window or selecting text. */
  #grip = null;
  editor = new Editor();
  /** "console", "locked" or "login". */
  session = "console";
  passwordField = "";
  clipboard = null;
  scrollOffset = { x: 0, y: 0 };
  magnification = 1;
  lastShortcut = null;
  cursor = "arrow";

  constructor({ name, user, password, layout, animation, display, clock }) {
    super();
    Object.assign(this, { name, user, animation, display });
    this.#password = password;
    this.#keyboard = new Keyboard(layout, (entry) => this.#keyed(entry));
    this.#mouse = new Mouse(clock, (entry) => this.#pointed(entry));
  }

  get text() {
    return this.editor.text;
  }

  get heldKeys() {
    return this.#keyboard.heldKeys;
  }

  get capsLock() {
    return this.#keyboard.capsLock;
  }

  get layoutName() {
    return this.#keyboard.layout.name;
  }

  get secureInput() {
    return this.#secureInput || this.session !== "console";
  }

  get heldButtons() {
    return this.#mouse.heldButtons;
  }

  get pointer() {
    return this.#mouse.position;
  }

  /** The rectangle of each thing on screen, in points. */
  get places() {
    const { width, height, scale } = this.display;
    return arrange({ width: width / scale, height: height / scale }, this.#windowShift);
  }

  handle(kind, event) {
    if (kind === "key") this.#keyboard.handle(event, this.secureInput);
    else if (kind === "pointer") this.#mouse.handle(event, this.display);
    else this.#pointed({ type: kind, ...event });
    if (kind === "key") this.redraw();
  }

  redraw() {
    this.emit("change");
  }

  copy(item) {
    this.clipboard = item;
    this.emit("clipboard");
  }

  setAnimation(on) {
    this.animation = on;
    this.redraw();
  }

  setSecureInput(on) {
    this.#secureInput = on;
    this.emit("keyboard");
  }

  setLayout(layout) {
    this.#keyboard.setLayout(layout);
    this.emit("keyboard");
  }

  setSession(session) {
    Object.assign(this, { session, passwordField: "" });
    this.emit("session");
    this.emit("keyboard");
    this.redraw();
  }

  setDisplay(display) {
    const resized = display.width !== this.display.width || display.height !== this.display.height;
    if (resized) this.#windowShift = { x: 0, y: 0 };
    this.display = display;
  }

  #keyed(entry) {
    const { type, text, chord } = entry;
    if (type !== "action") this.emit("input", entry);
    if (type === "key") return;
    if (type === "shortcut") this.lastShortcut = entry;
    if (this.session !== "console") this.#typePassword(text, chord);
    else if (text) this.editor.type(text);
    else this.#perform(chord);
  }

  #typePassword(text, chord) {
    if (chord === "delete") this.passwordField = this.passwordField.slice(0, -1);
    else if (text !== "\n") this.passwordField += text ?? "";
    else if (this.passwordField === this.#password) this.setSession("console");
    else this.passwordField = "";
  }

  #perform(chord) {
    const { editor, clipboard } = this;
    if (["command+c", "command+x"].includes(chord) && editor.selection) {
      this.copy({ kind: "text", text: editor.selection });
      if (chord === "command+x") editor.replaceSelection("");
    } else if (chord === "command+v" && clipboard?.kind === "text") {
      editor.replaceSelection(clipboard.text);
    } else editor.perform(chord);
  }

  #pointed(entry) {
    this.emit("input", { ...entry, modifiers: this.#keyboard.modifiers });
    const { scale } = this.display;
    const point = { x: entry.x / scale, y: entry.y / scale };
    if (entry.type === "pointer") return this.#hover(point);
    if (this.session !== "console" || ["click", "drag"].includes(entry.type)) return;

    if (entry.type === "scroll") {
      this.scrollOffset = { x: this.scrollOffset.x - entry.dx, y: this.scrollOffset.y - entry.dy };
    } else if (entry.type === "magnify") {
      this.magnification = clamp(this.magnification * (1 + entry.change), 0.5, 4);
    } else if (entry.button === "left") {
      this.#grip = entry.down ? this.#press(point, entry.count) : null;
    }
    this.redraw();
  }

  #placeAt(point) {
    const { places } = this;
    const order = this.session === "console" ? ["titleBar", "page", "window", "animation"] : [];
    return order.find((name) => contains(places[name], point));
  }

  #hover(point) {
    if (this.#grip) {
      this.#grip(point);
      return this.redraw();
    }
    const cursor = { page: "text", animation: "hand" }[this.#placeAt(point)] ?? "arrow";
    if (cursor === this.cursor) return;
    this.cursor = cursor;
    this.emit("cursor");
  }

  /** Acts on a left press, and returns what dragging on from it does. */
  #press(start, count) {
    const place = this.#placeAt(start);
    if (place === "animation") this.animation = !this.animation;
    if (place === "titleBar") {
      const { x, y } = this.#windowShift;
      return (to) => (this.#windowShift = { x: x + to.x - start.x, y: y + to.y - start.y });
    }
    if (place !== "page") return null;
    const { editor } = this;
    const at = this.#offsetAt(start);
    if (count === 2) editor.selectWord(at);
    else if (count > 2) editor.selectLine(at);
    else editor.select(this.#keyboard.modifiers.includes("shift") ? editor.anchor : at, at);
    return (to) => editor.select(editor.anchor, this.#offsetAt(to));
  }

  #offsetAt({ x, y }) {
    const { page } = this.places;
    const { cell, lines } = flowText(this.editor, page, this.magnification);
    const line = lines[clamp(Math.floor((y - page.y) / cell.height), 0, lines.length - 1)];
    return line.start + clamp(Math.round((x - page.x) / cell.width), 0, line.text.length);
  }
}
