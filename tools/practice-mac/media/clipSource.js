import { readFileSync } from "node:fs";
import { hex, join } from "../wire/bytes.js";
import { splitUnits } from "./packetize.js";

const CLIPS = JSON.parse(readFileSync(new URL("clips.json", import.meta.url), "utf8"));
const fromBase64 = (text) => Buffer.from(text, "base64");
const TONE = CLIPS.tone.map(fromBase64);
const CABAC_ZERO_WORD = hex("00 00 03");

/** The built-in pictures for "hevc444", "hevc420" or "h264420", as Annex B. The first is the key frame. */
const builtInClip = (name) =>
  CLIPS[name].map((text, index) => ({ isKey: index === 0, data: fromBase64(text) }));

/** Lengthens the last slice with words that every decoder skips. */
function padded(units, size) {
  const words = Math.floor((size - join(...units).length) / CABAC_ZERO_WORD.length);
  if (words <= 0) return units;
  const filler = Buffer.alloc(words * CABAC_ZERO_WORD.length, CABAC_ZERO_WORD);
  return [...units.slice(0, -1), join(units.at(-1), filler)];
}

/**
 * Plays pre-encoded pictures in a loop. The built-in clips end on the picture that they begin with,
 * so they go round without a key frame; a given list starts again from its first picture.
 */
export function openPictures(mac, { codec, chroma, strips }) {
  const { pictures: given, fps = 60, bitRate, keyBytes } = mac.options.clip;
  const pictureBytes = bitRate ? bitRate / 8 / fps : given ? 0 : 1500;
  const sizeOf = (isKey) => (isKey ? (keyBytes ?? 2 * pictureBytes) : pictureBytes);
  const pictures = (given ?? builtInClip(codec + chroma)).map(({ isKey, data }, clipIndex) => ({
    isKey,
    clipIndex,
    units: padded(splitUnits(data), sizeOf(isKey)),
  }));
  let position = 0;

  function take(strip) {
    if (position === pictures.length) position = given ? 0 : 1;
    return { ...pictures[position++], strip };
  }

  return {
    next(wantsKeyFrame) {
      const nextKeyFrame = pictures.findIndex(({ isKey }, index) => isKey && index >= position);
      if (wantsKeyFrame) position = Math.max(nextKeyFrame, 0);
      return Array.from({ length: strips }, (_, strip) => take(strip));
    },
    close() {},
  };
}

export function openSound() {
  let position = 0;
  return { next: () => TONE[position++ % TONE.length], close() {} };
}
