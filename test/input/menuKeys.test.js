import assert from "node:assert/strict";
import test from "node:test";
import { menuCommand } from "../../src/input/menuKeys.js";

const press = (usage, rest) => menuCommand({ type: "key", down: true, mods: [], usage, ...rest });

test("Tab steps forward through a menu, and backward with Shift", () => {
  assert.equal(press(0x2b), "next");
  assert.equal(press(0x2b, { mods: ["shift"] }), "previous");
});

test("a keyboard without Escape closes a menu with Command-period", () => {
  assert.equal(press(0x37, { baseText: ".", mods: ["command"] }), "close");
  assert.equal(press(0x37, { baseText: "." }), undefined);
});

test("a held arrow keeps moving, but a held or released Return chooses nothing", () => {
  assert.equal(press(0x4f, { repeat: true }), "next");
  assert.equal(press(0x28), "choose");
  assert.equal(press(0x28, { repeat: true }), undefined);
  assert.equal(press(0x28, { down: false }), undefined);
});

test("Return chooses when it arrives as text too, and other text does nothing", () => {
  assert.equal(menuCommand({ type: "text", text: "\n" }), "choose");
  assert.equal(menuCommand({ type: "text", text: "a" }), undefined);
});
