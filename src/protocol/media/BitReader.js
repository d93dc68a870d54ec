import { malformed } from "../../utils/errors.js";

/** Reads the fields of a NAL unit, passing over its emulation-prevention bytes. */
export class BitReader {
  #bytes;
  #at = 0;

  constructor(unit) {
    this.#bytes = unit.filter((byte, at) => byte !== 3 || unit[at - 1] !== 0 || unit[at - 2] !== 0);
  }

  bits(count) {
    if (this.#at + count > this.#bytes.length * 8) throw malformed("parameter set cut short");
    let value = 0;
    for (const end = this.#at + count; this.#at < end; this.#at++) {
      value = value * 2 + ((this.#bytes[this.#at >> 3] >> (7 - (this.#at & 7))) & 1);
    }
    return value;
  }

  flag() {
    return this.bits(1) === 1;
  }

  /** An Exp-Golomb number. Give `max` for any that sizes a loop. */
  unsigned(max = 2 ** 32) {
    let zeros = 0;
    while (zeros <= 32 && !this.flag()) zeros++;
    const value = 2 ** zeros - 1 + this.bits(zeros);
    if (value > max) throw malformed("parameter out of range");
    return value;
  }

  signed() {
    const code = this.unsigned();
    return code % 2 ? (code + 1) / 2 : -code / 2;
  }

  skipNumbers(count) {
    for (let left = count; left > 0; left--) this.unsigned();
  }
}
