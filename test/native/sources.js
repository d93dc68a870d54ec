import { execFile } from "node:child_process";
import { globSync, readdirSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { ROOT } from "./toolchains.js";

export const find = (...patterns) =>
  globSync(patterns, { cwd: ROOT, exclude: ["**/android/build/**"] })
    .sort()
    .map((file) => path.join(ROOT, file));

export const MODULES = readdirSync(path.join(ROOT, "modules"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

export const ALL_SWIFT = find("modules/*/ios/**/*.swift", "test/native/**/*.swift");
export const ALL_KOTLIN = find("modules/*/android/src/**/*.kt", "test/native/**/*.kt");

export const SWIFT_STYLE = ["--configuration", path.join(ROOT, "modules/.swift-format")];
export const KOTLIN_STYLE = [`--editorconfig=${path.join(ROOT, "modules/.editorconfig")}`];

/** Runs a command line, and fails with what it printed. */
export async function run([program, ...args], options = {}) {
  try {
    const settings = { cwd: ROOT, maxBuffer: 1 << 26, ...options };
    return (await promisify(execFile)(program, args, settings)).stdout;
  } catch (error) {
    throw new Error(`${error.stdout}${error.stderr}`.trim() || error.message);
  }
}
