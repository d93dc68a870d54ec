const SAMPLE_RATE = 48000;
const CHANNELS = 2;
// Seconds ahead of the loudspeaker: where sound starts after a gap, and where it is dropped.
const LEAD = 0.04;
const MAX_LEAD = 0.1;
const GESTURES = ["pointerup", "keydown"];

/** Plays the sound that the bridge decoded, never more than a moment behind. */
export class Speaker {
  #context = null;
  #playhead = 0;

  /** @param {Float32Array} samples interleaved stereo */
  play(samples) {
    const context = (this.#context ??= this.#open());
    if (context.state !== "running") return;
    if (this.#playhead < context.currentTime) this.#playhead = context.currentTime + LEAD;
    if (this.#playhead > context.currentTime + MAX_LEAD) return;

    const frames = samples.length / CHANNELS;
    const buffer = context.createBuffer(CHANNELS, frames, SAMPLE_RATE);
    for (let channel = 0; channel < CHANNELS; channel++) {
      const plane = buffer.getChannelData(channel);
      for (let frame = 0; frame < frames; frame++) {
        plane[frame] = samples[frame * CHANNELS + channel];
      }
    }
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    source.start(this.#playhead);
    this.#playhead += buffer.duration;
  }

  close() {
    for (const gesture of GESTURES) window.removeEventListener(gesture, this.#resume, true);
    this.#context?.close();
    this.#context = null;
    this.#playhead = 0;
  }

  #open() {
    // Some browsers start sound only from within a gesture.
    for (const gesture of GESTURES) window.addEventListener(gesture, this.#resume, true);
    return new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: "interactive" });
  }

  #resume = () => this.#context.resume();
}
