import { canonicalHost } from "./address.js";
import { MAX_NAME_LENGTH, readMac } from "./macRecord.js";

const isIPv6 = (address) => address.includes(":");
const endpoint = (host, port) => `${canonicalHost(host)} ${port}`;
const isNumeric = (host) => isIPv6(host) || /^[\d.]+$/.test(host);

/**
 * What is known of a service after another announcement. IPv4 and IPv6 are often announced apart,
 * so new addresses replace only those of their own family.
 */
export function mergeAnnouncement(known, found) {
  const families = new Set(found.addresses.map(isIPv6));
  const kept = known?.addresses.filter((address) => !families.has(isIPv6(address))) ?? [];
  return { ...found, addresses: [...found.addresses, ...kept] };
}

/** Finds announced Macs by what a saved one knows. Services with one host and port are one Mac. */
function indexServices(services) {
  const byHost = new Map();
  const byName = new Map();
  const byAddress = new Map();
  for (const service of services) {
    const key = endpoint(service.host, service.port);
    if (!byHost.has(key)) byHost.set(key, { ...service, addresses: [] });
    const announced = byHost.get(key);
    announced.addresses = [...new Set([...announced.addresses, ...service.addresses])];
    byName.set(service.serviceName, announced);
    for (const address of service.addresses) {
      byAddress.set(endpoint(address, service.port), announced);
    }
  }

  function find(mac) {
    if (byName.has(mac.serviceName)) return byName.get(mac.serviceName);
    // Whoever holds a named Mac's old address now is somebody else.
    if (mac.serviceName && isNumeric(mac.host)) return undefined;
    const key = endpoint(mac.host, mac.port);
    const announced = byHost.get(key) ?? byAddress.get(key);
    // The practice Mac keeps its own row, so that adding it by address tries the real sign-in.
    return announced?.account ? undefined : announced;
  }

  return { all: byHost.values(), find };
}

/** Where a Mac is announced at present, or null. */
export function announcedAddresses(mac, services) {
  const announced = indexServices(services).find(mac);
  if (!announced) return null;
  return announced.addresses.length > 0 ? announced.addresses : [announced.host];
}

/** The Mac as it is announced now. An address that the user typed stays while it is still right. */
const followed = (mac, { serviceName, host, port, addresses }) => ({
  ...mac,
  serviceName,
  host: addresses.includes(mac.host) ? mac.host : canonicalHost(host),
  port,
});

function unsavedMac(announced) {
  const name = [...announced.serviceName].slice(0, MAX_NAME_LENGTH).join("");
  return readMac(followed({ name, source: "discovered" }, announced), null);
}

function sortByName(rows) {
  return rows
    .map((row) => [`${row.mac.name.toLowerCase()}\0${row.key}`, row])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => row);
}

/**
 * The Mac list: `nearby` rows are announced, `elsewhere` rows are only saved, and no Mac is in
 * both. A row is `{ key, mac, saved, announced }`; an unsaved `mac` has no id yet.
 */
export function buildMacRows(savedMacs, services) {
  const { all, find } = indexServices(services);
  const unclaimed = new Set(all);
  const nearby = [];
  const elsewhere = [];

  for (const mac of savedMacs) {
    const announced = find(mac);
    const row = { key: mac.id, mac, saved: true, announced: Boolean(announced) };
    if (announced) nearby.push({ ...row, mac: followed(mac, announced) });
    else elsewhere.push(row);
    unclaimed.delete(announced);
  }
  for (const announced of unclaimed) {
    const mac = unsavedMac(announced);
    if (mac) nearby.push({ key: announced.serviceName, mac, saved: false, announced: true });
  }
  return { nearby: sortByName(nearby), elsewhere: sortByName(elsewhere) };
}
