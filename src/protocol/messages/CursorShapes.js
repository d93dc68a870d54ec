import { inflatingStream } from "../transport/zlib.js";

const MAX_STORED_BYTES = 32 * 1024 * 1024;
const MAX_STORED_SHAPES = 2048;

/** The Mac sends BGRX pixels and then an alpha plane. The colours are already premultiplied. */
async function decodeShape({ width, height, hotX, hotY, chunks }, pace) {
  const stream = inflatingStream(chunks, "cursor", pace);
  const rgba = await stream.read(4 * width * height);
  for (let row = 0; row < height; row++) {
    const alpha = await stream.read(width);
    for (let x = 0, at = 4 * width * row; x < width; x++, at += 4) {
      const blue = rgba[at];
      rgba[at] = rgba[at + 2];
      rgba[at + 2] = blue;
      rgba[at + 3] = alpha[x];
    }
    await pace();
  }
  return { width, height, hotX, hotY, rgba };
}

/** The Mac sends each cursor shape once, and afterwards only its id. */
export class CursorShapes {
  #shapes = new Map();
  #storedBytes = 0;

  /** Resolves to the shape that a cursor rectangle selects, or null to keep the current one. */
  async select(rectangle, pace) {
    const { id, width, height, chunks } = rectangle;
    const isNew = chunks.length > 0 && width > 0 && height > 0;
    const shape = isNew ? await decodeShape(rectangle, pace) : this.#shapes.get(id);
    if (!shape) return null;
    // Stored afresh, so that the shape unused for longest is the first to go.
    this.#forget(id);
    this.#shapes.set(id, shape);
    this.#storedBytes += shape.rgba.length;
    while (this.#storedBytes > MAX_STORED_BYTES || this.#shapes.size > MAX_STORED_SHAPES) {
      this.#forget(this.#shapes.keys().next().value);
    }
    return shape;
  }

  #forget(id) {
    this.#storedBytes -= this.#shapes.get(id)?.rgba.length ?? 0;
    this.#shapes.delete(id);
  }
}
