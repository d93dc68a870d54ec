import { MAX_CLIPBOARD_BYTES } from "../protocol/linkInterface.js";
import { utf8Slices } from "../utils/bytes.js";
import { nextTask } from "../utils/clock.js";

const IMAGE_SLICE_BYTES = 512 * 1024;
const TEXT_SLICE_UNITS = 64 * 1024;

function* slicesOf({ text, bytes }) {
  if (!bytes) return yield* utf8Slices(text, TEXT_SLICE_UNITS);
  for (let at = 0; at < bytes.length; at += IMAGE_SLICE_BYTES) {
    yield bytes.subarray(at, at + IMAGE_SLICE_BYTES);
  }
}

/**
 * Identifies an item's contents, or gives null if it has none or is over the limit. The digest is
 * taken a slice at a time, because the picture shares this thread.
 */
export async function hashItem(item, { digest, clock }) {
  const contents = item.bytes ?? item.text;
  if (contents === undefined || contents.length > MAX_CLIPBOARD_BYTES) return null;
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
