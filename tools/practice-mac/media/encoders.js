import * as av from "node-av/constants";
import {
  Codec,
  CodecContext,
  FFmpegError,
  Frame,
  Log,
  Packet,
  Rational,
  SoftwareScaleContext,
} from "node-av/lib";

Log.setLevel(av.AV_LOG_ERROR);

const STEREO = av.AV_CHANNEL_LAYOUT_STEREO;
const SAMPLE_RATE = 48_000;
const SAMPLES_PER_UNIT = 480;
const TONE_HZ = 440;
const TONE_LEVEL = 3000;

/** A Mac's colour: full range, BT.709 matrix, sRGB transfer and Display P3 primaries. */
const COLOUR = {
  colorRange: av.AVCOL_RANGE_JPEG,
  colorTrc: av.AVCOL_TRC_IEC61966_2_1,
  colorPrimaries: av.AVCOL_PRI_SMPTE432,
};

const SETTINGS = {
  hevc: {
    encoder: "libx265",
    option: "x265-params",
    values: "keyint=-1:scenecut=0:open-gop=0:repeat-headers=1:info=0:pools=2:log-level=error",
  },
  h264: {
    encoder: "libx264",
    option: "x264-params",
    values: "keyint=infinite:scenecut=0:repeat-headers=1:cabac=1:8x8dct=1:threads=2",
  },
};

const check = (result, what) => FFmpegError.throwIfError(result, what);

function openEncoder(name, properties, options) {
  const codec = Codec.findEncoderByName(name);
  const context = new CodecContext();
  context.allocContext3(codec);
  Object.assign(context, properties);
  // Options are set one by one: a dictionary handed to open2 crashes the process later.
  for (const [key, value] of Object.entries(options)) check(context.setOption(key, value), key);
  check(context.open2Sync(codec, null), `Opening ${name}`);
  return context;
}

function takePacket(context) {
  const packet = new Packet();
  packet.alloc();
  const data = context.receivePacketSync(packet) >= 0 ? Buffer.from(packet.data) : null;
  packet.free();
  return data;
}

/** Encodes RGBA pictures with no delay. The work is done off the main thread, one at a time. */
export function openVideoEncoder({ codec, chroma, width, height, tuning }) {
  const { encoder, option, values } = SETTINGS[codec];
  const format = chroma === "444" ? av.AV_PIX_FMT_YUV444P : av.AV_PIX_FMT_YUV420P;
  const shared = { width, height, ...COLOUR, colorSpace: av.AVCOL_SPC_BT709 };
  const context = openEncoder(
    encoder,
    {
      ...shared,
      pixelFormat: format,
      timeBase: new Rational(1, 60),
      framerate: new Rational(60, 1),
    },
    {
      preset: "ultrafast",
      tune: "zerolatency",
      "forced-idr": "1",
      [option]: `${values}:${tuning}`,
    },
  );
  const scaler = new SoftwareScaleContext();
  scaler.allocContext();
  const picture = new Frame();
  picture.alloc();
  Object.assign(picture, shared, { format });
  check(picture.getBuffer(), "Allocating a picture");
  let count = 0n;

  return {
    async encode(rgba, isKey) {
      const source = Frame.fromVideoBuffer(rgba, { width, height, format: av.AV_PIX_FMT_RGB0 });
      Object.assign(source, COLOUR, { colorSpace: av.AVCOL_SPC_RGB });
      check(picture.makeWritable(), "Reusing a picture");
      check(await scaler.scaleFrame(picture, source), "Converting a picture");
      source.free();
      picture.pts = count++;
      picture.pictType = isKey ? av.AV_PICTURE_TYPE_I : av.AV_PICTURE_TYPE_NONE;
      check(await context.sendFrame(picture), "Encoding a picture");
      return takePacket(context);
    },
    close() {
      picture.free();
      scaler.freeContext();
      context.freeContext();
    },
  };
}

/** A quiet 440 Hz tone, one AAC-ELD unit at a time. */
export function openToneEncoder() {
  const sound = { sampleRate: SAMPLE_RATE, channelLayout: STEREO };
  const context = openEncoder(
    "libfdk_aac",
    {
      ...sound,
      sampleFormat: av.AV_SAMPLE_FMT_S16,
      profile: av.AV_PROFILE_AAC_ELD,
      bitRate: 320_000n,
      flags: av.AV_CODEC_FLAG_GLOBAL_HEADER,
    },
    { frame_length: String(SAMPLES_PER_UNIT) },
  );
  let position = 0;

  function next() {
    const samples = Int16Array.from({ length: 2 * SAMPLES_PER_UNIT }, (_, index) => {
      const seconds = (position + (index >> 1)) / SAMPLE_RATE;
      return TONE_LEVEL * Math.sin(2 * Math.PI * TONE_HZ * seconds);
    });
    const frame = Frame.fromAudioBuffer(Buffer.from(samples.buffer), {
      ...sound,
      nbSamples: SAMPLES_PER_UNIT,
      format: av.AV_SAMPLE_FMT_S16,
      pts: BigInt(position),
    });
    position += SAMPLES_PER_UNIT;
    check(context.sendFrameSync(frame), "Encoding sound");
    frame.free();
    return takePacket(context) ?? next();
  }

  return { next, close: () => context.freeContext() };
}
