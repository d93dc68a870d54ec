import assert from "node:assert/strict";
import crypto from "node:crypto";
import { readArchive } from "../../../src/protocol/clipboard/archive.js";
import { CursorShapes } from "../../../src/protocol/messages/CursorShapes.js";
import { readMessage } from "../../../src/protocol/messages/readMessage.js";
import { inflatingStream } from "../../../src/protocol/transport/zlib.js";
import { counted16, join, u16, u32 } from "../../../tools/practice-mac/wire/bytes.js";
import { noticesIn, scriptedChannel } from "../../support/wire.js";
import * as macSays from "../macSays.js";

const KEYS = { key: Buffer.alloc(16, 1), iv: Buffer.alloc(16, 2) };
const noPause = async () => {};
const isSize = (value) => Number.isInteger(value) && value > 0;

/** Takes a notice as far as the engine takes it, and checks what comes out. */
async function unpack(notice, shapes = new CursorShapes()) {
  if (notice.type === "cursor") {
    const shape = await shapes.select(notice, noPause);
    if (shape) assert.equal(shape.rgba.length, 4 * shape.width * shape.height);
  } else if (notice.type === "clipboard" && notice.chunks) {
    const stream = inflatingStream(notice.chunks, "clipboard", noPause);
    const item = await readArchive(stream, notice.rawSize, noPause);
    assert.ok(!item || item.kind === "tooLarge" || (item.text ?? item.bytes).length > 0);
  } else if (notice.layout) {
    assert.ok(isSize(notice.layout.width) && isSize(notice.layout.height));
  }
}

const reading = (build) => async (m) => {
  const bytes = m.bytes(join(...m.several(3, () => build(m))), 0.3);
  const shapes = new CursorShapes();
  for (const notice of await noticesIn(bytes, m.pick([1, 7, 4096]))) await unpack(notice, shapes);
};

export const messages = reading(macSays.anyMessage);
export const answer = reading(macSays.answer);
export const cursor = reading(macSays.cursor);
export const clipboard = reading(macSays.clipboard);

/** Sealed by hand, since the inner length must be able to lie under a good hash. */
export async function records(m) {
  const bodies = m.several(3, () => macSays.anyMessage(m));
  const cipher = crypto.createCipheriv("aes-128-cbc", KEYS.key, KEYS.iv).setAutoPadding(false);
  const sealed = bodies.map((body, counter) => {
    const padding = Buffer.alloc(-(body.length + 22) & 15);
    const plain = join(u16(m.number(body.length, 16)), body, padding);
    const hash = crypto.hash("sha1", join(u32(counter), plain), "buffer");
    return counted16(cipher.update(join(plain, hash)));
  });
  const { channel } = scriptedChannel(m.bytes(join(...m.list(sealed))));
  channel.startRecords(KEYS, () => {});
  for (let left = bodies.length; left > 0; left--) await readMessage(channel.incoming, unpack);
}
