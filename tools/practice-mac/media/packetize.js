import { counted16, hex, join, u16, u32, u8 } from "../wire/bytes.js";

const FRAGMENT_BYTES = 1200;
const START_CODE = hex("00 00 01");
const NO_ORDER = Buffer.alloc(0);

const hevcType = (unit) => (unit[0] >> 1) & 63;
const h264Type = (unit) => unit[0] & 31;

/** The NAL units of an Annex B picture. */
export function splitUnits(data) {
  const bytes = Buffer.from(data.buffer, data.byteOffset, data.length);
  const units = [];
  for (let code = bytes.indexOf(START_CODE); code >= 0;) {
    const start = code + START_CODE.length;
    code = bytes.indexOf(START_CODE, start);
    let end = code < 0 ? bytes.length : code;
    while (bytes[end - 1] === 0) end--;
    units.push(bytes.subarray(start, end));
  }
  return units;
}

function fragment(body, type, prefix, maxBytes, suffix = NO_ORDER) {
  const payloads = [];
  for (let at = 0; at < body.length; at += maxBytes) {
    const flags = (at === 0 ? 0x80 : 0) | (at + maxBytes >= body.length ? 0x40 : 0);
    payloads.push(
      Buffer.concat([prefix, u8(flags | type), suffix, body.subarray(at, at + maxBytes)]),
    );
  }
  return payloads;
}

/** RTP payloads for one HEVC picture. With strips, each carries the picture's `order` number. */
export function packetizeHevc(units, order, maxBytes = FRAGMENT_BYTES) {
  const number = order === null ? NO_ORDER : u16(order);
  const isParameterSet = (unit) => hevcType(unit) >= 32 && hevcType(unit) <= 34;
  const sets = units.filter(isParameterSet).map((unit) => counted16(unit));
  const payloads = units
    .filter((unit) => !isParameterSet(unit))
    .flatMap((unit) => {
      const body = unit.subarray(2);
      if (body.length <= maxBytes) return [join(unit.subarray(0, 2), number, body)];
      return fragment(body, hevcType(unit), u8(49 << 1, unit[1]), maxBytes, number);
    });
  return sets.length > 0 ? [join(u8(48 << 1, 1), number, ...sets), ...payloads] : payloads;
}

function box(name, ...parts) {
  const body = join(...parts);
  return join(u32(body.length + 8), name, body);
}

/** A Mac sends H.264 parameter sets inside an MP4 sample entry, not as NAL units. */
function sampleEntry(sps, pps, { width, height }) {
  const record = join(
    u8(1),
    sps.subarray(1, 4),
    u8(0xff, 0xe1),
    counted16(sps),
    u8(1),
    counted16(pps),
  );
  const fields = join(
    Buffer.alloc(6),
    u16(1),
    Buffer.alloc(16),
    u16(width, height),
    u32(72 << 16, 72 << 16, 0),
    u16(1),
    Buffer.alloc(32),
    u16(24, 0xffff),
  );
  return join(u8(0x92, 0, 0, 0), box("avc1", fields, box("avcC", record)));
}

export function packetizeH264(units, size) {
  const [sps, pps] = [7, 8].map((type) => units.find((unit) => h264Type(unit) === type));
  const payloads = units
    .filter((unit) => h264Type(unit) <= 5)
    .flatMap((unit) =>
      unit.length <= FRAGMENT_BYTES
        ? [unit]
        : fragment(unit.subarray(1), h264Type(unit), u8((unit[0] & 0xe0) | 28), FRAGMENT_BYTES),
    );
  return sps ? [sampleEntry(sps, pps, size), ...payloads] : payloads;
}
