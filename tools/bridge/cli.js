import { fork } from "node:child_process";
import { parseArgs } from "node:util";
import { SIGNALS } from "../launcher/programs.js";
import { WEB_DIRECTORY } from "../launcher/webExport.js";
import { startBridge } from "./index.js";
import { onUsualPort } from "./usualPort.js";

const USUAL_PORT = 8590;

const USAGE = `Usage: npm start -- [OPTIONS]

  --port P            Serve on this port (default ${USUAL_PORT}, or a free one if that is taken)
  --no-practice-mac   Leave the practice Mac out
  --no-bonjour        Do not look for nearby Macs`;

function readOptions() {
  const flag = { type: "boolean" };
  const options = { port: { type: "string" }, "no-practice-mac": flag, "no-bonjour": flag };
  const { values } = parseArgs({ options: { ...options, help: flag } });
  if (values.port !== undefined && !(/^\d+$/.test(values.port) && values.port <= 65535)) {
    throw new Error("--port takes a number from 0 to 65535.");
  }
  return values;
}

function forkPracticeMac() {
  const child = fork(new URL("practiceMacProcess.js", import.meta.url));
  return new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The practice Mac did not start.")));
  });
}

async function serve(options) {
  const practiceMac = options["no-practice-mac"] ? undefined : await forkPracticeMac();
  const listen = (port) =>
    startBridge({
      port,
      webDirectory: WEB_DIRECTORY,
      practiceMac,
      bonjour: !options["no-bonjour"],
    });
  const bridge = await (options.port === undefined
    ? onUsualPort(USUAL_PORT, listen)
    : listen(Number(options.port)));
  for (const signal of SIGNALS) process.on(signal, () => bridge.close().then(() => process.exit()));

  console.log(`Remote Mac Screen Viewer is at ${bridge.url}`);
  if (practiceMac) {
    const { host, port, user, password } = practiceMac;
    console.log(`Tap "Practice Mac" in the list. It is a simulated Mac at ${host}:${port}.`);
    console.log(`Its account is username ${user}, password ${password}`);
  }
  console.log("Press Ctrl-C to stop.");
}

try {
  const options = readOptions();
  if (options.help) console.log(USAGE);
  else await serve(options);
} catch (error) {
  const taken = error.code === "EADDRINUSE";
  console.error(
    taken ? `Port ${error.port} is in use. Choose another with --port.` : error.message,
  );
  if (error.code?.startsWith("ERR_PARSE_ARGS")) console.error(`\n${USAGE}`);
  process.exit(1);
}
