import assert from "node:assert/strict";
import test from "node:test";
import { AudioOutput } from "../../src/protocol/media/AudioOutput.js";
import { FakeClock } from "../support/fakeClock.js";
import { FakeAudioSink } from "../support/fakeSinks.js";
import { ENDPOINTS, MediaRig, SILENCE } from "../support/mediaRig.js";
import { toHex } from "../support/vectors.js";

const HOUR_MS = 3_600_000;

/** AudioOutput alone, without crypto, so that hours take moments. */
function openSpeaker() {
  const clock = new FakeClock();
  const sinks = [];
  const openAudio = (config) => sinks[sinks.push(new FakeAudioSink(clock, config)) - 1];
  const output = new AudioOutput({ port: { openAudio }, clock });
  const flow = { ring: SILENCE, gather: new Int32Array(3) };
  output.start({ flow, arrivalOf: clock.now });
  /** Returns how long after `sentAt` the packet is heard, or 0 if it is not played. */
  const hear = (sentAt, arrivesAt) => {
    clock.advance(Math.max(0, arrivesAt - clock.now()));
    const before = sinks.at(-1)?.last;
    output.take({ highest: 0 }, 0, 0, 0, SILENCE.length, 101 << 8);
    const { last } = sinks.at(-1);
    return last && last !== before ? last.playsAt - sentAt : 0;
  };
  return { hear, sinks };
}

test("S6 sound stays within 100 ms for 8 hours of drift, but for 2 s after a stall", () => {
  const { hear, sinks } = openSpeaker();
  const stallAt = 3 * HOUR_MS;
  let worstMs = 0;
  let sent = 0;
  for (let sentAt = 0; sentAt < 8 * HOUR_MS; sentAt = ++sent * 10 * (1 - 100e-6)) {
    const stalled = sentAt >= stallAt && sentAt < stallAt + 500;
    const lagMs = hear(sentAt, stalled ? stallAt + 500 : sentAt + 1 + ((sent * 7) % 5));
    if (sentAt < stallAt || sentAt > stallAt + 2500) worstMs = Math.max(worstMs, lagMs);
  }
  assert.ok(worstMs < 100, `${worstMs} ms`);
  // Little is skipped but the 2.9 s of drift.
  assert.ok(sent - sinks[0].packets < 350);
});

test("any stall is shed within 2 s", () => {
  for (let stallMs = 50; stallMs < 700; stallMs += 37) {
    const { hear } = openSpeaker();
    for (let sentAt = 0; sentAt < 6000; sentAt += 10) {
      const lagMs = hear(sentAt, sentAt < 1000 ? sentAt : Math.max(sentAt, 1000 + stallMs));
      if (sentAt > 3000 + stallMs) assert.ok(lagMs > -1 && lagMs <= 40, `${stallMs}: ${lagMs}`);
    }
  }
});

test("a cushion that the network's jitter needs is kept, so nothing is skipped", () => {
  const { hear, sinks } = openSpeaker();
  for (let sentAt = 0; sentAt < 60_000; sentAt += 10) hear(sentAt, Math.ceil(sentAt / 80) * 80);
  assert.equal(sinks[0].packets, 6000);
});

test("S6 after a phone call, sound comes back by itself with no backlog", () => {
  const rig = new MediaRig();
  rig.wait(2000);
  const [first] = rig.audioSinks;
  const played = first.packets;
  first.emit("interrupted", { ended: false });
  first.emit("routeChanged");
  rig.wait(20_000);
  assert.deepEqual([rig.audioSinks.length, first.packets], [1, played]);
  first.emit("interrupted", { ended: true });
  rig.wait(100);
  assert.equal(first.closed, true);
  assert.ok(rig.audioSinks[1].packets >= 9 && rig.audioSinks[1].queuedMs() <= 20);
  assert.equal(rig.emitted("audio").length, 1);
});

test("unmuting ends an interruption whose end was never reported", () => {
  const rig = new MediaRig();
  rig.wait(100);
  rig.audioSinks[0].emit("interrupted", { ended: false });
  rig.media.setMuted(false);
  rig.wait(100);
  assert.ok(rig.audioSinks[1].packets > 0);
});

test("a new route or an error reopens the sink, still muted, at most once a second", () => {
  const rig = new MediaRig();
  rig.media.setMuted(true);
  rig.wait(1500);
  rig.audioSinks[0].emit("routeChanged");
  rig.wait(20);
  rig.audioSinks[1].emit("error", { message: "gone" });
  rig.wait(900);
  assert.equal(rig.audioSinks.length, 2);
  rig.wait(200);
  assert.deepEqual(
    rig.audioSinks.map(({ muted, closed }) => [muted, closed]),
    [
      [true, true],
      [true, true],
      [true, false],
    ],
  );
});

test("the picture goes on when sound cannot be opened", () => {
  const rig = new MediaRig({ port: { openAudio: () => assert.fail("busy") } });
  rig.show({ isKey: true });
  assert.deepEqual([rig.emitted("frame").length, rig.emitted("audio").length], [1, 0]);
});

test("the sink gets the AAC-ELD configuration, and each unit once and in order", () => {
  const rig = new MediaRig();
  const [a, b, c] = [1, 2, 3].map((n) => rig.audio.packet(Buffer.of(n), { packetCount: 0 }));
  rig.deliver([a, a, c, b], ENDPOINTS.audioPort);
  rig.clock.advance(5);
  const [{ config, packets, last }] = rig.audioSinks;
  assert.deepEqual([packets, toHex(last.bytes)], [2, "03"]);
  assert.equal(toHex(config.config), "f8e65000");
  assert.equal(toHex(config.cookie), `031800010004134015001800${"00".repeat(8)}0504f8e65000`);
});
