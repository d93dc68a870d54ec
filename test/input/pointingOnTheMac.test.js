import assert from "node:assert/strict";
import test from "node:test";
import { createAndroidSource } from "../../src/input/sources/android.js";
import { createIosSource } from "../../src/input/sources/ios.js";
import { total } from "../support/inputRig.js";
import { clicksOf, keysOf, ofType, typingRig } from "../support/typingRig.js";

const scrolled = (entries) => ["dx", "dy"].map((axis) => total(ofType(entries, "scroll"), axis));

function androidMouse(hands) {
  const feed = createAndroidSource((event) => hands.send(event));
  const mouse = { source: 0x2002, toolType: 3, metaState: 0, buttonState: 0, repeatCount: 0 };
  return (fields) => feed({ kind: "motion", t: hands.clock.now(), ...mouse, ...fields });
}

test("P1 slow, long and sideways scrolls move the content as far, and a notch by lines", async (t) => {
  const { input, hands, finish } = await typingRig(t);
  const { viewport } = input;
  for (const [dx, dy, steps] of [
    [0, 16, 40],
    [0, -300, 60],
    [100, 0, 20],
  ]) {
    hands.swipe(dx, dy, steps, 1000 / 60).wait(2000);
    assert.deepEqual(scrolled(await finish()), [dx, dy]);
  }
  hands.scroll("wheel", 0, -1);
  assert.deepEqual(scrolled(await finish()), [0, -10]);
  assert.equal(input.viewport, viewport);
});

test("P2 the system's direction is kept, and a flick glides until a click", async (t) => {
  const { input, hands, finish } = await typingRig(t);
  for (const naturalScroll of [true, false]) {
    input.configure({ naturalScroll });
    for (const dy of [-100, 100]) {
      hands.swipe(0, dy, 25).wait(1000);
      assert.deepEqual(scrolled(await finish()), [0, dy]);
    }
  }
  hands.swipe(0, -240, 10).wait(200).click(600, 400).wait(2000);
  const entries = await finish();
  const glide = entries.filter(({ momentum, dy }) => momentum && momentum !== "none" && dy);
  assert.ok(glide.length >= 10 && glide[0].dy < 2 * glide.at(-1).dy);
  const click = entries.findIndex(({ type }) => type === "button");
  assert.equal(entries[click - 1].momentum, "ended");
  assert.deepEqual(ofType(entries.slice(click), "scroll"), []);
});

test("P3 an Android touchpad's buttonless drag scrolls, and presses nothing", async (t) => {
  const { mac, hands, finish } = await typingRig(t, { platform: "android" });
  const report = androidMouse(hands);
  report({ action: 7, x: 500, y: 400 });
  report({ action: 0, x: 500, y: 400 });
  for (let y = 396; y >= 280; y -= 4) {
    hands.wait(16);
    report({ action: 2, x: 500, y });
  }
  report({ action: 1, x: 500, y: 280 });
  hands.wait(2000);
  const entries = await finish();
  assert.deepEqual(scrolled(entries), [0, -120]);
  assert.deepEqual(ofType(entries, "button"), []);
  assert.deepEqual(mac.desktop.pointer, { x: 500, y: 400 });
});

test("P4 a trackpad, two fingers and an Android mouse each make one right click", async (t) => {
  const { input, hands, finish } = await typingRig(t);
  const report = androidMouse(hands);
  const back = (action) => report({ kind: "key", action, keyCode: 4, scanCode: 0 });
  for (const rightClick of [
    () => hands.click(500, 400, 2),
    () =>
      hands
        .land([200, 200])
        .wait(40)
        .land([280, 200])
        .slide([
          [3, 0],
          [0, 3],
        ])
        .wait(94)
        .lift(),
    () => {
      back(0);
      report({ action: 0, x: 500, y: 400, buttonState: 2 });
      report({ action: 1, x: 500, y: 400 });
      back(1);
    },
  ]) {
    rightClick();
    hands.wait(1000);
    const entries = await finish();
    assert.deepEqual(clicksOf(entries), ["right×1 500,400"]);
    assert.deepEqual(
      [keysOf(entries), ofType(entries, "scroll"), input.viewport.zoom],
      ["", [], 1],
    );
  }
});

