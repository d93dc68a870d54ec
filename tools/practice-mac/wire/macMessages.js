import { constants, deflateSync } from "node:zlib";
import { counted16, counted32, f64, hex, i32, join, u16, u32, u8 } from "./bytes.js";
import { wrapBlocks } from "./records.js";

export const ENCODING = {
  pixels: 16,
  media: 1010,
  displayList: 1101,
  keys: 1103,
  cursor: 1104,
  layout: 1105,
  keysyms: 1107,
  keyboard: 1109,
  device: 1110,
};

export const STATUS = {
  ended: 1,
  clipboardChanged: 2,
  heartbeat: 4,
  asleep: 5,
  awake: 6,
  mayControl: 9,
  watchOnly: 10,
  sessionChanged: 17,
};

export const ALL_DISPLAYS = 0xffffffff;
const PIXEL_FORMAT = hex("2020000100ff00ff00ff100800000000");
const COMMANDS = "bff6e72fec";

/** The byte and the mask of a message type in a map of accepted types. */
const mapBit = (type) => [type >> 3, 0x80 >> (type & 7)];
export function mapHas(map, type) {
  const [index, mask] = mapBit(type);
  return (map[index] & mask) !== 0;
}

/** A zlib stream that ends at a sync flush, as a Mac's do. */
export const deflateOpen = (bytes) => deflateSync(bytes, { finishFlush: constants.Z_SYNC_FLUSH });

export function serverInit({ width, height, flags, name, withoutCommands = [] }) {
  const commands = hex(COMMANDS.padEnd(32, "0"));
  for (const [index, mask] of withoutCommands.map(mapBit)) commands[index] &= ~mask;
  // A real Mac gives a depth of 24 here, and of 32 in its layouts.
  const format = join(u8(32, 24), PIXEL_FORMAT.subarray(2));
  return join(u16(width, height), format, counted32(u16(0), u32(flags), commands, name));
}

export function loginChoices(allowed, userAtMac) {
  const name = Buffer.alloc(64);
  name.write(userAtMac);
  return counted16(u16(1), u32(allowed, 0), name);
}

export const loginOutcome = (outcome) => counted16(u16(1), u32(outcome), Buffer.alloc(74));

export const status = (code) => join(u8(0x14, 0), counted16(u16(1, code)));

const update = (encoding, body, geometry = [0, 0, 0, 0]) =>
  join(u16(0, 1, ...geometry), i32(encoding), body);
const information = (encoding, ...parts) => update(encoding, counted16(...parts));

export const recordKeys = (wrapKey, key, iv) =>
  update(ENCODING.keys, join(u32(1), wrapBlocks(wrapKey, join(key, iv))));

/** One solid black ZRLE tile; a viewer of the media stream only ever skips these. */
export const pixels = (width, height) =>
  update(ENCODING.pixels, counted32(deflateOpen(u8(1, 0, 0, 0))), [0, 0, width, height]);

const bounds = ({ top, left, bottom, right }) => u16(top, left, bottom, right);

export const layout = ({ points, pixels, current, state, displays }) =>
  information(
    ENCODING.layout,
    u16(5, points.width, points.height, pixels.width, pixels.height),
    u32(current, state),
    u16(displays.length),
    ...displays.map((display) =>
      join(
        f64(display.scale, 1),
        u32(display.id),
        bounds(display.points),
        bounds(display.pixels),
        u32(display.flags),
        PIXEL_FORMAT,
      ),
    ),
  );

export const vendorKeysyms = (keysyms) =>
  information(ENCODING.keysyms, u16(1, keysyms.length), u32(...keysyms));

export const keyboardState = (secureInput, layoutName) =>
  information(ENCODING.keyboard, u16(1), u32(secureInput ? 1 : 0), counted16(layoutName));

export function device(model) {
  const texts = [model, "unknown", "unknown"].map((text) => join(text, u8(0)));
  const lengths = u16(...texts.map((text) => text.length));
  return information(ENCODING.device, u16(2), u32(1, 0), lengths, ...texts, u32(0));
}

/** Without `rgba`, this picks a shape that the viewer has stored. */
export function cursor({ id, width, height, hotX, hotY, rgba }) {
  const geometry = [hotX, hotY, width, height];
  if (!rgba) return update(ENCODING.cursor, u32(id, 0), geometry);
  const count = width * height;
  const planes = Buffer.alloc(count * 5);
  for (let pixel = 0; pixel < count; pixel++) {
    const [red, green, blue, alpha] = rgba.subarray(pixel * 4, pixel * 4 + 4);
    planes.set([blue, green, red], pixel * 4);
    planes[count * 4 + pixel] = alpha;
  }
  return update(ENCODING.cursor, join(u32(id), counted32(deflateOpen(planes))), geometry);
}

const media = (kind, version, ...parts) =>
  information(ENCODING.media, u16(kind, version), u32(0), ...parts);

export const ports = (audio, video) =>
  media(1, 1, u16(audio), u32(1), u16(video), u32(1), Buffer.alloc(16));

export const answer = (audioList, videoList) =>
  media(2, 2, u16(audioList.length, videoList.length, 0), u32(0), audioList, videoList);

export const mediaError = (type, code) => media(3, 1, u32(type, code));

const pasteboard = (type) => (id, archive) =>
  join(u8(type, 0, 0, 0), u32(id, archive.length), counted32(deflateOpen(archive)));
export const clipboard = pasteboard(0x1f);
export const dragContents = pasteboard(0x20);
