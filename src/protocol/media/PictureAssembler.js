import * as layout from "./ring.js";

const { EXTENSION_BIT, MARKER_BIT, POSITION_MASK, WINDOW } = layout;

const CELL_MASK = WINDOW - 1;
// Leaves the rest of the ring for what arrives while JavaScript is busy.
const MAX_HELD_SLOTS = WINDOW + WINDOW / 4;
const APPLE_EXTENSION = 0x93;

/**
 * Puts one source's packets in order and hands over whole pictures: `output.take(picture)`, which
 * returns false to be offered the same one again at `advance()`. A hole blocks the pictures behind
 * it until the packet comes or a key picture starts; `output.breakChain()` tells of any that are
 * skipped.
 */
export class PictureAssembler {
  /** `picture` is the Depacketizer that collects the one being assembled. */
  constructor(picture, output) {
    this.picture = picture;
    this.output = output;
    // Packets that wait their turn, by index modulo the window.
    this.indexes = new Float64Array(WINDOW).fill(-1);
    this.positions = new Int32Array(WINDOW);
    this.starts = new Int32Array(WINDOW);
    this.ends = new Int32Array(WINDOW);
    this.headers = new Int32Array(WINDOW);
    this.timestamps = new Int32Array(WINDOW);

    // False until a key picture shows where pictures begin.
    this.aligned = false;
    // The current picture has the indexes from `first` up to `next`.
    this.first = 0;
    this.next = 0;
    this.highest = -1;
    this.timestamp = 0;
    this.expected = 0;
    this.complete = false;
    this.heldFrom = -1;
  }

  /** Nearly every packet is the next fragment from the middle of a unit, and comes this way. */
  takeFollowers(index, start, end, count) {
    if (index !== this.next) return 0;
    const taken = this.picture.addMiddles(start, end, count);
    this.next += taken;
    this.highest += taken;
    return taken;
  }

  take(index, position, start, end, header, timestamp) {
    if (index < this.next) return;
    const inTurn = this.aligned && index === this.next && !this.complete;
    if (!inTurn && this.picture.startsKey(start, end)) this.restartAt(index, true);
    else if (this.aligned && index - this.first >= WINDOW) this.abandon();

    const cell = index & CELL_MASK;
    this.indexes[cell] = index;
    this.positions[cell] = position;
    this.starts[cell] = start;
    this.ends[cell] = end;
    this.headers[cell] = header;
    this.timestamps[cell] = timestamp;
    if (index > this.highest) this.highest = index;
    if (this.heldFrom < 0) this.heldFrom = position;
    if (index === this.next && !this.complete) this.advance();
  }

  /** Uses the waiting packets that are now in turn, and offers each picture that they finish. */
  advance() {
    const began = this.first;
    while (this.aligned && (!this.complete || this.offer())) {
      const cell = this.next & CELL_MASK;
      if (this.indexes[cell] !== this.next) break;
      if (this.next === this.first) this.begin(cell);
      if (this.timestamps[cell] !== this.timestamp) this.complete = true;
      else this.append(this.starts[cell], this.ends[cell], this.headers[cell]);
    }
    if (this.first !== began) this.findOldestHeld();
  }

  /** The first ring position that must be kept, given that all before `cursor` have been read. */
  oldestNeeded(cursor) {
    if (this.heldFrom >= 0 && ((cursor - this.heldFrom) & POSITION_MASK) > MAX_HELD_SLOTS) {
      this.abandon();
    }
    return this.heldFrom < 0 ? cursor : this.heldFrom;
  }

  /** The position of the first packet behind the hole at `next`, or -1 if there is no hole. */
  positionBehindHole() {
    for (let index = this.next; index <= this.highest; index++) {
      if (this.indexes[index & CELL_MASK] === index) return this.positions[index & CELL_MASK];
    }
    return -1;
  }

  begin(cell) {
    const { picture } = this;
    const start = this.starts[cell];
    // The packet count is in the extension's last word. Its first follows the 12-byte header.
    const counted =
      this.headers[cell] & EXTENSION_BIT &&
      (picture.ring[start - 8] === APPLE_EXTENSION || picture.ring[start - 12] === APPLE_EXTENSION);
    this.timestamp = this.timestamps[cell];
    // A packet of padding between pictures stands alone.
    if (start === this.ends[cell]) this.expected = 1;
    else this.expected = (counted && picture.sizeAt(start - 4)) || Infinity;
  }

  append(start, end, header) {
    this.picture.add(start, end);
    this.next++;
    // The count may leave out the parameter sets, so it never ends a picture inside a unit.
    this.complete =
      (header & MARKER_BIT) !== 0 ||
      (this.next - this.first >= this.expected && this.picture.unitEntry < 0);
  }

  offer() {
    if (this.picture.damaged) this.output.breakChain();
    else if (!this.output.take(this.picture)) return false;
    this.picture.reset();
    this.first = this.next;
    this.complete = false;
    return true;
  }

  abandon() {
    this.restartAt(this.highest + 1, false);
  }

  restartAt(index, aligned) {
    if (this.aligned) this.output.breakChain();
    this.picture.reset();
    this.aligned = aligned;
    this.first = this.next = index;
    this.complete = false;
    this.findOldestHeld();
  }

  findOldestHeld() {
    let oldest = -1;
    for (let index = this.first; index <= this.highest; index++) {
      if (this.indexes[index & CELL_MASK] !== index) continue;
      const position = this.positions[index & CELL_MASK];
      if (oldest < 0 || ((oldest - position) & POSITION_MASK) < POSITION_MASK / 2)
        oldest = position;
    }
    this.heldFrom = oldest;
  }
}
