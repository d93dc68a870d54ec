import { probeMac } from "../../../src/protocol/dial.js";
import { systemClock } from "../../../src/utils/clock.js";
import { createNodePort } from "../../node-port/index.js";
import { chooseDecoders } from "../PageMedia.js";

/** Questions about this computer and its network. */
export function machineObject() {
  const port = createNodePort();
  return {
    methods: {
      probeDecoders: async (browser) => chooseDecoders(browser, await port.probeDecoders()),
      probeMac: (host, portNumber) => probeMac({ port, clock: systemClock }, host, portNumber),
    },
  };
}
