import assert from "node:assert/strict";
import test from "node:test";
import { DEFAULT_SHORTCUTS, describeShortcut, NAMED_KEYS } from "../../src/input/barKeys.js";
import { Hands } from "../support/Hands.js";
import { inputRig } from "../support/inputRig.js";

test("a latched modifier applies to the next key only", () => {
  const { hands, input, mac } = inputRig();
  const states = [];
  input.on("modifiers", ({ command }) => states.push(command));
  input.tapModifier("command");
  hands.text("cd");
  assert.equal(mac.take(), "Command↓ c↕ Command↑ d↕");
  assert.deepEqual(states, ["latched", "off"]);
});

test("a double tap locks a modifier down until the next tap, and a slow second tap unlatches", () => {
  const { hands, input, mac } = inputRig();
  input.tapModifier("command");
  hands.wait(200);
  input.tapModifier("command");
  input.tapKey("tab");
  input.tapKey("tab");
  assert.equal(input.modifiers.command, "locked");
  input.tapModifier("command");
  assert.equal(mac.take(), "Command↓ Tab↕ Tab↕ Command↑");

  input.tapModifier("shift");
  hands.wait(1000);
  input.tapModifier("shift");
  assert.equal(input.modifiers.shift, "off");
});

test("hardware keys neither take nor clear sticky modifiers", () => {
  const { hands, input, mac } = inputRig();
  input.tapModifier("command");
  input.tapModifier("control");
  input.tapModifier("control");
  hands.tap("q");
  assert.equal(mac.take(), "Control↕ q↕");
  assert.deepEqual(input.modifiers, {
    command: "latched",
    control: "locked",
    option: "off",
    shift: "off",
  });
});

test("sticky Shift and Option reach letters, digits and named keys", () => {
  const { hands, input, mac } = inputRig();
  for (const [modifier, text, sent] of [
    ["shift", "é", "Shift↓ É↕ Shift↑"],
    ["shift", "1", "Shift↓ #18↕ Shift↑"],
    ["option", "b", "Option↓ #11↕ Option↑"],
    ["option", "\b", "Option↓ Delete↕ Option↑"],
    ["command", "Z", "Command↓ Shift↓ Z↕ Shift↑ Command↑"],
  ]) {
    input.tapModifier(modifier);
    hands.text(text);
    assert.equal(mac.take(), sent);
  }
});

test("a latched modifier lasts through a whole drag", () => {
  const { hands, input, mac } = inputRig();
  input.tapModifier("option");
  hands.point(5, 5).point(5, 5, 1).point(90, 90, 1);
  assert.equal(mac.take(), "Option↓ left↓");
  hands.point(90, 90);
  assert.equal(mac.take(), "left↑ Option↑");
  assert.equal(input.modifiers.option, "off");
});

test("text is typed by code point, with its line ends as Return and no other control character", () => {
  const { hands, mac } = inputRig();
  hands.text("a 😀\r\n\t\0\x1b中");
  assert.equal(mac.take(), "a↕ Space↕ 😀↕ Return↕ Tab↕ 中↕");
});

test("a composition is shown and not sent, unless Command is waiting for its letter", () => {
  const { hands, input, mac } = inputRig({ platform: "android" });
  const shown = [];
  input.on("composition", (text) => shown.push(text));
  const compose = (text) => hands.send({ type: "composition", text });
  compose("n");
  compose("");
  input.tapModifier("command");
  compose("a");
  compose("ab").text("ab");
  assert.equal(mac.take(), "Command↓ a↕ Command↑ b↕");
  assert.deepEqual(shown, ["n", "", "", "b"]);
});

test("a shortcut adds the latched modifiers to its own, and taps its keys in turn", () => {
  const { input, mac } = inputRig();
  input.tapModifier("shift");
  input.tapShortcut({ keys: ["z"], modifiers: ["command"] });
  assert.equal(mac.take(), "Shift↓ Command↓ Z↕ Command↑ Shift↑");
  input.tapShortcut({ keys: ["X", "s"], modifiers: ["control"] });
  assert.equal(mac.take(), "Control↓ x↕ s↕ Control↑");
});

test("every named key and default shortcut sends something, and an unknown name nothing", () => {
  const { input, mac } = inputRig();
  for (const key of Object.keys(NAMED_KEYS)) {
    input.tapKey(key);
    assert.match(mac.take(), /↕/, key);
  }
  for (const shortcut of DEFAULT_SHORTCUTS) {
    input.tapShortcut(shortcut);
    assert.match(mac.take(), /↕.*↑$/, shortcut.label);
  }
  input.tapKey("constructor");
  input.tapModifier("constructor");
  assert.equal(mac.take(), "");
});

test("a shortcut is described in the order of a Mac menu", () => {
  assert.equal(describeShortcut({ keys: ["z"], modifiers: ["command", "shift"] }), "⇧⌘Z");
  assert.equal(describeShortcut({ keys: ["escape"], modifiers: ["command", "option"] }), "⌥⌘Esc");
});

test("a phone has its own sticky modifiers and clicks, moves the same cursor, and cannot zoom", () => {
  const { input, mac, clock } = inputRig();
  const remote = input.openRemote();
  const phone = new Hands(remote, clock);
  const felt = [];
  input.on("click", () => felt.push("tablet"));
  remote.on("click", () => felt.push("phone"));

  remote.tapModifier("command");
  assert.equal(input.modifiers.command, "off");
  phone
    .text("c")
    .land([50, 50])
    .slide([[20, 0]])
    .lift()
    .fingerTap();
  phone
    .land([100, 100], [140, 100])
    .slide(
      [
        [-50, 0],
        [50, 0],
      ],
      5,
    )
    .lift();
  assert.equal(mac.take(), "Command↓ c↕ Command↑ left↕");
  assert.deepEqual(input.cursor, { x: 630, y: 400 });
  assert.deepEqual(felt, ["phone"]);
  assert.equal(input.viewport.zoom, 1);
});

test("closing a phone releases what it alone held, and nothing more gets through", () => {
  const { hands, input, mac, clock } = inputRig();
  const remote = input.openRemote();
  const phone = new Hands(remote, clock);
  hands.down("shift");
  for (const name of ["shift", "shift", "command", "command"]) remote.tapModifier(name);
  phone.land([10, 10], [40, 10], [70, 10]).slide([[20, 0]]);
  assert.equal(mac.take(), "Shift↓ Command↓ left↓");
  remote.close();
  phone.text("x");
  assert.equal(mac.take(), "left↑ Command↑");
});
