import { Timer } from "../../../src/utils/clock.js";

const plainAddress = (address) => address?.replace(/^::ffff:/, "");

/** A viewer's socket, and what the network does to it: splitting, cutting and silence. */
export class TcpLink {
  #mac;
  #socket;
  #listener;
  #outgoing = [];
  #incoming = [];
  #gap;
  #ending = false;
  #viewerLeft = null;
  #closed = false;
  bytesSent = 0;
  /** When a write found the socket full; null while the viewer keeps up. */
  blockedSince = null;

  /** `listener` has `receive(bytes)` and `linkClosed({ byViewer })`. */
  constructor(mac, socket, listener) {
    this.#mac = mac;
    this.#socket = socket;
    this.#listener = listener;
    this.#gap = new Timer(mac.clock);
    this.localAddress = plainAddress(socket.localAddress);
    this.peerAddress = plainAddress(socket.remoteAddress);

    const leave = (byViewer) => () => {
      this.#viewerLeft ??= { byViewer };
      this.flow();
    };
    socket.setNoDelay(true);
    socket.on("data", (bytes) => {
      this.#incoming.push(bytes);
      this.flow();
    });
    socket.on("drain", () => {
      this.blockedSince = null;
      this.flow();
    });
    socket.on("end", leave(true));
    socket.on("error", leave(false));
    socket.on("close", leave(true));
  }

  write(bytes) {
    if (this.#closed || this.#ending) return;
    this.#outgoing.push(bytes);
    this.#flush();
  }

  /** Closes once everything written has gone out. */
  end() {
    this.#ending = true;
    this.#flush();
  }

  cut() {
    this.#socket.destroy();
    this.#finish({ byViewer: false });
  }

  /** Moves what can move. Like a real Mac, this one reads nothing while its write is blocked. */
  flow() {
    if (this.#mac.faults.silent) return;
    this.#flush();
    const reading = () => !this.#closed && (this.blockedSince === null || this.#viewerLeft);
    while (this.#incoming.length > 0 && reading()) this.#listener.receive(this.#incoming.shift());
    if (this.#viewerLeft && !this.#closed) {
      this.#socket.destroy();
      this.#finish(this.#viewerLeft);
    }
  }

  #flush() {
    const { silent, tcpChunk, tcpSplitAt, tcpCutAt } = this.#mac.faults;
    if (silent || this.#closed || this.#viewerLeft || this.#gap.running) return;
    const bytesUntil = (offset) => (offset > this.bytesSent ? offset - this.bytesSent : Infinity);
    const isCut = () => tcpCutAt !== null && this.bytesSent >= tcpCutAt;

    while (this.#outgoing.length > 0 && !isCut()) {
      const bytes = this.#outgoing.shift();
      const limit = Math.min(tcpChunk ?? Infinity, bytesUntil(tcpSplitAt), bytesUntil(tcpCutAt));
      if (bytes.length > limit) this.#outgoing.unshift(bytes.subarray(limit));
      const piece = bytes.subarray(0, limit);
      this.bytesSent += piece.length;
      if (this.#socket.write(piece) === false) this.blockedSince ??= this.#mac.clock.now();
      // Without a pause, the pieces would reach the viewer in one read.
      if (piece.length === limit && !isCut()) return this.#gap.start(1, () => this.#flush());
    }
    if (this.#ending || isCut()) {
      this.#socket.end();
      this.#finish({ byViewer: false });
    }
  }

  #finish(how) {
    if (this.#closed) return;
    this.#closed = true;
    this.#gap.stop();
    this.#listener.linkClosed(how);
  }
}
