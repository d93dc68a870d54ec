import { strokeId } from "./keyboard/strokes.js";

/** A dead link is noticed after 5 s, so what was sent in twice that time may never have arrived. */
const DOUBTFUL_MS = 10_000;

const isMove = ({ method, message }) => method === "sendPointer" && message.clicks === 0;

/**
 * The only way to the Mac. It keeps messages in order behind a paste, drops them during an outage,
 * and knows what the Mac may still be holding down.
 */
export class Outlet {
  #mac;
  #clock;
  #live = false;
  #queue = [];
  #waitingFor = null;
  /** The release for each key and for the buttons, with the time it was sent; Infinity until then. */
  #releases = new Map();
  #doubtful = [];

  constructor({ mac, clock }) {
    this.#mac = mac;
    this.#clock = clock;
  }

  get live() {
    return this.#live;
  }

  open() {
    this.#live = true;
    for (const { method, message } of this.#doubtful.splice(0)) this.#deliver(method, message);
  }

  close() {
    this.#queue = [];
    this.#waitingFor = null;
    for (const { method, message, sentAt } of [...this.#releases.values()].reverse()) {
      if (sentAt === Infinity) this.#deliver(method, message);
    }
    this.#forgetOldReleases();
    this.#doubtful = [...this.#releases.values()];
    this.#live = false;
  }

  send(method, message) {
    if (!this.#live) return;
    if (!this.#waitingFor) return this.#deliver(method, message);
    const item = { method, message };
    if (this.#queue.length > 0 && isMove(item) && isMove(this.#queue.at(-1))) this.#queue.pop();
    this.#queue.push(item);
  }

  /** Whatever is sent from now on waits until the promise settles, either way. */
  holdUntil(promise) {
    if (!promise || !this.#live) return;
    const settled = promise.catch(() => {});
    if (this.#waitingFor) this.#queue.push({ settled });
    else this.#waitFor(settled);
  }

  async #waitFor(settled) {
    this.#waitingFor = settled;
    await settled;
    if (this.#waitingFor !== settled) return;
    this.#waitingFor = null;
    for (const item of this.#queue.splice(0)) {
      if (item.settled) this.holdUntil(item.settled);
      else this.send(item.method, item.message);
    }
  }

  #deliver(method, message) {
    if (method === "sendKey") {
      this.#forgetOldReleases();
      this.#noteRelease(strokeId(message), message.down, method, { ...message, down: false });
    } else if (method === "sendPointer" && (message.clicks > 0 || message.buttons !== 0)) {
      const release = { ...message, buttons: 0, clicks: 1 };
      this.#noteRelease("buttons", message.buttons !== 0, method, release);
    }
    this.#mac[method](message);
  }

  #noteRelease(id, stillDown, method, message) {
    // Moved to the end, so that the oldest are always first.
    this.#releases.delete(id);
    this.#releases.set(id, { method, message, sentAt: stillDown ? Infinity : this.#clock.now() });
  }

  #forgetOldReleases() {
    const oldest = this.#clock.now() - DOUBTFUL_MS;
    for (const [id, { sentAt }] of this.#releases) {
      if (sentAt < oldest) this.#releases.delete(id);
      else if (sentAt !== Infinity) break;
    }
  }
}
