import assert from "node:assert/strict";
import test from "node:test";
import { inputRig } from "../support/inputRig.js";

const presses = (mac) => mac.keys.filter(({ down }) => down).length;

test("on iPadOS the app repeats the newest key, and ignores the system's repeats", () => {
  const { hands, mac, clock } = inputRig();
  hands.down("j").wait(499);
  assert.equal(presses(mac), 1);
  hands.down("j", { repeat: true }).send({ type: "text", text: "j" }).wait(101);
  assert.equal(mac.take(), "j↓ j↓ j↓ j↓");
  hands.down("k").wait(500).up("k").wait(1000).up("j");
  assert.equal(mac.take(), "k↓ k↕ j↑");
  assert.equal(clock.pendingTimers, 0);
});

test("elsewhere only the system repeats", () => {
  const { hands, mac } = inputRig({ platform: "android" });
  hands.down("j").wait(2000).down("j", { repeat: true }).up("j").down("j", { repeat: true });
  assert.equal(mac.take(), "j↓ j↕");
});

test("a held letter stops repeating when a modifier joins it, but an arrow goes on", () => {
  const { hands, mac } = inputRig();
  hands.down("w").down("command").wait(1000).up("command").up("w");
  assert.equal(mac.take(), "w↓ Command↕ w↑");
  hands.down("left").down("shift").wait(500).up("left").up("shift");
  assert.equal(mac.take(), "Left↓ Shift↓ Left↕ Shift↑");
});

test("a Command chord whose release is swallowed never repeats, and lifts with Command", () => {
  const { hands, mac } = inputRig();
  hands.down("command").down("w").wait(3000).up("command");
  assert.equal(mac.take(), "Command↓ w↕ Command↑");
});

test("a modifier whose release was lost is lifted by the next key or pointer event", () => {
  const { hands, mac } = inputRig();
  hands.down("command").lose("command").tap(",");
  hands.down("shift").lose("shift").point(5, 5);
  assert.equal(mac.take(), "Command↕ ,↕ Shift↕");
});

test("a modifier whose press was never seen is pressed for the key that names it", () => {
  const { hands, mac } = inputRig();
  hands.down("c", { mods: ["command"] }).up("c");
  assert.equal(mac.take(), "Command↓ c↕ Command↑");
});

test("a second press of a held key releases it first", () => {
  const { hands, mac } = inputRig();
  hands.down("a").wait(200).down("a").up("a").up("a");
  assert.equal(mac.take(), "a↕ a↕");
});

for (const [cause, interrupt] of [
  ["focus is lost", ({ hands }) => hands.send({ type: "focus", focused: false })],
  ["the keyboard is detached", ({ hands }) => hands.send({ type: "keyboard", attached: false })],
  ["a sheet opens", ({ input }) => input.releaseAll()],
  ["the link drops", ({ input }) => input.setLive(false)],
  ["the session ends", ({ input }) => input.dispose()],
]) {
  test(`keys, buttons and scrolls are let go when ${cause}`, () => {
    const rig = inputRig();
    const { hands, mac, clock } = rig;
    hands.tap("capsLock").down("shift").down("a").point(9, 9, 1).scroll("began", 0, 5);
    mac.take();
    interrupt(rig);
    assert.equal(mac.take(), "left↑ A↑ Shift↑ CapsLock↑");
    assert.equal(mac.scrolls.at(-1).phase, "cancelled");
    assert.equal(clock.pendingTimers, 0);
  });
}

test("input made during an outage is dropped, even if it is still held afterwards", () => {
  const { hands, input, mac } = inputRig();
  input.setLive(false);
  hands.tap("a").text("b").down("c").point(5, 5, 1).land([1, 1]);
  input.setLive(true);
  hands.point(6, 6, 1).lift().wait(1000).up("c").point(6, 6, 0);
  assert.equal(mac.take(), "");
  hands.click(6, 6);
  assert.equal(mac.take(), "left↕");
});

test("releases that an outage may have swallowed are sent again, and older ones are not", () => {
  const { hands, input, mac } = inputRig();
  hands.tap("x").wait(60_000).chord("command", "s").click(7, 8).wait(5000);
  input.setLive(false);
  hands.wait(60_000);
  mac.take();
  mac.pointers.length = 0;
  input.setLive(true);
  assert.equal(mac.take(), "s↑ Command↑");
  assert.deepEqual(mac.pointers, [{ x: 7, y: 8, buttons: 0, clicks: 1 }]);
});

function pasteRig(options) {
  const pastes = [];
  const beforePaste = () => new Promise((resolve, reject) => pastes.push({ resolve, reject }));
  return { ...inputRig({ beforePaste, ...options }), pastes };
}

test("Command-V and all behind it wait for the clipboard, with moves merged and clicks kept", async () => {
  const { hands, input, mac, clock, pastes } = pasteRig();
  hands.chord("command", "v").point(1, 1).point(2, 2).click(3, 3).tap("return");
  input.tapShortcut({ keys: ["v"], modifiers: ["command"] });
  assert.equal(mac.take(), "Command↓");
  pastes[0].resolve();
  await clock.run(0);
  assert.equal(mac.take(), "v↕ Command↑ left↕ Return↕ Command↓");
  assert.deepEqual(
    mac.pointers.map(({ x }) => x),
    [3, 3, 3],
  );
  pastes[1].reject(new Error("The paste prompt was refused"));
  await clock.run(0);
  assert.equal(mac.take(), "v↕ Command↑");
});

test("a paste is known by its label, or by its position where the label is not Latin", () => {
  const { hands, pastes } = pasteRig();
  hands.tap("v").chord("control", "v").chord("command", 0x19, { text: "k", baseText: "k" });
  assert.equal(pastes.length, 0);
  hands.chord("command", 0x19, { text: "м", baseText: "м" }).chord("command shift", "v");
  assert.equal(pastes.length, 2);
});

test("a paste that is still waiting when the link drops never happens", async () => {
  const { hands, input, mac, clock, pastes } = pasteRig();
  hands.chord("command", "v");
  input.setLive(false);
  assert.equal(mac.take(), "Command↕");
  input.setLive(true);
  pastes[0].resolve();
  await clock.run(0);
  assert.equal(mac.take(), "Command↑");
});
