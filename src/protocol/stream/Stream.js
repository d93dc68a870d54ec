import { Timer } from "../../utils/clock.js";
import { Emitter } from "../../utils/Emitter.js";
import { LinkError } from "../../utils/errors.js";
import { RETURN_KEY_FRAME_MS, RETURN_PACKET_MS } from "../linkInterface.js";
import { MediaStreams } from "../media/MediaStreams.js";
import { Negotiator, STEP_MS } from "./Negotiator.js";
import { createOffer, PAYLOAD_TYPES } from "./offer.js";

const FIRST_PACKET_MS = 5000;
const DRAIN_STEP_MS = 250;
const DRAIN_STEPS = 4;

/**
 * The picture and sound of one connection: offers a format when the negotiator allows it, falls
 * back to the next, and sees that pictures follow.
 *
 * Events: `step`, `settled`, `busy`, `failed(error)`, and from the media `alive`, `sink`, `frame`
 * and `audio`.
 */
export class Stream extends Emitter {
  #crypto;
  #clock;
  #channel;
  #formats;
  #captureRestricted;
  #pictureTimer;
  #offeredFormat = null;
  #answered = false;
  #hasPackets = false;
  #hasPicture = false;
  #asleep = false;
  #suspended = false;
  /** The app has been in the background since the offer, so the Mac may have given up on it. */
  #wasAway = false;
  #busy = true;
  #flowsAreOpen = false;

  constructor({ port, clock, channel, formats, size, displayId, captureRestricted }) {
    super();
    this.#crypto = port.crypto;
    this.#clock = clock;
    this.#channel = channel;
    this.#formats = formats;
    this.#captureRestricted = captureRestricted;
    this.#pictureTimer = new Timer(clock);
    this.media = new MediaStreams({ port, clock });
    const send = (message) => channel.send(message);
    this.negotiator = new Negotiator({ send, clock, size, displayId });
    this.#followNegotiator();
    this.#followMedia();
  }

  onAnswer({ videoSsrc, payloadType, strips }) {
    if (!this.negotiator.offerIsOut) return;
    const isHevc = payloadType === PAYLOAD_TYPES.hevc;
    if (payloadType && isHevc !== (this.#offeredFormat.codec === "hevc")) {
      this.#giveUpFormat({ refusedByMac: true });
    } else if (strips > 1) {
      this.emit("failed", new LinkError("needsStrips"));
    } else {
      if (videoSsrc) this.media.setAnswer({ videoSsrc });
      this.emit("step", { name: "answer" });
    }
    this.negotiator.onReply();
  }

  onRefusal({ anotherViewer }) {
    if (anotherViewer) this.emit("failed", new LinkError("anotherViewer"));
    if (!this.negotiator.offerIsOut) return;
    if (!anotherViewer) this.#giveUpFormat({ refusedByMac: true });
    this.negotiator.onReply();
  }

  setAsleep(asleep) {
    this.#asleep = asleep;
    this.negotiator.setAsleep(asleep);
    this.#review();
  }

  setSuspended(suspended) {
    if (suspended === this.#suspended) return;
    this.#suspended = suspended;
    this.#wasAway = true;
    if (suspended) this.media.suspend();
    else this.media.resume();
    this.negotiator.setSuspended(suspended);
    this.#review();
  }

  /** Stops pictures and sound at once. Resolves when it is safe to close TCP. */
  leave() {
    this.setSuspended(true);
    return this.negotiator.leave();
  }

  /** A Mac's media process has crashed when the UDP ports closed under it, so they close last. */
  async close() {
    this.negotiator.close();
    for (let step = 0; this.#flowsAreOpen && step < DRAIN_STEPS; step++) {
      const before = this.media.stats().datagrams;
      await new Promise((resolve) => this.#clock.setTimeout(resolve, DRAIN_STEP_MS));
      if (this.media.stats().datagrams === before) break;
    }
    this.media.close();
  }

  #followNegotiator() {
    const { negotiator } = this;
    negotiator.on("failed", (error) => this.emit("failed", error));
    negotiator.on("settled", () => this.emit("step", { name: "display" }));
    negotiator.on("offer", (ports) => this.#offer(ports));
    negotiator.on("changing", () => {
      this.media.stop();
      this.#answered = this.#hasPackets = this.#hasPicture = false;
      this.#review();
    });
    negotiator.on("answered", (outcome) => {
      this.#answered = true;
      this.#review();
      if (outcome) this.emit("settled", outcome);
    });
  }

  #followMedia() {
    const { media } = this;
    media.on("sink", (sink) => this.emit("sink", sink));
    media.on("audio", () => this.emit("audio"));
    media.on("failed", () =>
      this.emit("failed", this.#formats.undecodable({ decoderFailed: true })),
    );
    media.on("alive", () => {
      if (!this.#hasPackets) {
        this.#hasPackets = true;
        this.emit("step", { name: "packets" });
        this.#review();
      }
      this.emit("alive");
    });
    media.on("frame", (frame) => {
      if (!this.#hasPicture) {
        this.#hasPicture = true;
        this.emit("step", { name: "picture" });
        this.#review();
      }
      this.emit("frame", frame);
    });
  }

  #offer(ports) {
    this.emit("step", { name: "ports" });
    try {
      this.media.open({ ...this.#channel.addresses, ...ports });
    } catch (error) {
      this.emit("failed", error);
      // No offer went out, so there is no answer to wait for.
      return this.negotiator.onReply();
    }
    this.#flowsAreOpen = true;
    this.#wasAway = this.#suspended;
    this.#offeredFormat = this.#formats.current;
    const { message, audio, video } = createOffer(
      this.#crypto,
      this.#offeredFormat,
      this.#clock.wall(),
    );
    const accepts = (format) => {
      const canDecode = this.#formats.canDecode(format);
      // Not from inside the media's own packet loop, which a restart resets.
      if (!canDecode) Promise.resolve().then(() => this.#giveUpFormat({ refusedByMac: false }));
      return canDecode;
    };
    this.#channel.send(message);
    this.media.start({ codec: this.#offeredFormat.codec, audio, video, accepts });
  }

  #giveUpFormat(cause) {
    if (this.#formats.current !== this.#offeredFormat) return;
    const failure = this.#formats.giveUpCurrent(cause);
    if (failure) this.emit("failed", failure);
    else this.negotiator.restart();
  }

  /** Works out, from the flags above, what is awaited and whether silence is expected. */
  #review() {
    // A picture can beat its answer, and so come with the next change already waiting.
    const busy = this.#asleep || !this.#hasPicture || !this.negotiator.isAtRest;
    if (busy !== this.#busy) this.emit("busy", (this.#busy = busy));

    if (this.#answered && !this.#hasPicture && !this.#suspended) this.#awaitPicture();
    else this.#pictureTimer.stop();
  }

  #awaitPicture() {
    if (this.#wasAway) {
      const ms = this.#hasPackets ? RETURN_KEY_FRAME_MS : RETURN_PACKET_MS;
      return this.#pictureTimer.start(ms, () => this.negotiator.restart());
    }
    // Input may be waiting for this very picture, so nothing else would wake the Mac.
    if (this.#asleep) this.negotiator.wakeDisplays();
    const [ms, code] =
      this.#hasPackets || this.#asleep
        ? [STEP_MS, "streamStalled"]
        : [FIRST_PACKET_MS, "videoBlocked"];
    this.#pictureTimer.start(ms, () =>
      this.emit("failed", new LinkError(this.#captureRestricted ? "captureForbidden" : code)),
    );
  }
}
