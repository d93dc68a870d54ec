import { discoveryObject } from "./objects/discovery.js";
import { machineObject } from "./objects/machine.js";
import { macLinkObject } from "./objects/macLink.js";
import { startServer } from "./server.js";

/**
 * Serves the browser build on loopback, and runs for it what a page cannot: sockets and Bonjour.
 *
 * @param {object} options
 * @param {string} options.webDirectory the web export
 * @param {{ host, port, user, password }} [options.practiceMac] put in the list without Bonjour
 */
export function startBridge({ port = 0, webDirectory, practiceMac, bonjour = false }) {
  return startServer({
    port,
    webDirectory,
    kinds: {
      machine: machineObject,
      macLink: macLinkObject,
      discovery: (page) => discoveryObject(page, { practiceMac, bonjour }),
    },
  });
}
