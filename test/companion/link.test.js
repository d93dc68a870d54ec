import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { checkFromPhone, messagesForTablet } from "../../src/protocol/companion/messages.js";
import { N, toPadded } from "../../src/protocol/signIn/group.js";
import { concat, toUtf8, u16, zeros } from "../../src/utils/bytes.js";
import { companionRig } from "../support/companionRig.js";

const HELLO = toUtf8("screenpad/1 Stranger");
const TYPED = { type: "text", t: 1, text: "hunter2 is my password" };
const wrong = (code) => String((Number(code) + 1) % 10_000).padStart(4, "0");

test("the code pairs a phone, and a recording holds neither it nor the text", async () => {
  const { tablet, network, announced, pair, settle, clock } = await companionRig();
  const recording = [];
  network.onStream = (bytes) => recording.push(bytes);
  const phone = await pair();
  assert.deepEqual(
    tablet.links.map(({ state }) => state),
    ["advertising", "pairing", "paired"],
  );
  assert.deepEqual(
    [phone.link.state, tablet.link.peerName, announced.size],
    ["paired", "Phone", 0],
  );

  phone.send(TYPED);
  tablet.send({ type: "click" });
  await clock.run(60_000);
  assert.deepEqual([tablet.messages, phone.messages], [[TYPED], [{ type: "click" }]]);
  assert.match(tablet.links[1].code, /^\d{4}$/);
  for (const secret of [tablet.links[1].code, "hunter2", "click"]) {
    assert.ok(!Buffer.concat(recording).includes(secret));
  }

  tablet.close();
  await settle();
  assert.deepEqual(phone.link, { state: "lost", cause: "ended" });
  assert.deepEqual([network.open.size, clock.pendingTimers, announced.size], [0, 0, 0]);
});

test("three wrong codes stop the advertising until it is turned on again", async () => {
  const { tablet, announced, pair, approach } = await companionRig();
  for (let guess = 1; guess <= 3; guess++) {
    assert.equal(announced.size, 1);
    assert.deepEqual((await pair(wrong)).link, { state: "lost", cause: "wrongCode" });
    assert.equal(tablet.links.at(-2).state, "lost");
  }
  assert.deepEqual([announced.size, tablet.link.locked], [0, true]);
  assert.equal((await approach()).link.cause, "locked");
  tablet.allowPairing();
  assert.equal((await pair()).link.state, "paired");
});

test("a code lasts two minutes", async () => {
  const { tablet, approach, clock } = await companionRig();
  const phone = await approach();
  await clock.run(119_000);
  assert.equal(phone.link.state, "pairing");
  await clock.run(1000);
  assert.deepEqual([phone.link.cause, tablet.link.state], ["expired", "advertising"]);
});

test("a second phone is told so, until the first is unpaired", async () => {
  const { tablet, pair, approach, settle } = await companionRig();
  const first = await pair();
  assert.equal((await approach()).link.cause, "taken");
  assert.equal(first.link.state, "paired");
  tablet.unpair();
  await settle();
  assert.equal(first.link.cause, "unpaired");
  assert.equal((await pair()).link.state, "paired");
});

test("each end notices a lost peer within 3 s", async () => {
  const { tablet, pair, network, clock } = await companionRig();
  const phone = await pair();
  network.setDown(true);
  await clock.run(3000);
  assert.deepEqual([phone.link.cause, tablet.links.at(-2).state], ["lost", "lost"]);
});

test("a phone does not wait long for a tablet that vanished while the code was typed", async () => {
  const { tablet, approach, network, clock } = await companionRig();
  const phone = await approach();
  network.setDown(true);
  phone.submitCode(tablet.link.code);
  await clock.run(10_000);
  assert.deepEqual(phone.link, { state: "lost", cause: "lost" });
});

test("both ends keep to the local subnet", async () => {
  const { tablet, network, approach } = await companionRig();
  assert.equal((await approach("203.0.113.9")).link.cause, "notLocal");
  network.clientAddress = "203.0.113.9";
  assert.equal((await approach()).link.state, "lost");
  assert.equal(tablet.links.length, 1);
});

