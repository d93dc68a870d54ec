import assert from "node:assert/strict";
import test from "node:test";
import { CODECS } from "../../src/protocol/media/codecs.js";
import { describeFormat } from "../../src/protocol/media/videoFormat.js";
import { createDevicePort } from "../../src/services/port/devicePort.js";
import { annexB } from "../../tools/node-port/gather.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { asFlow } from "../support/streamStandIn.js";

function readFormat(config, sets) {
  const format = describeFormat(CODECS[config.codec], sets);
  assert.deepEqual([format.width, format.height], [config.width, config.height]);
  return format;
}

/** A device that really decodes the trial pictures, for the formats that `takes` allows. */
function devicePort(takes) {
  const native = {
    opensDecoder: async (config, sets) => takes(readFormat(config, sets)),
    async decodesKeyFrame(config, sets, unit) {
      const format = readFormat(config, sets);
      if (!takes(format)) return false;
      const sink = createNodePort().openVideo(format);
      const decoded = await new Promise((resolve) => {
        sink.once("decoded", () => resolve(true)).once("error", () => resolve(false));
        sink.submit(asFlow(annexB([unit])), 0, 1, 1, true);
      });
      sink.close();
      return decoded;
    },
  };
  return createDevicePort({ native, platform: "android" });
}

const LARGEST = { maxWidth: 5120, maxHeight: 2880 };

test("each trial key frame decodes", async () => {
  const found = await devicePort(() => true).probeDecoders();
  assert.deepEqual(found, { hevc444: LARGEST, hevc420: LARGEST, h264: LARGEST });
});

test("a device without 4:4:4 reports the largest size of each decoder that it has", async () => {
  const widest = { hevc: 4096, h264: 2000 };
  const port = devicePort(({ codec, chroma, width }) => chroma === "420" && width <= widest[codec]);
  assert.deepEqual(await port.probeDecoders(), {
    hevc444: null,
    hevc420: { maxWidth: 4096, maxHeight: 2304 },
    h264: { maxWidth: 1920, maxHeight: 1080 },
  });
});

test("a failed probe is tried again, and a good one is kept", async () => {
  let available = false;
  const port = devicePort(() => available || assert.fail("every decoder is in use"));
  assert.deepEqual(await port.probeDecoders(), { hevc444: null, hevc420: null, h264: null });
  available = true;
  assert.deepEqual((await port.probeDecoders()).hevc420, LARGEST);
  available = false;
  assert.deepEqual((await port.probeDecoders()).hevc420, LARGEST);
});

test("cellular and VPN interfaces are not local subnets", async () => {
  const names = {
    ios: [
      ["lo0", "en0", "en3", "bridge100"],
      ["pdp_ip0", "utun2", "ipsec0", "awdl0", "llw0"],
    ],
    android: [
      ["lo", "wlan0", "swlan0", "eth0"],
      ["rmnet_data0", "ccmni1", "tun0", "v4-wlan0"],
    ],
  };
  for (const [platform, [local, other]] of Object.entries(names)) {
    const interfaces = async () => [...other, ...local].map((name) => ({ name, address: name }));
    const subnets = await createDevicePort({ native: { interfaces }, platform }).subnets();
    assert.deepEqual(
      subnets.map(({ address }) => address),
      local,
    );
  }
});
