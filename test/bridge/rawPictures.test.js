import assert from "node:assert/strict";
import test from "node:test";
import { readRawPictures } from "../../src/services/bridge/rawPictures.js";
import { chooseDecoders } from "../../tools/bridge/PageMedia.js";
import { RawPictureFeed } from "../../tools/bridge/RawPictureFeed.js";

const picture = (shade, width = 2) => ({
  width,
  height: 2,
  format: "I444",
  toBytes: () => new Uint8Array(width * 6).fill(shade),
});

/** What a page reads of everything written, when it arrives a byte at a time. */
async function readBack(written) {
  const stream = new ReadableStream({
    type: "bytes",
    start(controller) {
      for (const byte of Buffer.concat(written)) controller.enqueue(Uint8Array.of(byte));
      controller.close();
    },
  });
  const pictures = [];
  await assert.rejects(
    readRawPictures(stream, ({ width, format, pixels }) =>
      pictures.push([new Uint8Array(pixels).at(-1), width, format]),
    ),
    /ended/,
  );
  return pictures;
}

test("a slow page skips stale pictures and still gets the last", async () => {
  const written = [];
  const feed = new RawPictureFeed();
  feed.offer(picture(1));
  feed.attach({ write: (bytes) => written.push(bytes) });
  feed.offer(picture(2));
  feed.offer(picture(3));
  assert.deepEqual(await readBack(written), [[1, 2, "I444"]]);

  feed.taken();
  feed.taken();
  feed.offer(picture(4, 6));
  assert.deepEqual(await readBack(written), [
    [1, 2, "I444"],
    [3, 2, "I444"],
    [4, 6, "I444"],
  ]);
});

test("the Mac is offered the browser's HEVC if it has any, and otherwise the bridge's", () => {
  const software = { hevc444: "soft", hevc420: "soft", h264: "soft" };
  assert.deepEqual(chooseDecoders({ hevc444: null, hevc420: null, h264: "own" }, software), {
    ...software,
    h264: "own",
  });
  assert.deepEqual(chooseDecoders({ hevc444: null, hevc420: "own", h264: null }, software), {
    hevc444: null,
    hevc420: "own",
    h264: "soft",
  });
});
