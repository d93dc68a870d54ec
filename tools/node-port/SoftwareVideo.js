import { availableParallelism } from "node:os";
import { annexB, gatherBytes } from "./gather.js";
import { SoftwareDecoder } from "./SoftwareDecoder.js";

const MAX_BACKLOG = 8;
const MAX_THREADS = Math.min(4, availableParallelism());
// Sharing a picture among threads costs a third more CPU, and one keeps up with about this many.
const PIXELS_PER_THREAD = 2_400_000;

/**
 * A video sink that also emits each "picture". Its `toBytes()` gives the three planes without
 * padding. The pixels are freed when the next picture comes, so call it before then.
 */
export class SoftwareVideo extends SoftwareDecoder {
  #config;
  #shown = null;
  #fellBehind = false;

  lastPicture = null;
  threads;

  constructor(config) {
    super(config.codec);
    this.#config = config;
    this.threads = Math.min(
      MAX_THREADS,
      Math.ceil((config.width * config.height) / PIXELS_PER_THREAD),
    );
  }

  submit(flow, first, count, time, isKey) {
    if (this.backlog >= MAX_BACKLOG) {
      this.#fellBehind = true;
      return false;
    }
    // A decoder's threads are fixed when it opens, and a new decoder needs a key frame.
    const reopen = isKey && this.#fellBehind && this.threads < MAX_THREADS;
    if (reopen) this.threads = MAX_THREADS;
    this.enqueue(gatherBytes(flow, first, count), time, reopen);
    return true;
  }

  configure(av, context) {
    context.extraData = annexB(this.#config.parameterSets);
    // Threads that each took a frame would hold pictures back.
    context.threadType = av.FF_THREAD_SLICE;
    context.threadCount = this.threads;
    context.setFlags(av.AV_CODEC_FLAG_LOW_DELAY);
    context.setOption("err_detect", "explode");
  }

  present(av, frame) {
    if (frame.decodeErrorFlags !== 0) throw new Error("The picture is damaged");
    if (!this.#shown) {
      this.#shown = new av.Frame();
      this.#shown.alloc();
    }
    this.#shown.unref();
    av.FFmpegError.throwIfError(this.#shown.ref(frame), "Keeping the picture");
    const time = Number(frame.pts);
    let bytes = null;
    const picture = {
      width: frame.width,
      height: frame.height,
      format: `I${this.#config.chroma}`,
      fullRange: this.#config.fullRange,
      time,
      toBytes: () => {
        if (!bytes && this.lastPicture !== picture)
          throw new Error("A newer picture has replaced this one");
        return (bytes ??= this.#shown.toBuffer());
      },
    };
    this.lastPicture = picture;
    this.emit("picture", picture);
    this.emit("decoded", { time });
  }
}
