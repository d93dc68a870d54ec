import assert from "node:assert/strict";
import { Displays } from "../../tools/practice-mac/Displays.js";
import { SILENCE } from "../../tools/practice-mac/media/AudioSender.js";
import { hex } from "../../tools/practice-mac/wire/bytes.js";
import { parseEventBlock } from "../../tools/practice-mac/wire/inputEvents.js";
import * as messages from "../../tools/practice-mac/wire/macMessages.js";
import {
  buildArchive,
  flavoursOf,
  itemOf,
  parseClipboard,
} from "../../tools/practice-mac/wire/pasteboard.js";
import { readFields } from "../../tools/practice-mac/wire/protobuf.js";
import { vectorTest } from "../support/vectors.js";

const same = (bytes, text) => assert.equal(bytes.toString("hex"), text);
/** The body of a one-rectangle update, after its 16-bit length. */
const bodyOf = (update) => update.subarray(18);

vectorTest(
  "ServerInit matches a real Mac's",
  "real-mac/server-init.json",
  ({ cases: [, init] }) => {
    same(messages.serverInit(init.expected), init.bytes);
  },
);

vectorTest("layouts match a real Mac's", "real-mac/display-layout.json", ({ cases }) => {
  const mac = { clock: { now: () => 0 }, desktop: { setDisplay() {} } };
  const virtual = new Displays(mac, []);
  virtual.apply({ id: 141, width: 1396, height: 905, scale: 2 });
  const monitors = new Displays(mac, [
    { id: 1, width: 1280, height: 800, scale: 1 },
    { id: 4, width: 1600, height: 900, scale: 2 },
  ]);
  [virtual, monitors].forEach((displays, at) => {
    const layout = { ...displays.describe("console"), state: cases[at].expected.flags };
    same(bodyOf(messages.layout(layout)), cases[at].bytes);
  });
});

vectorTest("metadata matches a real Mac's", "real-mac/status-rectangles.json", ({ cases }) => {
  same(bodyOf(messages.vendorKeysyms(cases[0].expected.keysyms)), cases[0].bytes);
  same(bodyOf(messages.keyboardState(false, cases[1].expected.input_source)), cases[1].bytes);
  same(bodyOf(messages.device(cases[2].expected.model)), cases[2].bytes);
});

vectorTest(
  "ports and answers are framed as a real Mac's",
  "real-mac/media-messages.json",
  ({ cases }) => {
    same(bodyOf(messages.ports(5900, 5901)), cases[0].bytes);
    const lists = bodyOf(hex(cases[1].bytes)).subarray(18);
    const split = cases[1].expected.audio_length;
    same(messages.answer(lists.subarray(0, split), lists.subarray(split)), cases[1].bytes);
  },
);

vectorTest(
  "copied text is archived as by a real Mac",
  "real-mac/clipboard.json",
  ({ cases: [real] }) => {
    const item = { kind: "text", text: real.expected.text };
    same(buildArchive(flavoursOf(item)), real.expected.archive);
    assert.deepEqual(itemOf(parseClipboard(hex(real.bytes))), item);
  },
);

vectorTest("silence is a real Mac's", "real-mac/audio.json", ({ cases }) =>
  same(SILENCE, cases[0].bytes),
);

vectorTest("input from Apple's viewer is read", "real-mac/input-blocks.json", ({ cases }) => {
  const [click, key] = cases.map(({ bytes }, at) => parseEventBlock(3 * at, hex(bytes)));
  const { buttons, x, y, microseconds_since_last: microseconds } = cases[0].expected;
  assert.deepEqual(click, { kind: "pointer", buttons, x, y, microseconds, clicks: 0 });
  assert.deepEqual([key.down, key.keysym, key.keyCode], [true, 99, 8]);
});

vectorTest("offers made by macOS are read", "real-mac/offer-blobs.json", ({ cases }) => {
  const ssrcs = cases.map(
    ({ bytes }, at) => readFields(readFields(hex(bytes))[3 + 2 * at][0])[1][0],
  );
  assert.deepEqual(
    ssrcs,
    cases.map(({ expected }) => expected.ssrc),
  );
});
