import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { PRESETS, presetSize } from "../../src/utils/presets.js";

const IPAD = { width: 1180, height: 820 };

test("a tablet gets the plain formulas", () => {
  assert.deepEqual(presetSize("native", IPAD), { width: 1180, height: 820, scale: 1 });
  assert.deepEqual(presetSize("larger", IPAD), { width: 1770, height: 1230, scale: 1 });
  assert.deepEqual(presetSize("retina", IPAD), { width: 1180, height: 820, scale: 2 });
  const odd = presetSize("larger", { width: 1194, height: 834 });
  assert.deepEqual(odd, { width: 1792, height: 1252, scale: 1 });
});

test("a phone is enlarged until its short side is 600", () => {
  const size = presetSize("native", { width: 852, height: 393 });
  assert.deepEqual(size, { width: 1302, height: 600, scale: 1 });
});

test("the decoder's limit applies in either orientation", () => {
  const decoders = { hevc420: { maxWidth: 1920, maxHeight: 1088 } };
  const wide = presetSize("retina", IPAD, decoders);
  const tall = presetSize("retina", { width: 820, height: 1180 }, decoders);
  assert.deepEqual(wide, { width: 782, height: 544, scale: 2 });
  assert.deepEqual(tall, { width: 544, height: 782, scale: 2 });
});

test("every size is even, within the limits, and the shape of the view", async () => {
  const side = fc.double({ min: 300, max: 6000, noNaN: true });
  const property = fc.property(fc.constantFrom(...PRESETS), side, side, ({ id }, w, h) => {
    const { width, height, scale } = presetSize(id, { width: w, height: h });
    assert.ok(width % 2 === 0 && height % 2 === 0);
    assert.ok(Math.max(width, height) * scale <= 5120);
    assert.ok(width * height * scale * scale <= 8_912_896);
    assert.ok(Math.abs(width / height / (w / h) - 1) < 0.03);
  });
  await fc.assert(property, { seed: 4, numRuns: 500 });
});
