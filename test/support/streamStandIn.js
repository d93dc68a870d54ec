import { Emitter } from "../../src/utils/Emitter.js";

/** What Expo's shared objects offer JavaScript. */
export class SharedObject {
  #events = new Emitter();

  addListener(event, listener) {
    return { remove: this.#events.on(event, listener) };
  }

  raise(event, payload) {
    this.#events.emit(event, payload);
  }
}

/** A list of one range, as node-port's sinks take it. */
export const asFlow = (ring) => ({ ring, gather: Int32Array.of(0, ring.length, 0) });

/**
 * The module's two sinks, on those of `nodePort`. `gather(nativeFlow, first, count)` gives the bytes
 * to decode, as Annex B.
 */
export function sinksOn(nodePort, gather) {
  class VideoSink extends SharedObject {
    constructor(config, parameterSets) {
      super();
      const fullRange = config.settings["color-range"] === 1;
      this.inner = nodePort.openVideo({ ...config, fullRange, parameterSets });
      this.inner.on("decoded", ({ time }) => this.raise("decoded", time));
      this.inner.on("error", ({ message }) => this.raise("error", message));
    }

    submit = (flow, first, count, time, isKey) =>
      this.inner.submit(asFlow(gather(flow, first, count)), 0, 1, time, isKey);
    close = () => this.inner.close();
  }

  class AudioSink extends SharedObject {
    constructor(config, setup) {
      super();
      this.inner = nodePort.openAudio({ ...config, config: setup });
      this.inner.on("error", ({ message }) => this.raise("error", message));
    }

    submit = (flow, first, count) => this.inner.submit(asFlow(gather(flow, first, count)), 0, 1, 0);
    queuedMs = () => this.inner.queuedMs();
    flush = () => this.inner.flush();
    setMuted = (on) => this.inner.setMuted(on);
    close = () => this.inner.close();
  }

  return { VideoSink, AudioSink };
}

/** The module's sockets, on those of `nodePort`. */
export function socketsOn(nodePort) {
  class TcpSocket extends SharedObject {
    connect(address, port) {
      const inner = (this.inner = nodePort.connect(address, port));
      inner.on("open", () => {
        Object.assign(this, { localAddress: inner.localAddress, peerAddress: inner.peerAddress });
        this.raise("open");
      });
      inner.on("data", (bytes) => this.raise("data", bytes.slice().buffer));
      inner.on("closed", ({ reason }) => this.raise("closed", reason));
    }

    write = (bytes) => this.inner.write(bytes);
    close = () => this.inner.close();
  }

  class UdpFlow extends SharedObject {
    constructor({ peerPort, ...options }) {
      super();
      const inner = (this.inner = nodePort.openFlow({ ...options, port: peerPort }));
      for (const name of ["ring", "lengths", "arrivals", "jobs", "gather"]) {
        this[name] = inner[name].buffer;
      }
      for (const name of ["setKeys", "poll", "unprotect", "send", "stats", "close"]) {
        this[name] = (...values) => inner[name](...values);
      }
    }

    start = () => void this.inner.on("packets", () => this.raise("packets"));
  }

  return { TcpSocket, UdpFlow };
}
