const EDGES = [
  0,
  1,
  2,
  0x7f,
  0x80,
  0xff,
  0x100,
  0x7fff,
  0x8000,
  0xffff,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 32 - 1,
];
const ODD_VALUES = [
  ...[null, undefined, true, 0, -1, 0.5, 1e14, -1e14, 1e308, 2 ** 32],
  ...["", "__proto__", "constructor", "toString", "\ud800", "\0", "é😀\u0301", "x".repeat(300)],
  ...[[], [[]], [null], {}, { length: 1e9 }, { toString: null }],
];

/**
 * The seeded choices of one fuzz case. A target builds a valid input and passes each layer of it
 * through `bytes` or `value` before it frames, compresses or encrypts that layer, so that damage
 * deep inside still arrives in a good envelope. Seed 0 damages nothing.
 */
export class Mutator {
  #state;
  #rate;

  constructor(seed) {
    this.#state = seed;
    this.#rate = seed === 0 ? 0 : this.pick([0.03, 0.1, 0.3, 0.6]);
  }

  /** From 0 up to `limit`, which is left out. */
  below(limit) {
    this.#state = (this.#state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.#state ^ (this.#state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return Math.floor((((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32) * limit);
  }

  pick(choices) {
    return choices[this.below(choices.length)];
  }

  several(most, make) {
    return Array.from({ length: 1 + this.below(most) }, make);
  }

  /** Whether to damage the next thing. `weight` makes that rarer, where there are many things. */
  strikes(weight = 1) {
    return this.below(1000) < 1000 * this.#rate * weight;
  }

  /** A field of `bits` bits. */
  number(valid, bits = 32) {
    if (!this.strikes(0.3)) return valid;
    const changed = this.pick([this.pick(EDGES), valid + 1, valid - 1, this.below(2 ** bits)]);
    return (changed >>> 0) % 2 ** bits;
  }

  bytes(valid, weight) {
    let bytes = Buffer.from(valid);
    if (this.strikes(weight)) this.several(4, () => (bytes = this.#edit(bytes)));
    return bytes;
  }

  /** Drops, repeats and swaps items. */
  list(valid) {
    const items = [...valid];
    while (items.length > 0 && this.strikes(0.5)) {
      const [item] = items.splice(this.below(items.length), 1);
      for (let copies = this.below(3); copies > 0; copies--) {
        items.splice(this.below(items.length + 1), 0, item);
      }
    }
    return items;
  }

  /** Plain data. Numbers and texts mostly keep their type, so that they get past a shape check. */
  value(valid) {
    if (this.strikes(0.2)) {
      const alike = ODD_VALUES.filter((odd) => typeof odd === typeof valid);
      return this.pick(this.below(3) > 0 ? alike : ODD_VALUES);
    }
    if (valid instanceof Uint8Array) return this.bytes(valid);
    if (Array.isArray(valid)) return this.list(valid).map((item) => this.value(item));
    if (typeof valid !== "object" || valid === null) return valid;
    return Object.fromEntries(Object.entries(valid).map(([key, each]) => [key, this.value(each)]));
  }

  #edit(bytes) {
    // Lengths and counts gather at the two ends.
    const near = this.below(Math.min(bytes.length, 32));
    const at = this.pick([this.below(bytes.length), near, Math.max(0, bytes.length - 1 - near)]);
    const span = 1 + this.below(this.pick([4, 64]));
    const splice = (removed, added) =>
      Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + removed)]);
    const noise = () => Array.from({ length: span }, () => this.below(256));
    const edge = () => {
      const width = this.pick([1, 2, 4]);
      const field = Buffer.alloc(4);
      field.writeUInt32BE(this.pick(EDGES));
      return splice(width, field.subarray(-width));
    };
    return this.pick([
      edge,
      edge,
      () => splice(1, [bytes[at] ^ (1 << this.below(8))]),
      () => splice(1, [bytes[at] + this.pick([1, -1])]),
      () => splice(1, [this.below(256)]),
      () => splice(span, noise()),
      () => splice(0, noise()),
      () => splice(0, bytes.subarray(at, at + span)),
      () => splice(span, []),
      () => bytes.subarray(0, at),
    ])();
  }
}
