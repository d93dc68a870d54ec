import assert from "node:assert/strict";
import test from "node:test";
import { LIMIT, scenario, virtualSession } from "../support/virtualSession.js";

const ONLY_420 = { hevc420: LIMIT, h264: LIMIT };
const describe = (options) =>
  JSON.stringify(options, (_, value) => (value === LIMIT ? "yes" : value));

/** What goes wrong, the failure that names it, and the time limit that runs out if one does. */
const FAILURES = [
  [{ start: { port: 1 } }, "sharingOff"],
  [{ start: { host: "203.0.113.9" } }, "notLocal"],
  [{ start: { host: "nobody.local" } }, "unknownHost"],
  [{ start: { credentials: { username: "practice", password: "wrong" } } }, "wrongCredentials"],
  [{ start: { credentials: { username: "nobody", password: "practice" } } }, "wrongCredentials"],
  [{ start: { hostKey: "00" } }, "hostKeyChanged"],
  [{ faults: { stallAt: "greeting" } }, "unreachable", 10_000],
  [{ faults: { hangUp: true } }, "turnedAway"],
  [{ faults: { refusalText: "Too many attempts" } }, "turnedAway"],
  [{ faults: { banner: "RFB 003.008\n" } }, "notAMac"],
  [{ faults: { noSrp: true } }, "passwordConsentNeeded"],
  [{ faults: { notAllowed: true } }, "wrongCredentials"],
  [{ faults: { unreadableIdentity: true } }, "malformed"],
  [{ faults: { badChallenge: "group" } }, "malformed"],
  [{ faults: { badChallenge: "zero" } }, "malformed"],
  [{ faults: { badChallenge: "iterations" } }, "malformed"],
  [{ faults: { wrongProof: true } }, "badProof"],
  [{ faults: { stallAt: "hostKey" } }, "signInStalled", 10_000],
  [{ faults: { stallAt: "challenge" } }, "signInStalled", 10_000],
  [{ faults: { stallAt: "result" } }, "signInStalled", 10_000],
  [{ faults: { stallAt: "serverInit" } }, "signInStalled", 10_000],
  [{ faults: { noHighPerformance: true } }, "unsupportedMac"],
  [{ faults: { watchOnly: true } }, "watchOnly"],
  [{ faults: { loginChoice: "declined" } }, "declined"],
  [{ faults: { loginChoice: "hangUp" } }, "declined"],
  [{ faults: { loginChoice: "pending" } }, "unanswered", 60_000],
  [{ faults: { loginChoice: "granted", loginCommands: 0b100 } }, "otherUserAtMac"],
  [{ faults: { stallAt: "keys" } }, "keysWithheld", 20_000],
  [{ faults: { stallAt: "layout" } }, "displayStalled", 10_000],
  [{ faults: { stallAt: "ports" } }, "unsupportedMac", 10_000],
  [{ faults: { stallAt: "answer" } }, "streamStalled", 10_000],
  [{ faults: { refuseHevc: true } }, "unsupportedMac"],
  [{ faults: { otherViewer: true } }, "anotherViewer", 3000],
  [{ faults: { forceStrips: true } }, "needsStrips"],
  [{ faults: { udpBlocked: true } }, "videoBlocked", 5000],
  [{ faults: { noPackets: true } }, "videoBlocked", 5000],
  [{ faults: { noPackets: true, captureNotPermitted: true } }, "captureForbidden", 5000],
  [{ decoders: {} }, "noDecoder"],
  [{ decoders: ONLY_420, faults: { ignore420: true } }, "noDecoder"],
];

for (const [options, code, limitMs = 0] of FAILURES) {
  test(
    `${describe(options)} fails as ${code}`,
    scenario(options, async ({ session, reach, states }) => {
      const tookMs = await reach("failed");
      assert.equal(session.snapshot.error.code, code);
      assert.ok(tookMs >= limitMs && tookMs < limitMs + 200, `It took ${tookMs} ms`);
      assert.ok(!states.includes("streaming"));
    }),
  );
}

const SURVIVED = [
  {},
  { duplicateAnswer: true },
  { zeroSizeAnswer: true },
  { packetsLeadMs: 500 },
  { resizeMs: 2500, answerDelayMs: 1000, extraLayouts: 3 },
  { resizeMs: 6000, extraLayouts: 1 },
  { resizeMs: 100, portsFirst: true },
  { keysDelayMs: 15_000 },
  { loginChoice: "granted", loginCommands: 0b011 },
  { captureNotPermitted: true, noGestures: true, noAudio: true },
  { noMarker: true, longExtension: true, wrapNumbers: true },
  { tcpChunk: 1, recordBytes: 3 },
  { tcpSplitAt: 700, audioDriftPpm: 5000 },
  { reorder: 0.2, duplicate: 0.2, forge: 0.2 },
  { tailLoss: 1 },
  { reportTimeoutMs: 30_000 },
];

