import { readFileSync } from "node:fs";
import { Input } from "../../src/input/Input.js";
import { Timer } from "../../src/utils/clock.js";
import { UsageError } from "../commandLine.js";
import { MAX_SECONDS } from "./options.js";

const number = Number.isFinite;
const text = (value) => typeof value === "string";
const flag = (value) => typeof value === "boolean";
const optional = (check) => (value) => value === undefined || value === null || check(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);
const oneOf =
  (...names) =>
  (value) =>
    names.includes(value);

const PHASES = ["began", "changed", "ended", "cancelled"];
const mods = optional(listOf(text));

/** What the input code relies on in each type of device event. */
const FIELDS = new Map(
  Object.entries({
    key: {
      down: flag,
      usage: Number.isInteger,
      text: optional(text),
      baseText: optional(text),
      mods,
    },
    text: { text },
    pointer: { x: number, y: number, buttons: Number.isInteger, mods },
    scroll: { dx: number, dy: number, phase: oneOf(...PHASES, "wheel"), mods },
    pinch: { change: number, phase: oneOf(...PHASES) },
    touch: {
      phase: oneOf(...PHASES),
      touches: listOf((finger) => number(finger?.x) && number(finger.y)),
    },
    focus: { focused: flag },
    keyboard: { attached: flag },
  }),
);

/** Never quotes the line, which holds keystrokes. */
function parseLine(line, lineNumber) {
  const problem = (what) => new UsageError(`Line ${lineNumber} of the replay file ${what}.`);
  let event;
  try {
    event = JSON.parse(line);
  } catch {
    throw problem("is not JSON");
  }
  if (!(number(event?.t) && event.t >= 0 && event.t <= MAX_SECONDS * 1000)) {
    throw problem(`needs "t", from 0 to ${MAX_SECONDS * 1000} ms after the first picture`);
  }
  const fields = FIELDS.get(event.type);
  if (!fields) throw problem(`needs a "type" from ${[...FIELDS.keys()].join(", ")}`);
  const wrong = Object.keys(fields).find((name) => !fields[name](event[name]));
  if (wrong) throw problem(`has a missing or wrong "${wrong}"`);
  return event;
}

/** The events of a file of JSON lines, in the order of their times. */
export function parseReplay(bytes) {
  const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? "utf-16le" : "utf-8";
  return new TextDecoder(encoding)
    .decode(bytes)
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() === "" ? [] : parseLine(line, index + 1)))
    .sort((first, second) => first.t - second.t);
}

export function readReplay(file) {
  try {
    return parseReplay(readFileSync(file));
  } catch (error) {
    if (!error.code) throw error;
    const cause = { ENOENT: "does not exist", EISDIR: "is a folder" }[error.code];
    throw new UsageError(`The replay file ${cause ?? `could not be read (${error.code})`}.`);
  }
}

/** Plays events to a session as an iPad would, whose view is the desktop's size in points. */
export class Replay {
  played = 0;
  #events;
  #clock;
  #input;
  #timer;

  constructor({ events, session, clock }) {
    this.#events = events;
    this.#clock = clock;
    this.#timer = new Timer(clock);
    const input = (this.#input = new Input({ mac: session, clock, platform: "ios" }));
    session.on("live", (live) => input.setLive(live));
    session.on("keyboard", (keyboard) => input.setMacKeyboard(keyboard));
    let known;
    session.on("change", ({ remoteWidth: width, remoteHeight: height, scale }) => {
      if (!width || known === `${width} ${height} ${scale}`) return;
      known = `${width} ${height} ${scale}`;
      input.setDesktop({ width, height, scale });
      const insets = { top: 0, right: 0, bottom: 0, left: 0 };
      input.setView({ width: width / scale, height: height / scale, insets });
    });
  }

  /** Event times count from `origin` on the clock, whatever happens to the connection. */
  start(origin) {
    const step = () => {
      for (; this.played < this.#events.length; this.played++) {
        const event = this.#events[this.played];
        const t = origin + event.t;
        if (t > this.#clock.now()) return this.#timer.start(t - this.#clock.now(), step);
        this.#input.handle({ ...event, t });
      }
      return undefined;
    };
    this.#timer.start(0, step);
  }

  stop() {
    this.#timer.stop();
    this.#input.dispose();
  }
}
