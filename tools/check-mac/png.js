import { writeFile } from "node:fs/promises";
import { ImageData, createCanvas } from "@napi-rs/canvas";

// Kr and Kb for each H.273 matrix. Anything else is taken as BT.709.
const BT709 = [0.2126, 0.0722];
const BT601 = [0.299, 0.114];
const WEIGHTS = { 5: BT601, 6: BT601, 9: [0.2627, 0.0593] };

/** A decoded picture as RGBA, in the range and matrix of its stream. */
export function toRgba(picture, { fullRange, matrix }) {
  const { width, height } = picture;
  const [kr, kb] = WEIGHTS[matrix] ?? BT709;
  const [black, lumaGain, chromaGain] = fullRange ? [0, 1, 1] : [16, 255 / 219, 255 / 224];
  const shift = picture.format === "I420" ? 1 : 0;
  const chromaWidth = (width + shift) >> shift;
  const planes = picture.toBytes();
  const cb = planes.subarray(width * height);
  const cr = cb.subarray(chromaWidth * ((height + shift) >> shift));

  const rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const chromaAt = (row >> shift) * chromaWidth + (column >> shift);
      const luma = (planes[at] - black) * lumaGain;
      const red = (cr[chromaAt] - 128) * chromaGain * 2 * (1 - kr);
      const blue = (cb[chromaAt] - 128) * chromaGain * 2 * (1 - kb);
      rgba[at * 4] = luma + red;
      rgba[at * 4 + 1] = luma - (kr * red + kb * blue) / (1 - kr - kb);
      rgba[at * 4 + 2] = luma + blue;
    }
  }
  return rgba;
}

export async function writePng(file, picture, format) {
  const { width, height } = picture;
  const canvas = createCanvas(width, height);
  canvas.getContext("2d").putImageData(new ImageData(toRgba(picture, format), width, height), 0, 0);
  await writeFile(file, await canvas.encode("png"));
}
