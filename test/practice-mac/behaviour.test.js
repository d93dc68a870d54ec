import assert from "node:assert/strict";
import test from "node:test";
import { hex, join } from "../../tools/practice-mac/wire/bytes.js";
import { display, keyPress, offer, pictureLoss, report, ScriptedViewer } from "./ScriptedViewer.js";

const streaming = async (t, options) => (await ScriptedViewer.connect(t, options)).stream();

test("a wrong password gets result 1, and TCP stays open", async (t) => {
  const viewer = (await ScriptedViewer.connect(t)).signIn("wrong");
  assert.deepEqual(viewer.received.subarray(-8), hex("0000000000000001"));
  assert.equal(viewer.closed, false);
});

test("a still screen sends audio and no video, and a key sends one picture", async (t) => {
  const viewer = (await streaming(t)).keepReporting(3);
  assert.equal(viewer.mac.pictures.length, 1);
  assert.ok(viewer.datagrams.audio.length > 200);
  viewer.send(keyPress(0x61));
  assert.deepEqual(
    viewer.mac.pictures.map(({ isKey }) => isKey),
    [true, false],
  );
});

test("a key-frame request within a second of the last key frame is dropped for good", async (t) => {
  const viewer = await streaming(t);
  const ask = () => viewer.sendRtcp("video", join(report("video"), pictureLoss));
  ask().wait(1000);
  assert.equal(viewer.mac.pictures.length, 1);
  ask();
  assert.deepEqual(
    viewer.mac.keyFrameRequests.map(({ honoured }) => honoured),
    [false, true],
  );
  assert.equal(viewer.mac.pictures[1].isKey, true);
});

test("a viewer that goes quiet loses its stream after 3 s, and is not blamed", async (t) => {
  const viewer = await streaming(t);
  assert.ok(viewer.wait(2900).mac.stream);
  assert.equal(viewer.wait(200).mac.stream, null);
});

test("a second viewer gets neither the display nor the stream", async (t) => {
  const { mac, network } = await streaming(t);
  const first = mac.stream;
  new ScriptedViewer(mac, network)
    .open({ size: display(640, 480) })
    .askForPorts()
    .send(offer());
  assert.equal(mac.stream, first);
  assert.equal(mac.desktop.display.width, 800);
});

test("a cut link leaves keys down, and no timer behind", async (t) => {
  const viewer = (await streaming(t)).send(keyPress(0xffeb));
  viewer.mac.cutLink();
  assert.equal(viewer.wait().closed, true);
  assert.deepEqual(viewer.mac.desktop.heldKeys, ["leftCommand"]);
  assert.equal(viewer.mac.clock.pendingTimers, 0);
});

test("a sleeping display sends nothing until input wakes it", async (t) => {
  const viewer = await streaming(t, { animation: true });
  viewer.mac.sleepDisplay();
  const count = () => viewer.datagrams.audio.length + viewer.datagrams.video.length;
  const asleep = (viewer.wait(), count());
  viewer.keepReporting(3);
  assert.equal(count(), asleep);
  viewer.send(keyPress(0x61)).wait(50);
  assert.ok(count() > asleep);
});

for (const [wishes, faults, expected] of [
  [{ formats: 3 }, {}, "hevc 420 1"],
  [{ formats: 3 }, { ignore420: true }, "hevc 444 1"],
  [{}, { forceStrips: true }, "hevc 444 4"],
  [{ codec: 123 }, { refuseHevc: true }, "h264 420 1"],
  [{}, { refuseHevc: true }, null],
]) {
  test(`an offer of ${JSON.stringify(wishes)} to ${JSON.stringify(faults)} gets ${expected}`, async (t) => {
    const { format } = (await ScriptedViewer.connect(t, { faults })).stream(wishes).mac.offers[0];
    assert.equal(format && `${format.codec} ${format.chroma} ${format.strips}`, expected);
  });
}

const second = ({ flow, index }) => flow === "video" && index === 1;
for (const [faults, order] of [
  [{}, [0, 1, 2, 3]],
  [{ loss: second }, [0, 2, 3]],
  [{ tailLoss: 1 }, [0, 1, 2]],
  [{ reorder: second }, [0, 2, 1, 3]],
  [{ duplicate: second }, [0, 1, 1, 2, 3]],
  [{ forge: second }, [0, 1, 1, 2, 3]],
  [{ udpBlocked: true }, []],
]) {
  test(`with ${Object.keys(faults)[0] ?? "no fault"}, packets arrive as [${order}]`, async (t) => {
    assert.deepEqual((await streaming(t, { faults })).videoOrder, order);
  });
}

test("a stall holds packets back and then delivers them all", async (t) => {
  const viewer = (await streaming(t)).wait(50);
  viewer.mac.stall(300);
  viewer.mac.desktop.redraw();
  assert.equal(viewer.wait(290).videoOrder.length, 4);
  assert.equal(viewer.wait(20).videoOrder.length, 6);
});

test("TCP is cut at the chosen byte", async (t) => {
  const viewer = (await ScriptedViewer.connect(t, { faults: { tcpCutAt: 15 } })).signIn();
  assert.deepEqual([viewer.received.length, viewer.closed], [15, true]);
});

test("a clip is padded to the bit rate asked for", async (t) => {
  const { mac } = (await streaming(t, { animation: true, clip: { bitRate: 20e6 } })).wait(1100);
  const [first, ...rest] = mac.pictures.slice(0, 61);
  const bits = 8 * rest.reduce((sum, { size }) => sum + size, 0);
  assert.equal(Math.round(rest.at(-1).t - first.t), 1000);
  assert.equal(Math.round(bits / 1e5), 200);
});

test("a misspelt fault is refused", async (t) => {
  const { mac } = await ScriptedViewer.connect(t);
  assert.throws(() => mac.setFaults({ los: 1 }), /no fault named "los"/);
});

test("a stream stopped before its answer never starts", async (t) => {
  const viewer = await streaming(t, { faults: { answerDelayMs: 100 } });
  viewer.mac.stopStream();
  assert.deepEqual(viewer.wait(200).datagrams, { audio: [], video: [] });
});
