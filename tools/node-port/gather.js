import { GATHER_WORDS } from "../../src/protocol/media/ring.js";

const START_CODE = Uint8Array.of(0, 0, 0, 1);

/** A copy of the ranges in a flow's gather list, with a start code before each NAL unit. */
export function gatherBytes({ ring, gather }, first, count) {
  const from = first * GATHER_WORDS;
  const to = from + count * GATHER_WORDS;
  if (from < 0 || to < from || to > gather.length) throw new RangeError("No such gather entries");
  let total = 0;
  for (let at = from; at < to; at += GATHER_WORDS) {
    if (gather[at] < 0 || gather[at + 1] < 0 || gather[at] + gather[at + 1] > ring.length) {
      throw new RangeError("A gather entry lies outside the ring");
    }
    total += gather[at + 1] + (gather[at + 2] > 0 ? START_CODE.length : 0);
  }
  const bytes = Buffer.allocUnsafeSlow(total);
  for (let at = from, filled = 0; at < to; at += GATHER_WORDS) {
    if (gather[at + 2] > 0) {
      bytes.set(START_CODE, filled);
      filled += START_CODE.length;
    }
    bytes.set(new Uint8Array(ring.buffer, ring.byteOffset + gather[at], gather[at + 1]), filled);
    filled += gather[at + 1];
  }
  return new Uint8Array(bytes.buffer, 0, total);
}

export const annexB = (units) => Buffer.concat(units.flatMap((unit) => [START_CODE, unit]));
