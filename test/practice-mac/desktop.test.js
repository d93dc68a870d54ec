import assert from "node:assert/strict";
import test from "node:test";
import { Desktop } from "../../tools/practice-mac/desktop/Desktop.js";
import { FakeClock } from "../support/fakeClock.js";

const [COMMAND, SHIFT, OPTION, CAPS_LOCK, DELETE, SPACE, RETURN] = [55, 56, 58, 57, 51, 49, 36];

function sitAt(layout = "us") {
  const display = { width: 1200, height: 800, scale: 1 };
  const desktop = new Desktop({ layout, password: "ab", display, clock: new FakeClock() });
  const log = [];
  desktop.on("input", (entry) => log.push(entry));
  const toEvent = (key) =>
    typeof key === "string" ? { keysym: key.codePointAt(0) } : { keyCode: key };
  /** Each stroke is a key code, a character to send by keysym, or a chord of them. */
  const press = (...strokes) => {
    for (const chord of strokes.map((stroke) => [stroke].flat().map(toEvent))) {
      for (const key of chord) desktop.handle("key", { ...key, down: true });
      for (const key of chord.toReversed()) desktop.handle("key", { ...key, down: false });
    }
  };
  const point = (x, y, buttons) =>
    desktop.handle("pointer", { x, y, buttons, clicks: 0, microseconds: 1 });
  const logged = (type, field) =>
    log.filter((entry) => entry.type === type).map((entry) => entry[field]);
  return { desktop, press, point, logged };
}

for (const [layout, strokes, text] of [
  ["us", [[SHIFT, 39], [OPTION, 14], 14, [OPTION, 11]], '"é∫'],
  ["british", [10, 50, [SHIFT, 20], [OPTION, 20]], "§`£#"],
  ["german", [[OPTION, 37], [OPTION, 23], [SHIFT, OPTION, 26], 16, 50], "@[\\z<"],
  ["german", [24, 14, 10, SPACE, [OPTION, 45], SPACE, 24, 7], "é^~´x"],
  ["french", [12, 13, [SHIFT, 18], 18, 33, 31], "az1&ô"],
  ["french", [[OPTION, "q"], [SHIFT, "a"], "ß"], "qaß"],
]) {
  test(`the ${layout} layout types ${text}`, () => {
    const { desktop, press } = sitAt(layout);
    press(...strokes);
    assert.deepEqual([desktop.text, desktop.heldKeys], [text, []]);
  });
}

test("Caps Lock is a level, and changes letters sent by key code only", () => {
  const { desktop, press } = sitAt();
  desktop.handle("key", { keyCode: CAPS_LOCK, down: true });
  press(0, 18, "b");
  desktop.handle("key", { keyCode: CAPS_LOCK, down: false });
  press(0);
  assert.equal(desktop.text, "A1ba");
});

test("a keysym sets Shift to suit its character", () => {
  const { press, logged } = sitAt();
  press([COMMAND, "Z"], [COMMAND, SHIFT, "z"], [COMMAND, "$"]);
  assert.deepEqual(logged("shortcut", "chord"), [
    "shift+command+z",
    "command+z",
    "shift+command+4",
  ]);
});

test("a release with another keysym leaves the key down", () => {
  const { desktop } = sitAt();
  desktop.handle("key", { keysym: 0x22, down: true });
  desktop.handle("key", { keysym: 0x27, down: false });
  assert.deepEqual(desktop.heldKeys, ["'"]);
});

test("under secure input only ASCII keysyms and key codes type", () => {
  const { desktop, press } = sitAt("german");
  desktop.setSecureInput(true);
  press("a", "ü", 33);
  assert.equal(desktop.text, "aü");
});

test("the editor deletes words and lines, undoes, copies and pastes", () => {
  const { desktop, press } = sitAt();
  const after = (...strokes) => (press(...strokes), desktop.text);
  assert.equal(after(..."one two", [OPTION, DELETE]), "one ");
  assert.equal(after([COMMAND, DELETE]), "");
  assert.equal(
    after([COMMAND, "z"], [COMMAND, "a"], [COMMAND, "x"], [COMMAND, "v"], [COMMAND, "v"]),
    "one one ",
  );
});

test("only the password unlocks the screen, and it stays out of the editor", () => {
  const { desktop, press } = sitAt();
  desktop.setSession("locked");
  press("x", RETURN);
  assert.equal(desktop.session, "locked");
  press("a", "b", RETURN);
  assert.deepEqual([desktop.session, desktop.text], ["console", ""]);
});

test("presses at one spot chain, and the window drags by its title", () => {
  const { desktop, point, logged } = sitAt();
  const { x, y } = desktop.places.window;
  for (const buttons of [1, 0, 1, 0, 1]) point(x + 100, y + 10, buttons);
  point(x + 150, y + 40, 1);
  point(x + 150, y + 40, 0);
  assert.deepEqual(logged("click", "count"), [1, 2]);
  assert.deepEqual([desktop.places.window.x, desktop.places.window.y], [x + 50, y + 30]);
});
