import assert from "node:assert/strict";
import test from "node:test";
import { MAX_CLIPBOARD_BYTES } from "../../src/protocol/linkInterface.js";
import { ClipboardSync } from "../../src/session/ClipboardSync.js";
import { hashItem } from "../../src/session/hashItem.js";
import { systemClock } from "../../src/utils/clock.js";
import { Emitter } from "../../src/utils/Emitter.js";
import { FakeClock } from "../support/fakeClock.js";
import { FakeDeviceClipboard } from "../support/FakeDeviceClipboard.js";

const text = (value) => ({ kind: "text", text: value });
const image = (size) => ({ kind: "image", type: "png", bytes: new Uint8Array(size).fill(7) });

async function rig({ enabled = true, onDevice } = {}) {
  const clock = new FakeClock();
  const device = new FakeDeviceClipboard();
  if (onDevice) device.copy(onDevice);
  const [sent, statuses, notices] = [[], [], []];
  const session = Object.assign(new Emitter(), {
    snapshot: { state: "idle" },
    sendClipboard: async (item) => void sent.push(item),
  });
  const sync = new ClipboardSync({ session, clipboard: device, clock });
  sync.on("status", (status) => statuses.push(status));
  sync.on("notice", ({ code }) => notices.push(code));
  sync.setEnabled(enabled);
  session.emit("live", true);
  const wait = (ms = 1000) => clock.run(ms);
  await wait();
  const macCopies = (item) => (session.emit("clipboard", item), wait());
  const deviceCopies = (...copy) => (device.copy(...copy), wait());
  return { clock, device, session, sync, sent, statuses, notices, wait, macCopies, deviceCopies };
}

test("a copy on the device is read once and sent within a second", async () => {
  const { device, sent, statuses, wait, deviceCopies } = await rig();
  await deviceCopies(text("one"));
  assert.deepEqual(sent, [text("one")]);
  await wait(10_000);
  assert.deepEqual([sent.length, device.prompts, statuses], [1, 1, ["idle", "sent"]]);
});

test("the Mac's echo is not written back, however late or out of turn", async () => {
  const { device, wait, macCopies, deviceCopies } = await rig();
  await deviceCopies(text("one"));
  await deviceCopies(text("two"));
  await macCopies(text("one"));
  await wait(60_000);
  await macCopies(text("two"));
  assert.deepEqual(device.writes, []);
});

test("earlier contents copied again still cross, in both directions", async () => {
  const { device, sent, macCopies, deviceCopies } = await rig();
  await deviceCopies(text("one"));
  await macCopies(text("two"));
  await macCopies(text("one"));
  await deviceCopies(text("two"));
  assert.deepEqual(device.writes, [text("two"), text("one")]);
  assert.deepEqual(sent, [text("one"), text("two")]);
});

test("a re-encoded image does not go back, even when the system counts it twice", async () => {
  const { device, sent, statuses, wait, macCopies } = await rig();
  await macCopies(image(2_000_000));
  device.changeCount += 1;
  await wait();
  assert.deepEqual([device.writes.length, sent, statuses.at(-1)], [1, [], "received"]);
});

test("a concealed item is read only for Command-V", async () => {
  const { device, sync, sent, deviceCopies } = await rig();
  await deviceCopies(text("secret"), { concealed: true });
  assert.deepEqual([device.prompts, sent], [0, []]);
  await sync.beforePaste();
  await sync.beforePaste();
  assert.deepEqual([device.prompts, sent], [1, [text("secret")]]);
});

test("connecting leaves the Mac's clipboard alone until Command-V", async () => {
  const { device, sync, sent } = await rig({ onDevice: text("earlier") });
  assert.deepEqual([device.prompts, sent], [0, []]);
  await sync.beforePaste();
  assert.deepEqual(sent, [text("earlier")]);
});

test("a held item is never pasted over a newer copy on the Mac", async () => {
  const { sync, sent, notices, macCopies } = await rig({ onDevice: text("earlier") });
  await macCopies({ kind: "tooLarge" });
  await sync.beforePaste();
  assert.deepEqual([sent, notices], [[], ["clipboardTooLarge"]]);
});

