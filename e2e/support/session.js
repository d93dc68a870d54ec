import { waitFor } from "../../test/support/waitFor.js";
import { button, macScreen, waitForPicture } from "./app.js";

/** Presses a button of the toolbar, unfolding it first if need be. */
export async function pressInToolbar(page, name) {
  await button(page, "Show toolbar").or(button(page, "Hide toolbar")).waitFor();
  if (await button(page, "Show toolbar").isVisible()) await button(page, "Show toolbar").click();
  await button(page, name).click();
}

/** Waits until no notice is over the picture, which is when input goes through. */
export const waitUntilLive = (page) => page.getByRole("status").waitFor({ state: "detached" });

/** Waits until the page shows a live desktop of this many pixels. */
export async function waitForDesktop(page, width, height) {
  await waitFor(async () => {
    const size = await waitForPicture(page);
    return size.width === width && size.height === height;
  }, `a desktop of ${width} × ${height}`);
  await waitUntilLive(page);
}

export const pictureBox = (page) => macScreen(page).boundingBox();

// The next two need `page.clock.install()` before the session starts.

/** Holds the page's timers. The clock can only stop in its future, so it first jumps 3 s. */
export const pauseClock = async (page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);

/** Hides or shows the tab. The wall clock first jumps by `awayMs`, as a sleeping device's does. */
export async function setVisible(page, visible, awayMs = 0) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + awayMs);
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    visible ? "visible" : "hidden",
  );
}
