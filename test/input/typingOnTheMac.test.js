import assert from "node:assert/strict";
import test from "node:test";
import { createAndroidSource } from "../../src/input/sources/android.js";
import { createIosSource } from "../../src/input/sources/ios.js";
import { chordsOf, keysOf, ofType, typingRig } from "../support/typingRig.js";

const LAYOUTS = ["us", "british", "german", "french"];
const key = (text, baseText = text, more) => ({ text, baseText, ...more });

/** The same presses must type the same text on every layout that the Mac may have. */
async function typesEverywhere(t, options, press, expected) {
  const rig = await typingRig(t, options);
  for (const layout of LAYOUTS) {
    rig.mac.desktop.setLayout(layout);
    press(rig.hands, rig);
    const entries = await rig.finish();
    const typed = ofType(entries, "text").map(({ text }) => text);
    assert.equal(typed.join(""), expected, layout);
    assert.deepEqual(chordsOf(entries), [], layout);
  }
}

/** With the Mac's own layout in charge, the presses type the text when that layout matches. */
async function typesByPosition(t, layout, press, expected) {
  const { mac, input, hands, finish } = await typingRig(t, { layout });
  input.configure({ keyboardMode: "mac" });
  press(hands);
  await finish();
  assert.equal(mac.desktop.text, expected);
}

test("K1 Command is released when focus goes, and the next comma is plain", async (t) => {
  const { mac, hands, finish } = await typingRig(t);
  hands.down("command").lose("command").send({ type: "focus", focused: false });
  assert.equal(keysOf(await finish()), "leftCommand↓ leftCommand↑");
  hands.wait(3000).send({ type: "focus", focused: true }).tap(",");
  assert.deepEqual(chordsOf(await finish()), []);
  assert.equal(mac.desktop.text, ",");
});

test("K2 Option-Delete takes one word, and a PC's modifiers are Command, Option and Control", async (t) => {
  const { mac, input, hands, finish } = await typingRig(t);
  hands.text("one two three").chord("option", "delete");
  input.tapModifier("option");
  hands.text("\b").chord("command", "c").chord("option", "left").chord("control", "c");
  const chords = ["option+delete", "option+delete", "command+c", "option+left", "control+c"];
  assert.deepEqual(chordsOf(await finish()), chords);
  assert.equal(mac.desktop.text, "one ");
});

test("K3 Option characters of a German Apple keyboard are not given Option twice", async (t) => {
  const press = (hands) =>
    hands
      .chord("option", 0x0f, key("@", "l"))
      .chord("option", 0x22, key("[", "5"))
      .chord("shift option", 0x24, key("\\", "7"))
      .tap(0x1c, key("z"));
  await typesEverywhere(t, {}, press, "@[\\z");
  await typesByPosition(t, "german", press, "@[\\z");
});

test("K4 AltGr on Android types what a German PC keyboard prints", async (t) => {
  function press(hands) {
    const feed = createAndroidSource((event) => hands.send(event));
    const raw = (action, keyCode, scanCode, metaState, text = "\0\0") => {
      const [unicode, baseUnicode] = [...text].map((char) => char.codePointAt(0));
      feed({
        kind: "key",
        t: hands.clock.now(),
        action,
        keyCode,
        scanCode,
        metaState,
        unicode,
        baseUnicode,
      });
    };
    raw(0, 58, 100, 0x22);
    for (const action of [0, 1]) raw(action, 45, 16, 0x22, "@q");
    for (const action of [0, 1]) raw(action, 69, 12, 0x22, "\\ß");
    raw(1, 58, 100, 0);
  }
  await typesEverywhere(t, { platform: "android" }, press, "@\\");
});

for (const layout of ["french", "us"]) {
  test(`K5 a French keyboard's shortcuts follow its labels on a Mac set to ${layout}`, async (t) => {
    const { mac, hands, finish } = await typingRig(t, { layout });
    hands.chord("command", 0x14, key("a")).chord("command", 0x1a, key("z"));
    hands.chord("shift", 0x1e, key("1", "&")).tap(0x1e, key("&"));
    assert.deepEqual(chordsOf(await finish()), ["command+a", "command+z"]);
    assert.equal(mac.desktop.text, "1&");
  });
}

test("K6 dead keys compose once, however the device reports them", async (t) => {
  const pressWith = (accentOf) => (hands) =>
    hands
      .tap(0x2e, key(accentOf("´"), "´"))
      .tap("e")
      .tap(0x35, key(accentOf("^"), "^"))
      .tap("space")
      .chord("option", 0x11, key(accentOf("~"), "n"))
      .tap("space");
  const [silent, spoken] = [pressWith(() => ""), pressWith((accent) => accent)];
  await typesEverywhere(t, {}, (hands) => spoken(silent(hands)), "é^~é^~");
  await typesByPosition(t, "german", silent, "é^~");
});

