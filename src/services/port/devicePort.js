import { DeviceFlow } from "./DeviceFlow.js";
import { createDecoderProbe } from "./decoderProbe.js";
import { DeviceAudio, DeviceVideo } from "./sinks.js";
import { DeviceListener, DeviceSocket } from "./tcp.js";

/** Loopback, Wi-Fi, Ethernet and the device's own hotspot. Cellular and VPNs are named otherwise. */
const LOCAL_INTERFACES = {
  ios: /^(lo|en|bridge)\d*$/,
  android: /^(lo$|s?wlan|wifi|(soft)?ap|eth|usb|rndis|ncm)/,
};

/** The port on iOS and Android. `native` is the MacStream module. */
export function createDevicePort({ native, crypto, platform }) {
  return {
    crypto,
    resolve: (host) => native.resolve(host),
    async subnets() {
      return (await native.interfaces())
        .filter(({ name }) => LOCAL_INTERFACES[platform].test(name))
        .map(({ address, prefixLength }) => ({ address, prefixLength }));
    },
    connect: (address, port) => new DeviceSocket(native).connect(address, port),
    listen: async ({ address = null } = {}) => new DeviceListener(native, address),
    probeDecoders: createDecoderProbe(native),
    openFlow: (options) => new DeviceFlow(native, options),
    openVideo: (format) => new DeviceVideo(native, format),
    // Android's decoder takes the bare configuration, and Apple's the descriptor around it.
    openAudio: (format) =>
      new DeviceAudio(native, format, platform === "ios" ? format.cookie : format.config),
  };
}
