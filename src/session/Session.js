import { Timer } from "../utils/clock.js";
import { Emitter } from "../utils/Emitter.js";
import { describeFailure } from "../utils/errors.js";
import { Attempts } from "./Attempts.js";
import { DisplayChoice } from "./DisplayChoice.js";
import { isWorthRetrying, RETRY_WAITS_MS } from "./retries.js";
import { Status } from "./Status.js";

const SUSPENSION_MS = 30_000;
const SIGN_IN_STATES = ["connecting", "authenticating", "negotiating"];

/**
 * One stay at a Mac, across as many connections as it takes. Used once.
 *
 *   idle → connecting → authenticating → negotiating → streaming ⇄ suspended, reconnecting
 *
 * and from any of them to ended or failed. Input goes through only while streaming.
 */
export class Session extends Emitter {
  #status = new Status(this);
  #attempts;
  #clock;
  #options = null;
  #display = null;
  /** The wait for the next attempt, or for the end of a suspension. */
  #timer;
  #hasStreamed = false;
  #inBackground = false;
  #retries = 0;
  #wasDropped = false;

  constructor({ createLink, clock }) {
    super();
    this.#attempts = new Attempts({ createLink, clock, listeners: this.#listeners });
    this.#clock = clock;
    this.#timer = new Timer(clock);
  }

  get snapshot() {
    return this.#status.snapshot;
  }

