import assert from "node:assert/strict";
import test from "node:test";
import { inspect } from "node:util";
import { waitFor } from "../test/support/waitFor.js";
import { button, openApp, PHONE, waitForPicture } from "./support/app.js";
import { pair } from "./support/companion.js";
import { addMac, field, macRow, signIn, storedText } from "./support/macList.js";
import { pressInToolbar, waitUntilLive } from "./support/session.js";

const SMALL_TABLET = { width: 800, height: 600 };
const SECRETS = {
  user: "quillon",
  password: "marmoset-41",
  wrongPassword: "pangolin-17",
  typed: "wombatword",
  typedOnPhone: "axolotlword",
  copiedHere: "capybara-copy",
  copiedOnMac: "narwhal-copy",
};

/** Keeps every value that the page stores, since one that is later overwritten has still leaked. */
async function recordWrites(page, writes) {
  await page.exposeFunction("recordWrite", (text) => writes.push(text));
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      window.recordWrite(`${key} ${value}`);
      setItem.call(this, key, value);
    };
  });
}

/** A console message's own text abridges objects, so this reads its arguments whole. */
async function inFull(message) {
  const values = await Promise.all(message.args().map((argument) => argument.jsonValue()));
  return [message.text(), values];
}

test("a whole visit leaves no secret in storage or in a console", async (t) => {
  const bridgeConsole = ["debug", "info", "log", "warn", "error"].map((name) =>
    t.mock.method(console, name),
  );
  const { user, password } = SECRETS;
  const app = await openApp(t, { size: SMALL_TABLET, practiceMac: { user, password } });
  const { page: tablet, mac } = app;
  const phone = await app.newPage({ size: PHONE, touch: true });
  const writes = [];
  for (const page of [tablet, phone]) await recordWrites(page, writes);
  await tablet.context().grantPermissions(["clipboard-read", "clipboard-write"]);

  await addMac(tablet, { name: "Desk", host: mac.host, port: mac.port });
  await signIn(tablet, "Desk", { user, password: SECRETS.wrongPassword });
  await tablet.getByText("Incorrect username or password.").waitFor();
  await field(tablet, "Password").fill(password);
  await button(tablet, "Connect").click();
  await waitForPicture(tablet);
  await waitUntilLive(tablet);

  await tablet.keyboard.type(SECRETS.typed);
  await waitFor(() => mac.desktop.text.endsWith(SECRETS.typed), "the typed word");
  await tablet.evaluate((text) => navigator.clipboard.writeText(text), SECRETS.copiedHere);
  await waitFor(() => mac.desktop.clipboard?.text === SECRETS.copiedHere, "the tablet's copy");
  mac.desktop.copy({ kind: "text", text: SECRETS.copiedOnMac });
  const pasted = () => tablet.evaluate(() => navigator.clipboard.readText());
  await waitFor(async () => (await pasted()) === SECRETS.copiedOnMac, "the Mac's copy");

  const code = await pair(phone, tablet);
  await phone.keyboard.type(SECRETS.typedOnPhone);
  await waitFor(() => mac.desktop.text.endsWith(SECRETS.typedOnPhone), "the phone's word");

  await pressInToolbar(tablet, "Disconnect");
  await macRow(tablet, "Desk").click();
  await waitForPicture(tablet);
  await waitUntilLive(tablet);
  mac.endSession();
  await tablet.getByText("The session was ended on the Mac.").waitFor();

  // This line shows that the page's console is being read, nested values included.
  await tablet.evaluate(() => console.debug({ deep: { inside: "canary" } }));
  await waitFor(() => app.consoleMessages.some((message) => message.type() === "debug"));
  const traces = inspect(
    [
      writes,
      await Promise.all([tablet, phone].map(storedText)),
      await Promise.all(app.consoleMessages.map(inFull)),
      bridgeConsole.flatMap(({ mock }) => mock.calls.map((call) => call.arguments)),
    ],
    { depth: null, maxArrayLength: null, maxStringLength: null, breakLength: Infinity },
  );
  assert.ok(traces.includes("canary") && writes.some((text) => text.includes(mac.hostKey)));
  for (const [name, secret] of Object.entries(SECRETS)) assert.ok(!traces.includes(secret), name);
  // Four digits also turn up inside ids and dates.
  assert.doesNotMatch(traces, new RegExp(`["'\\s]${code}\\\\?["']`));
  for (const page of [tablet, phone]) {
    assert.deepEqual(await page.evaluate(() => indexedDB.databases()), []);
  }
});
