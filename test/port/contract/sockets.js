import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import { networkInterfaces } from "node:os";
import test from "node:test";
import { waitFor } from "../../support/waitFor.js";

const hasIpv6 = Object.values(networkInterfaces())
  .flat()
  .some(({ address }) => address === "::1");

async function startServer(t, host = "127.0.0.1") {
  const server = net.createServer().listen(0, host);
  await once(server, "listening");
  t.after(() => server.close());
  const accepted = once(server, "connection").then(([peer]) => {
    t.after(() => peer.destroy());
    return peer.on("error", () => {});
  });
  return { server, number: server.address().port, accepted };
}

function record(t, socket) {
  const seen = { open: false, chunks: [], closed: [] };
  socket.on("open", () => (seen.open = true));
  socket.on("data", (chunk) => seen.chunks.push(chunk));
  socket.on("closed", ({ reason }) => seen.closed.push(reason));
  t.after(() => socket.close());
  return seen;
}

async function openPair(t, port, host = "127.0.0.1") {
  const { number, accepted } = await startServer(t, host);
  const socket = port.connect(host, number);
  const seen = record(t, socket);
  await waitFor(() => seen.open);
  return { socket, seen, peer: await accepted };
}

export function socketContract(name, createPort) {
  const check = (title, run, options = {}) =>
    test(`${name}: ${title}`, options, async (t) => run(t, await createPort(t)));

  for (const host of ["127.0.0.1", "::1"]) {
    const skip = host === "::1" && !hasIpv6 && "no IPv6 here";
    const carries = async (t, port) => {
      const { socket, seen, peer } = await openPair(t, port, host);
      assert.deepEqual([socket.localAddress, socket.peerAddress], [host, host]);
      const bytes = randomBytes(300_000);
      peer.pipe(peer);
      socket.write(new Uint8Array(bytes).subarray(0, 7));
      socket.write(new Uint8Array(bytes).subarray(7));
      await waitFor(() => Buffer.concat(seen.chunks).length === bytes.length);
      assert.ok(Buffer.concat(seen.chunks).equals(bytes));
      assert.ok(seen.chunks.every((chunk) => chunk instanceof Uint8Array));
    };
    check(`TCP to ${host} carries bytes both ways and knows both addresses`, carries, { skip });
  }

  check("a closed TCP port is refused", async (t, port) => {
    const { server, number } = await startServer(t);
    await once(server.close(), "close");
    const seen = record(t, port.connect("127.0.0.1", number));
    await waitFor(() => seen.closed.length);
    assert.deepEqual(seen, { open: false, chunks: [], closed: ["refused"] });
  });

  check("the peer's last bytes come before its end", async (t, port) => {
    const { seen, peer } = await openPair(t, port);
    peer.end("bye");
    await waitFor(() => seen.closed.length);
    assert.deepEqual([String(Buffer.concat(seen.chunks)), seen.closed], ["bye", ["ended"]]);
  });

  check("a reset is told from an end", async (t, port) => {
    const { seen, peer } = await openPair(t, port);
    peer.resetAndDestroy();
    await waitFor(() => seen.closed.length);
    assert.deepEqual(seen.closed, ["reset"]);
  });

  check("closing flushes what was written, and nothing is emitted after it", async (t, port) => {
    const { socket, seen, peer } = await openPair(t, port);
    socket.write(new Uint8Array(1_000_000));
    socket.close();
    socket.close();
    socket.write(Uint8Array.of(1));
    assert.equal(Buffer.concat(await peer.toArray()).length, 1_000_000);
    assert.deepEqual(seen, { open: true, chunks: [], closed: [] });
  });

  check("a listener hands over open sockets, and frees its port", async (t, port) => {
    const listener = await port.listen({ address: "127.0.0.1" });
    t.after(() => listener.close());
    let accepted = null;
    listener.on("connection", (socket) => (accepted = { socket, seen: record(t, socket) }));
    const client = net.connect(listener.port, "127.0.0.1");
    t.after(() => client.destroy());
    client.write("hello");
    await waitFor(() => accepted?.seen.chunks.length);
    assert.equal(accepted.socket.peerAddress, "127.0.0.1");
    accepted.socket.write(Buffer.concat(accepted.seen.chunks));
    assert.equal(String(await once(client, "data")), "hello");

    listener.close();
    await waitFor(async () => {
      const probe = net.connect(listener.port, "127.0.0.1");
      const refused = await once(probe, "connect").then(
        () => false,
        () => true,
      );
      probe.destroy();
      return refused;
    });
  });

  check("names resolve to numeric addresses, and loopback is a subnet", async (t, port) => {
    assert.deepEqual(await port.resolve("127.0.0.1"), ["127.0.0.1"]);
    assert.ok((await port.resolve("localhost")).includes("127.0.0.1"));
    // No resolver sends a query for a name with an empty label.
    assert.deepEqual(await port.resolve("no..name"), []);
    const loopback = (await port.subnets()).find(({ address }) => address === "127.0.0.1");
    assert.deepEqual(loopback, { address: "127.0.0.1", prefixLength: 8 });
  });
}
