import assert from "node:assert/strict";
import test from "node:test";
import { KEYS } from "../../src/input/keyboard/keyTable.js";
import { inputRig } from "../support/inputRig.js";

const key = (text, baseText = text, more) => ({ text, baseText, ...more });

test("printing keys go as their character, and other keys by position", () => {
  const { hands, mac } = inputRig();
  hands.tap("a").tap(0x1c, key("z")).tap(0x33, key("ж")).tap("return").tap("space");
  assert.equal(mac.take(), "a↕ z↕ ж↕ Return↕ Space↕");
  assert.equal(mac.keys[4].keysym, 0x01000436);
  assert.equal(mac.keys[6].keysym, 0xff0d);
});

test("each modifier keeps its side, and Option is not X11's Alt", () => {
  const { hands, mac } = inputRig();
  for (let usage = 0xe0; usage <= 0xe7; usage++) hands.tap(usage);
  assert.equal(
    mac.take(),
    "Control↕ Shift↕ Option↕ Command↕ RightControl↕ RightShift↕ RightOption↕ RightCommand↕",
  );
  assert.deepEqual(
    mac.keys.filter(({ down }) => down).map(({ keysym }) => keysym),
    [0xffe3, 0xffe1, 0xffe7, 0xffeb, 0xffe4, 0xffe2, 0xffe8, 0xffec],
  );
});

test("one Shift stays down when the other is released", () => {
  const { hands, mac } = inputRig();
  hands.down("shift").down("rightShift").up("shift").tap("a").up("rightShift");
  assert.equal(mac.take(), "Shift↓ RightShift↓ Shift↑ A↕ RightShift↑");
});

test("function, navigation, keypad and Japanese keys have the Mac's key codes", () => {
  const { hands, mac } = inputRig();
  const expected = [
    [0x3a, 122, 0xffbe],
    [0x45, 111, 0xffc9],
    [0x68, 105, 0xffca],
    [0x6f, 90, 0xffd1],
    [0x46, 105, 0xffca],
    [0x4a, 115, 0xff50],
    [0x4c, 117, 0xffff],
    [0x58, 76, 0xff8d],
    [0x59, 83, 0xffb1],
    [0x61, 92, 0xffb9],
    [0x62, 82, 0xffb0],
    [0x90, 104, 0],
    [0x91, 102, 0],
  ];
  for (const [usage] of expected) hands.tap(usage);
  assert.deepEqual(
    mac.keys.filter(({ down }) => down).map(({ keyCode, keysym }) => [keyCode, keysym]),
    expected.map(([, ...sent]) => sent),
  );
  assert.equal(mac.keys.at(-1).keyboard, "jis");
});

test("no two keys of the main block share a key code", () => {
  const usages = Array.from({ length: 0x39 - 0x04 }, (_, i) => 0x04 + i).filter((u) => u !== 0x32);
  assert.equal(new Set(usages.map((usage) => KEYS.get(usage).keyCode)).size, usages.length);
});

test("a key that is unknown and prints nothing is ignored", () => {
  const { hands, mac } = inputRig();
  hands.tap(669);
  assert.equal(mac.take(), "");
});

test("Option is lifted for a character that it chose, and is back for the next shortcut", () => {
  const { hands, mac } = inputRig();
  hands.down("option").tap(0x0f, key("@", "l")).tap("left").up("option");
  assert.equal(mac.take(), "Option↕ @↕ Option↓ Left↕ Option↑");
});

test("Option with a key that it leaves unchanged goes by position, so the Mac keeps the Option", () => {
  const { hands, input, mac } = inputRig({ platform: "android" });
  hands.chord("option", "b");
  assert.equal(mac.take(), "Option↓ #11↕ Option↑");
  input.setMacKeyboard({ layoutName: "com.apple.keylayout.US" });
  hands.chord("option", 0x14, key("a"));
  assert.equal(mac.take(), "Option↓ #0↕ Option↑");
  input.setMacKeyboard({ layoutName: "com.apple.keylayout.French" });
  hands.chord("option", "a");
  assert.equal(mac.take(), "Option↓ #12↕ Option↑");
});

test("shortcuts use the label, a capital only under Shift, and the position for other scripts", () => {
  const { hands, mac } = inputRig();
  hands.tap("capsLock").chord("command", "z").tap("capsLock");
  assert.equal(mac.take(), "CapsLock↓ Command↓ z↕ Command↑ CapsLock↑");
  hands.chord("command shift", "z");
  assert.equal(mac.take(), "Command↓ Shift↓ Z↕ Shift↑ Command↑");
  hands.chord("command option", 0x0c, key("^", "i"));
  assert.equal(mac.take(), "Command↓ Option↓ i↕ Option↑ Command↑");
  hands.chord("control", 0x06, key("\x03", "с"));
  assert.equal(mac.take(), "Control↓ #8↕ Control↑");
  hands.chord("command shift", "[", { text: "{" });
  assert.equal(mac.take(), "Command↓ Shift↓ {↕ Shift↑ Command↑");
});

