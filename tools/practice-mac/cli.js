import { appendFileSync, openSync } from "node:fs";
import { UsageError, exitWith, wantsHelp } from "../commandLine.js";
import { SIGNALS } from "../launcher/programs.js";
import { startPracticeMac } from "./index.js";
import { USAGE, readOptions } from "./options.js";
import { loadPrivateKey } from "./savedKey.js";

const withoutBulk = (key, value) => (key === "bytes" || key === "data" ? undefined : value);

function logTo(file, mac) {
  const orExit = (action, Failure) => {
    try {
      return action();
    } catch ({ code }) {
      return exitWith(new Failure(`The --log file cannot be written (${code}).`));
    }
  };
  // It will hold everything typed, so other users may not read it.
  const log = orExit(() => openSync(file, "w", 0o600), UsageError);
  const append = (entry) =>
    orExit(() => appendFileSync(log, `${JSON.stringify(entry, withoutBulk)}\n`), Error);
  mac.on("log", append);
  mac.on("violations", (violation) => append({ type: "violation", ...violation }));
}

async function serve(args) {
  const { log, ...options } = readOptions(args);
  const mac = await startPracticeMac({ ...options, privateKey: loadPrivateKey() });
  // Not before it listens: the Mac that has the port may be writing this very file.
  if (log !== undefined) logTo(log, mac);
  mac.on("violations", ({ name, detail }) => console.error(`violation ${name}: ${detail}`));
  for (const signal of SIGNALS) process.on(signal, () => mac.close().then(() => process.exit()));
  const address = mac.host.includes(":") ? `[${mac.host}]` : mac.host;
  console.log(`${mac.name} is listening on ${address}:${mac.port} for user ${mac.user}`);
}

const args = process.argv.slice(2);
if (wantsHelp(args)) console.log(USAGE);
else await serve(args).catch(exitWith);
