import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { runCommand } from "../support/command.js";
import { scratchFolder } from "../support/scratch.js";

export const DEVICE = [process.execPath, path.join(import.meta.dirname, "device.js")];

/** Runs device.js. Gives all that it printed, each visit's outcome, and its errors as text. */
export async function runDevice(t, plan, command = DEVICE) {
  const resultFile = path.join(scratchFolder(t), "results.json");
  const input = JSON.stringify({ ...plan, resultFile });
  const { status, stdout, stderr } = await runCommand(t, command, { input });
  assert.equal(status, 0, stderr);
  const results = JSON.parse(readFileSync(resultFile));
  return {
    printed: stdout + stderr,
    outcomes: results.map(({ outcome }) => outcome),
    errors: results.map(({ errors }) => errors).join("\n"),
  };
}
