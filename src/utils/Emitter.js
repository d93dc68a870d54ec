import EventEmitter from "eventemitter3";

/** An event emitter whose `on` returns the function that unsubscribes. */
export class Emitter extends EventEmitter {
  on(event, listener) {
    super.on(event, listener);
    return () => void this.off(event, listener);
  }
}
