import { Painter } from "../desktop/Painter.js";
import { stripHeight } from "./chooseFormat.js";
import { openToneEncoder, openVideoEncoder } from "./encoders.js";
import { splitUnits } from "./packetize.js";

export const openSound = openToneEncoder;

/** Draws the desktop and encodes it. Strips take turns in one encoder, as on a Mac. */
export function openPictures({ desktop, clock }, format) {
  const { width, strips, drawsCursor } = format;
  const height = strips > 1 ? stripHeight(format.height) : format.height;
  const encoder = openVideoEncoder({ ...format, height, tuning: `qp=20:ref=${strips}` });
  const painter = new Painter(desktop, { width, height: height * strips, drawsCursor });
  let work = Promise.resolve();

  async function encodeChanges(wantsKeyFrame) {
    const areas = painter.paint(clock.now());
    const pictures = [];
    for (let strip = 0; strip < strips; strip++) {
      const [top, bottom] = [strip * height, (strip + 1) * height];
      const hasChanged = areas.some((area) => area.y < bottom && area.y + area.height > top);
      if (!wantsKeyFrame && !hasChanged) continue;
      const isKey = wantsKeyFrame && strip === 0;
      const pixels = painter.pixels.subarray(4 * width * top, 4 * width * bottom);
      pictures.push({ strip, isKey, units: splitUnits(await encoder.encode(pixels, isKey)) });
    }
    return pictures;
  }

  return {
    // Waiting for a microtask lets the rest of the same TCP read reach the desktop first.
    next: (wantsKeyFrame) => (work = work.then(() => encodeChanges(wantsKeyFrame))),
    close: () => void work.then(() => encoder.close()),
  };
}
