import { KeyFrameTiming, REFUSAL_MS } from "./KeyFrameTiming.js";
import { keyFrameRequest, rateReport } from "./rtcp.js";

const RECEIVER_REPORT_MS = 1000;
const RATE_REPORT_MS = 50;
// The Mac may not be listening yet when the first reports go out, and they open any firewall.
const OPENING_REPORT_MS = 100;

/** All that we tell the Mac about one offer's stream, and when. */
export class Feedback {
  #audio;
  #video;
  #onRequest;
  #reportedAt = -Infinity;
  #rateDueAt = -Infinity;
  #firstHeardAt = Infinity;

  keyFrames = new KeyFrameTiming();
  /** The best that is known: from the answer at first, then from what arrives. */
  macSsrc = 0;

  constructor({ audio, video, onRequest }) {
    this.#audio = audio;
    this.#video = video;
    this.#onRequest = onRequest;
  }

  /** Makes every report due, after a time in which none went out. */
  wake() {
    this.#reportedAt = this.#rateDueAt = -Infinity;
  }

  /** With a still screen, nothing follows a first key frame that was lost whole. */
  missesFirstPicture(intake, now) {
    return !intake.source && now - this.#firstHeardAt >= REFUSAL_MS;
  }

  /** Sends what is due, and returns when to call again. */
  send(intake, wantsKey, now) {
    this.macSsrc = intake.source?.ssrc ?? intake.reportedSsrc ?? this.macSsrc;
    const heardAt = Math.max(this.#audio.heardAt, this.#video.heardAt);
    if (heardAt > -Infinity) this.#firstHeardAt = Math.min(this.#firstHeardAt, heardAt);

    const interval = this.#firstHeardAt < Infinity ? RECEIVER_REPORT_MS : OPENING_REPORT_MS;
    if (now - this.#reportedAt >= interval) {
      this.#reportedAt = now;
      this.#audio.sendReceiverReport();
      this.#video.sendReceiverReport();
    }
    if (now >= this.#rateDueAt) {
      // Keeps the beat when a timer is a little late, and never sends a burst to catch up.
      this.#rateDueAt = Math.max(this.#rateDueAt + RATE_REPORT_MS, now + RATE_REPORT_MS / 2);
      if (intake.source && this.#video.packetAt > -Infinity) this.#sendRateReport(intake, now);
    }

    if (!wantsKey) return this.#rateDueAt;
    if (now >= this.keyFrames.dueAt) this.#requestKeyFrame(now);
    return Math.min(this.#rateDueAt, this.keyFrames.dueAt);
  }

  #sendRateReport(intake, now) {
    const report = rateReport(this.#video.ssrc, {
      timestamp: intake.timestamp,
      ageMs: now - this.#video.packetAt,
      nowMs: now,
      delayMs: intake.delay.delayMs,
      packets: intake.source.received,
    });
    this.#video.send(report);
  }

  #requestKeyFrame(now) {
    this.keyFrames.asked(now);
    this.#video.send(keyFrameRequest(this.#video.ssrc, this.macSsrc));
    this.#onRequest();
  }
}
