import assert from "node:assert/strict";
import test from "node:test";
import { dial } from "../../src/protocol/dial.js";
import { Emitter } from "../../src/utils/Emitter.js";
import { FakeClock } from "../support/fakeClock.js";

/** `names` gives each name's delay and addresses; `peers` what each address does, if anything. */
async function dialled(hosts, { names = {}, peers = {} }) {
  const clock = new FakeClock();
  const tried = [];
  const port = {
    subnets: async () => [
      { address: "192.168.1.2", prefixLength: 24 },
      { address: "fd00::2", prefixLength: 64 },
    ],
    resolve: async (host) => {
      if (!names[host]) return [host];
      const [ms, ...addresses] = names[host];
      await new Promise((resolve) => clock.setTimeout(resolve, ms));
      return addresses;
    },
    connect(address) {
      tried.push(address);
      const socket = Object.assign(new Emitter(), { address, close() {} });
      const reason = peers[address];
      const answer = () => socket.emit(reason === "open" ? "open" : "closed", { reason });
      if (reason) clock.setTimeout(answer, 1);
      return socket;
    },
  };
  const outcomes = [];
  const note = (result) => outcomes.push({ result, at: clock.now() });
  dial({ port, clock }, hosts, 5900, {
    onOpen: ({ address }) => note(address),
    onFailure: ({ code }) => note(code),
  });
  await clock.run(10_000);
  assert.equal(outcomes.length, 1);
  return { ...outcomes[0], tried };
}

test("IPv4 goes first, and an address that does not answer holds up the next briefly", async () => {
  const peers = { "fd00::1": "open" };
  assert.deepEqual(await dialled(["fd00::1", "203.0.113.9", "192.168.1.37"], { peers }), {
    result: "fd00::1",
    at: 251,
    tried: ["192.168.1.37", "fd00::1"],
  });
});

test("every address of a name is tried, once each", async () => {
  const names = { "mini.local": [5000, "192.168.1.20", "192.168.1.37"] };
  for (const first of ["unreachable", undefined]) {
    const peers = { "192.168.1.20": first, "192.168.1.37": "open" };
    const { result, tried } = await dialled(["192.168.1.20", "mini.local"], { names, peers });
    assert.deepEqual([result, tried], ["192.168.1.37", ["192.168.1.20", "192.168.1.37"]]);
  }
});

test("the failure names the cause once every lookup has ended", async () => {
  const names = { "none.local": [100], "far.example": [200, "203.0.113.9"] };
  const peers = { "192.168.1.20": "refused" };
  for (const [hosts, code] of [
    [[], "unknownHost"],
    [["none.local"], "unknownHost"],
    [["none.local", "far.example"], "notLocal"],
    [["192.168.1.20", "far.example"], "sharingOff"],
  ]) {
    assert.equal((await dialled(hosts, { names, peers })).result, code);
  }
});
