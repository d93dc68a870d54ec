import { SNAPSHOT_UPDATES } from "./snapshot.js";
import { rateMeter } from "./statistics.js";
import { Watchdog } from "./Watchdog.js";

const PASSED_ON = ["step", "cursor", "keyboard", "clipboard", "frame"];

/**
 * One link of a session, with the watchdog that guards it. Nothing is heard from it once it is
 * left. `phase` is "opening" until its first picture, then "streaming" or "restarting".
 */
export class Attempt {
  phase = "opening";
  #stops;

  /** `session` holds what the session wants to be told, and `emit` and `update` for the rest. */
  constructor(link, clock, session) {
    const watchdog = new Watchdog({
      clock,
      onLinkLost: session.onLinkLost,
      onStreamLost: () => {
        this.phase = "restarting";
        watchdog.setBusy(true);
        session.onStreamLost();
        link.restartStream();
      },
    });
    this.link = link;
    this.watchdog = watchdog;

    const streamStarted = () => {
      this.phase = "streaming";
      session.onStreamStarted();
    };
    const measure = rateMeter(clock);
    const handlers = {
      state: (state) => (state === "streaming" ? streamStarted() : session.onProgress(state)),
      error: session.onFailure,
      signedIn: session.onSignedIn,
      settled: ({ size, refused }) => refused && session.onSizeRefused(size),
      alive: () => watchdog.onPacket(),
      heartbeat: () => watchdog.onHeartbeat(),
      stats: (totals) => session.emit("stats", measure(totals)),
      frame: () => {
        watchdog.onPicture();
        if (this.phase === "restarting") streamStarted();
      },
      busy: (busy) => {
        watchdog.setBusy(busy);
        if (!busy) session.update(() => ({ resizing: false }));
      },
    };
    this.#stops = [
      ...Object.entries(handlers).map(([event, handle]) => link.on(event, handle)),
      ...PASSED_ON.map((event) => link.on(event, (payload) => session.emit(event, payload))),
      ...Object.entries(SNAPSHOT_UPDATES).map(([event, change]) =>
        link.on(event, (payload) => session.update((before) => change(payload, before))),
      ),
    ];
  }

  suspend() {
    this.link.suspend();
    this.watchdog.stop();
  }

  resume() {
    this.link.resume();
    if (this.phase !== "opening") this.watchdog.startAfterReturn();
  }

  leave() {
    this.watchdog.stop();
    for (const stop of this.#stops) stop();
    return this.link.disconnect();
  }
}
