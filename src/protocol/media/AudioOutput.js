import { Emitter } from "../../utils/Emitter.js";
import { AudioRegulator } from "./AudioRegulator.js";

const PAYLOAD_TYPE = 101;
const REOPEN_MS = 1000;
const STALE_MS = 200;

// AAC-ELD, 48 kHz, stereo, 480 samples a unit, without SBR.
const CONFIG = [0xf8, 0xe6, 0x50, 0x00];
// prettier-ignore
const DESCRIPTOR = [
  0x03, 0x18, 0x00, 0x01, 0x00,
  0x04, 0x13, 0x40, 0x15, 0x00, 0x18, 0x00, 0, 0, 0, 0, 0, 0, 0, 0,
  0x05, 0x04, ...CONFIG,
];

export const AUDIO_FORMAT = {
  sampleRate: 48_000,
  channels: 2,
  framesPerPacket: 480,
  config: Uint8Array.from(CONFIG),
  cookie: Uint8Array.from(DESCRIPTOR),
};

/**
 * The consumer of the audio flow, and owner of the audio sink. Trouble with sound never ends a
 * session: the sink is opened again. Emits "audio" once, when sound starts.
 */
export class AudioOutput extends Emitter {
  #port;
  #clock;
  #media = null;
  #sink = null;
  #unsubscribe = [];
  #regulator = null;
  #openedAt = -Infinity;
  #interrupted = false;
  #muted = false;
  #played = 0;

  constructor({ port, clock }) {
    super();
    this.#port = port;
    this.#clock = clock;
  }

  start(media) {
    this.#media = media;
  }

  take(source, index, position, start, end, header) {
    const isSound = ((header >> 8) & 127) === PAYLOAD_TYPE && start < end;
    if (!isSound || index < source.highest || this.#interrupted) return;
    const now = this.#clock.now();
    if (now - this.#media.arrivalOf(position) > STALE_MS) return;
    if (!this.#sink && now - this.#openedAt >= REOPEN_MS) this.#openSink(now);
    const sink = this.#sink;
    if (!sink) return;

    const action = this.#regulator.decide(sink.queuedMs(), now);
    if (action === "skip") return;
    if (action === "flush") sink.flush();
    const { flow } = this.#media;
    flow.gather[0] = start;
    flow.gather[1] = end - start;
    flow.gather[2] = 0;
    sink.submit(flow, 0, 1, ++this.#played);
    if (this.#played === 1) this.emit("audio");
  }

  takeSenderReport() {}

  oldestNeeded(cursor) {
    return cursor;
  }

  setMuted(on) {
    this.#muted = on;
    // The system need not say when an interruption is over, so unmuting also tries again.
    if (this.#interrupted && !on) this.reset();
    this.#sink?.setMuted(on);
  }

  /** Closes the sink. The next packet opens another. */
  reset() {
    this.#closeSink();
    this.#openedAt = -Infinity;
  }

  #closeSink() {
    this.#unsubscribe.splice(0).forEach((unsubscribe) => unsubscribe());
    this.#sink?.close();
    this.#sink = null;
    this.#interrupted = false;
  }

  #openSink(now) {
    this.#openedAt = now;
    try {
      this.#sink = this.#port.openAudio(AUDIO_FORMAT);
    } catch {
      return; // Another app holds the output for now.
    }
    this.#regulator = new AudioRegulator();
    this.#sink.setMuted(this.#muted);
    this.#unsubscribe = [
      this.#sink.on("error", () => this.#closeUnlessInterrupted()),
      this.#sink.on("routeChanged", () => this.#closeUnlessInterrupted()),
      this.#sink.on("interrupted", ({ ended }) => {
        if (ended) this.#closeSink();
        else this.#interrupted = true;
      }),
    ];
  }

  /** A call changes the route too, and only this sink will hear of the call's end. */
  #closeUnlessInterrupted() {
    if (!this.#interrupted) this.#closeSink();
  }
}
