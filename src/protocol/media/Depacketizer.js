import { unitType } from "./codecs.js";
import * as layout from "./ring.js";

const { GATHER_WORDS, slotSizeOf } = layout;

const FIRST_FRAGMENT = 0x80;
const LAST_FRAGMENT = 0x40;
const MAX_PARAMETER_SETS = 16;
const MAX_PARAMETER_SET_BYTES = 1024;
const AVCC = 0x61766343; // "avcC"

/**
 * Lists where one picture's NAL units lie in the ring, from its payloads in order. Nothing is
 * copied but the parameter sets, which stay out of the list.
 */
export class Depacketizer {
  constructor(flow, codec) {
    const { ring, gather } = flow;
    this.slotSize = slotSizeOf(flow);
    this.ring = ring;
    this.gather = gather;
    this.capacity = gather.length / GATHER_WORDS;
    this.codec = codec;
    this.fragmentByte = null;
    this.fragmentHeaderBytes = codec.headerBytes + 1;
    this.parameterSets = [];
    this.reset();
  }

  reset() {
    this.entries = 0;
    this.hasSlice = false;
    this.isKey = false;
    this.invalid = false;
    this.parameterSets.length = 0;
    // The first entry of the unit whose fragments are being joined, or -1.
    this.unitEntry = -1;
    this.unitLength = 0;
  }

  get damaged() {
    return this.invalid || this.unitEntry >= 0;
  }

  /**
   * A short cut through `add` for up to `count` payloads, in the slots after that of `start` and
   * bounded like it. Takes those that continue a unit without ending it, and returns their number.
   */
  addMiddles(start, end, count) {
    const { ring, gather, entries, slotSize, fragmentByte, fragmentHeaderBytes } = this;
    const length = end - start - fragmentHeaderBytes;
    if (this.unitEntry < 0 || length <= 0) return 0;
    const last = Math.min(entries + count, this.capacity) * GATHER_WORDS;
    let at = entries * GATHER_WORDS;
    for (let payload = start + slotSize; at < last; payload += slotSize, at += GATHER_WORDS) {
      const data = payload + fragmentHeaderBytes;
      if (ring[payload] !== fragmentByte || ring[data - 1] >= LAST_FRAGMENT) break;
      gather[at] = data;
      gather[at + 1] = length;
      gather[at + 2] = 0;
    }
    this.entries = at / GATHER_WORDS;
    this.unitLength += (this.entries - entries) * length;
    return this.entries - entries;
  }

  add(start, end) {
    if (start === end) return;
    const { ring, codec } = this;
    const firstByte = ring[start];
    const body = start + codec.headerBytes;
    const type = unitType(codec, firstByte);
    if (type === codec.fragmentType && body < end) {
      this.fragmentByte = firstByte;
      const flags = ring[body];
      if (flags & FIRST_FRAGMENT) {
        // The unit's own header is rebuilt in place, over the bytes just before the data.
        const keptBits = firstByte & ~(codec.typeMask << codec.typeShift);
        ring[body] = ring[body - 1];
        ring[start + 1] = keptBits | ((flags & codec.typeMask) << codec.typeShift);
        this.openUnit(start + 1, end);
      } else this.extendUnit(body + 1, end);
      if (flags & LAST_FRAGMENT) this.closeUnit();
    } else if (type === codec.aggregateType) this.addSizedUnits(body, end, Infinity);
    else if (firstByte === codec.sampleEntryByte) this.addSampleEntry(start, end);
    else if (type > codec.aggregateType) this.invalid = true;
    else this.addUnit(start, end);
  }

  /** Whether a payload opens a key picture, so that nothing before it is needed. */
  startsKey(start, end) {
    const { ring, codec } = this;
    if (start === end) return false;
    if (ring[start] === codec.sampleEntryByte) return true;
    const type = unitType(codec, ring[start]);
    if (type !== codec.aggregateType) return type === codec.parameterTypes[0];
    for (let at = start + codec.headerBytes; at + 2 < end; at += 2 + this.sizeAt(at)) {
      if (unitType(codec, ring[at + 2]) === codec.parameterTypes[0]) return true;
    }
    return false;
  }

  /** Whether a payload, not yet added, is any part of a key picture. */
  belongsToKey(start, end) {
    const { ring, codec } = this;
    if (start + codec.headerBytes >= end) return false;
    let type = unitType(codec, ring[start]);
    if (type === codec.fragmentType) type = ring[start + codec.headerBytes] & codec.typeMask;
    return codec.isKeySlice(type) || this.startsKey(start, end);
  }

  sizeAt(at) {
    return (this.ring[at] << 8) | this.ring[at + 1];
  }

  /** Adds up to `count` units that each follow a 16-bit size, and returns where they end. */
  addSizedUnits(start, end, count) {
    let at = start;
    for (let left = count; left > 0 && at < end; left--) {
      const unitEnd = at + 2 + this.sizeAt(at);
      if (unitEnd <= end) this.addUnit(at + 2, unitEnd);
      else this.invalid = true;
      at = unitEnd;
    }
    return at;
  }

  /** Reads the decoder configuration record (ISO 14496-15) that follows "avcC". */
  addSampleEntry(start, end) {
    const { ring } = this;
    let at = start;
    for (let name = 0; name !== AVCC && at < end; at++) name = (name << 8) | ring[at];
    at = this.addSizedUnits(at + 6, end, ring[at + 5] & 31);
    if (at < end) this.addSizedUnits(at + 1, end, ring[at]);
    else this.invalid = true;
  }

  addUnit(start, end) {
    this.openUnit(start, end);
    this.closeUnit();
  }

  openUnit(start, end) {
    if (this.unitEntry >= 0 || end - start < this.codec.headerBytes) this.invalid = true;
    this.unitEntry = this.entries;
    this.unitLength = 0;
    this.extendUnit(start, end);
  }

  extendUnit(start, end) {
    if (this.unitEntry < 0 || this.entries === this.capacity) this.invalid = true;
    else if (start < end) {
      const { gather } = this;
      const at = this.entries++ * GATHER_WORDS;
      gather[at] = start;
      gather[at + 1] = end - start;
      gather[at + 2] = 0;
      this.unitLength += end - start;
    }
  }

  closeUnit() {
    const { gather, codec, unitEntry } = this;
    this.unitEntry = -1;
    if (unitEntry < 0 || unitEntry === this.entries) return;
    gather[unitEntry * GATHER_WORDS + 2] = this.unitLength;
    const type = unitType(codec, this.ring[gather[unitEntry * GATHER_WORDS]]);
    if (codec.isSlice(type)) {
      this.hasSlice = true;
      this.isKey = codec.isKeySlice(type);
    } else if (codec.parameterTypes.includes(type)) this.liftParameterSet(unitEntry);
  }

  liftParameterSet(firstEntry) {
    const { ring, gather, parameterSets, unitLength } = this;
    if (parameterSets.length === MAX_PARAMETER_SETS || unitLength > MAX_PARAMETER_SET_BYTES) {
      this.invalid = true;
      return;
    }
    const unit = new Uint8Array(unitLength);
    for (let filled = 0, at = firstEntry * GATHER_WORDS; filled < unitLength; at += GATHER_WORDS) {
      unit.set(ring.subarray(gather[at], gather[at] + gather[at + 1]), filled);
      filled += gather[at + 1];
    }
    parameterSets.push(unit);
    this.entries = firstEntry;
  }
}
