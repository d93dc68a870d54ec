import { Timer } from "../utils/clock.js";
import { Emitter } from "../utils/Emitter.js";
import { describeFailure } from "../utils/errors.js";
import { DisplayChoice } from "./DisplayChoice.js";
import { isWorthRetrying, RETRY_WAITS_MS } from "./retries.js";
import { IDLE_SNAPSHOT, SNAPSHOT_UPDATES } from "./snapshot.js";
import { rateMeter } from "./statistics.js";
import { Watchdog } from "./Watchdog.js";

const SUSPENSION_MS = 30_000;
const SIGN_IN_STATES = ["connecting", "authenticating", "negotiating"];
const PASSED_ON = ["step", "cursor", "keyboard", "clipboard"];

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
  #watchdog;
  /** The wait for the next attempt, or for the end of a suspension. */
  #timer;
  #link = null;
  #unsubscribe = [];
  #linksLeft = Promise.resolve();
  /** "opening" until the link's first picture; "restarting" while it starts its stream afresh. */
  #linkPhase = "opening";
  #hasStreamed = false;
  #inBackground = false;
  #attempts = 0;
  #wasDropped = false;

  constructor({ createLink, clock }) {
    super();
    this.#createLink = createLink;
    this.#clock = clock;
    this.#timer = new Timer(clock);
    this.#watchdog = new Watchdog({
      clock,
      onStreamLost: () => this.#restartStream(),
      onLinkLost: () => this.#onFailure(describeFailure("connectionLost")),
    });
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
    if (this.#hasStreamed) this.#enter("suspended", { suspendedAt: this.#clock.wall() });
    this.#link?.suspend();
    this.#watchdog.stop();
    if (this.#hasStreamed) this.#timer.start(SUSPENSION_MS, () => this.#dropLink());
  }

  resume() {
    if (!this.#inBackground || this.#isOver) return;
    this.#inBackground = false;
    if (!this.#hasStreamed) return this.#link?.resume();
    // Timers stand still in the background, so the time away is read from the wall clock.
    if (this.#clock.wall() - this.snapshot.suspendedAt > SUSPENSION_MS) this.#dropLink();
    this.#timer.stop();
    this.#attempts = 0;
    if (!this.#link) return this.#retryLater();
    this.#link.resume();
    if (this.#linkPhase === "streaming") this.#enterStreaming();
    else this.#enter("reconnecting");
    if (this.#linkPhase !== "opening") this.#watchdog.startAfterReturn();
  }

  /** Ends the session, or cancels it at any step. Resolves once the Mac has been left. */
  end() {
    this.#finish("ended");
    return this.#linksLeft;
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

  get #liveLink() {
    return this.snapshot.state === "streaming" ? this.#link : null;
  }

  get #isOver() {
    return this.#options === null;
  }

  #connect() {
    const { host, port, credentials, clipboardSync, ...options } = this.#options;
    const link = this.#createLink();
    this.#link = link;
    this.#linkPhase = "opening";
    this.#follow(link);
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

  #follow(link) {
    const measure = rateMeter(this.#clock);
    const handlers = {
      state: (state) => this.#onLinkState(state),
      error: (failure) => this.#onFailure(failure),
      alive: () => this.#watchdog.onPacket(),
      heartbeat: () => this.#watchdog.onHeartbeat(),
      frame: (frame) => this.#onFrame(frame),
      stats: (totals) => this.emit("stats", measure(totals)),
      settled: ({ size, refused }) => refused && this.#onSizeRefused(size),
      busy: (busy) => {
        this.#watchdog.setBusy(busy);
        if (!busy) this.#update({ resizing: false });
      },
      signedIn: ({ hostKey }) => {
        this.#options.hostKey = hostKey;
        this.emit("signedIn", { hostKey });
      },
    };
    for (const event of PASSED_ON) handlers[event] = (payload) => this.emit(event, payload);
    for (const [event, change] of Object.entries(SNAPSHOT_UPDATES)) {
      handlers[event] = (payload) => this.#update(change(payload, this.snapshot));
    }
    this.#unsubscribe = Object.entries(handlers).map(([event, handle]) => link.on(event, handle));
  }

  #dropLink() {
    const link = this.#link;
    this.#link = null;
    this.#watchdog.stop();
    this.#watchdog.setBusy(false);
    for (const unsubscribe of this.#unsubscribe.splice(0)) unsubscribe();
    if (link) this.#linksLeft = Promise.all([this.#linksLeft, link.disconnect()]).then(() => {});
    this.#update({ waitingForPermission: false, resizing: false, watchOnly: false });
  }

  #onLinkState(state) {
    if (state === "streaming") this.#onStreamStarted();
    else if (!this.#hasStreamed && SIGN_IN_STATES.includes(state)) this.#update({ state });
  }

  #onFrame(frame) {
    this.#watchdog.onPicture();
    if (this.#linkPhase === "restarting") this.#onStreamStarted();
    this.emit("frame", frame);
  }

  #onStreamStarted() {
    this.#linkPhase = "streaming";
    this.#attempts = 0;
    if (this.#inBackground && this.#hasStreamed) return;
    this.#hasStreamed = true;
    this.#watchdog.start();
    this.#enterStreaming();
    if (!this.#inBackground) return;
    this.#inBackground = false;
    this.suspend();
  }

  #enterStreaming() {
    const reconnects = this.snapshot.reconnects + (this.#wasDropped ? 1 : 0);
    this.#wasDropped = false;
    this.#enter("streaming", { reconnects });
    this.#applySize();
  }

  #restartStream() {
    this.#wasDropped = true;
    this.#linkPhase = "restarting";
    this.#watchdog.setBusy(true);
    this.#enter("reconnecting");
    this.#link?.restartStream();
  }

  #onFailure(failure) {
    if (!this.#hasStreamed || !isWorthRetrying(failure)) return this.#finish("failed", failure);
    // A Mac that never answers a resize has refused it; asking again would stall again.
    if (failure.code === "displayStalled" && this.snapshot.resizing) this.#onSizeRefused();
    if (this.#inBackground) return this.#dropLink();
    if (this.#attempts === RETRY_WAITS_MS.length) return this.#finish("failed", failure);
    this.#retryLater();
  }

  #retryLater() {
    this.#wasDropped = true;
    this.#reconnectAfter(RETRY_WAITS_MS[this.#attempts++]);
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

  #onSizeRefused(size) {
    const notice = this.#display.onRefused(size);
    if (!notice) return;
    this.#update({ presetId: this.#display.presetId });
    this.emit("notice", notice);
    this.#applySize();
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
    const wasLive = this.snapshot.state === "streaming";
    const isLive = state === "streaming";
    if (wasLive && !isLive) this.emit("live", false);
    this.#update({ suspendedAt: null, ...patch, state });
    if (!wasLive && isLive && this.#liveLink) this.emit("live", true);
  }

  #update(patch) {
    if (Object.entries(patch).every(([name, value]) => this.snapshot[name] === value)) return;
    this.snapshot = Object.freeze({ ...this.snapshot, ...patch });
    this.emit("change", this.snapshot);
  }
}
