import assert from "node:assert/strict";
import { availableParallelism } from "node:os";
import test from "node:test";
import { CODECS } from "../../src/protocol/media/codecs.js";
import { AUDIO_FORMAT } from "../../src/protocol/media/AudioOutput.js";
import { describeFormat } from "../../src/protocol/media/videoFormat.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { openSound } from "../../tools/practice-mac/media/clipSource.js";
import { encodeClip } from "../support/encodeClip.js";
import { MediaRig } from "../support/mediaRig.js";
import { PARAMETER_SETS, sliceUnit } from "../support/rtpSender.js";
import { fromHex, vectorTest } from "../support/vectors.js";
import { waitFor } from "../support/waitFor.js";

const GREYS = [0, 16, 235, 243, 255];
const next = (emitter, event) => new Promise((resolve) => emitter.once(event, resolve));
const flowOf = (ring, unitLength) => ({ ring, gather: Int32Array.of(0, ring.length, unitLength) });

for (const [codec, chroma, params] of [
  ["hevc", "444", "range=full"],
  ["hevc", "420", "range=full"],
  ["h264", "420", "fullrange=on"],
]) {
  test(`S7 full-range greys come out of ${codec} ${chroma} distinct, each picture at once`, async () => {
    const [width, height] = [170, 70];
    const luma = (x, n) => GREYS[(Math.floor(x / 34) + n) % 5];
    const clip = await encodeClip({ codec, chroma, width, height, params, luma, pictures: 3 });
    const rig = new MediaRig({ codec, port: { openVideo: createNodePort().openVideo } });
    for (const [n, units] of clip.entries()) {
      const shown = next(rig.media, "frame");
      const sets = units.slice(0, CODECS[codec].parameterTypes.length);
      rig.show({ isKey: n === 0, sets, unit: units.at(-1) });
      await shown;
      const { toBytes, time, ...picture } = rig.emitted("sink")[0].payload.sink.lastPicture;
      assert.deepEqual(picture, { width, height, format: `I${chroma}`, fullRange: true });
      assert.equal(toBytes().length, width * height * (chroma === "444" ? 3 : 1.5));
      for (let x = 17; x < width; x += 34) {
        assert.ok(Math.abs(toBytes()[35 * width + x] - luma(x, n)) <= 2);
      }
    }
    rig.media.close();
  });
}

test("the software decoder reports garbage as an error, and bounds its backlog", async () => {
  const sink = createNodePort().openVideo(describeFormat(CODECS.hevc, PARAMETER_SETS.hevc));
  const flow = flowOf(sliceUnit("hevc", false, 500, 1), 500);
  const taken = Array.from({ length: 50 }, (_, time) => sink.submit(flow, 0, 1, time, false));
  assert.equal(taken.at(-1), false);
  assert.match((await next(sink, "error")).message, /./);
  sink.close();
});

test("a decoder that fell behind takes more threads at the next key frame, and loses nothing", async () => {
  const [units] = await encodeClip({ codec: "hevc", width: 64, height: 64, luma: () => 99 });
  const sink = createNodePort().openVideo(describeFormat(CODECS.hevc, units.slice(0, 3)));
  const flow = flowOf(units.at(-1), units.at(-1).length);
  const decoded = [];
  sink.on("decoded", ({ time }) => decoded.push(time));
  let taken = 0;
  while (sink.submit(flow, 0, 1, taken, true)) taken++;
  assert.equal(sink.threads, 1);
  await next(sink, "decoded");
  await waitFor(() => sink.submit(flow, 0, 1, taken, true));
  await waitFor(() => decoded.length > taken);
  assert.equal(sink.threads, Math.min(4, availableParallelism()));
  assert.deepEqual(decoded, [...Array(taken + 1).keys()]);
  assert.equal(sink.lastPicture.toBytes()[0], 99);
  sink.close();
});

test("the last picture can be read after closing, even in mid-decode", async () => {
  const [units] = await encodeClip({ codec: "hevc", width: 64, height: 64, luma: () => 99 });
  const sink = createNodePort().openVideo(describeFormat(CODECS.hevc, units.slice(0, 3)));
  const flow = flowOf(units.at(-1), units.at(-1).length);
  sink.submit(flow, 0, 1, 7, true);
  sink.submit(flow, 0, 1, 8, true);
  assert.deepEqual(await next(sink, "decoded"), { time: 7 });
  sink.close();
  assert.deepEqual([sink.lastPicture.time, sink.lastPicture.toBytes()[0]], [7, 99]);
});

test("a tone comes out at its pitch, with left and right interleaved", async () => {
  const sink = createNodePort().openAudio(AUDIO_FORMAT);
  const tone = openSound();
  const samples = [];
  for (let unit = 0; unit < 15; unit++) {
    sink.submit(flowOf(tone.next(), 0), 0, 1, unit);
    samples.push(...(await next(sink, "samples")));
  }
  sink.close();
  for (const channel of [0, 1]) {
    // The last 50 ms, which hold 22 cycles of 440 Hz.
    const wave = samples.filter((_, at) => at % 2 === channel).slice(-2401);
    assert.equal(wave.filter((level, at) => level < 0 && wave[at + 1] >= 0).length, 22);
  }
});

vectorTest("a real Mac's silence decodes as such", "real-mac/audio.json", async ({ cases }) => {
  const sink = createNodePort().openAudio(AUDIO_FORMAT);
  sink.submit(flowOf(fromHex(cases[0].bytes), 0), 0, 1, 1);
  assert.deepEqual((await next(sink, "samples")).map(Math.abs), new Float32Array(960));
  sink.close();
});
