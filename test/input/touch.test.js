import assert from "node:assert/strict";
import test from "node:test";
import { inputRig, total } from "../support/inputRig.js";

const TWO = [
  [560, 400],
  [640, 400],
];
const THREE = [...TWO, [720, 400]];
const spread = (hands, by) =>
  hands
    .land(...TWO)
    .slide(
      [
        [-by, 0],
        [by, 0],
      ],
      4,
    )
    .lift();

test("one finger moves the pointer one and a half times as far", () => {
  const { hands, mac } = inputRig();
  hands
    .land([100, 100])
    .slide([[100, -40]], 50, 2)
    .lift();
  assert.deepEqual(mac.pointers.at(-1), { x: 750, y: 340, buttons: 0, clicks: 0 });
  assert.equal(mac.take(), "");
});

for (const [ms, points, sent] of [
  [199, 9.9, "left↕"],
  [200, 0, ""],
  [50, 10, ""],
]) {
  test(`a touch of ${ms} ms and ${points} points is ${sent ? "a" : "no"} click`, () => {
    const { hands, mac } = inputRig();
    hands
      .land([100, 100])
      .slide([[points, 0]], 1, ms)
      .lift();
    assert.equal(mac.take(), sent);
  });
}

test("a finger that goes away and comes back is no tap", () => {
  const { hands, mac } = inputRig();
  hands
    .land([100, 100])
    .slide([[30, 0]])
    .slide([[-30, 0]])
    .lift();
  assert.equal(mac.take(), "");
});

test("a slow finger can place the pointer by a few points", () => {
  const { hands, input } = inputRig();
  hands
    .land([100, 100])
    .wait(250)
    .slide([[2, 0]])
    .lift();
  assert.deepEqual(input.cursor, { x: 603, y: 400 });
});

test("two fingers that lift apart are one right click, and three are none", () => {
  const { hands, mac } = inputRig();
  hands.land(TWO[0]).wait(30).land(TWO[1]).wait(60).lift(1).wait(30).lift();
  hands
    .land(...THREE)
    .wait(60)
    .lift();
  hands.land(TWO[0]).wait(400).land(TWO[1]).wait(50).lift();
  assert.equal(mac.take(), "right↕");
});

test("two fingers scroll with the content or against it, and the pointer stays", () => {
  for (const [naturalScroll, sign] of [
    [true, 1],
    [false, -1],
  ]) {
    const { hands, input, mac } = inputRig({ naturalScroll });
    hands
      .land(...TWO)
      .slide([[20, -100]], 20)
      .wait(200)
      .lift(1)
      .slide([[3, 3]])
      .wait(300);
    hands.slide([[1, 1]]).lift();
    assert.deepEqual(
      [total(mac.scrolls, "dx"), total(mac.scrolls, "dy")],
      [20 * sign, -100 * sign],
    );
    assert.deepEqual(input.cursor, { x: 600, y: 400 });
    assert.equal(mac.take(), "");
  }
});

test("fingers that are reported one at a time still scroll sideways", () => {
  const { hands, input, mac } = inputRig();
  hands.land(...TWO);
  for (let i = 0; i < 5; i++)
    hands
      .slide([
        [12, 0],
        [0, 0],
      ])
      .slide([
        [0, 0],
        [12, 0],
      ]);
  assert.equal(total(mac.scrolls, "dx"), 60);
  assert.equal(input.viewport.zoom, 1);
});

test("a second finger turns a move into a scroll, and a flick glides", () => {
  const { hands, mac } = inputRig();
  hands
    .land(TWO[0])
    .slide([[30, 0]])
    .land(TWO[1])
    .slide([[0, 240]], 10)
    .lift()
    .wait(3000);
  assert.ok(total(mac.scrolls, "dy") > 400);
  assert.equal(mac.take(), "");
});

test("three fingers press where the pointer is, drag, and outlast one finger lifting", () => {
  const { hands, input, mac } = inputRig();
  let clicks = 0;
  input.on("click", () => clicks++);
  hands
    .land(...THREE)
    .slide([[40, 0]], 8)
    .lift(1)
    .slide([[20, 0]])
    .lift();
  assert.deepEqual(
    mac.pointers.filter((pointer) => pointer.clicks),
    [
      { x: 600, y: 400, buttons: 1, clicks: 1 },
      { x: 690, y: 400, buttons: 0, clicks: 1 },
    ],
  );
  assert.equal(clicks, 1);
});

test("a pinch zooms between 1× and 4×, and neither clicks nor scrolls", () => {
  const { hands, input, mac } = inputRig();
  spread(hands, 40);
  assert.deepEqual(input.viewport, {
    x: -600,
    y: -400,
    width: 2400,
    height: 1600,
    zoom: 2,
    panX: 0,
    panY: 0,
  });
  spread(hands, 400);
  assert.equal(input.viewport.zoom, 4);
  spread(hands, -38);
  assert.equal(input.viewport.zoom, 1);
  assert.deepEqual([mac.pointers, mac.scrolls], [[], []]);
});

test("a pinch pans as far as the picture's edge, and takes the cursor along", () => {
  const { hands, input, mac } = inputRig();
  hands
    .land(...TWO)
    .slide(
      [
        [-40, 0],
        [40, 0],
      ],
      4,
    )
    .slide([[2000, 2000]], 4)
    .lift();
  assert.deepEqual([input.viewport.x, input.viewport.y], [0, 0]);
  assert.deepEqual(input.cursor, { x: 1200, y: 800 });
  spread(hands, 40);
  assert.deepEqual(input.cursor, { x: 1200, y: 800 });
  assert.deepEqual(mac.pointers.at(-1), { x: 450, y: 300, buttons: 0, clicks: 0 });
});

test("a zoomed picture follows the cursor of a finger, but not that of a trackpad", () => {
  const { hands, input } = inputRig();
  spread(hands, 40);
  hands.point(1199, 400);
  assert.equal(input.viewport.panX, 0);
  hands
    .land([100, 100])
    .slide([[100, 0]])
    .lift();
  assert.deepEqual(input.cursor, { x: 1160, y: 400 });
  assert.ok(input.viewport.panX < -150);
});

test("the picture fits above the keyboard, keeps its zoom, and shows the cursor", () => {
  const { hands, input } = inputRig();
  const withKeyboard = (bottom) => input.setView({ width: 1200, height: 800, insets: { bottom } });
  withKeyboard(400);
  assert.deepEqual(input.viewport, {
    x: 300,
    y: 0,
    width: 600,
    height: 400,
    zoom: 1,
    panX: 0,
    panY: 0,
  });
  withKeyboard(0);
  spread(hands, 120);
  hands.point(600, 799);
  withKeyboard(400);
  assert.equal(input.viewport.zoom, 4);
  assert.equal(input.cursor.y, 360);
});

test("a new desktop size keeps the cursor's place, and a view with no room is ignored", () => {
  const { hands, input, mac } = inputRig();
  hands.point(300, 200);
  input.setView({ width: 0, height: 0 });
  input.setDesktop({ width: 2400, height: 1600, scale: 2 });
  hands.fingerTap();
  assert.deepEqual(mac.pointers.at(-1), { x: 600, y: 400, buttons: 0, clicks: 1 });
});
