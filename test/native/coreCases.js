import assert from "node:assert/strict";
import dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";
import test from "node:test";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { waitFor } from "../support/waitFor.js";

const SLOT_SIZE = 1536;

/** A flow whose peer is at its own address, and so learns the flow's port from a first datagram. */
async function openFlow(t, port) {
  const host = "127.0.0.1";
  const peer = dgram.createSocket("udp4").bind(0, host);
  await once(peer, "listening");
  t.after(() => peer.close());
  const ends = { local: host, peer: host, port: peer.address().port };
  const flow = port.openFlow({ ...ends, slots: 128, slotSize: SLOT_SIZE });
  t.after(() => flow.close());
  flow.send(Buffer.of(1));
  const [, from] = await once(peer, "message");
  return { flow, send: (bytes) => peer.send(bytes, from.port, from.address) };
}

/** The four words of RFC 3711's counter block. */
function counterWords(salt, { ssrc, rollover, sequence }) {
  const index = (BigInt(rollover) << 16n) | BigInt(sequence);
  const block = (BigInt(`0x${salt}`) << 16n) ^ (BigInt(ssrc) << 64n) ^ (index << 16n);
  return [96n, 64n, 32n, 0n].map((shift) => Number(BigInt.asIntN(32, block >> shift)));
}

/** What the port's contract leaves out because only a compiled core has it, or could get it wrong. */
export function coreCases(name, rig) {
  const check = (title, run) => test(`${name}: ${title}`, (t) => run(t, rig));

  vectorTest(`${name}: opens the SRTP vectors`, "srtp.json", async ({ cases }, t) => {
    const { port } = rig;
    for (const { note, outputs } of cases) {
      const { derived, packets } = outputs;
      const { flow, send } = await openFlow(t, port);
      for (const { srtp } of packets) send(fromHex(srtp));
      await waitFor(() => flow.poll(0) === packets.length);
      flow.setKeys(fromHex(derived.cipher_key), fromHex(derived.auth_key));
      packets.forEach((packet, slot) => {
        const job = [slot, packet.header_length ?? 12, packet.rollover, 7];
        flow.jobs.set([...job, ...counterWords(derived.salt, packet)], slot * 8);
      });
      flow.unprotect(packets.length);
      const opened = packets.map((_, slot) => {
        const clear = flow.ring.subarray(slot * SLOT_SIZE).subarray(0, flow.lengths[slot] - 10);
        return flow.jobs[slot * 8 + 3] === 1 ? toHex(clear) : null;
      });
      assert.deepEqual(
        opened,
        packets.map(({ rtp }) => rtp),
        note,
      );
    }
  });

  check("no job passes before keys are set, and short keys are refused", async (t, { port }) => {
    const { flow, send } = await openFlow(t, port);
    send(new Uint8Array(40));
    await waitFor(() => flow.poll(0) === 1);
    assert.throws(() => flow.setKeys(new Uint8Array(16), new Uint8Array(20)), /32 and 20/);
    flow.jobs.set([0, 12, 0, 7]);
    flow.unprotect(1);
    assert.equal(flow.jobs[3], 0);
  });

  check("a position beyond the head releases nothing", async (t, { port }) => {
    const { flow, send } = await openFlow(t, port);
    flow.poll(100);
    for (let n = 0; n < 130; n++) send(Uint8Array.of(n));
    await waitFor(() => flow.stats().droppedFull === 2);
    assert.deepEqual([flow.poll(0), flow.ring[0]], [128, 0]);
  });

  check("a ring of an impossible size is refused", (t, { port }) => {
    const ends = { local: "127.0.0.1", peer: "127.0.0.1", port: 9, slotSize: SLOT_SIZE };
    assert.throws(() => port.openFlow({ ...ends, slots: 48 }), /power of two/);
    assert.throws(() => port.openFlow({ ...ends, slots: 2 ** 30 }), /too large/);
  });

  check(
    "a write larger than the socket's buffer survives a slow reader and a close",
    async (t, { port }) => {
      const server = net.createServer({ pauseOnConnect: true }).listen(0, "127.0.0.1");
      await once(server, "listening");
      t.after(() => server.close());
      const socket = port.connect("127.0.0.1", server.address().port);
      const [[peer]] = await Promise.all([once(server, "connection"), once(socket, "open")]);
      const bytes = Uint8Array.from({ length: 12_000_000 }, (_, at) => at % 251);
      socket.write(Buffer.from(bytes));
      socket.close();
      // Unread input at the moment of closing would make the system reset the connection.
      peer.write("ignored");
      assert.ok(Buffer.concat(await peer.toArray()).equals(bytes));
    },
  );

  check("sound comes out in order, with silence when it runs dry", (t, { core }) => {
    const id = core.register();
    const call = (command, ...values) => core.call(`${command}Samples`, id, ...values);
    call("open", 6);
    call("write", 1, 2, 3, 4);
    assert.deepEqual(call("read", 1).map(Number), [1, 2]);
    call("write", 5, 6, 7, 8, 9, 10);
    assert.equal(Number(call("count")), 6, "the oldest frame gave way");
    assert.deepEqual(call("read", 4).map(Number), [5, 6, 7, 8, 9, 10, 0, 0]);
    call("write", 11, 12);
    call("clear");
    assert.deepEqual(call("read", 1).map(Number), [0, 0]);
  });
}
