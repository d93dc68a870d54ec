import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT, setUp } from "./programs.js";

/** npm leaves the lockfile out of a package, which comes with its dependencies and web export. */
export const isCheckout = () => existsSync(path.join(ROOT, "package-lock.json"));

const listed = (root, file) => JSON.parse(readFileSync(path.join(root, file), "utf8")).packages;
const changedAt = (root, file) => statSync(path.join(root, file)).mtimeMs;

/** "missing", "outdated" or "current", by npm's own record of what it installed. */
export function packageState(root) {
  const record = "node_modules/.package-lock.json";
  if (!existsSync(path.join(root, record))) return "missing";
  if (changedAt(root, record) > changedAt(root, "package-lock.json")) return "current";
  const installed = listed(root, record);
  const current = Object.entries(listed(root, "package-lock.json")).every(([place, wanted]) =>
    installed[place]
      ? installed[place].version === wanted.version
      : place === "" || wanted.optional,
  );
  return current ? "current" : "outdated";
}

export async function ensurePackages() {
  const state = isCheckout() ? packageState(ROOT) : "current";
  if (state === "missing") await setUp("Installing packages", "npm", ["ci", "--include=dev"]);
  if (state === "outdated") {
    await setUp("Updating packages", "npm", ["install", "--no-save", "--include=dev"]);
  }
}
