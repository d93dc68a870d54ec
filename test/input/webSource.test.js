import assert from "node:assert/strict";
import test from "node:test";
import { KEYS } from "../../src/input/keyboard/keyTable.js";
import { createWebSource } from "../../src/input/sources/web.js";
import { USAGE_OF_CODE } from "../../src/input/sources/webKeys.js";
import { inputRig } from "../support/inputRig.js";

function browser() {
  const rig = inputRig({ platform: "web" });
  const source = createWebSource((event) => rig.input.handle(event), rig.clock);
  const dom = ({ states = [], ...fields }) => ({
    timeStamp: rig.clock.now(),
    getModifierState: (name) => states.includes(name),
    ...fields,
  });
  const key = (type, code, name, fields) => source.key(dom({ type, code, key: name, ...fields }));
  const tap = (...args) => ["keydown", "keyup"].forEach((type) => key(type, ...args));
  const wheel = (fields) => source.wheel(dom({ deltaMode: 0, deltaX: 0, ...fields }));
  return { ...rig, source, dom, key, tap, wheel };
}

test("codes reach the Mac's key codes at the ends of every run in the table", () => {
  const expected = { KeyZ: 6, Digit0: 29, Backslash: 42, CapsLock: 57, F12: 111, PageDown: 121 };
  Object.assign(expected, { NumLock: 71, Numpad0: 82, IntlBackslash: 50, F20: 90, IntlYen: 93 });
  Object.assign(expected, { Lang2: 102, MetaRight: 54 });
  for (const [code, keyCode] of Object.entries(expected)) {
    assert.equal(KEYS.get(USAGE_OF_CODE.get(code)).keyCode, keyCode, code);
  }
});

test("a shortcut's letter is its label, also when Option has changed the character", () => {
  const { mac, tap } = browser();
  tap("KeyQ", "a", { metaKey: true, keyCode: 65 });
  tap("KeyQ", "æ", { metaKey: true, altKey: true, keyCode: 65 });
  assert.equal(mac.take(), "Command↓ a↕ Option↓ a↕");
});

test("the Control press that Windows puts before AltGr does not make a shortcut", () => {
  const { mac, key, tap } = browser();
  const altGraph = { states: ["AltGraph"] };
  key("keydown", "ControlLeft", "Control", { ctrlKey: true });
  key("keydown", "AltRight", "AltGraph", altGraph);
  tap("KeyQ", "@", { ...altGraph, keyCode: 81 });
  assert.equal(mac.take(), "Control↕ RightOption↕ @↕");
});

test("an accent arrives once, from a dead key or from a composition", () => {
  const { mac, source, dom, key, tap } = browser();
  tap("Equal", "Dead");
  tap("KeyE", "é");
  assert.equal(key("keydown", "Equal", "Dead", { keyCode: 229 }), false);
  source.composition(dom({ type: "compositionupdate", data: "´" }));
  tap("KeyA", "á", { isComposing: true });
  assert.equal(source.input(dom({ inputType: "insertCompositionText", data: "á" })), false);
  source.composition(dom({ type: "compositionend", data: "á" }));
  assert.equal(mac.take(), "é↕ á↕");
});

test("with the software keyboard up, Shift-Return keeps its Shift", () => {
  const { mac, source, dom } = browser();
  const keydown = { type: "keydown", code: "Enter", key: "Enter", shiftKey: true };
  assert.equal(source.key(dom(keydown), true), true);
  assert.equal(mac.take(), "Shift↓ Return↓");
});

test("with the software keyboard up, plain typing is left to it and shortcuts are not", () => {
  const { mac, source, dom } = browser();
  const keydown = { type: "keydown", code: "KeyC", key: "c" };
  assert.equal(source.key(dom(keydown), true), false);
  for (const inputType of [
    "insertText",
    "deleteContentBackward",
    "insertLineBreak",
    "historyUndo",
  ]) {
    source.input(dom({ inputType, data: "x" }));
  }
  assert.equal(source.key(dom({ ...keydown, ctrlKey: true }), true), true);
  assert.equal(mac.take(), "x↕ Delete↕ Return↕ Control↓ c↓");
});

test("a wheel's notches are lines, and a trackpad's pixels are points", () => {
  const { mac, wheel } = browser();
  wheel({ deltaY: 200, wheelDelta: -240 });
  wheel({ deltaMode: 1, deltaY: -3 });
  wheel({ deltaY: 40, wheelDelta: -120 });
  wheel({ deltaX: -2, deltaY: 1, wheelDelta: -3 });
  assert.deepEqual(
    mac.scrolls.map(({ dx, dy, wheel }) => [dx, dy, wheel]),
    [
      [0, -30, true],
      [0, -30, true],
      [0, 30, true],
      [0, -40, false],
      [2, -1, false],
    ],
  );
});

test("a wheel with Control is a pinch, unless the key is really down", () => {
  const { mac, clock, key, wheel } = browser();
  wheel({ deltaY: -5, ctrlKey: true });
  wheel({ deltaY: -5, ctrlKey: true });
  clock.advance(1000);
  assert.deepEqual(
    mac.magnifies.map(({ phase }) => phase),
    ["began", "changed", "ended"],
  );
  assert.ok(mac.magnifies[0].change > 0);
  assert.equal(mac.take(), "");
  key("keydown", "ControlLeft", "Control", { ctrlKey: true });
  wheel({ deltaY: -5, ctrlKey: true });
  assert.deepEqual([mac.take(), mac.scrolls.length], ["Control↓", 1]);
});

test("a cancelled pointer lets go where it was", () => {
  const { mac, source, dom } = browser();
  const origin = { left: 10, top: 20 };
  source.pointer(dom({ type: "pointerdown", clientX: 40, clientY: 60, buttons: 1 }), origin);
  source.pointer(dom({ type: "pointercancel", clientX: 0, clientY: 0, buttons: 0 }), origin);
  assert.deepEqual(mac.pointers.at(-1), { x: 30, y: 40, buttons: 0, clicks: 1 });
});

test("punctuation in a shortcut is the keyboard's own, and not that of the US key in its place", () => {
  const { mac, input, source, tap } = browser();
  input.setMacKeyboard({ layoutName: "com.apple.keylayout.German" });
  tap("Minus", "?", { metaKey: true, shiftKey: true });
  assert.equal(mac.take(), "Shift↓ Command↓ ?↕");
  source.setLabels(new Map([["Slash", "-"]]));
  tap("Slash", "-", { ctrlKey: true, altKey: true });
  assert.equal(mac.take(), "Command↑ Shift↑ Command↓ -↕");
});
