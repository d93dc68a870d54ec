import { distance } from "./Buttons.js";

const TAP_MS = 200;
const TAP_SLOP = 10;
/** How much the gap between two fingers must change to be a pinch. */
const PINCH_SLOP = 24;

function shapeOf(touches) {
  const mean = (axis) => touches.reduce((sum, touch) => sum + touch[axis], 0) / touches.length;
  const gap = touches.length === 2 ? distance(touches[0], touches[1]) : 0;
  return { x: mean("x"), y: mean("y"), gap };
}

/**
 * Reads fingers as a trackpad does. It calls `actions`: touchDown(), move(dx, dy), tap(fingers, t),
 * drag(down, t), scroll({ t, dx, dy, phase }) and, where there is one, zoom({ factor, from, to }).
 */
export class TouchClassifier {
  #actions;
  #touches = [];
  /** undecided, move, scroll, zoom, drag; resting (left over from one of those); or spent. */
  #mode = "undecided";
  /** The fingers' centre and gap at the last action, or when their number last changed. */
  #anchor = null;
  #landings = new Map();
  #firstLandingAt = 0;
  #lastLandingAt = 0;
  #mostFingers = 0;
  #couldBeTap = false;

  constructor(actions) {
    this.#actions = actions;
  }

  /** `touches` are the fingers that are down after the event. */
  handle({ t, phase, touches = [] }) {
    if (phase === "cancelled") {
      this.cancel();
      this.#touches = [];
      return;
    }
    let down = touches.filter(({ x, y }) => Number.isFinite(x + y));
    if (phase === "ended") {
      down = down.filter(({ id }) => this.#has(id));
      // An end that leaves no finger out lists the ones that lifted.
      if (down.length === this.#touches.length) down = [];
    }

    const landed = down.filter(({ id }) => !this.#has(id));
    const staying = down.length - landed.length;
    if (staying < this.#touches.length) this.#lifted(staying, t);
    if (landed.length > 0) this.#landed(landed, staying, t);
    const sameFingers = landed.length === 0 && staying === this.#touches.length;
    this.#touches = down;
    if (down.length === 0) return;
    if (sameFingers) this.#moved(t);
    else this.#anchor = shapeOf(down);
  }

  /** Abandons the gesture. Fingers that are still down do nothing until all have lifted. */
  cancel() {
    this.#finish("cancelled");
    this.#couldBeTap = false;
  }

  #has(id) {
    return this.#touches.some((touch) => touch.id === id);
  }

  #landed(landed, staying, t) {
    if (staying === 0) {
      this.#mode = "undecided";
      this.#landings.clear();
      this.#firstLandingAt = t;
      this.#mostFingers = 0;
      this.#couldBeTap = true;
      this.#actions.touchDown();
    } else if (this.#mode !== "drag" && this.#mode !== "spent") {
      this.#finish("cancelled");
      this.#mode = "undecided";
    }
    for (const touch of landed) this.#landings.set(touch.id, touch);
    this.#lastLandingAt = t;
    this.#mostFingers = Math.max(this.#mostFingers, staying + landed.length);
    if (t - this.#firstLandingAt >= TAP_MS) this.#couldBeTap = false;
  }

  #lifted(staying, t) {
    if (this.#mode === "drag" && staying >= 2) return;
    const wasGesture = this.#mode !== "undecided";
    if (wasGesture || staying === 0) this.#finish("ended", t);
    // A finger may stay behind after a scroll or a pinch, and go on to point.
    if (wasGesture && staying > 0) this.#mode = "resting";
    if (staying > 0 || !this.#couldBeTap || t - this.#lastLandingAt >= TAP_MS) return;
    if (this.#mostFingers <= 2) this.#actions.tap(this.#mostFingers, t);
  }

  #finish(phase, t) {
    if (this.#mode === "scroll") this.#actions.scroll({ t, dx: 0, dy: 0, phase });
    if (this.#mode === "drag") this.#actions.drag(false, t);
    this.#mode = "spent";
  }

  #moved(t) {
    const shape = shapeOf(this.#touches);
    const anchor = this.#anchor;
    if (this.#touches.some((touch) => distance(touch, this.#landings.get(touch.id)) >= TAP_SLOP)) {
      this.#couldBeTap = false;
    }
    const starting = this.#mode === "undecided" || this.#mode === "resting";
    if (starting && !this.#decide(shape, t)) return;

    this.#anchor = shape;
    const dx = shape.x - anchor.x;
    const dy = shape.y - anchor.y;
    if (this.#mode === "move" || this.#mode === "drag") {
      this.#actions.move(dx, dy);
    } else if (this.#mode === "scroll") {
      this.#actions.scroll({ t, dx, dy, phase: starting ? "began" : "changed" });
    } else if (this.#mode === "zoom" && anchor.gap > 0) {
      this.#actions.zoom?.({ factor: shape.gap / anchor.gap, from: anchor, to: shape });
    }
  }

  #decide(shape, t) {
    const travel = distance(shape, this.#anchor);
    const stretch = Math.abs(shape.gap - this.#anchor.gap);
    // Once too late for a tap, the smallest move counts, so that the pointer can be placed finely.
    const late = this.#mode === "undecided" && t - this.#lastLandingAt >= TAP_MS;
    const moving =
      travel >= TAP_SLOP || (late && travel > 0 && this.#mostFingers === this.#touches.length);
    const fingers = this.#touches.length;

    if (fingers === 1 && moving) this.#mode = "move";
    else if (fingers === 2 && stretch >= PINCH_SLOP && stretch >= travel) this.#mode = "zoom";
    else if (fingers === 2 && travel >= TAP_SLOP && travel > stretch) this.#mode = "scroll";
    else if (fingers === 3 && moving) this.#mode = "drag";
    else return false;

    this.#couldBeTap = false;
    if (this.#mode === "drag") this.#actions.drag(true, t);
    return true;
  }
}
