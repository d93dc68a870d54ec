import { Emitter } from "../../src/utils/Emitter.js";
import { loadFfmpeg } from "./ffmpeg.js";
import { freeNow } from "./freeNow.js";

/**
 * A queue in front of an FFmpeg decoder, which runs on the thread pool so that the sockets keep
 * being read. Subclasses give `configure(av, context)` and `present(av, frame)`. The packet and
 * the frame are used again, because only a collection would free their wrappers.
 */
export class SoftwareDecoder extends Emitter {
  #codecName;
  #queue = [];
  #context = null;
  #packet = null;
  #frame = null;
  #working = false;
  #stopped = false;

  constructor(codecName) {
    super();
    this.#codecName = codecName;
  }

  get backlog() {
    return this.#queue.length;
  }

  /** With `reopen`, these bytes go to a newly configured decoder. */
  enqueue(bytes, time, reopen = false) {
    if (this.#stopped) return;
    this.#queue.push({ bytes, time, reopen });
    if (!this.#working) this.#work();
  }

  flush() {
    this.#queue.length = 0;
  }

  close() {
    this.#stopped = true;
    this.flush();
    if (!this.#working) this.#free();
  }

  #free() {
    this.#context?.freeContext();
    this.#packet?.free();
    this.#frame?.free();
    this.#context = this.#packet = this.#frame = null;
  }

  async #work() {
    this.#working = true;
    let failure = null;
    try {
      const av = await loadFfmpeg();
      while (this.#queue.length > 0) {
        if (this.#queue[0].reopen) this.#free();
        if (!this.#context) this.#open(av);
        await this.#decode(av, this.#queue.shift());
      }
    } catch (error) {
      if (!this.#stopped) failure = error;
    }
    this.#working = false;
    if (failure || this.#stopped) this.close();
    if (failure) this.emit("error", { message: failure.message });
  }

  #open(av) {
    const codec = av.Codec.findDecoderByName(this.#codecName);
    const context = (this.#context = new av.CodecContext());
    context.allocContext3(codec);
    this.configure(av, context);
    av.FFmpegError.throwIfError(context.open2Sync(codec, null), "Opening the decoder");
    this.#packet = new av.Packet();
    this.#packet.alloc();
    this.#frame = new av.Frame();
    this.#frame.alloc();
  }

  async #decode(av, { bytes, time }) {
    const packet = this.#packet;
    packet.data = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    freeNow(bytes);
    packet.pts = BigInt(time);
    const sent = await this.#context.sendPacket(packet);
    packet.unref();
    av.FFmpegError.throwIfError(sent, "Decoding");

    // Sending did the work, so this only collects the result. The stream never reorders.
    const received = this.#context.receiveFrameSync(this.#frame);
    if (received === av.AVERROR_EAGAIN) return;
    av.FFmpegError.throwIfError(received, "Decoding");
    if (!this.#stopped) this.present(av, this.#frame);
    this.#frame.unref();
  }
}
