import { systemClock as clock } from "../../src/utils/clock.js";
import { USAGE_STATUS, UsageError, wantsHelp } from "../commandLine.js";
import { SIGNALS } from "../launcher/programs.js";
import { Meter } from "./Meter.js";
import { USAGE, readOptions } from "./options.js";
import { readPassword } from "./password.js";
import { Report } from "./report.js";
import { INTERRUPTED, Visit } from "./Visit.js";

const DEFAULT_STAY_MS = 5000;
const AFTER_REPLAY_MS = 1000;

const args = process.argv.slice(2);
const meter = new Meter(clock);
let visit = null;

function summarise(failure) {
  const { user, system } = process.cpuUsage();
  return {
    ok: !failure,
    error: failure?.message ?? null,
    firstPictureMs: visit?.firstPictureMs ?? null,
    pictures: meter.pictures,
    width: meter.lastPicture?.width ?? null,
    height: meter.lastPicture?.height ?? null,
    codec: meter.lastFormat?.codec ?? null,
    chroma: meter.lastFormat?.chroma ?? null,
    reconnects: visit?.session.snapshot.reconnects ?? 0,
    packets: meter.network.packets,
    cpuMs: Math.round((user + system) / 1000),
  };
}

async function savePicture(file) {
  const { writePng } = await import("./png.js");
  return writePng(file, meter.lastPicture, meter.lastFormat).then(
    () => null,
    ({ code }) => ({ message: `The picture could not be saved (${code}).`, hint: "Check --png." }),
  );
}

async function check() {
  const options = readOptions(args);
  // The input code and the PNG writer are loaded only when they are asked for.
  const { Replay, readReplay } = options.replay === null ? {} : await import("./replay.js");
  const events = readReplay?.(options.replay);
  const password = await readPassword();

  const usualStayMs = events?.length ? events.at(-1).t + AFTER_REPLAY_MS : DEFAULT_STAY_MS;
  const stayMs = options.seconds === null ? usualStayMs : options.seconds * 1000;
  const report = new Report(meter);
  visit = new Visit({ plan: { ...options, stayMs }, clock, meter, report });
  const replay = events && new Replay({ events, session: visit.session, clock });

  const sessionFailure = await visit.run({ username: options.user, password }, replay);
  if (replay) report.note(`Replayed ${replay.played} of ${events.length} events`);
  const saveFailure = options.png && meter.lastPicture && (await savePicture(options.png));
  const failure = sessionFailure || saveFailure;
  report.totals(summarise(failure));
  report.outcome(failure);
  return failure;
}

function finish(failure) {
  if (args.includes("--json")) console.log(JSON.stringify(summarise(failure)));
  const status = failure instanceof UsageError ? USAGE_STATUS : Number(Boolean(failure));
  process.stdout.write("", () => process.exit(status));
}

if (wantsHelp(args)) {
  console.log(USAGE);
} else {
  for (const signal of SIGNALS) {
    process.on(signal, () => (visit ? visit.interrupt() : finish(INTERRUPTED)));
  }
  const failure = await check().catch((error) => {
    console.error(error instanceof UsageError ? error.explanation : error);
    return error;
  });
  finish(failure);
}
