import nodeCrypto, { createCipheriv } from "node:crypto";
import * as fields from "../../src/utils/bytes.js";

const FRAGMENT_BYTES = 1200;
const hex = (text) => Buffer.from(text, "hex");
const u16 = (value) => Buffer.from(fields.u16(value));
const u32 = (value) => Buffer.from(fields.u32(value));

/** Parameter sets from x265 (128x64, 4:4:4) and x264 (128x72, 4:2:0). */
export const PARAMETER_SETS = {
  hevc: [
    "40010c01ffff0408000003009e0800000300001eba0240",
    "4201010408000003009e0800000300001e900204082cb7494985cd010000030001000003003c08",
    "4401c07030603120",
  ].map(hex),
  h264: ["6742c00bda082fe584000003000400000301e23c50aa80", "68ce010f20"].map(hex),
};

/** A stand-in for a coded slice, whose bytes depend on `seed`. */
export function sliceUnit(codec, isKey, length, seed) {
  const unit = createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16, u32(seed))).update(
    Buffer.alloc(length),
  );
  unit.set(codec === "hevc" ? [isKey ? 0x28 : 0x02, 0x01] : [isKey ? 0x65 : 0x41]);
  return unit;
}

const sized = (units) => units.flatMap((unit) => [u16(unit.length), unit]);

/** The payload that opens a key frame. */
export function parameterPayload(codec, sets = PARAMETER_SETS[codec]) {
  if (codec === "hevc") return Buffer.concat([hex("6001"), ...sized(sets)]);
  const [sps, pps] = sets;
  return Buffer.concat([
    hex("92000000"),
    Buffer.from("avc1"),
    Buffer.alloc(78),
    Buffer.from("avcC"),
    Buffer.from([1, sps[1], sps[2], sps[3], 0xff, 0xe1]),
    ...sized([sps]),
    Buffer.from([1]),
    ...sized([pps]),
  ]);
}

/** One NAL unit as RTP payloads: itself if it fits, else fragments. */
export function unitPayloads(codec, unit, fragmentBytes = FRAGMENT_BYTES) {
  if (unit.length <= fragmentBytes + 2) return [unit];
  const isHevc = codec === "hevc";
  const head = isHevc ? [(unit[0] & 0x81) | 0x62, unit[1]] : [(unit[0] & 0xe0) | 28];
  const type = isHevc ? (unit[0] >> 1) & 63 : unit[0] & 31;
  const payloads = [];
  for (let at = head.length; at < unit.length; at += fragmentBytes) {
    const flags = (at === head.length ? 0x80 : 0) | (at + fragmentBytes >= unit.length ? 0x40 : 0);
    payloads.push(
      Buffer.concat([Buffer.from([...head, flags | type]), unit.subarray(at, at + fragmentBytes)]),
    );
  }
  return payloads;
}

/** SRTP the plain way, with a cipher and an HMAC object for each packet. */
export class RtpSender {
  #crypto;
  #keys;
  count = 0;

  constructor(
    master,
    { ssrc = 0xf07b4767, index = 1000, payloadType = 100, crypto = nodeCrypto } = {},
  ) {
    this.#crypto = crypto;
    Object.assign(this, { ssrc, index, payloadType });
    this.#keys = [32, 20, 14].map((length, label) => {
      const iv = Buffer.concat([master.subarray(32), u16(0)]);
      iv[7] ^= label;
      return crypto
        .createCipheriv("aes-256-ctr", master.subarray(0, 32), iv)
        .update(Buffer.alloc(length));
    });
  }

  packet(payload, { timestamp = 0, marker = false, packetCount = null, padding = 0 } = {}) {
    const [cipherKey, authKey, salt] = this.#keys;
    const index = this.index++;
    this.count++;
    const rollover = u32(Math.floor(index / 65536));
    const first = 0x80 | (packetCount === null ? 0 : 0x10) | (padding ? 0x20 : 0);
    const header = Buffer.concat([
      Buffer.from([first, (marker ? 0x80 : 0) | this.payloadType]),
      u16(index),
      u32(timestamp),
      u32(this.ssrc),
      ...(packetCount === null ? [] : [hex("93010001"), u16(packetCount), u16(0)]),
    ]);
    const iv = Buffer.concat([u32(0), u32(this.ssrc), rollover, u16(index), u16(0)]);
    salt.forEach((byte, at) => (iv[at] ^= byte));
    const clear = Buffer.concat([payload, Buffer.alloc(padding, padding)]);
    const body = Buffer.concat([
      header,
      this.#crypto.createCipheriv("aes-256-ctr", cipherKey, iv).update(clear),
    ]);
    const tag = this.#crypto.createHmac("sha1", authKey).update(body).update(rollover).digest();
    return Buffer.concat([body, tag.subarray(0, 10)]);
  }

  /** The packets of one picture, ended by a marker, by their count, or by both. */
  picture(payloads, timestamp, { markers = true, counts = true } = {}) {
    return payloads.map((payload, at) =>
      this.packet(payload, {
        timestamp,
        marker: markers && at === payloads.length - 1,
        packetCount: counts ? payloads.length : null,
      }),
    );
  }
}
