// `run.js [name]` runs the checks in this folder, or those whose file name contains `name`.
// `run.js --format [folder]` rewrites Swift and Kotlin files in the style that the lint wants.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { ALL_KOTLIN, ALL_SWIFT, KOTLIN_STYLE, SWIFT_STYLE, find } from "./sources.js";
import { ROOT, installMissingCompilers, withKotlin, withSwift } from "./toolchains.js";

function show([program, ...args]) {
  if (spawnSync(program, args, { cwd: ROOT, stdio: "inherit" }).status !== 0) process.exitCode = 1;
}

function format(folder = ".") {
  const [swift, kotlin] = [ALL_SWIFT, ALL_KOTLIN].map((files) =>
    files.filter((file) => file.startsWith(path.resolve(ROOT, folder))),
  );
  if (swift.length > 0) show(withSwift("swift", "format", "-i", ...SWIFT_STYLE, ...swift));
  if (kotlin.length > 0) show(withKotlin("ktlint", "--format", ...KOTLIN_STYLE, ...kotlin));
}

function check(name = "") {
  const files = find(`test/native/*${name}*.check.js`);
  if (files.length === 0) throw new Error(`No native check is named "${name}".`);
  show([process.execPath, "--test", "--test-concurrency=2", "--test-reporter=spec", ...files]);
}

try {
  installMissingCompilers();
  const [first, second] = process.argv.slice(2);
  if (first === "--format") format(second);
  else check(first);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
