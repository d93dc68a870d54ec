import assert from "node:assert/strict";
import { createSocket } from "node:dgram";
import test from "node:test";
import { LENIENT_ABOUT, VIOLATIONS } from "../../tools/practice-mac/violations.js";
import {
  counted16,
  counted32,
  hex,
  join,
  u16,
  u32,
  u8,
} from "../../tools/practice-mac/wire/bytes.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { waitFor } from "../support/waitFor.js";
import {
  display,
  encodings,
  hello,
  keyPress,
  offer,
  OPENING_LIST,
  pictureLoss,
  report,
  ScriptedViewer,
  SSRC,
  wrapped,
} from "./ScriptedViewer.js";

const VERSION = join("RFB 003.889\n");
const LETTER = keyPress(0x61);
const RATE_REPORT = join(hex("80cc0007"), u32(SSRC.video), "RCTL", Buffer.alloc(20));

/** For each violation, what a viewer does to earn it, and the faults that it needs. */
const MISTAKES = {
  unlistedSignIn: [(v) => v.send(VERSION, u8(2))],
  otherSignIn: [(v) => v.send(VERSION, u8(30))],
  badSignIn: [(v) => v.send(VERSION, u8(33), counted32("RSA2RSA2"))],
  forbiddenLoginChoice: [
    (v) => v.signIn().send(counted16(u16(1), u32(0), u8(1, 0), Buffer.alloc(64))),
    { loginChoice: "granted" },
  ],
  unknownMessage: [(v) => v.open().send(u8(0x7f))],
  unlistedCommand: [(v) => v.open().send(hex("170000040001000a")), { noGestures: true }],
  wrongLength: [(v) => v.open().send(LETTER.subarray(0, -1))],
  badRecord: [(v) => [v.open().socket.write(counted16(Buffer.alloc(32))), v.wait()]],
  sentInClear: [
    (v) => v.signIn().send(join(u8(0x1f, 0, 0, 0), u32(0, 0), counted32(hex("78da000000ffff")))),
  ],
  noStatusInHello: [(v) => v.open({ greeting: hello("b00000") })],
  layoutWithoutDisplayList: [(v) => v.open().send(encodings([1105]))],
  notRearmed: [(v) => [v.stream().mac.lock(), v.keepReporting(5)]],
  slowReader: [
    (v) => {
      v.stream().socket.peer.write = () => false;
      v.keepReporting(14);
    },
  ],
  largeRequestWhileShrinking: [
    (v) => v.stream().send(hex("030000000000ffffffff"), display(640, 480)),
  ],
  overlappingDisplayRequests: [(v) => v.open().send(display(640, 480), display(900, 700))],
  displayChangeDuringOffer: [(v) => v.open().askForPorts().send(offer(), display(900, 700))],
  badDisplayModes: [(v) => v.open().send(display(640, 480, { current: 1 }))],
  overCeiling: [(v) => v.open().send(display(6000, 600))],
  badScale: [(v) => v.open().send(display(1200, 900, { points: [800, 600] }))],
  oddSize: [(v) => v.open().send(display(801, 600))],
  overlappingOffers: [(v) => v.open().askForPorts().send(offer(), offer())],
  offerWithoutPorts: [(v) => v.open().send(offer())],
  noOffer: [(v) => v.open().askForPorts().wait(16_000).send(LETTER)],
  unusableOffer: [
    (v) =>
      v
        .open()
        .askForPorts()
        .send(offer({ withAudio: false })),
  ],
  littleEndianFlags: [(v) => v.stream({ flags: 0x05000000 })],
  stripsTooShort: [
    (v) =>
      v
        .open({ size: display(800, 140) })
        .askForPorts()
        .send(offer({ strips: 4 })),
  ],
  wrongUdpPort: [(v) => v.open().askForPorts(100).send(offer()).keepReporting(1)],
  noReportsOnFlow: [(v) => v.stream().keepReporting(5, ["video"])],
  clearRtcp: [(v) => v.stream().sendRtcp("video", report("video"), null)],
  wrongRtcpKey: [
    (v) => {
      v.open().askForPorts().send(offer());
      for (let count = 0; count < 3; count++)
        v.sendRtcp("video", report("video"), Buffer.alloc(46));
      v.wait(31_000);
    },
  ],
  wrongRtcpSsrc: [(v) => v.stream().sendRtcp("video", report("audio"))],
  bareKeyFrameRequest: [(v) => v.stream().sendRtcp("video", pictureLoss)],
  compoundRateReport: [(v) => v.stream().sendRtcp("video", join(report("video"), RATE_REPORT))],
  plainInput: [(v) => v.stream().send(hex("0401000000000061"))],
  wrongEventKey: [(v) => v.stream().send(wrapped("ff".padEnd(32, "0"), Buffer.alloc(16, 9)))],
  x11Alt: [(v) => v.stream().send(keyPress(0xffe9))],
  inputWhileWatching: [(v) => v.stream().send(LETTER), { watchOnly: true }],
  inputWithoutControlMode: [(v) => v.open({ mode: 0 }).send(LETTER)],
  magnifyOutsideGesture: [
    (v) => v.open().send(join(u8(0x17, 0), counted16(u16(2, 3), Buffer.alloc(28)))),
  ],
  badClipboard: [(v) => v.open().send(join(u8(0x1f, 0, 0, 0), u32(0, 9), counted32("not zlib")))],
  clipboardTooLarge: [(v) => v.open().send(join(u8(0x1f, 0, 0, 0), u32(0, 101 << 20, 9)))],
  closedWhileStreaming: [(v) => [v.stream().socket.end(), v.wait()]],
};