test("the Mac's item replaces a concealed one, though it is what the Mac held before", async () => {
  const { device, macCopies, deviceCopies } = await rig();
  await macCopies(text("one"));
  await deviceCopies(text("secret"), { concealed: true });
  await macCopies(text("one"));
  assert.deepEqual(device.item, text("one"));
});

test("a refused prompt is not repeated until the next copy", async () => {
  const { device, sync, sent, statuses, deviceCopies } = await rig();
  device.answerPrompt = () => false;
  await deviceCopies(text("one"));
  await sync.beforePaste();
  assert.deepEqual([device.prompts, sent, statuses.at(-1)], [1, [], "blocked"]);
  device.answerPrompt = () => true;
  await deviceCopies(text("two"));
  assert.deepEqual(sent, [text("two")]);
});

test("a copy made while away goes on return, once the system shows it", async () => {
  const { device, session, sent, wait, deviceCopies } = await rig();
  session.emit("live", false);
  device.visible = false;
  const { peeks } = device;
  await deviceCopies(text("new"));
  assert.equal(device.peeks, peeks);
  session.emit("live", true);
  await wait();
  assert.deepEqual(sent, []);
  device.visible = true;
  await wait();
  assert.deepEqual(sent, [text("new")]);
});

test("an outage during the prompt costs neither the item nor a second prompt", async () => {
  const { device, session, sent, wait, deviceCopies } = await rig();
  device.answerPrompt = () => (session.emit("live", false), true);
  await deviceCopies(text("one"));
  assert.deepEqual(sent, []);
  session.emit("live", true);
  await wait();
  assert.deepEqual([device.prompts, sent], [1, [text("one")]]);
});

test("10 MB crosses; more is skipped with one notice", async () => {
  const { sent, notices, deviceCopies } = await rig();
  await deviceCopies(image(MAX_CLIPBOARD_BYTES));
  await deviceCopies(image(MAX_CLIPBOARD_BYTES + 1));
  await deviceCopies(text("中".repeat(MAX_CLIPBOARD_BYTES / 2)));
  assert.deepEqual([sent.length, notices], [1, ["clipboardTooLarge", "clipboardTooLarge"]]);
});

test("failures are reported, and neither stop the sync nor hold up Command-V", async (t) => {
  const { device, sync, sent, statuses, notices, macCopies, deviceCopies } = await rig();
  const fail = () => Promise.reject(new Error("no"));
  t.mock.method(device, "write", fail, { times: 1 });
  await macCopies(image(10));
  t.mock.method(device, "read", fail, { times: 1 });
  device.copy(text("one"));
  await sync.beforePaste();
  await deviceCopies(text("two"));
  assert.deepEqual(notices, ["clipboardUnusable"]);
  assert.deepEqual([statuses, sent], [["idle", "blocked", "sent"], [text("two")]]);
});

test("nothing is touched while sync is off", async () => {
  const { device, sync, sent, macCopies, deviceCopies } = await rig({ enabled: false });
  await deviceCopies(text("one"));
  await macCopies(text("two"));
  assert.equal(sync.beforePaste(), undefined);
  assert.deepEqual([device.peeks, device.prompts, device.writes, sent], [0, 0, [], []]);
});

test("turning sync off during the prompt sends nothing", async () => {
  const { device, sync, sent, statuses, deviceCopies } = await rig();
  device.answerPrompt = () => (sync.setEnabled(false), true);
  await deviceCopies(text("one"));
  assert.deepEqual([sent, statuses], [[], ["idle", "off"]]);
});

test("dispose leaves no timer or listener", async () => {
  const { clock, session, sync } = await rig();
  sync.dispose();
  assert.deepEqual([clock.pendingTimers, session.eventNames()], [0, []]);
});

test("texts that differ only in an emoji across two slices hash differently", async () => {
  const tools = { digest: new FakeDeviceClipboard().digest, clock: systemClock };
  const ending = (emoji) => hashItem(text("a".repeat(64 * 1024 - 1) + emoji), tools);
  assert.notEqual(await ending("😀"), await ending("😁"));
});
