import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { nextTask, systemClock } from "@/src/utils/clock";

// A large image is converted a slice at a time, because the picture shares this thread.
const SLICE_BYTES = 3 * 128 * 1024;
// Whole groups of four, both with Android's line break after every 76 characters and without it.
const SLICE_CHARACTERS = 77 * 4 * 1024;

export async function toBase64(bytes) {
  let text = "";
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    if (at > 0) await nextTask(systemClock);
    text += fromByteArray(bytes.subarray(at, at + SLICE_BYTES));
  }
  return text;
}

export async function fromDataUri(uri) {
  const bytes = new Uint8Array(Math.ceil(uri.length * 0.75));
  let size = 0;
  for (let at = uri.indexOf(",") + 1; at < uri.length; at += SLICE_CHARACTERS) {
    if (size > 0) await nextTask(systemClock);
    const slice = toByteArray(uri.slice(at, at + SLICE_CHARACTERS), true);
    bytes.set(slice, size);
    size += slice.length;
  }
  return bytes.subarray(0, size);
}
