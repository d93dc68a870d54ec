import { randomUUID } from "node:crypto";
import {
  MAX_MESSAGE_BYTES,
  MessageError,
  decodeMessage,
  encodeMessage,
} from "../../src/services/bridge/messages.js";

const BUSY_BYTES = 256 * 1024;
const POLICY_VIOLATION = 1008;

/** Methods and events of `target` that pass to and from the page unchanged. */
export function mirror(target, page, { methods, events }) {
  for (const event of events) target.on(event, (payload) => page.emit(event, payload));
  return Object.fromEntries(methods.map((name) => [name, (...args) => target[name](...args)]));
}

/**
 * The far end of a RemoteObject. An object is `{ methods, dispose }`; the page may call those
 * methods and no others, and when its socket ends for any reason the object is disposed of.
 */
export class Page {
  #socket;
  #streams;

  /** @param {Map<string, Function>} streams the server's streams on offer */
  constructor(socket, streams) {
    this.#socket = socket;
    this.#streams = streams;
  }

  /** Whether the page is behind, so that what can be dropped should be. */
  get busy() {
    return this.#socket.bufferedAmount > BUSY_BYTES;
  }

  emit(event, value) {
    this.#write({ event, value });
  }

  /** Offers a stream for bulk bytes. `onOpen` gets the HTTP response once the page opens that id. */
  offerStream(onOpen) {
    const id = randomUUID();
    this.#streams.set(id, (response) => {
      this.#socket.once("close", () => response.destroy());
      onOpen(response);
    });
    this.#socket.once("close", () => this.#streams.delete(id));
    return id;
  }

  /** Settles once the object has been disposed of. */
  async serve({ methods, dispose }) {
    const socket = this.#socket;
    await new Promise((resolve) => {
      // An error, such as an oversized message, makes the library close the socket.
      socket.on("error", resolve).on("close", resolve);
      socket.on("message", (bytes) => this.#run(methods, bytes).catch(resolve));
    });
    socket.removeAllListeners("message");
    socket.close(POLICY_VIOLATION);
    await dispose?.();
  }

  async #run(methods, bytes) {
    const { method, args, call } = decodeMessage(bytes);
    if (!Object.hasOwn(methods, method) || !Array.isArray(args)) {
      throw new MessageError("There is no such method.");
    }
    try {
      const value = await methods[method](...args);
      if (call !== undefined) this.#write({ call, value });
    } catch (error) {
      if (call === undefined) throw error;
      this.#write({ call, failure: error.message });
    }
  }

  #write(message) {
    if (this.#socket.bufferedAmount > MAX_MESSAGE_BYTES) this.#socket.terminate();
    else this.#socket.send(encodeMessage(message));
  }
}
