import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { FRAME_MS, MediaRig } from "../support/mediaRig.js";
import {
  PARAMETER_SETS,
  parameterPayload,
  RtpSender,
  sliceUnit,
  unitPayloads,
} from "../support/rtpSender.js";

const ENDINGS = {
  "marker and count": {},
  "marker alone": { counts: false },
  "count alone": { markers: false },
};

for (const codec of ["hevc", "h264"]) {
  for (const [name, ending] of Object.entries(ENDINGS)) {
    test(`${codec} pictures ended by ${name} reach the decoder without waiting for the next`, () => {
      const rig = new MediaRig({ codec, ending });
      for (const [at, size] of [50_000, 40, 1202, 1203, 2402, 9000].entries()) {
        const bytes = rig.show({ isKey: at === 0, size });
        assert.deepEqual(rig.decoded.slice(at), [bytes]);
      }
      assert.deepEqual(
        rig.videoSinks[0].config.parameterSets.map((unit) => Buffer.from(unit)),
        PARAMETER_SETS[codec],
      );
      const flags = rig.emitted("frame").map(({ payload }) => payload.isKey);
      assert.deepEqual(flags, [true, false, false, false, false, false]);
      assert.equal(rig.keyRequests.length, 0);
    });
  }
}

test("with neither marker nor count, a new timestamp ends the picture before it", () => {
  const rig = new MediaRig({ ending: { markers: false, counts: false } });
  const sent = [rig.show({ isKey: true }), rig.show(), rig.show()];
  assert.deepEqual(rig.decoded, sent.slice(0, 2));
});

test("a count that leaves out the parameter sets does not cut a key frame short", () => {
  const rig = new MediaRig();
  rig.video.picture = (payloads, timestamp) =>
    payloads.map((one) => rig.video.packet(one, { timestamp, packetCount: payloads.length - 1 }));
  const key = rig.show({ isKey: true });
  assert.deepEqual(rig.decoded, [key]);
});

test("padding, empty packets and other payload types keep their place and add nothing", () => {
  const rig = new MediaRig();
  const key = rig.show({ isKey: true });
  rig.deliver([rig.video.packet(Buffer.alloc(0), { padding: 200 })]);
  rig.video.payloadType = 110;
  rig.deliver([rig.video.packet(Buffer.from("repair data"))]);
  rig.video.payloadType = 100;
  const unit = sliceUnit("hevc", false, 100, 1);
  rig.deliver([rig.video.packet(unit, { timestamp: 5, marker: true, padding: 7 })]);
  rig.wait(600);
  assert.deepEqual(rig.decoded, [key, Uint8Array.of(0, 0, 0, 1, ...unit)]);
  assert.equal(rig.keyRequests.length, 0);
});

test("a 4 MB key frame passes, also backwards, and the ring is used again and again", () => {
  const rig = new MediaRig();
  for (let round = 0; round < 4; round++) {
    const { packets, bytes } = rig.encode({ isKey: true, size: 4 * 2 ** 20 });
    rig.deliver(round === 2 ? packets.reverse() : packets);
    rig.wait(FRAME_MS);
    assert.equal(Buffer.compare(rig.decoded[round], bytes), 0);
  }
  assert.equal(rig.media.stats().droppedFull, 0);
});

test("a picture larger than the window is dropped, and the stream goes on", () => {
  const rig = new MediaRig();
  const first = rig.show({ isKey: true });
  rig.show({ size: 12 * 2 ** 20 });
  const second = rig.show({ isKey: true });
  assert.deepEqual(rig.decoded, [first, second]);
  assert.equal(rig.media.stats().droppedFull, 0);
});

test("junk behind a hole cannot fill the ring", () => {
  const rig = new MediaRig();
  const first = rig.show({ isKey: true });
  rig.deliver(rig.encode().packets.slice(1));
  rig.deliver(Array(20_000).fill(Buffer.alloc(40)));
  const second = rig.show({ isKey: true });
  assert.deepEqual(rig.decoded, [first, second]);
  assert.equal(rig.media.stats().droppedFull, 0);
});

test("a new SSRC under the same key takes over, and stragglers of the old one are ignored", () => {
  const rig = new MediaRig();
  const sent = [rig.show({ isKey: true })];
  const straggler = rig.encode();
  rig.video = new RtpSender(rig.videoKey, { ssrc: 5, index: 3 });
  sent.push(rig.show({ isKey: true }));
  rig.deliver(straggler.packets);
  sent.push(rig.show());
  assert.deepEqual(rig.decoded, sent);
});

