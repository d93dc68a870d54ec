import assert from "node:assert/strict";
import test from "node:test";
import { ENDPOINTS, FRAME_MS, MediaRig } from "../support/mediaRig.js";
import { PARAMETER_SETS } from "../support/rtpSender.js";
import { toHex } from "../support/vectors.js";

const [VPS, SPS, PPS] = PARAMETER_SETS.hevc;
const OTHER_SETS = [VPS, SPS, Buffer.from([...PPS, 0x80])];

test("receiver reports go out on both flows from the offer on, then each second", () => {
  const rig = new MediaRig();
  assert.deepEqual(
    rig.sent.map(({ flow, bytes }) => `${flow} ${toHex(bytes)}`),
    ["audio 80c90001a0000001", "video 80c90001b0000002"],
  );
  rig.show({ isKey: true });
  rig.wait(5300);
  for (const name of ["audio", "video"]) {
    assert.equal(rig.sent.filter(({ flow, bytes }) => flow === name && bytes[1] === 201).length, 6);
  }
});

test("rate reports start with the first packet, and describe the newest", () => {
  const rig = new MediaRig();
  rig.wait(500);
  assert.equal(rig.rateReports.length, 0);
  rig.show({ isKey: true });
  rig.wait(1000 - FRAME_MS);
  assert.ok(Math.abs(rig.rateReports.length - 20) <= 1);
  const { bytes, at } = rig.rateReports.at(-1);
  assert.equal(toHex(bytes.subarray(0, 16)), "80cc0007b00000025243544c85000004");
  assert.deepEqual(
    [16, 18, 20, 22, 24, 26, 28, 30].map((offset) => bytes.readUInt16BE(offset)),
    [(-12_000 >>> 8) & 0xffff, 0, 0, Math.round(at - 500), Math.floor(at * 1.024), 0, 4, 60_000],
  );
});

test("rate reports carry the queueing delay, across a timestamp wrap", () => {
  const rig = new MediaRig();
  const reportedMs = () => rig.rateReports.at(-1).bytes.readUInt16BE(26) / 8.192;
  for (let n = 0; n < 90; n++) rig.show({ isKey: n === 0 });
  assert.ok(reportedMs() < 1);
  const queue = [];
  for (let n = 0; n < 90; n++) {
    queue.push(rig.encode().packets);
    if (queue.length > 6) rig.deliver(queue.shift());
    rig.wait(FRAME_MS);
  }
  assert.ok(Math.abs(reportedMs() - 100) < 3);
  assert.ok(Math.abs(rig.media.stats().delayMs - 100) < 3);
  rig.deliver(queue.flat());
  for (let n = 0; n < 60; n++) rig.show();
  assert.ok(reportedMs() < 1);
});

test("only authenticated packets are signs of life, sender reports among them", () => {
  const rig = new MediaRig();
  rig.soundFlows = false;
  const report = rig.senderReport();
  rig.deliver([report.with(9, ~report[9]), rig.encode().packets[0].subarray(0, -1)]);
  rig.wait(300);
  assert.equal(rig.emitted("alive").length, 0);
  rig.deliver([report]);
  rig.wait(300);
  rig.deliver([report]);
  assert.equal(rig.emitted("alive").length, 1);
  rig.soundFlows = true;
  rig.wait(1000);
  assert.equal(rig.emitted("alive").length, 5);
});

test("a listener may stop or close the streams in the middle of a batch", () => {
  for (const action of ["stop", "suspend", "close"]) {
    for (const event of ["sink", "audio", "alive", "frame"]) {
      const rig = new MediaRig({ ending: { markers: false } });
      rig.media.on(event, () => {
        rig.media[action]();
        rig.events.length = 0;
      });
      rig.deliver([...rig.encode({ isKey: true }).packets, ...rig.encode().packets]);
      rig.wait(100);
      assert.deepEqual(rig.events, [], `${action} on ${event}`);
      assert.equal(rig.clock.pendingTimers <= 1, true);
    }
  }
});