for (const [how, dead, next, expected] of [
  ["flagged, with its accent", key("´", "´", { dead: true }), key("e"), "é↕"],
  ["as a combining mark", key("\u0301"), key("E", "e"), "É↕"],
  ["with only its label", key("", "´"), key("a"), "á↕"],
  ["as its bare accent", key("´"), key("o"), "ó↕"],
  ["when the system has joined the two", key("", ""), key("é", "e"), "é↕"],
  ["before a letter that takes no accent", key("", "´"), key("x"), "´↕ x↕"],
  ["by position when nothing names the accent", key("", ""), key("e"), "#24↕ #14↕"],
]) {
  test(`a dead key composes ${how}`, () => {
    const { hands, mac } = inputRig();
    hands.tap(0x2e, dead);
    assert.equal(mac.take(), "");
    hands.tap(0x08, next);
    assert.equal(mac.take(), expected);
  });
}

test("a waiting accent is typed by Space or an arrow, and dropped by Delete, a click or lost focus", () => {
  const { hands, mac } = inputRig();
  const dead = () => hands.tap(0x35, key("^"));
  dead().tap("space");
  dead().tap("left");
  assert.equal(mac.take(), "^↕ ^↕ Left↕");
  dead().tap("delete").tap("e");
  dead().send({ type: "focus", focused: false }).tap("e");
  assert.equal(mac.take(), "e↕ e↕");
  dead().click(10, 10).tap("e");
  assert.equal(mac.take(), "left↕ e↕");
});

test("accents that are plain characters on their keyboards are typed at once", () => {
  const { hands, mac } = inputRig();
  hands.tap(0x35, key("`")).tap(0x23, key("^", "6")).tap(0x2e, key("^")).tap("'");
  assert.equal(mac.take(), "`↕ ^↕ ^↕ '↕");
});

test("a password field gets ASCII by keysym and anything else by position", () => {
  const { hands, input, mac } = inputRig();
  input.setMacKeyboard({ secureInput: true });
  hands.tap(0x1c, key("z")).tap(0x2f, key("ü")).tap(0x2e, key("", "´")).tap("e");
  hands.chord("option", 0x08, key("€", "e", { dead: false }));
  assert.equal(mac.take(), "z↕ #33↕ #24↕ #14↕ Option↓ #14↕ Option↑");
});

test("with the Mac's layout every key goes by position, dead keys and Option included", () => {
  const { hands, mac } = inputRig({ keyboardMode: "mac" });
  hands.tap(0x1c, key("z")).tap(0x2e, key("", "´")).chord("option", 0x0f, key("@", "l"));
  assert.equal(mac.take(), "#16↕ #24↕ Option↓ #37↕ Option↑");
});

test("the two ISO corner keys keep their places, whichever usages the keyboard gives them", () => {
  for (const [topLeft, besideShift] of [
    [0x35, 0x64],
    [0x64, 0x35],
  ]) {
    const { hands, mac } = inputRig({ keyboardMode: "mac" });
    hands.tap(topLeft, key("§")).tap(besideShift, key("`"));
    assert.equal(mac.take(), "#10↕ #50↕");
    assert.equal(mac.keys.at(-1).keyboard, "iso");
  }
});

test("a key reported as text too is typed once, in either order, but fast doubles stay double", () => {
  const { hands, mac } = inputRig();
  const text = (char) => hands.send({ type: "text", text: char });
  hands.down("l");
  text("L").up("l").wait(20).down("l");
  text("l").up("l").wait(200);
  text("s").tap("s");
  hands.down("return");
  text("\n").up("return");
  assert.equal(mac.take(), "l↕ l↕ s↕ Return↕");
  hands.tap("a").text("a");
  assert.equal(mac.take(), "a↕ a↕");
});

test("shortcut letters are found on layouts of which nothing else is known", () => {
  const { hands, input, mac } = inputRig({ platform: "android" });
  for (const [name, keyCode] of [
    ["SwissFrench", 16],
    ["Belgian", 13],
    ["Czech-QWERTY", 6],
    ["Dvorak", 44],
    ["Unheard-of", 6],
  ]) {
    input.setMacKeyboard({ layoutName: `com.apple.keylayout.${name}` });
    hands.chord("option", "z");
    assert.equal(mac.take(), `Option↓ #${keyCode}↕ Option↑`, name);
  }
});

test("a Mac set to another script has no Latin keysyms, so its shortcuts go by position", () => {
  const { hands, input, mac } = inputRig();
  input.setMacKeyboard({ layoutName: "com.apple.keylayout.RussianWin" });
  hands.chord("command", "c").chord("command", 0x14, key("a"));
  assert.equal(mac.take(), "Command↓ #8↕ Command↑ Command↓ #0↕ Command↑");
});

test("a password field never gets another character for one that the Mac's layout lacks", () => {
  const { hands, input, mac } = inputRig({ platform: "android" });
  input.setMacKeyboard({ secureInput: true, layoutName: "com.apple.keylayout.ABC" });
  hands.tap(0x33, key("ł")).tap(0x21, key("₹")).tap(0x04, key("ф"));
  input.setMacKeyboard({ layoutName: "com.apple.keylayout.Swedish" });
  hands.chord("rightOption", 0x08, key("€", "e", { altGraph: true }));
  assert.equal(mac.take(), "ł↕ ₹↕ #0↕ RightOption↕ €↕");
});
