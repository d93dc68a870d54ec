import { Emitter } from "../../utils/Emitter.js";
import { RemoteObject } from "../bridge/RemoteObject.js";

const BRIDGE_RETRY_MS = 2000;

/** Bonjour browsing, done by the bridge. It carries on when a stopped bridge is started again. */
class BridgeDiscovery extends Emitter {
  #type;
  #remote = null;
  #retry = null;
  #names = new Set();

  constructor(type) {
    super();
    this.#type = type;
  }

  start() {
    if (this.#remote) return;
    const remote = (this.#remote = new RemoteObject("discovery"));
    remote.on("status", (status) => this.emit("status", status));
    remote.on("found", (service) => {
      this.#names.add(service.serviceName);
      this.emit("found", service);
    });
    remote.on("lost", ({ serviceName }) => this.#lose(serviceName));
    remote.on("bridgeLost", () => {
      this.#remote = null;
      this.#retry = setTimeout(() => this.start(), BRIDGE_RETRY_MS);
      for (const serviceName of this.#names) this.#lose(serviceName);
    });
    remote.send("start", this.#type);
  }

  stop() {
    clearTimeout(this.#retry);
    this.#remote?.release();
    this.#remote = null;
    this.#names.clear();
  }

  #lose(serviceName) {
    this.#names.delete(serviceName);
    this.emit("lost", { serviceName });
  }
}

export const createDiscovery = (type = "_rfb._tcp") => new BridgeDiscovery(type);

/** The bridge opens the sockets, and a desktop grants that to the terminal, not to the page. */
export const ensureLocalNetworkAccess = async () => true;

/** A desktop always has loopback, where the practice Mac is. */
export const watchLocalNetwork = () => () => {};
