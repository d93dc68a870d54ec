import assert from "node:assert/strict";
import path from "node:path";
import test from "node:test";
import * as fc from "fast-check";
import { readOptions } from "../../tools/check-mac/options.js";
import { toRgba } from "../../tools/check-mac/png.js";
import { parseReplay, readReplay } from "../../tools/check-mac/replay.js";
import { UsageError } from "../../tools/commandLine.js";
import { scratchFolder } from "../support/scratch.js";

const refusal = (pattern) => (error) => error instanceof UsageError && pattern.test(error.message);

test("a host is taken as people paste it", () => {
  for (const [args, host, port] of [
    [["mini.local"], "mini.local", 5900],
    [[" vnc://Mini.local:5901/ "], "mini.local", 5901],
    [["fd00::1", "--port", "5902"], "fd00::1", 5902],
  ]) {
    const options = readOptions([...args, "--user", "me"]);
    assert.deepEqual([options.host, options.port], [host, port]);
  }
});

test("a size is used as given", () => {
  const sizeOf = (text) => readOptions(["mac", "--user", "me", "--size", text]).size;
  assert.deepEqual(sizeOf("393x852@2"), { width: 393, height: 852, scale: 2 });
  assert.deepEqual(sizeOf(" 393 × 852 @ 2x "), { width: 393, height: 852, scale: 2 });
  assert.deepEqual(sizeOf("1920X1200"), { width: 1920, height: 1200, scale: 1 });
});

test("each bad flag is named", (t) => {
  const folder = scratchFolder(t, { notes: "" });
  assert.throws(() => readOptions(["--user", "me"]), refusal(/one host/));
  assert.throws(() => readOptions(["mac"]), refusal(/--user/));
  assert.throws(() => readOptions(["mac:1", "--user=me", "--port=2"]), refusal(/different ports/));
  for (const [flags, pattern] of [
    [["--port", "70000"], /1 to 65535/],
    [["--seconds", "soon"], /--seconds/],
    [["--seconds=-1"], /--seconds/],
    [["--seconds"], /^--seconds needs a value/],
    [["--png", "--json"], /^--png needs a value/],
    [["--json=yes"], /^Option '--json' does not take an argument\.$/],
    [["--png", path.join(folder, "notes/a.png")], /--png/],
    [["--png", path.join(folder, "missing/")], /--png/],
    [["--size", "1180x820@3"], /--size takes/],
    [["--size", "1181x820"], /even/],
    [["--size", "0x0"], /too small/],
    [["--resize", "2560x2000@2"], /--resize is too large/],
    [["--mirror", "--resize", "800x600"], /--mirror/],
    [["--png", folder], /--png/],
    [["--png", path.join(folder, "missing/a.png")], /--png/],
    [["--colour"], /Unknown option '--colour'/],
  ]) {
    assert.throws(() => readOptions(["mac", "--user", "me", ...flags]), refusal(pattern), flags[0]);
  }
});

const EVENTS = [
  { t: 0, type: "text", text: "é\u2028" },
  { t: 5, type: "focus", focused: false },
];
const LINES = EVENTS.map((event) => JSON.stringify(event));

test("a replay file may come from any editor", () => {
  for (const bytes of [
    Buffer.from(LINES.join("\n")),
    Buffer.from(`\ufeff${LINES.join("\r\n")}\r\n`),
    Buffer.from(`\n \n${LINES.join("\n\t\n")}\n\n`),
    Buffer.from(`\ufeff${LINES.join("\r\n")}`, "utf16le"),
    Buffer.from(LINES.toReversed().join("\n")),
  ]) {
    assert.deepEqual(parseReplay(bytes), EVENTS);
  }
});

test("a bad replay line is named by its number, and not quoted", (t) => {
  for (const [line, pattern] of [
    ["hunter2", /^Line 3 of the replay file is not JSON\.$/],
    ["null", /Line 3 .*"t"/],
    ['{"t":-1,"type":"text","text":"a"}', /Line 3 .*"t"/],
    ['{"t":1799230000000,"type":"text","text":"a"}', /Line 3 .*"t".*after the first picture/],
    ['{"t":1,"type":"constructor"}', /Line 3 .*"type"/],
    ['{"t":1,"type":"pointer","x":1,"y":"2","buttons":0}', /Line 3 .*"y"/],
    ['{"t":1,"type":"touch","phase":"began","touches":[null]}', /Line 3 .*"touches"/],
  ]) {
    assert.throws(() => parseReplay(Buffer.from(`${LINES[0]}\n\n${line}`)), refusal(pattern));
  }
  const folder = scratchFolder(t);
  assert.throws(() => readReplay(folder), refusal(/is a folder/));
  assert.throws(() => readReplay(path.join(folder, "none")), refusal(/does not exist/));
});

test("any replay file is read or refused, and nothing else", async () => {
  const event = fc.record({
    t: fc.nat(),
    type: fc.constantFrom("key", "touch", "scroll"),
    phase: fc.constant("began"),
    touches: fc.jsonValue(),
  });
  const file = fc.oneof(
    fc.uint8Array(),
    fc.oneof(fc.jsonValue(), event).map((value) => Buffer.from(JSON.stringify(value))),
  );
  await fc.assert(
    fc.property(file, (bytes) => {
      try {
        assert.ok(Array.isArray(parseReplay(bytes)));
      } catch (error) {
        assert.ok(error instanceof UsageError, error.stack);
      }
    }),
    { seed: 5900, numRuns: 500 },
  );
});

test("pictures are converted in their stream's range and matrix", () => {
  const convert = ([y, cb, cr], stream) => {
    const planes = Uint8Array.of(y, y, y, y, cb, cr);
    const rgba = toRgba({ width: 2, height: 2, format: "I420", toBytes: () => planes }, stream);
    return [...rgba.subarray(12)];
  };
  assert.deepEqual(convert([16, 128, 128], { fullRange: true, matrix: 1 }), [16, 16, 16, 255]);
  assert.deepEqual(convert([16, 128, 128], { fullRange: false, matrix: 1 }), [0, 0, 0, 255]);
  // The 100% colour bars' red in BT.709 and BT.601, to the rounding of eight bits.
  assert.deepEqual(convert([63, 102, 240], { fullRange: false, matrix: 1 }), [255, 1, 0, 255]);
  assert.deepEqual(convert([81, 90, 240], { fullRange: false, matrix: 6 }), [254, 0, 0, 255]);
});
