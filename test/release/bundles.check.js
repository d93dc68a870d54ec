import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { ROOT } from "../../tools/launcher/programs.js";
import { EXPO_EXPORT, EXPO_OFFLINE } from "../../tools/launcher/webExport.js";
import { runCommand } from "../support/command.js";
import { scratchFolder } from "../support/scratch.js";

const NEVER = /^\/(tools|test|e2e|bench)\/|node_modules\/(node-av|@seydx|@napi-rs|ws)\//;
const ENGINE = "/src/protocol/MacLink.js";
const BRIDGE = "/src/services/bridge/RemoteObject.js";
const PLATFORMS = {
  ios: { has: ENGINE, lacks: BRIDGE },
  android: { has: ENGINE, lacks: BRIDGE },
  web: { has: BRIDGE, lacks: ENGINE },
};

const sourcesOf = ({ sources, sections }) =>
  sources ?? sections.flatMap(({ map }) => sourcesOf(map));

test("the app bundles for every platform, without tools, tests or FFmpeg", async (t) => {
  const output = scratchFolder(t);
  const { status, stdout, stderr } = await runCommand(
    t,
    [process.execPath, ...EXPO_EXPORT, "--platform", "all", "--source-maps", "--output-dir", output]
      // Hermes's compiler is not built for Linux on Arm.
      .concat(process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : []),
    { cwd: ROOT, env: EXPO_OFFLINE },
  );
  assert.equal(status, 0, stdout + stderr);

  for (const [platform, { has, lacks }] of Object.entries(PLATFORMS)) {
    const sources = globSync(path.join(output, "_expo/static/js", platform, "*.map")).flatMap(
      (file) => sourcesOf(JSON.parse(readFileSync(file, "utf8"))),
    );
    assert.ok(sources.includes(has), `${platform} lacks ${has}`);
    assert.deepEqual(
      sources.filter((source) => NEVER.test(source) || source === lacks),
      [],
      platform,
    );
  }
});
