import { Timer } from "../utils/clock.js";
import { isSameSize, presetSize } from "../utils/presets.js";

// Longer than the gaps within a flurry of rotations or a dragged window edge.
const SETTLE_MS = 400;

const NOTICES = {
  sizeRefused: "The Mac refused that size, so the display is now Native.",
  sizeChosenByMac: "The Mac refused that size and chose its own.",
  sizeUndecodable: "This device can't decode that size, so the display is now Native.",
};

/** Which desktop size is wanted. The Mac is asked for it once the choice has stopped changing. */
export class DisplayChoice {
  #wish;
  #timer;
  #status;
  #liveLink;
  #onNotice;
  #requested = null;

  /** `liveLink()` gives the session's link while it is streaming. */
  constructor({ presetId, view, decoders, size }, { clock, status, liveLink, onNotice }) {
    this.#wish = { presetId, view, decoders, size };
    this.#timer = new Timer(clock);
    this.#status = status;
    this.#liveLink = liveLink;
    this.#onNotice = onNotice;
  }

  /** `patch` holds a `presetId`, a `view`, or a `size` that overrides both. */
  change(patch) {
    Object.assign(this.#wish, patch);
    this.#timer.start(SETTLE_MS, () => this.apply());
  }

  /** The size for a new connection, or null for the Mac's own screen. */
  request() {
    if (!this.#isVirtual) return null;
    const { presetId, view, decoders, size } = this.#wish;
    this.#requested = size ?? presetSize(presetId, view, decoders);
    return this.#requested;
  }

  /** Asks for the wanted size, unless the Mac has already been asked for it. */
  apply() {
    if (!this.#liveLink() || !this.#isVirtual || this.#timer.running) return;
    const before = this.#requested;
    const size = this.request();
    if (isSameSize(before, size)) return;
    this.#status.update({ resizing: true });
    this.#liveLink()?.setPreset(size.width, size.height, size.scale);
  }

  /** Falls back to Native if there is room to. */
  onRefused(size = this.#requested) {
    const isOutdated = this.#timer.running || !isSameSize(size, this.#requested);
    if (!isOutdated && !this.#fallBack("sizeRefused")) this.#notify("sizeChosenByMac");
  }

  /** The same for a size that the decoder took but could not show. False if none is smaller. */
  onUndecodable() {
    return this.#isVirtual && this.#fallBack("sizeUndecodable");
  }

  close() {
    this.#timer.stop();
  }

  get #isVirtual() {
    return this.#status.snapshot.displayMode === "virtual";
  }

  #fallBack(code) {
    if (this.#wish.size || this.#wish.presetId === "native") return false;
    this.#wish.presetId = "native";
    this.#status.update({ presetId: "native" });
    this.#notify(code);
    this.apply();
    return true;
  }

  #notify(code) {
    this.#onNotice({ code, message: NOTICES[code] });
  }
}
