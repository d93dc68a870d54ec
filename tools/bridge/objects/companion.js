import {
  COMPANION_EVENTS as events,
  PHONE_METHODS,
  TABLET_METHODS,
} from "../../../src/protocol/companion/companionInterface.js";
import { PhoneEnd } from "../../../src/protocol/companion/PhoneEnd.js";
import { TabletEnd } from "../../../src/protocol/companion/TabletEnd.js";
import { systemClock as clock } from "../../../src/utils/clock.js";
import { createNodePort } from "../../node-port/index.js";
import { LOOPBACK } from "../Noticeboard.js";
import { mirror } from "../Page.js";

const serve = (page, end, methods) => ({
  methods: mirror(end, page, { methods, events }),
  dispose: () => end.close(),
});

/** Like the bridge itself it listens on loopback only, so its phone is another tab. */
export function tabletEndObject(page, noticeboard) {
  const advertise = (service) => noticeboard.post(service);
  const end = new TabletEnd({ port: createNodePort(), clock, advertise, address: LOOPBACK });
  return serve(page, end, TABLET_METHODS);
}

export const phoneEndObject = (page) =>
  serve(page, new PhoneEnd({ port: createNodePort(), clock }), PHONE_METHODS);
