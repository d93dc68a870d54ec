import { malformed } from "./errors.js";

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toUtf8 = (text) => encoder.encode(text);
export const fromUtf8 = (bytes) => decoder.decode(bytes);
export const toHex = (bytes) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
export const fromHex = (text) =>
  Uint8Array.from(text.match(/[0-9a-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));

/** `text` as UTF-8, about `units` code units at a time, and never half a character. */
export function* utf8Slices(text, units) {
  for (let at = 0, end; at < text.length; at = end) {
    const splitsPair = text.codePointAt(at + units - 1) > 0xffff;
    end = at + units + (splitsPair ? 1 : 0);
    yield toUtf8(text.slice(at, end));
  }
}

export const totalLength = (parts) => parts.reduce((sum, part) => sum + part.length, 0);

/** Joins byte arrays, typed or plain. */
export function concat(...parts) {
  const joined = new Uint8Array(totalLength(parts));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

// Big-endian fields for `concat`. Negative numbers come out in two's complement.
export const u16 = (value) => [(value >> 8) & 0xff, value & 0xff];
export const u32 = (value) => [...u16(value >> 16), ...u16(value)];
export const zeros = (length) => new Uint8Array(length);

const float = (size, setter) => (value) => {
  const bytes = new Uint8Array(size);
  new DataView(bytes.buffer)[setter](0, value);
  return bytes;
};
export const f32 = float(4, "setFloat32");
export const f64 = float(8, "setFloat64");

export const padTo = (length, bytes) => concat(bytes, zeros(length - bytes.length));

/** Reads big-endian fields in turn. Reading past the end is a malformed `what`. */
export class ByteReader {
  #bytes;
  #view;
  #what;
  #offset = 0;

  constructor(bytes, what) {
    this.#bytes = bytes;
    this.#view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.#what = what;
  }

  get remaining() {
    return this.#bytes.length - this.#offset;
  }

  skip(length) {
    this.#advance(length);
    return this;
  }

  bytes(length) {
    return this.#bytes.subarray(this.#advance(length), this.#offset);
  }

  u8() {
    return this.#view.getUint8(this.#advance(1));
  }

  u16() {
    return this.#view.getUint16(this.#advance(2));
  }

  i16() {
    return this.#view.getInt16(this.#advance(2));
  }

  u32() {
    return this.#view.getUint32(this.#advance(4));
  }

  i32() {
    return this.#view.getInt32(this.#advance(4));
  }

  f64() {
    return this.#view.getFloat64(this.#advance(8));
  }

  #advance(length) {
    if (length > this.remaining) throw malformed(`short ${this.#what}`);
    this.#offset += length;
    return this.#offset - length;
  }
}
