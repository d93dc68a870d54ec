import assert from "node:assert/strict";
import test from "node:test";
import { KEYS } from "../../src/input/keyboard/keyTable.js";
import { createAndroidSource } from "../../src/input/sources/android.js";
import { USAGE_OF_SCAN_CODE } from "../../src/input/sources/androidKeys.js";
import { inputRig, total } from "../support/inputRig.js";

const [DOWN, UP, MOVE, CANCEL, HOVER, SCROLL, EXIT, BUTTON_PRESS] = [0, 1, 2, 3, 7, 8, 10, 11];
const [KEYBOARD, MOUSE] = [0x101, 0x2002];
const [FINGER, STYLUS, MOUSE_TOOL] = [1, 2, 3];
const [RIGHT_ALT, META, CONTROL] = [0x22, 0x30000, 0x3000];
const COMBINING = 1 << 31;

function tablet(settings) {
  const rig = inputRig({ platform: "android", ...settings });
  const feed = createAndroidSource((event) => rig.input.handle(event));
  const raw = (kind, fields) => feed({ kind, t: rig.clock.now(), metaState: 0, ...fields });
  const key = (action, keyCode, scanCode, { text = "\0", base = text, ...fields } = {}) => {
    const chars = { unicode: text.codePointAt(0), baseUnicode: base.codePointAt(0) };
    raw("key", {
      action,
      keyCode,
      scanCode,
      repeatCount: 0,
      source: KEYBOARD,
      ...chars,
      ...fields,
    });
  };
  const tap = (...args) => [DOWN, UP].forEach((action) => key(action, ...args));
  const motion = (action, x, y, fields) =>
    raw("motion", { action, x, y, source: MOUSE, toolType: MOUSE_TOOL, buttonState: 0, ...fields });
  return { ...rig, raw, key, tap, motion };
}

test("scan codes reach the Mac's key codes at the ends of every run in the table", () => {
  const expected = { 30: 0, 50: 46, 44: 6, 2: 18, 11: 29, 28: 36, 43: 42, 39: 41, 41: 50, 58: 57 };
  Object.assign(expected, { 59: 122, 88: 111, 111: 117, 103: 126, 96: 76, 82: 82, 83: 65, 86: 50 });
  Object.assign(expected, { 117: 81, 190: 90, 89: 94, 124: 93, 122: 104, 123: 102, 126: 54 });
  for (const [scanCode, keyCode] of Object.entries(expected)) {
    assert.equal(KEYS.get(USAGE_OF_SCAN_CODE.get(Number(scanCode))).keyCode, keyCode, scanCode);
  }
});

test("Meta is Command, AltGr chooses characters, and Alt without one is Option", () => {
  const { mac, key, tap } = tablet();
  key(DOWN, 117, 125, { metaState: META });
  tap(31, 46, { text: "c", metaState: META });
  key(UP, 117, 125);
  assert.equal(mac.take(), "Command↓ c↕ Command↑");
  key(DOWN, 58, 100, { metaState: RIGHT_ALT });
  tap(45, 16, { text: "@", base: "q", metaState: RIGHT_ALT });
  tap(42, 49, { base: "n", metaState: RIGHT_ALT });
  key(UP, 58, 100);
  assert.equal(mac.take(), "RightOption↕ @↕ RightOption↓ #45↕ RightOption↑");
});

test("the combining bit marks a dead key", () => {
  const { mac, tap } = tablet();
  tap(70, 13, { unicode: COMBINING | 0xb4, baseUnicode: COMBINING | 0xb4 });
  tap(33, 18, { text: "e" });
  tap(68, 41, { unicode: COMBINING | 0x2c6, baseUnicode: COMBINING | 0x2c6 });
  tap(62, 57, { text: " " });
  tap(68, 41, { text: "^" });
  assert.equal(mac.take(), "é↕ ^↕ ^↕");
});

test("a keyboard's Back is Escape, and a key remapped in Android keeps its new meaning", () => {
  const { mac, key, tap } = tablet();
  tap(4, 158);
  key(DOWN, 113, 58, { metaState: CONTROL });
  key(UP, 113, 58);
  assert.equal(mac.take(), "Escape↕ Control↕");
});

test("the system's repeats are passed on", () => {
  const { mac, key } = tablet();
  key(DOWN, 21, 105);
  key(DOWN, 21, 105, { repeatCount: 1 });
  key(UP, 21, 105);
  assert.equal(mac.take(), "Left↓ Left↕");
});

test("key events from a software keyboard take the sticky modifiers", () => {
  const { mac, input, tap } = tablet();
  input.tapModifier("option");
  tap(67, 0);
  tap(59, 0);
  tap(29, 0, { text: "A", base: "a", metaState: 1 });
  assert.equal(mac.take(), "Option↓ Delete↕ Option↑ A↕");
});

