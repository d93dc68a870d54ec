import * as layout from "./ring.js";
import { TAG_BYTES } from "./srtpKeys.js";
import { rolloverOf } from "./SrtpSource.js";

const { EXTENSION_BIT, JOB_WORDS, MARKER_BIT, sequenceOf, slotSizeOf, swapBytes, wordsOf } = layout;

const HEADER_BYTES = 12;
// Work outside the batch call is slow, so a flood of forgeries gets only this much of it.
const CONTROL_PER_BATCH = 8;
// What a Mac's video has inside a picture: version 2, an extension, and no padding, CSRC or marker.
const RUN_BITS = MARKER_BIT | 0xff;
const RUN_HEADER = 0x80 | EXTENSION_BIT;

const extensionSize = (word) => 4 + (swapBytes(word) & 0xffff) * 4;

/**
 * Tells the port how to verify and decrypt each datagram, from headers that nothing vouches for
 * yet. It works by runs: a packet, and followers in the next slots that differ only by counting on.
 */
export class JobWriter {
  constructor(flow, salt, sources) {
    [this.salt0, this.salt1, this.salt2, this.salt3] = Array.from(
      new Int32Array(salt.buffer),
      swapBytes,
    );
    this.flow = flow;
    this.sources = sources;
    this.words = wordsOf(flow);
    this.slotWords = slotSizeOf(flow) / 4;
    this.slotMask = flow.lengths.length - 1;
    // Of the last batch: where each run ends, by the number of its first job, and the RTCP.
    this.runEnds = new Int32Array(flow.lengths.length);
    this.controlSlots = [];
  }

  /** Writes a job for each RTP packet among `count` datagrams, and returns how many there are. */
  write(from, count) {
    this.controlSlots.length = 0;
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

  /** Writes a job again as the first, under another rollover count. */
  rewriteAsFirst(job, rollover) {
    const { jobs } = this.flow;
    jobs.copyWithin(0, job, job + JOB_WORDS);
    jobs[2] = rollover;
    jobs[6] = this.salt2 ^ rollover;
  }
}
