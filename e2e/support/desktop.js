import { waitFor } from "../../test/support/waitFor.js";
import { macScreen, openApp } from "./app.js";

const isMarker = ({ type, key, down }) => type === "key" && key === "f9" && !down;

/** The app, streaming from a practice Mac, with ways to see what input did there. */
export async function openDesktop(t, options) {
  const app = await openApp(t, options);
  const { page, mac } = app;
  await app.connect();
  const cdp = await page.context().newCDPSession(page);
  let read = 0;

  /** What the Mac has logged since the last call. A tap of F9 marks the end of it. */
  async function seen() {
    await page.keyboard.press("F9");
    await waitFor(() => mac.log.slice(read).some(isMarker), "input to reach the Mac");
    const entries = mac.log.slice(read).filter(({ key }) => key !== "f9");
    read = mac.log.length;
    return entries;
  }

  /** The Mac's pixel under a point of the page. */
  async function pixelAt(x, y) {
    const box = await macScreen(page).boundingBox();
    const { width, height } = mac.desktop.display;
    return {
      x: Math.round(((x - box.x) * width) / box.width),
      y: Math.round(((y - box.y) * height) / box.height),
    };
  }

  // The first picture can be drawn a moment before input is let through.
  await waitFor(async () => {
    await page.keyboard.press("F8");
    return mac.log.some(({ key }) => key === "f8");
  }, "input to be let through");
  await seen();
  return { ...app, cdp, seen, pixelAt };
}