test("a right click is sent once, whether it raises Back before, after or instead", () => {
  const back = ({ key }, action) => key(action, 4, 0, { source: MOUSE });
  const click = ({ motion }) => {
    motion(EXIT, 0, 0);
    motion(DOWN, 30, 40, { buttonState: 2 });
    motion(BUTTON_PRESS, 30, 40, { buttonState: 2 });
    motion(UP, 30, 40);
  };
  for (const report of [
    (rig) => (back(rig, DOWN), click(rig), back(rig, UP)),
    (rig) => (click(rig), back(rig, DOWN), back(rig, UP)),
    (rig) => (back(rig, DOWN), back(rig, UP)),
  ]) {
    const rig = tablet();
    rig.motion(HOVER, 30, 40);
    report(rig);
    assert.equal(rig.mac.take(), "right↕");
    assert.ok(rig.mac.pointers.every(({ x }) => x === 30));
  }
});

test("a touchpad contact without a button is a click if it stays, and a scroll if it moves", () => {
  const { mac, input, clock, motion } = tablet();
  motion(DOWN, 30, 40, { toolType: FINGER });
  motion(UP, 31, 40, { toolType: FINGER });
  assert.equal(mac.take(), "left↕");
  for (const classification of [0, 3]) {
    const pad = { toolType: FINGER, classification };
    motion(DOWN, 30, 40, pad);
    for (let y = 38; y >= 10; y -= 2) {
      clock.advance(16);
      motion(MOVE, 30, y, pad);
    }
    motion(UP, 30, 10, pad);
    assert.equal(total(mac.scrolls.splice(0), "dy"), -30);
  }
  assert.equal(mac.take(), "");
  assert.deepEqual(input.cursor, { x: 30, y: 40 });
});

test("a touchpad's pinch magnifies, and its many-finger swipe does nothing", () => {
  const { mac, motion } = tablet();
  for (const classification of [5, 4]) {
    motion(DOWN, 30, 40, { classification });
    motion(MOVE, 90, 40, { classification, pinchScale: 1.25 });
    motion(UP, 90, 40, { classification });
  }
  assert.deepEqual(
    mac.magnifies.map(({ change, phase }) => [change, phase]),
    [
      [0, "began"],
      [0.25, "changed"],
      [0, "ended"],
    ],
  );
  assert.deepEqual([mac.pointers.filter(({ buttons }) => buttons), mac.scrolls], [[], []]);
});

test("whole wheel steps are notches, and fractions are precise", () => {
  const { mac, motion } = tablet();
  motion(SCROLL, 0, 0, { scrollX: 0, scrollY: -2 });
  motion(SCROLL, 0, 0, { scrollX: 0.1, scrollY: 0 });
  assert.deepEqual(
    mac.scrolls.map(({ dx, dy, wheel }) => [dx, dy, wheel]),
    [
      [0, -30, true],
      [0, -30, true],
      [-3, 0, false],
    ],
  );
});

test("a stylus drags, right-clicks with its barrel button, and lets go on a cancel", () => {
  const { mac, motion } = tablet();
  const pen = { toolType: STYLUS };
  motion(DOWN, 30, 40, pen);
  motion(MOVE, 60, 40, pen);
  motion(CANCEL, 0, 0, pen);
  assert.deepEqual(mac.pointers.at(-1), { x: 60, y: 40, buttons: 0, clicks: 1 });
  motion(DOWN, 30, 40, { ...pen, buttonState: 0x20 });
  motion(UP, 30, 40, { ...pen, buttonState: 0x20 });
  assert.equal(mac.take(), "left↕ right↕");
});

test("the circumflex key keeps its place left of 1, although Android names it otherwise", () => {
  const { mac, tap } = tablet({ keyboardMode: "mac" });
  tap(68, 41, { unicode: COMBINING | 0x2c6, baseUnicode: COMBINING | 0x2c6 });
  assert.equal(mac.take(), "#10↕");
});

/** A software keyboard that has typed this into a field whose caret began at 1. */
function typedInto(text) {
  const rig = tablet();
  rig.raw("field", { caret: 1 });
  rig.raw("commit", { text });
  rig.mac.take();
  return rig;
}

test("a correction deletes back to the first difference, and types the rest again", () => {
  const { mac, raw } = typedInto("a teh ");
  raw("replace", { start: 3, end: 6, text: "the" });
  assert.equal(mac.take(), "Delete↕ Delete↕ Delete↕ h↕ e↕ Space↕");
  raw("replace", { start: 7, end: 7, text: "x" });
  assert.equal(mac.take(), "x↕");
});

test("a correction of what is being composed sends only the result", () => {
  const { mac, raw } = typedInto("a ");
  raw("compose", { text: "teh" });
  raw("replace", { start: 3, end: 6, text: "the" });
  raw("finish");
  assert.equal(mac.take(), "t↕ h↕ e↕");
});

test("a correction is dropped once the caret has left its text", () => {
  const { mac, raw, tap } = typedInto("teh");
  tap(21, 0);
  raw("replace", { start: 1, end: 4, text: "the" });
  assert.equal(mac.take(), "Left↕");
});

test("an emoji's two units take one Delete, and unknown text one each", () => {
  const { mac, raw } = typedInto("😀");
  raw("deleteUnits", { count: 2 });
  assert.equal(mac.take(), "Delete↕");
  raw("deleteUnits", { count: 2 });
  assert.equal(mac.take(), "Delete↕ Delete↕");
});
