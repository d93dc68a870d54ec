import assert from "node:assert/strict";
import { test } from "node:test";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { waitFor } from "../test/support/waitFor.js";
import { openApp } from "./support/app.js";

const SMALL_TABLET = { width: 800, height: 600 };

function picture(width, format) {
  const canvas = createCanvas(width, 8);
  canvas.getContext("2d").fillRect(0, 0, width, 4);
  return new Uint8Array(canvas.toBuffer(`image/${format}`));
}

const pastedText = (page) => page.evaluate(() => navigator.clipboard.readText());

const pastedImageWidth = (page) =>
  page
    .evaluate(async () => {
      const [entry] = await navigator.clipboard.read();
      return (await createImageBitmap(await entry.getType("image/png"))).width;
    })
    .catch(() => null);

const copyImage = (page, bytes) =>
  page.evaluate((values) => {
    const blob = new Blob([new Uint8Array(values)], { type: "image/png" });
    return navigator.clipboard.write([new ClipboardItem({ "image/png": blob })]);
  }, Array.from(bytes));

test("the clipboard syncs both ways", async (t) => {
  const { page, mac, connect } = await openApp(t, { size: SMALL_TABLET });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await connect();
  const status = (name) => page.getByRole("button", { name }).waitFor();
  const sentToMac = () =>
    mac.log.filter(({ type }) => type === "clipboard").map(({ item }) => item);

  await t.test("the Mac's text is pasteable", async () => {
    mac.desktop.copy({ kind: "text", text: "Grüße 中文 😀" });
    await status("Clipboard received from the Mac");
    assert.equal(await pastedText(page), "Grüße 中文 😀");
  });

  await t.test("so are its PNG and JPEG images", async () => {
    for (const [type, width] of Object.entries({ png: 21, jpeg: 22 })) {
      mac.desktop.copy({ kind: "image", type, bytes: picture(width, type) });
      await waitFor(async () => (await pastedImageWidth(page)) === width, `the ${type}`);
    }
  });

  await t.test("text and an image copied here reach the Mac, and nothing else does", async () => {
    // Command-V waits for the sync, so once the Mac has it any echo would have come first.
    await page.keyboard.press("Meta+v");
    await waitFor(() => mac.log.some(({ chord }) => chord === "command+v"), "Command-V");
    await page.evaluate(() => navigator.clipboard.writeText("from the tablet"));
    await waitFor(() => mac.desktop.clipboard.text === "from the tablet", "the text");
    await copyImage(page, picture(23, "png"));
    await waitFor(() => mac.desktop.clipboard.kind === "image", "the image");
    const [first, second, ...rest] = sentToMac();
    assert.deepEqual([first.text, rest], ["from the tablet", []]);
    assert.equal((await loadImage(second.bytes)).width, 23);
  });

  await t.test("Command-V straight after a copy pastes that copy", async () => {
    await page.evaluate(() => {
      const counted = new Promise((resolve) => (navigator.clipboard.onclipboardchange = resolve));
      return navigator.clipboard.writeText("just copied").then(() => counted.then(() => {}));
    });
    await page.keyboard.press("Meta+v");
    await waitFor(() => mac.desktop.text.endsWith("just copied"), "the paste");
  });

  await t.test("an image over 10 MB is skipped with a toast", async () => {
    mac.desktop.copy({ kind: "image", type: "png", bytes: new Uint8Array(11 * 2 ** 20) });
    await page.getByText("The copied item is over 10 MB, so it was not synced.").waitFor();
    assert.equal(await pastedText(page), "just copied");
  });
});
