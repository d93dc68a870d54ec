import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { listFiles } from "./files.js";
import { isCheckout } from "./packages.js";
import { CORES, ROOT, packageScript, setUp } from "./programs.js";

export const WEB_DIRECTORY = path.join(ROOT, "dist/web");
export const EXPO = packageScript("expo/bin/cli");
// Left to itself, Metro uses one core of two.
export const EXPO_EXPORT = [EXPO, "export", "--max-workers", String(CORES)];
export const EXPO_OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const STAMP = path.join(ROOT, "dist/web.sources");
const SOURCES = [
  "index.js",
  "app.config.js",
  "babel.config.cjs",
  "package-lock.json",
  "assets",
  "constants",
  "public",
  "src",
];

/** Changes whenever the name or the contents of anything in the web export's sources does. */
export function fingerprint(root) {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((name) => listFiles(root, name))) {
    const bytes = readFileSync(path.join(root, file));
    hash.update(`${file}\0${bytes.length}\0`).update(bytes);
  }
  return hash.digest("hex");
}

export async function ensureWebExport(node) {
  if (!isCheckout()) return;
  const sources = fingerprint(ROOT);
  const built = existsSync(STAMP) && existsSync(path.join(WEB_DIRECTORY, "index.html"));
  if (built && readFileSync(STAMP, "utf8") === sources) return;
  rmSync(STAMP, { force: true });
  const args = [...EXPO_EXPORT, "--platform", "web", "--output-dir", WEB_DIRECTORY];
  await setUp("Building the browser app", node, args, EXPO_OFFLINE);
  writeFileSync(STAMP, sources);
}
