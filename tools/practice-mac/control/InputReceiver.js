import { X11_ALT } from "../desktop/keys.js";
import {
  parseEventBlock,
  parseGesture,
  parsePlainKey,
  parsePlainPointer,
} from "../wire/inputEvents.js";
import { unwrapBlocks } from "../wire/records.js";
import { TYPE } from "../wire/viewerMessages.js";

/** Time for the news that it may only watch to reach a viewer. */
const WATCH_ONLY_GRACE_MS = 2000;

/** Checks a viewer's input and hands it to the desktop. */
export class InputReceiver {
  #mac;
  #viewer;
  #hasTyped = false;
  #inGesture = false;
  #watchOnlySince = -Infinity;

  constructor(mac, viewer) {
    this.#mac = mac;
    this.#viewer = viewer;
  }

  controlWithdrawn() {
    this.#watchOnlySince = this.#mac.clock.now();
  }

  wrapped(bytes) {
    const event = parseEventBlock(bytes[1], unwrapBlocks(this.#viewer.eventKey, bytes.subarray(2)));
    if (event) this.#deliver(event);
    else this.#mac.violate("wrongEventKey");
  }

  plain(bytes) {
    const event = bytes[0] === TYPE.plainKey ? parsePlainKey(bytes) : parsePlainPointer(bytes);
    const onlyMoves = event.kind === "pointer" && event.buttons === 0;
    if (onlyMoves || !this.#mac.violate("plainInput", event.kind)) this.#deliver(event);
  }

  gesture(bytes) {
    if (this.#mac.faults.noGestures) return this.#mac.violate("unlistedCommand", "0x17");
    const event = parseGesture(bytes);
    if (event.kind === "gestureBegin") this.#inGesture = true;
    else if (event.kind === "gestureEnd") this.#inGesture = false;
    else if (event.kind === "scroll") this.#deliver(event);
    else if (event.kind === "magnify" && this.#inGesture) this.#deliver(event);
    else if (event.kind === "magnify") this.#mac.violate("magnifyOutsideGesture");
  }

  #deliver({ kind, ...event }) {
    const mac = this.#mac;
    const isPress = Boolean(event.down || event.buttons);
    if (mac.faults.watchOnly) {
      const wasTold = mac.clock.now() - this.#watchOnlySince > WATCH_ONLY_GRACE_MS;
      if (isPress && wasTold) mac.violate("inputWhileWatching");
      return;
    }
    if (this.#viewer.mode === 0 && mac.violate("inputWithoutControlMode")) return;
    if (isPress) this.#viewer.negotiation.expectOffer();
    mac.wakeDisplay();

    if (kind === "key" && !this.#acceptsKey(event)) return;
    if (kind === "pointer" && mac.displays.age < mac.faults.pointerDeafMs) return;
    mac.desktop.handle(kind, event);
  }

  #acceptsKey({ keysym, keyCode }) {
    if (keyCode === undefined && X11_ALT.includes(keysym)) this.#mac.violate("x11Alt");
    const isFirst = !this.#hasTyped;
    this.#hasTyped = true;
    return !(isFirst && this.#mac.faults.loseFirstKey);
  }
}
