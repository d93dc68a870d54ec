import { LinkError, malformed } from "../../utils/errors.js";
import { ByteStream } from "./ByteStream.js";

/**
 * A port's socket as a `ByteStream`. What arrived before the socket closed is still read. Sockets
 * cannot be paused, so a peer that gets more than `limit()` bytes ahead is cut off.
 */
export function socketStream(socket, limit) {
  let chunks = [];
  let next = 0;
  let buffered = 0;
  let failure = null;
  let wake = null;

  const abort = (error = new LinkError("connectionLost")) => {
    chunks = [];
    next = 0;
    failure = error;
    socket.close();
    wake?.();
  };

  socket.on("data", (bytes) => {
    chunks.push(bytes);
    buffered += bytes.length;
    if (buffered > limit()) abort(malformed("more data than can be read"));
    wake?.();
  });
  socket.on("closed", () => {
    failure ??= new LinkError("connectionLost");
    wake?.();
  });

  const stream = new ByteStream(async () => {
    while (next === chunks.length) {
      if (failure) throw failure;
      chunks = [];
      next = 0;
      await new Promise((resolve) => (wake = resolve));
    }
    const bytes = chunks[next];
    chunks[next++] = null;
    buffered -= bytes.length;
    return bytes;
  });
  return { stream, abort };
}
