import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import test from "node:test";
import { Input } from "../../src/input/Input.js";
import { systemClock } from "../../src/utils/clock.js";
import { clipboard } from "../../tools/practice-mac/wire/macMessages.js";
import { Hands } from "../support/Hands.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { openSyncedSession } from "../support/syncedSession.js";
import { waitFor } from "../support/waitFor.js";

const text = (value) => ({ kind: "text", text: value });
const image = (size) => ({ kind: "image", type: "png", bytes: new Uint8Array(randomBytes(size)) });

async function rig(t) {
  const opening = Promise.withResolvers();
  // Registered first, so that the Mac is left before it closes.
  t.after(async () => (await opening.promise).close());
  const mac = await withPracticeMac(t);
  opening.resolve(openSyncedSession(mac));
  const { device, session, sync } = await opening.promise;

  const beforePaste = () => sync.beforePaste();
  const input = new Input({ mac: session, clock: systemClock, platform: "ios", beforePaste });
  t.after(() => input.dispose());
  session.on("live", (live) => input.setLive(live));
  input.setLive(true);
  const hands = new Hands(input, systemClock);

  /** Types a full stop, and waits until the Mac has that and so everything before it. */
  async function settle() {
    await sync.beforePaste();
    hands.down(".").up(".");
    await waitFor(() => mac.desktop.text.endsWith("."), "the full stop");
  }

  async function macCopies(item) {
    const count = device.writes.length;
    mac.desktop.copy(item);
    await waitFor(() => device.writes.length > count, "the Mac's copy");
  }

  const paste = () => hands.down("command").down("v").up("v").up("command");
  const logged = (type) => mac.log.filter((entry) => entry.type === type);
  return { mac, device, session, sync, settle, macCopies, paste, logged };
}

test("N3: the Mac's text and image each arrive once, and nothing goes back", async (t) => {
  const { mac, device, settle, macCopies, logged } = await rig(t);
  const items = [text("Grüße 中文 😀"), image(2_000_000)];
  for (const item of items) await macCopies(item);
  device.changeCount += 1;
  await settle();
  assert.deepEqual(device.writes, items);
  assert.deepEqual([mac.clipboardFetches.length, logged("clipboard")], [2, []]);
});

test("the device's image reaches the Mac whole, and its echo is dropped", async (t) => {
  const { mac, device, session, settle, logged } = await rig(t);
  const item = image(2_000_000);
  let echoed = false;
  session.on("clipboard", () => (echoed = true));
  device.copy(item);
  await waitFor(() => echoed, "the echo");
  await settle();
  assert.deepEqual(mac.desktop.clipboard, item);
  assert.deepEqual([logged("clipboard").length, device.writes], [1, []]);
});

test("N4: Command-V straight after a return pastes the new copy, once", async (t) => {
  const { mac, device, session, settle, macCopies, paste } = await rig(t);
  await macCopies(text("old"));
  session.suspend();
  device.copy(text("new"));
  const prompt = Promise.withResolvers();
  device.answerPrompt = () => prompt.promise;
  session.resume();
  paste();
  await waitFor(() => device.prompts === 1, "the prompt");
  prompt.resolve(true);
  await settle();
  assert.equal(mac.desktop.text, "new.");
});

test("N4: after a refused prompt the Mac keeps its own, and nobody is asked again", async (t) => {
  const { mac, device, session, settle, macCopies, paste } = await rig(t);
  await macCopies(text("old"));
  session.suspend();
  device.copy(text("new"));
  device.answerPrompt = () => false;
  session.resume();
  paste();
  paste();
  await settle();
  assert.deepEqual([mac.desktop.text, device.prompts], ["oldold.", 1]);
});

test("an image over 10 MB on the Mac gives a notice, and the next copy still crosses", async (t) => {
  const { mac, device, sync, macCopies } = await rig(t);
  const notices = [];
  sync.on("notice", ({ code }) => notices.push(code));
  mac.desktop.copy({ kind: "image", type: "png", bytes: new Uint8Array(11 * 2 ** 20) });
  await waitFor(() => notices.length > 0, "the notice");
  await macCopies(text("next"));
  assert.deepEqual([notices, device.writes], [["clipboardTooLarge"], [text("next")]]);
});

test("a damaged item from the Mac gives a notice, and the connection goes on", async (t) => {
  const { mac, device, sync, macCopies } = await rig(t);
  const notices = [];
  sync.on("notice", ({ code }) => notices.push(code));
  mac.sendMessage(clipboard(0, Buffer.from("not an archive")));
  await waitFor(() => notices.length > 0, "the notice");
  await macCopies(text("next"));
  assert.deepEqual([notices, device.writes], [["clipboardUnusable"], [text("next")]]);
  assert.equal(mac.signIns.length, 1);
});
