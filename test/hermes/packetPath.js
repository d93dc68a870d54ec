import { MediaStreams } from "../../src/protocol/media/MediaStreams.js";
import { fromHex } from "../../src/utils/bytes.js";
import { Emitter } from "../../src/utils/Emitter.js";

const KEYS = { sendKey: new Uint8Array(46), receiveKey: new Uint8Array(46), ssrc: 1 };
const nothing = () => {};

/** Hermes has no crypto of its own. These give fixed bytes, which is enough to derive a salt. */
const crypto = {
  createCipheriv: () => ({ update: (bytes) => bytes.map((byte, at) => byte ^ (0x91 + 7 * at)) }),
  createHmac: () => ({ update: () => ({ digest: () => new Uint8Array(20) }) }),
};

/** Takes the place of the native flow. Its packets are in the clear, and every job is good. */
class ClearFlow extends Emitter {
  constructor({ slots, slotSize }, clock) {
    super();
    this.ring = new Uint8Array(slots * slotSize);
    this.lengths = new Int32Array(slots);
    this.arrivals = new Float64Array(slots);
    this.jobs = new Int32Array(slots * 8);
    this.gather = new Int32Array(slots * 6);
    for (let job = 0; job < slots; job++) this.jobs[job * 8 + 3] = 1;
    Object.assign(this, { slotSize, head: 0, now: clock.now, poll: () => this.head });
    Object.assign(this, { setKeys: nothing, unprotect: nothing, send: nothing, stats: () => ({}) });
  }

  /** `length` may be more than is written, where the rest does not matter. */
  receive(bytes, length = bytes.length) {
    const slot = this.head++ % this.lengths.length;
    this.ring.set(bytes, slot * this.slotSize);
    this.lengths[slot] = length;
    this.arrivals[slot] = this.now();
  }
}

/** The real MediaStreams over a ClearFlow. `onPicture(flow, first, count)` is the video sink. */
export function openPacketPath(codec, clock, onPicture) {
  const flows = [];
  const sink = new Emitter();
  sink.submit = (flow, first, count, time) => {
    onPicture(flow, first, count);
    sink.emit("decoded", { time });
    return true;
  };
  const openFlow = (options) => flows[flows.push(new ClearFlow(options, clock)) - 1];
  const media = new MediaStreams({ port: { crypto, openFlow, openVideo: () => sink }, clock });
  media.open({ local: "a", peer: "b", audioPort: 1, videoPort: 2 });
  media.start({ codec, audio: KEYS, video: KEYS, accepts: () => true });
  return { media, flow: flows[1] };
}

const mix = (sum, value) => (Math.imul(sum, 31) + value) | 0;

/** The checksum that `replay` gives for a picture. */
export const checksum = (bytes) => bytes.reduce(mix, 0);

/** Feeds batches of clear packets through the path, and returns all that came of it. */
export default function replay({ codec, batches }) {
  const result = { pictures: [], jobs: 0, sent: [], format: null };
  let now = 0;
  const clock = { now: () => now, setTimeout: nothing, clearTimeout: nothing };
  const { media, flow } = openPacketPath(codec, clock, ({ ring, gather }, first, count) => {
    let sum = 0;
    for (let at = first * 3; at < (first + count) * 3; at += 3) {
      sum = ring.subarray(gather[at], gather[at] + gather[at + 1]).reduce(mix, sum);
    }
    result.pictures.push(sum);
  });
  flow.send = (bytes) => result.sent.push(checksum(bytes));
  flow.unprotect = (count) => {
    result.jobs = flow.jobs.subarray(0, count * 8).reduce(mix, result.jobs);
  };
  media.on("sink", ({ format: { width, height, chroma } }) => {
    result.format = { width, height, chroma };
  });
  for (const batch of batches) {
    now += 16;
    batch.forEach((packet) => flow.receive(fromHex(packet)));
    flow.emit("packets");
  }
  const { lost, keyFrameRequests } = media.stats();
  return { ...result, lost, keyFrameRequests };
}
