import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import {
  MAX_MESSAGE_BYTES,
  MessageError,
  decodeMessage,
  encodeMessage,
} from "../../src/services/bridge/messages.js";

const SEEDED = { seed: 5900, numRuns: 500 };

const { data } = fc.letrec((tie) => ({
  data: fc.oneof(
    { maxDepth: 5 },
    fc.constantFrom(undefined, null, true, false),
    // Small integers are also the codec's tags.
    fc.integer({ min: 0, max: 3 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0),
    fc.string({ unit: "binary" }),
    fc.uint8Array(),
    fc.array(tie("data"), { maxLength: 4 }),
    fc.dictionary(fc.string(), tie("data"), { maxKeys: 4, noNullPrototype: true }),
  ),
}));

function framed(json, ...blob) {
  const text = Buffer.from(json);
  const length = Buffer.alloc(4);
  length.writeUInt32BE(text.length);
  return Buffer.concat([length, text, Uint8Array.from(blob)]);
}

function decodesOrRefuses(bytes) {
  try {
    decodeMessage(bytes);
  } catch (error) {
    assert.ok(error instanceof MessageError, error.stack);
  }
}

test("any plain data with bytes in it comes back the same", async () => {
  await fc.assert(
    fc.property(data, (value) => assert.deepEqual(decodeMessage(encodeMessage(value)), value)),
    SEEDED,
  );
});

test("a damaged message is decoded or refused, and nothing else", async () => {
  await fc.assert(
    fc.property(data, fc.nat(), fc.nat(255), (value, at, byte) => {
      const bytes = encodeMessage(value);
      bytes[at % bytes.length] = byte;
      decodesOrRefuses(bytes);
    }),
    SEEDED,
  );
  await fc.assert(
    fc.property(fc.json(), fc.uint8Array(), (json, blob) =>
      decodesOrRefuses(framed(json, ...blob)),
    ),
    SEEDED,
  );
});

test("every proper prefix of a message is refused", () => {
  const bytes = encodeMessage({ method: "send", args: [Uint8Array.of(1, 2, 3)] });
  for (let length = 0; length < bytes.length; length++) {
    assert.throws(() => decodeMessage(bytes.subarray(0, length)), MessageError);
  }
});

test("lengths that lie, leftover bytes and deep nesting are refused", () => {
  for (const bytes of [
    framed("[1,4294967295]", 1),
    framed("[1,-1]", 1),
    framed("[1,0.5]", 1),
    framed("[1,1]", 1, 2),
    framed(`${"[0,".repeat(100_000)}0${"]".repeat(100_000)}`),
  ]) {
    assert.throws(() => decodeMessage(bytes), MessageError);
  }
});

test("a message over the limit is neither written nor read", () => {
  const huge = new Uint8Array(MAX_MESSAGE_BYTES + 1);
  assert.throws(() => encodeMessage(huge), /too large/);
  assert.throws(() => decodeMessage(huge), /too large/);
});

test("a key named __proto__ stays a key", () => {
  const message = decodeMessage(framed('{"__proto__":{"method":"connect"}}'));
  assert.equal(message.method, undefined);
  assert.deepEqual(Object.keys(message), ["__proto__"]);
});

test("a refusal does not quote the message, which may hold a password", () => {
  assert.throws(
    () => decodeMessage(framed('{"password": hunter2}')),
    (error) => !error.message.includes("hunter2"),
  );
});
