import { concat, toUtf8 } from "../../utils/bytes.js";
import { malformed } from "../../utils/errors.js";
import { GENERATOR, N, power, toNumber, toPadded } from "./group.js";

export const SECRET_BYTES = 32;

/** SRP-6a with SHA-512, as a Mac does it. Public values are `bigint`; `pace` slices the work. */
export class Srp {
  #crypto;
  #pace;

  constructor(crypto, pace) {
    this.#crypto = crypto;
    this.#pace = pace;
  }

  /** The private value x, from a password that may already have been stretched. */
  passwordKey(salt, password) {
    return toNumber(this.#hash(salt, this.#hash(toUtf8(":"), password)));
  }

  /** g to the power of `exponent`: the client's public value, or a verifier. */
  raise(exponent) {
    return power(GENERATOR, exponent, this.#pace);
  }

  /** The client's side: `{ sessionKey, clientProof, serverProof }`. */
  async asClient({ x, a, A, B, salt }) {
    const u = this.#scrambler(A, B);
    const base = (B + N - ((this.#multiplier() * (await this.raise(x))) % N)) % N;
    return this.#proofs(await power(base, a + u * x, this.#pace), A, B, salt);
  }

  /** The server's public value B. */
  async serverValue(verifier, b) {
    return (this.#multiplier() * verifier + (await this.raise(b))) % N;
  }

  /** The server's side, which reaches the same three values if the password was the same. */
  async asServer({ verifier, b, A, B, salt }) {
    const base = (A * (await power(verifier, this.#scrambler(A, B), this.#pace))) % N;
    return this.#proofs(await power(base, b, this.#pace), A, B, salt);
  }

  #hash(...parts) {
    return this.#crypto
      .createHash("sha512")
      .update(concat(...parts))
      .digest();
  }

  #multiplier() {
    return toNumber(this.#hash(toPadded(N), toPadded(GENERATOR)));
  }

  /** u. A public value of 0 mod N, or a u of 0, would let the peer in without the password. */
  #scrambler(A, B) {
    if ([A, B].some((value) => value === 0n || value >= N)) throw malformed("SRP public value");
    const u = toNumber(this.#hash(toPadded(A), toPadded(B)));
    if (u === 0n) throw malformed("SRP scrambler");
    return u;
  }

  #proofs(secret, A, B, salt) {
    const sessionKey = this.#hash(toPadded(secret));
    const generatorHash = this.#hash(toPadded(GENERATOR));
    const groupHash = Uint8Array.from(this.#hash(toPadded(N)), (n, i) => n ^ generatorHash[i]);
    const publicValues = concat(toPadded(A), toPadded(B));
    const clientProof = this.#hash(groupHash, this.#hash(), salt, publicValues, sessionKey);
    return {
      sessionKey,
      clientProof,
      serverProof: this.#hash(toPadded(A), clientProof, sessionKey),
    };
  }
}
