import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { CODECS, unitType } from "../../src/protocol/media/codecs.js";
import { Depacketizer } from "../../src/protocol/media/Depacketizer.js";
import { describeFormat } from "../../src/protocol/media/videoFormat.js";
import { gatherBytes } from "../../tools/node-port/index.js";
import { encodeClip } from "../support/encodeClip.js";
import { PARAMETER_SETS, unitPayloads } from "../support/rtpSender.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";

function depacketize(codec, payloads, entries = 64) {
  const flow = {
    ring: new Uint8Array(Buffer.concat(payloads)),
    lengths: new Int32Array(1),
    gather: new Int32Array(entries * 3),
  };
  const picture = new Depacketizer(flow, CODECS[codec]);
  let at = 0;
  for (const { length } of payloads) picture.add(at, (at += length));
  const stream = toHex(gatherBytes(flow, 0, picture.entries));
  return { damaged: picture.damaged, sets: picture.parameterSets.map(toHex), stream };
}

vectorTest("HEVC payloads give the vectors' units", "hevc-depacketize.json", ({ cases }) => {
  for (const { inputs, outputs, note } of cases) {
    // The vectors carry the order number of a four-strip stream, which ours does not have.
    const payloads = inputs.payloads.map((text) => {
      const at = text.startsWith("62") ? 6 : 4;
      return fromHex(text.slice(0, at) + text.slice(at + 4));
    });
    const { damaged, sets, stream } = depacketize("hevc", payloads);
    const isSet = (unit) => /^4[024]/.test(unit);
    assert.deepEqual(sets, outputs.nal_units.filter(isSet), note);
    assert.equal(damaged, note.includes("missing"), note);
    const slices = outputs.nal_units.filter((unit) => !isSet(unit));
    if (!damaged) assert.equal(stream, slices.map((unit) => `00000001${unit}`).join(""), note);
  }
});

vectorTest("a real Mac's headers are read", "real-mac/hevc-headers.json", ({ cases }) => {
  for (const { bytes, expected } of cases.filter((one) => one.bytes.sps)) {
    assert.deepEqual(CODECS.hevc.readSps(fromHex(bytes.sps)), {
      width: expected.width,
      height: expected.height,
      chroma: { 1: "420", 3: "444" }[expected.chroma_format_idc],
      bitDepth: expected.bit_depth_luma_minus8 + 8,
      fullRange: expected.video_full_range_flag === 1,
      primaries: expected.colour_primaries,
      transfer: expected.transfer_characteristics,
      matrix: expected.matrix_coefficients,
    });
  }
  const { bytes, expected } = cases.find((one) => one.bytes.slice_starts);
  assert.deepEqual(
    bytes.slice_starts.map((start) => unitType(CODECS.hevc, fromHex(start)[0])),
    expected.slices.map((slice) => slice.nal_type),
  );
});

const P3 = "colorprim=smpte432:transfer=iec61966-2-1:colormatrix=bt709";
const MAC_COLOURS = { fullRange: true, primaries: 12, transfer: 13, matrix: 1 };
const NO_COLOURS = { fullRange: false, primaries: 2, transfer: 2, matrix: 2 };

for (const [codec, chroma, width, height, params, colours] of [
  ["hevc", "444", 131, 67, `range=full:${P3}`, MAC_COLOURS],
  ["hevc", "420", 130, 70, `range=full:scaling-list=default:sar=5\\:7:${P3}`, MAC_COLOURS],
  ["hevc", "420", 128, 64, "", NO_COLOURS],
  ["h264", "420", 130, 70, `fullrange=on:8x8dct=1:cqm=jvt:${P3}`, MAC_COLOURS],
  ["h264", "444", 131, 67, `fullrange=on:overscan=show:${P3}`, MAC_COLOURS],
  ["h264", "420", 128, 72, "interlaced=1", NO_COLOURS],
]) {
  test(`the format of ${codec} ${chroma} at ${width}x${height} is read from its SPS`, async () => {
    const [units] = await encodeClip({ codec, chroma, width, height, params });
    const parameterSets = units.slice(0, CODECS[codec].parameterTypes.length);
    assert.deepEqual(describeFormat(CODECS[codec], parameterSets), {
      ...{ codec, parameterSets, width, height, chroma },
      ...colours,
    });
  });
}

test("H.264 parameter sets are also taken as plain, aggregated or fragmented units", () => {
  const [sps, pps] = PARAMETER_SETS.h264;
  const aggregate = Buffer.from([24, 0, sps.length, ...sps, 0, pps.length, ...pps]);
  for (const payloads of [[sps, pps], [aggregate], [...unitPayloads("h264", sps, 5), pps]]) {
    const sets = [sps, pps].map(toHex);
    assert.deepEqual(depacketize("h264", payloads), { damaged: false, sets, stream: "" });
  }
});

test("more units than the gather list holds make a damaged picture", () => {
  const payloads = Array(5).fill(Buffer.of(2, 1, 9));
  assert.equal(depacketize("hevc", payloads, 5).damaged, false);
  assert.equal(depacketize("hevc", payloads, 4).damaged, true);
});

test("a mangled SPS gives a sane size or a clear error", async () => {
  const edits = fc.array(fc.tuple(fc.nat(60), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.property(fc.constantFrom("hevc", "h264"), edits, fc.nat(90), (codec, changes, length) => {
      const unit = Uint8Array.from(PARAMETER_SETS[codec].at(-2));
      for (const [at, byte] of changes) unit[at % unit.length] = byte;
      let size;
      try {
        size = CODECS[codec].readSps(unit.subarray(0, length));
      } catch (error) {
        return error.code === "malformed";
      }
      return [size.width, size.height].every((n) => Number.isInteger(n) && n > 0 && n <= 16384);
    }),
    { seed: 5, numRuns: 3000 },
  );
});
