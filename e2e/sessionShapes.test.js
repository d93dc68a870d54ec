import assert from "node:assert/strict";
import test from "node:test";
import { waitFor } from "../test/support/waitFor.js";
import { button, openApp, PHONE } from "./support/app.js";
import { pauseClock, pictureBox, pressInToolbar, waitForDesktop } from "./support/session.js";

const LANDSCAPE = { width: PHONE.height, height: PHONE.width };
const HINGE = { orientation: "horizontal", offset: 420, maskLength: 12 };

const near = (a, b, tolerance = 1.5) => Math.abs(a - b) <= tolerance;

test("a session on a phone that turns and folds", async (t) => {
  const { page, mac, connect } = await openApp(t, { size: PHONE, touch: true });
  const cdp = await page.context().newCDPSession(page);
  await page.clock.install();
  await connect();
  await waitForDesktop(page, 600, 1302);

  const touch = (type, ...points) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([x, y], id) => ({ id, x, y })),
    });
  const reshape = (metrics) =>
    cdp.send("Emulation.setDeviceMetricsOverride", {
      deviceScaleFactor: 1,
      mobile: true,
      ...metrics,
    });
  const zoom = async (fittedHeight) => (await pictureBox(page)).height / fittedHeight;
  let pinchedZoom;

  await t.test("S8: the keyboard leaves the zoom and the desktop's size alone", async () => {
    await touch("touchStart", [196, 376], [196, 476]);
    for (let gap = 55; gap <= 100; gap += 5)
      await touch("touchMove", [196, 426 - gap], [196, 426 + gap]);
    await touch("touchEnd");
    await waitFor(async () => (await zoom(PHONE.height)) > 1.5);
    pinchedZoom = await zoom(PHONE.height);

    await pressInToolbar(page, "Show keyboard");
    const bar = await page.getByRole("toolbar", { name: "Keyboard bar" }).boundingBox();
    await waitFor(async () => near(await zoom(bar.y), pinchedZoom, 0.01));
    assert.ok((await page.getByTestId("mac-cursor").boundingBox()).y < bar.y);

    await button(page, "Close keyboard").click();
    await waitFor(async () => near(await zoom(PHONE.height), pinchedZoom, 0.01));
    assert.equal(mac.displayRequests.length, 1);
  });

  await t.test(
    "S8: three quick turns make one size change, and a click then lands right",
    async () => {
      // With the page's timers held, the turns are quick however busy this machine is.
      await pauseClock(page);
      for (const size of [LANDSCAPE, PHONE, LANDSCAPE]) {
        await reshape(size);
        await waitFor(async () => near(await zoom(size.height), pinchedZoom, 0.01));
        await page.clock.runFor(200);
      }
      await page.clock.resume();
      await waitForDesktop(page, 1302, 600);
      assert.equal(mac.displayRequests.length, 2);

      await page.mouse.click(300, 150);
      const click = await waitFor(() => mac.log.find(({ type }) => type === "click"));
      const { x, y, width, height } = await pictureBox(page);
      assert.ok(
        near(click.x, ((300 - x) * 1302) / width) && near(click.y, ((150 - y) * 600) / height),
      );
      assert.ok(near(width / LANDSCAPE.width, pinchedZoom, 0.01));
    },
  );

  await t.test("half-folded, the picture fills the top half and the keys are below", async () => {
    await touch("touchStart", [226, 150], [626, 150]);
    for (let gap = 180; gap >= 40; gap -= 20)
      await touch("touchMove", [426 - gap, 150], [426 + gap, 150]);
    await touch("touchEnd");

    await cdp.send("Emulation.setDevicePostureOverride", { posture: { type: "folded" } });
    await reshape({ ...PHONE, displayFeature: HINGE });
    await waitForDesktop(page, 600, 642);
    await page.getByText("On-screen keyboard").waitFor();
    const bar = await page.getByRole("toolbar", { name: "Keyboard bar" }).boundingBox();
    const picture = await pictureBox(page);
    assert.ok(near(picture.y, 0) && near(picture.height, HINGE.offset), JSON.stringify(picture));
    assert.ok(bar.y >= HINGE.offset + HINGE.maskLength, JSON.stringify(bar));
    assert.equal(mac.signIns.length, 1);
  });
});
