import { Emitter } from "../../src/utils/Emitter.js";
import { annexB, gatherBytes } from "../node-port/gather.js";

const MAX_BACKLOG = 16;

/** A video sink whose decoder is the browser's. */
export class BrowserVideoSink extends Emitter {
  #page;
  #parameterSets;
  #backlog = [];
  #closed = false;

  constructor(page, { parameterSets }) {
    super();
    this.#page = page;
    this.#parameterSets = annexB(parameterSets);
  }

  submit(flow, first, count, time, isKey) {
    if (this.#backlog.length >= MAX_BACKLOG) return false;
    this.#backlog.push(time);
    const picture = gatherBytes(flow, first, count);
    const bytes = isKey ? Buffer.concat([this.#parameterSets, picture]) : picture;
    this.#page.emit("encodedPicture", { bytes, time, isKey });
    return true;
  }

  decoded(time) {
    // Pictures come out in order, so any before this one were skipped.
    this.#backlog.splice(0, this.#backlog.indexOf(time) + 1);
    if (!this.#closed) this.emit("decoded", { time });
  }

  failed(message) {
    if (!this.#closed) this.emit("error", { message });
  }

  close() {
    this.#closed = true;
  }
}
