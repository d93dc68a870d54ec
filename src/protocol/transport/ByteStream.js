import { ByteReader } from "../../utils/bytes.js";

const NOTHING = new Uint8Array(0);

/**
 * Exact reads from chunks of any size. `pull` resolves to the next chunk, and rejects when there
 * will be none. Sockets, records and zlib are each one of these, stacked on the one below.
 */
export class ByteStream {
  /** How many bytes have been read or skipped. */
  position = 0;
  #pull;
  #chunk = NOTHING;

  constructor(pull) {
    this.#pull = pull;
  }

  /** At least one byte and at most `limit`, without copying. */
  async readSome(limit) {
    while (this.#chunk.length === 0) this.#chunk = await this.#pull();
    const part = this.#chunk.subarray(0, limit);
    this.#chunk = this.#chunk.subarray(part.length);
    this.position += part.length;
    return part;
  }

  /** Allocates `length` bytes, so the caller bounds it first. */
  async read(length) {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      const part = await this.readSome(length - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
    return bytes;
  }

  /** The next `length` bytes as they arrived, so that a false length allocates nothing. */
  async readChunks(length) {
    const chunks = [];
    const end = this.position + length;
    while (this.position < end) chunks.push(await this.readSome(end - this.position));
    return chunks;
  }

  async skip(length) {
    const end = this.position + length;
    while (this.position < end) await this.readSome(end - this.position);
  }

  async fields(length, what = "message") {
    return new ByteReader(await this.read(length), what);
  }

  async u8() {
    return (await this.readSome(1))[0];
  }

  async u16() {
    return (await this.fields(2)).u16();
  }

  async u32() {
    return (await this.fields(4)).u32();
  }
}
