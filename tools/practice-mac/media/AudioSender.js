import { hex } from "../wire/bytes.js";
import { PAYLOAD_TYPE } from "../wire/offer.js";

export const SILENCE = hex("00 68 34 00");
const UNIT_MS = 10;
const SAMPLES_PER_UNIT = 480;
const MAX_CATCH_UP_UNITS = 50;

/** One AAC-ELD unit every 10 ms: the tone while the animation runs, and silence otherwise. */
export class AudioSender {
  #mac;
  #flow;
  #tone = null;
  #startedAt = null;
  #unit = 0;

  constructor(mac, flow) {
    this.#mac = mac;
    this.#flow = flow;
    this.ssrc = flow.ssrc;
  }

  /** Sends every unit that has fallen due. */
  tick() {
    const { clock, faults, asleep, udp } = this.#mac;
    this.#startedAt ??= clock.now();
    const due = ((clock.now() - this.#startedAt) * (1 + faults.audioDriftPpm / 1e6)) / UNIT_MS;
    const step = Math.round(faults.audioIntervalMs / UNIT_MS);
    if (due - this.#unit > MAX_CATCH_UP_UNITS + step) this.#unit = Math.floor(due);
    for (; this.#unit <= due; this.#unit += step) {
      if (asleep || faults.noAudio) continue;
      const ticks = this.#unit * SAMPLES_PER_UNIT;
      const payload = this.#nextUnit();
      udp.network.send([this.#flow.packet({ payloadType: PAYLOAD_TYPE.audio, ticks, payload })]);
    }
  }

  stop() {
    this.#tone?.close();
    this.#tone = null;
  }

  #nextUnit() {
    if (!this.#mac.desktop.animation) return SILENCE;
    this.#tone ??= this.#mac.options.openSound();
    return this.#tone.next();
  }
}
