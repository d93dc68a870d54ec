import assert from "node:assert/strict";
import test from "node:test";
import { KEYS } from "../../src/input/keyboard/keyTable.js";
import { compose, LAYOUTS } from "../../tools/practice-mac/desktop/layouts.js";
import { chordsOf, ofType, typingRig } from "../support/typingRig.js";

const NAMES = Object.keys(LAYOUTS);
const LAYERS = ["", "shift", "option", "shift option"];
const USAGE_OF_KEY_CODE = new Map(
  [...KEYS].filter(([usage, { char }]) => char && usage < 0x39).map(([u, key]) => [key.keyCode, u]),
)
  .set(10, 0x35)
  .set(50, 0x64);

/** What the tablet's key gives under these modifiers. */
const strokeOf = (tablet, keyCode, held) =>
  LAYOUTS[tablet].press(keyCode, held.includes("shift"), held.includes("option"));

/** Android says that a key is dead. iPadOS does not, and may or may not give its accent. */
const REPORTS = {
  android: ({ text, isDead }) => ({ text, dead: isDead }),
  "iPadOS with accents": ({ text }) => ({ text }),
  "iPadOS without": ({ text, isDead }) => ({ text: isDead ? "" : text }),
};

function tap(hands, tablet, keyCode, held = "", report = REPORTS.android) {
  const stroke = strokeOf(tablet, keyCode, held);
  const key = [USAGE_OF_KEY_CODE.get(keyCode), { baseText: stroke.name, ...report(stroke) }];
  return held ? hands.chord(held, ...key) : hands.tap(...key);
}

const labelled = (layout, label) =>
  [...USAGE_OF_KEY_CODE.keys()].find((keyCode) => strokeOf(layout, keyCode, "").name === label);

const typedIn = (entries) =>
  ofType(entries, "text")
    .map(({ text }) => text)
    .join("");

/** One connection, on which `check(rig, tablet, mac)` runs for every pair of layouts. */
async function onEveryPair(t, { secureInput = false }, check) {
  const rig = await typingRig(t);
  const { desktop } = rig.mac;
  desktop.setSecureInput(secureInput);
  for (const mac of NAMES) {
    const told = new Promise((resolve) =>
      rig.session.on("keyboard", ({ layoutName }) => layoutName === LAYOUTS[mac].name && resolve()),
    );
    desktop.setLayout(mac);
    await told;
    for (const tablet of NAMES) await check(rig, tablet, mac);
  }
}

for (const [name, report] of Object.entries(REPORTS)) {
  test(`every character and accent arrives whatever the two layouts, from ${name}`, (t) =>
    onEveryPair(t, {}, async ({ hands, finish }, tablet, mac) => {
      // How a key is reported has no bearing on the Mac's side.
      if (name !== "android" && mac !== "british") return;
      let expected = "";
      for (const keyCode of USAGE_OF_KEY_CODE.keys()) {
        for (const held of LAYERS) {
          const { text, name: label, isDead } = strokeOf(tablet, keyCode, held);
          // Option that leaves a key as it is makes a shortcut.
          if (!text || (held.includes("option") && text === label)) continue;
          // Nothing tells that this one French key is dead.
          if (isDead && held === "shift option" && name !== "android") continue;
          tap(hands, tablet, keyCode, held, report);
          if (isDead) tap(hands, tablet, labelled(tablet, "a"));
          expected += isDead ? compose(text, "a") : text;
        }
      }
      assert.equal(typedIn(await finish()), expected, `${tablet} on ${mac}`);
    }));
}

test("Command with a digit key is that digit's key, so only Shift takes a screenshot", (t) =>
  onEveryPair(t, {}, async ({ hands, finish }, tablet, mac) => {
    tap(hands, tablet, 20, "command");
    tap(hands, tablet, 20, "command shift");
    tap(hands, tablet, 21, "control option shift");
    const [three, four] = [20, 21].map((keyCode) => strokeOf(mac, keyCode, "").name);
    const expected = [`command+${three}`, `shift+command+${three}`, `shift+command+${four}`];
    assert.deepEqual(chordsOf(await finish()), expected, `${tablet} on ${mac}`);
  }));

test("a shortcut with Shift or Option keeps its label wherever the Mac has such a key", (t) =>
  onEveryPair(t, {}, async ({ hands, finish }, tablet, mac) => {
    const expected = [];
    for (const label of "aqzym,-") {
      for (const held of ["shift command", "control option"]) {
        // Control-Option-M and -Q are stand-ins.
        if (held === "control option" && "mq".includes(label)) continue;
        tap(hands, tablet, labelled(tablet, label), held);
        expected.push([...held.split(" "), label].join("+"));
      }
    }
    assert.deepEqual(chordsOf(await finish()), expected, `${tablet} on ${mac}`);
  }));

test("where the Mac has no such key, Shift makes a shortcut of the upper symbol", (t) =>
  onEveryPair(t, {}, async ({ hands, input, finish }, tablet, mac) => {
    if (tablet !== "us") return;
    tap(hands, tablet, labelled(tablet, "/"), "command shift");
    hands.chord("command shift", 0x38, { text: "/", baseText: "/" });
    input.tapShortcut({ keys: ["/"], modifiers: ["command", "shift"] });
    const questionMark = `shift+command+${LAYOUTS[mac].find("?").name}`;
    assert.deepEqual(chordsOf(await finish()), Array(3).fill(questionMark), mac);
  }));

test("a Russian keyboard's shortcuts follow its Latin labels", (t) =>
  onEveryPair(t, {}, async ({ hands, finish }, tablet, mac) => {
    if (tablet !== "us") return;
    hands.chord("command", 0x04, { text: "ф", baseText: "ф" });
    hands.chord("command shift", 0x1d, { text: "Я", baseText: "я" });
    assert.deepEqual(chordsOf(await finish()), ["command+a", "shift+command+z"], mac);
  }));

test("a password field takes accents and symbols from either keyboard, on any layout", (t) =>
  onEveryPair(t, { secureInput: true }, async ({ hands, finish }, tablet, mac) => {
    const password = "zÜé€@ßñç£§àôÅ´";
    const find = (wanted) =>
      LAYERS.flatMap((held) => [...USAGE_OF_KEY_CODE.keys()].map((code) => [code, held])).find(
        (key) => wanted(strokeOf(tablet, ...key)),
      );
    let expected = password;
    hands.text(password);
    for (const char of password) {
      const key = find(({ text, isDead }) => text === char && !isDead);
      if (!key) continue;
      tap(hands, tablet, ...key);
      expected += char;
    }
    tap(hands, tablet, ...find(({ text, isDead }) => text === "¨" && isDead));
    hands.tap("capsLock").tap("o").tap("capsLock");
    assert.equal(typedIn(await finish()), `${expected}Ö`, `${tablet} on ${mac}`);
  }));
