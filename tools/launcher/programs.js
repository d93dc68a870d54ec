import { spawn } from "node:child_process";
import { accessSync, constants } from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = path.resolve(path.dirname(fileURLToPath(import.meta.url)), "../..");

export const CORES = os.availableParallelism?.() ?? 1;

export const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Ends the command with an exit status, and a message unless a program has printed its own. */
export class Stop extends Error {
  constructor(message, status = 1, interrupted = false) {
    super(message);
    this.status = status;
    this.interrupted = interrupted;
  }
}

function isProgram(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The first of these names or absolute paths that can be run. */
export function findProgram(...names) {
  const folders = (process.env.PATH || "").split(path.delimiter);
  return names.flatMap((name) => folders.map((at) => path.resolve(at, name))).find(isProgram);
}

/** Runs a program to its end, passing signals on to it. Throws Stop unless it succeeds. */
export function run(program, args, options = {}) {
  const child = spawn(program, args, { stdio: "inherit", ...options });
  let interrupted = false;
  const pass = (signal) => {
    interrupted = true;
    child.kill(signal);
  };
  for (const signal of SIGNALS) process.on(signal, pass);
  return new Promise((resolve, reject) => {
    child.on("error", (error) => reject(new Stop(`Could not run ${program}: ${error.message}`)));
    child.on("close", (status) => {
      if (status === 0) resolve();
      else reject(new Stop("", status || 1, interrupted));
    });
  }).finally(() => SIGNALS.forEach((signal) => process.off(signal, pass)));
}

/** Runs a set-up step in the project. Its output goes to stderr, since stdout is the command's. */
export function setUp(what, program, args, env = {}) {
  console.error(`${what}...`);
  return run(program, args, {
    cwd: ROOT,
    stdio: ["ignore", 2, 2],
    env: { ...process.env, ...env },
  });
}

/** The script behind a command of an installed package. */
export const packageScript = (file) => path.join(ROOT, "node_modules", file);
