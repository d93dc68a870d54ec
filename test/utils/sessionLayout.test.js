import assert from "node:assert/strict";
import test from "node:test";
import { keyboardBarSize, sessionLayout } from "../../src/utils/sessionLayout.js";

const window = { width: 400, height: 900 };
const BAR = keyboardBarSize(window.width).height;
const safeArea = { top: 50, right: 0, bottom: 30, left: 0 };
const hinge = { top: 445, bottom: 455 };
const layOut = (changes) =>
  sessionLayout({ window, safeArea, posture: null, keyboardHeight: 300, ...changes });

test("without a keyboard the picture has the whole safe area", () => {
  const { insets, showsBar } = layOut({ keyboardOpen: false });
  assert.deepEqual(insets, safeArea);
  assert.equal(showsBar, false);
});

test("the keyboard and its bar lift the picture, and leave the desktop's size alone", () => {
  const { insets, barBottom, desktopArea } = layOut({ keyboardOpen: true });
  assert.equal(barBottom, 300);
  assert.equal(insets.bottom, 300 + BAR);
  assert.deepEqual(desktopArea, window);
});

test("when a hardware keyboard keeps the software one away, the bar clears the home indicator", () => {
  assert.equal(layOut({ keyboardOpen: true, keyboardHeight: 0 }).barBottom, safeArea.bottom);
});

test("a keyboard taller than the window leaves the bar and some of the picture in it", () => {
  const { insets } = layOut({ keyboardOpen: true, keyboardHeight: window.height + 1 });
  assert.ok(insets.top + insets.bottom < window.height);
});

test("half-folded, the picture ends at the hinge and the bar stays below it", () => {
  const folded = layOut({ posture: { halfOpen: true, hinge }, keyboardOpen: false });
  assert.deepEqual(folded.desktopArea, { width: 400, height: 445 });
  assert.equal(folded.insets.bottom, 455);
  assert.equal(folded.showsBar, true);
  assert.deepEqual(folded.pad, { top: 455, height: 445 - 30 - BAR });
});

test("a keyboard taller than the lower half still hides none of the picture", () => {
  const posture = { halfOpen: true, hinge };
  const { insets } = layOut({ posture, keyboardOpen: true, keyboardHeight: 440 });
  assert.equal(insets.bottom, 440 + BAR);
});

test("a flat hinge, or one that stands upright like a book's, changes nothing", () => {
  for (const posture of [
    { halfOpen: false, hinge },
    { halfOpen: true, hinge: null },
  ]) {
    assert.deepEqual(layOut({ posture, keyboardOpen: false }), layOut({ keyboardOpen: false }));
  }
});