test("idle strangers cannot block pairing", async () => {
  const { rawLine, pair, network } = await companionRig();
  (await rawLine()).line.writeFrame(HELLO);
  for (let count = 0; count < 40; count++) await rawLine();
  assert.ok(network.open.size < 40);
  assert.equal((await pair()).link.state, "paired");
});

test("a flood of requests to pair is cut off", async () => {
  const { tablet, approach, clock, pair } = await companionRig();
  for (let count = 0; count < 20; count++) await approach();
  assert.equal(tablet.links.filter(({ state }) => state === "pairing").length, 6);
  await clock.run(10_000);
  assert.equal((await pair()).link.state, "paired");
});

test("degenerate SRP values pair nothing, and count as guesses", async () => {
  const { tablet, rawLine, settle } = await companionRig();
  for (const A of [toPadded(0n), toPadded(N), zeros(512).fill(0xff)]) {
    const raw = await rawLine();
    raw.line.writeFrame(HELLO);
    raw.line.writeFrame(A, zeros(64));
    await settle();
    assert.ok(raw.isClosed);
  }
  assert.ok(tablet.link.locked && tablet.links.every(({ state }) => state !== "paired"));
});

test("a phone refuses a tablet with a degenerate value, or without the code", async () => {
  for (const B of [0n, N, 5n]) {
    const { port, openPhoneEnd, settle } = await companionRig();
    const impostor = await port.listen();
    impostor.on("connection", (socket) => {
      const replies = [concat(zeros(17), toPadded(B)), zeros(65)];
      socket.on("data", () => socket.write(concat(u16(replies[0].length), replies.shift())));
    });
    const phone = openPhoneEnd();
    const states = [];
    phone.on("link", ({ state }) => states.push(state));
    phone.connect(["127.0.0.1"], impostor.port, "Phone");
    await settle();
    phone.submitCode("1234");
    await settle();
    assert.deepEqual(states, ["connecting", "pairing", "checking", "lost"]);
  }
});

test("input before pairing closes the connection", async () => {
  const { tablet, rawLine, settle } = await companionRig();
  for (const frames of [[], [HELLO]]) {
    const raw = await rawLine();
    for (const frame of [...frames, toUtf8(JSON.stringify(TYPED))]) raw.line.writeFrame(frame);
    await settle();
    assert.ok(raw.isClosed);
  }
  assert.deepEqual(tablet.messages, []);
});

const ABUSES = {
  replayed({ line, socket }, network) {
    let recorded;
    network.onStream = (bytes) => (recorded ??= bytes);
    line.send(TYPED);
    socket.write(recorded);
    return 1;
  },
  altered({ line }, network) {
    network.onStream = (bytes) => (bytes[5] ^= 1);
    line.send(TYPED);
  },
  oversized: ({ socket }) => void socket.write(Uint8Array.from(u16(40_000))),
  misshapen: ({ line }) => void line.send({ type: "touch", phase: "began", touches: [null] }),
  unknown: ({ line }) => void line.send({ type: "constructor" }),
  flooding({ line }) {
    for (let count = 0; count < 5000; count++) line.send({ type: "ping" });
    line.send(TYPED);
  },
};

for (const [name, abuse] of Object.entries(ABUSES)) {
  test(`${name} messages close that connection, and the tablet carries on`, async () => {
    const { tablet, network, pairedRawLine, pair, settle } = await companionRig();
    const raw = await pairedRawLine();
    assert.equal(tablet.link.state, "paired");
    const delivered = abuse(raw, network) ?? 0;
    network.onStream = null;
    await settle();
    assert.deepEqual([raw.isClosed, tablet.messages.length], [true, delivered]);
    assert.equal((await pair()).link.state, "paired");
  });
}

test("any text reaches the tablet whole, in messages that it accepts", async () => {
  const property = fc.property(fc.string({ unit: "grapheme", maxLength: 300 }), (text) => {
    const pieces = messagesForTablet({ type: "text", t: 0, text }).map(checkFromPhone);
    assert.equal(pieces.map((piece) => piece.text).join(""), text.replaceAll("\r\n", "\n"));
    assert.ok(pieces.every((piece) => piece.text.isWellFormed()));
  });
  await fc.assert(property, { seed: 5 });
});
