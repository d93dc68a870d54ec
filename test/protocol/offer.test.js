import assert from "node:assert/strict";
import crypto from "node:crypto";
import test from "node:test";
import { deflateSync, inflateSync } from "node:zlib";
import { parse } from "@plist/binary.parse";
import protobuf from "protobufjs/minimal.js";
import { BLOB_KEY, createOffer } from "../../src/protocol/stream/offer.js";
import { concat, u16, u32, zeros } from "../../src/utils/bytes.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { cryptoWithRandom, noticesIn, sizedRectangle } from "../support/wire.js";

const HEVC = { codec: "hevc", mode: 7, pixelFormats: 63 };

function splitOffer(message) {
  const bytes = Buffer.from(message);
  const audioLength = bytes.readUInt16BE(10);
  const list = (start, length) =>
    parse(Uint8Array.from(bytes.subarray(start, start + length)).buffer);
  assert.equal(bytes.readUInt16BE(2), bytes.length - 4);
  assert.equal(bytes.length, 220 + audioLength + bytes.readUInt16BE(12));
  return {
    version: bytes.readUInt16BE(4),
    flags: bytes.readUInt32BE(6),
    keys: [36, 128 + audioLength].map((at) => toHex(bytes.subarray(at, at + 92))),
    audio: list(128, audioLength),
    video: list(220 + audioLength, bytes.readUInt16BE(12)),
  };
}

/** A protobuf message as `[field, value]` pairs, with bytes in hex. */
function pairs(hex) {
  const reader = protobuf.Reader.create(fromHex(hex));
  const fields = [];
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    fields.push([tag >> 3, tag & 7 ? toHex(reader.bytes()) : reader.uint64().toString()]);
  }
  return fields;
}
const blobOf = (list) => toHex(inflateSync(Buffer.from(list[BLOB_KEY])));
const without = (fields, ...numbers) => fields.filter(([field]) => !numbers.includes(field));
const valuesOf = (fields, number) => fields.filter(([n]) => n === number).map(([, value]) => value);
const LIBRARY_NAME = 6;
const TIME = 13;

function offerWith(format, { audioSsrc, videoSsrc, keys = [] }) {
  const [a, b, c, d] = [0, 1, 2, 3].map((i) => (keys[i] ? fromHex(keys[i]) : zeros(46)));
  const ssrc = (value) => Uint8Array.from(u32(value));
  const random = cryptoWithRandom(a, b, ssrc(audioSsrc), c, d, ssrc(videoSsrc));
  return splitOffer(createOffer(random, format, Date.UTC(2027, 0, 1)).message);
}

vectorTest("offers agree with an independent client's", "media-offer.json", ({ cases }) => {
  const single = cases.filter(({ inputs }) => inputs.codec !== "both" && inputs.sound);
  assert.ok(single.length >= 2);
  for (const { inputs, outputs } of single) {
    const codec = /264|avc/.test(inputs.codec) ? "h264" : "hevc";
    const keys = Object.keys(inputs).filter((name) => name.includes("_key_"));
    const ours = offerWith(
      { ...HEVC, codec },
      {
        audioSsrc: inputs.audio_ssrc,
        videoSsrc: inputs.video_ssrc,
        keys: keys.map((name) => inputs[name]),
      },
    );
    const theirs = splitOffer(fromHex(outputs.message));
    assert.deepEqual([ours.version, ours.keys], [theirs.version, theirs.keys]);
    assert.equal(ours.flags & ~2, theirs.flags & ~2);
    for (const flow of ["audio", "video"]) {
      assert.deepEqual(Object.keys(ours[flow]).sort(), Object.keys(theirs[flow]).sort());
      const mode = "avcMediaStreamNegotiatorMode";
      assert.equal(ours[flow][mode], theirs[flow][mode]);
      const outer = (offer) => without(pairs(blobOf(offer[flow])), 5, LIBRARY_NAME, TIME);
      assert.deepEqual(outer(ours), outer(theirs));
    }
    const codecOf = (offer) => {
      const video = pairs(valuesOf(pairs(blobOf(offer.video)), 5)[0]);
      return [valuesOf(video, 1), without(pairs(valuesOf(video, 3)[0]), 3)];
    };
    assert.deepEqual(codecOf(ours), codecOf(theirs));
  }
});

