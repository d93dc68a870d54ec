import { Timer } from "../../../src/utils/clock.js";
import { AudioSender } from "./AudioSender.js";
import { Flow } from "./Flow.js";
import { parseCompound } from "./rtcp.js";
import { VideoSender } from "./VideoSender.js";

const REPORT_EVERY_MS = 1000;
/** A tick this late means that the Mac itself was held up, which is not the viewer's doing. */
const LATE_MS = 100;
/** How long the Mac has to be running smoothly before it trusts its own timing. */
const STEADY_MS = 300;
/** A viewer that reports each second is never quiet for longer than this. */
const AWAKE_WITHIN_MS = 1200;

/** The audio and video that answer one offer, for as long as the viewer keeps reporting. */
export class Stream {
  #mac;
  #viewer;
  #offer;
  #flows;
  #timer;
  #started = false;
  #sendsVideo = false;
  #tickedAt;
  #heldUpAt = -Infinity;
  #reportedAt;
  #unreadable = 0;
  running = true;

  constructor(mac, viewer, offer, format) {
    this.#mac = mac;
    this.#viewer = viewer;
    this.#offer = offer;
    this.#timer = new Timer(mac.clock);
    this.format = format;

    // On one shared address the viewer cannot have the Mac's port numbers.
    const { localAddress, peerAddress } = viewer.connection.link;
    this.#flows = ["audio", "video"].map((name) => {
      const named = { address: peerAddress, port: mac.udp[name].port };
      mac.udp[name].endProbe();
      return new Flow(mac, name, offer[name], localAddress === peerAddress ? null : named);
    });
    this.audio = new AudioSender(mac, this.#flows[0]);
    this.video = new VideoSender(mac, this.#flows[1], format);
    for (const datagram of mac.udp.takeStrays()) this.#accept(datagram);
  }

  /** Whether a viewer is on the other end right now. */
  get isWatched() {
    return this.running && this.#started && this.#wasAwake();
  }

  start() {
    if (!this.running) return;
    this.#started = true;
    this.#tickedAt = this.#reportedAt = this.#mac.clock.now();
    this.#startVideoOnceAddressed();
    this.#tick();
  }

  stop() {
    this.running = false;
    this.#timer.stop();
    this.audio.stop();
    this.video.stop();
  }

  /** Takes a datagram from the viewer. Returns false if it is not under this stream's keys. */
  receive(datagram) {
    if (this.#accept(datagram)) return true;
    if (parseCompound(datagram.bytes)) this.#mac.violate("clearRtcp");
    else this.#unreadable++;
    return false;
  }

  /** The viewer has just withdrawn this stream and left; its sockets should still be open. */
  expectDrain() {
    const [audio] = this.#flows;
    const now = this.#mac.clock.now();
    const isTimely = now - this.#tickedAt < LATE_MS && now - this.#heldUpAt > STEADY_MS;
    if (!isTimely || !this.#wasAwake() || !audio.destination) return;
    audio.udp.probe(audio.report().bytes, audio.destination, () =>
      this.#mac.violate("udpClosedEarly"),
    );
  }

  #wasAwake() {
    return this.#flows.every((flow) => flow.heard && flow.quietMs < AWAKE_WITHIN_MS);
  }

  #accept({ at, bytes, from }) {
    for (const flow of this.#flows) {
      const clear = flow.viewerCipher.unprotect(bytes);
      if (!clear) continue;
      if (this.#isInOrder(flow, clear, at, from)) this.#obey(flow, parseCompound(clear), from);
      return true;
    }
    return false;
  }

  #isInOrder(flow, clear, at, from) {
    const mac = this.#mac;
    const packets = parseCompound(clear);
    const sharesAddress = from.address === this.#viewer.connection.link.localAddress;
    const mistakes = {
      wrongLength: !packets,
      wrongUdpPort: at !== flow.name || (!sharesAddress && from.port !== flow.udp.port),
      wrongRtcpSsrc: clear.readUInt32BE(4) !== flow.viewerSsrc,
      bareKeyFrameRequest: packets?.[0].kind === "keyFrame",
      compoundRateReport: packets?.length > 1 && packets.some(({ kind }) => kind === "rate"),
    };
    const punished = ([name, made]) => made && mac.violate(name, `RTCP on the ${flow.name} flow`);
    return !Object.entries(mistakes).some(punished);
  }

  #obey(flow, packets, from) {
    const { localAddress, peerAddress } = this.#viewer.connection.link;
    if (localAddress === peerAddress) flow.destination = { address: peerAddress, port: from.port };
    flow.heard = true;
    flow.quietMs = 0;
    if (flow.name === "audio") return this.#viewer.heardReport();

    const [{ kind, ...rate }] = packets;
    if (kind === "rate") this.#mac.note("rateReports", rate);
    if (packets.some((packet) => packet.kind === "keyFrame")) this.video.requestKeyFrame();
    this.#startVideoOnceAddressed();
  }

  #startVideoOnceAddressed() {
    if (this.#sendsVideo || !this.#started || !this.#flows[1].destination) return;
    this.#sendsVideo = true;
    this.video.start();
  }

  #tick() {
    const { clock, faults, asleep, udp } = this.#mac;
    const now = clock.now();
    const elapsed = Math.min(now - this.#tickedAt, faults.audioIntervalMs + LATE_MS);
    if (elapsed < now - this.#tickedAt) this.#heldUpAt = now;
    this.#tickedAt = now;
    for (const flow of this.#flows) flow.quietMs += elapsed;
    if (this.#givesUp()) return this.stop();

    this.#timer.start(faults.audioIntervalMs, () => this.#tick());
    if (this.#offer.audio.wanted && this.#flows[0].destination) this.audio.tick();
    if (asleep || now - this.#reportedAt < REPORT_EVERY_MS) return;
    this.#reportedAt = now;
    udp.network.send(this.#flows.filter((flow) => flow.destination).map((flow) => flow.report()));
  }

  /** Silence on both flows is a viewer in the background. Silence on one is a mistake. */
  #givesUp() {
    const mac = this.#mac;
    const [quiet, other] = this.#flows.toSorted((a, b) => b.quietMs - a.quietMs);
    if ((mac.lenient ? other : quiet).quietMs < mac.faults.reportTimeoutMs) return false;
    if (this.#viewer.excused) return true;
    // Reports under the keys of the stream before can still be on their way, but only a few.
    if (!quiet.heard && !other.heard && this.#unreadable > 2) mac.violate("wrongRtcpKey");
    else if (other.heard && quiet.quietMs - other.quietMs > 1.5 * AWAKE_WITHIN_MS) {
      mac.violate("noReportsOnFlow", quiet.name);
    }
    return true;
  }
}
