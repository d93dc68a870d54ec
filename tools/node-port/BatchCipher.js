import { createCipheriv, hash } from "node:crypto";
import { JOB_WORDS, slotSizeOf, swapBytes, wordsOf } from "../../src/protocol/media/ring.js";
import { TAG_BYTES } from "../../src/protocol/media/srtpKeys.js";
import { freeNow } from "./freeNow.js";

const HASH_BLOCK = 64;
const DIGEST_BYTES = 20;
// Small enough that counters and key stream stay in the processor's cache.
const JOBS_PER_CALL = 32;

function padKey(key, pad, length) {
  const block = Buffer.alloc(length).fill(pad, 0, HASH_BLOCK);
  key.forEach((byte, at) => (block[at] ^= byte));
  return block;
}

/**
 * Verifies and decrypts a flow's jobs. A cipher and an HMAC object for each packet would cost
 * several times the work itself, so HMAC is two one-shot hashes, and counter mode is one ECB call
 * over the counter blocks of many packets.
 */
export class BatchCipher {
  #flow;
  #words;
  #slotSize;
  #aes;
  #inner;
  #innerViews = [];
  #outer;
  #counters;
  // From here on, every counter block begins with the same three words.
  #sameFrom = 0;

  constructor(flow, aesKey, hmacKey) {
    this.#flow = flow;
    this.#words = wordsOf(flow);
    this.#slotSize = slotSizeOf(flow);
    this.#aes = createCipheriv("aes-256-ecb", aesKey, null).setAutoPadding(false);
    this.#inner = padKey(hmacKey, 0x36, HASH_BLOCK + this.#slotSize);
    this.#outer = padKey(hmacKey, 0x5c, HASH_BLOCK + DIGEST_BYTES);
    this.#counters = new Int32Array(JOBS_PER_CALL * Math.ceil(this.#slotSize / 16) * 4);
  }

  unprotect(count) {
    for (let first = 0; first < count; first += JOBS_PER_CALL) {
      this.#run(first * JOB_WORDS, Math.min(count, first + JOBS_PER_CALL) * JOB_WORDS);
    }
  }

  #run(from, to) {
    const { jobs, lengths } = this.#flow;
    let filled = 0;
    for (let job = from; job < to; job += JOB_WORDS) {
      const length = lengths[jobs[job]] - TAG_BYTES;
      const offset = jobs[job + 1];
      const inRange = offset >= 0 && offset <= length && length + TAG_BYTES <= this.#slotSize;
      const good = inRange && this.#verify(jobs[job] * this.#slotSize, length, jobs[job + 2]);
      jobs[job + 3] = good ? 1 : 0;
      if (good) filled = this.#writeCounters(job, length - offset, filled);
    }
    if (filled === 0) return;

    const stream = this.#aes.update(this.#counters.subarray(0, filled));
    const streamWords = new Int32Array(stream.buffer, stream.byteOffset, filled);
    for (let job = from, used = 0; job < to; job += JOB_WORDS) {
      if (jobs[job + 3] === 0) continue;
      const start = jobs[job] * this.#slotSize + jobs[job + 1];
      const length = lengths[jobs[job]] - TAG_BYTES - jobs[job + 1];
      this.#applyStream(start, length, stream, streamWords, used);
      used += ((length + 15) >> 4) * 4;
    }
    freeNow(stream);
  }

  #verify(start, length, rollover) {
    const { ring } = this.#flow;
    const inner = this.#inner;
    const outer = this.#outer;
    inner.set(new Uint8Array(ring.buffer, ring.byteOffset + start, length), HASH_BLOCK);
    inner.writeInt32BE(rollover, HASH_BLOCK + length);
    const message = (this.#innerViews[length] ??= inner.subarray(0, HASH_BLOCK + length + 4));
    // A digest comes back much faster as a string than as a buffer.
    const digest = hash("sha1", message, "latin1");
    for (let at = 0; at < DIGEST_BYTES; at++) outer[HASH_BLOCK + at] = digest.charCodeAt(at);
    const tag = hash("sha1", outer, "latin1");
    let difference = 0;
    for (let at = 0; at < TAG_BYTES; at++)
      difference |= tag.charCodeAt(at) ^ ring[start + length + at];
    return difference === 0;
  }

  /**
   * SRTP counts blocks in the last 16 bits of the IV, so nothing carries out of its last word. The
   * other three change only with the source or the rollover, so they are left in place.
   */
  #writeCounters(job, length, from) {
    const { jobs } = this.#flow;
    const counters = this.#counters;
    const word0 = swapBytes(jobs[job + 4]);
    const word1 = swapBytes(jobs[job + 5]);
    const word2 = swapBytes(jobs[job + 6]);
    const isInPlace =
      from >= this.#sameFrom &&
      counters[from] === word0 &&
      counters[from + 1] === word1 &&
      counters[from + 2] === word2;
    if (!isInPlace) {
      const block = new Uint8Array(Int32Array.of(word0, word1, word2, 0).buffer);
      Buffer.from(counters.buffer).fill(block, 4 * from);
      this.#sameFrom = from;
    }
    const end = from + ((length + 15) >> 4) * 4;
    for (let at = from + 3, count = jobs[job + 7]; at < end; at += 4, count = (count + 1) | 0) {
      counters[at] = swapBytes(count);
    }
    return end;
  }

  #applyStream(start, length, stream, streamWords, firstWord) {
    const { ring } = this.#flow;
    const words = this.#words;
    const wholeWords = start % 4 === 0 ? (length >> 4) * 4 : 0;
    const base = start >> 2;
    for (let to = base, from = firstWord; to < base + wholeWords; to += 4, from += 4) {
      words[to] ^= streamWords[from];
      words[to + 1] ^= streamWords[from + 1];
      words[to + 2] ^= streamWords[from + 2];
      words[to + 3] ^= streamWords[from + 3];
    }
    for (let at = wholeWords * 4; at < length; at++) ring[start + at] ^= stream[firstWord * 4 + at];
  }
}
