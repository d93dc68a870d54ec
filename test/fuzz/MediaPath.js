import crypto from "node:crypto";
import { MediaStreams } from "../../src/protocol/media/MediaStreams.js";
import { JOB_WORDS, slotSizeOf } from "../../src/protocol/media/ring.js";
import { Srtcp } from "../../src/protocol/media/Srtcp.js";
import { deriveKeys, RTP_LABEL, TAG_BYTES } from "../../src/protocol/media/srtpKeys.js";
import { UdpFlow } from "../../tools/node-port/UdpFlow.js";
import { atOnce, FakeClock } from "../support/fakeClock.js";
import { FakeAudioSink, FakeVideoSink } from "../support/fakeSinks.js";
import { ENDPOINTS, handFedDgram } from "../support/mediaRig.js";
import { RtpSender } from "../support/rtpSender.js";

// More than a case sends. Making a ring of the real size would take most of its time.
const SLOTS = 128;
const ZERO_DIGEST = Buffer.alloc(20);
const ZERO_ROLLOVER = Buffer.alloc(4);

const noHash = { update: () => noHash, digest: () => ZERO_DIGEST };
const noCipher = { update: (bytes) => bytes };

/** A packet is good if its tag ends in zero. */
class ClearFlow extends UdpFlow {
  setKeys() {}

  unprotect(count) {
    const { ring, lengths, jobs } = this;
    for (let job = 0; job < count * JOB_WORDS; job += JOB_WORDS) {
      const end = jobs[job] * slotSizeOf(this) + lengths[jobs[job]];
      jobs[job + 3] = ring[end - 1] === 0 ? 1 : 0;
    }
  }
}

export const SEALED = { crypto, Flow: UdpFlow };
export const CLEAR = {
  crypto: {
    createCipheriv: () => noCipher,
    createHmac: () => noHash,
    timingSafeEqual: (a, b) => Buffer.compare(a, b) === 0,
  },
  Flow: ClearFlow,
};

/** The real packet path and a Mac's senders, cheap enough to make afresh for each case. */
export class MediaPath {
  clock = new FakeClock();
  sinks = [];
  #dgram = handFedDgram();
  #crypto;
  #authKey;
  #offers = 0;

  constructor(codec, { crypto: ciphers, Flow }) {
    const { clock, sinks } = this;
    const port = {
      crypto: ciphers,
      openFlow: (options) =>
        new Flow({ clock, dgram: this.#dgram, afterReads: atOnce }, { ...options, slots: SLOTS }),
      openVideo: (config) => sinks[sinks.push(new FakeVideoSink(clock, config)) - 1],
      openAudio: (config) => new FakeAudioSink(clock, config),
    };
    this.codec = codec;
    this.#crypto = ciphers;
    this.media = new MediaStreams({ port, clock });
    this.offer();
  }

  /** Starts a stream under a new key. */
  offer() {
    const { codec } = this;
    const key = Buffer.alloc(46, ++this.#offers);
    const keys = { sendKey: key, receiveKey: key, ssrc: 1 };
    const sender = (options) => new RtpSender(key, { ...options, crypto: this.#crypto });
    this.video = sender({ payloadType: codec === "hevc" ? 100 : 123 });
    this.audio = sender({ ssrc: 77, payloadType: 101 });
    this.reports = new Srtcp(this.#crypto, key);
    this.#authKey = deriveKeys(this.#crypto, key, RTP_LABEL).authKey;
    this.media.open(ENDPOINTS);
    this.media.start({ codec, audio: keys, video: keys, accepts: () => true });
  }

  /** Changes a sealed packet, header and all, and gives it a good tag again. */
  retag(change, packet) {
    const body = change(packet.subarray(0, -TAG_BYTES));
    const hmac = this.#crypto.createHmac("sha1", this.#authKey);
    return Buffer.concat([
      body,
      hmac.update(body).update(ZERO_ROLLOVER).digest().subarray(0, TAG_BYTES),
    ]);
  }

  deliver(flow, packet) {
    this.#dgram.sockets.get(ENDPOINTS[`${flow}Port`]).emit("message", new Uint8Array(packet));
  }
}
