import { MAX_CLIPBOARD_BYTES } from "../protocol/linkInterface.js";
import { nextTask } from "../utils/clock.js";

const IMAGE_SLICE_BYTES = 512 * 1024;
const TEXT_SLICE_UNITS = 64 * 1024;

const isHighSurrogate = (unit) => (unit & 0xfc00) === 0xd800;

function* slicesOf(item) {
  if (item.kind === "image") {
    for (let at = 0; at < item.bytes.length; at += IMAGE_SLICE_BYTES) {
      yield item.bytes.subarray(at, at + IMAGE_SLICE_BYTES);
    }
    return;
  }
  const encoder = new TextEncoder();
  for (let at = 0, end; at < item.text.length; at = end) {
    end = at + TEXT_SLICE_UNITS;
    if (isHighSurrogate(item.text.charCodeAt(end - 1))) end += 1;
    yield encoder.encode(item.text.slice(at, end));
  }
}

/**
 * Identifies an item's contents, or gives null for one over the limit. The digest is taken a slice
 * at a time, because the picture shares this thread.
 */
export async function hashItem(item, { digest, clock }) {
  if (item.kind === "tooLarge" || (item.bytes ?? item.text).length > MAX_CLIPBOARD_BYTES)
    return null;
  let hash = item.kind;
  let size = 0;
  for (const slice of slicesOf(item)) {
    if (size > 0) await nextTask(clock);
    size += slice.length;
    if (size > MAX_CLIPBOARD_BYTES) return null;
    hash += `:${new Uint32Array(await digest(slice)).join()}`;
  }
  return hash;
}
