import { Timer } from "../../utils/clock.js";

const POINTS_PER_LINE = 10;
const MOST_LINES_PER_NOTCH = 3;

/** A flick's speed is taken over this long before the fingers lift. */
const FLICK_WINDOW_MS = 100;
// Speeds are points a millisecond.
const SLOWEST_FLICK = 0.5;
const FASTEST_FLICK = 8;
const SLOWEST_GLIDE = 0.01;
const GLIDE_DECAY_PER_MS = 0.994;
const GLIDE_STEP_MS = 1000 / 60;

function notch(points) {
  const lines = Math.min(MOST_LINES_PER_NOTCH, Math.ceil(Math.abs(points) / POINTS_PER_LINE));
  return (points < 0 ? -lines : lines) * POINTS_PER_LINE;
}

/** Scrolling and pinching as a Mac trackpad reports them: whole points, phases and momentum. */
export class Scroller {
  #outlet;
  #pointer;
  #keyboard;
  #clock;
  #glideTimer;
  #glideBegan = false;
  #glidePosition = null;
  /** Recent moves of the fingers that are scrolling; null when there are none. */
  #moves = null;
  #pinching = false;
  #owed = { x: 0, y: 0 };

  constructor({ outlet, pointer, keyboard, clock }) {
    this.#outlet = outlet;
    this.#pointer = pointer;
    this.#keyboard = keyboard;
    this.#clock = clock;
    this.#glideTimer = new Timer(clock);
  }

  scroll({ t, dx = 0, dy = 0, phase }) {
    if (!Number.isFinite(dx + dy)) return;
    if (phase === "cancelled") return this.#finish("cancelled");
    if (phase === "ended") return this.#lift(t, dx, dy);
    this.stopGliding();
    this.#pointer.follow();
    this.#keyboard.rest();
    if (phase === "wheel") {
      if (dx || dy) this.#send({ dx: notch(dx), dy: notch(dy), wheel: true });
    } else if (phase === "none") {
      this.#sendMovement(dx, dy, {});
    } else if (phase === "began" || !this.#moves) {
      this.#finish("ended");
      this.#moves = [{ t, dx, dy }];
      this.#send({ ...this.#wholePoints(dx, dy), phase: "began" });
    } else {
      this.#move(t, dx, dy);
    }
  }

  pinch({ change = 0, phase }) {
    if (!Number.isFinite(change)) return;
    const isEnd = phase === "ended" || phase === "cancelled";
    if (isEnd && !this.#pinching) return;
    if (!this.#pinching) {
      this.stopGliding();
      this.#pointer.follow();
    }
    const sentPhase = isEnd ? phase : this.#pinching ? "changed" : "began";
    this.#pinching = !isEnd;
    this.#outlet.send("sendMagnify", { ...this.#pointer.position, change, phase: sentPhase });
  }

  stopGliding() {
    if (!this.#glideTimer.running) return;
    this.#glideTimer.stop();
    this.#endGlide();
  }

  cancel() {
    this.#finish("cancelled");
    this.pinch({ phase: "cancelled" });
    this.stopGliding();
  }

  #move(t, dx, dy) {
    this.#moves.push({ t, dx, dy });
    // One move from before the window is kept: it marks when the next one started.
    while (this.#moves.length > 2 && this.#moves[1].t <= t - FLICK_WINDOW_MS) this.#moves.shift();
    this.#sendMovement(dx, dy, { phase: "changed" });
  }

  #lift(t, dx, dy) {
    if (!this.#moves) return;
    if (dx || dy) this.#move(t, dx, dy);
    const [first, ...moves] = this.#moves;
    this.#finish("ended");
    if (moves.length === 0 || t - moves.at(-1).t >= FLICK_WINDOW_MS) return;

    const elapsed = Math.max(t - first.t, GLIDE_STEP_MS);
    const x = moves.reduce((sum, move) => sum + move.dx, 0) / elapsed;
    const y = moves.reduce((sum, move) => sum + move.dy, 0) / elapsed;
    const speed = Math.hypot(x, y);
    if (!(speed >= SLOWEST_FLICK)) return;
    this.#glidePosition = this.#pointer.position;
    this.#glide({ x: x / speed, y: y / speed }, Math.min(speed, FASTEST_FLICK));
  }

  #finish(phase) {
    if (!this.#moves) return;
    this.#moves = null;
    this.#send({ phase });
  }

  #glide(direction, speed) {
    const since = this.#clock.now();
    this.#glideTimer.start(GLIDE_STEP_MS, () => {
      const slower = speed * GLIDE_DECAY_PER_MS ** (this.#clock.now() - since);
      const travel = (slower - speed) / Math.log(GLIDE_DECAY_PER_MS);
      const fields = { ...this.#glidePosition, momentum: this.#glideBegan ? "changed" : "began" };
      if (this.#sendMovement(direction.x * travel, direction.y * travel, fields)) {
        this.#glideBegan = true;
      }
      if (slower < SLOWEST_GLIDE) this.#endGlide();
      else this.#glide(direction, slower);
    });
  }

  #endGlide() {
    if (this.#glideBegan) this.#send({ ...this.#glidePosition, momentum: "ended" });
    this.#glideBegan = false;
  }

  #sendMovement(dx, dy, fields) {
    const points = this.#wholePoints(dx, dy);
    const moved = points.dx !== 0 || points.dy !== 0;
    if (moved) this.#send({ ...points, ...fields });
    return moved;
  }

  /** The Mac takes whole points, so fractions are carried over to the next event. */
  #wholePoints(dx, dy) {
    const x = this.#owed.x + dx;
    const y = this.#owed.y + dy;
    const points = { dx: Math.round(x) || 0, dy: Math.round(y) || 0 };
    this.#owed = { x: x - points.dx, y: y - points.dy };
    return points;
  }

  #send(fields) {
    const plain = { dx: 0, dy: 0, phase: "none", momentum: "none", wheel: false };
    this.#outlet.send("sendScroll", { ...this.#pointer.position, ...plain, ...fields });
  }
}
