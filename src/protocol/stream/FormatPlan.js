import { LinkError } from "../../utils/errors.js";

const EVERY_PIXEL_FORMAT = 0b111111;
const ONLY_420 = 0b11;

/**
 * The picture formats to offer, best first. An offer is only a wish: older Macs send 4:4:4
 * whatever is asked, so each stream is judged by its own parameter sets.
 */
export class FormatPlan {
  #decoders;
  #offers = [];
  #canUseH264;
  #macAcceptedOne = false;

  constructor(decoders, allowH264) {
    this.#decoders = decoders;
    this.#canUseH264 = Boolean(decoders.h264) && !allowH264;
    const add = (codec, mode, pixelFormats) => this.#offers.push({ codec, mode, pixelFormats });
    // H.264 is chosen only after HEVC has failed with this Mac, so HEVC is not tried again.
    if (allowH264 && decoders.h264) {
      add("h264", 7, EVERY_PIXEL_FORMAT);
      return;
    }
    if (decoders.hevc444) add("hevc", 7, EVERY_PIXEL_FORMAT);
    if (decoders.hevc420) for (const mode of [7, 9]) add("hevc", mode, ONLY_420);
    if (!this.current) throw this.undecodable();
  }

  get current() {
    return this.#offers[0];
  }

  canDecode({ codec, chroma }) {
    return Boolean(this.#decoders[codec === "hevc" ? `hevc${chroma}` : codec]);
  }

  /** Moves on to the next format. Answers with the failure to report if there is none. */
  giveUpCurrent({ refusedByMac }) {
    this.#macAcceptedOne ||= !refusedByMac;
    this.#offers.shift();
    if (this.current) return null;
    return this.#macAcceptedOne ? this.undecodable() : new LinkError("unsupportedMac");
  }

  undecodable(details) {
    return new LinkError("noDecoder", { canUseH264: this.#canUseH264, ...details });
  }
}
