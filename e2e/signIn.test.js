import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp, waitForPicture } from "./support/app.js";
import { addMac, button, field, macRow, storedText } from "./support/macList.js";

const SMALL_TABLET = { width: 800, height: 600 };

test("signing in to a Mac that was added by address", async (t) => {
  const { page, mac } = await openApp(t, { size: SMALL_TABLET });
  await addMac(page, { name: "Desk", host: mac.host, port: mac.port });

  async function signIn(password) {
    await macRow(page, "Desk").click();
    await field(page, "Username").fill(mac.user);
    await field(page, "Password").fill(password);
    await page.getByRole("switch", { name: "Remember on this device" }).click();
    await button(page, "Connect").click();
    await button(page, "Continue").click();
  }

  await t.test("it is marked reachable", () => button(page, /^Desk,.*reachable$/).waitFor());

  await t.test("a wrong password is reported, and is not remembered", async () => {
    await signIn("not-the-password");
    await page.getByText("Incorrect username or password.").waitFor();
    assert.doesNotMatch(await storedText(page), /not-the-password|rememberCredentials\\":true/);

    await button(page, "Back").click();
    await macRow(page, "Desk").click();
    assert.equal(await field(page, "Username").inputValue(), "");
    await button(page, "Back").click();
  });

  await t.test("with Remember on, the next tap connects without a prompt", async () => {
    await signIn(mac.password);
    await waitForPicture(page);
    await button(page, "Disconnect").click();

    await macRow(page, "Desk").click();
    await waitForPicture(page);
    const stored = await storedText(page);
    assert.ok(stored.includes(mac.hostKey));
    assert.ok(!stored.includes(mac.password));
  });
});
