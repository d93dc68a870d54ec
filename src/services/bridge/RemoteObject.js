import { Emitter } from "../../utils/Emitter.js";
import { decodeMessage, encodeMessage } from "./messages.js";

const GONE = "The bridge is not running.";

/**
 * The page's handle on one object in the bridge (the kinds are in tools/bridge/objects). Each has
 * a WebSocket of its own, so the object lives exactly as long as the page wants it, or is there.
 *
 * It emits the object's events, and "bridgeLost" if the socket ends before `release`.
 */
export class RemoteObject extends Emitter {
  #origin;
  #token;
  #socket = null;
  #unsent = [];
  #calls = new Map();
  #lastCall = 0;
  #ended = false;

  constructor(kind, origin = globalThis.location.origin) {
    super();
    this.#origin = origin;
    this.#open(kind).catch(() => this.#lose());
  }

  /** Calls a method without waiting for it. Methods run in the order in which they were called. */
  send(method, ...args) {
    this.#write({ method, args });
  }

  /** Calls a method and gives its result. */
  call(method, ...args) {
    return new Promise((resolve, reject) => {
      if (this.#ended) throw new Error(GONE);
      const call = ++this.#lastCall;
      this.#write({ method, args, call });
      this.#calls.set(call, { resolve, reject });
    });
  }

  /** Opens a stream of bulk bytes that the object offered. */
  async openStream(id) {
    const response = await fetch(this.#url(`streams/${id}`));
    if (!response.ok) throw new Error(GONE);
    return response.body;
  }

  /** Disposes of the object in the bridge. */
  release() {
    this.#ended = true;
    this.#socket?.close();
    this.#unsent = [];
    for (const { reject } of this.#calls.values()) reject(new Error(GONE));
    this.#calls.clear();
  }

  #url(path) {
    return `${this.#origin}/bridge/${path}?token=${this.#token}`;
  }

  async #open(kind) {
    // Asked for each time, so that an open page carries on after the bridge is restarted.
    const response = await fetch(`${this.#origin}/bridge/token`);
    this.#token = (await response.json()).token;
    if (this.#ended) return;

    const socket = new WebSocket(this.#url(`objects/${kind}`).replace("http", "ws"));
    socket.binaryType = "arraybuffer";
    socket.onopen = () => {
      for (const bytes of this.#unsent) socket.send(bytes);
      this.#unsent = null;
    };
    socket.onmessage = ({ data }) => this.#receive(decodeMessage(new Uint8Array(data)));
    socket.onclose = socket.onerror = () => this.#lose();
    this.#socket = socket;
  }

  #write(message) {
    if (this.#ended) return;
    const bytes = encodeMessage(message);
    if (this.#unsent) this.#unsent.push(bytes);
    else this.#socket.send(bytes);
  }

  #receive({ event, call, value, failure }) {
    if (this.#ended) return;
    if (event) {
      this.emit(event, value);
      return;
    }
    const { resolve, reject } = this.#calls.get(call);
    this.#calls.delete(call);
    if (failure === undefined) resolve(value);
    else reject(new Error(failure));
  }

  #lose() {
    if (this.#ended) return;
    this.release();
    this.emit("bridgeLost");
  }
}

/** Makes one call on a new object of that kind. */
export async function callOnce(kind, method, ...args) {
  const remote = new RemoteObject(kind);
  try {
    return await remote.call(method, ...args);
  } finally {
    remote.release();
  }
}
