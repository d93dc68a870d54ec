import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import {
  placePicture,
  revealPixel,
  toDesktop,
  toView,
  usableArea,
  zoomPicture,
} from "../../src/utils/viewport.js";

const NEAR = 1e-6;
const between = (min, max) => fc.integer({ min, max });
const scenes = fc.record({
  area: fc.record({
    x: between(0, 60),
    y: between(0, 60),
    width: between(100, 1400),
    height: between(100, 1400),
  }),
  desktop: fc.record({ width: between(600, 5120), height: between(600, 3000) }),
  pose: fc.record({
    zoom: between(0, 50).map((n) => n / 10),
    panX: between(-4000, 4000),
    panY: between(-4000, 4000),
  }),
  share: fc.record({ x: between(0, 99), y: between(0, 99) }),
});

function forEveryScene(check) {
  const property = fc.property(scenes, ({ area, desktop, pose, share }) => {
    const pixel = { x: (desktop.width * share.x) / 100, y: (desktop.height * share.y) / 100 };
    check({ area, desktop, pixel, viewport: placePicture(area, desktop, pose) });
  });
  return fc.assert(property, { seed: 4, numRuns: 300 });
}

test("the picture is centred in what the insets leave", () => {
  const area = usableArea({ width: 1200, height: 820, insets: { bottom: 20 } });
  const { x, y, width, height } = placePicture(area, { width: 1600, height: 1000 });
  assert.deepEqual([x, y, width, height], [0, 25, 1200, 750]);
});

test("on each axis the picture is centred or covers the area, at a zoom from 1 to 4", () => {
  return forEveryScene(({ area, viewport }) => {
    assert.ok(viewport.zoom >= 1 && viewport.zoom <= 4);
    for (const [axis, size] of [
      ["x", "width"],
      ["y", "height"],
    ]) {
      const before = viewport[axis] - area[axis];
      const after = area[size] - viewport[size] - before;
      assert.ok(Math.abs(before - after) < NEAR || (before < NEAR && after < NEAR));
    }
  });
});

test("a pixel maps to the view and back", () => {
  return forEveryScene(({ desktop, viewport, pixel }) => {
    const back = toDesktop(viewport, desktop, toView(viewport, desktop, pixel));
    assert.ok(Math.hypot(back.x - pixel.x, back.y - pixel.y) < NEAR);
  });
});

test("any pixel can be revealed without a change of zoom", () => {
  return forEveryScene(({ area, desktop, viewport, pixel }) => {
    const revealed = revealPixel(area, desktop, viewport, pixel, 40);
    const { x, y } = toView(revealed, desktop, pixel);
    assert.equal(revealed.zoom, viewport.zoom);
    assert.ok(x > area.x - NEAR && x < area.x + area.width + NEAR);
    assert.ok(y > area.y - NEAR && y < area.y + area.height + NEAR);
  });
});

test("zooming keeps what is between the fingers there", () => {
  const area = { x: 0, y: 0, width: 1200, height: 800 };
  const desktop = { width: 2400, height: 1600 };
  const pinch = { factor: 2, from: { x: 300, y: 500 }, to: { x: 320, y: 480 } };
  const zoomed = zoomPicture(area, desktop, placePicture(area, desktop), pinch);
  assert.deepEqual(toDesktop(zoomed, desktop, pinch.to), { x: 600, y: 1000 });
});
