import { Emitter } from "../../utils/Emitter.js";

/** Expo goes by a typed array's class name, and crashes on the crypto library's Buffer. */
export const plain = (bytes) => new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

/** Wraps one of the module's shared objects. Once it is closed, no event comes through. */
export class NativeHandle extends Emitter {
  #subscriptions = [];

  constructor(native) {
    super();
    this.native = native;
  }

  track(...subscriptions) {
    this.#subscriptions.push(...subscriptions);
  }

  /** The object is left to the collector, because a view or a late call may still name it. */
  close() {
    this.#subscriptions.splice(0).forEach((subscription) => subscription.remove());
    this.native.close();
  }
}
