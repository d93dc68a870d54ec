import { concat, f32, f64, fromHex, padTo, toUtf8, u16, u32 } from "../../utils/bytes.js";
import { MAX_SIDE_PIXELS } from "../../utils/presets.js";

export const VIEWER_NAME = "Remote Mac Screen Viewer";

/** A message that carries its own length. */
export function sizedMessage(type, ...parts) {
  const body = concat(...parts);
  return concat([type, 0], u16(body.length), body);
}

const VIEWER_KIND = 2;
const VIEWER_VERSION = [6, 1, 0];
const SYSTEM_VERSION = [15, 3, 0];
// The Mac messages that we accept. Without the status bit there is no heartbeat or clipboard notice.
const ACCEPTED_MESSAGES = padTo(32, fromHex("b0 00 0c 03 90 00 00 00 00 00 40"));

export const VIEWER_HELLO = sizedMessage(
  0x21,
  u16(1),
  ...[VIEWER_KIND, ...VIEWER_VERSION, ...SYSTEM_VERSION].map(u32),
  ACCEPTED_MESSAGES,
);
export const CONTROL_MODE = fromHex("0a 00 0001");
export const KEY_REQUEST = fromHex("12 00 0001 0001 0001 00000001");
export const RECORDS_START = fromHex("12 00 0002 0001 0000");
export const CLIPBOARD_FETCH = fromHex("0b 000000 00000000");

/**
 * Keeps cursor shapes and layouts coming; every layout cancels it. It asks for a single pixel
 * because a larger read that races a shrinking display crashes the Mac's capture process.
 */
export const ONE_PIXEL_PAIR = [
  fromHex("03 00 0000 0000 0001 0001"),
  fromHex("09 00 0001 000f4240 0000 0000 0001 0001"),
];

export const clipboardWatch = (on) => concat([0x15, 0], u16(on ? 1 : 2), u32(0));

export const setEncodings = (encodings) =>
  concat([0x02, 0], u16(encodings.length), ...encodings.map(u32));

export const pickDisplay = (id) => concat([0x0d, 0, 0, 0], u32(id));

const RESIZABLE = 1;
const VIRTUAL = 4;
const MILLIMETRES_PER_POINT = 25.4 / 132;
const REFRESH_RATE = 60;

/** Asks for one virtual display of `width` × `height` points. */
export function displayRequest({ width, height, scale }) {
  const descriptor = concat(
    padTo(120, toUtf8(VIEWER_NAME)),
    concat(u32(RESIZABLE), u32(VIRTUAL)),
    concat(f32(width * MILLIMETRES_PER_POINT), f32(height * MILLIMETRES_PER_POINT)),
    // The Mac reads this ceiling only once, so it must cover every later size and rotation.
    concat(u32(MAX_SIDE_PIXELS), u32(MAX_SIDE_PIXELS)),
    // Current and preferred mode, a constant, and the number of modes.
    concat(u16(0), u16(0), u32(7), u16(1)),
    concat(u32(width * scale), u32(height * scale), u32(width), u32(height)),
    concat(f64(REFRESH_RATE), u32(0)),
  );
  return sizedMessage(0x1d, u16(1), u16(1), u32(0), u16(2 + descriptor.length), descriptor);
}
