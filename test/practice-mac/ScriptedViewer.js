import { constants, createPublicKey, publicEncrypt, randomBytes } from "node:crypto";
import { deflateSync } from "node:zlib";
import { serialize } from "@plist/binary.serialize";
import { rtcpCipher } from "../../tools/practice-mac/media/srtp.js";
import {
  counted16,
  counted32,
  f64,
  hex,
  i32,
  join,
  u16,
  u32,
  u8,
} from "../../tools/practice-mac/wire/bytes.js";
import { writeFields } from "../../tools/practice-mac/wire/protobuf.js";
import { RecordSealer, wrapBlocks } from "../../tools/practice-mac/wire/records.js";
import { FakeClock } from "../support/fakeClock.js";
import { MemoryNetwork } from "../support/MemoryNetwork.js";
import { withPracticeMac } from "../support/practiceMac.js";

const SECRETS = { recordKey: Buffer.alloc(16, 1), recordIv: Buffer.alloc(16, 2) };
const KEYS = { audio: Buffer.alloc(46, 3), video: Buffer.alloc(46, 4) };
export const SSRC = { audio: 11, video: 22 };
export const OPENING_LIST = [16, 1104, 1101, 1105, 1109];
export const PAIR = hex("03000000000000010001 09000001000f42400000000000010001");

export const encodings = (list) => join(u8(2, 0), u16(list.length), i32(...list));
export const hello = (map = "b0000c") =>
  join(u8(0x21, 0), counted16(Buffer.alloc(30), hex(map.padEnd(64, "0"))));
export const wrapped = (block, key = SECRETS.recordKey) =>
  join(u8(0x10, 0), wrapBlocks(key, hex(block)));
export const keyPress = (keysym) => wrapped(`ff01${u32(keysym).toString("hex")}`.padEnd(32, "0"));
export const report = (flow) => join(hex("80c90001"), u32(SSRC[flow]));
export const pictureLoss = join(hex("81ce0002"), u32(SSRC.video, 0));

export function display(width, height, { points = [width, height], current = 0 } = {}) {
  const mode = join(u32(width, height, ...points), f64(60), u32(0));
  const descriptor = join(
    u16(184),
    Buffer.alloc(136),
    u32(5120, 5120),
    u16(current, 0),
    u32(7),
    u16(1),
    mode,
  );
  return join(u8(0x1d, 0), counted16(u16(1, 1), u32(0), descriptor));
}

export function offer({ flags = 5, strips = 1, codec = 100, formats = 63, withAudio = true } = {}) {
  const list = (blob) =>
    Buffer.from(
      serialize({
        avcMediaStreamNegotiatorMediaBlob: new Uint8Array(deflateSync(writeFields(blob))).buffer,
        avcMediaStreamOptionRemoteEndpointInfo: new ArrayBuffer(1),
        avcMediaStreamNegotiatorMode: 7,
        avcMediaStreamOptionCallID: "CALL",
      }),
    );
  const audio = withAudio ? list({ 3: { 1: SSRC.audio, 4: 24191 } }) : Buffer.alloc(0);
  const video = list({ 5: { 1: SSRC.video, 3: { 1: codec }, 6: strips, 8: formats } });
  const head = join(u16(3), u32(flags), u16(audio.length, video.length, 0), Buffer.alloc(20));
  const keys = (flow) => join(KEYS[flow], randomBytes(46));
  return join(u8(0x1c, 0), counted16(head, keys("audio"), audio, keys("video"), video));
}

/** A viewer that sends exactly what a test tells it to, right or wrong, on virtual time. */
export class ScriptedViewer {
  #sealer = null;
  #reportIndex = 0;
  #udp = {};
  closed = false;
  received = Buffer.alloc(0);
  datagrams = { audio: [], video: [] };

  /** Connects to a new Mac whose violations are left for the test to judge. */
  static async connect(t, options) {
    const clock = new FakeClock();
    const network = new MemoryNetwork(clock);
    const { net, dgram } = network;
    const mac = await withPracticeMac(t, {
      host: "127.0.0.2",
      clock,
      net,
      dgram,
      secrets: SECRETS,
      ...options,
    });
    return new ScriptedViewer(mac, network);
  }

  constructor(mac, network) {
    Object.assign(this, { mac, network });
    this.socket = network.net.connect({ host: mac.host, port: mac.port });
    this.socket.on("data", (bytes) => (this.received = join(this.received, bytes)));
    this.socket.on("close", () => (this.closed = true));
    this.wait();
  }

  wait(ms = 5) {
    this.mac.clock.advance(ms);
    return this;
  }

  /** Each message goes in a record of its own once records have begun. */
  send(...messages) {
    for (const message of messages) this.socket.write(this.#sealer?.seal(message) ?? message);
    return this.wait();
  }

  signIn(password = this.mac.password) {
    const key = randomBytes(16);
    const credentials = Buffer.alloc(128);
    credentials.write(this.mac.user);
    credentials.write(password, 64);
    const hostKey = createPublicKey({ key: this.mac.identity.der, format: "der", type: "spki" });
    const sealedKey = publicEncrypt({ key: hostKey, padding: constants.RSA_PKCS1_PADDING }, key);
    return this.send(
      join("RFB 003.889\n", hex("210000000a01005253413100000000")),
      counted32(hex("0100525341310001"), wrapBlocks(key, credentials), u8(0, 1), sealedKey),
      u8(0xc1),
    );
  }

  /** Goes as far as records and a settled display. */
  open({ greeting = hello(), mode = 1, size = display(800, 600) } = {}) {
    this.signIn().send(greeting, u8(0x0a, 0, 0, mode), hex("120000010001000100000001"));
    this.send(size, encodings(OPENING_LIST), hex("1200000200010000"));
    this.#sealer = new RecordSealer(SECRETS.recordKey, SECRETS.recordIv);
    return this.send(PAIR);
  }

  askForPorts(shift = 0) {
    for (const flow of ["audio", "video"]) {
      this.#udp[flow] = this.network.dgram.createSocket().bind(this.mac.udp[flow].port + shift);
      this.#udp[flow].on("message", (bytes) => this.datagrams[flow].push(bytes));
    }
    return this.send(encodings([1010, ...OPENING_LIST])).send(PAIR);
  }

  stream(wishes) {
    return this.open().askForPorts().send(offer(wishes)).keepReporting(1);
  }

  sendRtcp(flow, packet, key = KEYS[flow]) {
    const bytes = key ? rtcpCipher(key).protect(packet, this.#reportIndex++) : packet;
    this.#udp[flow].send(bytes, this.mac.udp[flow].port, this.mac.host);
    return this.wait();
  }

  keepReporting(seconds, flows = ["audio", "video"]) {
    for (let second = 0; second < seconds; second++) {
      if (second > 0) this.wait(1000);
      for (const flow of flows) this.sendRtcp(flow, report(flow));
    }
    return this;
  }

  /** The sequence numbers of the video packets that have arrived, counted from the lowest. */
  get videoOrder() {
    const packets = this.datagrams.video.filter((bytes) => bytes[0] === 0x90);
    const numbers = packets.map((bytes) => bytes.readUInt16BE(2));
    return numbers.map((number) => number - Math.min(...numbers));
  }
}
