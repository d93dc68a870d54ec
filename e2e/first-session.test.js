import assert from "node:assert/strict";
import test from "node:test";
import { waitFor } from "../test/support/waitFor.js";
import { COLOURS } from "../tools/practice-mac/desktop/brush.js";
import { RAMP_GREYS } from "../tools/practice-mac/desktop/places.js";
import { button, macScreen, openApp, readPixels, waitForPicture } from "./support/app.js";
import { addMac, field, macRow } from "./support/macList.js";

const SIZE = { width: 800, height: 600 };

/** How many pixels of the editor's first line are darker on the page than its grey hint. */
async function ink({ page, mac }) {
  const { x, y } = mac.desktop.places.page;
  const rgba = await readPixels(page, { x, y, width: 200, height: 24 });
  return rgba.filter((value, at) => at % 4 === 1 && value < 80).length;
}

async function typeAndSee(app, word) {
  const before = await ink(app);
  await app.page.keyboard.type(word);
  await waitFor(() => app.mac.desktop.text.endsWith(word));
  await waitFor(async () => (await ink(app)) > before + 5 * word.length, "the word on the page");
}

async function assertColours({ page, mac }, greyTolerance) {
  const { ramp } = mac.desktop.places;
  const near = (pixel, colour, tolerance) =>
    assert.ok(
      colour.every((value, channel) => Math.abs(pixel[channel] - value) <= tolerance),
      `${pixel} is not ${colour}`,
    );
  for (const [index, grey] of RAMP_GREYS.entries()) {
    const x = ramp.x + (ramp.width * (index + 0.5)) / RAMP_GREYS.length;
    near(
      await readPixels(page, { x, y: ramp.y + ramp.height / 2 }),
      [grey, grey, grey],
      greyTolerance,
    );
  }
  // Greys are the same in every matrix, and the menu bar's dot is not.
  const accent = [...Buffer.from(COLOURS.accent.slice(1), "hex")];
  near(await readPixels(page, { x: 20, y: 15 }), accent, 5);
}

test("a first session", async (t) => {
  const app = await openApp(t, { size: SIZE });
  const { page, mac } = app;
  await addMac(page, { name: "Desk", host: mac.host, port: mac.port });
  await macRow(page, "Desk").click();
  await field(page, "Username").fill(mac.user);
  await field(page, "Password").fill(mac.password);
  await button(page, "Connect").click();
  await button(page, "Continue").click();
  assert.deepEqual(await waitForPicture(page), SIZE);

  await t.test("software decoding is labelled", () =>
    page.getByText("Software decoding").waitFor(),
  );

  await t.test("a typed word is in the Mac's log, and on the page", async () => {
    await typeAndSee(app, "hello");
    const typed = mac.log.filter(({ type }) => type === "text").map(({ text }) => text);
    assert.equal(typed.join(""), "hello");
  });

  await t.test("a click lands under the pointer, where the Mac's cursor is drawn", async () => {
    await page.mouse.click(300, 320);
    const { x, y } = await waitFor(() => mac.log.find(({ type }) => type === "click"));
    assert.deepEqual([x, y], [300, 320]);
    await waitFor(async () => {
      const box = await page.getByTestId("mac-cursor").boundingBox();
      return box.x <= x && x < box.x + box.width && box.y <= y && y < box.y + box.height;
    }, "the cursor at the pointer");
  });

  await t.test("S7: five greys stay distinct, and colours are right", () => assertColours(app, 2));

  await t.test("the last picture stays up through a reconnect", async () => {
    const before = await ink(app);
    mac.cutLink();
    const reconnecting = page.getByText(/^Reconnecting/);
    await reconnecting.waitFor();
    assert.equal(await ink(app), before);
    await reconnecting.waitFor({ state: "hidden" });
    await typeAndSee(app, " again");
  });

  await t.test("when the page goes, what it held is released and the Mac is left", async () => {
    await page.keyboard.down("Shift");
    await page.mouse.down();
    await waitFor(() => mac.desktop.heldKeys.length && mac.desktop.heldButtons.length);
    // A crash runs none of the page's own handlers.
    const devTools = await page.context().newCDPSession(page);
    devTools.send("Page.crash").catch(() => {});
    await waitFor(() => mac.viewers.size === 0);
    assert.deepEqual([mac.desktop.heldKeys, mac.desktop.heldButtons], [[], []]);
  });
});

test("a format that the browser can decode is decoded there", async (t) => {
  const app = await openApp(t, { size: SIZE });
  const { page, mac } = app;
  const saved = { host: mac.host, port: mac.port, serviceName: "Practice Mac", allowH264: true };
  await page.evaluate((text) => localStorage.setItem("v1/mac/one", text), JSON.stringify(saved));
  await page.reload();
  await page.getByRole("button", { name: /saved.*reachable$/i }).click();
  await waitForPicture(page);

  await page.getByText("H.264", { exact: true }).waitFor();
  await typeAndSee(app, "hello");
  // The H.264 encoder leaves the chroma of a grey one step off.
  await assertColours(app, 3);
});

test("sound plays in the page until it is muted, and a stopped bridge is named", async (t) => {
  const { page, mac, bridge, connect } = await openApp(t, { size: SIZE });
  await page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.loudBuffers = 0;
    AudioBufferSourceNode.prototype.start = function (when) {
      if (this.buffer.getChannelData(1).some((sample) => sample > 0.01)) window.loudBuffers++;
      start.call(this, when);
    };
  });
  const heard = () => page.evaluate(() => window.loudBuffers);
  await connect();
  mac.desktop.setAnimation(true);
  await waitFor(async () => (await heard()) > 20, "the tone");

  await button(page, "Mute").click();
  await waitFor(async () => {
    const [before, pictures] = [await heard(), mac.pictures.length];
    await waitFor(() => mac.pictures.length > pictures + 15);
    return (await heard()) === before;
  }, "silence");
  const muted = await heard();
  await button(page, "Unmute").click();
  await waitFor(async () => (await heard()) > muted, "the tone again");

  await bridge.close();
  await page.getByText("The program that serves this page has stopped.").waitFor();
  await macScreen(page).waitFor({ state: "hidden" });
});
