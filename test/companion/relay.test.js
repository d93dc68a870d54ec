import assert from "node:assert/strict";
import test from "node:test";
import { DEFAULT_SHORTCUTS } from "../../src/input/barKeys.js";
import { Input } from "../../src/input/Input.js";
import { CompanionRelay } from "../../src/session/CompanionRelay.js";
import { companionRig } from "../support/companionRig.js";

async function setUp() {
  const rig = await companionRig();
  const mac = { keys: new Set(), pressed: [], buttons: 0 };
  mac.sendPointer = ({ buttons }) => (mac.buttons = buttons);
  mac.sendKey = ({ down, keysym }) => {
    mac.keys[down ? "add" : "delete"](keysym);
    if (down) mac.pressed.push(keysym);
  };
  const input = new Input({ mac, clock: rig.clock, platform: "ios" });
  input.setView({ width: 800, height: 600, insets: { top: 0, right: 0, bottom: 0, left: 0 } });
  input.setDesktop({ width: 800, height: 600, scale: 1 });
  input.setLive(true);
  new CompanionRelay({ tablet: rig.tablet, input }).setShortcuts(DEFAULT_SHORTCUTS);
  return { ...rig, mac, phone: await rig.pair() };
}

test("the phone is given the tablet's shortcuts, and taps them by id", async () => {
  const { phone, mac, settle } = await setUp();
  assert.deepEqual(phone.messages, [{ type: "shortcuts", shortcuts: DEFAULT_SHORTCUTS }]);
  phone.send({ type: "shortcut", id: DEFAULT_SHORTCUTS.find(({ label }) => label === "Copy").id });
  phone.send({ type: "shortcut", id: "removed" });
  await settle();
  assert.deepEqual([mac.pressed, mac.keys.size], [[0xffeb, 0x63], 0]);
});

test("whatever a lost phone held is released within 3 s", async () => {
  const { phone, mac, network, clock, settle } = await setUp();
  for (let tap = 0; tap < 2; tap++) phone.send({ type: "modifier", name: "shift" });
  const fingers = (x) => [0, 1, 2].map((id) => ({ id, x: x + 40 * id, y: 50 }));
  phone.send({ type: "touch", t: 0, phase: "began", touches: fingers(0) });
  phone.send({ type: "touch", t: 300, phase: "changed", touches: fingers(60) });
  await settle();
  assert.deepEqual([mac.buttons, mac.keys.size], [1, 1]);
  assert.ok(phone.messages.some(({ modifiers }) => modifiers?.shift === "locked"));

  network.setDown(true);
  await clock.run(3000);
  assert.deepEqual([mac.buttons, mac.keys.size], [0, 0]);
});
