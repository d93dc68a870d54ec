import assert from "node:assert/strict";
import * as fc from "fast-check";
import { LANDSCAPE, virtualSession } from "./virtualSession.js";

const PORTRAIT = { width: LANDSCAPE.height, height: LANDSCAPE.width };

const ACTIONS = {
  native: ({ session }) => session.setPreset("native"),
  larger: ({ session }) => session.setPreset("larger"),
  retina: ({ session }) => session.setPreset("retina"),
  mirror: ({ session }) => session.mirror(),
  portrait: ({ session }) => session.setView(PORTRAIT),
  landscape: ({ session }) => session.setView(LANDSCAPE),
  suspend: ({ session }) => session.suspend(),
  resume: ({ session }) => session.resume(),
  longSleep: ({ session, clock }) => [session.suspend(), clock.sleep(60_000), session.resume()],
  loss: ({ mac }) => [mac.setFaults({ loss: 0.3 }), mac.desktop.redraw()],
  noLoss: ({ mac }) => mac.setFaults({ loss: 0 }),
  cut: ({ mac }) => mac.cutLink(),
  streamStops: ({ mac }) => mac.stopStream(),
  displaySleeps: ({ mac }) => mac.stream && mac.sleepDisplay(),
  leave: ({ session }) => void session.end(),
};

const plans = fc.record({
  faults: fc.record({
    resizeMs: fc.constantFrom(0, 300, 2500),
    answerDelayMs: fc.constantFrom(0, 50, 900),
    packetsLeadMs: fc.constantFrom(0, 100),
    extraLayouts: fc.nat(2),
    portsFirst: fc.boolean(),
    duplicateAnswer: fc.boolean(),
    audioIntervalMs: fc.constant(150),
  }),
  steps: fc.array(
    fc.tuple(fc.constantFrom(0, 1, 20, 402, 700, 3100), fc.constantFrom(...Object.keys(ACTIONS))),
    { minLength: 2, maxLength: 10 },
  ),
});

async function showsChanges(rig) {
  const { frames, session } = rig;
  rig.mac.desktop.redraw();
  await rig.clock.run(1000);
  return (
    rig.frames > frames && session.snapshot.state === "streaming" && !session.snapshot.resizing
  );
}

async function play({ faults, steps }) {
  const rig = await virtualSession({ faults });
  const { session, mac, clock } = rig;
  await rig.reach("streaming");
  for (const [waitMs, action] of steps) {
    await clock.run(waitMs);
    ACTIONS[action](rig);
  }
  if (session.snapshot.state !== "ended") {
    // Once the trouble is over, a live picture of the wanted size must follow.
    ACTIONS.noLoss(rig);
    session.resume();
    mac.wakeDisplay();
    await clock.run(500);
    for (let second = 0; second < 60 && !(await showsChanges(rig)); second++);
    // Three cuts in a row rightly use up the attempts.
    if (session.snapshot.state === "failed") {
      assert.ok(steps.filter(([, action]) => /cut|loss|streamStops/.test(action)).length >= 3);
    } else {
      await rig.expectLive();
    }
  }
  await rig.finish();
}

/** Random orders of resize, rotate, suspend, loss, cut and leave, on virtual time. */
export const runInterleavings = (seed, numRuns) =>
  fc.assert(fc.asyncProperty(plans, play), { seed, numRuns });
