import nodeDgram from "node:dgram";
import nodeNet from "node:net";
import { systemClock } from "../../src/utils/clock.js";
import { StagedMac } from "./StagedMac.js";

export const PRACTICE_ACCOUNT = { user: "practice", password: "practice" };

const DEFAULTS = {
  ...PRACTICE_ACCOUNT,
  host: "127.0.0.1",
  port: 0,
  name: "Practice Mac",
  iterations: 20_000,
  secrets: {},
  lenient: false,
  layout: "us",
  monitors: [{ id: 1, width: 1440, height: 900, scale: 1 }],
  video: "live",
  clip: {},
  paced: false,
  faults: {},
  clock: systemClock,
  net: nodeNet,
  dgram: nodeDgram,
};

/** Starts a simulated Mac. docs/practice-mac.md lists the options and what comes back. */
export async function startPracticeMac(given = {}) {
  const chosen = Object.entries(given).filter(([, value]) => value !== undefined);
  const options = { ...DEFAULTS, ...Object.fromEntries(chosen) };
  options.animation ??= options.lenient;
  // Drawing and encoding load large native libraries, which a clip does without.
  const { openPictures, openSound } = await (options.video === "live"
    ? import("./media/liveSource.js")
    : import("./media/clipSource.js"));

  const mac = new StagedMac({ ...options, openPictures, openSound });
  try {
    await mac.listen();
  } catch (error) {
    await mac.close();
    throw error;
  }
  return mac;
}
