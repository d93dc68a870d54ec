import assert from "node:assert/strict";
import test from "node:test";
import { checkFromPhone } from "../../src/protocol/companion/messages.js";
import { join, u16, u32, u8 } from "../../tools/practice-mac/wire/bytes.js";
import { answer } from "../../tools/practice-mac/wire/macMessages.js";
import { noticesIn } from "../support/wire.js";
import { runCase, TARGETS } from "./runCase.js";

const CASES = { srtp: 50, session: 20 };
const USUAL_CASES = 200;

for (const name of Object.keys(TARGETS)) {
  test(`damaged input is accepted or clearly refused: ${name}`, async () => {
    assert.equal(await runCase(name, 0), "accepted", "The undamaged input must be valid");
    for (let seed = 1; seed <= (CASES[name] ?? USUAL_CASES); seed++) {
      await assert.doesNotReject(runCase(name, seed), `seed ${seed}`);
    }
  });
}

test("a companion message whose type is not text is refused", () => {
  for (const message of [null, { type: { toString: null } }, { type: ["focus"], focused: true }]) {
    assert.throws(() => checkFromPhone(message), { code: "malformed" });
  }
});

test("a property list cannot have one value copied over and over", async (t) => {
  const value = join(u8(0x4f, 0x11), u16(1000), Buffer.alloc(1000));
  const [TOP, KEY, VALUE] = [0, 1, 2];
  const containers = [
    join(u8(0xaf, 0x11), u16(1000), Buffer.alloc(1000, VALUE)),
    join(u8(0xdf, 0x11), u16(1000), Buffer.alloc(1000, KEY), Buffer.alloc(1000, VALUE)),
    u8(0xd2, KEY, KEY, VALUE, TOP),
  ];
  const copies = t.mock.method(ArrayBuffer.prototype, "slice");
  for (const container of containers) {
    const objects = join("bplist00", u8(0x51), "k", value, container);
    const offsets = u16(10 + value.length, 8, 10);
    const trailer = join(Buffer.alloc(6), u8(2, 1), u32(0, 3, 0, TOP, 0, objects.length));
    const message = answer(u8(), join(objects, offsets, trailer));
    await assert.rejects(noticesIn(message), { code: "malformed" });
  }
  assert.equal(copies.mock.callCount(), 0);
});

test("odd markers in a property list are refused, and nothing is logged", async (t) => {
  const logged = t.mock.method(console, "error", () => {});
  const dictionary = u8(0xd1, 1, 2);
  const key = join(u8(0x51), "k");
  for (const [top, value] of [
    [dictionary, join(u8(0x30), Buffer.alloc(8))],
    [dictionary, u8(0x4f, 0x20, 0)],
    [dictionary, u8(0x5f, 0x20, 0)],
    [dictionary, u8(0x6f, 0x20, 0)],
    [u8(0xdf, 0x20, 1, 1, 2), u8(0x09)],
  ]) {
    const objects = join("bplist00", top, key, value);
    const offsets = u8(8, 8 + top.length, 10 + top.length);
    const trailer = join(Buffer.alloc(6), u8(1, 1), u32(0, 3, 0, 0, 0, objects.length));
    const message = answer(u8(), join(objects, offsets, trailer));
    await assert.rejects(noticesIn(message), { code: "malformed" });
  }
  assert.equal(logged.mock.callCount(), 0);
});
