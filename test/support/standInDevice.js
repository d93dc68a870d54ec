/* global jest */
import { systemClock } from "../../src/utils/clock.js";
import { createNodePort, gatherBytes } from "../../tools/node-port/index.js";
import { FakeAudioSink, FakeVideoSink } from "./fakeSinks.js";
import { recordingModule } from "./recordingModule.js";
import { sinksOn, socketsOn } from "./streamStandIn.js";

const RANGE_EXTENSIONS = 4;

/** The profile in an HEVC video parameter set, which tells 4:4:4 from 4:2:0. */
const isFullChroma = ({ codec }, [vps]) => codec === "hevc" && (vps[6] & 31) === RANGE_EXTENSIONS;

/** The MacStream module under Jest, on node-port's sockets. It keeps what reaches its sinks. */
export function standInStreamModule({ decodesFullChroma }) {
  const opened = { video: [], audio: [] };
  const keep = (list, made) => list[list.push(made) - 1];
  const nodePort = createNodePort({
    openVideo: (config) => keep(opened.video, new FakeVideoSink(systemClock, config)),
    openAudio: (config) => keep(opened.audio, new FakeAudioSink(systemClock, config)),
  });
  const decodes = async (config, sets) => decodesFullChroma || !isFullChroma(config, sets);

  return {
    ...socketsOn(nodePort),
    ...sinksOn(nodePort, (flow, first, count) => gatherBytes(flow.inner, first, count)),
    Placement: function Placement() {
      const functions = ["setPictureFrame", "setCursorFrame", "setCursorImage"];
      return recordingModule(...functions);
    },
    now: systemClock.now,
    resolve: nodePort.resolve,
    interfaces: async () => [{ name: "lo", address: "127.0.0.1", prefixLength: 8 }],
    opensDecoder: decodes,
    decodesKeyFrame: decodes,
    setLinkActive: jest.fn(),
    opened,
    lastVideoHasFullChroma() {
      const { config } = opened.video.at(-1);
      return isFullChroma(config, config.parameterSets);
    },
  };
}
