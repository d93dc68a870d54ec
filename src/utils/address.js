import ipaddr from "ipaddr.js";
import { DEFAULT_PORT, isPort } from "./macRecord.js";

export const PORT_RANGE_ERROR = "Port must be a number from 1 to 65535.";

const MAX_TYPED_LENGTH = 1024;
const MAX_HOSTNAME_LENGTH = 253;
// Direction marks and zero-width spaces come along unseen when an address is copied.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const HOSTNAME_LABEL = /^(?!-)[\w\u00a1-\uffff-]{1,63}$/;

const tidy = (text) => text.normalize("NFKC").replace(INVISIBLE, "").trim();

/** The port that the text names, or null. */
export function parsePort(text) {
  const digits = tidy(text);
  return /^\d+$/.test(digits) && isPort(Number(digits)) ? Number(digits) : null;
}

/** One spelling for each host, so that two can be compared. */
export function canonicalHost(host) {
  if (!host.includes(":")) return host.toLowerCase().replace(/\.$/, "");
  return ipaddr.IPv6.isValid(host) ? ipaddr.IPv6.parse(host).toString() : host;
}

function splitPort(text) {
  const bracketed = /^\[(.*)\](?::(.*))?$/.exec(text);
  if (bracketed) return [bracketed[1].replace("%25", "%"), bracketed[2]];
  // A bare IPv6 address has no room for a port: its last group is part of it.
  if (ipaddr.IPv6.isValid(text)) return [text];
  return /^([^:]*)::?([^:]*)$/.exec(text)?.slice(1) ?? [text];
}

function hostProblem(host) {
  if (host === "") return "Enter the Mac's name or IP address.";
  if (/\s/.test(host)) return "An address has no spaces. Try one like mac-mini.local.";
  if (host.includes(":")) {
    return ipaddr.IPv6.isValid(host) ? null : "That is not a valid IPv6 address.";
  }
  if (/^[\d.]+$/.test(host)) {
    return ipaddr.IPv4.isValidFourPartDecimal(host)
      ? null
      : "An IP address is four numbers from 0 to 255, like 192.168.1.20.";
  }
  if (host.length > MAX_HOSTNAME_LENGTH) return "That address is too long.";
  return host.split(".").every((label) => HOSTNAME_LABEL.test(label))
    ? null
    : "Use only letters, digits, hyphens and dots, like mac-mini.local.";
}

/**
 * Reads an address as people type or paste it: a name, IPv4 or IPv6, with or without a port or
 * `vnc://user@`. Gives `{ host, port }`, where `port` is null if none was named, or `{ error }`.
 */
export function parseAddress(typed) {
  if (typed.length > MAX_TYPED_LENGTH) return { error: "That address is too long." };
  const [, scheme, rest] = /^(?:([a-z]+):\/\/)?([^]*)$/i.exec(tidy(typed));
  if (scheme && scheme.toLowerCase() !== "vnc") {
    return { error: `Screen Sharing doesn't use ${scheme}://. Enter just the name or IP address.` };
  }
  const authority = rest.slice(rest.lastIndexOf("@") + 1).replace(/\/(\?.*)?$/, "");
  const [hostText, portText] = splitPort(authority);
  const host = canonicalHost(hostText);
  const error = hostProblem(host);
  if (error) return { error };
  if (portText === undefined) return { host, port: null };
  const port = parsePort(portText);
  return port === null ? { error: PORT_RANGE_ERROR } : { host, port };
}

/** The address as it would be typed, without the usual port. */
export function formatAddress({ host, port }) {
  if (port === DEFAULT_PORT) return host;
  return host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
}
