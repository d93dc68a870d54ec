import * as layout from "./ring.js";
import * as keys from "./srtpKeys.js";
import { SrtpSource } from "./SrtpSource.js";

const {
  EXTENSION_BIT,
  JOB_WORDS,
  MARKER_BIT,
  PADDING_BIT,
  POSITION_MASK,
  slotSizeOf,
  swapBytes,
  wordsOf,
} = layout;
const { deriveKeys, RTP_LABEL, TAG_BYTES } = keys;

const HEADER_BYTES = 12;
const MAX_SOURCES = 16;
// Enough for the 30 s that a session may spend in the background, at the Mac's highest rate.
const ROLLOVERS_AHEAD = 4;
// Work outside the batch call is slow, so a flood of forgeries gets only this much of it.
const SEARCHES_PER_BATCH = 4;
const CONTROL_PER_BATCH = 8;
// What a Mac's video has inside a picture: version 2, an extension, and no padding, CSRC or marker.
const RUN_BITS = MARKER_BIT | 0xff;
const RUN_HEADER = 0x80 | EXTENSION_BIT;

const extensionSize = (word) => 4 + (swapBytes(word) & 0xffff) * 4;

const sequenceOf = (header) => ((header >> 8) & 0xff00) | (header >>> 24);

/** The rollover count that puts a sequence number nearest to the source's highest index. */
function rolloverOf(source, sequence) {
  const earliest = source?.highest > 32768 ? source.highest - 32768 : 0;
  const earliestSequence = earliest % 65536;
  return (earliest - earliestSequence) / 65536 + (sequence < earliestSequence ? 1 : 0);
}

/**
 * Turns the ring's datagrams into authenticated, decrypted packets, each delivered once to
 * `consumer.take(source, index, position, start, end, header, timestamp)`. `start` and `end` bound
 * the payload in the ring, and `header` is the first word as it lies in memory.
 *
 * This runs in an interpreter, so it allocates nothing and works by runs: a packet, and followers in
 * the next slots that differ from it only by counting on. After the first, a consumer that has
 * `takeFollowers(index, start, end, count)` is offered the rest at once, and says how many it took.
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
    // By the number of its first job, where each run of a batch ends.
    this.runEnds = new Int32Array(flow.lengths.length);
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
    const { words, slotWords, slotMask } = this;
    const { lengths, jobs } = this.flow;
    let job = 0;
    for (let position = from, end = from + count; position < end; position++) {
      const slot = position & slotMask;
      const header = words[slot * slotWords];
      const offset = this.payloadOffset(header, slot);
      if (offset + TAG_BYTES > lengths[slot]) continue;

      const ssrcWord = words[slot * slotWords + 2];
      const sequence = sequenceOf(header);
      const rollover = rolloverOf(this.sources.get(ssrcWord), sequence);
      jobs[job] = slot;
      jobs[job + 1] = offset;
      jobs[job + 2] = rollover;
      jobs[job + 4] = this.salt0;
      jobs[job + 5] = this.salt1 ^ swapBytes(ssrcWord);
      jobs[job + 6] = this.salt2 ^ rollover;
      jobs[job + 7] = this.salt3 ^ (sequence << 16);
      const followers = this.countFollowers(slot, end - position - 1);
      job = this.writeRun(job, followers, slot, sequence);
      position += followers;
    }
    return job / JOB_WORDS;
  }

  /** How many of the next `most` packets differ from this one only by counting on. */
  countFollowers(first, most) {
    const { words, slotWords } = this;
    const { lengths } = this.flow;
    let base = first * slotWords;
    const header = words[base];
    if ((header & RUN_BITS) !== RUN_HEADER) return 0;
    const kind = header & 0xffff;
    const timestampWord = words[base + 1];
    const ssrcWord = words[base + 2];
    const extensionWord = words[base + 3];
    const length = lengths[first];
    let sequence = sequenceOf(header) + 1;
    let slot = first + 1;
    for (const end = slot + Math.min(most, 65536 - sequence); slot < end; slot++, sequence++) {
      base += slotWords;
      // Beyond the ring's last slot there is no length, so a run ends there too.
      if (
        lengths[slot] !== length ||
        words[base] !== (kind | ((sequence & 0xff00) << 8) | (sequence << 24)) ||
        words[base + 1] !== timestampWord ||
        words[base + 2] !== ssrcWord ||
        words[base + 3] !== extensionWord
      ) {
        break;
      }
    }
    return slot - first - 1;
  }

  /** Gives the followers copies of the first job, and returns where the run ends. */
  writeRun(first, followers, slot, sequence) {
    const { salt3 } = this;
    const { jobs } = this.flow;
    const end = first + (followers + 1) * JOB_WORDS;
    for (let filled = first + JOB_WORDS; filled < end; filled += filled - first) {
      jobs.copyWithin(filled, first, first + Math.min(filled - first, end - filled));
    }
    for (let job = first + JOB_WORDS; job < end; job += JOB_WORDS) {
      jobs[job] = ++slot;
      jobs[job + 7] = salt3 ^ (++sequence << 16);
    }
    this.runEnds[first / JOB_WORDS] = end;
    return end;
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
    let runEnd = 0;
    // The consumer's listeners may stop the stream in mid-batch.
    for (
      let job = 0, last = jobCount * JOB_WORDS;
      job < last && this.consumer === consumer;
      job += JOB_WORDS
    ) {
      const opensRun = job === runEnd;
      if (opensRun) runEnd = this.runEnds[job / JOB_WORDS];
      const slot = jobs[job];
      const base = slot * slotWords;
      const header = words[base];
      const sequence = sequenceOf(header);
      const ssrcWord = words[base + 2];
      let source = this.sources.get(ssrcWord);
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

      // A run is offered once, or a batch could take quadratic time.
      if (!opensRun || index !== source.highest || this.consumer !== consumer) continue;
      let good = job + JOB_WORDS;
      while (good < runEnd && jobs[good + 3] === 1) good += JOB_WORDS;
      const followers = (good - job) / JOB_WORDS - 1;
      if (followers === 0 || jobs[job + JOB_WORDS + 2] !== rollover) continue;
      const taken = consumer.takeFollowers?.(index + 1, start, end, followers) ?? 0;
      source.admitNext(taken);
      job += taken * JOB_WORDS;
      bytes += taken * length;
      lastSlot += taken;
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
    const nearest = rolloverOf(source, sequence);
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
