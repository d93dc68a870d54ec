export const TAG_BYTES = 10;
export const RTP_LABEL = 0;
export const RTCP_LABEL = 3;

const MASTER_KEY_BYTES = 32;

/** The session keys of RFC 6188 from a 46-byte master. The salt is padded to a counter block. */
export function deriveKeys(crypto, master, firstLabel) {
  const derive = (label, length) => {
    const iv = new Uint8Array(16);
    iv.set(master.subarray(MASTER_KEY_BYTES));
    iv[7] ^= label;
    const key = master.subarray(0, MASTER_KEY_BYTES);
    return new Uint8Array(
      crypto.createCipheriv("aes-256-ctr", key, iv).update(new Uint8Array(length)),
    );
  };
  const salt = new Uint8Array(16);
  salt.set(derive(firstLabel + 2, 14));
  return { cipherKey: derive(firstLabel, 32), authKey: derive(firstLabel + 1, 20), salt };
}
