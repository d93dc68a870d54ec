import { RemoteMacLink } from "../bridge/RemoteMacLink.js";
import { callOnce } from "../bridge/RemoteObject.js";
import { probeBrowserDecoders } from "../bridge/webCodecs.js";

let probe;
const browserDecoders = () => (probe ??= probeBrowserDecoders());

export const createMacLink = () => new RemoteMacLink(browserDecoders());

/** Without a bridge this gives the browser's own, and connecting then says what is wrong. */
export async function probeDecoders() {
  const own = await browserDecoders();
  return callOnce("machine", "probeDecoders", own).catch(() => own);
}

export const probeMac = (host, port) =>
  callOnce("machine", "probeMac", host, port).catch(() => false);

/** Retina is four times the pixels, too many to decode in software and copy to the page. */
export async function defaultPresetId() {
  const { hevc444, hevc420 } = await browserDecoders();
  return hevc444 || hevc420 ? "retina" : "native";
}
