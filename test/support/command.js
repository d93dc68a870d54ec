import { spawn } from "node:child_process";
import path from "node:path";
import { waitFor } from "./waitFor.js";

export const LAUNCHER = path.resolve(import.meta.dirname, "../../tools/launcher.js");

/** Starts a program that is ended with the test. `ended` gives `{ status, stdout, stderr }`. */
export function startCommand(t, [program, ...args], { env, cwd } = {}) {
  // Without the runner's mark, so that a child Node behaves as it does for a user.
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, NODE_TEST_CONTEXT: undefined, ...env },
  });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output)) {
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  }
  const ended = new Promise((resolve, reject) => {
    child.on("error", reject).on("close", (status) => resolve({ status, ...output }));
  });
  t.after(() => {
    child.kill();
    return ended;
  });
  const printed = (pattern) =>
    waitFor(() => {
      const match = pattern.exec(output.stdout);
      if (!match && child.exitCode !== null) throw new Error(`It ended early: ${output.stderr}`);
      return match;
    }, `${pattern} in the output`);
  return { child, ended, printed };
}

/** Runs a program to its end, with `input` as all of its input. */
export function runCommand(t, command, { input, ...options } = {}) {
  const { child, ended } = startCommand(t, command, options);
  child.stdin.end(input);
  return ended;
}

export const lastJsonLine = ({ stdout }) => JSON.parse(stdout.trimEnd().split("\n").at(-1));
