import { createPacer } from "../../utils/clock.js";
import { ByteStream } from "./ByteStream.js";
import { MAX_RECORD_BODY, recordOpener, recordSealer } from "./records.js";
import { socketStream } from "./socketStream.js";

const MAX_UNREAD_IN_CLEAR = 1024 * 1024;
// Room for the largest clipboard that a Mac sends.
const MAX_UNREAD_IN_RECORDS = 128 * 1024 * 1024;

/** The TCP connection: in clear at first, then in encrypted records. */
export class Channel {
  #socket;
  #crypto;
  #clock;
  #abort;
  #seal = null;
  #closed = false;
  /** Messages waiting for a long one to end, or null when none is on its way. */
  #held = null;
  #longSends = Promise.resolve();

  constructor(socket, { crypto, clock }) {
    this.#socket = socket;
    this.#crypto = crypto;
    this.#clock = clock;
    const limit = () => (this.#seal ? MAX_UNREAD_IN_RECORDS : MAX_UNREAD_IN_CLEAR);
    const { stream, abort } = socketStream(socket, limit);
    this.incoming = stream;
    this.#abort = abort;
    this.addresses = { local: socket.localAddress, peer: socket.peerAddress };
  }

  /** From here on both directions are in records. `onRecord` is called for each that is read. */
  startRecords(keys, onRecord) {
    const open = recordOpener(this.#crypto, keys, this.incoming);
    const pace = createPacer(this.#clock);
    this.incoming = new ByteStream(async () => {
      const body = await open();
      onRecord();
      // Only the records of a long message come quickly enough to hold up video.
      if (body.length > 4096) await pace();
      return body;
    });
    this.#seal = recordSealer(this.#crypto, keys);
  }

  send(message) {
    if (this.#held) this.#held.push(message);
    else this.#write(message);
  }

  /**
   * Sends the parts of one long message a slice at a time. Nothing may come between them, so
   * whatever is sent after this call follows it.
   */
  sendLong(parts) {
    const behind = [];
    this.#held = behind;
    const sent = this.#longSends.then(async () => {
      const pace = createPacer(this.#clock);
      try {
        for (const part of parts) {
          for (let at = 0; at < part.length && !this.#closed; at += MAX_RECORD_BODY) {
            this.#write(part.subarray(at, at + MAX_RECORD_BODY));
            await pace();
          }
        }
      } finally {
        if (this.#held === behind) this.#held = null;
        for (const message of behind) this.#write(message);
      }
    });
    this.#longSends = sent.catch(() => {});
    return sent;
  }

  /** Resolves once everything sent so far has reached the socket. */
  flushed() {
    return this.#longSends;
  }

  close() {
    this.#closed = true;
    this.#abort();
  }

  #write(bytes) {
    if (!this.#closed) this.#socket.write(this.#seal ? this.#seal(bytes) : bytes);
  }
}
