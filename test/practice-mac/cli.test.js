import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { connect } from "node:net";
import path from "node:path";
import test from "node:test";
import { runCommand, startCommand } from "../support/command.js";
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
});

test("a bad flag is named", async (t) => {
  const { status, stderr } = await runCommand(t, [...CLI, "--port", "many"]);
  assert.equal(status, 1);
  assert.match(stderr, /--port takes a number/);
});
