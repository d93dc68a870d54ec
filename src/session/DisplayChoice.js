import { Timer } from "../utils/clock.js";
import { isSameSize, presetSize } from "../utils/presets.js";

// Longer than the gaps within a flurry of rotations or a dragged window edge.
const SETTLE_MS = 400;

const NOTICES = {
  sizeRefused: "The Mac refused that size, so the display is now Native.",
  sizeChosenByMac: "The Mac refused that size and chose its own.",
  sizeUndecodable: "This device can't decode that size, so the display is now Native.",
};
const notice = (code) => ({ code, message: NOTICES[code] });

/** Which desktop size is wanted. Calls `onSettled` once the choice has stopped changing. */
export class DisplayChoice {
  #wish;
  #timer;
  #onSettled;
  #requested = null;

  constructor({ clock, onSettled, presetId, view, decoders, size }) {
    this.#wish = { presetId, view, decoders, size };
    this.#timer = new Timer(clock);
    this.#onSettled = onSettled;
  }

  get presetId() {
    return this.#wish.presetId;
  }

  /** `patch` holds a `presetId`, a `view`, or a `size` that overrides both. */
  change(patch) {
    Object.assign(this.#wish, patch);
    this.#timer.start(SETTLE_MS, this.#onSettled);
  }

  /** The size for a new connection. */
  request() {
    const { presetId, view, decoders, size } = this.#wish;
    this.#requested = size ?? presetSize(presetId, view, decoders);
    return this.#requested;
  }

  /** The size to change to, or null if the Mac has already been asked for it. */
  requestIfChanged() {
    if (this.#timer.running) return null;
    const before = this.#requested;
    return isSameSize(before, this.request()) ? null : this.#requested;
  }

  /** Falls back to Native if there is room to, and answers with the notice to show, if any. */
  onRefused(size = this.#requested) {
    const isOutdated = this.#timer.running || !isSameSize(size, this.#requested);
    if (isOutdated) return null;
    return this.#fallBack("sizeRefused") ?? notice("sizeChosenByMac");
  }

  /** The same for a size that the decoder took but could not show. Null if none is smaller. */
  onUndecodable() {
    return this.#fallBack("sizeUndecodable");
  }

  close() {
    this.#timer.stop();
  }

  #fallBack(code) {
    if (this.#wish.size || this.#wish.presetId === "native") return null;
    this.#wish.presetId = "native";
    return notice(code);
  }
}
