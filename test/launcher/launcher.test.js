import assert from "node:assert/strict";
import { cpSync, renameSync, utimesSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { isRecentEnough } from "../../tools/launcher/node.js";
import { packageState } from "../../tools/launcher/packages.js";
import { fingerprint } from "../../tools/launcher/webExport.js";
import { LAUNCHER, runCommand, startCommand } from "../support/command.js";
import { scratchFolder, writeFiles } from "../support/scratch.js";

const lockfile = (packages) => JSON.stringify({ packages });

const FAKE_EXPO = `
  const { mkdirSync, writeFileSync } = require("node:fs");
  mkdirSync(process.argv.at(-1), { recursive: true });
  writeFileSync(process.argv.at(-1) + "/index.html", "");`;

/** A checkout that has the real launcher and nothing else that is real. */
function checkout(t, files) {
  const root = scratchFolder(t, {
    "tools/package.json": '{ "type": "module" }',
    "package-lock.json": lockfile({}),
    "node_modules/.package-lock.json": lockfile({}),
    ...files,
  });
  for (const name of ["launcher", "launcher.js"]) {
    cpSync(path.join(LAUNCHER, "..", name), path.join(root, "tools", name), { recursive: true });
  }
  const launch = (args, env) =>
    runCommand(t, [process.execPath, path.join(root, "tools/launcher.js"), ...args], { env });
  return { root, launch };
}

test("Node 22.13 is the oldest that will do", () => {
  const versions = ["20.20.2", "22.9.0", "22.13.0", "23.0.0", "24.1.0"];
  assert.deepEqual(versions.map(isRecentEnough), [false, false, true, true, true]);
});

test("packages are installed when missing, or when the lockfile has moved on", (t) => {
  const root = scratchFolder(t);
  const stateFor = (wanted) => {
    writeFiles(root, { "package-lock.json": lockfile({ "": {}, ...wanted }) });
    return packageState(root);
  };
  assert.equal(stateFor({}), "missing");

  const record = "node_modules/.package-lock.json";
  writeFiles(root, { [record]: lockfile({ a: { version: "1" } }) });
  utimesSync(path.join(root, record), 0, 0);
  assert.equal(stateFor({ a: { version: "1" }, b: { version: "1", optional: true } }), "current");
  assert.equal(stateFor({ a: { version: "2" } }), "outdated");
  assert.equal(stateFor({ a: { version: "1" }, b: { version: "1" } }), "outdated");
});

test("the export's fingerprint follows the app's files and no others", (t) => {
  const root = scratchFolder(t, { "src/a.js": "one" });
  const first = fingerprint(root);
  writeFiles(root, { "src/a.js": "one", "docs/page.md": "", "tools/tool.js": "" });
  assert.equal(fingerprint(root), first);
  renameSync(path.join(root, "src/a.js"), path.join(root, "src/b.js"));
  assert.notEqual(fingerprint(root), first);
});

test("start is the default, and builds only after a change", async (t) => {
  const { root, launch } = checkout(t, {
    "node_modules/expo/bin/cli": FAKE_EXPO,
    "tools/bridge/cli.js": "console.log(process.argv.slice(2).join())",
    "src/a.js": "one",
  });
  const first = await launch(["--no-practice-mac"]);
  assert.equal(first.stdout, "--no-practice-mac\n");
  assert.match(first.stderr, /Building/);
  assert.equal((await launch(["start"])).stderr, "");
  writeFiles(root, { "src/a.js": "two" });
  assert.match((await launch([])).stderr, /Building/);
});

test("a failing stage fails the command, and the next still runs", async (t) => {
  const { launch } = checkout(t, {
    "node_modules/eslint/bin/eslint.js": "process.exit(1)",
    "node_modules/prettier/bin/prettier.cjs": "console.log('formatted')",
  });
  const { status, stdout, stderr } = await launch(["lint"]);
  assert.equal(status, 1);
  assert.equal(stdout, "formatted\n");
  assert.match(stderr, /Failed: ESLint\./);
});

test("stopping npm stops the command that it started", { timeout: 60_000 }, async (t) => {
  const { root } = checkout(t, {
    "package.json": '{ "scripts": { "serve": "node tools/launcher.js practice-mac" } }',
    "tools/practice-mac/cli.js": `
      process.on("SIGTERM", () => process.stdout.write("stopped", () => process.exit()));
      setTimeout(() => {}, 60_000);
      console.log("listening");`,
  });
  const { child, printed, ended } = startCommand(t, ["npm", "run", "serve"], { cwd: root });
  await printed(/listening/);
  child.kill();
  assert.match((await ended).stdout, /stopped$/);
});

test("an unknown command lists the known ones", async (t) => {
  const { status, stderr } = await runCommand(t, [process.execPath, LAUNCHER, "constructor"]);
  assert.equal(status, 2);
  assert.match(stderr, /no command "constructor"[^]*check-mac/);
});
