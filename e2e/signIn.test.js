import assert from "node:assert/strict";
import { test } from "node:test";
import { button, openApp, waitForPicture } from "./support/app.js";
import { addMac, field, macRow, signIn, storedText } from "./support/macList.js";

const SMALL_TABLET = { width: 800, height: 600 };

test("signing in to a Mac that was added by address", async (t) => {
  const { page, mac } = await openApp(t, { size: SMALL_TABLET });
  await addMac(page, { name: "Desk", host: mac.host, port: mac.port });

  await t.test("it is marked reachable", () => button(page, /^Desk,.*reachable$/).waitFor());

  await t.test("a wrong password is reported, and is not remembered", async () => {
    await signIn(page, "Desk", { user: mac.user, password: "not-the-password" });
    await page.getByText("Incorrect username or password.").waitFor();
    assert.doesNotMatch(await storedText(page), /not-the-password|rememberCredentials\\":true/);

    await button(page, "Back").click();
    await macRow(page, "Desk").click();
    assert.equal(await field(page, "Username").inputValue(), "");
    await button(page, "Back").click();
  });

  await t.test("with Remember on, the next tap connects without a prompt", async () => {
    await signIn(page, "Desk", mac);
    await waitForPicture(page);
    await button(page, "Disconnect").click();

    await macRow(page, "Desk").click();
    await waitForPicture(page);
    const stored = await storedText(page);
    assert.ok(stored.includes(mac.hostKey));
    assert.ok(!stored.includes(mac.password));
  });
});
