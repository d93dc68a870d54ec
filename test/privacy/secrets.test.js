import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import path from "node:path";
import test from "node:test";
import { inspect } from "node:util";
import { LINK_METHODS } from "../../src/protocol/linkInterface.js";
import { RemoteObject } from "../../src/services/bridge/RemoteObject.js";
import { counted32, join, u32, u8 } from "../../tools/practice-mac/wire/bytes.js";
import { LAUNCHER, lastJsonLine, runCommand, startCommand } from "../support/command.js";
import { scratchFolder } from "../support/scratch.js";
import { runDevice } from "./runDevice.js";
import { secretsIn, watchSecrets } from "./secrets.js";
import { ACCOUNT, hostMac, MAC_COPY, TYPED, visit } from "./visit.js";

const BRIDGE = path.resolve(import.meta.dirname, "../../tools/bridge/cli.js");
const RECOVERED = "reconnects: 1";

/** A clipboard that is not zlib, and then a message of no known type, both made of a secret. */
function sayNonsense(mac) {
  mac.sendMessage(join(u8(0x1f, 0, 0, 0), u32(0, MAC_COPY.length), counted32(MAC_COPY)));
  mac.sendMessage(Buffer.from(MAC_COPY));
}

/** A Mac, and how a visit to it ends. */
const MACS = [
  [{}, RECOVERED],
  [{ mishap: sayNonsense }, RECOVERED],
  [{ mishap: (mac) => mac.sendBadRecord() }, RECOVERED],
  [{ mishap: (mac) => mac.endSession() }, "endedByMac"],
  [{ password: "another" }, "wrongCredentials"],
  [{ faults: { wrongProof: true } }, "badProof"],
  [{ faults: { forceStrips: true } }, "needsStrips"],
];
const OUTCOMES = MACS.map(([, outcome]) => outcome);

const startMacs = (t) => Promise.all(MACS.map(([options]) => hostMac(t, options)));

/** Fails on any secret in `output`, and if the keys of each kind were not among those sought. */
function assertKept(output, secrets) {
  for (const kind of ["session key", "aes-128-ecb", "aes-128-cbc", "aes-256-ctr", "sha1"]) {
    assert.ok(
      Object.keys(secrets).some((name) => name.startsWith(kind)),
      kind,
    );
  }
  assert.deepEqual(secretsIn(output, secrets), []);
}

test("a secret is noticed in each form that a log could give it", () => {
  const secrets = { key: randomBytes(46), password: ACCOUNT.password };
  for (const [name, secret] of Object.entries(secrets)) {
    const bytes = Buffer.from(secret);
    for (const output of [
      bytes.toString("hex").toUpperCase(),
      ...["", "a", "ab"].map((before) => join(before, bytes).toString("base64")),
      ...[bytes, new Uint8Array(bytes)].flatMap((each) => [inspect(each), JSON.stringify(each)]),
    ]) {
      assert.deepEqual(secretsIn(`Failed: ${output}`, secrets), [name], output);
    }
  }
  assert.deepEqual(secretsIn(inspect(ACCOUNT), secrets), ["password"]);
  assert.deepEqual(secretsIn("Incorrect username or password.", secrets), []);
});

test("the engine prints nothing, and its errors hold no secret", async (t) => {
  const secrets = watchSecrets(t);
  const macs = await startMacs(t);
  const visits = macs.map(({ host, port }) => ({ host, port }));
  const revealing = await hostMac(t, { faults: { noSrp: true }, password: "another" });
  const { host, port, hostKey } = revealing;
  visits.push({ host, port, hostKey, allowPasswordSignIn: true });

  const { printed, outcomes, errors } = await runDevice(t, { visits });
  assert.deepEqual(outcomes, [...OUTCOMES, "wrongCredentials"]);
  assert.equal(printed, "");
  assert.match(errors, /record hash/);
  assertKept(errors, secrets);
});

/** What a page's link comes to, without its canvas. */
function bridgedLink(url) {
  const link = new RemoteObject("macLink", url);
  link.send("setBrowserDecoders", {});
  for (const method of LINK_METHODS) link[method] = (...args) => link.call(method, ...args);
  return link;
}

test("the bridge prints only its greeting, and its errors hold no secret", async (t) => {
  const secrets = watchSecrets(t);
  const flags = ["--port", "0", "--no-bonjour", "--no-practice-mac"];
  const bridge = startCommand(t, [process.execPath, BRIDGE, ...flags]);
  const [greeting, url] = await bridge.printed(/^.*(http:\S+)\n.*Ctrl-C.*\n/);
  const createLink = () => bridgedLink(url);
  const macs = await startMacs(t);
  const results = await Promise.all(
    macs.map(({ host, port }) => visit({ createLink, host, port })),
  );
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    OUTCOMES,
  );

  // A page's own mistakes, with the secrets where other values belong.
  const errors = results.flatMap((result) => result.errors);
  const link = createLink();
  errors.push(await link.call(ACCOUNT.password, TYPED).catch((error) => error));
  const confused = createLink();
  const failed = new Promise((resolve) => confused.on("error", resolve));
  confused.send("connect", macs[0].host, macs[0].port, JSON.stringify(ACCOUNT));
  errors.push(await failed);
  confused.release();

  bridge.child.kill("SIGINT");
  const { stdout, stderr } = await bridge.ended;
  assert.equal(stdout + stderr, greeting);
  assertKept(inspect(errors, { depth: null }), secrets);
});

test("check-mac's report, errors and JSON hold no secret", async (t) => {
  const secrets = watchSecrets(t);
  const typing = JSON.stringify({ t: 0, type: "text", text: TYPED });
  const click = [2, 0].map((buttons) =>
    JSON.stringify({ t: 1, type: "pointer", x: 9, y: 400, buttons }),
  );
  const cwd = scratchFolder(t, {
    events: [typing, ...click].join("\n"),
    broken: typing.slice(0, -1),
    wrong: JSON.stringify({ t: 0, type: TYPED }),
  });
  const check = async (host, ...flags) => {
    const command = [process.execPath, LAUNCHER, "check-mac", host, "--user", ACCOUNT.username];
    const input = `${ACCOUNT.password}\n`;
    const result = await runCommand(t, [...command, "--json", ...flags], { cwd, input });
    return { ...lastJsonLine(result), printed: result.stdout + result.stderr };
  };

  const macs = await Promise.all([1, 3, 4, 5].map((at) => hostMac(t, MACS[at][0])));
  const [place, ...others] = macs.map(({ host, port }) => `${host}:${port}`);
  const [good, ...failed] = await Promise.all([
    check(`vnc://${ACCOUNT.username}:${ACCOUNT.password}@${place}`, "--replay", "events"),
    ...others.map((each) => check(each, "--seconds", "600", "--replay", "events")),
    ...["broken", "wrong"].map((file) => check(place, "--replay", file)),
    check(place, `--password=${ACCOUNT.password}`),
    check(place, ACCOUNT.password),
  ]);
  assert.deepEqual([good.ok, macs[0].desktop.text], [true, TYPED]);
  assert.ok(failed.every(({ ok, error }) => !ok && error));
  assertKept([good, ...failed].map(({ printed }) => printed).join("\n"), secrets);
});
