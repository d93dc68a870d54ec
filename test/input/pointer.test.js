import assert from "node:assert/strict";
import test from "node:test";
import { inputRig, total } from "../support/inputRig.js";

const clicksOf = (mac) => mac.pointers.filter((p) => p.buttons && p.clicks).map((p) => p.clicks);

test("the pointer is absolute, in the desktop's pixels, and stops at the picture's edge", () => {
  const { hands, input, mac } = inputRig();
  input.setDesktop({ width: 2400, height: 1200, scale: 2 });
  hands.point(300, 250).point(300.1, 250).point(5000, 10).point(NaN, 3);
  assert.deepEqual(mac.pointers, [
    { x: 600, y: 300, buttons: 0, clicks: 0 },
    { x: 2399, y: 0, buttons: 0, clicks: 0 },
  ]);
});

test("the cursor is reported for local drawing, also while the link is down", () => {
  const { hands, input } = inputRig();
  const drawn = [];
  input.on("cursor", (cursor) => drawn.push(cursor));
  input.setLive(false);
  hands.point(30, 40);
  assert.deepEqual(drawn, [{ x: 30, y: 40 }]);
});

test("buttons that change together are sent one at a time, releases first", () => {
  const { hands, mac } = inputRig();
  hands.point(5, 5, 1).point(5, 5, 6).point(5, 5, 0);
  assert.equal(mac.take(), "left↕ right↓ middle↓ right↑ middle↑");
});

test("clicks count up on one pixel, and start again after a pause, a move or another button", () => {
  const { hands, mac } = inputRig();
  hands.click(50, 50).wait(100).point(52, 51, 1).point(53, 52, 1).point(53, 52).click(50, 50);
  const places = mac.pointers.filter(({ clicks }) => clicks).map(({ x, y }) => `${x},${y}`);
  assert.deepEqual(places, Array(6).fill("50,50"));
  hands.wait(600).click(50, 50).point(90, 50).click(50, 50).click(50, 50, 2);
  assert.deepEqual(clicksOf(mac), [1, 2, 3, 1, 1, 1]);
});

test("a double click can become a drag, and its release keeps the count", () => {
  const { hands, mac } = inputRig();
  hands.click(50, 50).point(50, 50, 1).point(90, 50, 1).point(90, 50);
  assert.deepEqual(mac.pointers.slice(-2), [
    { x: 90, y: 50, buttons: 1, clicks: 0 },
    { x: 90, y: 50, buttons: 0, clicks: 2 },
  ]);
});

test("a button held by two devices is released by the last", () => {
  const { hands, mac } = inputRig();
  hands.point(50, 50, 1).fingerTap();
  assert.equal(mac.take(), "left↓");
  hands.point(50, 50);
  assert.equal(mac.take(), "left↑");
});

test("a scroll has phases, keeps fractions, lands at the pointer and ignores the touch setting", () => {
  const { hands, mac } = inputRig({ naturalScroll: false });
  hands.point(70, 80).swipe(-1.2, 2.4, 6);
  assert.match(mac.scrolls.map(({ phase }) => phase).join(), /^began(,changed)+,ended$/);
  assert.deepEqual([total(mac.scrolls, "dx"), total(mac.scrolls, "dy")], [-1, 2]);
  assert.ok(mac.scrolls.every(({ x, y, dy }) => x === 70 && y === 80 && Number.isInteger(dy)));
});

test("a scroll that lost its start or its end is still well formed", () => {
  const { hands, mac } = inputRig();
  hands.scroll("ended").scroll("changed", 0, 3).scroll("began").scroll("cancelled");
  assert.deepEqual(
    mac.scrolls.map(({ phase }) => phase),
    ["began", "ended", "began", "cancelled"],
  );
});

test("a wheel notch is one to three lines, whatever size the system gives it", () => {
  const { hands, mac } = inputRig();
  for (const dy of [0.1, -20, 120]) hands.scroll("wheel", 0, dy);
  assert.deepEqual(
    mac.scrolls.map(({ dy }) => dy),
    [10, -20, 30],
  );
  assert.ok(mac.scrolls.every(({ wheel, phase, dx }) => wheel && phase === "none" && dx === 0));
});

test("a flick glides on at the place where it began, slows down and ends", () => {
  const { hands, mac, clock } = inputRig();
  hands.point(70, 80).swipe(0, -240, 10).point(500, 500).wait(5000);
  const glide = mac.scrolls.filter(({ momentum }) => momentum !== "none");
  assert.match(glide.map(({ momentum }) => momentum).join(), /^began(,changed)+,ended$/);
  assert.ok(glide.every(({ phase, x }) => phase === "none" && x === 70));
  assert.ok(glide[0].dy < glide[10].dy && glide[10].dy < 0);
  // 1.5 points a millisecond, losing 0.6% each millisecond.
  assert.ok(Math.abs(total(glide, "dy") + 248) <= 3);
  assert.equal(clock.pendingTimers, 0);
});

test("fingers that stop before they lift do not glide", () => {
  const { hands, mac } = inputRig();
  hands.scroll("began").wait(16).scroll("changed", 0, 90).wait(120).scroll("ended").wait(2000);
  assert.equal(total(mac.scrolls, "dy"), 90);
});

for (const [cause, act] of [
  ["a click", (hands) => hands.click(5, 5)],
  ["a key", (hands) => hands.down("command")],
  ["a finger on the glass", (hands) => hands.land([5, 5])],
  ["fingers on the trackpad", (hands) => hands.scroll("began")],
]) {
  test(`${cause} stops a glide`, () => {
    const { hands, mac } = inputRig();
    act(hands.swipe(0, 240, 10).wait(100));
    const count = mac.scrolls.length;
    hands.wait(2000);
    assert.equal(mac.scrolls.length, count);
    assert.equal(mac.scrolls.findLast(({ momentum }) => momentum !== "none").momentum, "ended");
  });
}

test("a trackpad pinch magnifies on the Mac and leaves the picture alone", () => {
  const { hands, input, mac } = inputRig();
  hands.point(70, 80).send({ type: "pinch", change: 0.1, phase: "changed" });
  hands.send({ type: "pinch", change: 0.2, phase: "changed" });
  hands.send({ type: "focus", focused: false }).send({ type: "pinch", change: 0, phase: "ended" });
  assert.deepEqual(mac.magnifies, [
    { x: 70, y: 80, change: 0.1, phase: "began" },
    { x: 70, y: 80, change: 0.2, phase: "changed" },
    { x: 70, y: 80, change: 0, phase: "cancelled" },
  ]);
  assert.equal(input.viewport.zoom, 1);
});
