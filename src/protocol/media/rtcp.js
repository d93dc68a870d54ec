const SENDER_REPORT = 200;
const RATE_CONTROL_NAME = 0x5243544c; // "RCTL"
const BANDWIDTH_KBITS = 60_000;

function fromWords(...words) {
  const bytes = new Uint8Array(words.length * 4);
  const view = new DataView(bytes.buffer);
  words.forEach((word, at) => view.setUint32(at * 4, word));
  return bytes;
}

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
  const view = new DataView(packet.buffer, packet.byteOffset, packet.length);
  return { ssrc: view.getUint32(4), packetCount: view.getUint32(20) };
}
