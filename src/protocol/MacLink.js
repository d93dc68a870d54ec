import { Emitter } from "../utils/Emitter.js";
import { describeError, LinkError } from "../utils/errors.js";
import { Deadline } from "./Deadline.js";
import { Desktop } from "./Desktop.js";
import { dial } from "./dial.js";
import { greet } from "./signIn/greeting.js";
import { chooseLoginSession } from "./signIn/loginSession.js";
import { exchangeInit } from "./signIn/serverInit.js";
import { signIn } from "./signIn/signIn.js";
import { FormatPlan } from "./stream/FormatPlan.js";
import { STEP_MS } from "./stream/Negotiator.js";
import { Channel } from "./transport/Channel.js";

const CONNECT_MS = 10_000;
// After a quick reconnect a Mac withholds its keys for up to 15 s.
const KEYS_MS = 20_000;
const PERMISSION_MS = 60_000;

/**
 * One connection to a Mac, used once. It never retries: a failure is an `error` event and the
 * state "failed", and `src/session/` decides what follows. `linkInterface.js` lists its surface.
 */
export class MacLink extends Emitter {
  #platform;
  #deadline;
  #options = { muted: false, watchClipboard: true };
  #suspended = false;
  #stopDialling = null;
  #channel = null;
  #desktop = null;
  #left = null;

  constructor({ port, clock }) {
    super();
    this.#platform = { port, clock };
    this.#deadline = new Deadline(clock);
  }

  /**
   * `host` is a name, an address or a list of them. Of the options, `display` is the virtual
   * display's `{ width, height, scale }` in points, or null for the Mac's own screen `displayId`;
   * `hostKey` is the pinned key, which `allowPasswordSignIn` needs.
   */
  connect(host, portNumber, credentials, options = {}) {
    for (const [name, value] of Object.entries(options)) {
      if (value !== undefined) this.#options[name] = value;
    }
    this.#run(host, portNumber, credentials).catch((error) => this.#fail(error));
  }

  setPreset(width, height, scale) {
    if (this.#options.display) this.#options.display = { width, height, scale };
    this.#desktop?.stream.negotiator.resize({ width, height, scale });
  }

  selectDisplay(displayId) {
    this.#options.displayId = displayId;
    this.#desktop?.stream.negotiator.selectDisplay(displayId);
  }

  restartStream() {
    this.#desktop?.stream.negotiator.restart();
  }

  requestFullFrame() {
    this.#desktop?.stream.media.requestKeyFrame();
  }

  suspend() {
    this.#setSuspended(true);
  }

  resume() {
    this.#setSuspended(false);
  }

  setMuted(muted) {
    this.#options.muted = muted;
    this.#desktop?.stream.media.setMuted(muted);
  }

  setClipboardWatch(watching) {
    this.#options.watchClipboard = watching;
    this.#desktop?.clipboard.setWatching(watching);
  }

  sendKey(event) {
    this.#desktop?.input?.key(event);
  }

  sendPointer(event) {
    this.#desktop?.input?.pointer(event);
  }

  sendScroll(event) {
    this.#desktop?.input?.scroll(event);
  }

  sendMagnify(event) {
    this.#desktop?.input?.magnify(event);
  }

  async sendClipboard(item) {
    if (this.#desktop?.input) await this.#desktop.clipboard.write(item);
  }

  /** Leaves at any step, releasing whatever is held. Resolves when every socket is closed. */
  disconnect() {
    return this.#finish("ended");
  }

  #setSuspended(suspended) {
    this.#suspended = suspended;
    this.#deadline.setSuspended(suspended);
    this.#desktop?.stream.setSuspended(suspended);
  }

  async #run(host, portNumber, credentials) {
    const { port } = this.#platform;
    const options = this.#options;
    this.#report("state", "connecting");
    const formats = new FormatPlan(await port.probeDecoders(), options.allowH264);

    this.#allow(CONNECT_MS, () => this.#stopDialling());
    const channel = await this.#dial(host, portNumber);
    const types = await greet(channel).catch((error) => {
      throw error.code === "connectionLost" ? new LinkError("turnedAway") : error;
    });
    this.#report("step", { name: "connect" });

    this.#report("state", "authenticating");
    this.#allow(STEP_MS, () => new LinkError("signInStalled"));
    const { hostKey, wrapKey } = await signIn(channel, port.crypto, {
      types,
      credentials,
      pinnedKey: options.hostKey,
      allowPassword: options.allowPasswordSignIn,
    });
    this.#report("signedIn", { hostKey });
    this.#report("step", { name: "signIn" });

    this.#report("state", "negotiating");
    this.#allow(STEP_MS, () => new LinkError("signInStalled"));
    const mac = await exchangeInit(channel);
    this.#report("mac", { name: mac.name });
    if (mac.offersLoginChoice) await this.#joinLoginSession(channel);

    this.#allow(KEYS_MS, () => new LinkError("keysWithheld"));
    const report = (event, payload) => this.#report(event, payload);
    const fail = (error) => this.#fail(error);
    const desktop = new Desktop({
      ...this.#platform,
      channel,
      formats,
      mac,
      options,
      report,
      fail,
    });
    this.#desktop = desktop;
    desktop.stream.setSuspended(this.#suspended);
    await desktop.open(wrapKey);
    this.#deadline.stop();
    this.#report("step", { name: "keys" });
    await desktop.run();
  }

  #dial(host, portNumber) {
    const { port, clock } = this.#platform;
    return new Promise((resolve, onFailure) => {
      const onOpen = (socket) => {
        this.#channel = new Channel(socket, { crypto: port.crypto, clock });
        resolve(this.#channel);
      };
      this.#stopDialling = dial(this.#platform, host, portNumber, { onOpen, onFailure });
    });
  }

  async #joinLoginSession(channel) {
    await chooseLoginSession(channel, () => {
      this.#allow(PERMISSION_MS, () => new LinkError("unanswered"));
      this.#report("waiting", true);
    });
    this.#report("waiting", false);
  }

  /** Begins a step that has `ms` to finish. Once the link is over, no step begins. */
  #allow(ms, explain) {
    if (this.#left) throw new LinkError("connectionLost");
    this.#deadline.start(ms, () => this.#fail(explain()));
  }

  #report(event, payload) {
    if (!this.#left) this.emit(event, payload);
  }

  #fail(error) {
    this.#finish("failed", describeError(error));
  }

  #finish(state, failure) {
    if (this.#left) return this.#left;
    const desktop = this.#desktop;
    this.#desktop = null;
    this.#deadline.stop();
    this.#stopDialling?.();
    this.#left = desktop ? desktop.leave() : Promise.resolve(this.#channel?.close());
    if (failure) this.emit("error", failure);
    this.emit("state", state);
    return this.#left;
  }
}
