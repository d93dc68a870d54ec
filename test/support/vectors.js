import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";

export const VECTORS_DIR =
  process.env.VECTORS_DIR ?? path.resolve(import.meta.dirname, "../../../shared/vectors");

/**
 * A test that is handed one parsed file of independent vectors. Without the folder it is skipped
 * with a reason, except in CI, where it fails.
 */
export function vectorTest(name, file, run) {
  const skip = !existsSync(VECTORS_DIR) && !process.env.CI && "no test vectors; set VECTORS_DIR";
  return test(name, { skip }, (context) =>
    run(JSON.parse(readFileSync(path.join(VECTORS_DIR, file), "utf8")), context),
  );
}

export const fromHex = (text) => new Uint8Array(Buffer.from(text.replace(/\s/g, ""), "hex"));
export const toHex = (bytes) => Buffer.from(bytes).toString("hex");
