import {
  EXTENSION_BIT,
  JOB_WORDS,
  PADDING_BIT,
  POSITION_MASK,
  slotSizeOf,
  swapBytes,
  wordsOf,
} from "./ring.js";
import { deriveKeys, RTP_LABEL, TAG_BYTES } from "./srtpKeys.js";
import { SrtpSource } from "./SrtpSource.js";

const HEADER_BYTES = 12;
const MAX_SOURCES = 16;
// Enough for the 30 s that a session may spend in the background, at the Mac's highest rate.
const ROLLOVERS_AHEAD = 4;
// Work outside the batch call is slow, so a flood of forgeries gets only this much of it.
const SEARCHES_PER_BATCH = 4;
const CONTROL_PER_BATCH = 8;

/** The rollover count that puts a sequence number nearest to the index `highest`. */
function nearestRollover(highest, sequence) {
  const index = highest + (((sequence - highest) << 16) >> 16);
  return index < 0 ? 0 : (index - sequence) / 65536;
}

/**
 * Turns the ring's datagrams into authenticated, decrypted packets, each delivered once to
 * `consumer.take(source, index, position, start, end, header, timestamp)`. `start` and `end` bound
 * the payload in the ring, and `header` is the first word as it lies in memory.
 *
 * This runs for every packet: it allocates nothing, and has no #private members, which Babel turns
 * into calls.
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
    this.slotSize = slotSizeOf(flow);
    this.slotMask = flow.lengths.length - 1;
    this.sources = new Map();
    this.consumer = null;
    this.controlSlots = [];
    this.searchesLeft = 0;
    this.packets = 0;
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
    const { words, slotSize, slotMask, salt0, salt2, salt3 } = this;
    const { lengths, jobs } = this.flow;
    let job = 0;
    let ssrcWord = null;
    let iv1 = 0;
    let highest = 0;
    for (let position = from; position < from + count; position++) {
      const slot = position & slotMask;
      const base = (slot * slotSize) >> 2;
      const header = words[base];
      if ((header & 0xc0) !== 0x80) continue;
      if ((header & 0xe000) === 0xc000) {
        if (this.controlSlots.length < CONTROL_PER_BATCH) this.controlSlots.push(slot);
        continue;
      }
      let offset = HEADER_BYTES + (header & 15) * 4;
      if (header & EXTENSION_BIT) {
        const extension = words[base + (offset >> 2)];
        offset += 4 + (((extension >> 8) & 0xff00) | (extension >>> 24)) * 4;
      }
      if (offset + TAG_BYTES > lengths[slot]) continue;

      if (words[base + 2] !== ssrcWord) {
        ssrcWord = words[base + 2];
        iv1 = this.salt1 ^ swapBytes(ssrcWord);
        highest = this.sources.get(ssrcWord)?.highest ?? 0;
      }
      const sequence = ((header >> 8) & 0xff00) | (header >>> 24);
      const rollover = nearestRollover(highest, sequence);
      jobs[job] = slot;
      jobs[job + 1] = offset;
      jobs[job + 2] = rollover;
      jobs[job + 4] = salt0;
      jobs[job + 5] = iv1;
      jobs[job + 6] = salt2 ^ rollover;
      jobs[job + 7] = salt3 ^ (sequence << 16);
      job += JOB_WORDS;
    }
    return job / JOB_WORDS;
  }

  deliver(from, jobCount) {
    const { words, slotSize, slotMask, consumer } = this;
    const { ring, lengths, jobs } = this.flow;
    let lastSlot = -1;
    let ssrcWord = null;
    let source;
    // The consumer's listeners may stop the stream in mid-batch.
    for (let job = 0; job < jobCount * JOB_WORDS && this.consumer === consumer; job += JOB_WORDS) {
      const slot = jobs[job];
      const packet = slot * slotSize;
      const base = packet >> 2;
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
      const start = packet + jobs[job + 1];
      let end = packet + length - TAG_BYTES;
      if (header & PADDING_BIT) end = Math.max(start, end - ring[end - 1]);
      this.packets++;
      this.bytes += length;
      lastSlot = slot;
      const position = (from + ((slot - from) & slotMask)) & POSITION_MASK;
      consumer.take(source, index, position, start, end, header, words[base + 1]);
    }
    return lastSlot;
  }

  /**
   * A packet that fails may only have been given the wrong rollover count: the stream began next
   * to the wrap, or ran on through an outage. Returns the count that authenticates it, or -1.
   */
  search(job, source, sequence) {
    const tried = this.flow.jobs[job + 2];
    const nearest = nearestRollover(source?.highest ?? 0, sequence);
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
