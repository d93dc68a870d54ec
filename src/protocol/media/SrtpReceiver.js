import * as layout from "./ring.js";
import * as keys from "./srtpKeys.js";
import { SrtpSource } from "./SrtpSource.js";

const { EXTENSION_BIT, JOB_WORDS, PADDING_BIT, POSITION_MASK, slotSizeOf, swapBytes, wordsOf } =
  layout;
const { deriveKeys, RTP_LABEL, TAG_BYTES } = keys;

const HEADER_BYTES = 12;
const MAX_SOURCES = 16;
// Enough for the 30 s that a session may spend in the background, at the Mac's highest rate.
const ROLLOVERS_AHEAD = 4;
// Work outside the batch call is slow, so a flood of forgeries gets only this much of it.
const SEARCHES_PER_BATCH = 4;
const CONTROL_PER_BATCH = 8;

const extensionSize = (word) => 4 + (swapBytes(word) & 0xffff) * 4;

/** A sequence number stands for the first index from this one on that ends in it. */
const earliestIndex = (source) => Math.max(0, (source?.highest ?? 0) - 32768);

const rolloverOf = (earliest, sequence) =>
  Math.floor(earliest / 65536) + (sequence < earliest % 65536 ? 1 : 0);

/**
 * Turns the ring's datagrams into authenticated, decrypted packets, each delivered once to
 * `consumer.take(source, index, position, start, end, header, timestamp)`. `start` and `end` bound
 * the payload in the ring, and `header` is the first word as it lies in memory.
 *
 * The two loops run for every packet, in an interpreter. They allocate nothing, and work out again
 * only what differs from the packet before.
 */
export class SrtpReceiver {
  constructor(flow, crypto, master) {
    const { cipherKey, authKey, salt } = deriveKeys(crypto, master, RTP_LABEL);
    flow.setKeys(cipherKey, authKey);
    [this.salt0, this.salt1, this.salt2, this.salt3] = Array.from(
      new Int32Array(salt.buffer),
      swapBytes,
    );
    this.flow = flow;
    this.words = wordsOf(flow);
    this.slotWords = slotSizeOf(flow) / 4;
    this.slotMask = flow.lengths.length - 1;
    this.sources = new Map();
    this.consumer = null;
    this.controlSlots = [];
    this.searchesLeft = 0;
    this.bytes = 0;
  }

  /**
   * Handles `count` datagrams from position `from`, and leaves the RTCP among them in
   * `controlSlots`. Returns the slot of the last packet delivered, or -1.
   */
  read(from, count) {
    this.controlSlots.length = 0;
    this.searchesLeft = SEARCHES_PER_BATCH;
    const jobCount = this.writeJobs(from, count);
    if (jobCount === 0) return -1;
    this.flow.unprotect(jobCount);
    return this.deliver(from, jobCount);
  }

  writeJobs(from, count) {
    const { words, slotWords, slotMask, salt0, salt3 } = this;
    const { lengths, jobs } = this.flow;
    let job = 0;
    let ssrcWord = null;
    let extensionWord = null;
    let extensionBytes = 0;
    let iv1 = 0;
    let earliestSequence = 0;
    let earliestRollover = 0;
    for (let position = from, end = from + count; position < end; position++) {
      const slot = position & slotMask;
      const base = slot * slotWords;
      const header = words[base];
      let offset = HEADER_BYTES;
      if ((header & 0x60df) === 0x6090) {
        // What a Mac's video has: version 2, an extension, no CSRC and a dynamic payload type.
        if (words[base + 3] !== extensionWord) {
          extensionWord = words[base + 3];
          extensionBytes = extensionSize(extensionWord);
        }
        offset += extensionBytes;
      } else {
        offset = this.payloadOffset(header, slot);
      }
      if (offset + TAG_BYTES > lengths[slot]) continue;

      if (words[base + 2] !== ssrcWord) {
        ssrcWord = words[base + 2];
        iv1 = this.salt1 ^ swapBytes(ssrcWord);
        const earliest = earliestIndex(this.sources.get(ssrcWord));
        earliestSequence = earliest % 65536;
        earliestRollover = rolloverOf(earliest, earliestSequence);
      }
      const sequence = ((header >> 8) & 0xff00) | (header >>> 24);
      const rollover = sequence < earliestSequence ? earliestRollover + 1 : earliestRollover;
      jobs[job] = slot;
      jobs[job + 1] = offset;
      jobs[job + 2] = rollover;
      jobs[job + 4] = salt0;
      jobs[job + 5] = iv1;
      jobs[job + 6] = this.salt2 ^ rollover;
      jobs[job + 7] = salt3 ^ (sequence << 16);
      job += JOB_WORDS;
    }
    return job / JOB_WORDS;
  }

