import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import test from "node:test";
import { runCommand } from "./command.js";

const MARK = "IN_ISOLATED_NETWORK";
const SET_UP = 'ip link set lo up multicast on && ip route add 224.0.0.0/4 dev lo && exec "$@"';
const ISOLATE = ["unshare", "--map-root-user", "--net", "sh", "-c", SET_UP, "sh"];

/**
 * A test that runs in a network namespace of its own, which has only loopback, so that Bonjour
 * reaches nobody else. `file` is the test's own file, which is run again in there.
 */
export function isolatedTest(file, name, run) {
  if (process.env[MARK]) return test(name, { only: process.env[MARK] === name }, run);
  const possible = spawnSync(ISOLATE[0], [...ISOLATE.slice(1), "true"]).status === 0;
  const skip = !possible && !process.env.CI && "needs Linux with unshare and ip";
  return test(name, { skip }, async (t) => {
    const { status, stdout, stderr } = await runCommand(
      t,
      [...ISOLATE, process.execPath, "--test-only", file],
      {
        env: { [MARK]: name },
      },
    );
    assert.equal(status, 0, stdout + stderr);
    assert.match(stdout, /pass 1\b/);
  });
}
