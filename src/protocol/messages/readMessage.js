import { fromUtf8 } from "../../utils/bytes.js";
import { malformed } from "../../utils/errors.js";
import { parseMediaMessage } from "../stream/mediaMessages.js";
import { Encoding } from "./encodings.js";
import { parseLayout } from "./layout.js";

export const Status = {
  ended: 1,
  clipboardChanged: 2,
  displaysAsleep: 5,
  displaysAwake: 6,
  mayControl: 9,
  watchOnly: 10,
  cursorHidden: 11,
  cursorShown: 12,
};

const MAX_CURSOR_SIDE = 512;
const MAX_CURSOR_BYTES = 2 * 1024 * 1024;
// The Mac's own limit.
const MAX_CLIPBOARD_MESSAGE_BYTES = 100 * 1024 * 1024;

const sized = async (stream, what) => stream.fields(await stream.u16(), what);
const skipSized16 = async (stream) => stream.skip(await stream.u16());
const skipSized32 = async (stream) => stream.skip(await stream.u32());
const nothing = () => {};

async function readCursor(stream, { x, y, width, height }) {
  const id = await stream.u32();
  const length = await stream.u32();
  if (length > MAX_CURSOR_BYTES || Math.max(width, height) > MAX_CURSOR_SIDE) {
    return stream.skip(length);
  }
  const chunks = await stream.readChunks(length);
  return { type: "cursor", id, hotX: x, hotY: y, width, height, chunks };
}

async function readKeyboard(stream) {
  const body = (await sized(stream, "keyboard state")).skip(2);
  const secureInput = (body.u32() & 1) !== 0;
  return { type: "keyboard", secureInput, layoutName: fromUtf8(body.bytes(body.u16())) };
}

async function readLayout(stream) {
  return { type: "layout", layout: parseLayout(await sized(stream, "layout")) };
}

const RECTANGLES = {
  [Encoding.raw]: (stream, { width, height }) => stream.skip(4 * width * height),
  [Encoding.zlib]: skipSized32,
  [Encoding.zrle]: skipSized32,
  [Encoding.desktopSize]: nothing,
  [Encoding.media]: async (stream) => parseMediaMessage(await sized(stream, "media message")),
  [Encoding.cursorPosition]: nothing,
  [Encoding.oldDisplayList]: async (stream) =>
    stream.skip(28 * (await stream.fields(10)).skip(8).u16()),
  [Encoding.keys]: async (stream) => ({ type: "keys", body: await stream.read(36) }),
  [Encoding.cursor]: readCursor,
  [Encoding.layout]: readLayout,
  [Encoding.extraKeysyms]: skipSized16,
  [Encoding.keyboard]: readKeyboard,
  [Encoding.device]: skipSized16,
};

async function readUpdate(stream, deliver) {
  for (let left = (await stream.fields(3)).skip(1).u16(); left > 0; left--) {
    const header = await stream.fields(12);
    const area = { x: header.u16(), y: header.u16(), width: header.u16(), height: header.u16() };
    const encoding = header.i32();
    if (encoding === Encoding.lastRectangle) return;
    if (!RECTANGLES[encoding]) throw malformed(`unknown encoding ${encoding}`);
    const notice = await RECTANGLES[encoding](stream, area);
    if (notice) await deliver(notice);
  }
}

async function readStatus(stream) {
  await stream.skip(1);
  return { type: "status", code: (await sized(stream, "status")).skip(2).u16() };
}

async function readClipboard(stream) {
  const header = (await stream.fields(15)).skip(7);
  const [rawSize, length] = [header.u32(), header.u32()];
  if (Math.max(rawSize, length) <= MAX_CLIPBOARD_MESSAGE_BYTES) {
    return { type: "clipboard", rawSize, chunks: await stream.readChunks(length) };
  }
  await stream.skip(length);
  return { type: "clipboard", rawSize, chunks: null };
}

/** Skips a message whose header of `length` bytes tells, through `measure`, how much follows. */
const skipping = (length, measure) => async (stream) =>
  stream.skip(measure(await stream.fields(length)));

const MESSAGES = {
  0x00: readUpdate,
  0x01: skipping(5, (colourMap) => 6 * colourMap.skip(3).u16()),
  0x02: nothing,
  0x03: skipping(7, (cutText) => cutText.skip(3).u32()),
  0x04: nothing,
  0x07: nothing,
  0x14: readStatus,
  0x15: skipping(14, (accessibility) => accessibility.skip(12).u8() + 256 * accessibility.u8()),
  0x1e: skipping(11, (dropTarget) => dropTarget.skip(7).u32()),
  0x1f: readClipboard,
  0x20: skipping(15, (dragContents) => dragContents.skip(11).u32()),
  0x51: skipSized16,
};

/**
 * Reads one whole message from the Mac, and awaits `deliver({ type, ... })` for each part of it
 * that matters to us. Nothing has a generic length, so an unknown type cannot be skipped.
 */
export async function readMessage(stream, deliver) {
  const type = await stream.u8();
  if (!MESSAGES[type]) throw malformed(`unknown message ${type}`);
  const notice = await MESSAGES[type](stream, deliver);
  if (notice) await deliver(notice);
}
