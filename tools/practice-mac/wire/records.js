import { createCipheriv, createDecipheriv, createHash } from "node:crypto";
import { counted16, join, u32 } from "./bytes.js";

export const MAX_BODY = 65_498;
const HASH_SIZE = 20;

const unpadded = (create, mode, key, iv = null) => create(mode, key, iv).setAutoPadding(false);
export const wrapBlocks = (key, bytes) =>
  unpadded(createCipheriv, "aes-128-ecb", key).update(bytes);
export const unwrapBlocks = (key, bytes) =>
  unpadded(createDecipheriv, "aes-128-ecb", key).update(bytes);

const recordHash = (counter, bytes) =>
  createHash("sha1").update(u32(counter)).update(bytes).digest();
const fillerSize = (bodySize) => -(bodySize + 2 + HASH_SIZE) & 15;

export const isRecordSize = (size) => size >= 32 && size % 16 === 0;

/** The Mac's direction: one CBC chain and one counter across all records. */
export class RecordSealer {
  #cipher;
  #filler;
  #counter = 0;

  constructor(key, iv, filler = 0xa5) {
    this.#cipher = unpadded(createCipheriv, "aes-128-cbc", key, iv);
    this.#filler = filler;
  }

  seal(body, { badHash = false } = {}) {
    const plain = join(counted16(body), Buffer.alloc(fillerSize(body.length), this.#filler));
    const hash = recordHash(this.#counter++, plain);
    if (badHash) hash[0] ^= 1;
    return counted16(this.#cipher.update(join(plain, hash)));
  }
}

/** The viewer's direction. */
export class RecordOpener {
  #cipher;
  #counter = 0;

  constructor(key, iv) {
    this.#cipher = unpadded(createDecipheriv, "aes-128-cbc", key, iv);
  }

  /** The body, or null if the hash or the inner length is wrong. */
  open(encrypted) {
    const decrypted = this.#cipher.update(encrypted);
    const plain = decrypted.subarray(0, -HASH_SIZE);
    const size = plain.readUInt16BE(0);
    const intact =
      recordHash(this.#counter++, plain).equals(decrypted.subarray(-HASH_SIZE)) &&
      plain.length === 2 + size + fillerSize(size);
    return intact ? plain.subarray(2, 2 + size) : null;
  }
}
