import { NativeHandle } from "./NativeHandle.js";
import { LOW_LATENCY_ATTEMPTS, videoConfig } from "./videoConfig.js";

export class DeviceVideo extends NativeHandle {
  constructor({ VideoSink }, format) {
    const configs = LOW_LATENCY_ATTEMPTS.map((keys) => videoConfig(format, keys));
    const native = new VideoSink(configs.shift(), format.parameterSets);
    super(native);
    this.track(
      native.addListener("decoded", (time) => this.emit("decoded", { time })),
      native.addListener("error", (message) => this.emit("error", { message })),
      native.addListener("refused", (message) => {
        if (configs.length > 0) native.restart(configs.shift());
        else this.emit("error", { message });
      }),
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