const namesOf = (mac) => mac.violations.map(({ name }) => name);

for (const [name, [misbehave, faults]] of Object.entries(MISTAKES)) {
  test(`${name} is recorded when the viewer ${VIOLATIONS[name]}`, async (t) => {
    for (const lenient of [false, true]) {
      const viewer = await ScriptedViewer.connect(t, {
        faults,
        lenient,
        animation: false,
        allow: [name],
      });
      misbehave(viewer);
      const isForgiven = lenient && LENIENT_ABOUT.includes(name);
      assert.deepEqual([...new Set(namesOf(viewer.mac))], isForgiven ? [] : [name]);
    }
  });
}

test("every violation has a case", () => {
  assert.deepEqual([...Object.keys(MISTAKES), "udpClosedEarly"], Object.keys(VIOLATIONS));
});

test("a viewer that leaves in order has its UDP port probed, and a refusal is udpClosedEarly", async (t) => {
  const viewer = (await ScriptedViewer.connect(t, { allow: ["udpClosedEarly"] })).stream();
  viewer.mac.udp.audio.probe = (bytes, destination, onRefused) => onRefused();
  viewer.send(encodings(OPENING_LIST)).socket.end();
  viewer.wait();
  assert.deepEqual(namesOf(viewer.mac), ["udpClosedEarly"]);
});

test("a probe hears a real refusal, and the Mac keeps its port afterwards", async (t) => {
  const neverFires = { now: () => 0, setTimeout: () => 0, clearTimeout() {} };
  const mac = await withPracticeMac(t, { clock: neverFires });
  const { audio } = mac.udp;
  const socket = createSocket("udp4");
  t.after(() => socket.close());
  await new Promise((resolve) => socket.bind(0, mac.host, resolve));
  // A socket connected elsewhere refuses datagrams while its port stays taken.
  await new Promise((resolve) => socket.connect(mac.udp.video.port, mac.host, resolve));
  await new Promise((resolve) => audio.probe(u8(0), socket.address(), resolve));
  audio.endProbe();
  const sender = createSocket("udp4");
  t.after(() => sender.close());
  sender.send(report("audio"), audio.port, mac.host);
  const stray = await waitFor(() => mac.udp.takeStrays()[0]);
  assert.equal(stray.at, "audio");
});
