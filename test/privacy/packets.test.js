import assert from "node:assert/strict";
import dgram from "node:dgram";
import { once } from "node:events";
import { advertise } from "../../tools/bridge/bonjour.js";
import { runCommand } from "../support/command.js";
import { isolatedTest } from "../support/isolatedNetwork.js";
import { ADDRESSES, watchedNetwork } from "../support/watchedNetwork.js";
import { DEVICE, runDevice } from "./runDevice.js";
import { hostMac, TYPED } from "./visit.js";

const BONJOUR = "224.0.0.251";
// The kernel itself tells these two which multicast groups it has joined.
const GROUP_REPORTS = ["224.0.0.22", "ff02::16"];
const withoutReports = (addresses) => addresses.filter((each) => !GROUP_REPORTS.includes(each));

isolatedTest(
  import.meta.filename,
  "a whole session sends packets only to the Mac and to Bonjour",
  async (t) => {
    const { onDevice, destinations } = await watchedNetwork(t);
    const mac = await hostMac(t, { host: ADDRESSES.mac, port: 5900 });
    t.after(await advertise({ name: "Studio Mac", type: "_rfb._tcp", port: mac.port }));

    const visits = [{}, { host: ADDRESSES.beyond }, { host: ADDRESSES.beyond6 }];
    const { outcomes } = await runDevice(t, { discover: true, visits }, onDevice(...DEVICE));
    assert.deepEqual(outcomes, ["reconnects: 1", "notLocal", "notLocal"]);
    assert.deepEqual([mac.desktop.text, mac.signIns.length], [TYPED, 2]);
    assert.deepEqual(withoutReports(destinations()), [ADDRESSES.mac, BONJOUR]);
  },
);

isolatedTest(import.meta.filename, "a stray packet of any kind would be seen", async (t) => {
  const { onDevice, destinations } = await watchedNetwork(t);
  const { neighbour, resolver, beyond, beyond6 } = ADDRESSES;
  const listener = dgram.createSocket("udp4").bind(9, beyond);
  t.after(() => listener.close());
  const arrived = once(listener, "message");

  for (const [address, stray] of [
    [beyond, `s = dgram.createSocket("udp4"); s.send("stray", 9, "${beyond}", () => s.close())`],
    [beyond6, `s = dgram.createSocket("udp6"); s.send("stray", 9, "${beyond6}", () => s.close())`],
    [neighbour, `net.connect(9, "${neighbour}").on("error", () => {})`],
    [resolver, `dns.lookup("stray.invalid", () => {})`],
  ]) {
    assert.ok(!destinations().includes(address));
    const { status, stderr } = await runCommand(t, onDevice(process.execPath, "--eval", stray));
    assert.equal(status, 0, stderr);
    assert.ok(destinations().includes(address), stray);
  }
  assert.equal(String((await arrived)[0]), "stray");
});