  start(options) {
    const { id = null, macId = null, presetId = "native", audioMuted = false } = options;
    const displayMode = options.displayMode ?? "virtual";
    this.#options = { ...options };
    this.#display = new DisplayChoice(
      { ...options, presetId },
      {
        clock: this.#clock,
        status: this.#status,
        liveLink: () => this.#liveLink,
        onNotice: (notice) => this.emit("notice", notice),
      },
    );
    this.#status.update({ id, macId, presetId, displayMode, audioMuted, state: "connecting" });
    this.#connect();
  }

  setPreset(presetId) {
    this.#changeDisplay({ presetId, size: undefined });
    this.#status.update({ presetId });
    this.#setDisplayMode("virtual");
  }

  /** Shows one of the Mac's own screens. */
  mirror(displayId) {
    if (this.#isOver) return;
    this.#options.displayId = displayId;
    if (this.snapshot.displayMode !== "mirror") this.#setDisplayMode("mirror");
    else if (displayId !== undefined) this.#link?.selectDisplay(displayId);
  }

  setView(view) {
    if (view.width > 0 && view.height > 0) this.#changeDisplay({ view });
  }

  setSize(size) {
    this.#changeDisplay({ size });
  }

  setMuted(audioMuted) {
    this.#status.update({ audioMuted });
    this.#link?.setMuted(audioMuted);
  }

  setClipboardSync(on) {
    if (this.#isOver) return;
    this.#options.clipboardSync = on;
    this.#link?.setClipboardWatch(on);
  }

  suspend() {
    if (this.#inBackground || this.#isOver) return;
    this.#inBackground = true;
    if (this.#hasStreamed) this.#enterSuspended();
    this.#attempt?.suspend();
  }

  resume() {
    if (!this.#inBackground || this.#isOver) return;
    this.#inBackground = false;
    if (!this.#hasStreamed) return this.#attempt?.resume();
    // Timers stand still in the background, so the time away is read from the wall clock.
    if (this.#clock.wall() - this.snapshot.suspendedAt > SUSPENSION_MS) this.#dropLink();
    this.#timer.stop();
    this.#retries = 0;
    if (!this.#attempt) return this.#retryLater();
    this.#attempt.resume();
    if (this.#attempt.phase === "streaming") this.#enterStreaming();
    else this.#status.enter("reconnecting");
  }

  /** Ends the session, or cancels it at any step. Resolves once the Mac has been left. */
  async end() {
    this.#finish("ended");
    // A listener hears of a failure just before the link is dropped.
    await Promise.resolve();
    await this.#attempts.allLeft;
  }

  sendKey(event) {
    this.#liveLink?.sendKey(event);
  }

  sendPointer(event) {
    this.#liveLink?.sendPointer(event);
  }

  sendScroll(event) {
    this.#liveLink?.sendScroll(event);
  }

  sendMagnify(event) {
    this.#liveLink?.sendMagnify(event);
  }

  async sendClipboard(item) {
    await this.#liveLink?.sendClipboard(item);
  }

  get #attempt() {
    return this.#attempts.current;
  }

  get #link() {
    return this.#attempt?.link;
  }

  get #liveLink() {
    return this.#status.isStreaming ? this.#link : null;
  }

  get #isOver() {
    return this.#options === null;
  }

  #connect() {
    const wishes = { display: this.#display.request(), muted: this.snapshot.audioMuted };
    const link = this.#attempts.open(this.#options, wishes);
    if (this.#inBackground) link.suspend();
  }

  #listeners = {
    emit: (event, payload) => this.emit(event, payload),
    update: (change) => this.#status.update(change(this.snapshot)),
    onStreamStarted: () => this.#onStreamStarted(),
    onSizeRefused: (size) => this.#display.onRefused(size),
    onFailure: (failure) => this.#onFailure(failure),
    onLinkLost: () => this.#onFailure(describeFailure("connectionLost")),
    onProgress: (state) => {
      if (!this.#hasStreamed && SIGN_IN_STATES.includes(state)) this.#status.update({ state });
    },
    onSignedIn: ({ hostKey }) => {
      this.#options.hostKey = hostKey;
      this.emit("signedIn", { hostKey });
    },
    onStreamLost: () => {
      this.#wasDropped = true;
      this.#status.enter("reconnecting");
    },
  };

  #dropLink() {
    this.#attempts.drop();
    this.#status.update({ waitingForPermission: false, resizing: false, watchOnly: false });
  }

  #onStreamStarted() {
    const isFirst = !this.#hasStreamed;
    this.#hasStreamed = true;
    this.#retries = 0;
    if (this.#inBackground) return isFirst && this.#enterSuspended();
    this.#attempt.watchdog.start();
    this.#enterStreaming();
  }

  #enterSuspended() {
    this.#timer.start(SUSPENSION_MS, () => this.#dropLink());
    this.#status.enter("suspended", { suspendedAt: this.#clock.wall() });
  }

  #enterStreaming() {
    const reconnects = this.snapshot.reconnects + (this.#wasDropped ? 1 : 0);
    this.#wasDropped = false;
    this.#status.enter("streaming", { reconnects });
    this.#display.apply();
  }

  #onFailure(failure) {
    if (failure.decoderFailed && this.#display.onUndecodable()) return this.#startAfresh();
    if (!this.#hasStreamed || !isWorthRetrying(failure)) return this.#finish("failed", failure);
    // A Mac that is there but never answers a resize has refused it, and would again.
    const ignoredResize = failure.code === "displayStalled" && this.snapshot.resizing;
    if (ignoredResize && this.#attempt.watchdog.tcpIsAlive) this.#display.onRefused();
    if (this.#inBackground) return this.#dropLink();
    if (this.#retries === RETRY_WAITS_MS.length) return this.#finish("failed", failure);
    this.#retryLater();
  }

  #retryLater() {
    this.#wasDropped = true;
    this.#reconnectAfter(RETRY_WAITS_MS[this.#retries++]);
  }

  #reconnectAfter(ms) {
    if (this.#hasStreamed) this.#status.enter("reconnecting");
    if (this.#isOver) return;
    this.#dropLink();
    // To a Mac that is still being left, the new connection would be a second viewer.
    this.#timer.start(ms, async () => {
      await this.#attempts.allLeft;
      const isPaused = this.#inBackground && this.#hasStreamed;
      if (!this.#isOver && !this.#link && !isPaused && !this.#timer.running) this.#connect();
    });
  }

  #changeDisplay(patch) {
    if (!this.#isOver) this.#display.change(patch);
  }

  /** A virtual display is asked for as a connection opens, so the other mode needs a new one. */
  #setDisplayMode(displayMode) {
    if (this.#isOver || displayMode === this.snapshot.displayMode) return;
    this.#status.update({ displayMode });
    this.#startAfresh();
  }

  #startAfresh() {
    if (this.snapshot.state === "suspended") this.#dropLink();
    else this.#reconnectAfter(0);
  }

  #finish(state, error = null) {
    if (this.#isOver) return;
    // The credentials go with the options.
    this.#options = null;
    this.#timer.stop();
    this.#display.close();
    this.#status.enter(state, { error });
    this.#dropLink();
  }
}
