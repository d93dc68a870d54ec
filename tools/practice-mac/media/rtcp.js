import { join, u16, u32, u8 } from "../wire/bytes.js";

const TYPE = { intraRequest: 192, senderReport: 200, receiverReport: 201, app: 204, feedback: 206 };
/** Picture loss, refresh and full intra request. */
const KEY_FRAME_FORMATS = [1, 2, 4];
const NTP_EPOCH_SECONDS = 2_208_988_800;

export const isRtcp = (datagram) =>
  datagram.length >= 8 && datagram[1] >= 192 && datagram[1] <= 223;

function describe(packet) {
  const type = packet[1];
  if (type === TYPE.receiverReport || type === TYPE.senderReport) return { kind: "report" };
  if (type === TYPE.intraRequest) return { kind: "keyFrame" };
  if (type === TYPE.feedback && KEY_FRAME_FORMATS.includes(packet[0] & 31)) {
    return { kind: "keyFrame" };
  }
  if (type !== TYPE.app || packet.length !== 32 || packet.toString("latin1", 8, 12) !== "RCTL") {
    return { kind: "other" };
  }
  return {
    kind: "rate",
    timestamp: packet.readUInt16BE(16),
    heldMs: packet.readUInt16BE(22),
    clock: packet.readUInt16BE(24),
    delayMs: packet.readUInt16BE(26) / 8.192,
    packets: packet.readUInt16BE(28) & 0xfff,
    kbitPerSecond: packet.readUInt16BE(30),
  };
}

/** The packets of a compound, or null if their lengths do not add up to it. */
export function parseCompound(bytes) {
  const packets = [];
  for (let at = 0; at < bytes.length;) {
    const rest = bytes.subarray(at);
    const size = isRtcp(rest) ? 4 * (rest.readUInt16BE(2) + 1) : Infinity;
    if (size > rest.length) return null;
    packets.push(describe(rest.subarray(0, size)));
    at += size;
  }
  return packets;
}

export function senderReport({ ssrc, wallMs, timestamp, packets, bytes }) {
  const seconds = Math.floor(wallMs / 1000) + NTP_EPOCH_SECONDS;
  const fraction = ((wallMs % 1000) / 1000) * 2 ** 32;
  const words = [ssrc, seconds, fraction, timestamp, packets, bytes].map((word) => word >>> 0);
  return join(u8(0x80, TYPE.senderReport), u16(words.length), u32(...words));
}
