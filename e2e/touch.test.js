import assert from "node:assert/strict";
import test from "node:test";
import { total } from "../test/support/inputRig.js";
import { ofType } from "../test/support/typingRig.js";
import { waitFor } from "../test/support/waitFor.js";
import { macScreen, TABLET } from "./support/app.js";
import { openDesktop } from "./support/desktop.js";

const STEPS = 10;

test("fingers on the glass work as a trackpad", async (t) => {
  const { page, mac, cdp, seen, pixelAt } = await openDesktop(t, { touch: true });
  const touch = (type, places) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: places.map(([x, y], id) => ({ x, y, id })),
    });

  /** Each finger is [x, y, dx, dy]. They are left on the glass. */
  async function slide(...fingers) {
    const at = (share) => fingers.map(([x, y, dx, dy]) => [x + dx * share, y + dy * share]);
    await touch("touchStart", at(0));
    for (let step = 1; step <= STEPS; step++) await touch("touchMove", at(step / STEPS));
  }
  const lift = () => touch("touchEnd", []);

  /** A busy machine can stretch a tap into a press, which does nothing, so it is tried again. */
  const tap = (...places) =>
    waitFor(async () => {
      await Promise.all([touch("touchStart", places), lift()]);
      const clicks = ofType(await seen(), "click");
      return clicks.length > 0 && clicks.map(({ button, x, y }) => ({ button, x, y }));
    }, "a click");

  const centre = [TABLET.width / 2, TABLET.height / 2];
  const moved = await pixelAt(centre[0] - 150, centre[1] + 60);

  await t.test("one finger moves the pointer one and a half times as far", async () => {
    await slide([400, 500, -100, 40]);
    await lift();
    assert.deepEqual(ofType(await seen(), "button"), []);
    assert.deepEqual(mac.desktop.pointer, moved);
  });

  await t.test("a tap clicks at the pointer, and two fingers right-click", async () => {
    assert.deepEqual(await tap([700, 600]), [{ button: "left", ...moved }]);
    assert.deepEqual(await tap([700, 600], [780, 600]), [{ button: "right", ...moved }]);
  });

  await t.test("two fingers scroll", async () => {
    await slide([700, 600, 0, -100], [780, 600, 0, -100]);
    await lift();
    const scrolls = ofType(await seen(), "scroll").filter(({ phase }) => phase !== "none");
    assert.deepEqual([total(scrolls, "dx"), total(scrolls, "dy")], [0, -100]);
  });

  await t.test("three fingers drag, and a cancel lets go", async () => {
    await slide([600, 600, 100, -40], [680, 600, 100, -40], [760, 600, 100, -40]);
    await waitFor(() => mac.desktop.heldButtons.includes("left"), "the press");
    await touch("touchCancel", []);
    const drags = ofType(await seen(), "drag").map(({ from, x, y }) => [from, { x, y }]);
    assert.deepEqual(drags, [[moved, await pixelAt(...centre)]]);
    assert.deepEqual(mac.desktop.heldButtons, []);
  });

  await t.test(
    "a pinch zooms the picture and not the page, and clicks still land right",
    async () => {
      const before = await macScreen(page).boundingBox();
      await slide([540, 400, -50, 0], [640, 400, 50, 0]);
      await lift();
      assert.deepEqual(await seen(), []);
      const after = await macScreen(page).boundingBox();
      assert.equal(Math.round(after.width), Math.round(2 * before.width));
      assert.equal(await page.evaluate(() => window.visualViewport.scale), 1);
      await slide([400, 500, 40, 20]);
      await lift();
      const place = await pixelAt(centre[0] + 60, centre[1] + 10 + 30);
      assert.deepEqual(await tap([700, 600]), [{ button: "left", ...place }]);
    },
  );
});
