import { randomInt } from "node:crypto";
import { senderReport } from "./rtcp.js";
import { rtcpCipher, rtpProtector } from "./srtp.js";

const NEAR_WRAP = { sequence: 0xfffd, timestamp: 2 ** 32 - 2400 };

/** The audio or the video of one stream: its keys, its numbering and where it goes. */
export class Flow {
  #mac;
  #protectRtp;
  #reportCipher;
  #reportIndex = 0;
  #firstIndex;
  #nextIndexes = [];
  #totals = { timestamp: 0, packets: 0, bytes: 0 };
  /** Milliseconds since the viewer's last valid report. */
  quietMs = 0;
  heard = false;

  /** `destination` is null on a shared address, until a report shows where the viewer listens. */
  constructor(mac, name, { ssrc, viewerKey, macKey }, destination) {
    const { wrapNumbers } = mac.faults;
    this.#mac = mac;
    this.#protectRtp = rtpProtector(macKey);
    this.#reportCipher = rtcpCipher(macKey);
    this.#firstIndex = wrapNumbers ? NEAR_WRAP.sequence : randomInt(0xf000);
    this.name = name;
    this.udp = mac.udp[name];
    this.viewerSsrc = ssrc;
    this.viewerCipher = rtcpCipher(viewerKey);
    this.destination = destination;
    this.ssrc = randomInt(1, 2 ** 32 - 4);
    this.firstTimestamp = wrapNumbers ? NEAR_WRAP.timestamp : randomInt(2 ** 32);
  }

  /** One protected RTP packet. `ticks` counts from the start of the stream. */
  packet({ payloadType, marker, ticks, strip = 0, extension, payload }) {
    const index = this.#nextIndexes[strip] ?? this.#firstIndex;
    this.#nextIndexes[strip] = index + 1;
    const timestamp = (this.firstTimestamp + ticks) >>> 0;
    const header = Buffer.allocUnsafe(12 + (extension?.length ?? 0));
    header[0] = extension ? 0x90 : 0x80;
    header[1] = (marker ? 0x80 : 0) | payloadType;
    header.writeUInt16BE(index % 65536, 2);
    header.writeUInt32BE(timestamp, 4);
    header.writeUInt32BE(this.ssrc + strip, 8);
    extension?.copy(header, 12);

    this.#totals.timestamp = timestamp;
    this.#totals.packets++;
    this.#totals.bytes += payload.length;
    return this.#addressed(this.#protectRtp(header, payload, index));
  }

  report() {
    const report = senderReport({
      ssrc: this.ssrc,
      wallMs: this.#mac.clock.wall(),
      ...this.#totals,
    });
    return {
      ...this.#addressed(this.#reportCipher.protect(report, this.#reportIndex++)),
      isReport: true,
    };
  }

  #deliver = (bytes) => this.udp.send(bytes, this.destination);

  #addressed(bytes) {
    return { flow: this.name, bytes, deliver: this.#deliver };
  }
}
