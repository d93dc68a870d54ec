import { RAW_HEADER_BYTES } from "./videoFormats.js";

/** Fills `buffer` up to `length`. The browser takes the buffer over and hands back its successor. */
async function fill(reader, buffer, length) {
  for (let filled = 0; filled < length;) {
    const missing = length - filled;
    const { value, done } = await reader.read(new Uint8Array(buffer, filled, missing), {
      min: missing,
    });
    if (done) throw new Error("The picture stream ended.");
    buffer = value.buffer;
    filled += value.length;
  }
  return buffer;
}

/**
 * Reads the pictures that the bridge decoded, into one reused buffer, until the stream ends and
 * this rejects. `onPicture` must copy the bytes before it returns.
 */
export async function readRawPictures(stream, onPicture) {
  const reader = stream.getReader({ mode: "byob" });
  let header = new ArrayBuffer(RAW_HEADER_BYTES);
  let pixels = new ArrayBuffer(0);
  for (;;) {
    header = await fill(reader, header, RAW_HEADER_BYTES);
    const [width, height, chroma, length] = new Uint32Array(header);
    if (pixels.byteLength !== length) pixels = new ArrayBuffer(length);
    pixels = await fill(reader, pixels, length);
    onPicture({ width, height, format: `I${chroma}`, pixels });
  }
}
