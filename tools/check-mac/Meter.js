import { MacLink } from "../../src/protocol/MacLink.js";
import { Emitter } from "../../src/utils/Emitter.js";
import { createNodePort } from "../node-port/index.js";

/**
 * Makes a session's links, on a port that it watches, and keeps count across all of them. It emits
 * "heard" at each sign that the Mac is still streaming.
 */
export class Meter extends Emitter {
  /** When the first TCP connection was begun. */
  dialledAt = null;
  lastPicture = null;
  lastFormat = null;
  pictures = 0;
  #clock;
  #port;
  #linkTotals = [];
  #flows = [];

  constructor(clock) {
    super();
    const port = createNodePort({ clock });
    this.#clock = clock;
    this.#port = {
      ...port,
      connect: (...args) => {
        this.dialledAt ??= clock.now();
        return port.connect(...args);
      },
      openFlow: (options) => this.#watchFlow(port.openFlow(options)),
      openVideo: (format) => this.#watchVideo(port.openVideo(format), format),
    };
  }

  createLink = () => {
    const link = new MacLink({ port: this.#port, clock: this.#clock });
    const index = this.#linkTotals.push({ lost: 0, keyFrameRequests: 0 }) - 1;
    link.on("stats", (totals) => (this.#linkTotals[index] = totals));
    // A sleeping display sends no packets, so TCP has to do then.
    let isBusy = false;
    link.on("busy", (busy) => (isBusy = busy));
    link.on("heartbeat", () => isBusy && this.emit("heard"));
    return link;
  };

  get elapsedMs() {
    return this.dialledAt === null ? 0 : this.#clock.now() - this.dialledAt;
  }

  get network() {
    const sum = (list, name) => list.reduce((total, item) => total + item[name], 0);
    const flows = this.#flows.map((flow) => flow.stats());
    return {
      packets: sum(flows, "received"),
      droppedFull: sum(flows, "droppedFull"),
      receiveBufferBytes: flows.at(-1)?.receiveBufferBytes ?? null,
      lost: sum(this.#linkTotals, "lost"),
      keyFrameRequests: sum(this.#linkTotals, "keyFrameRequests"),
    };
  }

  #watchFlow(flow) {
    const index = this.#flows.push(flow) - 1;
    flow.on("packets", () => this.emit("heard"));
    const close = flow.close.bind(flow);
    flow.close = () => {
      // Only its counts are kept, because its ring is large.
      const stats = flow.stats();
      this.#flows[index] = { stats: () => stats };
      close();
    };
    return flow;
  }

  #watchVideo(sink, format) {
    sink.on("picture", (picture) => {
      this.pictures++;
      this.lastPicture = picture;
      this.lastFormat = format;
    });
    return sink;
  }
}
