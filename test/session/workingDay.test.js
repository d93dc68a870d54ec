import assert from "node:assert/strict";
import test from "node:test";
import { scenario } from "../support/virtualSession.js";

const REAL_DELAYS = {
  resizeMs: 2500,
  answerDelayMs: 300,
  extraLayouts: 1,
  displayLingerMs: 45_000,
};
const MONITORS = [
  { id: 1, width: 1440, height: 900, scale: 2 },
  { id: 4, width: 1920, height: 1080, scale: 1 },
];
const COMMAND = { keysym: 0xffeb, keyCode: 55 };

/** A test that begins with a live picture, and must end with one unless the session is over. */
function whileStreaming(name, options, steps) {
  const run = scenario(options, async (rig) => {
    await rig.expectLive();
    rig.states.length = 0;
    rig.states.push("streaming");
    await steps(rig);
    if (rig.session.snapshot.state !== "failed") await rig.expectLive();
  });
  test(name, run);
}

whileStreaming(
  "S1: ten still minutes keep the session, and silence shows within 5 s",
  { faults: { audioIntervalMs: 200 } },
  async ({ clock, mac, session, states, expectLive, reach }) => {
    const pictures = mac.pictures.length;
    await clock.run(600_000);
    assert.deepEqual([states, mac.pictures.length], [["streaming"], pictures]);
    await expectLive();
    const { sink } = session.snapshot;
    mac.setFaults({ silent: true });
    assert.ok((await reach("reconnecting")) <= 5000);
    assert.equal(session.snapshot.sink, sink);
    mac.setFaults({ silent: false });
  },
);

whileStreaming(
  "a stream that stops while TCP lives is restarted without a sign-in",
  { faults: REAL_DELAYS },
  async ({ mac, session, reach }) => {
    mac.stopStream();
    await reach("reconnecting");
    await reach("streaming");
    assert.deepEqual([mac.signIns.length, session.snapshot.reconnects], [1, 1]);
  },
);

whileStreaming(
  "S4: after 10 s in the background the desktop is back within 1 s, with no sign-in",
  { faults: { reportTimeoutMs: 30_000 } },
  async (rig) => {
    rig.session.suspend();
    await rig.clock.run(5000);
    rig.mac.desktop.redraw();
    await rig.clock.run(5000);
    assert.ok(rig.sinks.every(({ closed }) => closed));
    const { frames } = rig;
    rig.session.resume();
    assert.ok(await rig.clock.run(100, () => rig.frames > frames));
    assert.deepEqual(
      [rig.states, rig.mac.offers.length],
      [["streaming", "suspended", "streaming"], 1],
    );
  },
);

for (const displayMode of ["virtual", "mirror"]) {
  whileStreaming(
    `S4: a ${displayMode} stream that ended in the background is restarted after 200 ms`,
    { start: { displayMode } },
    async (rig) => {
      rig.session.suspend();
      await rig.clock.run(10_000);
      const { frames } = rig;
      rig.session.resume();
      assert.ok(await rig.clock.run(300, () => rig.frames > frames));
      assert.equal(rig.mac.signIns.length, 1);
    },
  );
}

whileStreaming(
  "a quick reconnect waits out the Mac's withheld keys",
  { faults: { ...REAL_DELAYS, quickReconnectDelayMs: 15_000 } },
  async ({ mac, reach }) => {
    mac.cutLink();
    await reach("reconnecting");
    await reach("streaming");
    assert.equal(mac.signIns.length, 2);
  },
);

whileStreaming("a bad record is mended by reconnecting", {}, async ({ mac, reach }) => {
  mac.sendBadRecord();
  await reach("reconnecting");
});

whileStreaming("a Mac that stays away fails after three attempts", {}, async (rig) => {
  rig.network.setDown(true);
  await rig.reach("failed");
  assert.equal(rig.session.snapshot.error.message, "Mac not reachable.");
  rig.mac.cutLink();
});

whileStreaming("a session ended on the Mac stays ended", {}, async ({ mac, session, reach }) => {
  mac.endSession();
  await reach("failed");
  assert.deepEqual([session.snapshot.error.code, mac.connections.length], ["endedByMac", 1]);
});

whileStreaming(
  "the lock screen, the login window, a user switch and a dragged file carry on",
  {},
  async ({ mac, states, expectLive }) => {
    for (const event of ["lock", "unlock", "showLoginWindow", "switchUser", "sendDrag"]) {
      mac[event]();
      await expectLive();
    }
    assert.deepEqual(states, ["streaming"]);
  },
);

