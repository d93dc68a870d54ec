import assert from "node:assert/strict";
import dgram from "node:dgram";
import { once } from "node:events";
import test from "node:test";
import { createNodePort, gatherBytes } from "../../tools/node-port/index.js";
import { atOnce, FakeClock } from "../support/fakeClock.js";
import { handFedDgram } from "../support/mediaRig.js";
import { waitFor } from "../support/waitFor.js";
import { portContract } from "./contract/index.js";

portContract("node-port", () => createNodePort(), gatherBytes);

const RING = { slots: 256, slotSize: 64 };

test("with the peer at our own address, a flow takes a free port", async (t) => {
  const peer = dgram.createSocket("udp4").bind(0, "127.0.0.1");
  await once(peer, "listening");
  t.after(() => peer.close());
  const { port } = peer.address();
  const flow = createNodePort().openFlow({ local: "127.0.0.1", peer: "127.0.0.1", port, ...RING });
  t.after(() => flow.close());
  flow.send(Uint8Array.of(1));
  const [, from] = await once(peer, "message");
  assert.notEqual(from.port, port);
  peer.send("reply", from.port, from.address);
  await waitFor(() => flow.poll(0) === 1);
});

test("a flow wakes on a marker, after 16 packets, or after 2 ms", () => {
  const clock = new FakeClock();
  const dgram = handFedDgram();
  const flow = createNodePort({ clock, dgram, afterReads: atOnce }).openFlow({
    local: "a",
    peer: "b",
    port: 1,
    ...RING,
  });
  const wakes = [];
  flow.on("packets", () => wakes.push([flow.poll(0), clock.now()]));
  const receive = (second) => dgram.sockets.get(1).receive(Buffer.of(0x80, second));
  receive(0x64);
  receive(0xe4);
  for (let n = 0; n < 17; n++) receive(0x64);
  clock.advance(10);
  assert.deepEqual(wakes, [
    [2, 0],
    [18, 0],
    [19, 2],
  ]);
});
