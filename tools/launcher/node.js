import { existsSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { Stop, findProgram, setUp } from "./programs.js";

export function isRecentEnough(version) {
  const [major, minor] = version.split(".").map(Number);
  return major > 22 || (major === 22 && minor >= 13);
}

async function ownNode() {
  const prefix = path.join(os.homedir(), ".cache/remote-mac-screen-viewer/node");
  const node = path.join(prefix, "bin/node");
  if (existsSync(node)) return node;
  if (!findProgram("micromamba")) {
    throw new Stop(
      `This needs Node.js 22.13 or later, and this is ${process.versions.node}. ` +
        "Install Node.js 24 from https://nodejs.org and run the command again.",
    );
  }
  const create = ["create", "-y", "-q", "-p", prefix, "-c", "conda-forge", "nodejs=24"];
  await setUp(`Installing Node.js 24 in ${prefix}`, "micromamba", create);
  return node;
}

/** The path of a Node that Expo accepts, which is also put first on PATH for npm and the rest. */
export async function ensureNode() {
  const node = isRecentEnough(process.versions.node) ? process.execPath : await ownNode();
  process.env.PATH = [path.dirname(node), process.env.PATH].join(path.delimiter);
  return node;
}
