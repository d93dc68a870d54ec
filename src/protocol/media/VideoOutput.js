import { Emitter } from "../../utils/Emitter.js";
import { describeFormat, mergeParameterSets, sameParameterSets } from "./videoFormat.js";

// A new sink may be waiting for its view. One that has worked is rebuilt sooner.
const FIRST_OUTPUT_MS = 4000;
const NEXT_OUTPUT_MS = 2000;
const MAX_FAILURES_IN_A_ROW = 3;
const MAX_RECENT_FAILURES = 6;
const RECENT_MS = 10_000;

/**
 * Owns the video sink: opens it for the stream's format, gives it only pictures whose references
 * it has, and replaces it when it fails. Events: sink, frame, failed, and "changed" when it has
 * room again or wants a key frame.
 */
export class VideoOutput extends Emitter {
  #port;
  #clock;
  #stream = null;
  #sink = null;
  #unsubscribe = [];
  #sinkSets = [];
  #sinkHasWorked = false;
  #parameterSets = [];
  #format = null;
  #refused = false;
  #hasReferences = false;
  #submitted = 0;
  #reportsFrom = 0;
  #keyTimes = [];
  #silentSince = Infinity;
  #failuresInARow = 0;
  #failedAt = [];

  wantsKey = false;
  pictures = 0;

  constructor({ port, clock }) {
    super();
    this.#port = port;
    this.#clock = clock;
  }

  /** Keeps an open sink, which serves on if the new stream has the same parameter sets. */
  start({ flow, codec, accepts }) {
    this.#stream = { flow, codec, accepts };
    this.#parameterSets = [];
    this.#format = null;
    this.#refused = this.#hasReferences = this.wantsKey = false;
    this.#reportsFrom = this.#submitted + 1;
    this.#silentSince = Infinity;
    this.#failuresInARow = 0;
    this.#failedAt = [];
  }

  stop() {
    this.#stream = null;
    this.wantsKey = false;
  }

  /** Whether a key frame would be of any use. */
  get listening() {
    return this.#stream !== null && !this.#refused;
  }

  breakChain() {
    this.#hasReferences = false;
    this.wantsKey = true;
  }

  /** Takes a whole picture. False if the decoder has no room for it yet. */
  take(picture) {
    if (this.#stream && picture.parameterSets.length > 0) this.#adopt(picture.parameterSets);
    if (!picture.hasSlice) return true;
    if (this.listening && picture.isKey && this.#format && !this.#sink) this.#openSink();
    if (!this.listening) return true;
    if (!this.#sink || !this.#format || !(picture.isKey || this.#hasReferences)) {
      this.breakChain();
      return true;
    }
    return this.#submit(picture);
  }

  /** The watchdog, for a decoder that takes pictures and gives nothing back. */
  checkProgress(now) {
    if (now - this.#silentSince < (this.#sinkHasWorked ? NEXT_OUTPUT_MS : FIRST_OUTPUT_MS)) return;
    if (this.#sinkHasWorked) this.#noteFailure();
    else this.#giveUp();
  }

  closeSink() {
    this.#unsubscribe.splice(0).forEach((unsubscribe) => unsubscribe());
    this.#sink?.close();
    this.#sink = null;
    this.#hasReferences = false;
    this.#silentSince = Infinity;
  }

  #submit({ entries, isKey }) {
    const time = ++this.#submitted;
    const sink = this.#sink;
    // All is noted first, because a sink may answer before `submit` returns.
    this.#silentSince = Math.min(this.#silentSince, this.#clock.now());
    if (isKey) {
      this.#keyTimes = [...this.#keyTimes.slice(-63), time];
      this.#hasReferences = true;
      this.wantsKey = false;
    }
    return sink.submit(this.#stream.flow, 0, entries, time, isKey) !== false;
  }

  #adopt(arrived) {
    const { codec, accepts } = this.#stream;
    const sets = mergeParameterSets(codec, this.#parameterSets, arrived);
    if (sameParameterSets(sets, this.#parameterSets)) return;
    this.#format = null;
    try {
      this.#format = describeFormat(codec, sets);
    } catch {
      this.#parameterSets = [];
      this.#noteFailure();
      return;
    }
    this.#parameterSets = sets;
    if (!this.#format) return;
    if (!sameParameterSets(sets, this.#sinkSets)) this.closeSink();
    this.#refused = !accepts(this.#format);
  }

  #openSink() {
    const format = this.#format;
    try {
      this.#sink = this.#port.openVideo(format);
    } catch {
      this.#noteFailure();
      return;
    }
    this.#sinkSets = format.parameterSets;
    this.#sinkHasWorked = false;
    this.#unsubscribe = [
      this.#sink.on("decoded", ({ time }) => this.#onDecoded(time)),
      this.#sink.on("error", () => this.#noteFailure()),
    ];
    this.emit("sink", { sink: this.#sink, format });
  }

  #onDecoded(time) {
    this.#sinkHasWorked = true;
    this.#silentSince = Infinity;
    this.#failuresInARow = 0;
    if (this.#stream && time >= this.#reportsFrom) {
      this.pictures++;
      this.emit("frame", { time, isKey: this.#keyTimes.includes(time) });
    }
    this.emit("changed");
  }

  #noteFailure() {
    this.closeSink();
    if (!this.#stream) return;
    const now = this.#clock.now();
    this.#failedAt = [...this.#failedAt.filter((at) => now - at < RECENT_MS), now];
    this.#failuresInARow++;
    if (
      this.#failuresInARow >= MAX_FAILURES_IN_A_ROW ||
      this.#failedAt.length >= MAX_RECENT_FAILURES
    ) {
      this.#giveUp();
    } else {
      this.breakChain();
      this.emit("changed");
    }
  }

  #giveUp() {
    this.closeSink();
    this.stop();
    this.emit("failed", { code: "noDecoder" });
  }
}
