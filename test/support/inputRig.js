import { Input } from "../../src/input/Input.js";
import { FakeClock } from "./fakeClock.js";
import { Hands } from "./Hands.js";

const KEY_CODE_NAMES = {
  36: "Return",
  48: "Tab",
  49: "Space",
  51: "Delete",
  53: "Escape",
  54: "RightCommand",
  55: "Command",
  56: "Shift",
  57: "CapsLock",
  58: "Option",
  59: "Control",
  60: "RightShift",
  61: "RightOption",
  62: "RightControl",
  123: "Left",
  126: "Up",
};
const BUTTON_NAMES = { 1: "left", 2: "right", 4: "middle" };

export const charOfKeysym = (keysym) => String.fromCodePoint(keysym & 0xffffff);

/** A key sent by keysym reads as its character, and one sent by position as its name or "#code". */
function describeKey({ down, keysym, keyCode }) {
  const name = keyCode === undefined ? charOfKeysym(keysym) : KEY_CODE_NAMES[keyCode];
  return `${name ?? `#${keyCode}`}${down ? "↓" : "↑"}`;
}

/** Stands where the session does, and records what it is sent. */
class RecordingMac {
  keys = [];
  pointers = [];
  scrolls = [];
  magnifies = [];
  #story = [];
  #buttons = 0;

  sendKey(message) {
    this.keys.push(message);
    this.#story.push(describeKey(message));
  }

  sendPointer(message) {
    this.pointers.push(message);
    const changed = message.buttons ^ this.#buttons;
    this.#buttons = message.buttons;
    if (changed)
      this.#story.push(`${BUTTON_NAMES[changed]}${message.buttons & changed ? "↓" : "↑"}`);
  }

  sendScroll(message) {
    this.scrolls.push(message);
  }

  sendMagnify(message) {
    this.magnifies.push(message);
  }

  /** Keys and buttons since the last call, in order. A press and its release read as one "↕". */
  take() {
    return this.#story
      .splice(0)
      .join(" ")
      .replace(/(?<=^| )(\S+)↓ \1↑/g, "$1↕");
  }
}

export const total = (scrolls, axis) => scrolls.reduce((sum, scroll) => sum + scroll[axis], 0);

/** A live Input whose 1200×800 view shows a desktop of the same size. */
export function inputRig({ platform = "ios", beforePaste, ...settings } = {}) {
  const clock = new FakeClock();
  const mac = new RecordingMac();
  const input = new Input({ mac, clock, platform, beforePaste });
  input.configure(settings);
  input.setView({ width: 1200, height: 800 });
  input.setDesktop({ width: 1200, height: 800, scale: 1 });
  input.setLive(true);
  return { clock, mac, input, hands: new Hands(input, clock) };
}
