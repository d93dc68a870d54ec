import crypto from "node:crypto";
import { PhoneEnd } from "../../src/protocol/companion/PhoneEnd.js";
import { TabletEnd } from "../../src/protocol/companion/TabletEnd.js";
import { systemClock } from "../../src/utils/clock.js";
import { connect, listen } from "../../tools/node-port/tcp.js";
import { MemoryNetwork } from "./MemoryNetwork.js";

/** A `CompanionChannel` whose two real ends meet in memory. `announced` holds what is advertised. */
export function loopbackChannel(clock = systemClock) {
  const network = new MemoryNetwork(clock);
  const announced = new Set();
  const port = {
    crypto,
    resolve: async (address) => [address],
    subnets: async () => [{ address: "127.0.0.1", prefixLength: 8 }],
    connect: (address, number) => connect(network.net, address, number),
    listen: (options) => listen(network.net, options),
  };
  const advertise = (service) => {
    announced.add(service);
    return () => announced.delete(service);
  };
  return {
    network,
    port,
    announced,
    openTabletEnd: () => new TabletEnd({ port, clock, advertise }),
    openPhoneEnd: () => new PhoneEnd({ port, clock }),
    nameOfThisDevice: (role) => role,
  };
}
