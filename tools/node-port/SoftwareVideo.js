import { availableParallelism } from "node:os";
import { annexB, gatherBytes } from "./gather.js";
import { SoftwareDecoder } from "./SoftwareDecoder.js";

const MAX_BACKLOG = 8;
const MAX_THREADS = 4;

/**
 * A video sink that also emits each "picture". Its `toBytes()` gives the three planes without
 * padding. The pixels are freed when the next picture comes, so call it before then.
 */
export class SoftwareVideo extends SoftwareDecoder {
  #config;
  #frame = null;

  lastPicture = null;

  constructor(config) {
    super(config.codec);
    this.#config = config;
  }

  submit(flow, first, count, time) {
    if (this.backlog >= MAX_BACKLOG) return false;
    this.enqueue(gatherBytes(flow, first, count), time);
    return true;
  }

  configure(av, context) {
    context.extraData = annexB(this.#config.parameterSets);
    // Threads that each took a frame would hold pictures back.
    context.threadType = av.FF_THREAD_SLICE;
    context.threadCount = Math.min(MAX_THREADS, availableParallelism());
    context.setFlags(av.AV_CODEC_FLAG_LOW_DELAY);
    context.setOption("err_detect", "explode");
  }

  present(av, frame) {
    if (frame.decodeErrorFlags !== 0) {
      frame.free();
      throw new Error("The picture is damaged");
    }
    this.#frame?.free();
    this.#frame = frame;
    const time = Number(frame.pts);
    let bytes = null;
    this.lastPicture = {
      width: frame.width,
      height: frame.height,
      format: `I${this.#config.chroma}`,
      fullRange: this.#config.fullRange,
      time,
      toBytes: () => {
        if (!bytes && this.#frame !== frame)
          throw new Error("A newer picture has replaced this one");
        return (bytes ??= frame.toBuffer());
      },
    };
    this.emit("picture", this.lastPicture);
    this.emit("decoded", { time });
  }
}
