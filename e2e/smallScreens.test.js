import assert from "node:assert/strict";
import test from "node:test";
import { waitFor } from "../test/support/waitFor.js";
import { button, openApp } from "./support/app.js";
import { pair } from "./support/companion.js";
import { pressInToolbar } from "./support/session.js";

const NARROW = { width: 320, height: 568 };
const SHORT = { width: 568, height: 320 };
const SMALL_TABLET = { width: 800, height: 600 };
const THUMB = 44;

async function assertWithinReach(page, names) {
  for (const name of names) {
    const { x, width, height } = await button(page, name).boundingBox();
    assert.ok(x >= 0 && x + width <= page.viewportSize().width, `${name} is in the window`);
    assert.ok(width >= THUMB && height >= THUMB, `${name} is large enough`);
  }
}

test("the narrowest window holds the whole toolbar and keyboard bar", async (t) => {
  const { page, connect } = await openApp(t, { size: NARROW, touch: true });
  await connect();
  await assertWithinReach(page, ["Disconnect", "Display", "Hide toolbar"]);
  await pressInToolbar(page, "Show keyboard");
  await assertWithinReach(page, ["Command", "Escape", "Tab", "Close keyboard"]);
});

test("a small phone on its side keeps a trackpad above its keyboard", async (t) => {
  const { page: tablet, newPage, connect } = await openApp(t, { size: SMALL_TABLET });
  await connect();
  const phone = await newPage({ size: NARROW, touch: true });
  await pair(phone, tablet);
  await phone.setViewportSize(SHORT);

  const pad = phone.getByRole("region", { name: "Trackpad" });
  await waitFor(async () => {
    const { width, height } = await pad.boundingBox();
    return width > NARROW.width && height > 2 * THUMB && height < SHORT.height / 2;
  }, "room for two fingers");
  await assertWithinReach(phone, ["Disconnect", "Command", "Close keyboard"]);
});
