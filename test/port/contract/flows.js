import assert from "node:assert/strict";
import dgram from "node:dgram";
import { once } from "node:events";
import test from "node:test";
import { fromHex, toHex } from "../../support/vectors.js";
import { waitFor } from "../../support/waitFor.js";
import * as data from "./cases.js";

const { SLOTS, SLOT_SIZE } = data;
const LOCAL = "127.0.0.1";
const PEER = "127.0.0.2";
const skip = process.platform !== "linux" && "only Linux has 127.0.0.2";

async function bindSocket(t, address, port = 0) {
  const socket = dgram.createSocket("udp4");
  socket.bind(port, address);
  await once(socket, "listening");
  t.after(() => socket.close());
  return socket;
}

/** A flow and its peer, on the same port number at two addresses as with a real Mac. */
async function openPair(t, port) {
  const peer = await bindSocket(t, PEER);
  const number = peer.address().port;
  const options = { local: LOCAL, peer: PEER, port: number, slots: SLOTS, slotSize: SLOT_SIZE };
  const flow = port.openFlow(options);
  t.after(() => flow.close());
  const wakes = { count: 0 };
  flow.on("packets", () => wakes.count++);
  const handled = () => {
    const { received, droppedFull, droppedOversized } = flow.stats();
    return received + droppedFull + droppedOversized;
  };
  const send = async (...datagrams) => {
    const goal = handled() + datagrams.length;
    for (const datagram of datagrams) peer.send(datagram, number, LOCAL);
    await waitFor(() => handled() >= goal);
  };
  return { flow, peer, options, wakes, send };
}

function packetAt(flow, position) {
  const slot = position % SLOTS;
  return toHex(flow.ring.subarray(slot * SLOT_SIZE, slot * SLOT_SIZE + flow.lengths[slot]));
}

const numbered = (from, count) =>
  Array.from({ length: count }, (_, n) => Buffer.of(0, 0, from + n));

