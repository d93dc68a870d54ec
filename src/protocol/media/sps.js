import { malformed } from "../../utils/errors.js";
import { BitReader } from "./BitReader.js";

const MAX_SIDE = 16384;
const UNSPECIFIED = 2;
const EXTENDED_ASPECT = 255;
const H264_HIGH_PROFILES = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const CHROMA_NAMES = ["400", "420", "422", "444"];

/** The video usability information starts the same way in both codecs. */
function readColours(reader) {
  const colours = {
    fullRange: false,
    primaries: UNSPECIFIED,
    transfer: UNSPECIFIED,
    matrix: UNSPECIFIED,
  };
  if (!reader.flag()) return colours;
  if (reader.flag() && reader.bits(8) === EXTENDED_ASPECT) reader.bits(32);
  if (reader.flag()) reader.flag(); // overscan
  if (!reader.flag()) return colours;
  reader.bits(3); // video format
  const fullRange = reader.flag();
  if (!reader.flag()) return { ...colours, fullRange };
  return { fullRange, primaries: reader.bits(8), transfer: reader.bits(8), matrix: reader.bits(8) };
}

/** Cropping is counted in chroma samples, and in `rows` of them at a time. */
function readCroppedSize(reader, codedWidth, codedHeight, chroma, rows = 1) {
  let width = codedWidth;
  let height = codedHeight;
  if (reader.flag()) {
    width -=
      (reader.unsigned() + reader.unsigned()) * (chroma === "420" || chroma === "422" ? 2 : 1);
    height -= (reader.unsigned() + reader.unsigned()) * (chroma === "420" ? 2 : 1) * rows;
  }
  if (Math.min(width, height) < 1 || Math.max(codedWidth, codedHeight) > MAX_SIDE) {
    throw malformed("picture size out of range");
  }
  return { width, height };
}

function readChroma(reader) {
  const chroma = CHROMA_NAMES[reader.unsigned(3)];
  if (chroma === "444") reader.flag(); // separate planes
  return chroma;
}

const readBitDepth = (reader) => 8 + Math.max(reader.unsigned(8), reader.unsigned(8));

function skipHevcProfiles(reader, subLayers) {
  reader.bits(96);
  if (subLayers === 0) return;
  let bits = 2 * (8 - subLayers);
  for (let layer = 0; layer < subLayers; layer++) bits += reader.bits(1) * 88 + reader.bits(1) * 8;
  reader.bits(bits);
}

function skipHevcScalingLists(reader) {
  for (let size = 0; size < 4; size++) {
    for (let matrix = 0; matrix < 6; matrix += size === 3 ? 3 : 1) {
      const coefficients = (size === 0 ? 16 : 64) + (size > 1 ? 1 : 0);
      reader.skipNumbers(reader.flag() ? coefficients : 1);
    }
  }
}

function skipHevcReferenceSets(reader) {
  let pictures = 0;
  for (let set = 0, sets = reader.unsigned(64); set < sets; set++) {
    if (set > 0 && reader.flag()) {
      // Predicted from the set before: each of its pictures, and itself, is kept or not.
      reader.flag();
      reader.unsigned();
      const candidates = pictures + 1;
      pictures = 0;
      for (let at = 0; at < candidates; at++) if (reader.flag() || reader.flag()) pictures++;
    } else {
      pictures = reader.unsigned(16) + reader.unsigned(16);
      for (let at = 0; at < pictures; at++) {
        reader.unsigned();
        reader.flag();
      }
    }
  }
}

/** H.265 7.3.2.2, as far as the colour description. */
export function readHevcSps(unit) {
  const reader = new BitReader(unit);
  reader.bits(20); // NAL header, VPS id
  const subLayers = reader.bits(3);
  reader.flag();
  skipHevcProfiles(reader, subLayers);
  reader.unsigned(); // id
  const chroma = readChroma(reader);
  const size = readCroppedSize(reader, reader.unsigned(), reader.unsigned(), chroma);
  const bitDepth = readBitDepth(reader);
  const orderBits = reader.unsigned(12) + 4;
  reader.skipNumbers(3 * (reader.flag() ? subLayers + 1 : 1)); // buffering
  reader.skipNumbers(6); // block sizes
  if (reader.flag() && reader.flag()) skipHevcScalingLists(reader);
  reader.bits(2); // asymmetric partitions, sample adaptive offset
  if (reader.flag()) {
    // PCM
    reader.bits(8);
    reader.skipNumbers(2);
    reader.flag();
  }
  skipHevcReferenceSets(reader);
  if (reader.flag()) reader.bits(reader.unsigned(32) * (orderBits + 1)); // long-term pictures
  reader.bits(2); // temporal motion vectors, strong intra smoothing
  return { ...size, chroma, bitDepth, ...readColours(reader) };
}

function skipH264ScalingLists(reader, lists) {
  for (let list = 0; list < lists; list++) {
    if (!reader.flag()) continue;
    for (let left = list < 6 ? 16 : 64, scale = 8; left > 0 && scale !== 0; left--) {
      scale = (scale + reader.signed()) & 255;
    }
  }
}

/** H.264 7.3.2.1.1, as far as the colour description. */
export function readH264Sps(unit) {
  const reader = new BitReader(unit);
  reader.bits(8); // NAL header
  const profile = reader.bits(8);
  reader.bits(16); // constraints, level
  reader.unsigned(); // id
  let chroma = "420";
  let bitDepth = 8;
  if (H264_HIGH_PROFILES.includes(profile)) {
    chroma = readChroma(reader);
    bitDepth = readBitDepth(reader);
    reader.flag(); // transform bypass
    if (reader.flag()) skipH264ScalingLists(reader, chroma === "444" ? 12 : 8);
  }
  reader.unsigned(); // frame number width
  const orderType = reader.unsigned(2);
  if (orderType === 0) reader.unsigned();
  if (orderType === 1) {
    reader.flag();
    reader.skipNumbers(2);
    reader.skipNumbers(reader.unsigned(255));
  }
  reader.unsigned(); // reference frames
  reader.flag();
  const width = (reader.unsigned() + 1) * 16;
  const fieldHeight = (reader.unsigned() + 1) * 16;
  const fields = reader.flag() ? 1 : 2;
  reader.bits(fields); // adaptive frame and field coding if interlaced, direct inference
  const size = readCroppedSize(reader, width, fieldHeight * fields, chroma, fields);
  return { ...size, chroma, bitDepth, ...readColours(reader) };
}
