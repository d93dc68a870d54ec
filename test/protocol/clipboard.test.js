import assert from "node:assert/strict";
import test from "node:test";
import { constants, deflateSync, inflateSync } from "node:zlib";
import * as fc from "fast-check";
import { MacClipboard } from "../../src/protocol/clipboard/MacClipboard.js";
import { MAX_CLIPBOARD_BYTES } from "../../src/protocol/linkInterface.js";
import { concat, toUtf8, u32 } from "../../src/utils/bytes.js";
import { FakeClock } from "../support/fakeClock.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { noticesIn, scriptedChannel } from "../support/wire.js";

function setUp() {
  const clock = new FakeClock();
  const { channel, written } = scriptedChannel(new Uint8Array(0), clock);
  const clipboard = new MacClipboard({ channel, clock, watching: true });
  const seen = [];
  clipboard.on("item", (item) => seen.push(item));
  const receive = async (message) => {
    clipboard.onContents((await noticesIn(message, 5000))[0]);
    await clock.run(0);
    return seen.splice(0);
  };
  return { channel, clipboard, written, receive };
}

const counted = (bytes) => concat(u32(bytes.length), bytes);
const flavour = (type, data, tags = []) =>
  concat(
    counted(toUtf8(type)),
    concat(u32(0), u32(tags.length / 2), ...tags.map((tag) => counted(toUtf8(tag)))),
    counted(data),
  );
function messageOf(flavours, size) {
  const archive = concat(u32(flavours.length), ...flavours);
  const packed = deflateSync(archive, { level: 1 });
  return concat([0x1f, 0, 0, 0], u32(0), u32(size ?? archive.length), counted(packed));
}

vectorTest("clipboard messages, both ways", "clipboard.json", async ({ cases }) => {
  for (const { note, inputs, outputs } of cases) {
    const { clipboard, written, receive } = setUp();
    if (inputs.records) {
      const [item] = await receive(fromHex(inputs.records.join("")));
      assert.equal(item?.text ?? null, outputs.text, note);
      if (item?.bytes) assert.equal(toHex(item.bytes), outputs.flavours[0].data);
    } else if (inputs.text) {
      await clipboard.write({ kind: "text", text: inputs.text });
      const message = Buffer.concat(written);
      assert.equal(toHex(message.subarray(0, 12)), outputs.message.slice(0, 24));
      assert.equal(message.readUInt32BE(12), message.length - 16);
      assert.equal(toHex(message.subarray(-4)), "0000ffff");
      const archive = inflateSync(message.subarray(16), { finishFlush: constants.Z_SYNC_FLUSH });
      assert.equal(toHex(archive), outputs.archive);
    } else if (inputs.request === "watch" || inputs.request === "fetch") {
      clipboard[inputs.request === "watch" ? "renewWatch" : "onChanged"]();
      assert.deepEqual(written.map(toHex), [outputs.message]);
    }
  }
});

vectorTest("a real Mac's clipboard", "real-mac/clipboard.json", async ({ cases }) => {
  const [{ bytes, expected }] = cases;
  const text = [{ kind: "text", text: expected.text }];
  assert.deepEqual(await setUp().receive(fromHex(bytes)), text);
  const { type, data } = expected.flavours.find((each) => each.type.includes("utf16"));
  assert.deepEqual(await setUp().receive(messageOf([flavour(type, fromHex(data))])), text);
});

test("whatever we write reads back the same", async () => {
  const text = fc
    .tuple(fc.string({ unit: "grapheme", minLength: 1 }), fc.constantFrom(1, 70_000))
    .map(([unit, times]) => ({
      kind: "text",
      text: `x${unit.slice(0, 4).toWellFormed().repeat(times)}`,
    }));
  const image = fc
    .uint8Array({ minLength: 1 })
    .map((bytes) => ({ kind: "image", type: "png", bytes }));
  const property = fc.asyncProperty(fc.oneof(text, image), async (item) => {
    const { clipboard, written, receive } = setUp();
    await clipboard.write(item);
    assert.deepEqual(await receive(concat(...written)), [item]);
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test("the best flavour within the limit is taken", async () => {
  const { receive } = setUp();
  const small = Uint8Array.of(1, 2, 3);
  const huge = new Uint8Array(MAX_CLIPBOARD_BYTES + 1);
  const png = [{ kind: "image", type: "png", bytes: small }];
  const pair = [flavour("public.tiff", huge), flavour("public.png", small)];
  assert.deepEqual(await receive(messageOf(pair)), png);
  const byTag = flavour("", small, ["public.mime-type", "image/png"]);
  assert.deepEqual(await receive(messageOf([byTag])), png);
  assert.deepEqual(await receive(messageOf([flavour("public.png", huge)])), [{ kind: "tooLarge" }]);
  const captioned = (text) => messageOf([flavour("public.utf8-plain-text", toUtf8(text)), pair[1]]);
  assert.deepEqual(await receive(captioned("https://example.com/a.png")), png);
  assert.deepEqual(await receive(captioned("A table")), [{ kind: "text", text: "A table" }]);
  const marked = flavour("public.utf16-plain-text", fromHex("fffe68006900"));
  assert.deepEqual(await receive(messageOf([marked])), [{ kind: "text", text: "hi" }]);
});

test("inflating stops at the declared size", async () => {
  const message = messageOf([flavour("public.png", new Uint8Array(5_000_000))], 100);
  assert.deepEqual(await setUp().receive(message), [{ kind: "unreadable" }]);
});

test("one fetch is out at a time, and only the newest contents count", async () => {
  const { clipboard, written, receive } = setUp();
  const text = (value) => messageOf([flavour("public.utf8-plain-text", toUtf8(value))]);
  for (let change = 0; change < 3; change++) clipboard.onChanged();
  assert.equal(written.length, 1);
  assert.deepEqual(await receive(text("old")), []);
  assert.equal(written.length, 2);
  assert.deepEqual(await receive(text("new")), [{ kind: "text", text: "new" }]);

  clipboard.onChanged();
  await clipboard.write({ kind: "text", text: "ours" });
  assert.deepEqual(await receive(text("overtaken")), []);
});

test("nothing is fetched while the watch is off", () => {
  const { clipboard, written } = setUp();
  clipboard.setWatching(false);
  clipboard.renewWatch();
  clipboard.onChanged();
  assert.deepEqual(written, []);
});

test("input goes ahead of an item that is still being packed", async () => {
  const { channel, clipboard, written, receive } = setUp();
  const item = { kind: "image", type: "png", bytes: new Uint8Array(1_000_000).fill(7) };
  const release = Uint8Array.of(0x10);
  const writing = clipboard.write(item);
  channel.send(release);
  assert.deepEqual(written.splice(0), [release]);
  // A fetch would overtake the item too, and bring back what it is about to replace.
  clipboard.onChanged();
  await writing;
  assert.deepEqual(await receive(concat(...written)), [item]);
});

test("an item that is still being packed gives way to a newer one, and to leaving", async () => {
  const { clipboard, written, receive } = setUp();
  const large = { kind: "text", text: "old".repeat(300_000) };
  const small = { kind: "text", text: "new" };
  await Promise.all([clipboard.write(large), clipboard.write(small)]);
  assert.equal(written.length, 1);
  assert.deepEqual(await receive(written.pop()), [small]);

  await Promise.all([clipboard.write(large), clipboard.close()]);
  assert.deepEqual(written, []);
});
