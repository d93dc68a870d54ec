import {
  Deflate,
  Z_OK,
  Z_STREAM_END,
  Z_SYNC_FLUSH,
  zlibInflate,
  zlibInflateInit,
  ZStream,
} from "pako";
import { malformed } from "../../utils/errors.js";
import { ByteStream } from "./ByteStream.js";

// About 2 ms of work on Hermes.
const STEP_BYTES = 16 * 1024;

/**
 * Inflates `chunks` a step at a time. The Mac's streams often end at a sync flush, and a little
 * input can hide a great deal of output, so this drives zlib by output size.
 *
 * @returns a function giving the next bytes, or null after the last.
 */
export function inflater(chunks, what) {
  const zlib = new ZStream();
  zlibInflateInit(zlib);
  let nextChunk = 0;
  let ended = false;
  return () => {
    while (!ended) {
      if (zlib.avail_in === 0 && nextChunk < chunks.length) {
        const input = chunks[nextChunk++];
        Object.assign(zlib, { input, next_in: 0, avail_in: input.length });
      }
      const output = new Uint8Array(STEP_BYTES);
      Object.assign(zlib, { output, next_out: 0, avail_out: STEP_BYTES });
      const status = zlibInflate(zlib, Z_SYNC_FLUSH);
      if (zlib.msg) throw malformed(`compressed ${what}`);
      ended = status === Z_STREAM_END || (status !== Z_OK && zlib.next_out === 0);
      if (zlib.next_out > 0) return output.subarray(0, zlib.next_out);
    }
    return null;
  };
}

/** What `chunks` inflate to, as a stream that inflates only as far as it is read. */
export function inflatingStream(chunks, what, pace) {
  const next = inflater(chunks, what);
  return new ByteStream(async () => {
    await pace();
    const bytes = next();
    if (!bytes) throw malformed(`short ${what}`);
    return bytes;
  });
}

/** Wraps `parts` in a sync-flushed zlib stream. Compressing would take seconds on Hermes. */
export async function storeInZlib(parts, pace) {
  const deflate = new Deflate({ level: 0, chunkSize: 60_000 });
  for (const part of parts) {
    for (let at = 0; at < part.length; at += STEP_BYTES) {
      deflate.push(part.subarray(at, at + STEP_BYTES));
      await pace();
    }
  }
  deflate.push(new Uint8Array(0), Z_SYNC_FLUSH);
  return deflate.chunks;
}
