import { ALL_DISPLAYS } from "./wire/macMessages.js";

const VIRTUAL_ID = 141;
const FLAG = { main: 1, virtual: 4 };
const STATE = { console: 0x04, locked: 0x0c, login: 0x14 };
const DEFAULT_REFRESH = 60;

const fits = (size, limit) => size.width <= limit.width && size.height <= limit.height;
const describeSize = ({ width, height }) => `${width}×${height}`;

/** What the Mac makes instead of a size that it refuses. Each is given the request and the old display. */
const REFUSALS = {
  unchanged: (request, old) => old,
  scale1: ({ points }) => ({ ...points, scale: 1 }),
  swapped: ({ pixels }) => ({ ...pixels, scale: 1 }),
  other: () => ({ width: 1280, height: 720, scale: 1 }),
};

/** The Mac's own monitors, and the virtual display that hides them. Sizes are in points. */
export class Displays {
  #mac;
  #monitors;
  #virtual = null;
  #picked = ALL_DISPLAYS;
  #changedAt = -Infinity;

  constructor(mac, monitors) {
    this.#mac = mac;
    this.#monitors = monitors;
  }

  get isVirtual() {
    return this.#virtual !== null;
  }

  get refresh() {
    return this.#virtual?.refresh || DEFAULT_REFRESH;
  }

  /** Milliseconds since the last change. */
  get age() {
    return this.#mac.clock.now() - this.#changedAt;
  }

  /** What is being sent, in pixels. */
  get size() {
    const { pixels, points } = this.describe("console");
    return { ...pixels, scale: pixels.width === 2 * points.width ? 2 : 1 };
  }

  /** The display that a request leads to, or null if the Mac takes no notice of it. */
  plan(request) {
    const mac = this.#mac;
    const { pixels, points, refresh } = request;
    const isScale = (by) =>
      pixels.width === points.width * by && pixels.height === points.height * by;
    const detail = `${describeSize(pixels)} pixels for ${describeSize(points)} points`;
    if (!fits(pixels, request.ceiling)) mac.violate("overCeiling", detail);
    if (pixels.width % 2 || pixels.height % 2) mac.violate("oddSize", detail);

    let size = { ...points, scale: isScale(1) ? 1 : 2 };
    if (!isScale(1) && !isScale(2)) {
      mac.violate("badScale", detail);
      size = { width: pixels.width >> 1, height: pixels.height >> 1, scale: 2 };
    }
    // The ceiling is read only when the display is made, perhaps by an earlier connection.
    const ceiling = this.#virtual?.ceiling ?? request.ceiling;
    const isPossible = fits(pixels, ceiling) && fits(pixels, { width: 16_384, height: 16_384 });
    if (!isPossible || size.width < 1 || size.height < 1) size = REFUSALS.other();
    else if (mac.faultApplies("refuseSize", request)) {
      if (mac.faults.refusedAs === "ignored") return null;
      size = REFUSALS[mac.faults.refusedAs](request, this.#shown()[0]);
    }
    return { ...size, id: VIRTUAL_ID, ceiling, refresh };
  }

  apply(virtual) {
    this.#virtual = virtual;
    this.#picked = ALL_DISPLAYS;
    this.#changed();
  }

  pick(id) {
    const isKnown = !this.#virtual && this.#monitors.some((monitor) => monitor.id === id);
    this.#picked = isKnown ? id : ALL_DISPLAYS;
    this.#changed();
  }

  setMonitors(monitors) {
    this.#monitors = monitors;
    this.pick(this.#picked);
  }

  /** The fields of a layout. Monitors stand side by side, the main one first. */
  describe(session) {
    let left = 0;
    const displays = this.#shown().map(({ id, width, height, scale }, index) => {
      const bounds = (by) => ({ top: 0, left, bottom: height * by, right: left + width * by });
      const flags = (index === 0 ? FLAG.main : 0) | (this.#virtual ? FLAG.virtual : 0);
      const display = { id, scale, flags, points: bounds(1), pixels: bounds(scale) };
      left += width;
      return display;
    });
    const sent = displays.filter(({ id }) => [id, ALL_DISPLAYS].includes(this.#picked));
    const extent = (unit) => ({
      width: sent.at(-1)[unit].right - sent[0][unit].left,
      height: Math.max(...sent.map((display) => display[unit].bottom)),
    });
    return {
      points: extent("points"),
      pixels: extent("pixels"),
      current: this.#picked,
      state: STATE[session],
      displays,
    };
  }

  #shown() {
    return this.#virtual ? [this.#virtual] : this.#monitors;
  }

  #changed() {
    this.#changedAt = this.#mac.clock.now();
    this.#mac.desktop.setDisplay(this.size);
  }
}
