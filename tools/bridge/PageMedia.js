import { decoderName } from "../../src/services/bridge/videoFormats.js";
import { BrowserVideoSink } from "./BrowserVideoSink.js";
import { RawPictureFeed } from "./RawPictureFeed.js";

/** The decoders to offer a Mac. A browser with any HEVC decoder is offered what it has. */
export function chooseDecoders(browser, software) {
  const { hevc444, hevc420 } = browser.hevc444 || browser.hevc420 ? browser : software;
  return { hevc444, hevc420, h264: browser.h264 ?? software.h264 };
}

/** The sinks of one connection: video for the browser to decode or decoded here, and sound. */
export class PageMedia {
  #page;
  #software;
  #browser = null;
  #browserKnown = Promise.withResolvers();
  #videoId = 0;
  #browserSink = null;
  #feed = new RawPictureFeed();
  #stream = null;

  /** The part of the port that this replaces. */
  port = {
    probeDecoders: async () => {
      await this.#browserKnown.promise;
      return chooseDecoders(this.#browser, await this.#software.probeDecoders());
    },
    openVideo: (format) => this.#openVideo(format),
    openAudio: (config) => this.#openAudio(config),
  };

  /** What the page calls. `id` tells a late answer of an old decoder from one of the present. */
  methods = {
    setBrowserDecoders: (decoders) => {
      this.#browser = { ...decoders };
      this.#browserKnown.resolve();
    },
    pictureTaken: () => this.#feed.taken(),
    pictureDecoded: (id, time) => this.#current(id)?.decoded(time),
    decoderFailed: (id, message) => this.#current(id)?.failed(message),
  };

  /** @param software a port whose sinks decode in this process */
  constructor(page, software) {
    this.#page = page;
    this.#software = software;
  }

  decodesHere(format) {
    return !this.#browser[decoderName(format)];
  }

  #current(id) {
    return id === this.#videoId ? this.#browserSink : null;
  }

  #openVideo(format) {
    const id = ++this.#videoId;
    if (!this.decodesHere(format)) {
      this.#page.emit("videoOpened", { id, format });
      this.#browserSink = new BrowserVideoSink(this.#page, format);
      return this.#browserSink;
    }
    this.#stream ??= this.#page.offerStream((response) => this.#feed.attach(response));
    this.#page.emit("videoOpened", { id, format, stream: this.#stream });
    this.#browserSink = null;
    const sink = this.#software.openVideo(format);
    sink.on("picture", (picture) => this.#feed.offer(picture));
    return sink;
  }

  #openAudio(config) {
    const sink = this.#software.openAudio(config);
    sink.on("samples", ({ buffer, byteOffset, byteLength }) => {
      if (this.#page.busy) return;
      this.#page.emit("samples", new Uint8Array(buffer, byteOffset, byteLength));
    });
    return sink;
  }
}
