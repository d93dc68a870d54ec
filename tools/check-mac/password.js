import { createInterface } from "node:readline";
import { UsageError } from "../commandLine.js";

/** From MAC_PASSWORD, or else one line of input, which a terminal does not show. */
export async function readPassword() {
  if (process.env.MAC_PASSWORD !== undefined) return process.env.MAC_PASSWORD;
  const terminal = process.stdin.isTTY === true;
  // As a terminal with no output, readline turns the echo off and still edits the line.
  const lines = createInterface({ input: process.stdin, terminal, historySize: 0 });
  if (terminal) process.stderr.write("Password: ");
  // While readline has the terminal, Ctrl-C is only a key.
  lines.on("SIGINT", () => {
    process.stderr.write("\n");
    process.kill(process.pid, "SIGINT");
  });
  const password = await new Promise((resolve) => lines.on("line", resolve).on("close", resolve));
  lines.close();
  if (terminal) process.stderr.write("\n");
  if (password === undefined) throw new UsageError("No password. Type it, or set MAC_PASSWORD.");
  return password;
}
