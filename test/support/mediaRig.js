import crypto from "node:crypto";
import { EventEmitter } from "node:events";
import { MediaStreams } from "../../src/protocol/media/MediaStreams.js";
import { Srtcp } from "../../src/protocol/media/Srtcp.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { atOnce, FakeClock } from "./fakeClock.js";
import { FakeAudioSink, FakeVideoSink } from "./fakeSinks.js";
import { ownBuffer } from "./MemoryNetwork.js";
import { parameterPayload, RtpSender, sliceUnit, unitPayloads } from "./rtpSender.js";

export const FRAME_MS = 1000 / 60;
export const SILENCE = Buffer.from("00683400", "hex");
export const ENDPOINTS = { local: "10.0.0.2", peer: "10.0.0.1", audioPort: 5900, videoPort: 5901 };

/** A `dgram` whose sockets are fed by hand: `sockets.get(port).receive(bytes)`. */
export function handFedDgram(onSend = () => {}) {
  const sockets = new Map();
  const createSocket = () => {
    const socket = new EventEmitter();
    return Object.assign(socket, {
      bind: (port) => sockets.set((socket.port = port), socket),
      receive: (bytes) => socket.emit("message", ownBuffer(bytes)),
      connect() {},
      remoteAddress() {},
      setRecvBufferSize() {},
      getRecvBufferSize: () => 2 ** 23,
      send: (bytes) => onSend(socket.port, bytes),
      close: () => sockets.delete(socket.port),
    });
  };
  return { sockets, createSocket };
}

/** MediaStreams on virtual time with fake sinks, and the means to play the Mac packet by packet. */
export class MediaRig {
  clock = new FakeClock();
  videoSinks = [];
  audioSinks = [];
  events = [];
  /** What the client sent, decrypted: `{ flow, bytes, at }`. */
  sent = [];
  /** While false, the Mac's sound does not get through. */
  soundFlows = true;
  #offers = 0;
  #pictures = 0;
  #soundDueAt = 0;

  constructor({ codec = "hevc", sink, port, accepts = () => true, sender, ending } = {}) {
    Object.assign(this, { codec, accepts, ending });
    this.dgram = handFedDgram((portNumber, sealed) => {
      const flow = portNumber === ENDPOINTS.audioPort ? "audio" : "video";
      const bytes = Buffer.from(this.#reports[flow].unprotect(sealed));
      this.sent.push({ flow, bytes, at: this.clock.now() });
    });
    const keep = (list, item) => list[list.push(item) - 1];
    this.port = createNodePort({
      clock: this.clock,
      dgram: this.dgram,
      afterReads: atOnce,
      openVideo: (config) => keep(this.videoSinks, new FakeVideoSink(this.clock, config, sink)),
      openAudio: (config) => keep(this.audioSinks, new FakeAudioSink(this.clock, config)),
      ...port,
    });
    this.media = new MediaStreams({ port: this.port, clock: this.clock });
    for (const name of ["alive", "sink", "frame", "audio", "failed"]) {
      this.media.on(name, (payload) => this.events.push({ name, payload, at: this.clock.now() }));
    }
    this.offer(sender);
  }

  #reports;
  #senderReports;

  /** Starts a stream under new keys. */
  offer(sender) {
    const seed = 4 * this.#offers++;
    const key = (n) => new Uint8Array(sliceUnit("hevc", false, 46, seed + n));
    const audio = { sendKey: key(0), receiveKey: key(1), ssrc: 0xa0000001 };
    const video = { sendKey: key(2), receiveKey: key(3), ssrc: 0xb0000002 };
    this.videoKey = video.receiveKey;
    const payloadType = this.codec === "hevc" ? 100 : 123;
    this.video = new RtpSender(video.receiveKey, { payloadType, ...sender });
    this.audio = new RtpSender(audio.receiveKey, { ssrc: 77, payloadType: 101 });
    this.#senderReports = new Srtcp(crypto, video.receiveKey);
    this.#reports = {
      audio: new Srtcp(crypto, audio.sendKey),
      video: new Srtcp(crypto, video.sendKey),
    };
    this.media.open(ENDPOINTS);
    this.media.start({ codec: this.codec, audio, video, accepts: this.accepts });
  }

  /** Encodes the next picture. `bytes` is what the decoder must get. */
  encode({ isKey = false, size = 3000, sets, unit } = {}) {
    const slice = unit ?? sliceUnit(this.codec, isKey, size, ++this.#pictures);
    const payloads = unitPayloads(this.codec, slice);
    if (isKey) payloads.unshift(parameterPayload(this.codec, sets));
    this.timestamp = Math.max((this.timestamp ?? -1) + 1, Math.round(this.clock.now() * 24));
    // Timestamps wrap a second into every test.
    const packets = this.video.picture(payloads, this.timestamp + 2 ** 32 - 24_000, this.ending);
    return { packets, bytes: new Uint8Array(Buffer.concat([Buffer.of(0, 0, 0, 1), slice])) };
  }

  deliver(packets, port = ENDPOINTS.videoPort) {
    for (const packet of packets) this.dgram.sockets.get(port)?.receive(packet);
  }

  /** Sends the next picture whole, and lets one frame's time pass. */
  show(options) {
    const picture = this.encode(options);
    this.deliver(picture.packets);
    this.wait(FRAME_MS);
    return picture.bytes;
  }

  senderReport(packetCount = this.video.count) {
    const report = Buffer.alloc(28);
    report.writeUInt32BE(0x80c80006);
    report.writeUInt32BE(this.video.ssrc, 4);
    report.writeUInt32BE(packetCount, 20);
    return this.#senderReports.protect(report);
  }

  /** Lets time pass, with a packet of sound every 10 ms. */
  wait(ms) {
    const end = this.clock.now() + ms;
    for (; this.#soundDueAt <= end; this.#soundDueAt += 10) {
      this.clock.advance(Math.max(0, this.#soundDueAt - this.clock.now()));
      const packet = this.audio.packet(SILENCE);
      if (this.soundFlows) this.deliver([packet], ENDPOINTS.audioPort);
    }
    this.clock.advance(end - this.clock.now());
  }

  get pictures() {
    return this.videoSinks.flatMap((sink) => sink.pictures);
  }

  get decoded() {
    return this.pictures.map(({ bytes }) => bytes);
  }

  get keyRequests() {
    return this.sent.filter(({ bytes }) => bytes[9] === 206);
  }

  get rateReports() {
    return this.sent.filter(({ bytes }) => bytes[1] === 204);
  }

  emitted(name) {
    return this.events.filter((event) => event.name === name);
  }
}
