import assert from "node:assert/strict";
import test from "node:test";
import { hex } from "../../tools/practice-mac/wire/bytes.js";
import { scenario } from "../support/virtualSession.js";

const SLOW = { resizeMs: 500, answerDelayMs: 300 };

for (const [moment, hasCome] of [
  ["before the offer", (mac, round) => mac.displayRequests.length === round],
  ["with the offer out", (mac, round) => mac.offers.length === round],
]) {
  for (const [name, round] of [
    ["a first connection", 1],
    ["a resize", 2],
  ]) {
    const reachMoment = async ({ session, mac, clock, expectLive }) => {
      if (round === 2) {
        await expectLive();
        session.setPreset("larger");
      }
      assert.ok(await clock.run(5000, () => hasCome(mac, round)));
    };

    test(
      `${name} outlasts an app switch ${moment}`,
      scenario({ faults: SLOW }, async (rig) => {
        await reachMoment(rig);
        rig.session.suspend();
        await rig.clock.run(10_000);
        const { frames } = rig;
        rig.session.resume();
        assert.ok(await rig.clock.run(1500, () => rig.frames > frames), "No picture came");
        await rig.expectLive();
        assert.equal(rig.mac.signIns.length, 1);
      }),
    );

    test(
      `${name} wakes a display that falls asleep ${moment}`,
      scenario({ faults: SLOW }, async (rig) => {
        await reachMoment(rig);
        const { frames } = rig;
        rig.mac.sleepDisplay();
        assert.ok(await rig.clock.run(3000, () => rig.frames > frames), "No picture came");
        await rig.expectLive();
      }),
    );
  }
}

test(
  "a stream is withdrawn even from a Mac that ignored a resize",
  scenario(
    {
      faults: {
        refusedAs: "ignored",
        refuseSize: ({ pixels }) => pixels.width > 2000,
        reportTimeoutMs: 30_000,
      },
    },
    async ({ session, mac, reach, expectLive }) => {
      await expectLive();
      const [viewer] = mac.viewers;
      session.setPreset("retina");
      await reach("reconnecting");
      await expectLive();
      assert.ok(!viewer.lists(1010));
    },
  ),
);

test(
  "a stream is withdrawn after a bad record",
  scenario({}, async ({ mac, reach, expectLive }) => {
    await expectLive();
    const [viewer] = mac.viewers;
    mac.sendBadRecord();
    await reach("reconnecting");
    await expectLive();
    assert.ok(!viewer.lists(1010));
  }),
);

test(
  "a bad record in place of the answer is mended by reconnecting",
  scenario({ faults: SLOW }, async ({ session, mac, clock, reach, expectLive }) => {
    await expectLive();
    const [viewer] = mac.viewers;
    session.setPreset("larger");
    await clock.run(5000, () => mac.offers.length === 2);
    mac.sendBadRecord();
    await reach("reconnecting");
    await expectLive();
    assert.ok(viewer.lists(1010), "The stream was touched with an offer out");
    assert.equal(session.snapshot.remoteWidth, 1770);
  }),
);

test(
  "ending from the news of a failure still waits until the Mac has been left",
  scenario({}, async ({ session, mac, clock, network, expectLive }) => {
    await expectLive();
    const ownSockets = () => network.datagramPorts.size;
    const whileStreaming = ownSockets();
    let onceLeft = null;
    session.once("change", () => session.end().then(() => (onceLeft = ownSockets())));
    mac.endSession();
    await clock.run(3000);
    assert.equal(onceLeft, whileStreaming - 2);
  }),
);

test(
  "a session ended by a listener as input stops stays ended",
  scenario({}, async ({ session, mac, clock, expectLive }) => {
    await expectLive();
    session.on("live", (live) => live || session.end());
    mac.cutLink();
    await clock.run(10_000);
    assert.deepEqual([session.snapshot.state, mac.signIns.length], ["ended", 1]);
  }),
);

test(
  "a sign-in's time limit does not run in the background",
  scenario({ faults: { loginChoice: "pending" } }, async ({ session, mac, clock, expectLive }) => {
    await clock.run(5000);
    session.suspend();
    await clock.run(90_000);
    mac.answerRequest(true);
    session.resume();
    await expectLive();
  }),
);

test(
  "a button released while a new display ignores the pointer does not stay down",
  scenario({ faults: SLOW }, async ({ session, mac, clock, expectLive }) => {
    await expectLive();
    mac.setFaults({ pointerDeafMs: 1000 });
    session.sendPointer({ x: 5, y: 500, buttons: 1, clicks: 1 });
    session.setPreset("larger");
    await clock.run(5000, () => mac.offers.length === 2);
    assert.deepEqual(mac.desktop.heldButtons, ["left"]);
    session.sendPointer({ x: 5, y: 500, buttons: 0, clicks: 1 });
    await clock.run(1500);
    assert.deepEqual(mac.desktop.heldButtons, []);
  }),
);

test(
  "a Mac that loses the first key still gets the first letter",
  scenario({ faults: { loseFirstKey: true } }, async ({ session, mac, clock, reach }) => {
    await reach("streaming");
    for (const down of [true, false]) session.sendKey({ keysym: 97, down });
    await clock.run(50);
    assert.deepEqual([mac.desktop.text, mac.desktop.heldKeys], ["a", []]);
  }),
);

test(
  "a refused offer is followed by the next format, after a restart",
  scenario(
    { faults: { ...SLOW, refuseOffer: ({ video }) => video.mode === 7 } },
    async ({ mac, expectLive }) => {
      await expectLive();
      assert.deepEqual(
        mac.offers.map(({ video }) => video.mode),
        [7, 7, 9],
      );
    },
  ),
);

test(
  "a resize is shown as under way until the newest size has a picture",
  scenario({ faults: { ...SLOW, packetsLeadMs: 100 } }, async ({ session, clock, expectLive }) => {
    await expectLive();
    for (const presetId of ["larger", "retina"]) {
      session.setPreset(presetId);
      await clock.run(450);
    }
    assert.ok(await clock.run(5000, () => !session.snapshot.resizing));
    assert.equal(session.snapshot.remoteWidth, 2360);
  }),
);

test(
  "a cursor shape that will not inflate is skipped",
  scenario({}, async ({ session, mac, expectLive }) => {
    await expectLive();
    const shapes = [];
    session.on("cursor", (shape) => shapes.push(shape));
    mac.sendMessage(hex("00000001 00000000 00020002 00000450 00000009 00000003 616263"));
    await expectLive();
    assert.deepEqual([shapes, mac.signIns.length], [[], 1]);
  }),
);
