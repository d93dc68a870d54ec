// Android's decoder is told all this in the keys and values of MediaFormat. Apple's reads it from
// the parameter sets, and looks at `codec` alone.

const COLOR_RANGE = { full: 1, limited: 2 };
const COLOR_TRANSFER_SDR = 3;
/** By H.273 matrix: BT.709, BT.601 for PAL and for NTSC, BT.2020. */
const COLOR_STANDARD = { 1: 1, 5: 2, 6: 4, 9: 6 };
const PRIORITY_REAL_TIME = 0;
const MIN_INPUT_BYTES = 2 << 20;

/** The keys to set to 1. Some decoders refuse the first lists, so they are tried in turn. */
export const LOW_LATENCY_ATTEMPTS = [
  [
    "low-latency",
    // A decoder ignores another vendor's keys.
    "vendor.qti-ext-dec-low-latency.enable",
    "vendor.qti-ext-dec-picture-order.enable",
    "vdec-lowlatency",
    "vendor.rtc-ext-dec-low-latency.enable",
    "vendor.low-latency.enable",
  ],
  ["low-latency"],
  [],
];

export function videoConfig(format, lowLatencyKeys = []) {
  const { codec, width, height, fullRange = true, matrix } = format;
  const settings = {
    "color-range": fullRange ? COLOR_RANGE.full : COLOR_RANGE.limited,
    "color-standard": COLOR_STANDARD[matrix] ?? COLOR_STANDARD[1],
    "color-transfer": COLOR_TRANSFER_SDR,
    // A decoder's own choice can be smaller than a key frame. This is half of a raw 4:2:0 picture.
    "max-input-size": Math.max(MIN_INPUT_BYTES, Math.ceil(width * height * 0.75)),
    priority: PRIORITY_REAL_TIME,
    ...Object.fromEntries(lowLatencyKeys.map((key) => [key, 1])),
  };
  return { codec, width, height, settings };
}
