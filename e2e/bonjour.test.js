import assert from "node:assert/strict";
import { isolatedTest } from "../test/support/isolatedNetwork.js";
import { advertise } from "../tools/bridge/bonjour.js";
import { button, openApp } from "./support/app.js";
import { EMPTY_STATE, macRow } from "./support/macList.js";

const TITLE = "a Mac announced over Bonjour is listed once, and goes when it says goodbye";

isolatedTest(import.meta.filename, TITLE, async (t) => {
  const { page } = await openApp(t, { practiceMac: false, bonjour: true });
  await page.getByText(EMPTY_STATE).waitFor();

  const withdraw = await advertise({ name: "Studio Mac", type: "_rfb._tcp", port: 5900 });
  try {
    const announcedAt = performance.now();
    await button(page, /^Studio Mac,.*reachable$/).waitFor();
    t.diagnostic(`listed ${Math.round(performance.now() - announcedAt)} ms after it was announced`);
    assert.equal(await macRow(page, "Studio Mac").count(), 1);
  } finally {
    await withdraw();
  }
  await page.getByText(EMPTY_STATE).waitFor();
});
