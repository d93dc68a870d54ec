import assert from "node:assert/strict";
import { once } from "node:events";
import test from "node:test";
import { RemoteObject } from "../../src/services/bridge/RemoteObject.js";
import { advertise } from "../../tools/bridge/bonjour.js";
import { startBridge } from "../../tools/bridge/index.js";
import { isolatedTest } from "../support/isolatedNetwork.js";
import { waitFor } from "../support/waitFor.js";

async function browse(t, options, type) {
  const server = await startBridge(options);
  t.after(() => server.close());
  const remote = new RemoteObject("discovery", server.url);
  const found = [];
  remote.on("found", (service) => found.push(service));
  await remote.call("start", type);
  return { remote, found };
}

test("the practice Mac is listed with its account, and only among Macs", async (t) => {
  const practiceMac = { host: "127.0.0.1", port: 5990, user: "name", password: "word" };
  assert.deepEqual((await browse(t, { practiceMac }, "_rfb._tcp")).found, [
    {
      serviceName: "Practice Mac",
      host: "127.0.0.1",
      port: 5990,
      addresses: ["127.0.0.1"],
      account: { username: "name", password: "word" },
    },
  ]);
  assert.deepEqual((await browse(t, { practiceMac }, "_other._tcp")).found, []);
});

isolatedTest(
  import.meta.filename,
  "an announced Mac is found, and lost when it leaves",
  async (t) => {
    const { remote, found } = await browse(t, { bonjour: true }, "_rfb._tcp");
    const withdraw = await advertise({ name: "Büro Mac", type: "_rfb._tcp", port: 5901 });
    const lost = once(remote, "lost");
    const service = await waitFor(() => found[0]).finally(withdraw);
    assert.equal(service.serviceName, "Büro Mac");
    assert.equal(service.port, 5901);
    assert.ok(service.addresses.includes("127.0.0.1"));
    assert.deepEqual(await lost, [{ serviceName: "Büro Mac" }]);
  },
);
