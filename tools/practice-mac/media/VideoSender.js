import { Timer } from "../../../src/utils/clock.js";
import { join, u16, u8 } from "../wire/bytes.js";
import { PAYLOAD_TYPE } from "../wire/offer.js";
import { packetizeH264, packetizeHevc } from "./packetize.js";

const TICKS_PER_MS = 24;
const KEY_FRAME_GAP_MS = { onePicture: 1000, strips: 10 };

/** Sends a picture when the screen changes, at most once per refresh. */
export class VideoSender {
  #mac;
  #flow;
  #format;
  #timer;
  #source = null;
  #intervalMs;
  #startedAt;
  #dueAt = -Infinity;
  #lastKeyFrameAt = -Infinity;
  #lastTicks = -1;
  #keyFrameWanted = true;
  #changed = false;
  #encoding = false;
  #frames = 0;
  #order;

  constructor(mac, flow, format) {
    this.#mac = mac;
    this.#flow = flow;
    this.#format = format;
    this.#timer = new Timer(mac.clock);
    this.#order = mac.faults.wrapNumbers ? 0xfffd : 0;
    this.ssrc = flow.ssrc;
  }

  start() {
    if (!this.#format.hasPictures) return;
    const { openPictures, clip } = this.#mac.options;
    this.#source = openPictures(this.#mac, this.#format);
    this.#intervalMs = 1000 / (clip.fps ?? this.#mac.displays.refresh);
    this.#startedAt = this.#mac.clock.now();
    this.refresh();
  }

  stop() {
    this.#timer.stop();
    this.#source?.close();
    this.#source = null;
  }

  refresh() {
    this.#changed = true;
    this.#schedule();
  }

  /** A request too soon after the last key frame is dropped for good. */
  requestKeyFrame() {
    const gap = KEY_FRAME_GAP_MS[this.#format.strips > 1 ? "strips" : "onePicture"];
    const honoured = this.#mac.clock.now() - this.#lastKeyFrameAt >= gap;
    this.#mac.note("keyFrameRequests", { honoured });
    if (!honoured) return;
    this.#keyFrameWanted = true;
    this.refresh();
  }

  #schedule() {
    const { asleep, clock, desktop } = this.#mac;
    if (!this.#source || this.#encoding || this.#timer.running || asleep) return;
    if (!this.#changed && !desktop.animation) return;
    const wait = this.#dueAt - clock.now();
    if (wait > 0) this.#timer.start(wait, () => this.#capture());
    else this.#capture();
  }

  #capture() {
    if (this.#mac.asleep) return;
    const now = this.#mac.clock.now();
    // Counting from the deadline keeps the rate exact although timers fire late.
    this.#dueAt = (now - this.#dueAt < this.#intervalMs ? this.#dueAt : now) + this.#intervalMs;
    this.#changed = false;
    this.#encoding = true;
    const finish = (pictures) => {
      if (this.#source && pictures.length > 0) this.#sendFrame(pictures);
      this.#encoding = false;
      this.#schedule();
    };
    const frame = this.#source.next(this.#keyFrameWanted);
    if (Array.isArray(frame)) finish(frame);
    else frame.then(finish);
  }

  #sendFrame(pictures) {
    const now = this.#mac.clock.now();
    if (pictures[0].isKey) {
      this.#keyFrameWanted = false;
      this.#lastKeyFrameAt = now;
    }
    const elapsed = Math.round((now - this.#startedAt) * TICKS_PER_MS);
    this.#lastTicks = Math.max(elapsed, this.#lastTicks + 1);
    for (const picture of pictures) this.#sendPicture(picture, this.#lastTicks);
    this.#frames++;
  }

  #sendPicture({ units, isKey, strip = 0, clipIndex }, ticks) {
    const { noMarker, longExtension } = this.#mac.faults;
    const { codec, strips } = this.#format;
    const order = strips > 1 ? this.#order++ & 0xffff : null;
    const payloads =
      codec === "hevc" ? packetizeHevc(units, order) : packetizeH264(units, this.#format);
    const count = payloads.length;
    const head = longExtension ? u8(0x93, 0x03, 0, 2, 0, 0, 0, 0) : u8(0x93, 0x01, 0, 1);
    const extension = join(head, u16(count, this.#frames & 0xffff));
    const payloadType = PAYLOAD_TYPE[codec];

    const packets = payloads.map((payload, index) => {
      const isLast = index === count - 1;
      const marker = isLast && !noMarker;
      const packet = this.#flow.packet({ payloadType, marker, ticks, strip, extension, payload });
      return Object.assign(packet, { frame: this.#frames, index, count, isKey, isLast });
    });
    this.#mac.note("pictures", {
      frame: this.#frames,
      isKey,
      strip,
      clipIndex,
      timestamp: (this.#flow.firstTimestamp + ticks) >>> 0,
      packets: count,
      size: units.reduce((sum, unit) => sum + unit.length, 0),
    });
    this.#mac.udp.network.send(packets);
  }
}
