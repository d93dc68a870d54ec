import { malformed } from "../../utils/errors.js";

/** Typed in one go, this many characters hold up the tablet's video by a few milliseconds. */
const TEXT_CHARACTERS = 32;

// A shape is a function that accepts or refuses a value.
const isNumber = (value) => Number.isFinite(value) && Math.abs(value) < 1e15;
const isBoolean = (value) => typeof value === "boolean";
const text = (limit) => (value) => typeof value === "string" && value.length <= limit;
const oneOf =
  (...choices) =>
  (value) =>
    choices.includes(value);
const optional = (accepts) => (value) => value === undefined || value === null || accepts(value);
const listOf = (limit, accepts) => (value) =>
  Array.isArray(value) && value.length <= limit && value.every(accepts);
const record = (fields) => (value) =>
  typeof value === "object" &&
  value !== null &&
  Object.entries(fields).every(([name, accepts]) => accepts(value[name]));

const MODIFIERS = ["command", "option", "control", "shift"];
const isName = text(64);
const t = optional(isNumber);

const FROM_PHONE = {
  touch: {
    t,
    phase: oneOf("began", "changed", "ended", "cancelled"),
    touches: listOf(20, record({ id: isNumber, x: isNumber, y: isNumber })),
  },
  text: { t, text: text(2 * TEXT_CHARACTERS) },
  composition: { t, text: text(256) },
  softKey: { t, key: isName },
  key: {
    t,
    down: isBoolean,
    usage: isNumber,
    text: optional(isName),
    baseText: optional(isName),
    mods: optional(listOf(8, oneOf(...MODIFIERS, "capsLock"))),
    repeat: optional(isBoolean),
  },
  focus: { t, focused: isBoolean },
  modifier: { name: oneOf(...MODIFIERS) },
  shortcut: { id: isName },
};

const isShortcut = record({
  id: isName,
  label: text(200),
  keys: listOf(16, isName),
  modifiers: listOf(4, oneOf(...MODIFIERS)),
});
const isSticky = oneOf("off", "latched", "locked");

const FROM_TABLET = {
  shortcuts: { shortcuts: listOf(100, isShortcut) },
  modifiers: { modifiers: record(Object.fromEntries(MODIFIERS.map((name) => [name, isSticky]))) },
  composition: { text: text(256) },
  click: {},
  bye: { cause: oneOf("ended", "unpaired") },
};

const fits = (shapes, message) =>
  isName(message?.type) &&
  Object.hasOwn(shapes, message.type) &&
  record(shapes[message.type])(message);

const checker = (shapes) => (message) => {
  if (!fits(shapes, message)) throw malformed("companion message");
  return message;
};

/** Each answers with the message, or throws if it is not one that the other end may send. */
export const checkFromPhone = checker(FROM_PHONE);
export const checkFromTablet = checker(FROM_TABLET);

/** What the phone sends for one of its events: none for a mouse, several for a long text. */
export function messagesForTablet(event) {
  if (event.type !== "text") return fits(FROM_PHONE, event) ? [event] : [];
  const pieces = event.text.replaceAll("\r\n", "\n").match(TEXT_PIECE) ?? [];
  return pieces.map((piece) => ({ type: "text", t: event.t, text: piece }));
}

const TEXT_PIECE = new RegExp(`[^]{1,${TEXT_CHARACTERS}}`, "gu");
