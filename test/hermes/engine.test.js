import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { concat, u16, u32 } from "../../src/utils/bytes.js";
import { parameterPayload, sliceUnit, unitPayloads } from "../support/rtpSender.js";
import { fromHex, toHex, VECTORS_DIR, vectorTest } from "../support/vectors.js";
import { sizedRectangle } from "../support/wire.js";
import runControl from "./controlPath.js";
import replay, { checksum } from "./packetPath.js";
import { hermesIsMissing, runOnHermes } from "./runOnHermes.js";

const script = (name) => path.join(import.meta.dirname, name);

for (const [codec, type, format] of [
  ["hevc", 100, { width: 128, height: 64, chroma: "444" }],
  ["h264", 123, { width: 128, height: 72, chroma: "420" }],
]) {
  const title = `${codec} packets are reordered, lost and wrapped on Hermes as they are on Node`;
  test(title, { skip: hermesIsMissing }, async () => {
    let sequence = 65_525;
    const isKey = (n) => n % 10 === 0;
    const units = Array.from({ length: 13 }, (_, n) => sliceUnit(codec, isKey(n), 3000, n));
    const batches = units.map((unit, n) => {
      const payloads = [
        ...(isKey(n) ? [parameterPayload(codec)] : []),
        ...unitPayloads(codec, unit),
      ];
      return payloads.map((payload, at) => {
        const marker = at === payloads.length - 1 ? 0x80 : 0;
        const ids = [...u16(sequence++), ...u32(400 * n - 2000), ...u32(0xf0e0d0c0)];
        return toHex(concat([0x80, marker | type], ids, payload, new Uint8Array(10)));
      });
    });
    batches[3].reverse().push(batches[2][0]);
    batches[5].pop();

    const result = await runOnHermes(script("packetPath.js"), { codec, batches });
    assert.deepEqual(result.pictures, units.filter((_, n) => n < 5 || n >= 10).map(checksum));
    assert.deepEqual([result.format, result.lost, result.keyFrameRequests], [format, 1, 1]);
    assert.deepEqual(result, replay({ codec, batches }));
  });
}

vectorTest(
  "SRP on Hermes gives the vectors' proofs",
  "signin-type33.json",
  async ({ cases }, t) => {
    if (hermesIsMissing) return t.skip(hermesIsMissing);
    const [{ inputs, outputs }] = cases;
    const srp = {
      digests: {},
      stretched: outputs.pbkdf2,
      salt: inputs.salt,
      a: inputs.a,
      B: outputs.B,
    };
    await runControl({ srp }, (hex) => (srp.digests[hex] = hash("sha512", fromHex(hex))));
    const { A, M1, M2 } = outputs;
    assert.deepEqual(await runOnHermes(script("controlPath.js"), { srp }), { A, M1, M2 });
  },
);

vectorTest(
  "a real Mac's messages are read on Hermes",
  "real-mac/media-messages.json",
  async ({ cases }, t) => {
    if (hermesIsMissing) return t.skip(hermesIsMissing);
    const [ports, answer] = cases;
    const layouts = JSON.parse(
      readFileSync(path.join(VECTORS_DIR, "real-mac/display-layout.json")),
    ).cases;
    const messages = toHex(
      concat(
        sizedRectangle(1010, fromHex(ports.bytes)),
        fromHex(answer.bytes),
        ...layouts.map(({ bytes }) => sizedRectangle(1105, fromHex(bytes))),
      ),
    );
    const notices = await runOnHermes(script("controlPath.js"), { messages });
    assert.deepEqual(
      notices.map(({ type }) => type),
      ["ports", "answer", "layout", "layout"],
    );
    assert.equal(JSON.stringify(notices), JSON.stringify(await runControl({ messages })));
  },
);
