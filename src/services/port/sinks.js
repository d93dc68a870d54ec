import { NativeHandle } from "./NativeHandle.js";

/** The fields of a format that a native decoder cannot read from the parameter sets. */
export function videoConfig({ codec, width, height, fullRange = true, matrix = 1 }) {
  return { codec, width, height, fullRange, matrix };
}

export class DeviceVideo extends NativeHandle {
  constructor({ VideoSink }, format) {
    const native = new VideoSink(videoConfig(format), format.parameterSets);
    super(native);
    this.track(
      native.addListener("decoded", (time) => this.emit("decoded", { time })),
      native.addListener("error", (message) => this.emit("error", { message })),
    );
  }

  submit(flow, first, count, time, isKey) {
    return this.native.submit(flow.native, first, count, time, isKey);
  }
}

export class DeviceAudio extends NativeHandle {
  constructor({ AudioSink }, { sampleRate, channels, framesPerPacket }, setup) {
    const native = new AudioSink({ sampleRate, channels, framesPerPacket }, setup);
    super(native);
    this.track(
      native.addListener("error", (message) => this.emit("error", { message })),
      native.addListener("interrupted", (ended) => this.emit("interrupted", { ended })),
      native.addListener("routeChanged", () => this.emit("routeChanged")),
    );
  }

  submit(flow, first, count) {
    this.native.submit(flow.native, first, count);
  }

  queuedMs() {
    return this.native.queuedMs();
  }

  flush() {
    this.native.flush();
  }

  setMuted(on) {
    this.native.setMuted(on);
  }
}
