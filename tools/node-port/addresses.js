import { lookup } from "node:dns/promises";
import { isIP } from "node:net";
import { networkInterfaces } from "node:os";

// Node does not say what kind of link an interface is, so tunnels and modems go by their names.
const NOT_LOCAL = /^(u?tun|tap|ppp|ipsec|wg|tailscale|zt|wwan|rmnet|pdp_ip)|vpn/i;

/** IPv4 without the ::ffff: that a dual-stack socket puts before it. */
export const plainAddress = (address) => address?.replace(/^::ffff:(?=\d+\.)/i, "");

export async function resolve(host) {
  if (isIP(host)) return [host];
  if (!host) return [];
  const found = await lookup(host, { all: true }).catch(() => []);
  return [...new Set(found.map(({ address }) => address))];
}

export async function subnets() {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !NOT_LOCAL.test(name))
    .flatMap(([, addresses]) => addresses)
    .filter(({ cidr }) => cidr)
    .map(({ address, cidr }) => ({ address, prefixLength: Number(cidr.split("/")[1]) }));
}