export function flowContract(name, createPort, gather) {
  const check = (title, run) =>
    test(`${name}: ${title}`, { skip }, async (t) => {
      const port = await createPort(t);
      await run({ t, port, ...(await openPair(t, port)) });
    });

  check("a flow has its arrays, and sends from its port to the same port", async (pair) => {
    const { flow, peer, options } = pair;
    assert.deepEqual(
      [flow.ring, flow.lengths, flow.arrivals, flow.jobs, flow.gather].map(({ length }) => length),
      [SLOTS * SLOT_SIZE, SLOTS, SLOTS, SLOTS * 8, SLOTS * 6],
    );
    assert.ok(flow.stats().receiveBufferBytes > 0);
    flow.send(Uint8Array.of(9, 1, 2, 3).subarray(1));
    const [message, from] = await once(peer, "message");
    assert.deepEqual([toHex(message), from.address, from.port], ["010203", LOCAL, options.port]);
  });

  check("datagrams land in order, with lengths and arrival times", async ({ flow, send }) => {
    const before = flow.now();
    await send(Buffer.of(1), Buffer.alloc(SLOT_SIZE, 2));
    assert.equal(flow.poll(0), 2);
    assert.deepEqual([packetAt(flow, 0), packetAt(flow, 1)], ["01", "02".repeat(SLOT_SIZE)]);
    const times = [before, flow.arrivals[0], flow.arrivals[1], flow.now()];
    assert.deepEqual(
      times,
      times.toSorted((a, b) => a - b),
    );
  });

  check("only the peer's datagrams are taken", async ({ t, flow, options, send }) => {
    const stranger = await bindSocket(t, "127.0.0.3");
    await new Promise((sent) => stranger.send("stranger", options.port, LOCAL, sent));
    await send(Buffer.of(7));
    await waitFor(() => packetAt(flow, flow.poll(0) - 1) === "07");
    assert.equal(flow.poll(0), 1);
  });

  check("one event is outstanding until the next poll", async ({ flow, wakes, send }) => {
    const marked = Buffer.of(0x80, 0xe4);
    await send(Buffer.of(0x80, 0x64));
    await waitFor(() => wakes.count === 1, "a wake-up without a marker");
    await send(marked, marked, marked);
    assert.equal(wakes.count, 1);
    assert.equal(flow.poll(4), 4);
    await send(marked);
    await waitFor(() => wakes.count === 2);
  });

  check("a full ring drops and counts, and released slots are reused", async ({ flow, send }) => {
    await send(...numbered(0, SLOTS + 3));
    assert.deepEqual([flow.poll(0), flow.poll(2), flow.stats().droppedFull], [SLOTS, SLOTS, 3]);
    await send(...numbered(200, 3));
    assert.deepEqual([flow.poll(2), flow.stats().droppedFull], [SLOTS + 2, 4]);
    assert.deepEqual(
      [2, SLOTS, SLOTS + 1].map((at) => packetAt(flow, at)),
      ["000002", "0000c8", "0000c9"],
    );
  });

  check("an oversized datagram is dropped and counted", async ({ flow, send }) => {
    await send(Buffer.alloc(SLOT_SIZE + 1), Buffer.of(5));
    assert.deepEqual(
      [flow.poll(0), packetAt(flow, 0), flow.stats().droppedOversized],
      [1, "05", 1],
    );
  });

  check("jobs are verified and decrypted in place", async ({ flow, send }) => {
    const cases = data.UNPROTECT_CASES;
    await send(...cases.map(({ datagram }) => fromHex(datagram)));
    flow.poll(0);
    flow.setKeys(new Uint8Array(32), new Uint8Array(20));
    flow.setKeys(fromHex(data.AES_KEY), fromHex(data.HMAC_KEY));
    const jobs = [
      ...cases.map((one, slot) => [slot, one.payloadOffset, one.rollover, 7, ...one.iv]),
      ...[-1, SLOTS, 2 ** 31 - 1].map((slot) => [slot, 12, 0, 7, 0, 0, 0, 0]),
    ];
    flow.jobs.set(jobs.flat());
    flow.unprotect(jobs.length);
    cases.forEach(({ note, result, after }, slot) => {
      assert.deepEqual([flow.jobs[slot * 8 + 3], packetAt(flow, slot)], [result, after], note);
    });
    for (let job = cases.length; job < jobs.length; job++) assert.equal(flow.jobs[job * 8 + 3], 0);
  });

  check("gather lists are copied, and bad ones refused", async ({ flow }) => {
    flow.ring.set(fromHex(data.GATHER_RING));
    for (const { note, entries, first, count, annexB } of data.GATHER_CASES) {
      flow.gather.set(entries.flat());
      const bytes = await (async () => gather(flow, first, count))().catch(() => null);
      assert.equal(bytes && toHex(bytes), annexB, note);
    }
  });

  check("a flow outlives a peer that is not listening yet", async ({ t, port, options }) => {
    const flow = port.openFlow({ ...options, peer: "127.0.0.4" });
    t.after(() => flow.close());
    const errors = [];
    flow.on("error", (error) => errors.push(error));
    for (let n = 0; n < 3; n++) flow.send(Uint8Array.of(n));
    const late = await bindSocket(t, "127.0.0.4", options.port);
    await waitFor(() => {
      late.send("here", options.port, LOCAL);
      return flow.poll(0) > 0;
    });
    assert.deepEqual(errors, []);
  });

  check("a port that another socket holds cannot be bound", async ({ t, port, options }) => {
    const holder = await bindSocket(t, LOCAL);
    assert.throws(() => port.openFlow({ ...options, port: holder.address().port }));
  });

  check("closing amid packets is safe, and the port can be bound again", async (pair) => {
    const { t, port, flow, peer, options, send } = pair;
    await send(Buffer.of(3));
    for (const datagram of numbered(0, 50)) peer.send(datagram, options.port, LOCAL);
    flow.close();
    flow.close();
    flow.send(Uint8Array.of(1));
    assert.equal(flow.ring[0], 3);
    const again = port.openFlow(options);
    t.after(() => again.close());
    await waitFor(() => {
      peer.send("again", options.port, LOCAL);
      return again.poll(0) > 0;
    });
  });
}
