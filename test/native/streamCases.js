import assert from "node:assert/strict";
import test from "node:test";
import { MacLink } from "../../src/protocol/MacLink.js";
import { systemClock } from "../../src/utils/clock.js";
import { Painter } from "../../tools/practice-mac/desktop/Painter.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { waitFor } from "../support/waitFor.js";

const SIZE = { width: 960, height: 600 };
const LARGER = { width: 1024, height: 640 };

/** How many pixels are far from the brightness that the Mac's desktop has now. */
function wrongPixels(picture, mac) {
  const { width, height } = picture;
  const painter = new Painter(mac.desktop, { width, height, drawsCursor: false });
  painter.paint(systemClock.now());
  const { pixels } = painter;
  const luma = picture.toBytes();
  let wrong = 0;
  for (let at = 0; at < width * height; at++) {
    const wanted =
      0.2126 * pixels[4 * at] + 0.7152 * pixels[4 * at + 1] + 0.0722 * pixels[4 * at + 2];
    if (Math.abs(luma[at] - wanted) > 48) wrong++;
  }
  return wrong;
}

export function streamCases(name, port) {
  test(`${name}: the engine streams the practice Mac's picture and sound, through a resize`, async (t) => {
    const mac = await withPracticeMac(t, { host: "127.0.0.2", video: "live" });
    const seen = {};
    const openAudio = (format) => {
      const sink = port.openAudio(format);
      sink.native.inner.on("samples", (samples) => (seen.samples = samples.length));
      return sink;
    };
    const link = new MacLink({ port: { ...port, openAudio }, clock: systemClock });
    for (const event of ["sink", "error", "stats"]) {
      link.on(event, (payload) => (seen[event] = payload));
    }
    const picture = () => {
      assert.equal(seen.error, undefined);
      return seen.sink?.sink.native.inner.lastPicture;
    };
    const showsDesktop = ({ width }) =>
      waitFor(() => picture()?.width === width && wrongPixels(picture(), mac) === 0, "the desktop");

    try {
      const account = { username: mac.user, password: mac.password };
      link.connect(mac.host, mac.port, account, { display: { ...SIZE, scale: 1 } });
      await showsDesktop(SIZE);
      const before = { ...picture() };
      before.toBytes();

      const text = "through the native transport";
      for (const character of text) {
        for (const down of [true, false]) link.sendKey({ down, keysym: character.codePointAt(0) });
      }
      await waitFor(() => mac.desktop.text.includes(text));
      assert.ok(wrongPixels(before, mac) > 100, "the comparison must notice the typing");
      await showsDesktop(SIZE);

      link.setPreset(LARGER.width, LARGER.height, 1);
      await showsDesktop(LARGER);
      await waitFor(() => seen.samples && seen.stats);
      assert.deepEqual([seen.samples, seen.stats.droppedFull], [2 * 480, 0]);
    } finally {
      await link.disconnect();
    }
  });
}
