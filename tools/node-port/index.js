import crypto from "node:crypto";
import nodeDgram from "node:dgram";
import nodeNet from "node:net";
import { systemClock } from "../../src/utils/clock.js";
import { resolve, subnets } from "./addresses.js";
import { loadFfmpeg } from "./ffmpeg.js";
import { SoftwareAudio } from "./SoftwareAudio.js";
import { SoftwareVideo } from "./SoftwareVideo.js";
import { connect, listen } from "./tcp.js";
import { UdpFlow } from "./UdpFlow.js";

export { gatherBytes } from "./gather.js";

const SOFTWARE_LIMIT = { maxWidth: 8192, maxHeight: 8192 };

async function probeSoftwareDecoders() {
  await loadFfmpeg();
  return { hevc444: SOFTWARE_LIMIT, hevc420: SOFTWARE_LIMIT, h264: SOFTWARE_LIMIT };
}

/** The port on Node. It decodes in software unless it is handed other sinks. */
export function createNodePort({
  clock = systemClock,
  net = nodeNet,
  dgram = nodeDgram,
  afterReads = setImmediate,
  openVideo = (config) => new SoftwareVideo(config),
  openAudio = (config) => new SoftwareAudio(config, clock),
  probeDecoders = probeSoftwareDecoders,
} = {}) {
  return {
    crypto,
    resolve,
    subnets,
    connect: (address, port) => connect(net, address, port),
    listen: (options) => listen(net, options),
    openFlow: (options) => new UdpFlow({ clock, dgram, afterReads }, options),
    openVideo,
    openAudio,
    probeDecoders,
  };
}
