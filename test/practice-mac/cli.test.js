import assert from "node:assert/strict";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { connect } from "node:net";
import path from "node:path";
import test from "node:test";
import { UsageError } from "../../tools/commandLine.js";
import { readOptions } from "../../tools/practice-mac/options.js";
import { runCommand, startCommand } from "../support/command.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { scratchFolder } from "../support/scratch.js";
import { waitFor } from "../support/waitFor.js";

const CLI = [
  process.execPath,
  path.resolve(import.meta.dirname, "../../tools/practice-mac/cli.js"),
];
const ASK_FOR_KEY = Buffer.from("524642203030332e3838390a210000000a01005253413100000000", "hex");
const BYTES_THROUGH_KEY = 12 + 5 + 305;

test("the command keeps its host key across runs, and logs violations", async (t) => {
  const folder = scratchFolder(t);
  const log = path.join(folder, "log.jsonl");
  const replies = [];
  for (let run = 0; run < 2; run++) {
    const flags = ["--port", "0", "--clip", "1", "--log", log];
    const mac = startCommand(t, [...CLI, ...flags], { env: { XDG_STATE_HOME: folder } });
    const [, port] = await mac.printed(/listening on 127\.0\.0\.1:(\d+)/);
    const socket = connect(Number(port), "127.0.0.1");
    let reply = Buffer.alloc(0);
    socket.on("data", (bytes) => (reply = Buffer.concat([reply, bytes]))).write(ASK_FOR_KEY);
    await waitFor(() => reply.length === BYTES_THROUGH_KEY);
    replies.push(reply);
    socket.end("junk");
    const line = await waitFor(() => readFileSync(log, "utf8"));
    assert.equal(JSON.parse(line).name, "wrongLength");
    mac.child.kill();
    assert.equal((await mac.ended).status, 0);
  }
  assert.deepEqual(replies[0], replies[1]);
  assert.equal(statSync(log).mode & 0o077, 0);
});

test("options are taken as people type them", () => {
  for (const [args, expected] of [
    [[], { host: "127.0.0.1", port: 5900, layout: "us" }],
    [["--host", "vnc://127.0.0.2:5901"], { host: "127.0.0.2", port: 5901 }],
    [["--host", "[::1]", "--port", " 0 "], { host: "::1", port: 0 }],
    [["--layout", " German", "--user", "me "], { layout: "german", user: "me" }],
  ]) {
    const options = readOptions(args);
    assert.deepEqual({ ...options, ...expected }, options);
  }
});

test("each bad option is named", () => {
  for (const [args, pattern] of [
    [["--port", "1.5"], /--port takes a whole number/],
    [["--port"], /--port needs a value/],
    [["--host", "127.0.0.1:65535"], /at most 65534/],
    [["--user", " "], /--user/],
    [["--layout", "constructor"], /--layout takes one of us, /],
    [["--key-bytes", "5"], /needs --clip/],
    [["--faults", "{loss:1}"], /--faults takes/],
    [["--faults", "null"], /--faults takes/],
    [["--faults", '{"los":1}'], /no fault named "los"/],
    [["--faults", '{"loss":5}'], /"loss" takes a share/],
    [["--faults", '{"stallAt":"key"}'], /"stallAt" takes .*keys/],
    [["--faults", '{"hangUp":"false"}'], /"hangUp" takes true or false/],
    [["--faults", '{"recordBytes":0}'], /"recordBytes" takes a number from 1/],
  ]) {
    const isNamed = (error) => error instanceof UsageError && pattern.test(error.message);
    assert.throws(() => readOptions(args), isNamed, args.join(" "));
  }
});

const run = (t, folder, ...flags) =>
  runCommand(t, [...CLI, "--clip", "1", ...flags], {
    cwd: folder,
    env: { XDG_STATE_HOME: folder },
  });

test("a port in use is named, and the log of the Mac that has it is left alone", async (t) => {
  const { port } = await withPracticeMac(t);
  const folder = scratchFolder(t, { log: "typed" });
  const { status, stderr } = await run(t, folder, "--port", String(port), "--log", "log");
  assert.equal(status, 1);
  assert.match(stderr, new RegExp(`^Port ${port} is in use`));
  assert.equal(readFileSync(path.join(folder, "log"), "utf8"), "typed");
});

test("a Mac does not share the UDP ports of another", async (t) => {
  const other = createSocket({ type: "udp4", reuseAddr: true }).bind(0, "127.0.0.1");
  t.after(() => other.close());
  await once(other, "listening");
  await assert.rejects(withPracticeMac(t, { port: other.address().port }), { code: "EADDRINUSE" });
});

test("a log that cannot be written and a damaged key are named", async (t) => {
  const folder = scratchFolder(t);
  const noLog = await run(t, folder, "--port", "0", "--log", "missing/log");
  assert.deepEqual([noLog.status, noLog.stdout], [2, ""]);
  assert.match(noLog.stderr, /^The --log file cannot be written/);

  writeFileSync(path.join(folder, "remote-mac-screen-viewer/practice-mac.pem"), "");
  const noKey = await run(t, folder, "--port", "0");
  assert.equal(noKey.status, 1);
  assert.match(noKey.stderr, /practice-mac\.pem, is damaged/);
});
