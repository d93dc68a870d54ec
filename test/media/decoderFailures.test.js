import assert from "node:assert/strict";
import test from "node:test";
import { MediaRig } from "../support/mediaRig.js";
import { PARAMETER_SETS } from "../support/rtpSender.js";

const [VPS, SPS, PPS] = PARAMETER_SETS.hevc;

test("a decoder that fails is replaced at the key frame that is asked for", () => {
  const rig = new MediaRig();
  rig.show({ isKey: true });
  rig.videoSinks[0].emit("error", { message: "lost" });
  assert.equal(rig.videoSinks[0].closed, true);
  assert.equal(rig.keyRequests.length, 1);
  rig.show();
  const after = [rig.show({ isKey: true }), rig.show()];
  assert.deepEqual(rig.decoded.slice(1), after);
  assert.deepEqual(
    rig.emitted("sink").map(({ payload }) => payload.sink),
    rig.videoSinks,
  );
  assert.equal(rig.videoSinks.length, 2);
});

test("a decoder that never opens, or parameter sets that cannot be read, end in noDecoder", () => {
  const refusing = { port: { openVideo: () => assert.fail("no such decoder") } };
  for (const [options, sets] of [[refusing], [{}, [VPS, SPS.subarray(0, 20), PPS]]]) {
    const rig = new MediaRig(options);
    for (let n = 0; n < 5; n++) rig.show({ isKey: true, sets });
    assert.deepEqual(
      rig.emitted("failed").map(({ payload }) => payload),
      [{ code: "noDecoder" }],
    );
  }
});

test("a decoder that fails every second is given up on, and one that fails rarely is not", () => {
  for (const [everyMs, failures] of [
    [1000, 1],
    [5000, 0],
  ]) {
    const rig = new MediaRig();
    for (let n = 0; n < 8; n++) {
      rig.show({ isKey: true });
      rig.videoSinks.at(-1).emit("error", { message: "bad reference" });
      rig.wait(everyMs);
    }
    assert.equal(rig.emitted("failed").length, failures);
  }
});

test("S5 a decoder that outputs nothing is reported within 5 s", () => {
  const rig = new MediaRig();
  rig.media.on("sink", ({ sink }) => (sink.silent = true));
  rig.show({ isKey: true });
  rig.wait(3900);
  assert.equal(rig.emitted("failed").length, 0);
  rig.wait(200);
  assert.equal(rig.emitted("failed").length, 1);
});

test("a decoder that stops after working is replaced, and a still screen is no failure", () => {
  const rig = new MediaRig();
  rig.show({ isKey: true });
  rig.wait(20_000);
  assert.equal(rig.keyRequests.length, 0);
  rig.videoSinks[0].silent = true;
  rig.show();
  rig.wait(2100);
  assert.equal(rig.keyRequests.length, 1);
  rig.show({ isKey: true });
  assert.equal(rig.emitted("frame").length, 2);
  assert.equal(rig.emitted("failed").length, 0);
});

test("a format that is not accepted opens no sink and asks for nothing", () => {
  const asked = [];
  const rig = new MediaRig({ accepts: (format) => void asked.push(format.chroma) });
  rig.show({ isKey: true });
  rig.show({ isKey: true });
  rig.encode();
  rig.show();
  rig.wait(5000);
  assert.deepEqual(asked, ["444"]);
  assert.deepEqual([rig.videoSinks, rig.keyRequests, rig.emitted("failed")], [[], [], []]);
});
