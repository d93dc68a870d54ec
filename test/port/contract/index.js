import { flowContract } from "./flows.js";
import { socketContract } from "./sockets.js";

/**
 * Declares the tests that every implementation of the port must pass. `createPort(t)` gives a
 * port, or a promise of one. `gather(flow, first, count)` gives what its sinks would copy, as
 * Annex B, and throws or gives null for entries that they would refuse.
 */
export function portContract(name, createPort, gather) {
  socketContract(name, createPort);
  flowContract(name, createPort, gather);
}
