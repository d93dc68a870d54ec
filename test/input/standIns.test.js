import assert from "node:assert/strict";
import test from "node:test";
import { IOS_CLAIMS } from "../../src/input/claims.js";
import { DEFAULT_MODIFIER_MAP, PC_KEYBOARD_MAP } from "../../src/input/options.js";
import { listStandIns } from "../../src/input/standIns.js";
import { inputRig } from "../support/inputRig.js";

const ENGAGE = "Control↓ Option↕ Control↑";

test("Control and Option hold Command for as long as both are down", () => {
  const { hands, mac } = inputRig();
  hands.down("control").down("option").tap("tab").chord("shift", "tab").tap("left").tap("escape");
  assert.equal(mac.take(), `${ENGAGE} Command↓ Tab↕ Shift↓ Tab↕ Shift↑ Left↕ Escape↕`);
  hands.up("control").up("option");
  assert.equal(mac.take(), "Command↑");
});

for (const [name, key, fields, sent] of [
  ["Spotlight", "space", {}, "Command↓ Space↕ Command↑"],
  ["Quit, by its label", 0x04, { text: "‡", baseText: "q" }, "Command↓ q↕ Command↑"],
  ["Hide", "h", { text: "˙" }, "Command↓ h↕ Command↑"],
  ["Command-period", ".", {}, "Command↓ .↕ Command↑"],
]) {
  test(`a stand-in sends ${name}`, () => {
    const { hands, mac } = inputRig();
    hands.chord("control option", key, fields);
    assert.equal(mac.take(), `${ENGAGE} ${sent}`);
  });
}

test("stand-ins send a screenshot, Mission Control and Force Quit", () => {
  const { hands, mac } = inputRig();
  hands.chord("shift control option", 0x21, { text: "4", baseText: "'" });
  assert.equal(mac.take(), `Shift↓ ${ENGAGE} Command↓ #21↕ Command↑ Shift↑`);
  hands.chord("control option", "up");
  assert.equal(mac.take(), "Control↓ Option↕ Up↕ Control↑");
  hands.chord("control option", "escape");
  assert.equal(mac.take(), "Control↓ Option↓ Control↑ Command↓ Escape↕ Command↑ Option↑");
});

test("other Control-Option chords arrive as they are from an iPad, and as Command from Android", () => {
  const iPad = inputRig();
  iPad.hands.chord("control option", "c", { text: "ç" });
  assert.equal(iPad.mac.take(), "Control↓ Option↓ #8↕ Option↑ Control↑");
  const android = inputRig({ platform: "android" });
  android.hands.chord("control option", "c");
  assert.equal(android.mac.take(), `${ENGAGE} Command↓ c↕ Command↑`);
});

test("the stand-in can be one right-hand key, or off", () => {
  const right = inputRig({ platform: "android", standInModifier: "rightOption" });
  right.hands.chord("rightOption", "c", { text: "ç", altGraph: true });
  assert.equal(right.mac.take(), "RightCommand↓ c↕ RightCommand↑");
  const off = inputRig({ standInModifier: "off" });
  off.hands.chord("control option", "tab");
  assert.equal(off.mac.take(), "Control↓ Option↓ Tab↕ Option↑ Control↑");
});

test("the toolbar chord works under any settings and in an outage, and its key is not sent", () => {
  const settings = { standInModifier: "off", keyboardMode: "mac", modifierMap: PC_KEYBOARD_MAP };
  const { hands, input, mac } = inputRig(settings);
  let opened = 0;
  input.on("toolbar", () => opened++);
  hands.chord("control option shift", "m");
  assert.doesNotMatch(mac.take(), /#46|M/);
  input.setLive(false);
  hands.chord("control option shift", "m");
  assert.equal(opened, 2);
});

test("Command-period is one plain Escape, however iPadOS reports it", () => {
  const { hands, mac } = inputRig();
  hands.chord("command", ".");
  hands.chord("command", "escape");
  hands.down("command").down(".").down("escape").up("escape").up(".").up("command");
  assert.equal(mac.take(), "Command↕ Escape↕ Command↕ Escape↕ Command↕ Escape↕");
});

test("Command-period follows the label: Shift is needed on a French keyboard and not on others", () => {
  const { hands, mac } = inputRig();
  hands.chord("command shift", 0x36, { text: ".", baseText: ";" });
  assert.equal(mac.take(), "Command↓ Shift↕ Command↑ Escape↕");
  hands.chord("command shift", ".", { text: ">" });
  assert.equal(mac.take(), "Command↓ Shift↓ >↕ Shift↑ Command↑");
});

test("the PC swap exchanges Alt and Windows, and leaves AltGr its characters", () => {
  const { hands, mac } = inputRig({ platform: "android", modifierMap: PC_KEYBOARD_MAP });
  hands.chord("option", "c", { text: "ç" }).chord("command", "left").chord("command", "b");
  assert.equal(mac.take(), "Command↓ c↕ Command↑ Option↓ Left↕ Option↑ Option↓ #11↕ Option↑");
  hands.chord("rightOption", "q", { text: "@", altGraph: true });
  assert.equal(mac.take(), "RightCommand↕ @↕");
});

test("Caps Lock with another job neither locks nor changes case", () => {
  const { hands, input, mac } = inputRig();
  input.configure({ modifierMap: { ...DEFAULT_MODIFIER_MAP, capsLock: "control" } });
  hands.chord("capsLock", "a").tap("b").chord("shift", "c");
  assert.equal(mac.take(), "Control↓ a↕ Control↑ b↕ Shift↓ C↕ Shift↑");
  input.configure({ modifierMap: { ...DEFAULT_MODIFIER_MAP, capsLock: "escape" } });
  hands.tap("capsLock").tap("capsLock").tap("d");
  assert.equal(mac.take(), "Escape↕ Escape↕ d↕");
});

test("changing the key settings releases what was pressed under the old ones", () => {
  const { hands, input, mac } = inputRig();
  hands.down("option");
  input.configure({ naturalScroll: false, modifierMap: { ...DEFAULT_MODIFIER_MAP } });
  assert.equal(mac.take(), "Option↓");
  input.configure({ modifierMap: PC_KEYBOARD_MAP });
  assert.equal(mac.take(), "Option↑");
});

test("the help lists the chosen stand-in, and always a way to the toolbar", () => {
  const keysFor = (label, standInModifier, platform = "ios") =>
    listStandIns(platform, { standInModifier }).find((row) => row.label === label)?.keys;
  assert.deepEqual(keysFor("Spotlight", "controlOption"), ["Control", "Option", "Space"]);
  assert.deepEqual(keysFor("Screenshot", "rightOption"), ["Right Option", "Shift", "3"]);
  assert.equal(keysFor("Command, with any key", "controlOption"), undefined);
  assert.deepEqual(keysFor("Command, with any key", "controlOption", "android"), [
    "Control",
    "Option",
  ]);
  assert.equal(keysFor("Spotlight", "off"), undefined);
  assert.deepEqual(keysFor("Open this app's toolbar", "off"), ["Control", "Option", "Shift", "M"]);
});

test("iOS claims Command-W, Tab, the arrows and Escape, each chord once", () => {
  const claims = IOS_CLAIMS.claims.map(({ input, flags }) => `${input} ${flags.toString(16)}`);
  for (const chord of ["w 100000", ". 100000", "\t 0", "\t c0000", "UIKeyInputEscape 0"]) {
    assert.ok(claims.includes(chord), chord);
  }
  assert.equal(claims.filter((chord) => chord.startsWith("UIKeyInputLeftArrow")).length, 16);
  assert.equal(new Set(claims).size, claims.length);
});
