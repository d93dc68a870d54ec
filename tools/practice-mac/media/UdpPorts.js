import { isIPv6 } from "node:net";
import { Timer } from "../../../src/utils/clock.js";
import { Network } from "./Network.js";
import { isRtcp } from "./rtcp.js";

const STRAYS_KEPT = 64;
const REFUSAL_WAIT_MS = 50;

class UdpPort {
  #socket;
  #probe;
  #onRefused = null;

  constructor(mac, socket) {
    this.#socket = socket;
    this.#probe = new Timer(mac.clock);
    this.port = socket.address().port;
    socket.on("error", (error) => error.code === "ECONNREFUSED" && this.#onRefused?.());
  }

  send(bytes, { address, port }) {
    if (!this.#onRefused) this.#socket?.send(bytes, port, address);
  }

  /** Sends one datagram and listens for a refusal, which only a connected socket is told of. */
  probe(bytes, { address, port }, onRefused) {
    if (!this.#socket?.disconnect || this.#onRefused) return;
    this.#onRefused = onRefused;
    this.#socket.connect(port, address, () => {
      this.#socket?.send(bytes);
      if (this.#socket) this.#probe.start(REFUSAL_WAIT_MS, () => this.endProbe());
    });
  }

  endProbe() {
    if (!this.#onRefused) return;
    this.#probe.stop();
    this.#onRefused = null;
    this.#socket.disconnect();
  }

  close() {
    this.#probe.stop();
    this.#socket?.close();
    this.#socket = null;
  }
}

/** The Mac's audio and video sockets, which last as long as it does. */
export class UdpPorts {
  #mac;
  /** Reports that no stream has claimed. They can overtake their own offer, which takes TCP. */
  #strays = [];

  constructor(mac) {
    this.#mac = mac;
    this.network = new Network(mac);
  }

  /** Takes `firstPort` and the next, or two free ports if it is 0. */
  async bind(address, firstPort) {
    this.audio = await this.#open("audio", address, firstPort);
    this.video = await this.#open("video", address, firstPort && firstPort + 1);
  }

  takeStrays() {
    return this.#strays.splice(0);
  }

  close() {
    this.network.close();
    this.audio?.close();
    this.video?.close();
  }

  async #open(name, address, wanted) {
    const type = isIPv6(address) ? "udp6" : "udp4";
    const bind = (port, reuseAddr) =>
      new Promise((resolve, reject) => {
        const socket = this.#mac.options.dgram.createSocket({ type, reuseAddr });
        socket.on("error", reject);
        socket.bind(port, address, () => resolve(socket));
      });

    // A viewer on this machine may bind the same fixed port on every address, so the port is
    // shared, and only a trial shows that another Mac has it. The trial also picks a free one:
    // Linux takes back a port of its own choosing when a socket disconnects, as after a probe.
    const trial = await bind(wanted, false);
    const { port } = trial.address();
    trial.close();
    const socket = await bind(port, wanted !== 0);
    socket.on("message", (bytes, from) =>
      this.#receive({ at: name, bytes: Buffer.from(bytes), from }),
    );
    return new UdpPort(this.#mac, socket);
  }

  #receive(datagram) {
    if (this.#mac.faults.silent || !isRtcp(datagram.bytes)) return;
    if (this.#mac.stream?.receive(datagram)) return;
    if (this.#strays.push(datagram) > STRAYS_KEPT) this.#strays.shift();
  }
}
