import crypto from "node:crypto";

const SHA512_BYTES = 64;
const KEPT_BYTES = 2;

/** Node's crypto, but for a SHA-512 whose values are small. They are SRP's exponents, and its cost. */
export const smallSrpCrypto = {
  ...crypto,
  createHash(algorithm) {
    if (algorithm !== "sha512") return crypto.createHash(algorithm);
    const digest = (bytes) =>
      crypto.hash(algorithm, bytes, "buffer").fill(0, 0, SHA512_BYTES - KEPT_BYTES);
    return { update: (bytes) => ({ digest: () => digest(bytes) }) };
  },
};
