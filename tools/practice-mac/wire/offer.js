import { deflateSync, inflateSync } from "node:zlib";
import { parse } from "@plist/binary.parse";
import { serialize } from "@plist/binary.serialize";
import { Reader } from "./bytes.js";
import { answer } from "./macMessages.js";
import { readFields, writeFields } from "./protobuf.js";
import { expectLength, Mistake } from "./viewerMessages.js";

export const PAYLOAD_TYPE = { hevc: 100, audio: 101, h264: 123 };
export const MODEL = "Mac16,10";

const BLOB = "avcMediaStreamNegotiatorMediaBlob";
const ENDPOINT = "avcMediaStreamOptionRemoteEndpointInfo";
const MODE = "avcMediaStreamNegotiatorMode";
const CALL_ID = "avcMediaStreamOptionCallID";
const KEY_SIZE = 46;
const ELD_PAYLOAD_BIT = 0x1000;
const SILENT_AUDIO_MODE = 4;
const FORMATS_444 = 0b11000;

const toArrayBuffer = (bytes) => new Uint8Array(bytes).buffer;

/** The mode and the one stream description in a property list. */
function readList(bytes, field) {
  try {
    const list = parse(toArrayBuffer(bytes));
    const missing = [BLOB, ENDPOINT, MODE, CALL_ID].find((key) => !(key in list));
    if (missing) throw new Error(`no ${missing}`);
    const blob = readFields(inflateSync(Buffer.from(list[BLOB])));
    return { mode: Number(list[MODE]), fields: readFields(blob[field][0]) };
  } catch (error) {
    throw new Mistake("unusableOffer", `a property list cannot be read: ${error.message}`);
  }
}

export function parseOffer(bytes) {
  const [audioSize, videoSize] = [bytes.readUInt16BE(10), bytes.readUInt16BE(12)];
  if (audioSize === 0 || videoSize === 0) {
    throw new Mistake("unusableOffer", "the audio or the video list is missing");
  }
  expectLength(bytes, 220 + audioSize + videoSize, "The offer");
  const reader = new Reader(bytes.subarray(36));
  const readPart = (size, field) => ({
    viewerKey: reader.take(KEY_SIZE),
    macKey: reader.take(KEY_SIZE),
    ...readList(reader.take(size), field),
  });
  const { fields: sound, ...audio } = readPart(audioSize, 3);
  const { fields: picture, ...video } = readPart(videoSize, 5);
  const payloadTypes = (picture[3] ?? []).map((codec) => readFields(codec)[1]?.[0]);
  return {
    flags: bytes.readUInt32BE(6),
    audio: {
      ...audio,
      ssrc: sound[1]?.[0],
      wanted: audio.mode !== SILENT_AUDIO_MODE && (sound[4]?.[0] & ELD_PAYLOAD_BIT) !== 0,
    },
    video: {
      ...video,
      ssrc: picture[1]?.[0],
      codecs: ["hevc", "h264"].filter((codec) => payloadTypes.includes(PAYLOAD_TYPE[codec])),
      strips: picture[6]?.[0] ?? 1,
      accepts444: (picture[8]?.[0] & FORMATS_444) !== 0,
    },
  };
}

function writeList(streams, build) {
  const blob = writeFields({ 1: 1, 2: 1, ...streams, 6: "Viceroy 1.7.0", 8: 0, 14: 2, 16: 0 });
  const endpoint = writeFields({ 1: 0, 2: 1, 3: MODEL, 4: "2125.2.1", 5: build });
  return Buffer.from(
    serialize({ [BLOB]: toArrayBuffer(deflateSync(blob)), [ENDPOINT]: toArrayBuffer(endpoint) }),
  );
}

/** `oddLength` pads the video list, since one other viewer finds the size only in such a list. */
export function buildAnswer({ audioSsrc, videoSsrc, format, oddLength }) {
  const sound = (ssrc, mask, used) => ({ 1: ssrc, 2: 0, 3: 0, 4: mask, 5: used, 6: 1 });
  const picture = {
    1: videoSsrc,
    2: 0,
    3: { 1: PAYLOAD_TYPE[format.codec] },
    4: format.width,
    5: format.height,
    // The one recorded answer, for H.264, has neither of these.
    ...(format.codec === "hevc" && { 6: format.strips, 7: 1 }),
    8: format.chroma === "444" ? 63 : 3,
    9: 1,
    12: 1,
  };
  const videoList = (build) => writeList({ 3: sound(0, 0, 0), 5: picture }, build);
  let video = videoList("26A100");
  if (oddLength && video.length % 2 === 0) video = videoList("26A100a");
  return answer(writeList({ 3: sound(audioSsrc, 0x1600, 0x600) }, "26A100"), video);
}
