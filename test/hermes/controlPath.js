import { readMessage } from "../../src/protocol/messages/readMessage.js";
import { toNumber, toPadded } from "../../src/protocol/signIn/group.js";
import { Srp } from "../../src/protocol/signIn/srp.js";
import { ByteStream } from "../../src/protocol/transport/ByteStream.js";
import { fromHex, toHex } from "../../src/utils/bytes.js";

async function readAll(text) {
  const bytes = fromHex(text);
  let at = 0;
  const stream = new ByteStream(async () => bytes.subarray(at, (at += 7)));
  const notices = [];
  while (stream.position < bytes.length) await readMessage(stream, (one) => notices.push(one));
  return notices;
}

/** Hermes has no SHA-512, so `digests` has the answer for each input that is right. */
async function signIn({ digests, stretched, salt, a, B }, digestOf = (hex) => digests[hex]) {
  const hash = { update: (bytes) => ({ digest: () => fromHex(digestOf(toHex(bytes))) }) };
  const srp = new Srp({ createHash: () => hash });
  const secret = toNumber(fromHex(a));
  const A = await srp.raise(secret);
  const x = srp.passwordKey(fromHex(salt), fromHex(stretched));
  const proofs = await srp.asClient({
    x,
    a: secret,
    A,
    B: toNumber(fromHex(B)),
    salt: fromHex(salt),
  });
  return { A: toHex(toPadded(A)), M1: toHex(proofs.clientProof), M2: toHex(proofs.serverProof) };
}

export default async function run({ messages, srp }, digestOf) {
  return messages ? readAll(messages) : signIn(srp, digestOf);
}
