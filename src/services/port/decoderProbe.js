import { fromHex } from "../../utils/bytes.js";
import { PROBE_SAMPLES } from "./probeSamples.js";
import { videoConfig } from "./videoConfig.js";

/** A decoder that opens may still fail, so it first has to turn a key frame into a picture. */
async function probe(native, { codec, trial, sizes }) {
  const describe = (size) => [videoConfig({ codec, ...size }), size.parameterSets.map(fromHex)];
  if (!(await native.decodesKeyFrame(...describe(trial), fromHex(trial.keyFrame)))) return null;
  for (const size of sizes) {
    if (await native.opensDecoder(...describe(size))) {
      return { maxWidth: size.width, maxHeight: size.height };
    }
  }
  return null;
}

/** One kind at a time, because a device has few decoder instances. */
async function probeAll(native) {
  const found = {};
  for (const [kind, sample] of Object.entries(PROBE_SAMPLES)) {
    found[kind] = await probe(native, sample).catch(() => null);
  }
  return found;
}

/**
 * `port.probeDecoders`. An answer without HEVC is not kept: a decoder is also refused while another
 * app has them all, or while this one is in the background.
 */
export function createDecoderProbe(native) {
  let answer = null;
  return () =>
    (answer ??= probeAll(native).then((found) => {
      if (!found.hevc420) answer = null;
      return found;
    }));
}
