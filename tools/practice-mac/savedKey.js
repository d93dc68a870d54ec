import { createPrivateKey } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import { generatePrivateKey } from "./signIn/HostKey.js";

const STATE_HOME = process.env.XDG_STATE_HOME || path.join(homedir(), ".local", "state");
const KEY_FILE = path.join(STATE_HOME, "remote-mac-screen-viewer", "practice-mac.pem");

function readOrCreate() {
  if (!existsSync(KEY_FILE)) {
    const draft = `${KEY_FILE}.${process.pid}`;
    const pem = generatePrivateKey().export({ type: "pkcs8", format: "pem" });
    mkdirSync(path.dirname(KEY_FILE), { recursive: true });
    writeFileSync(draft, pem, { mode: 0o600 });
    renameSync(draft, KEY_FILE);
  }
  return createPrivateKey(readFileSync(KEY_FILE));
}

/** Viewers pin the host key, so it is kept from one run to the next. */
export function loadPrivateKey() {
  try {
    return readOrCreate();
  } catch (cause) {
    const advice = cause.syscall
      ? `cannot be kept (${cause.code}). Set XDG_STATE_HOME to a folder that can be written to.`
      : "is damaged. Delete it, and a new one will be made.";
    throw new Error(`The practice Mac's key, ${KEY_FILE}, ${advice}`, { cause });
  }
}
