import { accessSync, constants, statSync } from "node:fs";
import path from "node:path";
import { PORT_RANGE_ERROR, parsePort } from "../../src/utils/address.js";
import { DEFAULT_PORT } from "../../src/utils/macRecord.js";
import { MAX_PIXELS, MAX_SIDE_PIXELS } from "../../src/utils/presets.js";
import { UsageError, numberFlag, parseFlags, readAddress } from "../commandLine.js";

export const USAGE = `Usage: check-mac HOST --user NAME [OPTIONS]

Connects to a Mac with the app's own engine and reports each step. The report holds no name,
address or key. The password is asked for, or read from MAC_PASSWORD.

  --user NAME      The account on the Mac
  --port P         The Screen Sharing port (default 5900)
  --seconds N      Stay this long after the first picture (default 5, or the replay's length)
  --size SIZE      Points and scale of the virtual display (default 1180x820@2)
  --resize SIZE    Change to this size halfway through
  --mirror         Show the Mac's own screen instead of a virtual display
  --png FILE       Save the last picture
  --replay FILE    Send device events, one JSON object a line, each at its t in milliseconds
  --json           End with one line of JSON, on failure too`;

export const MAX_SECONDS = 7 * 24 * 3600;
const MIN_POINTS = 100;

const FLAGS = {
  texts: ["user", "port", "seconds", "size", "resize", "png", "replay"],
  switches: ["mirror", "json"],
  allowPositionals: true,
};

function parseSize(flag, text) {
  const match = /^(\d+)\s*[x×]\s*(\d+)(?:\s*@\s*([12])x?)?$/i.exec(text.trim());
  if (!match) throw new UsageError(`${flag} takes points and a scale of 1 or 2, like 1180x820@2.`);
  const [width, height, scale] = [match[1], match[2], match[3] ?? 1].map(Number);
  const [across, down] = [width * scale, height * scale];
  if (Math.min(width, height) < MIN_POINTS) {
    throw new UsageError(`${flag} is too small: each side needs at least ${MIN_POINTS} points.`);
  }
  if (Math.max(across, down) > MAX_SIDE_PIXELS || across * down > MAX_PIXELS) {
    throw new UsageError(
      `${flag} is too large: a picture holds ${MAX_SIDE_PIXELS} pixels a side and ${MAX_PIXELS} in all.`,
    );
  }
  if (across % 2 || down % 2) throw new UsageError(`${flag} needs even numbers of pixels.`);
  return { width, height, scale };
}

function parseTarget(positionals, portText) {
  if (positionals.length !== 1) throw new UsageError("Give one host: the Mac's name or address.");
  const flagPort = portText === undefined ? undefined : parsePort(portText);
  if (flagPort === null) throw new UsageError(PORT_RANGE_ERROR);
  const { host, port = DEFAULT_PORT } = readAddress(positionals[0], flagPort);
  return { host, port };
}

/** Found out before the session, whose picture would otherwise be lost. */
function checkWritable(file) {
  try {
    const existing = statSync(file, { throwIfNoEntry: false });
    // With the separator, a file does not pass for a folder.
    accessSync(existing ? file : path.dirname(file) + path.sep, constants.W_OK);
    if (file !== "" && !file.endsWith(path.sep) && !existing?.isDirectory()) return file;
  } catch {
    // The message below covers a missing folder and a forbidden one.
  }
  throw new UsageError("--png needs the name of a file in a folder that can be written to.");
}

export function readOptions(args) {
  const { values, positionals } = parseFlags(args, FLAGS);
  const target = parseTarget(positionals, values.port);
  const user = values.user?.trim();
  if (!user) throw new UsageError("Name the account on the Mac with --user.");
  if (values.mirror && (values.size ?? values.resize) !== undefined) {
    throw new UsageError(
      "--mirror shows the Mac's screen as it is, so it takes no --size or --resize.",
    );
  }
  const optional = (name, parse) => (values[name] === undefined ? null : parse(values[name]));
  return {
    ...target,
    user,
    mirror: values.mirror === true,
    size: parseSize("--size", values.size ?? "1180x820@2"),
    resize: optional("resize", (text) => parseSize("--resize", text)),
    seconds: numberFlag(values, "seconds", { most: MAX_SECONDS, whole: false }) ?? null,
    png: optional("png", checkWritable),
    replay: values.replay ?? null,
  };
}
