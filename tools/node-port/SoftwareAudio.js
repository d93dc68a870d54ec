import { gatherBytes } from "./gather.js";
import { SoftwareDecoder } from "./SoftwareDecoder.js";

const MAX_BACKLOG = 50;

/** An audio sink that emits "samples", and counts its queue as if they were played in real time. */
export class SoftwareAudio extends SoftwareDecoder {
  #config;
  #clock;
  #playsUntil = -Infinity;
  #muted = false;

  constructor(config, clock) {
    super("aac");
    this.#config = config;
    this.#clock = clock;
  }

  submit(flow, first, count, time) {
    if (this.backlog >= MAX_BACKLOG) return;
    const { framesPerPacket, sampleRate } = this.#config;
    const startsAt = Math.max(this.#playsUntil, this.#clock.now());
    this.#playsUntil = startsAt + (1000 * framesPerPacket) / sampleRate;
    if (!this.#muted) this.enqueue(gatherBytes(flow, first, count), time);
  }

  queuedMs() {
    return Math.max(0, this.#playsUntil - this.#clock.now());
  }

  flush() {
    super.flush();
    this.#playsUntil = -Infinity;
  }

  setMuted(on) {
    this.#muted = on;
  }

  configure(av, context) {
    context.extraData = Buffer.from(this.#config.config);
    // FFmpeg does not take these from an ELD configuration.
    context.sampleRate = this.#config.sampleRate;
    context.channelLayout = av.AV_CHANNEL_LAYOUT_STEREO;
  }

  present(av, frame) {
    if (this.#muted) return;
    const { nbSamples, channels } = frame;
    const bytes = frame.toBuffer();
    const planes = new Float32Array(bytes.buffer, bytes.byteOffset, nbSamples * channels);
    const samples = new Float32Array(planes.length);
    for (let channel = 0; channel < channels; channel++) {
      for (let at = 0; at < nbSamples; at++) {
        samples[at * channels + channel] = planes[channel * nbSamples + at];
      }
    }
    this.emit("samples", samples);
  }
}
