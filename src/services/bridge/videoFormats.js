// H.273 code points, as WebCodecs names them. Anything else is shown as BT.709.
const PRIMARIES = { 5: "bt470bg", 6: "smpte170m", 9: "bt2020", 12: "smpte432" };
const MATRICES = { 5: "bt470bg", 6: "smpte170m", 9: "bt2020-ncl" };

/** The name under which `probeDecoders` lists the decoder for a format. */
export const decoderName = ({ codec, chroma }) => (codec === "hevc" ? `hevc${chroma}` : codec);

/** Level 6 of each profile, so that the name covers any picture that a Mac sends. */
export const CODEC_STRINGS = {
  hevc444: "hev1.4.10.L180.9E.08",
  hevc420: "hev1.1.6.L180.B0",
  h264: "avc1.64003C",
};

export const colorSpaceOf = ({ fullRange, primaries, matrix }) => ({
  fullRange,
  primaries: PRIMARIES[primaries] ?? "bt709",
  matrix: MATRICES[matrix] ?? "bt709",
  // A desktop's values are meant for the screen as they are, whichever SDR curve the stream names.
  transfer: "iec61966-2-1",
});

/** A raw picture on the bridge's stream is four u32 (width, height, 444 or 420, length), then bytes. */
export const RAW_HEADER_BYTES = 16;
