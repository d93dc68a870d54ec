import { Noticeboard } from "./Noticeboard.js";
import { phoneEndObject, tabletEndObject } from "./objects/companion.js";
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
  const noticeboard = new Noticeboard();
  if (practiceMac) {
    const { host, port: macPort, user: username, password } = practiceMac;
    const account = { username, password };
    noticeboard.post({ name: "Practice Mac", type: "_rfb._tcp", host, port: macPort, account });
  }
  return startServer({
    port,
    webDirectory,
    kinds: {
      machine: machineObject,
      macLink: macLinkObject,
      discovery: (page) => discoveryObject(page, { noticeboard, bonjour }),
      tabletEnd: (page) => tabletEndObject(page, noticeboard),
      phoneEnd: phoneEndObject,
    },
  });
}
