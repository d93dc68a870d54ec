import assert from "node:assert/strict";
import crypto from "node:crypto";
import test from "node:test";
import { deflateSync } from "node:zlib";
import { InputSender } from "../../src/protocol/InputSender.js";
import * as client from "../../src/protocol/messages/clientMessages.js";
import { CursorShapes } from "../../src/protocol/messages/CursorShapes.js";
import { keyEvent, pointerEvent } from "../../src/protocol/messages/inputMessages.js";
import { blockEncryptor } from "../../src/protocol/transport/records.js";
import { FakeClock } from "../support/fakeClock.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { noticesIn, sizedRectangle } from "../support/wire.js";

const HEARTBEAT = "1400000400010004";
const noPause = async () => {};

vectorTest("the opening messages", "viewer-info.json", ({ cases, encryption_messages }) => {
  assert.equal(toHex(client.VIEWER_HELLO), cases[0].outputs.message);
  const ours = [client.KEY_REQUEST, client.RECORDS_START].map(toHex);
  assert.deepEqual(ours, Object.values(encryption_messages));
});

vectorTest("lists of encodings", "encodings.json", ({ cases }) => {
  for (const { inputs, outputs } of cases.filter((each) => each.inputs.encodings)) {
    assert.equal(toHex(client.setEncodings(inputs.encodings)), outputs.message);
  }
});

vectorTest("the display request", "display-configuration.json", ({ cases }) => {
  // The name, the millimetres, the ceiling and the number of modes are each client's own choice.
  const shared = (bytes) =>
    [
      [0, 2],
      [4, 12],
      [134, 142],
      [158, 166],
      [168, 196],
    ].map((range) => toHex(bytes.subarray(...range)));
  for (const { inputs, outputs } of cases) {
    if (inputs.hdr || !Number.isInteger(inputs.scale)) continue;
    const [ours, theirs] = [client.displayRequest(inputs), fromHex(outputs.message)];
    assert.deepEqual(shared(ours), shared(theirs));
    if (inputs.mode_count === 1) assert.deepEqual(ours.subarray(0, 14), theirs.subarray(0, 14));
  }
});

vectorTest("pointer events are clamped and wrapped", "input.json", ({ cases }) => {
  const pointers = cases.filter(({ inputs }) => inputs.kind === "encrypted pointer");
  assert.ok(pointers.length > 0);
  for (const { inputs, outputs } of pointers) {
    const sent = [];
    const encrypt = blockEncryptor(crypto, fromHex(inputs.record_key));
    const sender = new InputSender({
      channel: { send: (message) => sent.push(toHex(message)) },
      clock: new FakeClock(),
      // These vectors leave out the time since the last event.
      encrypt: (block) => encrypt(block.fill(0, 6, 10)),
    });
    sender.setLayout({ width: inputs.picture[0], height: inputs.picture[1] });
    sender.pointer(inputs);
    assert.deepEqual(sent, outputs.messages);
  }
});

vectorTest("input blocks match Apple's viewer", "real-mac/input-blocks.json", ({ cases }) => {
  const [click, key] = cases;
  const { block } = pointerEvent(click.expected, click.expected.microseconds_since_last);
  assert.equal(toHex(block), click.bytes);
  const { down, keysym, key_code: keyCode, microseconds_since_last: elapsed } = key.expected;
  const ours = keyEvent({ down, keysym, keyCode }, elapsed).block;
  ours[13] = key.expected.keyboard_type;
  assert.equal(toHex(ours), key.bytes);
});

vectorTest("cursor shapes", "cursor.json", async ({ cases }) => {
  for (const { note, inputs, outputs } of cases) {
    const shapes = new CursorShapes();
    const cursors = [];
    for (const notice of await noticesIn(fromHex(inputs.messages.join("")), 11)) {
      if (notice.type !== "cursor") continue;
      const shape = await shapes.select(notice, noPause);
      const { width, height, hotX, hotY, rgba } = shape ?? {};
      cursors.push(shape && { width, height, hotspot_x: hotX, hotspot_y: hotY, rgba: toHex(rgba) });
    }
    assert.deepEqual(cursors, outputs.cursors, note);
  }
});

test("stored cursor shapes are bounded, and the least used go first", async () => {
  const shapes = new CursorShapes();
  const chunks = [deflateSync(Buffer.alloc(5 * 512 * 512))];
  const select = (id, data) =>
    shapes.select({ id, width: 512, height: 512, chunks: data }, noPause);
  for (let id = 0; id < 34; id++) {
    await select(id, chunks);
    assert.ok(await select(0, []));
  }
  assert.equal(await select(1, []), null);
});

vectorTest("a real Mac's layouts", "real-mac/display-layout.json", async ({ cases }) => {
  for (const { bytes, expected } of cases) {
    const [{ layout }] = await noticesIn(sizedRectangle(1105, fromHex(bytes)));
    assert.deepEqual([layout.width, layout.height], [expected.pixel_width, expected.pixel_height]);
    assert.equal(layout.displayId, expected.count === 1 ? expected.displays[0].id : null);
    const displays = expected.displays.map(({ id, pixels, density, flags }) => ({
      id,
      width: pixels.right - pixels.left,
      height: pixels.bottom - pixels.top,
      scale: density,
      main: Boolean(flags & 1),
    }));
    assert.deepEqual(layout.displays, displays);
  }
});

vectorTest(
  "a real Mac's small rectangles",
  "real-mac/status-rectangles.json",
  async ({ cases }) => {
    const updates = cases.map(({ bytes, expected }) =>
      sizedRectangle(expected.encoding, fromHex(bytes)),
    );
    assert.deepEqual(await noticesIn(Buffer.concat(updates)), [
      { type: "keyboard", secureInput: false, layoutName: cases[1].expected.input_source },
    ]);
  },
);

test("every message that we ignore is skipped exactly", async () => {
  const rectangle = (size, encoding, body = "") => `00000001 00000000 ${size} ${encoding} ${body}`;
  const ignored = [
    "01 00 0000 0002 111111111111 222222222222",
    "02",
    "03 000000 00000002 6869",
    "04",
    "07",
    `15 ${"00".repeat(12)} 0300 aabbcc`,
    "1e 000000 00000007 00000001 ff",
    "20 000000 00000007 00000063 00000002 ffff",
    "51 0002 ffff",
    rectangle("00020001", "00000000", "11223344 55667788"),
    rectangle("00010001", "00000006", "00000001 ff"),
    rectangle("00010001", "00000010", "00000002 ffff"),
    rectangle("07800438", "ffffff21"),
    rectangle("00000000", "0000044c"),
    rectangle("00000000", "0000044d", `0000000000000000 0001 ${"ff".repeat(28)}`),
    rectangle("04000400", "00000450", "000003e8 00000002 ffff"),
    "0000ffff 00000000 00000000 ffffff20",
  ];
  for (const message of ignored) {
    assert.deepEqual(await noticesIn(fromHex(message + HEARTBEAT), 1), [
      { type: "status", code: 4 },
    ]);
  }
});

test("an unknown message or encoding is named", async () => {
  await assert.rejects(noticesIn(fromHex("63")), { details: { cause: "unknown message 99" } });
  await assert.rejects(noticesIn(fromHex("00000001 0000000000000000 000003f3")), {
    details: { cause: "unknown encoding 1011" },
  });
});
