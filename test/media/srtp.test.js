import assert from "node:assert/strict";
import crypto from "node:crypto";
import test from "node:test";
import * as fc from "fast-check";
import { slotSizeOf } from "../../src/protocol/media/ring.js";
import {
  keyFrameRequest,
  readSenderReport,
  receiverReport,
} from "../../src/protocol/media/rtcp.js";
import { Srtcp } from "../../src/protocol/media/Srtcp.js";
import { deriveKeys, RTCP_LABEL, RTP_LABEL } from "../../src/protocol/media/srtpKeys.js";
import { SrtpReceiver } from "../../src/protocol/media/SrtpReceiver.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { FakeClock } from "../support/fakeClock.js";
import { handFedDgram } from "../support/mediaRig.js";
import { RtpSender } from "../support/rtpSender.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";

const MASTER = Uint8Array.from({ length: 46 }, (_, at) => at);

/** Gives a function that reads datagrams as one batch, and returns the packets that come out. */
function openReceiver(master = MASTER) {
  const dgram = handFedDgram();
  const port = createNodePort({ clock: new FakeClock(), dgram });
  const flow = port.openFlow({ local: "a", peer: "b", port: 1, slots: 64, slotSize: 1536 });
  const receiver = new SrtpReceiver(flow, crypto, master);
  let cursor = 0;
  return (...datagrams) => {
    const taken = [];
    receiver.consumer = {
      take({ ssrc }, index, position, start, end) {
        const packet = start - (start % slotSizeOf(flow));
        taken.push({ ssrc, index, rtp: toHex(flow.ring.subarray(packet, end)) });
      },
    };
    datagrams.forEach((datagram) => dgram.sockets.get(1).receive(datagram));
    receiver.read(cursor, datagrams.length);
    cursor += datagrams.length;
    flow.poll(cursor);
    return taken;
  };
}

const packetAt = (index, ssrc = 9) => new RtpSender(MASTER, { index, ssrc }).packet(Buffer.of(1));
const indexesOf = (packets) => packets.map(({ index }) => index);

function assertKeys({ inputs, outputs }, label) {
  const keys = deriveKeys(crypto, fromHex(inputs.master_key_and_salt), label);
  assert.equal(toHex(keys.cipherKey), outputs.derived.cipher_key);
  assert.equal(toHex(keys.authKey), outputs.derived.auth_key);
  assert.equal(toHex(keys.salt), `${outputs.derived.salt}0000`);
}

vectorTest("SRTP opens the vectors, one by one and as a batch", "srtp.json", ({ cases }) => {
  for (const { inputs, outputs, note } of cases) {
    assertKeys({ inputs, outputs }, RTP_LABEL);
    const master = fromHex(inputs.master_key_and_salt);
    const datagrams = outputs.packets.map(({ srtp }) => fromHex(srtp));
    const expected = outputs.packets
      .filter(({ rtp }) => rtp)
      .map(({ ssrc, rollover, sequence, rtp }) => ({
        ssrc,
        index: rollover * 65536 + sequence,
        rtp,
      }));
    const read = openReceiver(master);
    assert.deepEqual(
      datagrams.flatMap((datagram) => read(datagram)),
      expected,
      note,
    );
    assert.deepEqual(openReceiver(master)(...datagrams), expected, note);
  }
});

vectorTest("SRTCP seals and opens the vectors", "srtcp.json", ({ cases }) => {
  for (const { inputs, outputs } of cases) {
    assertKeys({ inputs, outputs }, RTCP_LABEL);
    const master = fromHex(inputs.master_key_and_salt);
    const sender = new Srtcp(crypto, master, outputs.packets[0].index);
    const receiver = new Srtcp(crypto, master);
    for (const { rtcp, srtcp } of outputs.packets) {
      assert.deepEqual(receiver.unprotect(fromHex(srtcp)), rtcp && fromHex(rtcp));
      assert.equal(receiver.unprotect(fromHex(srtcp)), null, "a replay");
      if (rtcp) assert.equal(toHex(sender.protect(fromHex(rtcp))), srtcp);
    }
  }
});

