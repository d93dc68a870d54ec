import { Timer } from "../utils/clock.js";
import { Emitter } from "../utils/Emitter.js";
import { describeFailure } from "../utils/errors.js";
import { Attempt } from "./Attempt.js";
import { DisplayChoice } from "./DisplayChoice.js";
import { isWorthRetrying, RETRY_WAITS_MS } from "./retries.js";
import { IDLE_SNAPSHOT } from "./snapshot.js";

const SUSPENSION_MS = 30_000;
const SIGN_IN_STATES = ["connecting", "authenticating", "negotiating"];

/**
 * One stay at a Mac, across as many connections as it takes. Used once.
 *
 *   idle → connecting → authenticating → negotiating → streaming ⇄ suspended, reconnecting
 *
 * and from any of them to ended or failed. Input goes through only while streaming, and
 * `live(false)` is emitted just before that stops, so that held keys can still be released.
 */
export class Session extends Emitter {
  snapshot = IDLE_SNAPSHOT;
  #createLink;
  #clock;
  #options = null;
  #display = null;
  /** The wait for the next attempt, or for the end of a suspension. */
  #timer;
  #attempt = null;
  #linksLeft = Promise.resolve();
  #hasStreamed = false;
  #inBackground = false;
  #retries = 0;
  #wasDropped = false;

  constructor({ createLink, clock }) {
    super();
    this.#createLink = createLink;
    this.#clock = clock;
    this.#timer = new Timer(clock);
  }

  /** `host` may be a function, asked again at each attempt, because addresses move. */
  start(options) {
    const { id = null, macId = null, presetId = "native", audioMuted = false } = options;
    const displayMode = options.displayMode ?? "virtual";
    this.#options = { ...options };
    const onSettled = () => this.#applySize();
    this.#display = new DisplayChoice({ ...options, presetId, clock: this.#clock, onSettled });
    this.#update({ id, macId, presetId, displayMode, audioMuted, state: "connecting" });
    this.#connect();
  }

  setPreset(presetId) {
    this.#changeDisplay({ presetId, size: undefined });
    this.#update({ presetId });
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
    this.#update({ audioMuted });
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
    else this.#enter("reconnecting");
  }

  /** Ends the session, or cancels it at any step. Resolves once the Mac has been left. */
  async end() {
    this.#finish("ended");
    // A listener hears of a failure just before the link is dropped.
    await Promise.resolve();
    await this.#linksLeft;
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

  get #link() {
    return this.#attempt?.link;
  }

  get #isStreaming() {
    return this.snapshot.state === "streaming";
  }

  get #liveLink() {
    return this.#isStreaming ? this.#link : null;
  }

  get #isOver() {
    return this.#options === null;
  }

  #connect() {
    const { host, port, credentials, clipboardSync, ...options } = this.#options;
    const link = this.#createLink();
    this.#attempt = new Attempt(link, this.#clock, this.#listeners);
    link.connect(typeof host === "function" ? host() : host, port, credentials, {
      display: this.snapshot.displayMode === "virtual" ? this.#display.request() : null,
      displayId: options.displayId,
      hostKey: options.hostKey,
      allowPasswordSignIn: options.allowPasswordSignIn,
      allowH264: options.allowH264,
      muted: this.snapshot.audioMuted,
      watchClipboard: clipboardSync,
    });
    if (this.#inBackground) link.suspend();
  }

  #listeners = {
    emit: (event, payload) => this.emit(event, payload),
    update: (change) => this.#update(change(this.snapshot)),
    onStreamStarted: () => this.#onStreamStarted(),
    onSizeRefused: (size) => this.#tell(this.#display.onRefused(size)),
    onFailure: (failure) => this.#onFailure(failure),
    onLinkLost: () => this.#onFailure(describeFailure("connectionLost")),
    onProgress: (state) => {
      if (!this.#hasStreamed && SIGN_IN_STATES.includes(state)) this.#update({ state });
    },
    onSignedIn: ({ hostKey }) => {
      this.#options.hostKey = hostKey;
      this.emit("signedIn", { hostKey });
    },
    onStreamLost: () => {
      this.#wasDropped = true;
      this.#enter("reconnecting");
    },
  };

  #dropLink() {
    const attempt = this.#attempt;
    this.#attempt = null;
    if (attempt) this.#linksLeft = Promise.all([this.#linksLeft, attempt.leave()]).then(() => {});
    this.#update({ waitingForPermission: false, resizing: false, watchOnly: false });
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
    this.#enter("suspended", { suspendedAt: this.#clock.wall() });
  }

  #enterStreaming() {
    const reconnects = this.snapshot.reconnects + (this.#wasDropped ? 1 : 0);
    this.#wasDropped = false;
    this.#enter("streaming", { reconnects });
    this.#applySize();
  }

  #onFailure(failure) {
    const isVirtual = this.snapshot.displayMode === "virtual";
    if (failure.decoderFailed && isVirtual && this.#tell(this.#display.onUndecodable())) {
      return this.#startAfresh();
    }
    if (!this.#hasStreamed || !isWorthRetrying(failure)) return this.#finish("failed", failure);
    // A Mac that is there but never answers a resize has refused it, and would again.
    const ignoredResize = failure.code === "displayStalled" && this.snapshot.resizing;
    if (ignoredResize && this.#attempt.watchdog.tcpIsAlive) this.#tell(this.#display.onRefused());
    if (this.#inBackground) return this.#dropLink();
    if (this.#retries === RETRY_WAITS_MS.length) return this.#finish("failed", failure);
    this.#retryLater();
  }

  #retryLater() {
    this.#wasDropped = true;
    this.#reconnectAfter(RETRY_WAITS_MS[this.#retries++]);
  }

  #reconnectAfter(ms) {
    if (this.#hasStreamed) this.#enter("reconnecting");
    if (this.#isOver) return;
    this.#dropLink();
    // To a Mac that is still being left, the new connection would be a second viewer.
    this.#timer.start(ms, async () => {
      await this.#linksLeft;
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
    this.#update({ displayMode });
    this.#startAfresh();
  }

  #startAfresh() {
    if (this.snapshot.state === "suspended") this.#dropLink();
    else this.#reconnectAfter(0);
  }

  #applySize() {
    if (!this.#liveLink || this.snapshot.displayMode !== "virtual") return;
    const size = this.#display.requestIfChanged();
    if (!size) return;
    this.#update({ resizing: true });
    this.#link?.setPreset(size.width, size.height, size.scale);
  }

  /** Shows what the display choice made of a size that did not work, if anything. */
  #tell(notice) {
    if (!notice) return false;
    this.#update({ presetId: this.#display.presetId });
    this.emit("notice", notice);
    this.#applySize();
    return true;
  }

  #finish(state, error = null) {
    if (this.#isOver) return;
    // The credentials go with the options.
    this.#options = null;
    this.#timer.stop();
    this.#display.close();
    this.#enter(state, { error });
    this.#dropLink();
  }

  #enter(state, patch) {
    const wasLive = this.#isStreaming;
    const isLive = state === "streaming";
    if (wasLive && !isLive) this.emit("live", false);
    // That event's listeners may have ended the session.
    if (wasLive && !this.#isStreaming) return;
    this.#update({ suspendedAt: null, ...patch, state });
    if (!wasLive && isLive && this.#liveLink) this.emit("live", true);
  }

  #update(patch) {
    if (Object.entries(patch).every(([name, value]) => this.snapshot[name] === value)) return;
    this.snapshot = Object.freeze({ ...this.snapshot, ...patch });
    this.emit("change", this.snapshot);
  }
}
