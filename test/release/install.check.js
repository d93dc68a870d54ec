import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { ROOT } from "../../tools/launcher/programs.js";
import { lastJsonLine, runCommand, startCommand } from "../support/command.js";
import { scratchFolder } from "../support/scratch.js";

const NAME = "remote-mac-screen-viewer";

// npm hands this project's settings down to scripts, and a user's shell would have none of them.
const USER_ENV = Object.fromEntries(
  Object.keys(process.env)
    .filter((name) => /^npm_(?!config_)|^npm_config_(local_prefix|allow_scripts)$/.test(name))
    .map((name) => [name, undefined]),
);

async function npm(t, cwd, ...args) {
  const result = await runCommand(t, ["npm", ...args], { cwd, env: USER_ENV });
  assert.equal(result.status, 0, result.stdout + result.stderr);
  return result.stdout;
}

async function installAndUse(t, source) {
  const home = scratchFolder(t, { "package.json": "{}" });
  await npm(t, home, "install", "--prefer-offline", "--no-audit", "--no-fund", source);
  const installed = (name) => existsSync(path.join(home, "node_modules", name));
  assert.equal(installed(`${NAME}/test`), false);
  assert.equal(installed("jest-expo"), false);

  const command = path.join(home, "node_modules/.bin", NAME);
  const server = startCommand(t, [command, "--port", "0", "--no-bonjour"], { cwd: home });
  const [, url, mac, user, password] = await server.printed(
    /(http:\S+)[^]*Mac at (\S+)\.\n.*username (\S+), password (\S+)/,
  );
  const page = await (await fetch(url)).text();
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], url));
  assert.match(await bundle.text(), /Add by address/);

  const check = await runCommand(
    t,
    [command, "check-mac", mac, "--user", user, "--seconds", "0", "--png", "mac.png", "--json"],
    { cwd: home, env: { MAC_PASSWORD: password } },
  );
  assert.equal(check.status, 0, check.stdout + check.stderr);
  assert.ok(lastJsonLine(check).pictures > 0);
  assert.ok(existsSync(path.join(home, "mac.png")));
}

/** A repository of the working tree as it is now, committed or not. */
function repositoryOfWorkingTree(t) {
  const folder = scratchFolder(t);
  const git = (cwd, ...args) => execFileSync("git", args, { cwd, encoding: "utf8" });
  for (const file of git(ROOT, "ls-files", "-z", "-co", "--exclude-standard").split("\0")) {
    const from = path.join(ROOT, file);
    if (file && existsSync(from)) cpSync(from, path.join(folder, file));
  }
  git(folder, "init", "-q");
  git(folder, "add", "-A");
  git(folder, "-c", "user.name=Test", "-c", "user.email=test@localhost", "commit", "-qm", "Test");
  return folder;
}

test(
  "installed outside the checkout, it serves the app and runs check-mac",
  { concurrency: true },
  (t) =>
    Promise.all([
      t.test("from npm pack", async (t) => {
        const folder = scratchFolder(t);
        const printed = await npm(t, ROOT, "pack", "--silent", "--pack-destination", folder);
        await installAndUse(t, path.join(folder, printed.trim().split("\n").at(-1)));
      }),
      t.test("from a git URL", (t) => installAndUse(t, `git+file://${repositoryOfWorkingTree(t)}`)),
    ]),
);
