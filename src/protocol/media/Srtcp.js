import { deriveKeys, RTCP_LABEL, TAG_BYTES } from "./srtpKeys.js";

const CLEAR_BYTES = 8;
const TRAILER_BYTES = 4 + TAG_BYTES;
const ENCRYPTED = 0x80000000;
const MAX_SENDERS = 16;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** One direction of SRTCP. It carries about twenty packets a second, so it needs no batching. */
export class Srtcp {
  #crypto;
  #keys;
  #nextIndex;
  #newestBySender = new Map();

  constructor(crypto, master, firstIndex = 1) {
    this.#crypto = crypto;
    this.#keys = deriveKeys(crypto, master, RTCP_LABEL);
    this.#nextIndex = firstIndex;
  }

  protect(packet) {
    const index = this.#nextIndex++;
    const sealed = new Uint8Array(packet.length + TRAILER_BYTES);
    sealed.set(this.#applyCipher(packet, index));
    viewOf(sealed).setUint32(packet.length, ENCRYPTED + index);
    sealed.set(this.#tagOf(sealed), sealed.length - TAG_BYTES);
    return sealed;
  }

  /** The clear packet, or null if it is forged, or no newer than its sender's last. */
  unprotect(sealed) {
    const length = sealed.length - TRAILER_BYTES;
    if (length < CLEAR_BYTES) return null;
    if (!this.#crypto.timingSafeEqual(this.#tagOf(sealed), sealed.slice(-TAG_BYTES))) return null;

    const sender = viewOf(sealed).getUint32(4);
    const trailer = viewOf(sealed).getUint32(length);
    const index = trailer % ENCRYPTED;
    const newest = this.#newestBySender.get(sender);
    if (newest === undefined ? this.#newestBySender.size === MAX_SENDERS : index <= newest) {
      return null;
    }
    this.#newestBySender.set(sender, index);
    const packet = sealed.subarray(0, length);
    return trailer < ENCRYPTED ? packet : this.#applyCipher(packet, index);
  }

  #applyCipher(packet, index) {
    const result = new Uint8Array(packet);
    if (packet.length === CLEAR_BYTES) return result;
    const iv = this.#keys.salt.slice();
    const words = viewOf(iv);
    words.setInt32(4, words.getInt32(4) ^ viewOf(packet).getInt32(4));
    words.setInt32(10, words.getInt32(10) ^ index);
    const cipher = this.#crypto.createCipheriv("aes-256-ctr", this.#keys.cipherKey, iv);
    result.set(cipher.update(result.slice(CLEAR_BYTES)), CLEAR_BYTES);
    return result;
  }

  #tagOf(sealed) {
    const hmac = this.#crypto.createHmac("sha1", this.#keys.authKey);
    return new Uint8Array(hmac.update(sealed.slice(0, -TAG_BYTES)).digest()).slice(0, TAG_BYTES);
  }
}