whileStreaming(
  "a sleeping display is no outage, and a key or a resize wakes it",
  {},
  async ({ mac, clock, session, states, expectLive }) => {
    mac.sleepDisplay();
    await clock.run(120_000);
    for (const down of [true, false]) session.sendKey({ ...COMMAND, down });
    await expectLive();
    mac.sleepDisplay();
    await clock.run(10_000);
    session.setPreset("retina");
    await expectLive();
    assert.deepEqual([states, mac.desktop.display.scale], [["streaming"], 2]);
  },
);

whileStreaming("losing control is shown, and leaves no key down", {}, async (rig) => {
  const { mac, clock, session } = rig;
  session.sendKey({ ...COMMAND, down: true });
  await clock.run(50);
  for (const watchOnly of [true, false]) {
    mac.setFaults({ watchOnly });
    await clock.run(3000);
    assert.equal(session.snapshot.watchOnly, watchOnly);
    for (const down of [true, false]) session.sendKey({ keysym: 97, down });
    await clock.run(50);
  }
  assert.deepEqual([mac.desktop.heldKeys, mac.desktop.text.slice(-1)], [[], "a"]);
});

whileStreaming(
  "S8: changes made during a slow resize collapse into one more request",
  { faults: REAL_DELAYS },
  async ({ mac, clock, session }) => {
    for (const presetId of ["larger", "native", "larger", "retina"]) {
      session.setPreset(presetId);
      await clock.run(600);
    }
    await clock.run(6000);
    assert.deepEqual(
      mac.displayRequests.map(({ pixels }) => pixels.width),
      [1180, 1770, 2360],
    );
  },
);

for (const refusedAs of ["unchanged", "scale1", "swapped", "other", "ignored"]) {
  whileStreaming(
    `a size refused as "${refusedAs}" falls back to Native with a notice`,
    { faults: { refusedAs, refuseSize: ({ pixels }) => pixels.width > 2000 } },
    async ({ mac, clock, session, notices }) => {
      session.setPreset("retina");
      await clock.run(20_000);
      assert.deepEqual([notices, session.snapshot.presetId], [["sizeRefused"], "native"]);
      assert.deepEqual(mac.desktop.display, { width: 1180, height: 820, scale: 1 });
    },
  );
}

whileStreaming(
  "a link lost during a resize is no refusal",
  { faults: REAL_DELAYS },
  async ({ mac, clock, session, notices, reach }) => {
    mac.setFaults({ silent: true });
    session.setPreset("retina");
    await reach("reconnecting");
    mac.setFaults({ silent: false });
    await clock.run(10_000);
    assert.deepEqual([notices, session.snapshot.presetId], [[], "retina"]);
  },
);

whileStreaming(
  "the Mac's own screens are shown one at a time, and no display is asked for",
  { mac: { monitors: MONITORS }, start: { displayMode: "mirror" } },
  async ({ mac, session, expectLive }) => {
    const shown = () => [session.snapshot.displayId, session.snapshot.remoteWidth];
    assert.deepEqual([shown(), session.snapshot.displays.length], [[1, 2880], 2]);
    session.mirror(4);
    await expectLive();
    assert.deepEqual(shown(), [4, 1920]);
    mac.setMonitors([MONITORS[0], { ...MONITORS[1], id: 9 }]);
    await expectLive();
    assert.deepEqual([shown(), mac.displayRequests, mac.signIns.length], [[1, 2880], [], 1]);
  },
);

whileStreaming("the two display modes swap without a sign-in form", {}, async (rig) => {
  rig.session.mirror();
  await rig.expectLive();
  assert.equal(rig.session.snapshot.remoteWidth, 1440);
  rig.session.setPreset("larger");
  await rig.expectLive();
  assert.equal(rig.session.snapshot.remoteWidth, 1770);
});

whileStreaming("mute outlasts a reconnect", {}, async ({ mac, session, sinks, reach, clock }) => {
  session.setMuted(true);
  mac.cutLink();
  await reach("reconnecting");
  await reach("streaming");
  await clock.run(500);
  const speakers = sinks.filter((sink) => "muted" in sink && !sink.closed);
  assert.ok(speakers.every(({ muted, packets }) => muted || packets === 0));
});

test(
  "leaving releases whatever is held",
  scenario({}, async ({ mac, session, clock, reach }) => {
    await reach("streaming");
    session.sendKey({ ...COMMAND, down: true });
    session.sendPointer({ x: 5, y: 500, buttons: 1, clicks: 1 });
    await clock.run(50);
    const held = () => [mac.desktop.heldKeys.length, mac.desktop.heldButtons.length];
    assert.deepEqual(held(), [1, 1]);
    session.end();
    await clock.run(50);
    assert.deepEqual(held(), [0, 0]);
  }),
);
