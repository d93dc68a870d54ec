/**
 * What the page and the bridge say to each other: plain data in which bytes may appear anywhere.
 *
 *     u32 length ‖ that much JSON ‖ the bytes, in order of appearance
 *
 * In the JSON every array starts with a tag, so no user data can pass for a marker.
 */

/** Above the largest clipboard item, and far above any compressed picture. */
export const MAX_MESSAGE_BYTES = 32 * 1024 * 1024;

const MAX_DEPTH = 16;
const LIST = 0;
const BYTES = 1;
const UNDEFINED = 2;

const encoder = new TextEncoder();
const decoder = new TextDecoder("utf-8", { fatal: true });

export class MessageError extends Error {}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function checkSize(length) {
  if (length > MAX_MESSAGE_BYTES) throw new MessageError("The message is too large.");
}

function checkDepth(depth) {
  if (depth > MAX_DEPTH) throw new MessageError("The message is nested too deeply.");
}

export function encodeMessage(message) {
  const blobs = [];
  const pack = (value, depth) => {
    if (value === undefined) return [UNDEFINED];
    if (value === null || typeof value !== "object") return value;
    checkDepth(depth);
    if (value instanceof Uint8Array) {
      blobs.push(value);
      return [BYTES, value.length];
    }
    const packChild = (child) => pack(child, depth + 1);
    return Array.isArray(value) ? [LIST, ...value.map(packChild)] : mapValues(value, packChild);
  };
  const json = encoder.encode(JSON.stringify(pack(message, 0)));
  const parts = [json, ...blobs];
  const length = parts.reduce((sum, part) => sum + part.length, 4);
  checkSize(length);

  const bytes = new Uint8Array(length);
  new DataView(bytes.buffer).setUint32(0, json.length);
  let offset = 4;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function decodeMessage(bytes) {
  checkSize(bytes.length);
  let offset = 0;
  const take = (length) => {
    if (!Number.isInteger(length) || length < 0 || length > bytes.length - offset) {
      throw new MessageError("The message is cut short.");
    }
    offset += length;
    // A copy, so that it is aligned for any typed array and does not keep the message alive.
    return new Uint8Array(bytes.subarray(offset - length, offset));
  };
  const unpack = (value, depth) => {
    if (value === null || typeof value !== "object") return value;
    if (Array.isArray(value) && value[0] === UNDEFINED) return undefined;
    checkDepth(depth);
    const unpackChild = (child) => unpack(child, depth + 1);
    if (!Array.isArray(value)) return mapValues(value, unpackChild);
    if (value[0] === LIST) return value.slice(1).map(unpackChild);
    if (value[0] === BYTES) return take(value[1]);
    throw new MessageError("The message has an unknown tag.");
  };

  const message = unpack(parseJson(take(new DataView(take(4).buffer).getUint32(0))), 0);
  if (offset !== bytes.length) throw new MessageError("The message has bytes left over.");
  return message;
}

function parseJson(bytes) {
  try {
    return JSON.parse(decoder.decode(bytes));
  } catch {
    // The parser's own message quotes the text, which may hold a password.
    throw new MessageError("The message is not JSON.");
  }
}
