import path from "node:path";
import { pathToFileURL } from "node:url";
import { ensureChromium } from "./chromium.js";
import { listFiles } from "./files.js";
import { ensureNode } from "./node.js";
import { ensurePackages, isCheckout } from "./packages.js";
import { CORES, ROOT, Stop, packageScript, run } from "./programs.js";
import { EXPO, ensureWebExport } from "./webExport.js";

const USAGE = `Usage: remote-mac-screen-viewer [COMMAND] [OPTIONS]

  start          Serve the browser build, with a practice Mac in its list (the default)
  practice-mac   Run the simulated Mac alone
  check-mac      Connect to a Mac without the app, and report each step

Each command lists its options with --help.`;

const TEST_TIMEOUT = "--test-timeout=600000";

const inProject = (node, ...args) => run(node, args, { cwd: ROOT });

/** Runs a script in the caller's folder, and in this very process if its Node will do. */
function runTool(node, script, args) {
  const file = path.join(ROOT, script);
  if (node !== process.execPath) return run(node, [file, ...args]);
  process.argv = [node, file, ...args];
  return import(pathToFileURL(file).href);
}

/** Runs every stage, so that one failure does not hide the next. */
async function runStages(stages) {
  const failed = [];
  for (const [name, stage] of Object.entries(stages)) {
    await stage().catch((error) => {
      if (!(error instanceof Stop) || error.interrupted) throw error;
      if (error.message) console.error(error.message);
      failed.push(name);
    });
  }
  if (failed.length > 0) throw new Stop(`\nFailed: ${failed.join(", ")}.`);
}

function nodeTests(node, folder, concurrency) {
  const files = listFiles(ROOT, folder).filter(
    (file) => file.endsWith(".test.js") && !file.startsWith("test/native/"),
  );
  return inProject(node, "--test", TEST_TIMEOUT, `--test-concurrency=${concurrency}`, ...files);
}

async function prepareBrowser(node) {
  if (!(await ensureChromium())) return false;
  await ensureWebExport(node);
  return true;
}

const TOOLS = {
  async start(node, args) {
    if (!args.includes("--help") && !args.includes("-h")) await ensureWebExport(node);
    await runTool(node, "tools/bridge/cli.js", args);
  },
  "practice-mac": (node, args) => runTool(node, "tools/practice-mac/cli.js", args),
  "check-mac": (node, args) => runTool(node, "tools/check-mac/cli.js", args),
};

const DEVELOPMENT = {
  test: (node) =>
    runStages({
      "Node tests": () => nodeTests(node, "test", CORES),
      "Jest tests": () => inProject(node, packageScript("jest/bin/jest.js")),
      // Each browser test keeps a browser and an encoder busy.
      "browser tests": async () =>
        (await prepareBrowser(node)) && nodeTests(node, "e2e", Math.ceil(CORES / 2)),
    }),
  "test:native": (node, args) => inProject(node, "test/native/run.js", ...args),
  "test:bundles": (node) => inProject(node, "--test", "test/release/bundles.check.js"),
  "test:install": (node) => inProject(node, "--test", "test/release/install.check.js"),
  lint: (node) =>
    runStages({
      ESLint: () => inProject(node, packageScript("eslint/bin/eslint.js"), "--max-warnings=0", "."),
      Prettier: () => inProject(node, packageScript("prettier/bin/prettier.cjs"), "--check", "."),
    }),
  ios: (node, args) => inProject(node, EXPO, "run:ios", ...args),
  android: (node, args) => inProject(node, EXPO, "run:android", ...args),
  async bench(node, args) {
    await prepareBrowser(node);
    await inProject(node, "bench/run.js", ...args);
  },
  prepare: ensureWebExport,
};

/** npm runs `prepare` before it packs, where the export is needed, but also after a plain install. */
function isPlainInstall() {
  const startedIn = process.env.INIT_CWD;
  const inside = startedIn !== undefined && !path.relative(ROOT, startedIn).startsWith("..");
  return inside && !["pack", "publish"].includes(process.env.npm_command);
}

export async function runCommand(argv) {
  if (["--help", "-h", "help"].includes(argv[0])) return console.log(USAGE);
  const [name, ...args] = argv.length === 0 || argv[0].startsWith("-") ? ["start", ...argv] : argv;
  const command = new Map(Object.entries({ ...TOOLS, ...(isCheckout() && DEVELOPMENT) })).get(name);
  if (!command) throw new Stop(`There is no command "${name}".\n\n${USAGE}`, 2);
  if (name === "prepare" && isPlainInstall()) return undefined;

  const node = await ensureNode();
  await ensurePackages();
  return command(node, args);
}
