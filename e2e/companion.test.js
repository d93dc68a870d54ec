import assert from "node:assert/strict";
import test from "node:test";
import { waitFor } from "../test/support/waitFor.js";
import { button, openApp, PHONE } from "./support/app.js";
import { askToPair, shownCode } from "./support/companion.js";

test("check 11: a paired phone moves the pointer, types and sends Command-C", async (t) => {
  const { page: tablet, mac, newPage, connect } = await openApp(t);
  await connect();
  const phone = await newPage({ size: PHONE, touch: true });
  await askToPair(phone);

  const wrongCode = (await shownCode(tablet)) === "0000" ? "0001" : "0000";
  await phone.getByLabel("Pairing code").fill(wrongCode);
  await phone.getByText("Session ended").waitFor();
  await phone.getByText("That was not the code on the tablet.").waitFor();
  await button(phone, "Try again").click();
  await phone.getByLabel("Pairing code").waitFor();
  await phone.getByLabel("Pairing code").fill(await shownCode(tablet));
  await button(tablet, "Phone paired").waitFor();

  const pad = await phone.getByRole("region", { name: "Trackpad" }).boundingBox();
  const cdp = await phone.context().newCDPSession(phone);
  const touch = (type, ...offsets) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((x, id) => ({ x: pad.x + x, y: pad.y + 100, id })),
    });
  const cursor = tablet.getByTestId("mac-cursor");
  const before = await cursor.boundingBox();
  await touch("touchStart", 100);
  for (const x of [120, 160, 200]) await touch("touchMove", x);
  await touch("touchEnd");
  await waitFor(async () => Math.abs((await cursor.boundingBox()).x - before.x - 150) < 3);

  await phone.keyboard.type("pad");
  await waitFor(() => mac.desktop.text.endsWith("pad"));
  await button(phone, "Command").tap();
  await button(phone, "Command, latched").waitFor();
  await phone.keyboard.type("c");
  await waitFor(() => mac.desktop.lastShortcut?.chord === "command+c");
  await button(phone, "Command").waitFor();

  await t.test("the link outlasts a preset change and a reconnect", async () => {
    await button(tablet, "Display").click();
    await tablet.getByRole("radio", { name: /^Larger/ }).click();
    await waitFor(() => mac.desktop.display.width === 1770);
    mac.cutLink();
    await tablet.getByText("Reconnecting").waitFor();
    await tablet.getByText("Reconnecting").waitFor({ state: "hidden" });
    await phone.keyboard.type("!");
    await waitFor(() => mac.desktop.text.endsWith("pad!"));
  });

  await t.test("when the session ends the phone says so", async () => {
    mac.endSession();
    await phone.getByText("The tablet has left the Mac.").waitFor();
    assert.ok(await phone.getByText("Session ended").isVisible());
  });
});
