import assert from "node:assert/strict";
import test from "node:test";
import { DeviceVideo } from "../../src/services/port/sinks.js";
import { SharedObject } from "../support/streamStandIn.js";

function open(format) {
  const tried = [];
  const errors = [];
  class VideoSink extends SharedObject {
    constructor(config) {
      super();
      this.restart(config);
    }

    restart = ({ settings }) => tried.push(settings);
  }
  const video = new DeviceVideo({ VideoSink }, { width: 2360, height: 1640, ...format });
  video.on("error", ({ message }) => errors.push(message));
  return { tried, errors, refuse: () => video.native.raise("refused", "bad key") };
}

test("a decoder that refuses its settings gets fewer, and fails only when none are left", () => {
  const { tried, errors, refuse } = open();
  refuse();
  refuse();
  const latencyKeys = (settings) => Object.keys(settings).filter((key) => /latency/.test(key));
  assert.deepEqual(tried.map(latencyKeys).slice(1), [["low-latency"], []]);
  assert.ok(latencyKeys(tried[0]).includes("vdec-lowlatency"));
  assert.deepEqual(errors, []);
  refuse();
  assert.deepEqual([tried.length, errors], [3, ["bad key"]]);
});

test("the stream's range and matrix become Android's colour settings", () => {
  const colours = (format) => {
    const [settings] = open(format).tried;
    return [settings["color-range"], settings["color-standard"]];
  };
  assert.deepEqual(colours({ fullRange: true, matrix: 1 }), [1, 1]);
  assert.deepEqual(colours({ fullRange: false, matrix: 6 }), [2, 4]);
  assert.deepEqual(colours({ fullRange: true, matrix: 2 }), [1, 1]);
});
