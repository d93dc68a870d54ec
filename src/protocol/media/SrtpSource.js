import { WINDOW } from "./ring.js";

const CELL_MASK = WINDOW - 1;

/** The rollover count that puts a sequence number nearest to a source's highest index, if any. */
export function rolloverOf(source, sequence) {
  const earliest = source?.highest > 32768 ? source.highest - 32768 : 0;
  const earliestSequence = earliest % 65536;
  return (earliest - earliestSequence) / 65536 + (sequence < earliestSequence ? 1 : 0);
}

/** What is known of one SSRC. Only authenticated packets ever change it. */
export class SrtpSource {
  /** `rank` is the order in which sources first appeared. */
  constructor(ssrc, rank, index) {
    this.ssrc = ssrc;
    this.rank = rank;
    this.lowest = index;
    this.highest = index;
    this.received = 0;
    this.seen = new Float64Array(WINDOW).fill(-1);
  }

  get missing() {
    return this.highest - this.lowest + 1 - this.received;
  }

  /** Records a packet. False for a duplicate, or one too old to tell. */
  admit(index) {
    const cell = index & CELL_MASK;
    if (index > this.highest) this.highest = index;
    else if (index <= this.highest - WINDOW || this.seen[cell] === index) return false;
    else if (index < this.lowest) this.lowest = index;
    this.seen[cell] = index;
    this.received++;
    return true;
  }

  /** Records the `count` packets that follow the highest. */
  admitNext(count) {
    const { seen, highest } = this;
    for (let index = highest + count; index > highest; index--) seen[index & CELL_MASK] = index;
    this.highest = highest + count;
    this.received += count;
  }
}
