import { malformed } from "../../utils/errors.js";

const MAX_DISPLAYS = 25;
const MAIN_DISPLAY = 1;

function readSize(body) {
  const [top, left, bottom, right] = [body.i16(), body.i16(), body.i16(), body.i16()];
  return { width: right - left, height: bottom - top };
}

function readDisplay(body) {
  const density = body.f64();
  const id = body.skip(8).u32();
  const points = readSize(body);
  const pixels = readSize(body);
  const main = (body.u32() & MAIN_DISPLAY) !== 0;
  body.skip(16);
  const scale = (density || pixels.width / points.width) > 1 ? 2 : 1;
  return { id, ...pixels, scale, main };
}

/**
 * What the Mac is showing, in pixels. `displayId` is null while several displays are sent as one.
 * Null if there is nothing to show, as between two configurations.
 */
export function parseLayout(body) {
  const desktop = { width: body.skip(6).u16(), height: body.u16() };
  const sentId = body.u32();
  const count = body.skip(4).u16();
  if (count > MAX_DISPLAYS) throw malformed("display count");
  const displays = Array.from({ length: count }, () => readDisplay(body));
  const shown = count === 1 ? displays[0] : displays.find(({ id }) => id === sentId);
  const { width, height } = shown ?? desktop;
  if (count === 0 || width <= 0 || height <= 0) return null;
  return {
    width,
    height,
    scale: (shown ?? displays[0]).scale,
    displayId: shown?.id ?? null,
    displays,
  };
}
