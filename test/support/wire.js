import crypto from "node:crypto";
import { readMessage } from "../../src/protocol/messages/readMessage.js";
import { ByteStream } from "../../src/protocol/transport/ByteStream.js";
import { Channel } from "../../src/protocol/transport/Channel.js";
import { Emitter } from "../../src/utils/Emitter.js";
import { systemClock } from "../../src/utils/clock.js";
import { LinkError } from "../../src/utils/errors.js";

/** `bytes` as a stream that arrives `chunkSize` at a time and then ends. */
export function streamOf(bytes, chunkSize = Infinity) {
  let at = 0;
  return new ByteStream(async () => {
    if (at >= bytes.length) throw new LinkError("connectionLost");
    return bytes.subarray(at, (at += chunkSize));
  });
}

/** Everything of note in a run of whole messages from the Mac. */
export async function noticesIn(bytes, chunkSize) {
  const stream = streamOf(bytes, chunkSize);
  const notices = [];
  while (stream.position < bytes.length) {
    await readMessage(stream, (notice) => notices.push(notice));
  }
  return notices;
}

/** An update that holds one rectangle whose body has a 16-bit length. */
export function sizedRectangle(encoding, body) {
  const head = Buffer.alloc(18);
  head.writeUInt16BE(1, 2);
  head.writeInt32BE(encoding, 12);
  head.writeUInt16BE(body.length, 16);
  return Buffer.concat([head, body]);
}

/** A channel whose peer has already said `script` and hung up. `written` collects what we send. */
export function scriptedChannel(script, clock = systemClock) {
  const written = [];
  const socket = Object.assign(new Emitter(), {
    write: (bytes) => written.push(bytes),
    close() {},
  });
  const channel = new Channel(socket, { crypto, clock });
  socket.emit("data", script);
  socket.emit("closed", { reason: "ended" });
  return { channel, written };
}

/** Node's crypto, with `values` as its next random bytes, whatever length is asked for. */
export const cryptoWithRandom = (...values) => ({
  ...crypto,
  randomBytes: (length) => values.shift() ?? crypto.randomBytes(length),
});
