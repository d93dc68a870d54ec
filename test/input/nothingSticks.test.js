import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { Input } from "../../src/input/Input.js";
import { DEFAULT_MODIFIER_MAP, PC_KEYBOARD_MAP } from "../../src/input/options.js";
import { Session } from "../../src/session/Session.js";
import { FakeClock } from "../support/fakeClock.js";
import { FakeMacLink } from "../support/FakeMacLink.js";
import { Hands } from "../support/Hands.js";
import { charOfKeysym } from "../support/inputRig.js";

const VIEW = { width: 1200, height: 800 };
const TYPING_KEYS = ["a", "q", "v", "1", "tab", "left", "delete"];
const MODIFIER_KEYS = ["shift", "control", "option", "command", "rightShift", "rightCommand"];
const MODIFIER_CODES = [54, 55, 56, 57, 58, 59, 60, 61, 62];
const NAME_OF_CODE = { 48: "tab", 123: "left", 51: "delete" };

/** What a Mac would hold, given that a failing link swallows messages without a word. */
class ModelMac {
  held = new Set();
  buttons = 0;
  swallowing = false;
  /** Presses that the person has made and the Mac has yet to see, by key. */
  expected = new Map();
  strangers = [];

  expect(key) {
    this.expected.set(key, (this.expected.get(key) ?? 0) + 1);
  }

  sendKey({ down, keysym, keyCode }) {
    const id = keyCode ?? charOfKeysym(keysym);
    if (this.swallowing) return;
    if (down && !this.held.has(id) && !MODIFIER_CODES.includes(keyCode)) {
      const key = NAME_OF_CODE[keyCode] ?? charOfKeysym(keysym).toLowerCase();
      if (this.expected.get(key) > 0) this.expected.set(key, this.expected.get(key) - 1);
      else this.strangers.push(key);
    }
    this.held[down ? "add" : "delete"](id);
  }

  sendPointer({ buttons }) {
    if (!this.swallowing) this.buttons = buttons;
  }
}

async function startWorld(platform) {
  const clock = new FakeClock();
  const mac = new ModelMac();
  const world = { clock, mac, pastes: [] };
  const createLink = () => {
    world.link = new FakeMacLink({ clock });
    for (const method of ["sendKey", "sendPointer"]) world.link[method] = mac[method].bind(mac);
    return world.link;
  };
  const session = new Session({ createLink, clock });
  const beforePaste = () => new Promise((resolve) => world.pastes.push(resolve));
  const input = new Input({ mac: session, clock, platform, beforePaste });
  input.setView(VIEW);
  input.setDesktop(VIEW);
  session.on("live", (live) => {
    if (live) {
      mac.swallowing = false;
      mac.expected.clear();
    }
    input.setLive(live);
  });
  session.start({ host: "mac.local", port: 5900, credentials: {}, view: VIEW, decoders: {} });
  const streaming = () => session.snapshot.state === "streaming";
  assert.ok(await clock.run(1000, streaming));
  const phone = input.openRemote();
  const hands = new Hands(input, clock);
  return Object.assign(world, { session, input, phone, hands, streaming });
}

const anyKey = fc.constantFrom(...TYPING_KEYS, ...MODIFIER_KEYS, "capsLock");
const typingKey = fc.constantFrom(...TYPING_KEYS);
const sticky = fc.constantFrom("shift", "control", "option", "command");
const device = fc.constantFrom("input", "phone");
const place = fc.integer({ min: -50, max: 1300 });

/** Each action: how often it is drawn, its arguments, and what it does. */
const ACTIONS = {
  press: [10, [anyKey], ({ mac, hands }, key) => (mac.expect(key), hands.down(key))],
  release: [6, [anyKey], ({ hands }, key) => hands.up(key)],
  loseRelease: [2, [anyKey], ({ hands }, key) => hands.lose(key)],
  systemRepeat: [2, [typingKey], ({ hands }, key) => hands.down(key, { repeat: true })],
  barKey: [2, [device, typingKey], (w, by, key) => (w.mac.expect(key), w[by].tapKey(key))],
  barModifier: [3, [device, sticky], (world, by, name) => world[by].tapModifier(name)],
  point: [4, [place, place, fc.nat(7)], ({ hands }, ...args) => hands.point(...args)],
  swipe: [1, [place], ({ hands }, dy) => hands.swipe(0, dy, 3)],
  land: [3, [place, place], ({ hands }, x, y) => hands.land([x, y])],
  slide: [3, [place], ({ hands }, dx) => hands.slide([[dx / 10, 0]])],
  lift: [2, [], ({ hands }) => hands.lift(1)],
  loseFocus: [1, [], ({ hands }) => hands.send({ type: "focus", focused: false })],
  detach: [1, [], ({ hands }) => hands.send({ type: "keyboard", attached: false })],
  configure: [
    1,
    [fc.constantFrom(DEFAULT_MODIFIER_MAP, PC_KEYBOARD_MAP), fc.constantFrom("device", "mac")],
    ({ input }, modifierMap, keyboardMode) => input.configure({ modifierMap, keyboardMode }),
  ],
  finishPaste: [2, [], ({ pastes, clock }) => (pastes.shift()?.(), clock.run(0))],
  wait: [4, [fc.constantFrom(20, 600, 3000)], ({ clock }, ms) => clock.run(ms)],
  dropLink: [1, [], (world) => startOutage(world, () => world.link.fail("connectionLost"))],
  silenceLink: [1, [], (world) => startOutage(world, () => world.link.goSilent())],
  background: [1, [], ({ session }) => (session.suspend(), session.resume())],
};

function startOutage({ mac, streaming }, breakLink) {
  if (!streaming()) return;
  mac.swallowing = true;
  breakLink();
}

const actions = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight, args]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...args),
  })),
);

/** The ways in which a stretch of use comes to an end. */
const ENDINGS = {
  "focus is lost": ({ hands, phone }) => {
    hands.send({ type: "focus", focused: false });
    phone.close();
  },
  "the session ends": ({ session }) => session.end(),
  "the person lets go": ({ hands, input, phone }) => {
    for (const key of [...TYPING_KEYS, ...MODIFIER_KEYS]) hands.up(key);
    if (hands.mods.includes("capsLock")) hands.tap("capsLock");
    hands.lift().point(0, 0);
    for (const [name, state] of Object.entries(input.modifiers)) {
      if (state === "locked") input.tapModifier(name);
    }
    phone.close();
  },
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`after random input and outages, the Mac holds nothing once ${ending}`, async () => {
    const platforms = fc.constantFrom("ios", "android");
    const scripts = fc.array(actions, { maxLength: 60, size: "max" });
    const property = fc.asyncProperty(platforms, scripts, async (platform, script) => {
      const world = await startWorld(platform);
      const { clock, mac, pastes, streaming } = world;
      for (const [name, ...args] of script) await ACTIONS[name][2](world, ...args);
      assert.ok(await clock.run(60_000, () => streaming() && !mac.swallowing), "no reconnect");

      end(world);
      while (pastes.length > 0) await ACTIONS.finishPaste[2](world);
      assert.deepEqual([[...mac.held], mac.buttons], [[], 0], "still held");
      assert.deepEqual(mac.strangers, [], "never pressed, or replayed after an outage");
    });
    await fc.assert(property, { seed: 2027, numRuns: 200 });
  });
}
