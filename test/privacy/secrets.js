import crypto from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { ACCOUNT, DEVICE_COPY, MAC_COPY, TYPED } from "./visit.js";

// Long enough never to turn up by chance, and short enough to catch a secret that was cut off.
const PIECE_BYTES = 6;
const UNICODE_KEYSYMS = 0x1000000;

const letters = (text) => text.replace(/[\s,:]/g, "").toLowerCase();

/** How a log could show these bytes: as text, hex, base64, a list of numbers, or JSON. */
function* formsOf(bytes) {
  for (let at = 0; at + PIECE_BYTES <= bytes.length; at++) {
    const piece = bytes.subarray(at, at + PIECE_BYTES);
    for (const encoding of ["latin1", "utf8", "hex", "base64", "base64url"]) {
      yield piece.toString(encoding);
    }
    yield piece.join();
    yield Array.from(piece, (byte, index) => `"${at + index}":${byte}`).join();
  }
}

/** The names of those `secrets` (name to text or bytes) that show in `output`, in any form. */
export function secretsIn(output, secrets) {
  const searched = letters(output);
  const shows = (form) => letters(form).length >= PIECE_BYTES && searched.includes(letters(form));
  return Object.keys(secrets).filter((name) =>
    [...formsOf(Buffer.from(secrets[name]))].some(shows),
  );
}

/**
 * What the user types and copies, and from now on every key of a practice Mac in this process.
 * The viewer holds the same keys, so they are read off the Mac's own calls.
 */
export function watchSecrets(t) {
  const secrets = {
    password: ACCOUNT.password,
    "typed text": TYPED,
    "a typed key": String(UNICODE_KEYSYMS + "Ж".codePointAt(0)),
    "the device's copy": DEVICE_COPY,
    "the Mac's copy": MAC_COPY,
  };
  const keep = (kind, key) =>
    (secrets[`${kind} ${Buffer.from(key).toString("hex")}`] = Buffer.from(key));
  const spy = (name, onCall) => {
    const original = crypto[name];
    crypto[name] = (...args) => onCall(original(...args), ...args);
    t.after(() => {
      crypto[name] = original;
      syncBuiltinESMExports();
    });
  };
  for (const name of ["createCipheriv", "createDecipheriv", "createHmac"]) {
    spy(name, (made, algorithm, key) => (keep(algorithm, key), made));
  }
  spy("pbkdf2Sync", (stretched) => keep("stretched password", stretched));
  spy("createHash", (hash, algorithm) => {
    const { update } = hash;
    // The first wrap key is the SHA-256 of SRP's session key.
    hash.update = (bytes) => {
      if (algorithm === "sha256" && bytes.length === 64) keep("session key", bytes);
      return update.call(hash, bytes);
    };
    return hash;
  });
  syncBuiltinESMExports();
  return secrets;
}
