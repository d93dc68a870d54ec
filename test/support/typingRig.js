import assert from "node:assert/strict";
import { Input } from "../../src/input/Input.js";
import { MacLink } from "../../src/protocol/MacLink.js";
import { Session } from "../../src/session/Session.js";
import { systemClock } from "../../src/utils/clock.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { FakeClock } from "./fakeClock.js";
import { Hands } from "./Hands.js";
import { withPracticeMac } from "./practiceMac.js";
import { waitFor } from "./waitFor.js";

/** The release of F20, which nothing presses. When it arrives, so has all that was sent before. */
const MARKER = { down: false, keysym: 0xffd1, keyCode: 90, keyboard: "ansi" };
const isMarker = ({ type, keyCode }) => type === "key" && keyCode === MARKER.keyCode;

/** Connects an Input to a Mac through the real engine, and resolves once it is live. */
export async function connectInput(
  mac,
  { port = createNodePort(), size, view = size, ...options },
) {
  const createLink = () => new MacLink({ port, clock: systemClock });
  const session = new Session({ createLink, clock: systemClock });
  const input = new Input({ mac: session, ...options });
  input.setView(view);
  session.on("live", (live) => input.setLive(live));
  session.on("keyboard", (keyboard) => input.setMacKeyboard(keyboard));
  session.on("change", ({ remoteWidth, remoteHeight }) =>
    input.setDesktop({ width: remoteWidth, height: remoteHeight }),
  );
  const credentials = { username: mac.user, password: mac.password };
  session.start({ host: mac.host, port: mac.port, credentials, size });
  await waitFor(() => ["streaming", "failed"].includes(session.snapshot.state), "the stream");
  assert.equal(session.snapshot.error, null);
  return { session, input };
}

/**
 * Hands on a device that is connected to a practice Mac over real sockets. The hands and the input
 * rules are on virtual time. `await seen()` gives what the Mac has logged since the last call.
 */
export async function typingRig(t, { layout, platform = "ios", size, view } = {}) {
  // Hooks run in the order given, and the session must leave before the Mac closes.
  const sessions = [];
  t.after(() => sessions[0]?.end());
  const mac = await withPracticeMac(t, { layout });
  const clock = new FakeClock();
  const options = { clock, platform, size: size ?? { width: 1200, height: 800, scale: 1 }, view };
  const { session, input } = await connectInput(mac, options);
  sessions.push(session);

  let read = 0;
  async function seen() {
    session.sendKey(MARKER);
    const unread = () => mac.log.slice(read);
    await waitFor(() => unread().some(isMarker), "input to reach the Mac");
    const entries = unread().filter((entry) => !isMarker(entry));
    read = mac.log.length;
    return entries;
  }

  /** Like `seen`, and no key or button may be left down. */
  async function finish() {
    const entries = await seen();
    assert.deepEqual([mac.desktop.heldKeys, mac.desktop.heldButtons], [[], []]);
    return entries;
  }

  await seen();
  return { mac, session, input, clock, hands: new Hands(input, clock), seen, finish };
}

export const ofType = (entries, type) => entries.filter((entry) => entry.type === type);
export const chordsOf = (entries) => ofType(entries, "shortcut").map(({ chord }) => chord);

export const keysOf = (entries) =>
  ofType(entries, "key")
    .map(({ key, down }) => key + (down ? "↓" : "↑"))
    .join(" ");

/** Each click as "shift left×2 500,400". */
export const clicksOf = (entries) =>
  ofType(entries, "click").map(({ modifiers, button, count, x, y }) =>
    [...modifiers, `${button}×${count}`, `${x},${y}`].join(" "),
  );
