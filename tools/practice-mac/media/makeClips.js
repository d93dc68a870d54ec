// Writes clips.json. Run it again only to change what the built-in clips show.
import { writeFileSync } from "node:fs";
import { RAMP_GREYS } from "../desktop/places.js";
import { openToneEncoder, openVideoEncoder } from "./encoders.js";

const BLOCK = 16;
const [WIDTH, HEIGHT] = [8 * BLOCK, 5 * BLOCK];
/** Both codecs count pictures in four bits here, so the 17th can be followed by the 2nd. */
const LOOP = 16;
const TUNING = {
  hevc: "qp=4:ref=1:log2-max-poc-lsb=4:temporal-mvp=0:no-deblock=1:sao=0",
  h264: "qp=4:ref=1:no-deblock=1:threads=1",
};

/** The grey ramp along the top row of blocks, and one lit block that walks the two bottom rows. */
function draw(step) {
  const rgba = Buffer.alloc(4 * WIDTH * HEIGHT);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const column = Math.floor((pixel % WIDTH) / BLOCK);
    const row = Math.floor(pixel / WIDTH / BLOCK);
    const isLit = (row - 3) * 8 + column === step % LOOP;
    const grey = (row === 0 ? RAMP_GREYS[column] : undefined) ?? (isLit ? 224 : 96);
    rgba.fill(grey, 4 * pixel, 4 * pixel + 4);
  }
  return rgba;
}

async function encodeClip(codec, chroma) {
  const size = { width: WIDTH, height: HEIGHT };
  const encoder = openVideoEncoder({ codec, chroma, ...size, tuning: TUNING[codec] });
  const pictures = [];
  for (let step = 0; step <= LOOP; step++)
    pictures.push(await encoder.encode(draw(step), step === 0));
  encoder.close();
  return pictures.map((picture) => picture.toString("base64"));
}

/** Five units hold exactly 22 cycles of the tone. The encoder's first units are left out. */
function encodeTone() {
  const encoder = openToneEncoder();
  const units = Array.from({ length: 25 }, () => encoder.next().toString("base64"));
  encoder.close();
  return units.slice(-5);
}

const clips = {
  hevc444: await encodeClip("hevc", "444"),
  hevc420: await encodeClip("hevc", "420"),
  h264420: await encodeClip("h264", "420"),
  tone: encodeTone(),
};
writeFileSync(new URL("clips.json", import.meta.url), `${JSON.stringify(clips, null, 2)}\n`);
