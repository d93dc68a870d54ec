import { fieldText, join } from "./bytes.js";

export const TYPE = {
  pixelFormat: 0x00,
  encodings: 0x02,
  updateRequest: 0x03,
  plainKey: 0x04,
  plainPointer: 0x05,
  cutText: 0x06,
  scale: 0x08,
  arm: 0x09,
  mode: 0x0a,
  fetchClipboard: 0x0b,
  pickDisplay: 0x0d,
  wrappedEvent: 0x10,
  encryption: 0x12,
  watchClipboard: 0x15,
  gesture: 0x17,
  keyboardLayout: 0x1a,
  offer: 0x1c,
  displayRequest: 0x1d,
  clipboard: 0x1f,
  hello: 0x21,
};

const fixed = (size) => [size, () => 0];
const COUNTED = [4, (head) => head.readUInt16BE(2)];

/** For each type, the size of its head, and of the rest as the head gives it. */
const FRAMING = {
  pixelFormat: fixed(20),
  encodings: [4, (head) => 4 * head.readUInt16BE(2)],
  updateRequest: fixed(10),
  plainKey: fixed(8),
  plainPointer: fixed(6),
  cutText: [8, (head) => head.readUInt32BE(4)],
  scale: fixed(10),
  arm: fixed(16),
  mode: fixed(4),
  fetchClipboard: fixed(8),
  pickDisplay: fixed(8),
  wrappedEvent: fixed(18),
  encryption: [8, (head) => (head[3] === 1 ? 4 * head.readUInt16BE(6) : 0)],
  watchClipboard: fixed(8),
  gesture: COUNTED,
  keyboardLayout: COUNTED,
  offer: COUNTED,
  displayRequest: COUNTED,
  clipboard: [16, (head) => head.readUInt32BE(12)],
  hello: COUNTED,
};

const NAMES = new Map(Object.entries(TYPE).map(([name, type]) => [type, name]));
const MAX_CLIPBOARD = 100 * 1024 * 1024;

/** A viewer's mistake, under the name of the violation that it records. */
export class Mistake extends Error {
  constructor(violation, detail) {
    super(detail);
    this.violation = violation;
  }
}

export function expectLength(bytes, length, what) {
  if (bytes.length === length) return;
  throw new Mistake("wrongLength", `${what} has ${bytes.length} bytes, not ${length}`);
}

/** Yields how many bytes it needs after the type byte, and returns the whole message. */
export function* readMessage(typeByte) {
  const name = NAMES.get(typeByte[0]);
  if (!name) throw new Mistake("unknownMessage", `type 0x${typeByte.toString("hex")}`);
  const [headSize, restSize] = FRAMING[name];
  const head = join(typeByte, yield headSize - 1);
  const claimed = Math.max(restSize(head), name === "clipboard" ? head.readUInt32BE(8) : 0);
  if (claimed > MAX_CLIPBOARD) throw new Mistake("clipboardTooLarge", `${claimed} bytes`);
  return { name, bytes: join(head, yield restSize(head)) };
}

export function parseEncodings(bytes) {
  return Array.from({ length: bytes.readUInt16BE(2) }, (_, at) => bytes.readInt32BE(4 + 4 * at));
}

/** How far right and down an update request or an arming reaches. */
export function parseReach(bytes) {
  const [x, y, width, height] = [8, 6, 4, 2].map((back) => bytes.readUInt16BE(bytes.length - back));
  return { width: x + width, height: y + height };
}

/** The map of Mac messages that the viewer accepts. */
export function parseHello(bytes) {
  expectLength(bytes, 66, "The viewer hello");
  return bytes.subarray(34);
}

export function parseDisplayRequest(bytes) {
  const size = (at) => ({ width: bytes.readUInt32BE(at), height: bytes.readUInt32BE(at + 4) });
  const count = bytes.readUInt16BE(166);
  expectLength(bytes, 168 + 28 * count, "The display request");
  expectLength(bytes.subarray(12), bytes.readUInt16BE(12), "The display descriptor");
  const modes = Array.from({ length: count }, (_, index) => {
    const at = 168 + 28 * index;
    return { pixels: size(at), points: size(at + 8), refresh: bytes.readDoubleBE(at + 16) };
  });
  return {
    name: fieldText(bytes.subarray(14, 134)),
    ceiling: size(150),
    modes,
    current: bytes.readUInt16BE(158),
    preferred: bytes.readUInt16BE(160),
  };
}