vectorTest("reports and key-frame requests match the vectors", "rtcp.json", ({ cases }) => {
  const find = (start) => cases.find(({ note }) => note.startsWith(start));
  const report = find("Receiver report with no blocks").outputs.packet;
  const { inputs, outputs } = find("Picture loss");
  assert.equal(toHex(receiverReport(inputs.sender_ssrc)), report);
  assert.equal(
    toHex(keyFrameRequest(inputs.sender_ssrc, inputs.media_ssrc)).slice(0, 48),
    report + outputs.packet + find("Old-style").outputs.packet.slice(0, 8),
  );
  assert.deepEqual(readSenderReport(fromHex(find("Sender report").outputs.packet)), {
    ssrc: inputs.sender_ssrc,
    packetCount: 0,
  });
  assert.equal(readSenderReport(fromHex(report)), null);
});

test("a packet is taken once, and not at all from behind the window", () => {
  const read = openReceiver();
  const sent = [5000, 5000, 4999, 9095, 5000, 5001, 4998, 9095];
  assert.deepEqual(
    indexesOf(read(...sent.map((index) => packetAt(index)))),
    [5000, 4999, 9095, 5001],
  );
});

test("a stream may start on either side of the wrap", () => {
  const sent = [65537, 65535, 65536, 65538, 65534, 65539, 65540, 65541, 65542];
  assert.deepEqual(indexesOf(openReceiver()(...sent.map((index) => packetAt(index)))), sent);
});

test("the rollover count is found again after a long outage", () => {
  const read = openReceiver();
  const sent = [100, 40_000, 240_000, 240_001];
  assert.deepEqual(indexesOf(sent.flatMap((index) => read(packetAt(index)))), sent);
});

test("indexes go on past 32 bits", () => {
  const read = openReceiver();
  for (let index = 0; index < 2 ** 32 + 2 ** 20; index += 262_000) {
    assert.deepEqual(indexesOf(read(packetAt(index))), [index]);
  }
});

test("packets of two sources are decrypted in any mix", async () => {
  const batches = fc.array(fc.array(fc.tuple(fc.nat(1), fc.nat(300)), { maxLength: 40 }));
  await fc.assert(
    fc.property(batches, (shapes) => {
      const read = openReceiver();
      const senders = [1, 2].map((ssrc) => new RtpSender(MASTER, { ssrc, index: 65_500 }));
      for (const shape of shapes) {
        const payloads = shape.map(([, length], at) => Buffer.alloc(length, at));
        const taken = read(...shape.map(([who], at) => senders[who].packet(payloads[at])));
        assert.deepEqual(
          taken.map(({ rtp }) => rtp.slice(24)),
          payloads.map(toHex),
        );
      }
    }),
    { seed: 6, numRuns: 60 },
  );
});

test("the number of sources is bounded", () => {
  assert.equal(openReceiver()(...Array.from({ length: 40 }, (_, n) => packetAt(1, n))).length, 16);
});

test("no forged or mangled datagram gets through, or changes what happens to real ones", async () => {
  const mangled = fc.tuple(fc.nat(70_000), fc.nat(22), fc.nat(7), fc.nat(23)).map((choice) => {
    const [index, at, bit, length] = choice;
    const packet = packetAt(index);
    if (length < 12) return packet.subarray(0, length * 2);
    packet[at] ^= 1 << bit;
    return packet;
  });
  const random = fc.uint8Array({ maxLength: 60 }).map((bytes) => Uint8Array.of(0x9f, ...bytes));
  const junk = fc.array(fc.oneof(mangled, random), { maxLength: 20 });
  await fc.assert(
    fc.property(junk, junk, (before, between) => {
      const read = openReceiver();
      const taken = [
        ...read(...before, packetAt(65_535)),
        ...read(...between, packetAt(65_536), ...before, packetAt(65_537)),
      ];
      assert.deepEqual(indexesOf(taken), [65_535, 65_536, 65_537]);
    }),
    { seed: 3, numRuns: 150 },
  );
});

test("SRTCP gives back what was sealed, and refuses it changed or cut", async () => {
  const packets = fc.uint8Array({ minLength: 8, maxLength: 80 });
  await fc.assert(
    fc.property(packets, fc.nat(), (packet, choice) => {
      const sealed = new Srtcp(crypto, MASTER).protect(packet);
      const receiver = new Srtcp(crypto, MASTER);
      const at = choice % sealed.length;
      assert.equal(receiver.unprotect(sealed.with(at, sealed[at] ^ 1)), null);
      assert.equal(receiver.unprotect(sealed.subarray(0, at)), null);
      assert.deepEqual(receiver.unprotect(sealed), packet);
      assert.doesNotThrow(() => readSenderReport(packet.with(1, 200)));
    }),
    { seed: 4 },
  );
});
