import assert from "node:assert/strict";
import test from "node:test";
import { waitFor } from "../test/support/waitFor.js";
import { button, macScreen, openApp } from "./support/app.js";
import {
  pauseClock,
  pictureBox,
  pressInToolbar,
  setVisible,
  waitForDesktop,
  waitUntilLive,
} from "./support/session.js";

const TOOLBAR_CHORD = "Control+Alt+Shift+KeyM";

test("a session on a tablet", async (t) => {
  const { page, mac, connect } = await openApp(t);
  await page.clock.install();
  await connect();
  await waitForDesktop(page, 1180, 820);
  const snapshot = () => macScreen(page).evaluate((canvas) => canvas.toDataURL());

  /** Leaves for a while, during which the Mac stops its stream and its desktop changes once. */
  async function stayAway(ms, meanwhile) {
    await setVisible(page, false);
    mac.stopStream();
    mac.desktop.editor.type("while away ");
    const stale = await snapshot();
    await meanwhile?.();
    await setVisible(page, true, ms);
    return stale;
  }

  await t.test(
    "check 6: the bar's Command and then C send Command-C, and Command lets go",
    async () => {
      await pressInToolbar(page, "Show keyboard");
      await button(page, "Command").click();
      await button(page, "Command, latched").waitFor();
      await page.keyboard.press("c");
      await waitFor(() => mac.desktop.lastShortcut?.chord === "command+c");
      await button(page, "Command").waitFor();
      await page.keyboard.press("c");
      await waitFor(() => mac.desktop.text === "c");
      await button(page, "Close keyboard").click();
    },
  );

  await t.test("check 12: the picture and a low cursor move above the keyboard", async () => {
    await page.mouse.move(400, 800);
    await waitFor(() => mac.desktop.pointer.y === 800);
    await page.keyboard.press(TOOLBAR_CHORD);
    await button(page, "Show keyboard").waitFor();
    await page.keyboard.press("ArrowLeft");
    await page.keyboard.press("Enter");

    await page.getByText("On-screen keyboard").waitFor();
    const bar = await page.getByRole("toolbar", { name: "Keyboard bar" }).boundingBox();
    await waitFor(async () => {
      const { y, height } = await pictureBox(page);
      return y >= 0 && Math.abs(y + height - bar.y) < 1;
    });
    const cursor = page.getByTestId("mac-cursor");
    assert.ok(await cursor.isVisible());
    assert.ok((await cursor.boundingBox()).y < bar.y - 5);
    await button(page, "Close keyboard").click();
  });

  await t.test(
    "the Display sheet works from the keyboard, which then returns to the Mac",
    async () => {
      await page.keyboard.press(TOOLBAR_CHORD);
      await button(page, "Display").waitFor();
      await page.keyboard.press("Enter");
      const stats = page.getByRole("switch", { name: "Show statistics" });
      await waitFor(async () => {
        await page.keyboard.press("Tab");
        return stats.evaluate((row) => row === document.activeElement);
      });
      await page.keyboard.press("Space");
      await page.keyboard.press("Escape");
      await stats.waitFor({ state: "detached" });
      await page.getByRole("group", { name: "Statistics" }).getByText("1180 × 820").waitFor();

      await page.keyboard.type("at");
      await waitFor(() => mac.desktop.text === "cat" && mac.desktop.heldKeys.length === 0);
    },
  );

  await t.test("check 8: after 10 s away the picture is fresh, on the same sign-in", async () => {
    const stale = await stayAway(10_000);
    await waitFor(async () => (await snapshot()) !== stale, "a fresh picture");
    await waitUntilLive(page);
    assert.equal(mac.signIns.length, 1);
  });

  await t.test(
    "check 7: Larger desktop changes the resolution on the same connection",
    async () => {
      await pressInToolbar(page, "Display");
      await page.getByRole("radio", { name: "Larger desktop" }).click();
      await waitForDesktop(page, 1770, 1230);
      assert.equal(mac.desktop.display.width, 1770);
      assert.equal(mac.signIns.length, 1);
    },
  );

  await t.test(
    "check 9: after 60 s away it reconnects by itself, over the last picture",
    async () => {
      const stale = await stayAway(60_000, () => pauseClock(page));
      await page.getByRole("status").getByText("Reconnecting").waitFor();
      assert.equal(await snapshot(), stale);
      await page.clock.resume();
      await waitFor(async () => (await snapshot()) !== stale, "a fresh picture");
      await waitForDesktop(page, 1770, 1230);
      assert.equal(mac.signIns.length, 2);
    },
  );

  await t.test(
    "check 9: when three attempts fail, the Mac list says so and offers Retry",
    async () => {
      const before = mac.connections.length;
      await stayAway(60_000, () => mac.setFaults({ hangUp: true }));
      // The waits between attempts are skipped, a little at a time.
      await waitFor(async () => {
        await page.clock.fastForward(250);
        return button(page, "Retry").isVisible();
      });
      await page.getByText("The Mac turned the connection away.").waitFor();
      assert.equal(mac.connections.length - before, 3);
    },
  );
});
