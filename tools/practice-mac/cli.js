import { parseArgs } from "node:util";
import { PRACTICE_ACCOUNT, startPracticeMac } from "./index.js";
import { loadPrivateKey } from "./savedKey.js";

const USAGE = `Usage: practice-mac [options]

  --host H         Address to listen on (127.0.0.1)
  --port P         TCP port (5900). UDP uses P and P+1; 0 takes free ports
  --user U         Account name (${PRACTICE_ACCOUNT.user})
  --password W     Its password (${PRACTICE_ACCOUNT.password})
  --lenient        Put up with what other viewers do
  --log FILE       Write input and violations there, as JSON lines
  --name NAME      The Mac's name
  --layout L       us, british, german or french
  --animation      Start with the animation and its tone on
  --clip MBIT      Send a small looping clip, padded to this many Mbit/s, instead of the desktop
  --key-bytes N    With --clip, the size of a key frame
  --unpaced        Send each picture in one burst, as a real Mac does
  --faults JSON    Fault switches, such as {"loss":0.01}`;

const TEXTS = [
  "host",
  "port",
  "user",
  "password",
  "log",
  "name",
  "layout",
  "clip",
  "key-bytes",
  "faults",
];
const FLAGS = ["lenient", "animation", "unpaced", "help"];

function numberFlag(values, name, limit) {
  if (values[name] === undefined) return undefined;
  const value = values[name].trim() === "" ? NaN : Number(values[name]);
  if (value >= 0 && value <= limit) return value;
  throw new Error(`--${name} takes a number from 0 to ${limit}`);
}

async function main() {
  const { values } = parseArgs({
    options: Object.fromEntries([
      ...TEXTS.map((name) => [name, { type: "string" }]),
      ...FLAGS.map((name) => [name, { type: "boolean" }]),
    ]),
  });
  if (values.help) return console.log(USAGE);

  const { host, user, password, name, layout, lenient, animation } = values;
  const megabits = numberFlag(values, "clip", 1000);
  const mac = await startPracticeMac({
    ...{ host, user, password, name, layout, lenient, animation },
    port: numberFlag(values, "port", 65_534) ?? 5900,
    logFile: values.log,
    paced: !values.unpaced,
    faults: values.faults && JSON.parse(values.faults),
    privateKey: loadPrivateKey(),
    ...(megabits !== undefined && {
      video: "clip",
      animation: true,
      clip: { bitRate: megabits * 1e6, keyBytes: numberFlag(values, "key-bytes", 64e6) },
    }),
  });
  mac.on("violations", ({ name, detail }) => console.error(`violation ${name}: ${detail}`));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => mac.close());
  const address = mac.host.includes(":") ? `[${mac.host}]` : mac.host;
  console.log(`${mac.name} is listening on ${address}:${mac.port} for user ${mac.user}`);
}

try {
  await main();
} catch (error) {
  const inUse = error.code === "EADDRINUSE";
  console.error(inUse ? "That port is in use. Choose another with --port." : error.message);
  console.error("Run with --help for the options.");
  process.exitCode = 1;
}
