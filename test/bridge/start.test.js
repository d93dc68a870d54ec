import assert from "node:assert/strict";
import path from "node:path";
import test from "node:test";
import { RemoteObject } from "../../src/services/bridge/RemoteObject.js";
import { runCommand, startCommand } from "../support/command.js";
import { scratchFolder } from "../support/scratch.js";
import { waitFor } from "../support/waitFor.js";

const CLI = path.resolve(import.meta.dirname, "../../tools/bridge/cli.js");
const command = (...args) => [process.execPath, CLI, "--no-bonjour", ...args];

/** Starts the command, and signs in to its practice Mac with the account that it prints. */
async function startAndSignIn(t, env) {
  const server = startCommand(t, command("--port", "0"), { env });
  const [, url, host, port, username, password] = await server.printed(
    /(http:\S+)[^]*Mac at (\S+):(\d+)\.\n.*username (\S+), password (\S+)/,
  );
  const link = new RemoteObject("macLink", url);
  let hostKey;
  link.on("signedIn", (mac) => (hostKey = mac.hostKey));
  link.send("setBrowserDecoders", {});
  link.send("connect", host, Number(port), { username, password });
  await waitFor(() => hostKey);
  return { ...server, hostKey };
}

test("the practice Mac keeps its identity, and ends with the command however that ends", async (t) => {
  const env = { XDG_STATE_HOME: scratchFolder(t) };
  // Both processes hold the output open, so its end shows that both are gone.
  const first = await startAndSignIn(t, env);
  first.child.kill("SIGINT");
  assert.equal((await first.ended).status, 0);

  const second = await startAndSignIn(t, env);
  second.child.kill("SIGKILL");
  await second.ended;
  assert.equal(second.hostKey, first.hostKey);
});

test("the practice Mac can be left out, and a port in use or a bad one is named", async (t) => {
  const server = startCommand(t, command("--port", "0", "--no-practice-mac"));
  const [printed, port] = await server.printed(/:(\d+)[^]*Ctrl-C/);
  assert.doesNotMatch(printed, /Practice Mac/);

  for (const [given, message, expected] of [
    [port, /is in use/, 1],
    ["70000", /0 to 65535/, 2],
  ]) {
    const { status, stderr } = await runCommand(t, command("--port", given, "--no-practice-mac"));
    assert.equal(status, expected);
    assert.match(stderr, message);
  }
});
