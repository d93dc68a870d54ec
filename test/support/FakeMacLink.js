import { LINK_METHODS } from "../../src/protocol/linkInterface.js";
import { Emitter } from "../../src/utils/Emitter.js";
import { systemClock, Timer } from "../../src/utils/clock.js";
import { describeFailure } from "../../src/utils/errors.js";

const FRAME_MS = 100;
const OWN_SCREEN = { width: 1440, height: 900, scale: 2 };
export const FAKE_HOST_KEY = "ab".repeat(32);

/**
 * A `MacLink` that plays canned frames and fails where it is told to. Every call is kept in
 * `calls` as `[method, ...arguments]`.
 *
 * - `failAt`: `{ state, code, details }` fails on reaching that state.
 * - `stopAt`: a state in which it then waits for ever.
 * - `password`: the only one accepted; any, if left out.
 * - `refuses(size)`: true keeps the old size, as a Mac does.
 */
export class FakeMacLink extends Emitter {
  calls = [];
  #script;
  #timer;
  #size = OWN_SCREEN;
  #frames = 0;
  #over = false;

  constructor({ clock = systemClock, ...script } = {}) {
    super();
    this.#script = script;
    this.#timer = new Timer(clock);
    for (const method of LINK_METHODS) {
      const behave = this[method]?.bind(this);
      this[method] = (...args) => {
        this.calls.push([method, ...args]);
        return behave?.(...args);
      };
    }
  }

  callsTo(method) {
    return this.calls.filter(([name]) => name === method).map(([, ...args]) => args);
  }

  async connect(host, port, credentials, { display } = {}) {
    if (!(await this.#reach("connecting")) || !(await this.#reach("authenticating"))) return;
    const { password = credentials.password } = this.#script;
    if (credentials.password !== password) return this.fail("wrongCredentials");
    this.emit("signedIn", { hostKey: FAKE_HOST_KEY });
    this.emit("mac", { name: "Canned Mac" });
    if (!(await this.#reach("negotiating"))) return;
    this.#startStream(display);
    this.emit("state", "streaming");
  }

  setPreset(width, height, scale) {
    this.#changeStream({ width, height, scale });
  }

  restartStream() {
    this.#changeStream(null);
  }

  suspend() {
    this.#timer.stop();
  }

  resume() {
    if (this.#frames > 0) this.#timer.start(0, () => this.#play(true));
  }

  async sendClipboard() {}

  async disconnect() {
    this.#finish("ended");
  }

  /** No more packets, and nothing closes. */
  goSilent() {
    this.#timer.stop();
  }

  fail(code, details) {
    if (!this.#over) this.emit("error", describeFailure(code, details));
    this.#finish("failed");
  }

  #finish(state) {
    this.#timer.stop();
    if (!this.#over) this.emit("state", state);
    this.#over = true;
  }

  async #reach(state) {
    const { failAt, stopAt } = this.#script;
    if (!this.#over) this.emit("state", state);
    await Promise.resolve();
    if (failAt?.state === state) this.fail(failAt.code, failAt.details);
    return !this.#over && stopAt !== state;
  }

  #changeStream(size) {
    this.emit("busy", true);
    this.#timer.start(FRAME_MS, () => {
      this.#startStream(size);
      this.emit("busy", false);
    });
  }

  #startStream(size) {
    const refused = Boolean(size && this.#script.refuses?.(size));
    if (size && !refused) this.#size = size;
    const { scale } = this.#size;
    const pixels = { width: this.#size.width * scale, height: this.#size.height * scale };
    const displays = [{ id: 1, ...pixels, main: true }];
    this.emit("layout", { ...pixels, scale, displayId: 1, displays });
    const format = { codec: "hevc", chroma: "444", ...pixels };
    this.emit("sink", { sink: { format }, format });
    this.#play(true);
    if (size) this.emit("settled", { size, refused });
  }

  #play(isKey) {
    this.#timer.start(FRAME_MS, () => this.#play(false));
    this.emit("alive");
    this.emit("frame", { time: this.#frames++, isKey });
  }
}
