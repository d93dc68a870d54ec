import { createCipheriv, createHash, createHmac } from "node:crypto";

// Plain data with bytes as hex, so that a program in any language can be held to it.

const filler = (label, length) =>
  createHash("shake256", { outputLength: length }).update(label).digest();

export const SLOTS = 64;
export const SLOT_SIZE = 1536;
export const AES_KEY = filler("aes", 32).toString("hex");
export const HMAC_KEY = filler("hmac", 20).toString("hex");

function goodCase(note, payloadOffset, payloadLength, rollover = 0) {
  const clear = filler(note, payloadOffset + payloadLength);
  const iv = Buffer.concat([filler(`iv ${note}`, 14), Buffer.alloc(2)]);
  const cipher = createCipheriv("aes-256-ctr", Buffer.from(AES_KEY, "hex"), iv);
  const body = Buffer.concat([
    clear.subarray(0, payloadOffset),
    cipher.update(clear.subarray(payloadOffset)),
  ]);
  const count = Buffer.alloc(4);
  count.writeInt32BE(rollover);
  const hmac = createHmac("sha1", Buffer.from(HMAC_KEY, "hex")).update(body).update(count);
  const tag = hmac.digest("hex").slice(0, 20);
  return {
    note,
    datagram: body.toString("hex") + tag,
    payloadOffset,
    rollover,
    iv: [0, 4, 8, 12].map((at) => iv.readInt32BE(at)),
    result: 1,
    after: clear.toString("hex") + tag,
  };
}

/** A job that fails leaves its packet as it was, since it may be tried again. */
function badCase(note, { flipAt, cutTo, ...changes }) {
  const good = goodCase(note, 20, 100);
  const bytes = Buffer.from(good.datagram, "hex").subarray(0, cutTo);
  if (flipAt !== undefined) bytes[flipAt] ^= 1;
  const datagram = bytes.toString("hex");
  return { ...good, ...changes, datagram, result: 0, after: datagram };
}

/** One job each: the slot holds `datagram` before it, and `after` once it has run. */
export const UNPROTECT_CASES = [
  ...[0, 1, 15, 16, 17, 1203].map((length) => goodCase(`${length} bytes of payload`, 12, length)),
  goodCase("a header extension", 20, 300),
  goodCase("an odd payload offset", 13, 50),
  goodCase("a full slot", 20, SLOT_SIZE - 30),
  goodCase("a rollover count", 20, 64, 0x01020384),
  badCase("a changed header", { flipAt: 3 }),
  badCase("a changed payload", { flipAt: 119 }),
  badCase("a changed first tag byte", { flipAt: 120 }),
  badCase("a changed last tag byte", { flipAt: 129 }),
  badCase("the wrong rollover count", { rollover: 1 }),
  badCase("a payload offset inside the tag", { payloadOffset: 121 }),
  badCase("a payload offset far outside", { payloadOffset: 2 ** 31 - 1 }),
  badCase("a negative payload offset", { payloadOffset: -4 }),
  badCase("a datagram shorter than a tag", { cutTo: 9, payloadOffset: 0 }),
  goodCase("a good packet after bad ones", 20, 700),
];

/** What the ring starts with in every gather case. */
export const GATHER_RING = "00112233445566778899aabbccddeeff";

const RING_END = SLOTS * SLOT_SIZE;
const gatherCase = (note, entries, first, count, annexB, lengthPrefixed = annexB) => ({
  ...{ note, entries, first, count },
  ...{ annexB, lengthPrefixed },
});

/** Entries are [ringOffset, length, unitLength]. A result of null means that it must be refused. */
// prettier-ignore
export const GATHER_CASES = [
  gatherCase("one unit", [[1, 3, 3]], 0, 1, "00000001112233", "00000003112233"),
  gatherCase("fragments out of ring order", [[8, 2, 5], [0, 1, 0], [4, 2, 0]], 0, 3,
    "000000018899004455", "000000058899004455"),
  gatherCase("two units after an entry that is left out", [[0, 1, 1], [2, 1, 1], [14, 2, 2]], 1, 2,
    "000000012200000001eeff", "000000012200000002eeff"),
  gatherCase("sound has no prefix", [[4, 4, 0]], 0, 1, "44556677"),
  gatherCase("the ring's last byte", [[RING_END - 1, 1, 0]], 0, 1, "00"),
  gatherCase("a range past the ring", [[RING_END - 1, 2, 2]], 0, 1, null),
  gatherCase("a range whose end overflows", [[2 ** 31 - 1, 2, 2]], 0, 1, null),
  gatherCase("a negative offset", [[-1, 2, 2]], 0, 1, null),
  gatherCase("a negative length", [[4, -2, 2]], 0, 1, null),
  gatherCase("entries past the list", [], SLOTS * 2 - 1, 2, null),
  gatherCase("entries before the list", [], -1, 1, null),
];
