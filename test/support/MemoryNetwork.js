import { EventEmitter } from "node:events";

/** A copy with memory to itself, as Node hands over each datagram. */
export const ownBuffer = (bytes) => Buffer.from(new Uint8Array(bytes).buffer);

const systemError = (code) => Object.assign(new Error(code), { code });

class Socket extends EventEmitter {
  destroyed = false;
  writable = true;
  writableLength = 0;
  peer = null;
  #network;

  constructor(network) {
    super();
    this.#network = network;
    network.open.add(this);
  }

  setNoDelay() {}
  setTimeout() {}
  unref() {}

  write(bytes) {
    const copy = Buffer.from(bytes);
    if (this.writable) this.#network.onStream?.(copy, this);
    if (this.writable) this.#tellPeer((peer) => peer.emit("data", copy));
    return true;
  }

  end(bytes) {
    if (bytes instanceof Uint8Array) this.write(bytes);
    this.destroy();
  }

  destroy() {
    if (this.destroyed) return;
    this.destroyed = true;
    this.writable = false;
    this.#network.open.delete(this);
    this.#tellPeer((peer) => peer.destroy());
    this.#network.later(() => this.emit("close"));
  }

  resetAndDestroy() {
    this.destroy();
  }

  #tellPeer(deliver) {
    this.#network.carry(() => this.peer && !this.peer.destroyed && deliver(this.peer));
  }
}

/** Holds a port in `table` until it is closed. */
class Bound extends EventEmitter {
  #table;
  #address = null;

  constructor(network, table) {
    super();
    this.network = network;
    this.#table = table;
    network.open.add(this);
  }

  take(port, address = "127.0.0.1", done) {
    this.#address = { address, port: port || this.network.freePort(), family: "IPv4" };
    this.#table.set(`${address} ${this.#address.port}`, this);
    queueMicrotask(() => [done?.(), this.emit("listening")]);
    return this;
  }

  address() {
    return this.#address;
  }

  close(done) {
    this.network.open.delete(this);
    for (const [name, holder] of this.#table) if (holder === this) this.#table.delete(name);
    queueMicrotask(() => [done?.(), this.emit("close")]);
  }
}

class Server extends Bound {
  listen = this.take;
}

class Datagrams extends Bound {
  #peer = null;
  bind = this.take;

  setRecvBufferSize() {}
  setSendBufferSize() {}
  getRecvBufferSize = () => 8 << 20;
  remoteAddress = () => this.#peer;

  connect(port, address) {
    this.#peer = { port, address };
  }

  send(bytes, port = this.#peer.port, address = this.#peer.address) {
    const [copy, from] = [ownBuffer(bytes), this.address()];
    if (this.network.isDown) return;
    this.network.later(() =>
      this.network.datagramPorts.get(`${address} ${port}`)?.emit("message", copy, from),
    );
  }
}

/**
 * The parts of Node's `net` and `dgram` that the port and the practice Mac use, in memory and on
 * the given clock. `open` holds every socket that has not been closed.
 */
export class MemoryNetwork {
  open = new Set();
  datagramPorts = new Map();
  /** Called with all that is written to any TCP socket, which it may change in place. */
  onStream = null;
  /** Where connections come from. */
  clientAddress = "127.0.0.1";
  #servers = new Map();
  #clock;
  #latencyMs;
  #lastPort = 40_000;
  /** What TCP will deliver once the network is back, or null while it is up. */
  #stalled = null;

  constructor(clock, latencyMs = 1) {
    this.#clock = clock;
    this.#latencyMs = latencyMs;
  }

  net = {
    connect: (target) => this.#connect(target),
    createServer: (...args) => new Server(this, this.#servers).on("connection", args.at(-1)),
  };
  dgram = { createSocket: () => new Datagrams(this, this.datagramPorts) };

  get isDown() {
    return this.#stalled !== null;
  }

  /** While it is down, datagrams are lost and TCP waits. */
  setDown(down) {
    const waiting = this.#stalled ?? [];
    this.#stalled = down ? waiting : null;
    if (!down) waiting.forEach((deliver) => this.later(deliver));
  }

  freePort() {
    return (this.#lastPort += 3);
  }

  later(deliver) {
    this.#clock.setTimeout(deliver, this.#latencyMs);
  }

  carry(deliver) {
    if (this.#stalled) this.#stalled.push(deliver);
    else this.later(deliver);
  }

  #connect({ host, port }) {
    const client = new Socket(this);
    this.carry(() => {
      const server = this.#servers.get(`${host} ${port}`);
      if (client.destroyed) return;
      if (!server) return [client.emit("error", systemError("ECONNREFUSED")), client.destroy()];
      const accepted = new Socket(this);
      const from = this.clientAddress;
      Object.assign(client, { peer: accepted, localAddress: from, remoteAddress: host });
      Object.assign(accepted, { peer: client, localAddress: host, remoteAddress: from });
      client.emit("connect");
      server.emit("connection", accepted);
    });
    return client;
  }
}
