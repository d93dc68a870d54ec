import assert from "node:assert/strict";
import crypto from "node:crypto";
import { Input } from "../../../src/input/Input.js";
import { Line } from "../../../src/protocol/companion/Line.js";
import { checkFromPhone, checkFromTablet } from "../../../src/protocol/companion/messages.js";
import { proveToTablet, readHello, verifyPhone } from "../../../src/protocol/companion/pairing.js";
import { CompanionRelay } from "../../../src/session/CompanionRelay.js";
import { Emitter } from "../../../src/utils/Emitter.js";
import { counted16, join, u32 } from "../../../tools/practice-mac/wire/bytes.js";
import { FakeClock } from "../../support/fakeClock.js";
import { smallSrpCrypto } from "../smallSrp.js";

const SESSION_KEY = Buffer.alloc(64, 5);
const LABELS = ["out", "in"];
const SHORTCUT = { id: "copy", label: "Copy", keys: ["c"], modifiers: ["command"] };
const PHASES = ["began", "changed", "changed", "ended", "cancelled"];

const FROM_PHONE = [
  ...Array(4).fill((m, t) => {
    const touches = m.several(4, (_, id) => ({ id, x: m.below(400), y: m.below(400) })).slice(1);
    return { type: "touch", t, phase: m.pick(PHASES), touches };
  }),
  (m, t) => ({ type: "text", t, text: m.pick(["Hé😀\n", "\b", "a\t"]) }),
  (m, t) => ({ type: "composition", t, text: "ni" }),
  (m, t) => ({ type: "softKey", t, key: m.pick(["escape", "left", "c", "missionControl"]) }),
  (m, t) => {
    const mods = m.several(3, () => m.pick(["shift", "command", "control", "option", "capsLock"]));
    const key = { down: m.below(2) > 0, usage: m.below(240), text: "A", baseText: "a" };
    return { type: "key", t, ...key, mods: mods.slice(1), repeat: false };
  },
  (m, t) => ({ type: "focus", t, focused: m.below(2) > 0 }),
  (m) => ({ type: "modifier", name: m.pick(["shift", "command"]) }),
  () => ({ type: "shortcut", id: SHORTCUT.id }),
];

const FROM_TABLET = [
  { type: "shortcuts", shortcuts: [SHORTCUT] },
  {
    type: "modifiers",
    modifiers: { command: "off", option: "off", control: "latched", shift: "locked" },
  },
  { type: "composition", text: "ni" },
  { type: "click" },
  { type: "bye", cause: "ended" },
];

function openLine(clock, write = () => {}) {
  const socket = Object.assign(new Emitter(), { write, close() {} });
  return { socket, line: new Line(socket, { port: { crypto }, clock }) };
}

/** Delivers `messages` under the right key, and gives a rejection if the line refuses one. */
async function receiveSealed(m, clock, messages, onMessage) {
  const { socket, line } = openLine(clock);
  const key = crypto.hash("sha256", join(SESSION_KEY, LABELS[1]), "buffer");
  let refusal = null;
  line
    .secure(
      SESSION_KEY,
      LABELS,
    )(onMessage)
    .catch((error) => (refusal = error));
  for (const [counter, message] of messages.entries()) {
    const cipher = crypto.createCipheriv("aes-256-gcm", key, u32(0, 0, counter));
    const plain = m.bytes(Buffer.from(JSON.stringify(m.value(message)) ?? ""), 0.1);
    const frame = join(cipher.update(plain), cipher.final(), cipher.getAuthTag());
    socket.emit("data", m.bytes(counted16(frame), 0.05));
    await clock.run(m.pick([0, 8, 300]));
    if (refusal) break;
  }
  line.close();
  if (refusal) throw refusal;
}

/** A paired phone's messages, through the tablet's input rules and as far as the Mac. */
async function fromPhone(m, clock) {
  const sent = [];
  const keep = (event) => sent.push(event);
  const mac = { sendKey: keep, sendPointer: keep, sendScroll: keep, sendMagnify: keep };
  const input = new Input({ mac, clock, platform: m.pick(["ios", "android"]) });
  input.setView({ width: 800, height: 600, insets: { top: 0, right: 0, bottom: 0, left: 0 } });
  input.setDesktop({ width: 1600, height: 1200, scale: 2 });
  input.setLive(true);
  const tablet = Object.assign(new Emitter(), { send() {} });
  new CompanionRelay({ tablet, input }).setShortcuts([SHORTCUT]);
  tablet.emit("link", { state: "paired" });
  const messages = m.several(30, (_, at) => m.pick(FROM_PHONE)(m, 16 * at));
  try {
    await receiveSealed(m, clock, messages, (each) => tablet.emit("message", checkFromPhone(each)));
  } finally {
    tablet.emit("link", { state: "lost" });
    clock.advance(30_000);
    assert.equal(clock.pendingTimers, 0, "Something goes on after the phone has left");
    assert.ok(!sent.findLast((event) => "buttons" in event)?.buttons, "A button is left held");
    const numbers = sent.flatMap(Object.values).filter((value) => typeof value === "number");
    assert.ok(numbers.every(Number.isFinite), "The Mac is sent something that is not a number");
  }
}

const fromTablet = (m, clock) =>
  receiveSealed(
    m,
    clock,
    m.several(6, () => m.pick(FROM_TABLET)),
    checkFromTablet,
  );

/** Both real ends, with damage between them. */
async function pairing(m, clock) {
  const pass = (receiver) => (bytes) =>
    receiver().socket.emit("data", m.bytes(counted16(m.bytes(bytes.subarray(2))), 0.3));
  const tablet = openLine(
    clock,
    pass(() => phone),
  );
  const phone = openLine(
    clock,
    pass(() => tablet),
  );
  const randomBytes = (length) => Buffer.alloc(length).fill(1 + m.below(255), length - 1);
  const platform = { port: { crypto: { ...smallSrpCrypto, randomBytes } }, clock };
  const code = "1234";
  const ends = Promise.allSettled([
    readHello(tablet.line).then((name) =>
      verifyPhone(tablet.line, platform, { code, name, onGuess() {} }),
    ),
    proveToTablet(phone.line, platform, { name: "Phone", askForCode: async () => code }),
  ]);
  await clock.run(140_000, () => clock.pendingTimers === 0);
  const failures = (await ends).map(({ reason }) => reason).filter(Boolean);
  // Of two failures, one that is no refusal must not be hidden.
  const failure = failures.find((error) => !error.code && !("reason" in error)) ?? failures[0];
  if (failure) throw failure;
}

export function companion(m) {
  const part = m.pick([pairing, fromPhone, fromPhone, fromPhone, fromTablet]);
  return part(m, new FakeClock());
}