for (const faults of SURVIVED) {
  test(
    `${describe(faults)} still gives a live picture, before and after a resize`,
    scenario({ faults }, async ({ session, clock, mac, expectLive, states, notices }) => {
      await expectLive();
      session.setPreset("larger");
      await clock.run(8000);
      await expectLive();
      assert.deepEqual([mac.desktop.display.width, mac.offers.length, notices], [1770, 2, []]);
      assert.deepEqual(states, ["connecting", "authenticating", "negotiating", "streaming"]);
    }),
  );
}

test("a connection cut anywhere on the way in fails with a message, or recovers", async () => {
  const whole = await virtualSession();
  await whole.reach("streaming");
  const { bytesSent } = whole.mac.connections[0].link;
  await whole.finish();
  for (let tcpCutAt = 0; tcpCutAt < bytesSent; tcpCutAt += 41) {
    const { session, reach, finish } = await virtualSession({ faults: { tcpCutAt } });
    await reach("failed");
    assert.match(session.snapshot.error.code, /^(turnedAway|connectionLost)$/);
    await finish();
  }
});

test("the longest username signs in, and a longer one is an incorrect username", async () => {
  await scenario({ mac: { user: "u".repeat(234) } }, ({ reach }) => reach("streaming"))();
  await scenario({ mac: { user: "u".repeat(235) } }, async ({ session, reach }) => {
    await reach("failed");
    assert.equal(session.snapshot.error.code, "wrongCredentials");
  })();
});

test("the wait for the person at the Mac is shown, and ends when they agree", async () => {
  const rig = await virtualSession({ faults: { loginChoice: "pending" } });
  await rig.clock.run(45_000);
  assert.ok(rig.session.snapshot.waitingForPermission);
  rig.mac.answerRequest(true);
  await rig.expectLive();
  assert.ok(!rig.session.snapshot.waitingForPermission);
  await rig.finish();
});

test("each question, once answered, lets the next attempt through", async () => {
  const questions = [
    [
      { faults: { changedHostKey: true }, start: { hostKey: "00" } },
      ({ hostKey }) => ({ hostKey }),
    ],
    [{ faults: { noSrp: true } }, ({ hostKey }) => ({ hostKey, allowPasswordSignIn: true })],
    [
      { faults: { ignore420: true }, decoders: ONLY_420 },
      ({ canUseH264 }) => ({ allowH264: canUseH264 }),
    ],
  ];
  for (const [options, answer] of questions) {
    const first = await virtualSession(options);
    await first.reach("failed");
    const start = answer(first.session.snapshot.error);
    await first.finish();
    await scenario({ ...options, start }, ({ expectLive }) => expectLive())();
  }
});

for (const [decoders, start, expected] of [
  [undefined, {}, ["hevc", "444"]],
  [ONLY_420, {}, ["hevc", "420"]],
  [ONLY_420, { allowH264: true }, ["h264", "420"]],
]) {
  test(
    `the format follows the hardware: ${expected.join(" ")}`,
    scenario({ decoders, start }, async ({ session, expectLive }) => {
      await expectLive();
      assert.deepEqual([session.snapshot.format.codec, session.snapshot.format.chroma], expected);
    }),
  );
}

test(
  "S5: a decoder that takes pictures and shows none is named within 5 s",
  scenario({ onVideo: (sink) => (sink.silent = true) }, async ({ session, reach }) => {
    assert.ok((await reach("failed")) <= 5000);
    assert.equal(session.snapshot.error.code, "noDecoder");
  }),
);

test(
  "S5: a size that the decoder takes but cannot show gives way to Native",
  scenario(
    {
      start: { presetId: "retina" },
      onVideo: (sink, mac) => (sink.silent = mac.desktop.display.scale === 2),
    },
    async ({ session, reach, notices }) => {
      assert.ok((await reach("streaming")) <= 5000);
      assert.deepEqual([notices, session.snapshot.presetId], [["sizeUndecodable"], "native"]);
    },
  ),
);

test("cancelling at any moment on the way in leaves nothing behind", async () => {
  for (let ms = 0; ms <= 60; ms += 2) {
    const rig = await virtualSession({ faults: { resizeMs: 15, answerDelayMs: 10 } });
    await rig.clock.run(ms);
    await rig.finish();
    assert.equal(rig.session.snapshot.state, "ended");
  }
});
