import {
  constants,
  createHash,
  createPublicKey,
  generateKeyPairSync,
  privateDecrypt,
} from "node:crypto";

export const generatePrivateKey = () =>
  generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

const sharedKeys = new Map();

/** A Mac's RSA key. */
export class HostKey {
  #privateKey;

  /** Making a key is slow, so every Mac in a process uses the same one for the same label. */
  static shared(label) {
    if (!sharedKeys.has(label)) sharedKeys.set(label, new HostKey(generatePrivateKey()));
    return sharedKeys.get(label);
  }

  constructor(privateKey) {
    this.#privateKey = privateKey;
    this.der = createPublicKey(privateKey).export({ type: "spki", format: "der" });
    this.fingerprint = createHash("sha256").update(this.der).digest("hex");
  }

  /** PKCS#1 v1.5, unpadded here because some Node releases refuse to. Null if it is not that. */
  decrypt(bytes) {
    let block;
    try {
      block = privateDecrypt({ key: this.#privateKey, padding: constants.RSA_NO_PADDING }, bytes);
    } catch {
      return null;
    }
    const separator = block.indexOf(0, 2);
    return block.readUInt16BE(0) === 2 && separator >= 10 ? block.subarray(separator + 1) : null;
  }
}
