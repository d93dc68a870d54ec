import assert from "node:assert/strict";
import crypto from "node:crypto";
import { readFileSync } from "node:fs";
import { CODECS } from "../../../src/protocol/media/codecs.js";
import { Srtcp } from "../../../src/protocol/media/Srtcp.js";
import { deriveKeys, TAG_BYTES } from "../../../src/protocol/media/srtpKeys.js";
import { hex, join, u32 } from "../../../tools/practice-mac/wire/bytes.js";
import { splitUnits } from "../../../tools/practice-mac/media/packetize.js";
import { ENDPOINTS, MediaRig, SILENCE } from "../../support/mediaRig.js";
import {
  PARAMETER_SETS,
  parameterPayload,
  sliceUnit,
  unitPayloads,
} from "../../support/rtpSender.js";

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
const RTP_LABEL = 0;
const OFFERS = 20;

export function sps(m) {
  const codec = m.pick(["hevc", "h264"]);
  const { width, height } = CODECS[codec].readSps(m.bytes(m.bytes(m.pick(SPS[codec]), 4)));
  assert.ok([width, height].every((side) => Number.isInteger(side) && side > 0 && side <= 16384));
}

/** Damages a sealed packet, header and all, and gives it a good tag again. */
function retagged(m, packet, authKey) {
  if (!m.strikes(0.2)) return packet;
  const body = m.bytes(packet.subarray(0, -TAG_BYTES), Infinity);
  const tag = crypto
    .createHmac("sha1", authKey)
    .update(join(body, u32(0)))
    .digest();
  return join(body, tag.subarray(0, TAG_BYTES));
}

function sendPicture(m, rig, number, authKey) {
  const { codec } = rig;
  const isKey = number === 0 || m.below(4) === 0;
  const payloads = unitPayloads(codec, sliceUnit(codec, isKey, 8 + m.below(200), number), 60);
  const sets = PARAMETER_SETS[codec].map((set) => m.bytes(set, 0.3));
  if (isKey) payloads.unshift(parameterPayload(codec, sets));
  rig.video.index += m.number(0, 14);
  const packets = m.list(payloads).map((payload, at, all) =>
    rig.video.packet(m.bytes(payload, 0.4), {
      timestamp: m.number(400 * number),
      marker: (at === all.length - 1) !== m.strikes(0.1),
      packetCount: m.below(8) > 0 ? m.number(all.length, 16) : null,
      padding: m.number(0, 8),
    }),
  );
  rig.deliver(m.list(packets).map((packet) => m.bytes(retagged(m, packet, authKey), 0.1)));
}

/** Video, sound and reports under the right keys. Afterwards a clean stream must still play. */
export function rtp(m) {
  const rig = new MediaRig({ codec: m.pick(["hevc", "h264"]) });
  // The rings are large, so each pair is used for many streams.
  for (let offer = 0; offer < OFFERS; offer++) {
    const { authKey } = deriveKeys(crypto, rig.videoKey, RTP_LABEL);
    const reports = new Srtcp(crypto, rig.videoKey);
    for (let number = 0; number < 6; number++) {
      sendPicture(m, rig, number, authKey);
      const report = m.bytes(SENDER_REPORT);
      if (report.length >= 8) rig.deliver([m.bytes(reports.protect(report), 0.3)]);
      const sound = rig.audio.packet(m.bytes(SILENCE), { padding: m.number(0, 8) });
      rig.deliver([m.bytes(sound)], ENDPOINTS.audioPort);
      rig.wait(m.pick([0, 5, 17, 60]));
    }
    rig.media.stop();
    rig.offer();
  }
  const outcome = rig.emitted("failed").length > 0 ? "noDecoder" : "accepted";
  const clean = rig.show({ isKey: true });
  rig.wait(100);
  assert.deepEqual(rig.decoded.at(-1), clean);
  rig.media.close();
  assert.equal(rig.clock.pendingTimers, 0);
  return outcome;
}
