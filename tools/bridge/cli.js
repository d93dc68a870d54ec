import { fork } from "node:child_process";
import { exitWith, numberFlag, parseFlags, wantsHelp } from "../commandLine.js";
import { SIGNALS } from "../launcher/programs.js";
import { WEB_DIRECTORY } from "../launcher/webExport.js";
import { startBridge } from "./index.js";
import { onUsualPort } from "./usualPort.js";

const USUAL_PORT = 8590;

const USAGE = `Usage: npm start -- [OPTIONS]

  --port P            Serve on this port (default ${USUAL_PORT}, or a free one if that is taken)
  --no-practice-mac   Leave the practice Mac out
  --no-bonjour        Do not look for nearby Macs`;

const FLAGS = { texts: ["port"], switches: ["no-practice-mac", "no-bonjour"] };

function forkPracticeMac() {
  const child = fork(new URL("practiceMacProcess.js", import.meta.url));
  return new Promise((resolve, reject) => {
    let onExit = () =>
      reject(new Error("The practice Mac did not start. --no-practice-mac leaves it out."));
    child.once("exit", () => onExit());
    child.once("message", (mac) => {
      onExit = () =>
        console.error("The practice Mac has stopped. Start this again to get it back.");
      resolve(mac);
    });
  });
}

async function serve(args) {
  const { values: options } = parseFlags(args, FLAGS);
  const chosenPort = numberFlag(options, "port", { most: 65_535 });
  const practiceMac = options["no-practice-mac"] ? undefined : await forkPracticeMac();
  const listen = (port) =>
    startBridge({
      port,
      webDirectory: WEB_DIRECTORY,
      practiceMac,
      bonjour: !options["no-bonjour"],
    });
  const bridge = await (chosenPort === undefined
    ? onUsualPort(USUAL_PORT, listen)
    : listen(chosenPort));
  for (const signal of SIGNALS) process.on(signal, () => bridge.close().then(() => process.exit()));

  console.log(`Remote Mac Screen Viewer is at ${bridge.url}`);
  if (practiceMac) {
    const { host, port, user, password } = practiceMac;
    console.log(`Tap "Practice Mac" in the list. It is a simulated Mac at ${host}:${port}.`);
    console.log(`Its account is username ${user}, password ${password}`);
  }
  console.log("Press Ctrl-C to stop.");
}

const args = process.argv.slice(2);
if (wantsHelp(args)) console.log(USAGE);
else await serve(args).catch(exitWith);
