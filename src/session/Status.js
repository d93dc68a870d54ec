import { IDLE_SNAPSHOT } from "./snapshot.js";

/** Keeps a session's snapshot, and has the session emit `change` and `live` as it moves. */
export class Status {
  snapshot = IDLE_SNAPSHOT;
  #session;

  constructor(session) {
    this.#session = session;
  }

  get isStreaming() {
    return this.snapshot.state === "streaming";
  }

  update(patch) {
    if (Object.entries(patch).every(([name, value]) => this.snapshot[name] === value)) return;
    this.snapshot = Object.freeze({ ...this.snapshot, ...patch });
    this.#session.emit("change", this.snapshot);
  }

  /** `live(false)` comes just before streaming stops, so that held keys can still be released. */
  enter(state, patch) {
    const wasLive = this.isStreaming;
    if (wasLive && state !== "streaming") this.#session.emit("live", false);
    // The listeners of either event may end the session.
    if (wasLive && !this.isStreaming) return;
    this.update({ suspendedAt: null, ...patch, state });
    if (!wasLive && this.isStreaming) this.#session.emit("live", true);
  }
}
