import { ByteReader, concat, u32 } from "../../utils/bytes.js";

const SENDER_REPORT = 200;
const RATE_CONTROL_NAME = 0x5243544c; // "RCTL"
const BANDWIDTH_KBITS = 60_000;

const fromWords = (...words) => concat(...words.map(u32));
const halves = (high, low) => (high << 16) | (low & 0xffff);
const saturate = (value) => Math.max(0, Math.min(0xffff, Math.round(value)));

export const receiverReport = (ssrc) => fromWords(0x80c90001, ssrc);

/** A report, a picture loss indication and the old intra request: each convinces some Macs. */
export const keyFrameRequest = (ssrc, macSsrc) =>
  fromWords(0x80c90001, ssrc, 0x81ce0002, ssrc, macSsrc, 0x80c00001, ssrc);

/** What the Mac sets its bit rate by. `timestamp` and `ageMs` are those of the newest packet. */
export const rateReport = (ssrc, { timestamp, ageMs, nowMs, delayMs, packets }) =>
  fromWords(
    0x80cc0007,
    ssrc,
    RATE_CONTROL_NAME,
    0x85000004,
    halves(timestamp >>> 8, 0),
    saturate(ageMs),
    halves(Math.floor(nowMs * 1.024), saturate(delayMs * 8.192)),
    halves(packets & 0xfff, BANDWIDTH_KBITS),
  );

/** `{ ssrc, packetCount }` if the packet starts with a sender report. */
export function readSenderReport(packet) {
  if (packet[1] !== SENDER_REPORT || packet.length < 28) return null;
  const fields = new ByteReader(packet, "sender report").skip(4);
  return { ssrc: fields.u32(), packetCount: fields.skip(12).u32() };
}
