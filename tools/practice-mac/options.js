import { DEFAULT_PORT } from "../../src/utils/macRecord.js";
import { UsageError, numberFlag, parseFlags, readAddress } from "../commandLine.js";
import { LAYOUTS } from "./desktop/layouts.js";
import { NO_FAULTS, mergeFaults } from "./faults.js";
import { PRACTICE_ACCOUNT } from "./index.js";

const LAYOUT_NAMES = Object.keys(LAYOUTS).join(", ");
// The video takes the next port.
const MAX_PORT = 65_534;

export const USAGE = `Usage: practice-mac [OPTIONS]

  --host H         Address to listen on (127.0.0.1)
  --port P         TCP port (${DEFAULT_PORT}). UDP uses P and P+1; 0 takes free ports
  --user U         Account name (${PRACTICE_ACCOUNT.user})
  --password W     Its password (${PRACTICE_ACCOUNT.password})
  --lenient        Put up with what other viewers do
  --log FILE       Write input and violations there, as JSON lines
  --name NAME      The Mac's name
  --layout L       One of ${LAYOUT_NAMES}
  --animation      Start with the animation and its tone on
  --clip MBIT      Send a small looping clip, padded to this many Mbit/s, instead of the desktop
  --key-bytes N    With --clip, the size of a key frame
  --unpaced        Send each picture in one burst, as a real Mac does
  --faults JSON    Fault switches, such as '{"loss":0.01}'`;

const FLAGS = {
  texts: "host port user password log name layout clip key-bytes faults".split(" "),
  switches: ["lenient", "animation", "unpaced"],
};

function readPlace(values) {
  const flagPort = numberFlag(values, "port", { most: MAX_PORT });
  const { host, port = DEFAULT_PORT } = readAddress(values.host ?? "127.0.0.1", flagPort);
  if (port > MAX_PORT) throw new UsageError(`The port can be at most ${MAX_PORT}.`);
  return { host, port };
}

function readLayout(text) {
  const layout = text.trim().toLowerCase();
  if (Object.hasOwn(LAYOUTS, layout)) return layout;
  throw new UsageError(`--layout takes one of ${LAYOUT_NAMES}.`);
}

function readFaults(text) {
  const notAnObject = `--faults takes a JSON object, such as '{"loss":0.01}'.`;
  try {
    const faults = JSON.parse(text);
    if (!text.trim().startsWith("{")) throw new Error(notAnObject);
    mergeFaults(NO_FAULTS, faults);
    return faults;
  } catch (error) {
    throw new UsageError(error instanceof SyntaxError ? notAnObject : error.message);
  }
}

function readClip(values) {
  const megabits = numberFlag(values, "clip", { most: 1000, whole: false });
  const keyBytes = numberFlag(values, "key-bytes", { most: 64e6 });
  if (megabits !== undefined) {
    return { video: "clip", animation: true, clip: { bitRate: megabits * 1e6, keyBytes } };
  }
  if (keyBytes !== undefined) throw new UsageError("--key-bytes needs --clip.");
  return {};
}

/** The options of `startPracticeMac`, and `log`. */
export function readOptions(args) {
  const { values } = parseFlags(args, FLAGS);
  const { password, name, lenient, animation, log } = values;
  // Viewers trim the name that they are given.
  const user = values.user?.trim();
  if (user === "") throw new UsageError("--user needs a name.");
  return {
    ...{ user, password, name, lenient, animation, log },
    ...readPlace(values),
    ...readClip(values),
    layout: readLayout(values.layout ?? "us"),
    faults: readFaults(values.faults ?? "{}"),
    paced: !values.unpaced,
  };
}
