import assert from "node:assert/strict";
import crypto from "node:crypto";
import { MacLink } from "../../src/protocol/MacLink.js";
import { Session } from "../../src/session/Session.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { startPracticeMac } from "../../tools/practice-mac/index.js";
import { atOnce, FakeClock } from "./fakeClock.js";
import { FakeAudioSink, FakeVideoSink } from "./fakeSinks.js";
import { MemoryNetwork } from "./MemoryNetwork.js";

export const LIMIT = { maxWidth: 4096, maxHeight: 4096 };
export const LANDSCAPE = { width: 1180, height: 820 };
const QUICK_SLOTS = 256;

// The real one answers on real time, by when virtual time would have run out.
const instantCrypto = {
  ...crypto,
  pbkdf2: (...args) => args.pop()(null, crypto.pbkdf2Sync(...args)),
};

/**
 * The real session, link and port against the practice Mac, in memory and on virtual time.
 * `mac` holds the Mac's options and `start` the session's; `finish` checks that nothing leaked.
 * SRP and rings of full size cost more than all the rest, so `quick` takes the other form of
 * sign-in, and rings that are only as large as the clip needs.
 */
export async function virtualSession(options = {}) {
  const { mac: macOptions, decoders, start, onVideo, quick = false } = options;
  const faults = { noSrp: quick, ...options.faults };
  const clock = new FakeClock();
  const network = new MemoryNetwork(clock);
  const { net, dgram } = network;
  const settings = { video: "clip", iterations: 1, clock, net, dgram, faults, ...macOptions };
  const mac = await startPracticeMac(settings);

  const sinks = [];
  const keep = (sink) => (sinks.push(sink), sink);
  const nodePort = createNodePort({
    clock,
    net,
    dgram,
    afterReads: atOnce,
    probeDecoders: async () => decoders ?? { hevc444: LIMIT, hevc420: LIMIT, h264: LIMIT },
    openAudio: (config) => keep(new FakeAudioSink(clock, config)),
    openVideo(config) {
      const sink = keep(new FakeVideoSink(clock, config));
      onVideo?.(sink, mac);
      return sink;
    },
  });
  const resolve = async (host) => (/^[\d.:]+$/.test(host) ? [host] : []);
  const subnets = async () => [{ address: "127.0.0.1", prefixLength: 8 }];
  const openFlow = (flow) => nodePort.openFlow(quick ? { ...flow, slots: QUICK_SLOTS } : flow);
  const port = { ...nodePort, crypto: instantCrypto, resolve, subnets, openFlow };

  // Every link's failure, also one that a reconnect would hide.
  const failures = [];
  const createLink = () => {
    const link = new MacLink({ port, clock });
    link.on("error", (failure) => failures.push(failure));
    return link;
  };
  const session = new Session({ createLink, clock });
  const rig = { clock, network, mac, session, sinks, failures, states: [], notices: [], frames: 0 };
  session.on("change", ({ state }) => rig.states.at(-1) === state || rig.states.push(state));
  session.on("notice", ({ code }) => rig.notices.push(code));
  session.on("frame", () => rig.frames++);
  const credentials = { username: mac.user, password: mac.password };
  const { host, port: portNumber } = mac;
  const consent = quick && { hostKey: mac.hostKey, allowPasswordSignIn: true };
  session.start({ host, port: portNumber, credentials, view: LANDSCAPE, ...consent, ...start });

  /** Runs until the session is in one of `states`, and gives the time that it took. */
  rig.reach = async (...states) => {
    const from = clock.now();
    const reached = await clock.run(120_000, () => states.includes(session.snapshot.state));
    const { state, error } = session.snapshot;
    assert.ok(reached, `Expected ${states.join(" or ")}, but is ${state} ${JSON.stringify(error)}`);
    return clock.now() - from;
  };

  /** Changes the Mac's desktop, and expects to be shown the very picture that it sends. */
  rig.expectLive = async () => {
    await rig.reach("streaming");
    await clock.run(1500);
    const before = rig.frames;
    mac.desktop.redraw();
    assert.ok(await clock.run(1500, () => rig.frames > before), "The picture is frozen");
    const { state, remoteWidth, remoteHeight } = session.snapshot;
    const { width, height } = mac.desktop.display;
    assert.deepEqual([state, remoteWidth, remoteHeight], ["streaming", width, height]);
  };

  rig.finish = async () => {
    let left = false;
    session.end().then(() => (left = true));
    assert.ok(await clock.run(12_000, () => left), "Leaving hangs");
    network.setDown(false);
    await clock.run(100);
    const sinksLeftOpen = sinks.filter(({ closed }) => !closed).length;
    await mac.close();
    await clock.run(10);
    assert.deepEqual(mac.violations, []);
    assert.deepEqual(
      failures.filter(({ code }) => code === "internal"),
      [],
    );
    const leaks = { sockets: network.open.size, timers: clock.pendingTimers, sinks: sinksLeftOpen };
    assert.deepEqual(leaks, { sockets: 0, timers: 0, sinks: 0 });
  };
  return rig;
}

/** Runs `steps` on a virtual session, and then its leak and violation checks. */
export const scenario = (options, steps) => async () => {
  const rig = await virtualSession(options);
  await steps(rig);
  await rig.finish();
};
