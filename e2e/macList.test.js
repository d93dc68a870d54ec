import assert from "node:assert/strict";
import { test } from "node:test";
import { button, openApp, PHONE } from "./support/app.js";
import { addMac, EMPTY_STATE, field, macRow, storedText } from "./support/macList.js";

const WINDOWS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 393, height: 852 },
  { width: 852, height: 393 },
];

/** The visible controls that have no name, are under 44 points or stick out sideways. */
const badControls = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("button, input, [role=switch], [role=radio], [role=checkbox]")]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        return (
          !control.ariaLabel ||
          Math.min(width, height) < 44 ||
          left < 0 ||
          right > window.innerWidth
        );
      })
      .map((control) => control.ariaLabel ?? control.outerHTML),
  );

test("the Mac list, with no Mac on the network", async (t) => {
  const { page } = await openApp(t, { practiceMac: false });

  await t.test("a fresh install shows the empty state", async () => {
    await page.getByText(EMPTY_STATE).waitFor();
    assert.equal(await button(page, "Use as keyboard for tablet").count(), 0);
  });

  await t.test("port 70000 blocks Save and shows the range", async () => {
    await addMac(page, { name: "Mini", host: "127.0.0.1", port: 70000 });
    await page.getByRole("alert").getByText("Port must be a number from 1 to 65535.").waitFor();
    assert.doesNotMatch(await storedText(page), /Mini/);
  });

  await t.test(
    "typed text outlives a rotation, and is not dropped without a question",
    async () => {
      await button(page, "Settings").click();
      await button(page, "Keep editing").click();
      await page.setViewportSize(PHONE);
      assert.equal(await field(page, "Name").inputValue(), "Mini");
      await button(page, "Back").click();
      await button(page, "Discard").click();
      await button(page, "Use as keyboard for tablet").waitFor();
    },
  );

  await t.test("a Mac is added from the keyboard alone, and is there after a restart", async () => {
    await button(page, "Add by address").press("Enter");
    for (const [name, text] of Object.entries({
      Name: "Desk",
      Host: " vnc://127.0.0.1:1/ ",
      Port: "",
    })) {
      await field(page, name).and(page.locator(":focus")).waitFor();
      await page.keyboard.type(`${text}\n`);
    }
    await page.getByRole("heading", { name: "Saved Macs" }).waitFor();
    await page.reload();
    await button(page, "Desk, 127.0.0.1:1, saved").waitFor();
  });

  await t.test("Space works a switch, and Escape closes a sheet", async () => {
    await button(page, "Settings").click();
    await page.getByRole("switch", { name: "Clipboard sync" }).press("Space");
    await page.getByRole("switch", { name: "Clipboard sync", checked: false }).waitFor();
    await button(page, /^Scroll direction/).click();
    await page.getByRole("radio", { name: "Standard" }).press("Escape");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await button(page, "Back").click();
  });

  await t.test(
    "every control is named, 44 points and inside the window, at four sizes",
    async () => {
      const stops = [
        [macRow(page, "Desk"), "Connect"],
        [button(page, "Back"), "Edit Desk"],
        [button(page, "Edit Desk"), "Delete this Mac"],
        [button(page, "Back"), "Edit Desk"],
        [button(page, "Settings"), "Forget all saved Macs"],
        [button(page, /^Shortcut bar/), "Add shortcut"],
        [button(page, "Add shortcut"), "Save"],
      ];
      for (const size of WINDOWS) {
        await page.setViewportSize(size);
        await page.reload();
        for (const [control, arrival] of stops) {
          await control.click();
          await button(page, arrival).waitFor();
          assert.deepEqual(await badControls(page), [], `by "${arrival}" at width ${size.width}`);
        }
      }
    },
  );
});
