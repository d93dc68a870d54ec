import assert from "node:assert/strict";
import test from "node:test";
import { Session } from "../../src/session/Session.js";
import { describeFailure } from "../../src/utils/errors.js";
import { FakeClock } from "../support/fakeClock.js";
import { FAKE_HOST_KEY, FakeMacLink } from "../support/FakeMacLink.js";

const KEY = { down: true, keysym: 97 };
const UNREACHABLE = { failAt: { state: "connecting", code: "unreachable" } };

/** `scripts` direct the first link, the second and so on; the last one goes on applying. */
async function start(scripts = [{}], options = {}) {
  const clock = new FakeClock();
  const links = [];
  const states = [];
  const notices = [];
  const createLink = () => {
    const link = new FakeMacLink({ clock, ...(scripts[links.length] ?? scripts.at(-1)) });
    links.push(Object.assign(link, { createdAt: clock.now() }));
    return link;
  };
  const session = new Session({ createLink, clock });
  session.on("change", ({ state }) => states.at(-1) === state || states.push(state));
  session.on("notice", ({ code }) => notices.push(code));
  const credentials = { username: "user", password: "secret" };
  const view = { width: 1180, height: 820 };
  session.start({ host: "mac", port: 5900, credentials, presetId: "retina", view, ...options });
  await clock.run(0);
  return { clock, links, states, notices, session };
}

test("the four required messages are word for word", () => {
  const codes = ["sharingOff", "wrongCredentials", "unsupportedMac", "unreachable"];
  assert.deepEqual(
    codes.map((code) => describeFailure(code).message),
    [
      "Screen Sharing is off on this Mac.",
      "Incorrect username or password.",
      "This Mac doesn't support high-performance mode (Apple Silicon required).",
      "Mac not reachable.",
    ],
  );
});

test("a session goes through each state, and ends with no timer left", async () => {
  const { clock, states, session } = await start();
  await session.end();
  assert.deepEqual(states, ["connecting", "authenticating", "negotiating", "streaming", "ended"]);
  assert.equal(clock.pendingTimers, 0);
});

test("a first connection is never retried", async () => {
  const { clock, links, session } = await start([UNREACHABLE]);
  await clock.run(60_000);
  assert.equal(session.snapshot.error.message, "Mac not reachable.");
  assert.equal(links.length, 1);
});

test("a lost link is tried again after 1, 2 and 4 s, at its newest address", async () => {
  let address = "old";
  const { clock, links, session } = await start([{}, UNREACHABLE], { host: () => address });
  const { sink } = session.snapshot;
  address = "new";
  links[0].fail("connectionLost");
  assert.deepEqual([session.snapshot.state, session.snapshot.sink], ["reconnecting", sink]);
  await clock.run(60_000);
  assert.deepEqual(
    links.map((link) => link.createdAt),
    [0, 1000, 3000, 7000],
  );
  const [host, , credentials, { hostKey }] = links[1].callsTo("connect")[0];
  assert.deepEqual([host, credentials.password, hostKey], ["new", "secret", FAKE_HOST_KEY]);
  assert.deepEqual(
    [session.snapshot.state, session.snapshot.error.code],
    ["failed", "unreachable"],
  );
});

test("a refused password and a session ended on the Mac are never retried", async () => {
  const changed = await start([{}, { password: "changed" }]);
  changed.links[0].fail("connectionLost");
  await changed.clock.run(60_000);
  assert.deepEqual([changed.links.length, changed.session.snapshot.state], [2, "failed"]);

  const ended = await start();
  ended.links[0].fail("endedByMac");
  await ended.clock.run(60_000);
  assert.deepEqual([ended.links.length, ended.session.snapshot.error.code], [1, "endedByMac"]);
});

test("input is dropped in an outage, but releases get out just before it", async () => {
  const { clock, links, session } = await start();
  session.on("live", (live) => live || session.sendKey({ ...KEY, down: false }));
  session.sendKey(KEY);
  links[0].goSilent();
  await clock.run(5000);
  assert.equal(session.snapshot.state, "reconnecting");
  session.sendKey(KEY);
  await clock.run(1000);
  assert.deepEqual([session.snapshot.state, session.snapshot.reconnects], ["streaming", 1]);
  assert.deepEqual(links[0].callsTo("sendKey"), [[KEY], [{ ...KEY, down: false }]]);
  assert.deepEqual(links[1].callsTo("sendKey"), []);
});

test("a short stay in the background keeps the link", async () => {
  const { clock, links, states, session } = await start();
  session.suspend();
  assert.equal(session.snapshot.suspendedAt, clock.wall());
  await clock.run(29_000);
  session.resume();
  await clock.run(10_000);
  assert.deepEqual(states.slice(3), ["streaming", "suspended", "streaming"]);
  assert.deepEqual([links.length, links[0].callsTo("restartStream")], [1, []]);
});

for (const away of ["run", "sleep"]) {
  test(`after 30 s in the background it reconnects (timers ${away})`, async () => {
    const { clock, links, states, session } = await start();
    session.suspend();
    await clock[away](60_000);
    session.resume();
    await clock.run(1000);
    assert.deepEqual(states.slice(4), ["suspended", "reconnecting", "streaming"]);
    assert.equal(links[0].callsTo("disconnect").length, 1);
  });
}

test("nothing is dialled from the background", async () => {
  const { clock, links, session } = await start();
  links[0].fail("connectionLost");
  session.suspend();
  await clock.run(20_000);
  assert.deepEqual([links.length, session.snapshot.state], [1, "suspended"]);
  session.resume();
  await clock.run(1000);
  assert.equal(session.snapshot.state, "streaming");
});

test("a flurry of presets and rotations makes one request, or none", async () => {
  const { clock, links, session } = await start();
  const rotate = async (width, height) => {
    session.setView({ width, height });
    await clock.run(300);
  };
  await rotate(820, 1180);
  await rotate(1180, 820);
  await clock.run(5000);
  session.setPreset("native");
  session.setPreset("larger");
  await rotate(820, 1180);
  await clock.run(5000);
  assert.deepEqual(links[0].callsTo("setPreset"), [[1230, 1770, 1]]);
  assert.deepEqual([session.snapshot.remoteWidth, session.snapshot.resizing], [1230, false]);
});

test("a refused size falls back to Native, and then to what the Mac gave", async () => {
  const retina = await start([{ refuses: ({ scale }) => scale === 2 }]);
  await retina.clock.run(5000);
  assert.deepEqual(retina.notices, ["sizeRefused"]);
  const { presetId, remoteWidth } = retina.session.snapshot;
  assert.deepEqual([presetId, remoteWidth], ["native", 1180]);

  const every = await start([{ refuses: () => true }]);
  await every.clock.run(60_000);
  assert.deepEqual(every.notices, ["sizeRefused", "sizeChosenByMac"]);
  assert.equal(every.links[0].callsTo("setPreset").length, 1);
  assert.equal(every.session.snapshot.state, "streaming");
});

test("changing to the Mac's own screen reconnects at once, and is no drop", async () => {
  const { clock, links, session } = await start();
  session.mirror();
  await clock.run(0);
  assert.equal(links[1].callsTo("connect")[0][3].display, null);
  assert.deepEqual([session.snapshot.state, session.snapshot.reconnects], ["streaming", 0]);
  session.setView({ width: 820, height: 1180 });
  await clock.run(1000);
  assert.deepEqual(links[1].callsTo("setPreset"), []);
});
