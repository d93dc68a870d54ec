import { Emitter } from "../../src/utils/Emitter.js";
import { plainAddress } from "./addresses.js";

const REASONS = {
  ECONNREFUSED: "refused",
  ETIMEDOUT: "timedOut",
  ECONNRESET: "reset",
  EPIPE: "reset",
};
const FLUSH_MS = 5000;

class TcpSocket extends Emitter {
  #socket;
  #isOpen = false;
  #isDone = false;

  constructor(socket) {
    super();
    this.#socket = socket;
    socket.setNoDelay(true);
    socket.on("connect", () => {
      this.noteOpen();
      if (!this.#isDone) this.emit("open");
    });
    socket.on("data", (chunk) => {
      if (!this.#isDone) this.emit("data", new Uint8Array(chunk));
    });
    socket.on("error", ({ code }) => {
      this.#finish(REASONS[code] ?? (this.#isOpen ? "reset" : "unreachable"));
    });
    socket.on("close", () => this.#finish("ended"));
  }

  noteOpen() {
    this.#isOpen = true;
    this.localAddress = plainAddress(this.#socket.localAddress);
    this.peerAddress = plainAddress(this.#socket.remoteAddress);
    return this;
  }

  write(bytes) {
    // Node keeps the buffer until it is sent, and the caller may reuse it.
    if (!this.#isDone) this.#socket.write(Buffer.from(bytes));
  }

  close() {
    if (this.#isDone) return;
    this.#isDone = true;
    const socket = this.#socket;
    if (!this.#isOpen) return void socket.destroy();
    // Destroying it with unread input would reset the connection, and lose what was written.
    socket.setTimeout(FLUSH_MS, () => socket.destroy());
    socket.end(() => socket.unref());
  }

  #finish(reason) {
    if (this.#isDone) return;
    this.#isDone = true;
    this.emit("closed", { reason });
  }
}

export const connect = (net, host, port) => new TcpSocket(net.connect({ host, port }));

export function listen(net, { address } = {}) {
  return new Promise((resolve, reject) => {
    const listener = new Emitter();
    const server = net.createServer((socket) => {
      listener.emit("connection", new TcpSocket(socket).noteOpen());
    });
    listener.close = () => void server.close();
    server.on("error", reject);
    server.listen(0, address, () => {
      listener.port = server.address().port;
      resolve(listener);
    });
  });
}
