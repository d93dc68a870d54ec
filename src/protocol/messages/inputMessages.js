import { concat, f32, f64, u16, u32, zeros } from "../../utils/bytes.js";
import { sizedMessage } from "./clientMessages.js";

const KEYBOARD_TYPES = { ansi: 40, iso: 41, jis: 42 };
const PHASES = { none: 0, began: 1, changed: 2, ended: 4, cancelled: 8 };
const MOMENTUM_PHASES = { none: 0, began: 1, changed: 2, ended: 3 };
const Gesture = { begin: 1, end: 2, magnify: 3, trackpadScroll: 8, scroll: 11 };
const USE_KEY_CODE = 3;
const MAX_CLICKS = 7;
const CONTINUOUS = 2;
const POINTS_PER_LINE = 10;
const MAX_SCROLL_POINTS = 32_767;

// Keys and pointer events always go wrapped: on some Macs the plain forms only move the pointer.
// Each is `{ flag, block }`, and the block is then encrypted under the record key.

export function keyEvent({ down, keysym = 0, keyCode, keyboard = "ansi" }, microseconds) {
  const byCode = Number.isInteger(keyCode);
  const physical = byCode ? concat(u16(KEYBOARD_TYPES[keyboard]), u16(keyCode)) : zeros(4);
  return {
    flag: byCode ? USE_KEY_CODE : 0,
    block: concat([0xff, down ? 1 : 0], u32(keysym), u32(microseconds), zeros(2), physical),
  };
}

export function pointerEvent({ x, y, buttons, clicks = 0 }, microseconds) {
  return {
    flag: clicks > 0 ? 1 + 2 * Math.min(clicks, MAX_CLICKS) : 0,
    block: concat(zeros(6), u32(microseconds), [0xff, buttons], u16(x), u16(y)),
  };
}

const gesture = (version, kind, ...parts) => sizedMessage(0x17, u16(version), u16(kind), ...parts);

export function scrollMessages({ x, y, dx, dy, phase = "none", momentum = "none", wheel }) {
  const position = concat(u16(x), u16(y));
  const points = [dx, dy, 0].map((distance) =>
    Math.max(-MAX_SCROLL_POINTS, Math.min(MAX_SCROLL_POINTS, Math.round(distance))),
  );
  const lines = points.map((distance) => distance / POINTS_PER_LINE);
  const scroll = gesture(
    1,
    Gesture.scroll,
    ...lines.map((count) => u16(Math.trunc(count))),
    ...lines.map((count) => u32(Math.round(count * 0x10000))),
    ...points.map(u32),
    concat(u32(PHASES[phase]), u32(MOMENTUM_PHASES[momentum])),
    concat(u32(wheel ? 1 : 0), u32(wheel ? 0 : CONTINUOUS)),
    position,
  );
  if (phase === "none") return [scroll];
  // A real trackpad reports the gesture too, which is what swipes between pages.
  const fingers = concat(...points.map(f32), u32(0), u32(PHASES[phase]), u32(0), position);
  return [scroll, gesture(1, Gesture.trackpadScroll, fingers)];
}

export function magnifyMessages({ x, y, change, phase }) {
  const position = concat(u16(x), u16(y));
  const boundary = (kind) => gesture(1, kind, u32(0), position);
  const u64 = (value) => concat(u32(0), u32(value));
  const magnify = gesture(2, Gesture.magnify, f64(change), position, u64(PHASES[phase]), u64(4));
  if (phase === "began") return [boundary(Gesture.begin), magnify];
  return phase === "changed" ? [magnify] : [magnify, boundary(Gesture.end)];
}
