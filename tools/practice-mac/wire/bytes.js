const packer =
  (size, write) =>
  (...values) => {
    const bytes = Buffer.alloc(size * values.length);
    values.forEach((value, index) => bytes[write](value, index * size));
    return bytes;
  };

export const u8 = packer(1, "writeUInt8");
export const u16 = packer(2, "writeUInt16BE");
export const u32 = packer(4, "writeUInt32BE");
export const i32 = packer(4, "writeInt32BE");
export const f64 = packer(8, "writeDoubleBE");

export const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");
export const join = (...parts) =>
  Buffer.concat(parts.map((part) => (typeof part === "string" ? Buffer.from(part) : part)));

const counted =
  (pack) =>
  (...parts) => {
    const body = join(...parts);
    return join(pack(body.length), body);
  };

/** The parts, after their total length in 8, 16 or 32 bits. */
export const counted8 = counted(u8);
export const counted16 = counted(u16);
export const counted32 = counted(u32);

/** The text of a fixed-size field, up to its first NUL. */
export const fieldText = (bytes) => bytes.toString().split("\0")[0];

/** Reads fields in order, and throws a RangeError past the end. */
export class Reader {
  #rest;

  constructor(bytes) {
    this.#rest = bytes;
  }

  get remaining() {
    return this.#rest.length;
  }

  take(count) {
    if (count > this.#rest.length) throw new RangeError("A field runs past its message");
    const bytes = this.#rest.subarray(0, count);
    this.#rest = this.#rest.subarray(count);
    return bytes;
  }

  uint(size) {
    return this.take(size).readUIntBE(0, size);
  }

  /** Bytes that follow their own length, which takes `size` bytes. */
  counted(size) {
    return this.take(this.uint(size));
  }
}

/** Bytes that arrive in any chunks and leave in exact amounts. */
export class ByteQueue {
  #chunks = [];
  length = 0;

  push(chunk) {
    this.#chunks.push(chunk);
    this.length += chunk.length;
  }

  take(count) {
    const bytes = Buffer.alloc(count);
    for (let filled = 0; filled < count;) {
      const piece = this.#chunks[0].subarray(0, count - filled);
      bytes.set(piece, filled);
      filled += piece.length;
      if (piece.length === this.#chunks[0].length) this.#chunks.shift();
      else this.#chunks[0] = this.#chunks[0].subarray(piece.length);
    }
    this.length -= count;
    return bytes;
  }
}