test("a new offer keeps sockets and sink, refuses the old key, and keeps the totals", () => {
  const rig = new MediaRig();
  const sockets = [...rig.dgram.sockets.values()];
  const sent = [rig.show({ isKey: true })];
  const stale = rig.encode({ isKey: true });
  rig.deliver(stale.packets.slice(0, 2));
  rig.media.stop();
  const before = { events: rig.events.length, sent: rig.sent.length, ...rig.media.stats() };
  rig.show({ isKey: true });
  rig.wait(3000);
  assert.deepEqual([rig.events.length, rig.sent.length], [before.events, before.sent]);

  rig.offer({ ssrc: 12, index: 5 });
  rig.deliver(stale.packets);
  sent.push(rig.show({ isKey: true }));
  assert.deepEqual(rig.decoded, sent);
  assert.equal(rig.videoSinks.length, 1);
  assert.ok(sockets.every((socket) => rig.dgram.sockets.get(socket.port) === socket));
  assert.ok(rig.media.stats().packets > before.packets);

  rig.show({ isKey: true, sets: OTHER_SETS });
  assert.deepEqual(
    rig.videoSinks.map(({ closed }) => closed),
    [true, false],
  );
});

test("S4 a suspension closes the sinks; on return it reports, asks and shows only fresh pictures", () => {
  const rig = new MediaRig();
  rig.show({ isKey: true });
  rig.media.suspend();
  assert.ok(rig.videoSinks[0].closed && rig.audioSinks[0].closed);
  rig.show({ isKey: true });
  rig.wait(10_000);
  rig.video.index += 60_000;
  rig.deliver(rig.encode({ isKey: true }).packets.slice(0, 2));
  rig.sent.length = rig.events.length = 0;

  rig.media.resume();
  assert.deepEqual(
    rig.sent.map(({ flow }) => flow),
    ["audio", "video", "video"],
  );
  assert.equal(rig.keyRequests[0].bytes.readUInt32BE(16), rig.video.ssrc);
  rig.show();
  const fresh = rig.show({ isKey: true });
  assert.deepEqual(rig.decoded.slice(1), [fresh]);
  assert.equal(rig.emitted("alive").length, 1);
  assert.ok(rig.audioSinks[1].packets > 0);
  assert.equal(rig.media.stats().lost, 0);

  const socket = rig.dgram.sockets.get(ENDPOINTS.videoPort);
  rig.offer();
  assert.notEqual(rig.dgram.sockets.get(ENDPOINTS.videoPort), socket);
});

test("a port that cannot be bound is a clear error, and leaves nothing open", () => {
  const rig = new MediaRig();
  const { openFlow } = rig.port;
  rig.port.openFlow = (options) => (options.port === 7 ? assert.fail("in use") : openFlow(options));
  assert.throws(() => rig.media.open({ ...ENDPOINTS, videoPort: 7 }), { code: "portsBusy" });
  assert.equal(rig.dgram.sockets.size, 0);
});

test("closing leaves no socket, sink or timer", () => {
  const rig = new MediaRig();
  rig.show({ isKey: true });
  rig.deliver(rig.encode().packets.slice(0, 1));
  rig.media.close();
  assert.deepEqual([rig.dgram.sockets.size, rig.clock.pendingTimers], [0, 0]);
  assert.ok(rig.videoSinks[0].closed && rig.audioSinks[0].closed);
});

test("a backlog is worked off in short tasks, with nothing called missing meanwhile", () => {
  const rig = new MediaRig();
  const { openFlow } = rig.port;
  const flows = [];
  rig.port.openFlow = (options) => flows[flows.push(openFlow(options)) - 1];
  rig.media.suspend();
  rig.media.resume();
  rig.offer();
  rig.show({ isKey: true });
  const asked = rig.keyRequests.length;

  // The thread is busy while a large picture arrives, and each batch then takes 2 ms.
  const flow = flows.at(-1);
  const { packets, bytes } = rig.encode({ size: 2_000_000 });
  flow.removeAllListeners("packets");
  rig.deliver(packets);
  const { now } = rig.clock;
  const batchesAt = [];
  rig.clock.now = () => now() + 2 * batchesAt.length;
  const unprotect = flow.unprotect.bind(flow);
  let task = 0;
  flow.unprotect = (count) => [batchesAt.push(task), unprotect(count)];
  const { setTimeout } = rig.clock;
  rig.clock.setTimeout = (run, ms) => setTimeout(() => [task++, run()], ms);
  rig.clock.advance(100);

  assert.equal(Buffer.compare(rig.decoded.at(-1), bytes), 0);
  assert.deepEqual(batchesAt, [0, 0, 1, 1, 2, 2, 3]);
  assert.equal(rig.keyRequests.length, asked);
});
