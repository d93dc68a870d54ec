import assert from "node:assert/strict";
import * as fc from "fast-check";
import { presetSize } from "../../src/utils/presets.js";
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
  quick: fc.constantFrom(false, ...Array(24).fill(true)),
});

/** Whether each of two changes on the Mac, a second apart, is shown. */
async function showsChanges(rig) {
  for (let change = 0; change < 2; change++) {
    const { frames } = rig;
    rig.mac.desktop.redraw();
    await rig.clock.run(1000);
    const { state, resizing } = rig.session.snapshot;
    if (rig.frames === frames || state !== "streaming" || resizing) return false;
  }
  return true;
}

/** Once the trouble is over, a live picture of the wanted size must follow. */
async function expectRecovery(rig, steps) {
  const { session, mac, clock } = rig;
  ACTIONS.noLoss(rig);
  session.resume();
  mac.wakeDisplay();
  await clock.run(500);
  let tries = 0;
  while (!(await showsChanges(rig)) && session.snapshot.state !== "failed") {
    assert.ok(++tries < 60, "The picture never came back");
  }

  const { state, displayMode, presetId, remoteWidth } = session.snapshot;
  const actions = steps.map(([, action]) => action);
  // Three mishaps in a row rightly use up the attempts.
  const mishaps = actions.filter((action) => /cut|loss|streamStops/.test(action)).length;
  if (state === "failed") return assert.ok(mishaps >= 3);
  assert.equal(remoteWidth, mac.desktop.display.width);
  if (displayMode === "mirror") return;
  const isPortrait = actions.lastIndexOf("portrait") > actions.lastIndexOf("landscape");
  const { width, scale } = presetSize(presetId, isPortrait ? PORTRAIT : LANDSCAPE);
  assert.deepEqual([remoteWidth, rig.notices], [width * scale, []]);
}

async function play({ faults, steps, quick }) {
  const rig = await virtualSession({ faults, quick });
  await rig.reach("streaming");
  for (const [waitMs, action] of steps) {
    await rig.clock.run(waitMs);
    ACTIONS[action](rig);
  }
  if (rig.session.snapshot.state !== "ended") await expectRecovery(rig, steps);
  await rig.finish();
}

/** Random orders of resize, rotate, suspend, loss, cut and leave, on virtual time. */
export const runInterleavings = (seed, numRuns) =>
  fc.assert(fc.asyncProperty(plans, play), { seed, numRuns });
