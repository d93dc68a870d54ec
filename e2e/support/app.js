import assert from "node:assert/strict";
import path from "node:path";
import { waitFor } from "../../test/support/waitFor.js";
import { startBridge } from "../../tools/bridge/index.js";
import { startPracticeMac } from "../../tools/practice-mac/index.js";
import { launchBrowser } from "./browser.js";

const WEB_DIRECTORY = path.resolve(
  process.env.WEB_BUILD_DIR ?? path.join(import.meta.dirname, "../../dist/web"),
);

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 393, height: 852 };

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** The canvas that shows the Mac. */
export const macScreen = (page) => page.getByRole("img", { name: "Mac screen" });

/** The RGBA bytes of a rectangle of the picture, in the Mac's pixels. */
export const readPixels = (page, { x, y, width = 1, height = 1 }) =>
  macScreen(page).evaluate(
    (canvas, area) => Array.from(canvas.getContext("2d").getImageData(...area).data),
    [x, y, width, height],
  );

/** Waits until the page has drawn a picture, and gives its size in pixels. */
export const waitForPicture = (page) =>
  waitFor(
    () =>
      macScreen(page).evaluate(
        (canvas) => canvas.hasAttribute("width") && { width: canvas.width, height: canvas.height },
      ),
    "the first picture",
  );

async function connect(page) {
  await page
    .getByRole("button", { name: /^Practice Mac/ })
    .first()
    .click();
  await waitForPicture(page);
}

/**
 * The browser build in Chromium, with a bridge and a practice Mac in this process. When the test
 * ends all are closed, and it fails on any violation at the Mac or uncaught error in a page.
 */
export async function openApp(t, { practiceMac = {}, ...options } = {}) {
  const mac = practiceMac ? await startPracticeMac(practiceMac) : undefined;
  return openAppFor(t, mac, options);
}

/** The same for a Mac that is already running, which is closed with the rest. */
export async function openAppFor(t, mac, { size, touch, bonjour = false } = {}) {
  const bridge = await startBridge({ webDirectory: WEB_DIRECTORY, practiceMac: mac, bonjour });
  const launching = launchBrowser();
  const pageErrors = [];
  const consoleMessages = [];
  t.after(async () => {
    await launching.then((browser) => browser.close()).catch(() => {});
    await bridge.close();
    await mac?.close();
    assert.deepEqual(pageErrors, []);
    assert.deepEqual(mac?.violations ?? [], []);
  });
  const browser = await launching;

  async function newPage({ size = TABLET, touch = false } = {}) {
    const context = await browser.newContext({ viewport: size, hasTouch: touch, isMobile: touch });
    const page = await context.newPage();
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    page.on("console", (message) => consoleMessages.push(message));
    await page.goto(bridge.url);
    return page;
  }

  const page = await newPage({ size, touch });
  return { page, mac, bridge, newPage, consoleMessages, connect: () => connect(page) };
}
