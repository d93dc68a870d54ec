import assert from "node:assert/strict";
import test from "node:test";
import { FRAME_MS, MediaRig } from "../support/mediaRig.js";
import { toHex } from "../support/vectors.js";

/** A stream whose key frame is well over a second old. */
function streaming(options) {
  const rig = new MediaRig(options);
  for (let n = 0; n < 99; n++) rig.show({ isKey: n === 0 });
  return rig;
}

const showAllBut = (rig, lost, options) => {
  const { packets } = rig.encode(options);
  const at = rig.clock.now();
  rig.deliver(packets.filter((packet) => packet !== packets.at(lost)));
  rig.wait(FRAME_MS);
  return at;
};

for (const [name, lost] of Object.entries({ first: 0, middle: 1, last: -1 })) {
  test(`S2 after losing a picture's ${name} packet, nothing is shown until the repair`, () => {
    const rig = streaming();
    const lostAt = showAllBut(rig, lost);
    for (let n = 0; n < 12; n++) rig.show();
    assert.equal(rig.pictures.length, 99);
    assert.equal(rig.keyRequests.length, 1);
    assert.ok(rig.keyRequests[0].at - lostAt < 50);
    assert.equal(
      toHex(rig.keyRequests[0].bytes),
      "80c90001b0000002" + "81ce0002b0000002f07b4767" + "80c00001b0000002",
    );

    const repairedAt = rig.clock.now();
    const after = [rig.show({ isKey: true }), rig.show()];
    rig.wait(2000);
    assert.deepEqual(rig.decoded.slice(99), after);
    assert.equal(rig.pictures[99].at, repairedAt);
    assert.equal(rig.keyRequests.length, 1);
    assert.equal(rig.media.stats().lost, 1);
  });
}

test("a lost tail is noticed on a still screen", () => {
  const rig = streaming();
  const lostAt = showAllBut(rig, -1);
  rig.wait(100);
  assert.ok(rig.keyRequests[0].at - lostAt < 50);
});

test("a lost tail is noticed even from a Mac that sends no sound", () => {
  const rig = streaming();
  rig.soundFlows = false;
  showAllBut(rig, -1);
  rig.wait(450);
  assert.equal(rig.keyRequests.length, 1);
});

test("a last picture that is lost whole is noticed from the next sender report", () => {
  const rig = streaming();
  rig.deliver([rig.senderReport()]);
  rig.wait(1000);
  assert.equal(rig.keyRequests.length, 0);
  rig.encode({ size: 100 });
  rig.deliver([rig.senderReport()]);
  rig.wait(50);
  assert.equal(rig.keyRequests.length, 1);
  rig.show({ isKey: true });
  rig.deliver([rig.senderReport()]);
  rig.wait(2000);
  assert.equal(rig.keyRequests.length, 1);
});

test("sender reports that count something else cost one key frame, and no more", () => {
  const rig = streaming();
  for (let second = 1; second <= 4; second++) {
    const asked = rig.keyRequests.length;
    rig.deliver([rig.senderReport(rig.video.count + 100 * second)]);
    rig.wait(50);
    if (rig.keyRequests.length > asked) rig.show({ isKey: true });
    rig.wait(1000);
  }
  assert.equal(rig.keyRequests.length, 1);
});

test("S3 swapped and repeated packets cost nothing", () => {
  const rig = streaming();
  const { packets, bytes } = rig.encode();
  rig.deliver([packets[0], packets[2]]);
  rig.wait(1);
  rig.deliver([packets[1], packets[1], packets[2]]);
  rig.wait(1000);
  assert.deepEqual(rig.decoded.slice(99), [bytes]);
  assert.equal(rig.keyRequests.length, 0);
  assert.equal(rig.media.stats().lost, 0);
});

test("S3 a stall of 300 ms in mid-picture asks for nothing, and is caught up within 250 ms", () => {
  const rig = streaming({ sink: { decodeMs: 5, maxBacklog: 4 } });
  const held = [rig.encode()];
  rig.deliver(held[0].packets.splice(0, 1));
  rig.soundFlows = false;
  for (let n = 0; n < 18; n++) {
    rig.wait(FRAME_MS);
    held.push(rig.encode());
  }
  // Sound gets through first.
  rig.soundFlows = true;
  rig.wait(12);
  rig.deliver(held.flatMap(({ packets }) => packets));
  const sent = held.map(({ bytes }) => bytes);
  for (let n = 0; n < 14; n++) sent.push(rig.show());
  assert.deepEqual(rig.decoded.slice(99), sent);
  assert.equal(rig.emitted("frame").length, rig.pictures.length);
  assert.equal(rig.keyRequests.length, 0);
});

test("a packet that comes after it was given up on mends the stream without a key frame", () => {
  const rig = streaming();
  const { packets, bytes } = rig.encode();
  rig.deliver(packets.slice(1));
  const sent = [bytes, ...Array.from({ length: 6 }, () => rig.show())];
  rig.deliver(packets.slice(0, 1));
  rig.wait(2000);
  assert.deepEqual(rig.decoded.slice(99), sent);
  assert.equal(rig.keyRequests.length, 1);
});

test("a decoder that cannot keep up skips ahead to a key frame", () => {
  const rig = new MediaRig({ sink: { decodeMs: 40, maxBacklog: 2 } });
  for (let n = 0; n < 120 && rig.keyRequests.length === 0; n++) rig.show({ isKey: n === 0 });
  assert.equal(rig.keyRequests.length, 1);
  const key = rig.show({ isKey: true });
  rig.wait(40);
  assert.deepEqual(rig.decoded.at(-1), key);
});

/** How long after the Mac's second ends the first request that it honours is sent. */
const lateBy = (rig, keyAt) =>
  rig.keyRequests.find(({ at }) => at >= keyAt + 1000).at - keyAt - 1000;

test("a request goes out the moment that the Mac's second is over", () => {
  for (const picturesBefore of [3, 20, 41, 57]) {
    const rig = new MediaRig();
    for (let n = 0; n < picturesBefore; n++) rig.show({ isKey: n === 0 });
    showAllBut(rig, 1);
    rig.wait(1500);
    assert.ok(lateBy(rig, 0) <= 10);
    assert.ok(rig.keyRequests.length <= 8);
  }
});

test("a key frame that is partly lost starts that second too", () => {
  for (const lost of [0, 2, -1]) {
    const rig = streaming();
    const keyAt = showAllBut(rig, lost, { isKey: true });
    rig.wait(1500);
    assert.ok(lateBy(rig, keyAt) <= 10);
  }
});

test("so does one that is lost whole, 30 ms after our request", () => {
  const rig = streaming();
  showAllBut(rig, 1);
  rig.wait(1500);
  assert.ok(lateBy(rig, rig.keyRequests[0].at + 30) <= 50);
});

test("a stream that starts without its key frame asks for one", () => {
  const rig = new MediaRig();
  rig.encode({ isKey: true });
  for (let n = 0; n < 3; n++) rig.show();
  assert.equal(rig.keyRequests.length, 1);
  assert.equal(rig.videoSinks.length, 0);
});

test("so does one where only sound arrives, by the SSRC in the answer", () => {
  const rig = new MediaRig();
  rig.media.setAnswer({ videoSsrc: 0xfedcba98 });
  rig.wait(1000);
  assert.equal(rig.keyRequests.length, 0);
  rig.wait(100);
  assert.equal(rig.keyRequests[0].bytes.readUInt32BE(16), 0xfedcba98);
});
