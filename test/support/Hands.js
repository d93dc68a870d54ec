export const KEY = {
  ...Object.fromEntries([..."abcdefghijklmnopqrstuvwxyz"].map((char, i) => [char, 0x04 + i])),
  ...Object.fromEntries([..."1234567890"].map((char, i) => [char, 0x1e + i])),
  return: 0x28,
  escape: 0x29,
  delete: 0x2a,
  tab: 0x2b,
  space: 0x2c,
  "-": 0x2d,
  "[": 0x2f,
  "'": 0x34,
  ",": 0x36,
  ".": 0x37,
  capsLock: 0x39,
  right: 0x4f,
  left: 0x50,
  down: 0x51,
  up: 0x52,
  control: 0xe0,
  shift: 0xe1,
  option: 0xe2,
  command: 0xe3,
  rightControl: 0xe4,
  rightShift: 0xe5,
  rightOption: 0xe6,
  rightCommand: 0xe7,
};

const MOD_NAMES = ["control", "shift", "option", "command"];
const FRAME_MS = 16;

/**
 * A person at a device, who makes its device events on a fake clock. A key is a name from `KEY`,
 * typed as on a US keyboard, or a HID usage with its `text` and `baseText` given.
 */
export class Hands {
  #held = new Set();
  #capsLock = false;
  #fingers = [];

  constructor(target, clock) {
    this.target = target;
    this.clock = clock;
  }

  get mods() {
    const names = new Set([...this.#held].map((usage) => MOD_NAMES[usage % 4]));
    return [...names, ...(this.#capsLock ? ["capsLock"] : [])];
  }

  send(event) {
    this.target.handle({ t: this.clock.now(), ...event });
    return this;
  }

  wait(ms) {
    this.clock.advance(ms);
    return this;
  }

  down(key, fields) {
    return this.#key(key, true, fields);
  }

  up(key, fields) {
    return this.#key(key, false, fields);
  }

  /** The key comes up, and the system never says so. */
  lose(key) {
    this.#held.delete(KEY[key]);
    return this;
  }

  tap(key, fields) {
    return this.down(key, fields).wait(30).up(key, fields).wait(120);
  }

  /** Taps a key under the modifiers, given as "command shift". */
  chord(modifiers, key, fields) {
    const names = modifiers.split(" ");
    names.forEach((name) => this.down(name));
    this.tap(key, fields);
    names.reverse().forEach((name) => this.up(name));
    return this;
  }

  text(text) {
    return this.send({ type: "text", text }).wait(120);
  }

  point(x, y, buttons = 0) {
    return this.send({ type: "pointer", x, y, buttons, mods: this.mods });
  }

  click(x, y, button = 1) {
    return this.point(x, y, button).wait(40).point(x, y);
  }

  scroll(phase, dx = 0, dy = 0) {
    return this.send({ type: "scroll", dx, dy, phase, mods: this.mods });
  }

  /** Two fingers on a trackpad, which lift as they stop. */
  swipe(dx, dy, steps, stepMs = FRAME_MS) {
    this.scroll("began");
    for (let i = 0; i < steps; i++) this.wait(stepMs).scroll("changed", dx / steps, dy / steps);
    return this.scroll("ended");
  }

  /** Fingers land on the glass at these [x, y] places. */
  land(...places) {
    const first = Math.max(-1, ...this.#fingers.map(({ id }) => id)) + 1;
    const landing = places.map(([x, y], i) => ({ id: first + i, x, y }));
    return this.#touch("began", [...this.#fingers, ...landing]);
  }

  /** Each finger slides by its own [dx, dy], or all by the only one given. */
  slide(ways, steps = 1, stepMs = FRAME_MS) {
    for (let step = 0; step < steps; step++) {
      const moved = this.#fingers.map(({ id, x, y }, i) => {
        const [dx, dy] = ways[i] ?? ways[0];
        return { id, x: x + dx / steps, y: y + dy / steps };
      });
      this.wait(stepMs).#touch("changed", moved);
    }
    return this;
  }

  lift(count = this.#fingers.length) {
    return this.#touch("ended", this.#fingers.slice(count));
  }

  cancelTouches() {
    return this.#touch("cancelled", []);
  }

  fingerTap() {
    return this.land([300, 300]).wait(60).lift();
  }

  #touch(phase, touches) {
    this.#fingers = touches;
    return this.send({ type: "touch", phase, touches });
  }

  #key(key, down, fields) {
    const usage = typeof key === "number" ? key : KEY[key];
    if (usage >= KEY.control && usage <= KEY.rightCommand)
      this.#held[down ? "add" : "delete"](usage);
    if (usage === KEY.capsLock && down) this.#capsLock = !this.#capsLock;
    const baseText = key === "space" ? " " : key.length === 1 ? key : "";
    const capital = this.#capsLock || this.mods.includes("shift");
    const text = capital ? baseText.toUpperCase() : baseText;
    const { mods } = this;
    return this.send({ type: "key", down, usage, text, baseText, mods, repeat: false, ...fields });
  }
}
