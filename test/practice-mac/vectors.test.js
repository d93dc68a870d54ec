import assert from "node:assert/strict";
import { createPrivateKey } from "node:crypto";
import { constants, inflateSync } from "node:zlib";
import { packetizeHevc } from "../../tools/practice-mac/media/packetize.js";
import { parseCompound } from "../../tools/practice-mac/media/rtcp.js";
import { rtcpCipher, rtpProtector } from "../../tools/practice-mac/media/srtp.js";
import { hex, join } from "../../tools/practice-mac/wire/bytes.js";
import { parseEventBlock } from "../../tools/practice-mac/wire/inputEvents.js";
import * as messages from "../../tools/practice-mac/wire/macMessages.js";
import { parseOffer } from "../../tools/practice-mac/wire/offer.js";
import { itemOf, parseClipboard } from "../../tools/practice-mac/wire/pasteboard.js";
import { RecordOpener, RecordSealer, unwrapBlocks } from "../../tools/practice-mac/wire/records.js";
import {
  parseDisplayRequest,
  parseEncodings,
} from "../../tools/practice-mac/wire/viewerMessages.js";
import { vectorTest } from "../support/vectors.js";
import { ScriptedViewer } from "./ScriptedViewer.js";

const same = (bytes, text) => assert.equal(bytes.toString("hex"), text);

function connectAs(
  t,
  { server_key },
  { username, password, iterations, ...inputs },
  outputs,
  more,
) {
  const texts = {
    salt: inputs.salt,
    srp: inputs.b,
    confirmation: inputs.server_random,
    recordKey: outputs.key,
    recordIv: outputs.iv,
  };
  return ScriptedViewer.connect(t, {
    user: username,
    password,
    iterations,
    privateKey: createPrivateKey({
      key: hex(server_key.private_pkcs8_der),
      format: "der",
      type: "pkcs8",
    }),
    secrets: Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, text && hex(text)]),
    ),
    ...more,
  });
}

for (const file of ["signin-type33.json", "signin-type33-plain.json"]) {
  vectorTest(`the Mac answers every sign-in in ${file} byte for byte`, file, async (vectors, t) => {
    for (const { inputs, outputs, wire } of vectors.cases) {
      const side = (name) =>
        Object.keys(wire)
          .filter((key) => key.startsWith(name))
          .map((key) => wire[key]);
      const viewer = await connectAs(t, vectors, inputs, outputs);
      viewer.send(join("RFB 003.889\n"), ...side("client").map(hex));
      same(viewer.received.subarray(17), side("server").join(""));
    }
  });
}

vectorTest(
  "another viewer's whole connection ends in a stream",
  "handshake.json",
  async (vectors, t) => {
    const [{ inputs, outputs }] = vectors.cases;
    const viewer = await connectAs(t, vectors, inputs, outputs, { lenient: true });
    for (const { from, wire } of outputs.steps) if (from === "client") viewer.send(hex(wire));
    assert.ok(
      viewer.received.includes(hex(outputs.steps.find(({ what }) => what === "record key").wire)),
    );
    const { width, height, strips } = viewer.mac.stream.format;
    assert.deepEqual([width, height, strips], [...outputs.canvas, outputs.tiles]);
  },
);

vectorTest("offers are read", "media-offer.json", ({ cases }) => {
  for (const { inputs, outputs } of cases) {
    const { audio, video, flags } = parseOffer(hex(outputs.message));
    assert.deepEqual(
      [flags, audio.ssrc, audio.wanted, video.ssrc, video.strips],
      [outputs.flags, inputs.audio_ssrc, inputs.sound, inputs.video_ssrc, inputs.tiles],
    );
    same(audio.viewerKey, inputs.audio_key_viewer_to_mac);
    same(video.macKey, inputs.video_key_mac_to_viewer);
  }
});

vectorTest("display requests are read", "display-configuration.json", ({ cases }) => {
  for (const { inputs, outputs } of cases) {
    const { name, ceiling, modes } = parseDisplayRequest(hex(outputs.message));
    const [mode] = outputs.decoded.modes;
    assert.deepEqual(
      [name, ceiling.width, modes[0].pixels.height, modes[0].points.width],
      [inputs.name, outputs.decoded.max_width, mode.pixel_height, mode.point_width],
    );
  }
});

vectorTest("lists of encodings are read", "encodings.json", ({ cases }) => {
  for (const { inputs, outputs } of cases.filter(({ inputs }) => inputs.encodings)) {
    assert.deepEqual(parseEncodings(hex(outputs.message)), inputs.encodings);
  }
});