test("P5 two sliding taps, or two trackpad clicks, are a double click on one pixel", async (t) => {
  const { hands, finish } = await typingRig(t);
  const tap = () =>
    hands
      .land([200, 200])
      .slide([[4, 0]], 4, 15)
      .lift();
  hands.point(500, 400);
  tap();
  assert.deepEqual(clicksOf(await finish()), ["left×1 500,400"]);
  hands.wait(120);
  tap();
  assert.deepEqual(clicksOf(await finish()), ["left×2 500,400"]);
  hands.wait(1000).click(500, 400).wait(80).click(501, 401);
  assert.deepEqual(clicksOf(await finish()), ["left×1 500,400", "left×2 500,400"]);
});

test("P6 a three-finger drag that the system cancels lets go where it was", async (t) => {
  const { mac, hands, seen, finish } = await typingRig(t);
  hands
    .point(200, 200)
    .land([500, 500], [560, 500], [620, 500])
    .slide([[100, 0]], 20);
  await seen();
  assert.deepEqual(mac.desktop.heldButtons, ["left"]);
  hands.cancelTouches();
  const [{ from, x, y }] = ofType(await finish(), "drag");
  assert.deepEqual([from, x, y], [{ x: 200, y: 200 }, 350, 200]);
});

for (const scale of [1, 2]) {
  test(`P7 the pointer maps through insets, letterbox and zoom at ${scale}×, and stays when it fades`, async (t) => {
    const view = { width: 1200, height: 820, insets: { bottom: 20 } };
    const size = { width: 1600, height: 1000, scale };
    const { mac, input, hands, finish } = await typingRig(t, { size, view });
    const feed = createIosSource((event) => hands.send(event));
    const hover = (state, x, y) => feed({ kind: "hover", t: 0, state, x, y, flags: 0 });
    hover(1, 300, 175);
    await finish();
    assert.deepEqual(mac.desktop.pointer, { x: 400 * scale, y: 200 * scale });

    hands
      .land([560, 400], [640, 400])
      .slide(
        [
          [-40, 0],
          [40, 0],
        ],
        4,
      )
      .lift();
    assert.deepEqual([input.viewport.zoom, input.viewport.x, input.viewport.y], [2, -600, -350]);
    hover(2, 300, 175);
    hands.wait(3000);
    hover(3, 0, 0);
    await finish();
    assert.deepEqual(mac.desktop.pointer, { x: 600 * scale, y: 350 * scale });
    assert.deepEqual(input.cursor, { x: 300, y: 175 });
  });
}

test("P8 hardware Shift lasts over two clicks, and a latched Command over one tap", async (t) => {
  const { input, hands, finish } = await typingRig(t);
  hands.down("shift").click(300, 300).wait(300).click(500, 400).up("shift");
  const shifted = await finish();
  assert.deepEqual(clicksOf(shifted), ["shift left×1 300,300", "shift left×1 500,400"]);
  assert.equal(keysOf(shifted), "leftShift↓ leftShift↑");
  input.tapModifier("command");
  hands.fingerTap();
  assert.equal(input.modifiers.command, "off");
  hands.wait(1000).fingerTap();
  assert.deepEqual(clicksOf(await finish()), ["command left×1 500,400", "left×1 500,400"]);
});

test("a trackpad pinch magnifies in the Mac's app", async (t) => {
  const { mac, hands, finish } = await typingRig(t);
  for (const [phase, change] of [
    ["began", 0],
    ["changed", 0.5],
    ["ended", 0],
  ]) {
    hands.send({ type: "pinch", change, phase });
  }
  await finish();
  assert.equal(mac.desktop.magnification, 1.5);
});

test("what was held when the link was cut is released once it is back", async (t) => {
  const { mac, session, hands, seen, finish } = await typingRig(t);
  hands.down("option").down("left").point(500, 400, 1);
  await seen();
  const isLive = (wanted) =>
    new Promise((done) => session.on("live", (on) => on === wanted && done()));
  const [lost, back] = [isLive(false), isLive(true)];
  mac.cutLink();
  await lost;
  hands.up("left").up("option").point(500, 400).tap("x");
  await back;
  await finish();
  assert.equal(mac.desktop.text, "");
});
