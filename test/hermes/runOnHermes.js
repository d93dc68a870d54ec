import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import babel from "@babel/core";
import { build } from "esbuild";

const require = createRequire(import.meta.url);
const FOLDERS = { "linux x64": "linux64-bin", "darwin x64": "osx-bin", "darwin arm64": "osx-bin" };
const folder = FOLDERS[`${process.platform} ${process.arch}`];

/** The path of a `hermes` built from the release that the app has, which no package offers. */
export const APP_HERMES = process.env.HERMES;

/** For a test's `skip` option. */
export const hermesIsMissing =
  !APP_HERMES && !folder && "hermes-engine-cli has no build for this machine";

/**
 * The app's Hermes has #private members and the packaged one does not. Babel's stand-in allocates at every
 * use, which would swamp the benchmarks, so they become plain properties, named for their class.
 */
function privateAsPlain({ types }) {
  const Class = (owner) => {
    const prefix = owner.scope.generateUid("private");
    const isOwn = (name) =>
      owner.node.body.body.some(({ key }) => types.isPrivateName(key) && key.id.name === name);
    const uses = [];
    owner.traverse({ PrivateName: (use) => void (isOwn(use.node.id.name) && uses.push(use)) });
    for (const { node, parent, key } of uses) {
      parent[key] = types.identifier(`${prefix}_${node.id.name}`);
      parent.type = parent.type.replace("Private", "");
    }
  };
  return { visitor: { Program: (program) => program.traverse({ Class: { exit: Class } }) } };
}

const FOR_APP_HERMES = {
  presets: [[require.resolve("babel-preset-expo"), { enableBabelRuntime: false }]],
  caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", isDev: false },
};

// The packaged Hermes is older than the app's, so it gets the preset's fullest profile.
const FOR_OLD_HERMES = {
  plugins: [privateAsPlain],
  presets: [
    [
      require.resolve("@react-native/babel-preset"),
      { unstable_transformProfile: "default", enableBabelRuntime: false },
    ],
  ],
};

async function compile(script) {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: import.meta.dirname,
      contents: `
        import "./textCoding.js";
        import run from ${JSON.stringify(script)};
        Promise.resolve(INPUT).then(run).then(
          (output) => print(JSON.stringify({ output })),
          (error) => print(JSON.stringify({ error: String(error.stack) })),
        );`,
    },
    bundle: true,
    write: false,
    mainFields: ["react-native", "browser", "module", "main"],
  });
  const { code } = await babel.transformAsync(outputFiles[0].text, {
    filename: "bundle.js",
    sourceType: "script",
    configFile: false,
    compact: true,
    ...(APP_HERMES ? FOR_APP_HERMES : FOR_OLD_HERMES),
  });
  return code;
}

/**
 * Bundles the module at the path `script`, calls its default export on Hermes with `input`, and
 * resolves to what that returns. Both must be JSON.
 */
export async function runOnHermes(script, input) {
  const directory = await mkdtemp(path.join(tmpdir(), "hermes-"));
  try {
    const file = path.join(directory, "bundle.js");
    const data = JSON.stringify(JSON.stringify(input ?? null));
    await writeFile(file, `var INPUT = JSON.parse(${data});\n${await compile(script)}`);
    const hermes = APP_HERMES ?? require.resolve(`hermes-engine-cli/${folder}/hermes`);
    const { stdout } = await promisify(execFile)(hermes, ["-O", "-w", file], {
      maxBuffer: 2 ** 26,
    });
    const { output, error } = JSON.parse(stdout);
    if (error) throw new Error(`On Hermes: ${error}`);
    return output;
  } finally {
    await rm(directory, { recursive: true });
  }
}
