import { readFile } from "node:fs/promises";
import path from "node:path";

const TYPES = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css; charset=utf-8",
  ".json": "application/json",
  ".png": "image/png",
  ".svg": "image/svg+xml",
  ".ico": "image/x-icon",
  ".ttf": "font/ttf",
};

/** The file of the web export that a URL path names, as `{ type, bytes }`, or null. */
export async function readWebFile(directory, pathname) {
  try {
    const name = pathname === "/" ? "/index.html" : decodeURIComponent(pathname);
    const file = path.join(directory, name);
    if (path.relative(directory, file).split(path.sep).includes("..")) return null;
    const type = TYPES[path.extname(file)] ?? "application/octet-stream";
    return { type, bytes: await readFile(file) };
  } catch {
    return null;
  }
}