test("under any loss, reordering and duplication the decoder gets only right pictures", async () => {
  const fate = fc.record({ lost: fc.nat(24), delay: fc.nat(6), copies: fc.nat(9) });
  const picture = fc.record({ isKey: fc.nat(5), size: fc.integer({ min: 20, max: 6000 }) });
  const run = (codec, ending, index, lossless, pictures, fates) => {
    const rig = new MediaRig({ codec, ending, sender: { index }, sink: { maxBacklog: 2 } });
    const sent = pictures.map(({ isKey, size }, at) => {
      const key = at === 0 || (isKey === 0 && !lossless);
      return { isKey: key, ...rig.encode({ isKey: key, size }) };
    });
    const wire = sent
      .flatMap(({ packets }) => packets)
      .flatMap((packet, at) => {
        const { lost, delay, copies } = fates[at % fates.length];
        if (lost === 0 && !lossless) return [];
        const once = { packet, turn: at + delay };
        return copies === 0 ? [once, { packet, turn: at + 9 }] : [once];
      });
    rig.deliver(wire.sort((a, b) => a.turn - b.turn).map(({ packet }) => packet));
    rig.wait(100);

    const order = rig.decoded.map((bytes) =>
      sent.findIndex((one) => Buffer.compare(one.bytes, bytes) === 0),
    );
    order.forEach((n, at) => {
      assert.ok(n > (order[at - 1] ?? -1), "an intact picture, in order");
      assert.ok(sent[n].isKey || order[at - 1] === n - 1, "its reference was decoded");
    });
    if (lossless) assert.equal(order.length, sent.length);
    // Either the newest picture is up, or a key frame was asked for, or nothing shows the loss yet.
    const lastArrived = wire.some(({ packet }) => sent.at(-1).packets.includes(packet));
    const upToDate = order.at(-1) === sent.length - 1;
    if (lastArrived) assert.equal(rig.keyRequests.length, upToDate ? 0 : 1);
    const repair = rig.show({ isKey: true });
    assert.deepEqual(rig.decoded.at(-1), repair);
  };
  await fc.assert(
    fc.property(
      fc.constantFrom("hevc", "h264"),
      fc.constantFrom(...Object.values(ENDINGS)),
      fc.constantFrom(0, 30_000, 65_520, 65_535),
      fc.boolean(),
      fc.array(picture, { minLength: 3, maxLength: 14 }),
      fc.array(fate, { minLength: 30, maxLength: 30 }),
      run,
    ),
    { seed: 1, numRuns: 250 },
  );
});

test("packets that look alike are still checked one by one", async () => {
  const trouble = fc.tuple(fc.nat(29), fc.constantFrom("forged", "repeated", "late", "report"));
  const run = (codec, index, slotsUsed, troubles) => {
    const rig = new MediaRig({ codec, sender: { index } });
    const key = rig.show({ isKey: true, size: 40 });
    rig.deliver(Array(slotsUsed).fill(Buffer.alloc(1)));
    rig.wait(5);
    // Three slices in fragments of one size, so that a unit ends and begins inside a run.
    const slices = [1, 2, 3].map((seed) =>
      sliceUnit(codec, false, codec === "hevc" ? 1002 : 1001, seed),
    );
    const payloads = slices.flatMap((slice) => unitPayloads(codec, slice, 100));
    const packets = rig.video.picture(payloads, 400);
    const [wire, late] = [[], []];
    for (const [at, packet] of packets.entries()) {
      const kind = new Map(troubles).get(at);
      if (kind === "forged") wire.push(packet.with(60, packet[60] ^ 1));
      if (kind === "report") wire.push(rig.senderReport());
      if (kind !== "forged" && kind !== "late") wire.push(packet);
      if (kind !== "report" && kind) late.push(packet);
    }
    rig.deliver([...wire, ...late]);
    rig.wait(5);
    const picture = Uint8Array.from(slices.flatMap((slice) => [0, 0, 0, 1, ...slice]));
    assert.deepEqual(rig.decoded, [key, picture]);
    const { packets: counted, lost } = rig.media.stats();
    assert.deepEqual([counted, lost], [rig.video.count + rig.audio.count, 0]);
  };
  await fc.assert(
    fc.property(
      fc.constantFrom("hevc", "h264"),
      fc.constantFrom(0, 65_520),
      fc.constantFrom(0, 8180),
      fc.array(trouble, { maxLength: 4 }),
      run,
    ),
    { seed: 5, numRuns: 120 },
  );
});

test("arbitrary authenticated payloads never break the path or leave the ring", async () => {
  const lead = fc.constantFrom([], [0x60, 1], [0x62, 1], [0x62, 1, 0x94], [24], [28], [0x92]);
  const payload = fc.oneof(
    fc.tuple(lead, fc.uint8Array({ maxLength: 40 })).map(([a, b]) => Buffer.from([...a, ...b])),
    fc
      .tuple(fc.constantFrom("hevc", "h264"), fc.nat(130), fc.nat(255), fc.nat(200))
      .map(([codec, at, byte, cut]) => {
        const bytes = parameterPayload(codec);
        bytes[at % bytes.length] = byte;
        return bytes.subarray(0, cut);
      }),
  );
  const packets = fc.array(fc.tuple(payload, fc.nat(2), fc.boolean()), { maxLength: 12 });
  await fc.assert(
    fc.property(fc.constantFrom("hevc", "h264"), packets, (codec, junk) => {
      const rig = new MediaRig({ codec });
      rig.show({ isKey: true });
      rig.deliver(
        junk.map(([bytes, timestamp, marker]) => rig.video.packet(bytes, { timestamp, marker })),
      );
      const repair = rig.show({ isKey: true });
      if (rig.emitted("failed").length === 0) assert.deepEqual(rig.decoded.at(-1), repair);
    }),
    { seed: 2, numRuns: 200 },
  );
});
