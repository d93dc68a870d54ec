import { LINK_EVENTS, LINK_METHODS } from "../../../src/protocol/linkInterface.js";
import { MacLink } from "../../../src/protocol/MacLink.js";
import { systemClock } from "../../../src/utils/clock.js";
import { createNodePort } from "../../node-port/index.js";
import { mirror } from "../Page.js";
import { PageMedia } from "../PageMedia.js";

/**
 * One connection to a Mac, whose pictures and sound go to the page. When the page goes, the link
 * is left, which releases any key or button that it held.
 */
export function macLinkObject(page) {
  const nodePort = createNodePort();
  const media = new PageMedia(page, nodePort);
  const link = new MacLink({ port: { ...nodePort, ...media.port }, clock: systemClock });

  const mirrored = mirror(link, page, {
    methods: LINK_METHODS,
    events: LINK_EVENTS.filter((event) => event !== "sink"),
  });
  link.on("sink", ({ format }) =>
    page.emit("sink", { format: { ...format, software: media.decodesHere(format) } }),
  );

  return { methods: { ...mirrored, ...media.methods }, dispose: () => link.disconnect() };
}
