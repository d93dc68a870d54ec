import { LINK_EVENTS, LINK_METHODS } from "../../protocol/linkInterface.js";
import { Emitter } from "../../utils/Emitter.js";
import { describeFailure } from "../../utils/errors.js";
import { PictureSink } from "./PictureSink.js";
import { readRawPictures } from "./rawPictures.js";
import { RemoteObject } from "./RemoteObject.js";
import { Speaker } from "./Speaker.js";
import { colorSpaceOf } from "./videoFormats.js";
import { BrowserDecoder } from "./webCodecs.js";

// These two give promises. If the bridge goes meanwhile, the link's own failure reports it.
const AWAITED = ["sendClipboard", "disconnect"];

/** A MacLink that runs in the bridge, with its pictures and sound delivered to this page. */
export class RemoteMacLink extends Emitter {
  #remote = new RemoteObject("macLink");
  #sink = new PictureSink();
  #speaker = new Speaker();
  #decoder = null;
  #colorSpace = null;
  #readingPictures = false;
  #over = false;

  /** @param {Promise<object>} browserDecoders */
  constructor(browserDecoders) {
    super();
    const remote = this.#remote;
    for (const method of LINK_METHODS) {
      this[method] = AWAITED.includes(method)
        ? (...args) => remote.call(method, ...args).catch(() => {})
        : (...args) => remote.send(method, ...args);
    }
    const { disconnect } = this;
    this.disconnect = () => disconnect().then(() => this.#release());

    for (const event of LINK_EVENTS) {
      if (event !== "sink") remote.on(event, (payload) => this.emit(event, payload));
    }
    browserDecoders.then((decoders) => remote.send("setBrowserDecoders", decoders));
    remote.on("sink", ({ format }) => this.emit("sink", { sink: this.#sink, format }));
    remote.on("videoOpened", (video) => this.#openVideo(video));
    remote.on("encodedPicture", (picture) => this.#decoder.decode(picture));
    remote.on("samples", (bytes) => this.#speaker.play(new Float32Array(bytes.buffer)));
    remote.on("state", (state) => (this.#over = state === "ended" || state === "failed"));
    remote.on("bridgeLost", () => this.#loseBridge());
  }

  #openVideo({ id, format, stream }) {
    this.#decoder?.close();
    this.#decoder = null;
    this.#colorSpace = colorSpaceOf(format);
    if (stream) {
      this.#readPictures(stream);
      return;
    }
    this.#decoder = new BrowserDecoder(format, {
      onFrame: (frame) => {
        this.#remote.send("pictureDecoded", id, frame.timestamp);
        this.#sink.show(frame);
      },
      onError: (message) => this.#remote.send("decoderFailed", id, message),
    });
  }

  async #readPictures(stream) {
    if (this.#readingPictures) return;
    this.#readingPictures = true;
    try {
      await readRawPictures(await this.#remote.openStream(stream), (raw) => {
        // Asked for first, so that the next picture travels while this one is drawn.
        this.#remote.send("pictureTaken");
        this.#sink.show(
          new VideoFrame(raw.pixels, {
            format: raw.format,
            codedWidth: raw.width,
            codedHeight: raw.height,
            colorSpace: this.#colorSpace,
            timestamp: 0,
          }),
        );
      });
    } catch {
      this.#loseBridge();
    }
  }

  #loseBridge() {
    const wasOver = this.#over;
    this.#release();
    if (wasOver) return;
    this.emit("error", describeFailure("bridgeLost"));
    this.emit("state", "failed");
  }

  #release() {
    this.#over = true;
    this.#remote.release();
    this.#sink.freeze();
    this.#decoder?.close();
    this.#speaker.close();
  }
}
