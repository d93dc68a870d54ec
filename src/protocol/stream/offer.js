import { serialize } from "@plist/binary.serialize";
import { deflate } from "pako";
import { stringify, v4 } from "uuid";
import { ByteReader, concat, u16, u32 } from "../../utils/bytes.js";
import { sizedMessage } from "../messages/clientMessages.js";
import { encodeFields } from "./protobuf.js";

// The field numbers and values here are those of macOS's own offers; most have no published meaning.

export const BLOB_KEY = "avcMediaStreamNegotiatorMediaBlob";
export const PAYLOAD_TYPES = { hevc: 100, h264: 123 };

const OFFER_VERSION = 3;
// 60 pictures a second, with the cursor left out of them.
const OFFER_FLAGS = 0b101;
const KEY_BYTES = 46;
const AUDIO_MODE = 8;
const ONE_WAY_VIDEO_MODE = 9;
const SECONDS_FROM_1900_TO_1970 = 2_208_988_800;

const numbered = (values) => values.map((value, index) => [index + 1, value]);
const ENDPOINT = numbered([0, 1, "RemoteMacScreenViewer", "1.0.0", "1"]);

const CODECS = {
  hevc: { rules: [1, 2], features: "FLS;LF:-1;POS:5;EOD:1;HTS:2;RR:3;POSE:4;", profiles: 14 },
  h264: {
    rules: [1, 2, 1, 2],
    features: "FLS;MS:-1;LF:-1;LTR;CABAC;POS:0;EOD:1;HTS:2;RR:3;",
    profiles: 1,
  },
};

const rates = (mode) => [
  [0, 40_000_000, mode === ONE_WAY_VIDEO_MODE ? 4096 : 12_288],
  [0, 6_000_000, 131_072],
  [4074, 0, 16_384],
  [16, 4100],
  [0, 75_000_000, 524_288],
  [0, 20_000_000, 98_304],
  [4, 6500],
  [0, 60_000_000, 262_144],
  [1, 299],
  [0, 100_000_000, 1_048_576],
];

const audioSettings = (ssrc) => [3, numbered([ssrc, 0, 0, 24_191, 0, 0])];

function videoSettings(ssrc, { codec, mode, pixelFormats }) {
  const { rules, features, profiles } = CODECS[codec];
  const oneWay = mode === ONE_WAY_VIDEO_MODE ? "SW:0;" : "";
  const description = [
    [1, PAYLOAD_TYPES[codec]],
    ...rules.map((rule) => [2, numbered([1, rule, 50_115, 0])]),
    [3, `${features}${oneWay}AR:16/9,5/8;XR:16/9,5/8;`],
    [4, profiles],
  ];
  const strips = 1;
  const hdrModes = 1;
  const picture = [
    [6, strips],
    [7, 1],
    [8, pixelFormats],
    [9, hdrModes],
    [12, 1],
  ];
  return [5, [...numbered([ssrc, 0, description]), ...picture]];
}

// The property-list library takes data as a whole ArrayBuffer.
const asData = (bytes) => Uint8Array.from(bytes).buffer;

function propertyList({ mode, settings, callId, wallMs }) {
  const ntpTime = {
    high: Math.floor(wallMs / 1000) + SECONDS_FROM_1900_TO_1970,
    low: Math.floor(((wallMs % 1000) / 1000) * 2 ** 32),
  };
  const blob = encodeFields([
    ...numbered([1, 1]),
    settings,
    [6, "Viceroy 1.7.0"],
    [8, 0],
    ...rates(mode).map((rate) => [9, numbered(rate)]),
    [13, ntpTime],
    [14, 2],
    [16, 0],
    [18, 1],
  ]);
  const list = serialize({
    avcMediaStreamOptionRemoteEndpointInfo: asData(encodeFields(ENDPOINT)),
    avcMediaStreamNegotiatorMode: mode,
    [BLOB_KEY]: asData(deflate(blob)),
    avcMediaStreamOptionCallID: stringify(callId).toUpperCase(),
    ...(mode === ONE_WAY_VIDEO_MODE && { avcMediaStreamNegotiatorDirection: 2 }),
  });
  return new Uint8Array(list);
}

/** A new offer for `format`: `{ message, audio, video }`, with fresh keys and SSRCs for each flow. */
export function createOffer(crypto, format, wallMs) {
  const newId = () => v4({ random: crypto.randomBytes(16) }, new Uint8Array(16));
  const newFlow = () => ({
    sendKey: crypto.randomBytes(KEY_BYTES),
    receiveKey: crypto.randomBytes(KEY_BYTES),
    ssrc: new ByteReader(crypto.randomBytes(4)).u32() || 1,
  });
  const [audio, video] = [newFlow(), newFlow()];
  const list = (mode, settings) => propertyList({ mode, settings, callId: newId(), wallMs });
  const audioList = list(AUDIO_MODE, audioSettings(audio.ssrc));
  const videoList = list(format.mode, videoSettings(video.ssrc, format));
  const message = sizedMessage(
    0x1c,
    concat(u16(OFFER_VERSION), u32(OFFER_FLAGS)),
    concat(u16(audioList.length), u16(videoList.length), u16(0), u32(0), newId()),
    concat(audio.sendKey, audio.receiveKey, audioList),
    concat(video.sendKey, video.receiveKey, videoList),
  );
  return { message, audio, video };
}
