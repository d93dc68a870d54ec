import assert from "node:assert/strict";
import crypto from "node:crypto";
import test from "node:test";
import * as fc from "fast-check";
import {
  recordOpener,
  recordSealer,
  unwrapRecordKeys,
} from "../../src/protocol/transport/records.js";
import { concat } from "../../src/utils/bytes.js";
import { FakeClock } from "../support/fakeClock.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { noticesIn, scriptedChannel, streamOf } from "../support/wire.js";

const KEYS = { key: new Uint8Array(16).fill(1), iv: new Uint8Array(16).fill(2) };

vectorTest("records chain in both directions", "records.json", async ({ cases }) => {
  for (const { note, inputs, outputs } of cases) {
    const [{ body }] = await noticesIn(fromHex(inputs.rekey_message));
    const keys = unwrapRecordKeys(crypto, fromHex(inputs.wrap_key), body);
    assert.deepEqual([toHex(keys.key), toHex(keys.iv)], [outputs.key, outputs.iv]);

    const seal = recordSealer(crypto, keys);
    for (const { message, wire } of outputs.client_to_server) {
      assert.equal(toHex(seal(fromHex(message))), wire, note);
    }
    const incoming = fromHex(outputs.server_to_client.map(({ wire }) => wire).join(""));
    const open = recordOpener(crypto, keys, streamOf(incoming, 7));
    for (const { message } of outputs.server_to_client) assert.equal(toHex(await open()), message);
  }
});

test("a record with any bit changed is never delivered", async () => {
  const body = fc.uint8Array({ maxLength: 80 });
  const property = fc.asyncProperty(body, fc.nat(), async (bytes, bit) => {
    const wire = recordSealer(crypto, KEYS)(bytes);
    assert.equal(toHex(await recordOpener(crypto, KEYS, streamOf(wire))()), toHex(bytes));
    wire[(bit >> 3) % wire.length] ^= 1 << (bit & 7);
    await assert.rejects(recordOpener(crypto, KEYS, streamOf(wire))(), ({ code }) =>
      ["malformed", "connectionLost"].includes(code),
    );
  });
  await fc.assert(property, { seed: 2, numRuns: 300 });
});

test("nothing comes between the records of a long message", async () => {
  const { channel, written } = scriptedChannel(new Uint8Array(0), new FakeClock());
  channel.startRecords(KEYS, () => {});
  const long = (value) => new Uint8Array(150_000).fill(value);
  channel.send(Uint8Array.of(1));
  channel.sendLong([long(2)]);
  channel.send(Uint8Array.of(3));
  channel.sendLong([long(4)]);
  channel.send(Uint8Array.of(5));
  await channel.flushed();
  channel.send(Uint8Array.of(6));

  const open = recordOpener(crypto, KEYS, streamOf(concat(...written)));
  const bodies = [];
  while (bodies.length < written.length) bodies.push(await open());
  assert.deepEqual(concat(...bodies), concat([1], long(2), [3], long(4), [5, 6]));
});

test("a peer that floods before sign-in is cut off", async () => {
  const { channel } = scriptedChannel(new Uint8Array(2 * 1024 * 1024));
  await assert.rejects(channel.incoming.u8(), { code: "malformed" });
});
