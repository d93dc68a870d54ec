import { concat, fromUtf8, toHex, toUtf8 } from "../../utils/bytes.js";
import { createPacer } from "../../utils/clock.js";
import { malformed } from "../../utils/errors.js";
import { GROUP_BYTES, toNumber, toPadded } from "../signIn/group.js";
import { SECRET_BYTES, Srp } from "../signIn/srp.js";
import { CODE_DIGITS } from "./companionInterface.js";

// The code is the password of an SRP exchange, so it never crosses the network, and a recording
// does not help to guess it. Each frame from the tablet begins with one of REPLIES.
//
//   phone:  GREETING, its name          tablet:  reply, salt, B
//   phone:  A, its proof                tablet:  reply, its proof

const GREETING = toUtf8("screenpad/1 ");
const REPLIES = ["ok", "taken", "locked", "wrongCode", "expired", "cancelled"];
const SALT_BYTES = 16;
const PROOF_BYTES = 64;
const MAX_NAME_CHARACTERS = 40;
const HELLO_MS = 3000;
const CODE_MS = 120_000;
const REPLY_MS = 10_000;
const TO_TABLET = "phone to tablet";
const TO_PHONE = "tablet to phone";

/** The tablet said no, or the code was wrong. `reason` is one of REPLIES. */
export class Refusal extends Error {
  constructor(reason) {
    super(`Pairing refused: ${reason}`);
    this.reason = reason;
  }
}

export const reply = (line, name, ...parts) => line.writeFrame([REPLIES.indexOf(name)], ...parts);

async function readReply(line, ms) {
  const frame = await line.readFrame(ms);
  const name = REPLIES[frame.u8()];
  if (name !== "ok") throw new Refusal(name);
  return frame;
}

const plainName = (name) =>
  [...name.replace(/[\p{Cc}\p{Cf}]/gu, "").trim()].slice(0, MAX_NAME_CHARACTERS).join("");

// The name is part of the password, so nobody between the two can change it.
const passwordKey = (srp, salt, code, name) => srp.passwordKey(salt, toUtf8(`${code}:${name}`));
const randomNumber = (crypto) => toNumber(crypto.randomBytes(SECRET_BYTES));

export const newCode = (crypto) =>
  String(randomNumber(crypto) % 10n ** BigInt(CODE_DIGITS)).padStart(CODE_DIGITS, "0");

/** The tablet's first step. Resolves to the phone's name. */
export async function readHello(line) {
  const frame = await line.readFrame(HELLO_MS);
  if (toHex(frame.bytes(GREETING.length)) !== toHex(GREETING)) throw malformed("companion hello");
  return plainName(fromUtf8(frame.bytes(frame.remaining)));
}

/** The tablet's side: allows one guess at `code`. Resolves to the line's receiving loop. */
export async function verifyPhone(line, { port: { crypto }, clock }, { code, name, onGuess }) {
  const srp = new Srp(crypto, createPacer(clock));
  const salt = crypto.randomBytes(SALT_BYTES);
  const b = randomNumber(crypto);
  const verifier = await srp.raise(passwordKey(srp, salt, code, name));
  const B = await srp.serverValue(verifier, b);
  reply(line, "ok", salt, toPadded(B));

  const frame = await line.readFrame(CODE_MS, () => reply(line, "expired"));
  const A = toNumber(frame.bytes(GROUP_BYTES));
  const claimed = frame.bytes(PROOF_BYTES);
  onGuess();
  const { sessionKey, clientProof, serverProof } = await srp.asServer({ verifier, b, A, B, salt });
  if (!crypto.timingSafeEqual(claimed, clientProof)) {
    reply(line, "wrongCode");
    throw new Refusal("wrongCode");
  }
  reply(line, "ok", serverProof);
  return line.secure(sessionKey, [TO_PHONE, TO_TABLET]);
}

/** The phone's side. `askForCode()` resolves to what its user typed. */
export async function proveToTablet(line, { port: { crypto }, clock }, { name, askForCode }) {
  const ownName = plainName(name);
  line.writeFrame(concat(GREETING, toUtf8(ownName)));
  const challenge = await readReply(line, REPLY_MS);
  const salt = challenge.bytes(SALT_BYTES);
  const B = toNumber(challenge.bytes(GROUP_BYTES));

  // Read meanwhile, since the code may expire or be cancelled before it is typed.
  const verdict = readReply(line, CODE_MS + REPLY_MS);
  const tooEarly = verdict.then(() => Promise.reject(malformed("companion reply")));
  const code = await Promise.race([askForCode(), tooEarly]);

  const srp = new Srp(crypto, createPacer(clock));
  const a = randomNumber(crypto);
  const A = await srp.raise(a);
  const x = passwordKey(srp, salt, code, ownName);
  const { sessionKey, clientProof, serverProof } = await srp.asClient({ x, a, A, B, salt });
  line.writeFrame(toPadded(A), clientProof);

  const claimed = (await verdict).bytes(PROOF_BYTES);
  if (!crypto.timingSafeEqual(claimed, serverProof)) throw new Refusal("wrongCode");
  return line.secure(sessionKey, [TO_TABLET, TO_PHONE]);
}
