import { JobWriter } from "./JobWriter.js";
import * as layout from "./ring.js";
import { deriveKeys, RTP_LABEL, TAG_BYTES } from "./srtpKeys.js";
import { rolloverOf, SrtpSource } from "./SrtpSource.js";

const { JOB_WORDS, PADDING_BIT, POSITION_MASK, sequenceOf, swapBytes } = layout;

const MAX_SOURCES = 16;
// Enough for the 30 s that a session may spend in the background, at the Mac's highest rate.
const ROLLOVERS_AHEAD = 4;
// Work outside the batch call is slow, so a flood of forgeries gets only this much of it.
const SEARCHES_PER_BATCH = 4;

/**
 * Turns the ring's datagrams into authenticated, decrypted packets, each delivered once to
 * `consumer.take(source, index, position, start, end, header, timestamp)`. `start` and `end` bound
 * the payload in the ring, and `header` is the first word as it lies in memory.
 *
 * After the first packet of a run (see JobWriter), a consumer that has
 * `takeFollowers(index, start, end, count)` is offered the rest at once, and says how many it took.
 */
export class SrtpReceiver {
  constructor(flow, crypto, master) {
    const { cipherKey, authKey, salt } = deriveKeys(crypto, master, RTP_LABEL);
    flow.setKeys(cipherKey, authKey);
    this.flow = flow;
    this.sources = new Map();
    this.consumer = null;
    this.writer = new JobWriter(flow, salt, this.sources);
    this.controlSlots = this.writer.controlSlots;
    this.searchesLeft = 0;
    this.bytes = 0;
  }

  /**
   * Handles `count` datagrams from position `from`, and leaves the RTCP among them in
   * `controlSlots`. Returns the slot of the last packet delivered, or -1.
   */
  read(from, count) {
    this.searchesLeft = SEARCHES_PER_BATCH;
    const jobCount = this.writer.write(from, count);
    if (jobCount === 0) return -1;
    this.flow.unprotect(jobCount);
    return this.deliver(from, jobCount);
  }

  deliver(from, jobCount) {
    const { consumer } = this;
    const { words, slotWords, slotMask, runEnds } = this.writer;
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
      if (opensRun) runEnd = runEnds[job / JOB_WORDS];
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
    this.writer.rewriteAsFirst(job, rollover);
    this.flow.unprotect(1);
    return this.flow.jobs[3] === 1;
  }
}