vectorTest("offers agree with those of macOS", "real-mac/offer-blobs.json", ({ cases }) => {
  const [sound, video] = cases;
  const ssrcs = { audioSsrc: sound.expected.ssrc, videoSsrc: video.expected.ssrc };
  const unordered = (hex) => without(pairs(hex), 5, TIME, 18).map(String).sort();
  const realSettings = pairs(valuesOf(pairs(video.bytes), 5)[0]);
  // The aspect ratios follow the Mac's own screen.
  const ratios = (hex) => pairs(hex).map(([n, value]) => [n, value.split("41523a")[0]]);

  for (const [index, codec] of ["h264", "hevc"].entries()) {
    const ours = offerWith({ ...HEVC, codec }, ssrcs);
    assert.deepEqual(unordered(blobOf(ours.audio)), unordered(sound.bytes));
    assert.deepEqual(unordered(blobOf(ours.video)), unordered(video.bytes));
    const settings = pairs(valuesOf(pairs(blobOf(ours.video)), 5)[0]);
    assert.deepEqual(without(settings, 3, 6), without(realSettings, 3, 4, 5, 6));
    assert.deepEqual(valuesOf(settings, 6), ["1"]);
    assert.deepEqual(ratios(valuesOf(settings, 3)[0]), ratios(valuesOf(realSettings, 3)[index]));
  }
});

test("each offer has new keys and SSRCs", () => {
  const flows = [1, 2].flatMap(() => {
    const { audio, video } = createOffer(crypto, HEVC, 0);
    return [audio, video];
  });
  const keys = flows.flatMap(({ sendKey, receiveKey }) => [toHex(sendKey), toHex(receiveKey)]);
  assert.equal(new Set(keys).size, 8);
  assert.equal(new Set(flows.map(({ ssrc }) => ssrc)).size, 4);
});

vectorTest("a real Mac's ports and answer", "real-mac/media-messages.json", async ({ cases }) => {
  const [ports, answer] = cases;
  const bytes = concat(sizedRectangle(1010, fromHex(ports.bytes)), fromHex(answer.bytes));
  assert.deepEqual(await noticesIn(bytes), [
    { type: "ports", ports: { audioPort: 5900, videoPort: 5901 } },
    { type: "answer", answer: { videoSsrc: 1004270333, payloadType: 123, strips: undefined } },
  ]);
});

vectorTest("a cut-down answer still gives its strips", "handshake.json", async ({ cases }) => {
  const { steps, tiles } = cases[0].outputs;
  const [{ answer }] = await noticesIn(fromHex(steps.at(-1).message));
  assert.equal(answer.strips, tiles);
});

const answerOf = (part) =>
  noticesIn(
    sizedRectangle(1010, concat(u16(2), zeros(6), u16(0), u16(part.length), zeros(6), part)),
  );

test("an answer may be a bare zlib blob", async () => {
  const [{ answer }] = await answerOf(deflateSync(fromHex("2a04 0807 3001")));
  assert.deepEqual(answer, { videoSsrc: 7, payloadType: undefined, strips: 1 });
});

test("a property list of arrays that fan out is refused, not expanded", async () => {
  const depth = 60;
  const arrays = Array.from({ length: depth }, (_, level) => [0xa2, level + 1, level + 1]);
  const objects = concat(Buffer.from("bplist00"), ...arrays, [0x09]);
  const offsets = Array.from({ length: depth + 1 }, (_, index) => 8 + 3 * index);
  const trailer = concat(zeros(6), [1, 1], u32(0), u32(depth + 1), zeros(12), u32(objects.length));
  await assert.rejects(answerOf(concat(objects, offsets, trailer)), { code: "malformed" });
});
