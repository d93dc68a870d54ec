import { hash } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { MacLink } from "../../src/protocol/MacLink.js";
import { CODECS } from "../../src/protocol/media/codecs.js";
import { slotSizeOf } from "../../src/protocol/media/ring.js";
import { describeFormat } from "../../src/protocol/media/videoFormat.js";
import { annexB } from "../../tools/node-port/gather.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { startPracticeMac } from "../../tools/practice-mac/index.js";
import { encodeClip } from "./encodeClip.js";
import { atOnce, FakeClock } from "./fakeClock.js";
import { FakeAudioSink, FakeVideoSink } from "./fakeSinks.js";
import { MemoryNetwork } from "./MemoryNetwork.js";

const CLIP = { codec: "hevc", chroma: "444", width: 64, height: 64, params: "keyint=-1" };
const LIMIT = { maxWidth: 8192, maxHeight: 8192 };

/** The hash of the pixels that a real decoder makes of each coded picture, in turn. */
async function pixelHashes(format, pictures) {
  const sink = createNodePort().openVideo(format);
  const hashes = [];
  for (const ring of pictures) {
    const shown = new Promise((resolve) => sink.once("picture", resolve).once("error", resolve));
    sink.submit({ ring, gather: Int32Array.of(0, ring.length, 0) }, 0, 1, hashes.length);
    const picture = await shown;
    if (!picture.toBytes) break;
    hashes.push(hash("sha1", picture.toBytes()));
    sink.removeAllListeners();
  }
  sink.close();
  return hashes;
}

/** A sink that also notes the RTP timestamp of each picture, to match it with what was sent. */
class TracingSink extends FakeVideoSink {
  submit(flow, first, ...rest) {
    if (!super.submit(flow, first, ...rest)) return false;
    const offset = flow.gather[first * 3];
    const header = offset - (offset % slotSizeOf(flow));
    this.pictures.at(-1).timestamp = new DataView(flow.ring.buffer).getUint32(header + 4);
    return true;
  }
}

/** A moving picture with one key frame, and the hash that each picture must decode to. */
export async function prepareClip(seconds) {
  const luma = (x, n) => ((x + n) * (x + n) * 7 + n) % 251;
  const units = await encodeClip({ ...CLIP, luma, pictures: seconds * 60 });
  const coded = units.map(annexB);
  const format = describeFormat(CODECS.hevc, units[0].slice(0, 3));
  return { coded, format, rightHashes: await pixelHashes(format, coded) };
}

/**
 * A MacLink streaming a clip from the practice Mac, on virtual time. `load` is the
 * `{ bitRate, keyBytes }` that the pictures are padded to.
 */
export async function startWatchedStream({ coded, format, rightHashes }, load, faults) {
  const clock = new FakeClock();
  const { net, dgram } = new MemoryNetwork(clock);
  const mac = await startPracticeMac({
    ...{ clock, net, dgram, faults, host: "127.0.0.2", iterations: 10 },
    video: "clip",
    animation: true,
    clip: { pictures: coded.map((data, n) => ({ isKey: n === 0, data })), fps: 60, ...load },
  });
  const sinks = [];
  const port = createNodePort({
    ...{ clock, net, dgram, afterReads: atOnce },
    openVideo: (config) => sinks[sinks.push(new TracingSink(clock, config)) - 1],
    openAudio: (config) => new FakeAudioSink(clock, config),
    probeDecoders: async () => ({ hevc444: LIMIT, hevc420: LIMIT, h264: LIMIT }),
  });
  const link = new MacLink({ port, clock });
  const display = { width: 1180, height: 820, scale: 1 };
  link.connect(mac.host, mac.port, { username: mac.user, password: mac.password }, { display });
  // Sign-in stretches the password on a real thread, which virtual time must not outrun.
  while (mac.signIns.length === 0 && clock.now() < 9000)
    await Promise.all([clock.run(1), delay(2)]);
  if (!(await clock.run(5000, () => sinks.length > 0))) throw new Error("No picture came");

  /** Ends the stream. Gives each picture shown as the Mac's record of it, and how many were wrong. */
  async function finish() {
    link.disconnect();
    await clock.run(3000);
    await mac.close();
    const sent = new Map(mac.pictures.map((picture) => [picture.timestamp, picture]));
    const taken = sinks.flatMap((sink) => sink.pictures);
    const hashes = await pixelHashes(
      format,
      taken.map(({ bytes }) => bytes),
    );
    const shown = taken.map(({ timestamp, at }) => ({ ...sent.get(timestamp), shownAt: at }));
    const wrong = shown.filter(
      ({ clipIndex }, n) => !hashes[n] || hashes[n] !== rightHashes[clipIndex],
    );
    return { shown, wrong: wrong.length };
  }

  return { clock, mac, link, finish };
}
