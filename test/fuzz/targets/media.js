import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { CODECS } from "../../../src/protocol/media/codecs.js";
import { splitUnits } from "../../../tools/practice-mac/media/packetize.js";
import { hex, join } from "../../../tools/practice-mac/wire/bytes.js";
import { SILENCE } from "../../support/mediaRig.js";
import {
  PARAMETER_SETS,
  parameterPayload,
  sliceUnit,
  unitPayloads,
} from "../../support/rtpSender.js";
import { CLEAR, MediaPath, SEALED } from "../MediaPath.js";

const CLIPS = JSON.parse(
  readFileSync(new URL("../../../tools/practice-mac/media/clips.json", import.meta.url), "utf8"),
);
const spsOfClip = (name) =>
  splitUnits(Buffer.from(CLIPS[name][0], "base64"))[name.startsWith("hevc") ? 1 : 0];
const SPS = {
  hevc: [PARAMETER_SETS.hevc[1], spsOfClip("hevc444"), spsOfClip("hevc420")],
  h264: [PARAMETER_SETS.h264[0], spsOfClip("h264420")],
};
const SENDER_REPORT = hex(`80c80006 f07b4767 ${"00".repeat(12)} 00000009 00000000`);
const SLICES = Object.fromEntries(
  ["hevc", "h264"].map((codec) => [
    codec,
    [false, true].map((isKey) => sliceUnit(codec, isKey, 208, 1)),
  ]),
);
const START_CODE = hex("00000001");

export function sps(m) {
  const codec = m.pick(["hevc", "h264"]);
  const { width, height } = CODECS[codec].readSps(m.bytes(m.bytes(m.pick(SPS[codec]), 4)));
  assert.ok([width, height].every((side) => Number.isInteger(side) && side > 0 && side <= 16384));
}

function sendPicture(m, path, number) {
  const { codec, video } = path;
  const isKey = number === 0 || m.below(4) === 0;
  const slice = SLICES[codec][Number(isKey)].subarray(0, 8 + m.below(200));
  const payloads = unitPayloads(codec, slice, 60);
  const sets = PARAMETER_SETS[codec].map((set) => m.bytes(set, 0.3));
  if (isKey) payloads.unshift(parameterPayload(codec, sets));
  video.index += m.number(0, 14);
  const packets = m.list(payloads).map((payload, at, all) =>
    video.packet(m.bytes(payload, 0.4), {
      timestamp: m.number(400 * number),
      marker: (at === all.length - 1) !== m.strikes(0.1),
      packetCount: m.below(8) > 0 ? m.number(all.length, 16) : null,
      padding: m.number(0, 8),
    }),
  );
  for (const packet of m.list(packets)) {
    // The header is damaged under a good tag, and then the whole under a bad one.
    const tagged = m.strikes(0.2) ? path.retag((body) => m.bytes(body, Infinity), packet) : packet;
    path.deliver("video", m.bytes(tagged, 0.1));
  }
}

function expectCleanStreamToPlay(path) {
  const { codec } = path;
  const slice = SLICES[codec][1];
  path.offer();
  for (const packet of path.video.picture([parameterPayload(codec), slice], 0)) {
    path.deliver("video", packet);
  }
  path.clock.advance(5);
  assert.ok(join(START_CODE, slice).equals(path.sinks.at(-1).pictures.at(-1).bytes));
}

/** Video, sound and reports under the right keys. Afterwards a clean stream must still play. */
const streaming = (protection, mostPictures) => (m) => {
  const path = new MediaPath(m.pick(["hevc", "h264"]), protection);
  m.several(mostPictures, (_, number) => {
    sendPicture(m, path, number);
    const report = m.bytes(SENDER_REPORT);
    if (report.length >= 8) path.deliver("video", m.bytes(path.reports.protect(report), 0.3));
    const sound = path.audio.packet(m.bytes(SILENCE), { padding: m.number(0, 8) });
    path.deliver("audio", m.bytes(sound));
    path.clock.advance(m.pick([0, 5, 17, 60]));
  });
  const shown = path.sinks.some(({ pictures }) => pictures.length > 0);
  expectCleanStreamToPlay(path);
  path.media.close();
  assert.equal(path.clock.pendingTimers, 0);
  return shown ? "accepted" : "no picture";
};

/** Encryption is most of the cost, so what lies beneath it is also fuzzed without it. */
export const rtp = streaming(CLEAR, 8);
export const srtp = streaming(SEALED, 3);