vectorTest("records are sealed and opened", "records.json", ({ cases }) => {
  for (const { inputs, outputs, note } of cases) {
    const [key, iv] = [hex(outputs.key), hex(outputs.iv)];
    const [opener, sealer] = [new RecordOpener(key, iv), new RecordSealer(key, iv, 0)];
    same(messages.recordKeys(hex(inputs.wrap_key), key, iv), inputs.rekey_message);
    for (const { wire, message } of outputs.client_to_server)
      same(opener.open(hex(wire).subarray(2)), message);
    if (note.includes("not zero")) continue;
    for (const { wire, message } of outputs.server_to_client) same(sealer.seal(hex(message)), wire);
  }
});

vectorTest("wrapped pointer events are read", "input.json", ({ cases }) => {
  for (const { inputs, outputs } of cases.filter(
    ({ inputs }) => inputs.kind === "encrypted pointer",
  )) {
    const block = unwrapBlocks(hex(inputs.record_key), hex(outputs.messages[0]).subarray(2));
    const { buttons, x } = parseEventBlock(0, block);
    assert.deepEqual([buttons, x], [inputs.buttons, Math.min(inputs.x, inputs.picture[0] - 1)]);
  }
});

vectorTest("a viewer's clipboard text is read", "clipboard.json", ({ cases }) => {
  for (const { inputs, outputs } of cases.filter(({ inputs }) => inputs.text)) {
    assert.equal(itemOf(parseClipboard(hex(outputs.message))).text, inputs.text);
  }
});

vectorTest(
  "a cursor has its colours and its alpha in place",
  "cursor.json",
  ({ cases: [tiny] }) => {
    const [{ width, height, hotspot_x: hotX, hotspot_y: hotY, rgba }] = tiny.outputs.cursors;
    const theirs = hex(tiny.inputs.messages[0]);
    const ours = messages.cursor({
      id: theirs.readUInt32BE(16),
      width,
      height,
      hotX,
      hotY,
      rgba: hex(rgba),
    });
    const planes = (message) =>
      inflateSync(message.subarray(24), { finishFlush: constants.Z_SYNC_FLUSH }).filter(
        (_, at) => at >= 4 * width * height || at % 4 !== 3,
      );
    assert.deepEqual(
      [ours.subarray(0, 20), planes(ours)],
      [theirs.subarray(0, 20), planes(theirs)],
    );
  },
);

vectorTest("RTP is protected", "srtp.json", ({ cases }) => {
  for (const { inputs, outputs } of cases) {
    const protect = rtpProtector(hex(inputs.master_key_and_salt));
    for (const { rtp, srtp, sequence, rollover, header_length: split = 12 } of outputs.packets) {
      if (!rtp) continue;
      same(
        protect(hex(rtp).subarray(0, split), hex(rtp).subarray(split), rollover * 65536 + sequence),
        srtp,
      );
    }
  }
});

vectorTest("RTCP is protected, opened and refused", "srtcp.json", ({ cases }) => {
  for (const { inputs, outputs } of cases) {
    const cipher = rtcpCipher(hex(inputs.master_key_and_salt));
    for (const { rtcp, srtcp, index } of outputs.packets) {
      assert.equal(cipher.unprotect(hex(srtcp))?.toString("hex") ?? null, rtcp);
      if (rtcp) same(cipher.protect(hex(rtcp), index), srtcp);
    }
  }
});

vectorTest("feedback is told apart", "rtcp.json", ({ cases }) => {
  const kinds = cases.map(({ outputs }) => parseCompound(hex(outputs.packet)).at(-1).kind);
  assert.deepEqual(kinds, [
    "report",
    ...Array(4).fill("keyFrame"),
    ...Array(4).fill("other"),
    "report",
    "report",
  ]);
});

vectorTest("strips are packed with their order numbers", "hevc-depacketize.json", ({ cases }) => {
  for (const { inputs, outputs } of cases.filter(({ note }) => !note.includes("missing"))) {
    const firstFragment = inputs.payloads.find((payload) => payload.startsWith("62"));
    const size = firstFragment && firstFragment.length / 2 - 5;
    const payloads = packetizeHevc(outputs.nal_units.map(hex), outputs.donl, size);
    assert.deepEqual(
      payloads.map((payload) => payload.toString("hex")),
      inputs.payloads,
    );
  }
});
