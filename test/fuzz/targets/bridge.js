import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import { decodeMessage, encodeMessage } from "../../../src/services/bridge/messages.js";
import { Page } from "../../../tools/bridge/Page.js";
import { counted32, join } from "../../../tools/practice-mac/wire/bytes.js";

const CALLS = [
  { method: "echo", call: 1, args: ["mac.local", 5900, { username: "é", password: undefined }] },
  { method: "echo", call: 2, args: [{ kind: "image", bytes: Uint8Array.of(1, 2, 3) }, [[[]]]] },
  { method: "echo", args: [{ down: true, keysym: 97 }] },
];

function damagedCall(m) {
  const valid = Buffer.from(encodeMessage(m.value(m.pick(CALLS))));
  const end = 4 + valid.readUInt32BE(0);
  const json = JSON.stringify(m.value(JSON.parse(valid.subarray(4, end)))) ?? "";
  return m.bytes(join(counted32(m.bytes(Buffer.from(json), 0.5)), valid.subarray(end)), 0.5);
}

/** Whatever a page sends, only listed methods run, and its object is disposed of exactly once. */
export async function bridge(m) {
  const bytes = damagedCall(m);
  const replies = [];
  const socket = Object.assign(new EventEmitter(), {
    send: (reply) => replies.push(reply),
    close() {},
  });
  let disposals = 0;
  const object = { methods: { echo: (...args) => args }, dispose: () => disposals++ };
  const served = new Page(socket, new Map()).serve(object);
  socket.emit("message", bytes);
  await nextTurn();
  socket.emit("close");
  await served;
  assert.equal(disposals, 1);

  const message = decodeMessage(bytes);
  if (replies.length > 0) assert.equal(String(message.method), "echo");
}
