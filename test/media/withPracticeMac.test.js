import assert from "node:assert/strict";
import test from "node:test";
import { prepareClip, startWatchedStream } from "../support/watchedStream.js";

const clip = await prepareClip(4);
const LOAD = { bitRate: 2e6, keyBytes: 10_000 };

for (const [name, faults] of Object.entries({
  "reordered, repeated and forged packets": { reorder: 0.1, duplicate: 0.1, forge: 0.1 },
  "no markers, a long extension and numbers that wrap": {
    noMarker: true,
    longExtension: true,
    wrapNumbers: true,
  },
})) {
  test(`${name}, and a stall, cost no picture and no key frame`, async () => {
    const { clock, mac, finish } = await startWatchedStream(clip, LOAD, faults);
    await clock.run(1200);
    mac.stall(300);
    await clock.run(600);
    const sent = mac.pictures.length;
    const { shown, wrong } = await finish();
    assert.ok(shown.length >= sent - 1 && sent > 100);
    assert.deepEqual([wrong, mac.keyFrameRequests, mac.violations], [0, [], []]);
  });
}

test("under loss no wrong picture is shown, and the stream always comes back", async () => {
  const { clock, mac, finish } = await startWatchedStream(clip, LOAD);
  mac.setFaults({ loss: 0.02, tailLoss: 0.02, reorder: 0.05 });
  await clock.run(8000);
  mac.setFaults({ loss: 0, tailLoss: 0 });
  await clock.run(1200);
  const { frame } = mac.pictures.at(-2);
  const { shown, wrong } = await finish();
  assert.ok(shown.filter(({ isKey }) => isKey).length > 3);
  assert.ok(shown.at(-1).frame >= frame);
  assert.deepEqual([wrong, mac.violations], [0, []]);
});
