// Rewrites the streams with which a device tries its hardware decoders. Run Prettier afterwards.
import { writeFileSync } from "node:fs";
import { CODECS, unitType } from "../src/protocol/media/codecs.js";
import { toHex } from "../src/utils/bytes.js";
import { encodeClip } from "../test/support/encodeClip.js";

const OUTPUT = new URL("../src/services/port/probeSamples.js", import.meta.url);

const KINDS = {
  hevc444: { codec: "hevc", chroma: "444" },
  hevc420: { codec: "hevc", chroma: "420" },
  h264: { codec: "h264", chroma: "420" },
};

// Small, but above the least that hardware decoders take.
const TRIAL = [320, 240];
const SIZES = [
  [5120, 2880],
  [4096, 2304],
  [4096, 2160],
  [2560, 1600],
  [1920, 1080],
];

async function encode(kind, [width, height]) {
  const [units] = await encodeClip({ ...kind, width, height });
  const codec = CODECS[kind.codec];
  const where = (matches) => units.filter((unit) => matches(unitType(codec, unit[0]))).map(toHex);
  const parameterSets = where((type) => codec.parameterTypes.includes(type));
  return { width, height, parameterSets, keyFrame: where(codec.isKeySlice)[0] };
}

const samples = {};
for (const [name, kind] of Object.entries(KINDS)) {
  samples[name] = { codec: kind.codec, trial: await encode(kind, TRIAL), sizes: [] };
  for (const size of SIZES) {
    const { keyFrame, ...description } = await encode(kind, size);
    samples[name].sizes.push(description);
  }
}

writeFileSync(
  OUTPUT,
  `// Written by tools/make-probe-samples.js: for each kind of stream, one grey key frame, and the
// parameter sets of larger pictures, largest first.
export const PROBE_SAMPLES = ${JSON.stringify(samples)};\n`,
);
