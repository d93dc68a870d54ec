import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

/** Every file at or under `name`, relative to `root`, in a fixed order. */
export function listFiles(root, name) {
  const place = path.join(root, name);
  if (!existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [name];
  return readdirSync(place)
    .sort()
    .flatMap((child) => listFiles(root, `${name}/${child}`));
}
