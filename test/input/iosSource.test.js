import assert from "node:assert/strict";
import test from "node:test";
import { createIosSource } from "../../src/input/sources/ios.js";
import { KEY } from "../support/Hands.js";
import { inputRig, total } from "../support/inputRig.js";

const [CAPS, SHIFT, CONTROL, OPTION, COMMAND] = [0x10000, 0x20000, 0x40000, 0x80000, 0x100000];
const [BEGAN, CHANGED, ENDED, CANCELLED] = [1, 2, 3, 4];

function iPad(settings) {
  const rig = inputRig(settings);
  const feed = createIosSource((event) => rig.input.handle(event));
  const raw = (kind, fields) => feed({ kind, t: rig.clock.now(), flags: 0, ...fields });
  const press = (phase, key, flags = 0, fields = {}) => {
    const characters = key.length === 1 ? key : "";
    const text = { characters, charactersIgnoringModifiers: characters };
    raw("key", { phase, usage: KEY[key], flags, ...text, ...fields });
  };
  const tap = (...args) => ["down", "up"].forEach((phase) => press(phase, ...args));
  return { ...rig, raw, press, tap };
}

test("flags become modifiers, even when a modifier's own event carries stale ones", () => {
  const { mac, press, tap } = iPad();
  press("down", "shift", 0);
  tap("a", SHIFT, { characters: "A" });
  press("up", "shift", SHIFT);
  tap("b", CAPS, { characters: "B" });
  tap("c");
  assert.equal(mac.take(), "Shift↓ A↕ Shift↑ CapsLock↓ B↕ CapsLock↑ c↕");
});

test("a cancelled press is a release, and a duplicate press is ignored", () => {
  const { mac, press } = iPad();
  press("down", "a");
  press("down", "a");
  press("cancel", "a");
  assert.equal(mac.take(), "a↕");
});

test("a key command is one tap, whether its press comes before it, after it or never", () => {
  const { mac, clock, raw, press, tap } = iPad();
  const closeWindow = () => raw("command", { input: "w", flags: COMMAND });
  press("down", "command", COMMAND);
  closeWindow();
  tap("w", COMMAND);
  clock.advance(300);
  press("down", "w", COMMAND);
  closeWindow();
  clock.advance(300);
  closeWindow();
  press("up", "command");
  assert.equal(mac.take(), "Command↓ w↕ w↓ w↕ Command↑");
});

test("a key command leaves no modifier down whose press was not seen", () => {
  const { mac, raw } = iPad();
  raw("command", { input: "z", flags: COMMAND | SHIFT });
  assert.equal(mac.take(), "Shift↓ Command↓ Z↕ Command↑ Shift↑");
});

test("a key command has no position, so it goes by label even with the Mac's layout", () => {
  const { mac, raw } = iPad({ keyboardMode: "mac" });
  raw("command", { input: "a", flags: COMMAND });
  assert.equal(mac.take(), "Command↓ a↕ Command↑");
});

test("a held arrow repeats from one source: its key command, or else the app", () => {
  const left = { characters: "UIKeyInputLeftArrow" };
  for (const pressComesFirst of [true, false]) {
    const { mac, clock, raw, press } = iPad();
    const command = () => raw("command", { input: left.characters });
    if (pressComesFirst) press("down", "left", 0, left);
    command();
    if (!pressComesFirst) press("down", "left", 0, left);
    clock.advance(500);
    for (let i = 0; i < 10; i++) {
      command();
      clock.advance(i < 9 ? 50 : 10);
    }
    press("up", "left", 0, left);
    assert.equal(mac.keys.filter(({ down }) => down).length, 11);
    assert.equal(mac.keys.at(-1).down, false);
  }
});

test("the app switcher's stand-in stays held across Tab's key commands", () => {
  const { mac, clock, raw, press } = iPad();
  press("down", "control", CONTROL);
  press("down", "option", CONTROL | OPTION);
  mac.take();
  for (let i = 0; i < 2; i++) {
    raw("command", { input: "\t", flags: CONTROL | OPTION });
    clock.advance(200);
  }
  press("up", "option", CONTROL);
  assert.equal(mac.take(), "Option↑ Control↑ Command↓ Tab↕ Tab↕ Command↑");
});

test("Command-period is one Escape when it loses its flag, poses as Escape or comes twice", () => {
  const posing = { characters: "UIKeyInputEscape" };
  for (const report of [
    ({ tap }) => tap("."),
    ({ press }) => (press("down", ".", 0, posing), press("up", ".", COMMAND)),
    ({ raw, tap }) => (raw("command", { input: ".", flags: COMMAND }), tap(".", 0, posing)),
    ({ raw, tap }) => (raw("command", { input: "UIKeyInputEscape" }), tap(".", COMMAND)),
  ]) {
    const rig = iPad();
    rig.press("down", "command", COMMAND);
    report(rig);
    rig.press("up", "command");
    assert.equal(rig.mac.take(), "Command↕ Escape↕");
  }
});

test("an input method gets the hardware keys, and only its result is typed", () => {
  const { mac, raw, tap } = iPad();
  const passed = { passed: true };
  tap("n", 0, passed);
  raw("compose", { text: "n" });
  tap("down", 0, passed);
  tap("return", 0, passed);
  raw("commit", { text: "你" });
  tap("left", 0, passed);
  raw("compose", { text: "は" });
  raw("finish");
  raw("finish");
  raw("delete", { count: 1 });
  assert.equal(mac.take(), "你↕ Left↕ は↕ Delete↕");
});

test("a pointer that fades out sends no move, and a release clears its button", () => {
  const { mac, raw } = iPad();
  raw("hover", { state: CHANGED, x: 30, y: 40 });
  raw("hover", { state: ENDED, x: 0, y: 0 });
  raw("press", { phase: "down", x: 30, y: 40, buttonMask: 2 });
  raw("press", { phase: "up", x: 30, y: 40, buttonMask: 2 });
  raw("press", { phase: "down", x: 30, y: 40, buttonMask: 1 });
  raw("press", { phase: "cancel", x: 0, y: 0, buttonMask: 1 });
  assert.equal(mac.take(), "right↕ left↕");
  assert.ok(mac.pointers.every(({ x, y }) => x === 30 && y === 40));
});

test("the Pencil clicks where it lands, and its double tap is a right click", () => {
  const { mac, raw } = iPad();
  for (const phase of ["down", "up"])
    raw("press", { phase, pencil: true, x: 9, y: 8, buttonMask: 0 });
  raw("pencilTap");
  assert.equal(mac.take(), "left↕ right↕");
});

test("cumulative scrolls and pinches become steps", () => {
  const { mac, raw } = iPad();
  const scroll = (state, translationY, discrete = false) =>
    raw("scroll", { state, discrete, translationX: 0, translationY });
  scroll(BEGAN, -2);
  scroll(CHANGED, -30);
  scroll(CANCELLED, -30);
  assert.equal(total(mac.scrolls.splice(0), "dy"), -30);
  scroll(BEGAN, 10, true);
  scroll(CHANGED, 20, true);
  scroll(ENDED, 20, true);
  assert.deepEqual(
    mac.scrolls.map(({ dy, wheel }) => [dy, wheel]),
    [
      [10, true],
      [10, true],
    ],
  );

  for (const [state, scale] of [
    [BEGAN, 1],
    [CHANGED, 1.5],
    [CHANGED, 3],
    [ENDED, 3],
  ]) {
    raw("pinch", { state, scale });
  }
  assert.deepEqual(
    mac.magnifies.map(({ change }) => change),
    [0, 0.5, 1, 0],
  );
});
