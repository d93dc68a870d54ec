import { Emitter } from "../../src/utils/Emitter.js";
import { loadFfmpeg } from "./ffmpeg.js";

/**
 * A queue in front of an FFmpeg decoder, which runs on the thread pool so that the sockets keep
 * being read. Subclasses give `configure(av, context)` and `present(av, frame)`, which owns the
 * frame.
 */
export class SoftwareDecoder extends Emitter {
  #codecName;
  #queue = [];
  #context = null;
  #working = false;
  #stopped = false;

  constructor(codecName) {
    super();
    this.#codecName = codecName;
  }

  get backlog() {
    return this.#queue.length;
  }

  enqueue(bytes, time) {
    if (this.#stopped) return;
    this.#queue.push({ bytes, time });
    if (!this.#working) this.#work();
  }

  flush() {
    this.#queue.length = 0;
  }

  close() {
    this.#stopped = true;
    this.flush();
    if (this.#working) return;
    this.#context?.freeContext();
    this.#context = null;
  }

  async #work() {
    this.#working = true;
    let failure = null;
    try {
      const av = await loadFfmpeg();
      while (this.#queue.length > 0) {
        this.#context ??= this.#open(av);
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
    const context = new av.CodecContext();
    context.allocContext3(codec);
    this.configure(av, context);
    av.FFmpegError.throwIfError(context.open2Sync(codec, null), "Opening the decoder");
    return context;
  }

  async #decode(av, { bytes, time }) {
    const packet = new av.Packet();
    packet.alloc();
    packet.data = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    packet.pts = BigInt(time);
    const sent = await this.#context.sendPacket(packet);
    packet.free();
    av.FFmpegError.throwIfError(sent, "Decoding");

    // Sending did the work, so this only collects the result. The stream never reorders.
    const frame = new av.Frame();
    frame.alloc();
    const received = this.#context.receiveFrameSync(frame);
    if (received >= 0 && !this.#stopped) return this.present(av, frame);
    frame.free();
    if (received !== av.AVERROR_EAGAIN) av.FFmpegError.throwIfError(received, "Decoding");
  }
}
