import ipaddr from "ipaddr.js";

const parse = (address) => ipaddr.process(address.split("%")[0]);

export const isIPv4 = (address) => parse(address).kind() === "ipv4";

/** Whether a numeric address lies on one of `subnets`, as `port.subnets()` lists them. */
export function isOnSubnet(address, subnets) {
  const target = parse(address);
  return subnets.some((subnet) => {
    const own = parse(subnet.address);
    return own.kind() === target.kind() && target.match(own, subnet.prefixLength);
  });
}
