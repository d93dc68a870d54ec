import crypto from "node:crypto";
import { createDevicePort } from "../../src/services/port/devicePort.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { SharedObject, sinksOn } from "../support/streamStandIn.js";
import { MirroredFlow } from "./MirroredFlow.js";

/** The JVM writes IPv6 addresses in full, where Android shortens them as everyone else does. */
const shorten = (address) => address.replace(/^0(:0){6}:1$/, "::1");

function socketsOf(core) {
  class TcpSocket extends SharedObject {
    id = core.register((name, first, second) => {
      if (name === "open") [this.localAddress, this.peerAddress] = [first, second].map(shorten);
      const isData = name === "data";
      this.raise(name, isData ? new Uint8Array(Buffer.from(first, "base64")).buffer : first);
    });

    connect = (address, port) => core.call("connect", this.id, address, port);
    adopt = (listener) => core.call("adopt", this.id, listener.id);
    write = (bytes) => core.call("write", this.id, bytes);
    close = () => core.call("closeSocket", this.id);
  }

  class TcpListener extends SharedObject {
    id = core.register((name) => this.raise(name));

    constructor(address) {
      super();
      this.port = Number(core.call("listen", this.id, address ?? ""));
    }

    start = () => core.call("startListener", this.id);
    close = () => core.call("closeListener", this.id);
  }

  return { TcpSocket, TcpListener };
}

/**
 * The app's own port on a compiled core. Node's crypto and software decoders stand where the
 * device's would. `toAnnexB` converts what the core gathers for a video decoder.
 */
export function createCorePort(core, toAnnexB) {
  const nodePort = createNodePort({
    openVideo: (config) => createNodePort().openVideo({ chroma: "444", ...config }),
  });
  const native = {
    ...socketsOf(core),
    UdpFlow: MirroredFlow.bind(null, core),
    VideoSink: sinksOn(nodePort, (flow, ...list) => toAnnexB(flow.gathered(...list))).VideoSink,
    AudioSink: sinksOn(nodePort, (flow, ...list) => flow.gathered(...list)).AudioSink,
    now: () => Number(core.call("now", "-")),
    resolve: async (host) => core.call("resolve", "-", host),
    interfaces: async () =>
      core.call("interfaces", "-").map((row) => {
        const [name, address, prefixLength] = row.split(",");
        return { name, address, prefixLength: Number(prefixLength) };
      }),
    decodesKeyFrame: async () => true,
    opensDecoder: async () => true,
  };
  return createDevicePort({ native, crypto, platform: "android" });
}