test("K7 the two ISO keys are not swapped, by label or by position", async (t) => {
  const british = (hands) => hands.tap(0x35, key("§")).tap(0x64, key("`"));
  const german = (hands) => hands.tap(0x64, key("<")).chord("shift", 0x64, key(">", "<"));
  await typesEverywhere(t, {}, (hands) => german(british(hands)), "§`<>");
  await typesByPosition(t, "british", british, "§`");
  await typesByPosition(t, "german", german, "<>");
});

test("K8 Caps Lock changes the very next letter and types nothing", async (t) => {
  const press = (hands) => hands.tap("capsLock").tap("a").tap("1").tap("capsLock").tap("a");
  await typesEverywhere(t, {}, press, "A1a");
  await typesByPosition(t, "us", press, "A1a");
});

test("K9 a key released after its Shift is typed once and does not stay down", async (t) => {
  const press = (hands) =>
    hands.down("shift").down("'", { text: '"' }).wait(40).up("shift").up("'").wait(2000);
  await typesEverywhere(t, {}, press, '"');
});

for (const platform of ["ios", "android"]) {
  test(`K10 a key held for 2 s on ${platform} repeats from one source, then stops`, async (t) => {
    const { mac, hands, finish } = await typingRig(t, { platform });
    function hold(name) {
      hands.down(name).wait(500);
      for (let held = 500; held < 2000; held += 50) {
        if (platform === "android") hands.down(name, { repeat: true });
        hands.wait(50);
      }
      hands.up(name).wait(2000);
    }
    hands.text("x".repeat(50));
    hold("left");
    hold("j");
    await finish();
    assert.match(mac.desktop.text, /^x+j{28,34}x{28,34}$/);
  });
}

test("K11 a command line arrives once and exactly, from either keyboard", async (t) => {
  const line = `ls --all "it's"\n`;
  const names = { " ": "space", "\n": "return", '"': "'" };
  const asTextSystemHasIt = { l: "L", '"': "“", "'": "’" };
  function press(hands) {
    for (const char of line) {
      const name = names[char] ?? char;
      if (char === '"') hands.down("shift");
      hands.down(name, { text: char }).wait(2);
      hands
        .send({ type: "text", text: asTextSystemHasIt[char] ?? char })
        .wait(40)
        .up(name);
      if (char === '"') hands.up("shift");
    }
    hands.wait(500);
    for (const char of line) hands.text(char);
  }
  await typesEverywhere(t, {}, press, line + line);
});

test("K12 Command-period and Android's Escape are each one plain Escape", async (t) => {
  const { mac, session, hands, finish } = await typingRig(t);
  const feed = createAndroidSource((event) => hands.send(event));
  hands.chord("command", ".");
  const escape = { kind: "key", t: 9000, keyCode: 111, scanCode: 1, metaState: 0, unicode: 0 };
  for (const action of [0, 1]) feed({ ...escape, action });
  const entries = await finish();
  assert.equal(keysOf(entries), "leftCommand↓ leftCommand↑ escape↓ escape↑ escape↓ escape↑");
  assert.deepEqual([mac.desktop.text, chordsOf(entries)], ["", []]);
  assert.equal(session.snapshot.state, "streaming");
});

test("K13 Command-W arrives, and the stand-ins hold the app switcher and open Spotlight", async (t) => {
  const { hands, finish } = await typingRig(t);
  createIosSource((event) => hands.send(event))({
    kind: "command",
    t: 0,
    input: "w",
    flags: 1 << 20,
  });
  assert.deepEqual(chordsOf(await finish()), ["command+w"]);
  hands.down("control").down("option").tap("tab").tap("tab").up("option").up("control");
  const switching = await finish();
  assert.deepEqual(chordsOf(switching), ["command+tab", "command+tab"]);
  assert.match(keysOf(switching), /leftCommand↓ tab↓ tab↑ tab↓ tab↑ leftCommand↑$/);
  hands.chord("control option", "space");
  assert.deepEqual(chordsOf(await finish()), ["command+space"]);
});

test("K14 composed text arrives whole at each commit, and nothing before it", async (t) => {
  const { mac, hands, finish } = await typingRig(t);
  const feed = createIosSource((event) => hands.send(event));
  const raw = (kind, text) => feed({ kind, text, t: hands.wait(100).clock.now() });
  for (const text of ["ㅎ", "하", "한"]) raw("compose", text);
  assert.deepEqual(await finish(), []);
  raw("finish");
  await finish();
  assert.equal(mac.desktop.text, "한");
  for (const text of ["n", "ni", "nih", "niha", "nihao"]) raw("compose", text);
  raw("commit", "你好");
  await finish();
  assert.equal(mac.desktop.text, "한你好");
});
