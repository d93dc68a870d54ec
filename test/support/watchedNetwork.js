import { execFileSync } from "node:child_process";
import path from "node:path";
import { startCommand } from "./command.js";
import { scratchFolder } from "./scratch.js";

// All of these are reserved for examples, and exist only at the two ends of one virtual cable.
export const ADDRESSES = {
  mac: "192.0.2.10",
  neighbour: "192.0.2.11",
  resolver: "192.0.2.53",
  beyond: "198.51.100.7",
  beyond6: "2001:db8:1::7",
};
const DEVICE = ["192.0.2.2/24", "2001:db8::2/64"];

const FILES = {
  "resolv.conf": `nameserver ${ADDRESSES.resolver}\n`,
  "nsswitch.conf": "hosts: files dns\n",
};

const run = ([program, ...args], input) => execFileSync(program, args, { input, encoding: "utf8" });

/** Without a link-local address or a check for duplicates, the kernel sends nothing unasked. */
const bringUp = (link, addresses) => [
  `link set ${link} addrgenmode none`,
  ...addresses.map(
    (each) => `address add ${each} dev ${link} ${each.includes(":") ? "nodad" : ""}`,
  ),
  `link set ${link} up`,
];

/**
 * For use inside an `isolatedTest`. Makes a second namespace, the device's, whose only cable leads
 * to the test's own. The test's end holds every one of ADDRESSES.
 *
 * The device's default routes name no gateway. So whatever a packet's kind or destination, the
 * kernel enters that destination in its neighbour table as it sends it, and `destinations` lists it.
 */
export async function watchedNetwork(t) {
  const holder = startCommand(t, ["unshare", "--net", "--mount", "sh", "-c", "echo made; read _"]);
  await holder.printed(/made/);
  const { pid } = holder.child;
  const onDevice = (...command) => ["nsenter", `--target=${pid}`, "--net", "--mount", ...command];

  const folder = scratchFolder(t, FILES);
  for (const name of Object.keys(FILES)) {
    run(onDevice("mount", "--bind", path.join(folder, name), `/etc/${name}`));
  }
  const { mac, neighbour, resolver, beyond, beyond6 } = ADDRESSES;
  const hub = [
    `link add hub type veth peer name eth0 netns ${pid}`,
    ...bringUp("hub", [`${mac}/24`, neighbour, resolver, beyond, `${beyond6}/32`]),
    "route replace 224.0.0.0/4 dev hub",
  ];
  const device = [
    ...bringUp("eth0", DEVICE),
    "route add 0.0.0.0/0 dev eth0",
    "route add ::/0 dev eth0",
  ];
  run(["ip", "-batch", "-"], hub.join("\n"));
  run(onDevice("ip", "-batch", "-"), device.join("\n"));

  const destinations = () =>
    JSON.parse(run(onDevice("ip", "-json", "neighbour", "show", "nud", "all")))
      .map(({ dst }) => dst)
      .sort();
  return { onDevice, destinations };
}