  /** For any header. Infinity if the datagram is not RTP. */
  payloadOffset(header, slot) {
    if ((header & 0xc0) !== 0x80) return Infinity;
    if ((header & 0xe000) === 0xc000) {
      if (this.controlSlots.length < CONTROL_PER_BATCH) this.controlSlots.push(slot);
      return Infinity;
    }
    const offset = HEADER_BYTES + (header & 15) * 4;
    if (!(header & EXTENSION_BIT)) return offset;
    return offset + extensionSize(this.words[slot * this.slotWords + offset / 4]);
  }

  deliver(from, jobCount) {
    const { words, slotWords, slotMask, consumer } = this;
    const { ring, lengths, jobs } = this.flow;
    let lastSlot = -1;
    let bytes = 0;
    let ssrcWord = null;
    let source;
    // The consumer's listeners may stop the stream in mid-batch.
    for (
      let job = 0, last = jobCount * JOB_WORDS;
      job < last && this.consumer === consumer;
      job += JOB_WORDS
    ) {
      const slot = jobs[job];
      const base = slot * slotWords;
      const header = words[base];
      const sequence = ((header >> 8) & 0xff00) | (header >>> 24);
      if (words[base + 2] !== ssrcWord) {
        ssrcWord = words[base + 2];
        source = this.sources.get(ssrcWord);
      }
      const rollover = jobs[job + 3] === 1 ? jobs[job + 2] : this.search(job, source, sequence);
      if (rollover < 0) continue;

      const index = rollover * 65536 + sequence;
      if (source === undefined) {
        if (this.sources.size === MAX_SOURCES) continue;
        source = new SrtpSource(swapBytes(ssrcWord) >>> 0, this.sources.size, index);
        this.sources.set(ssrcWord, source);
      }
      if (!source.admit(index)) continue;

      const length = lengths[slot];
      const start = base * 4 + jobs[job + 1];
      let end = base * 4 + length - TAG_BYTES;
      if (header & PADDING_BIT) end = Math.max(start, end - ring[end - 1]);
      bytes += length;
      lastSlot = slot;
      const position = (from + ((slot - from) & slotMask)) & POSITION_MASK;
      consumer.take(source, index, position, start, end, header, words[base + 1]);
    }
    this.bytes += bytes;
    return lastSlot;
  }

  /**
   * A packet that fails may only have been given the wrong rollover count: the stream began next
   * to the wrap, or ran on through an outage. Returns the count that authenticates it, or -1.
   */
  search(job, source, sequence) {
    const tried = this.flow.jobs[job + 2];
    const nearest = rolloverOf(earliestIndex(source), sequence);
    if (nearest !== tried) return this.retry(job, nearest) ? nearest : -1;
    if (this.searchesLeft-- <= 0) return -1;
    for (let rollover = tried + 1; rollover <= tried + ROLLOVERS_AHEAD; rollover++) {
      if (this.retry(job, rollover)) return rollover;
    }
    return -1;
  }

  /** Runs one job again in the place of the first, which is done with by now. */
  retry(job, rollover) {
    const { jobs } = this.flow;
    jobs.copyWithin(0, job, job + JOB_WORDS);
    jobs[2] = rollover;
    jobs[6] = this.salt2 ^ rollover;
    this.flow.unprotect(1);
    return jobs[3] === 1;
  }
}
