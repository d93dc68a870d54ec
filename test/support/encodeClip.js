import { loadFfmpeg } from "../../tools/node-port/ffmpeg.js";

function splitUnits(stream) {
  const pieces = stream.toString("latin1").split("\0\0\x01").slice(1);
  return pieces.map((piece) => Buffer.from(piece.replace(/\0+$/, ""), "latin1"));
}

/**
 * Encodes flat-coloured pictures with x265 or x264, and gives each one's NAL units. `luma(x, n)`
 * is the brightness of column x in picture n; `params` go to the encoder.
 */
export async function encodeClip({ codec, chroma = "420", width, height, ...options }) {
  const { pictures = 1, luma = () => 128, params = "" } = options;
  const av = await loadFfmpeg();
  const name = codec === "hevc" ? "x265" : "x264";
  const encoder = av.Codec.findEncoderByName(`lib${name}`);
  const format = chroma === "444" ? av.AV_PIX_FMT_YUV444P : av.AV_PIX_FMT_YUV420P;
  const context = new av.CodecContext();
  context.allocContext3(encoder);
  Object.assign(context, { width, height, pixelFormat: format, timeBase: new av.Rational(1, 60) });
  context.setOption("preset", "ultrafast");
  context.setOption("tune", "zerolatency");
  const own = codec === "hevc" ? "log-level=none:info=0:pools=none" : "threads=1";
  context.setOption(`${name}-params`, [own, "qp=10", params].filter(Boolean).join(":"));
  av.FFmpegError.throwIfError(context.open2Sync(encoder, null), "Opening the encoder");

  const clip = [];
  const packet = new av.Packet();
  packet.alloc();
  for (let n = 0; n < pictures; n++) {
    const planes = Buffer.alloc(width * height * (chroma === "444" ? 3 : 1.5), 128);
    for (let at = 0; at < width * height; at++) planes[at] = luma(at % width, n);
    const frame = av.Frame.fromVideoBuffer(planes, { width, height, format, pts: BigInt(n) });
    context.sendFrameSync(frame);
    av.FFmpegError.throwIfError(context.receivePacketSync(packet), "Encoding");
    clip.push(splitUnits(packet.data));
    frame.free();
  }
  packet.free();
  context.freeContext();
  return clip;
}
