import { Attempt } from "./Attempt.js";

/** A session's connections to its Mac, one at a time. */
export class Attempts {
  /** The `Attempt` that is under way, or null. */
  current = null;
  /** Resolves once the Mac has been left by every attempt that was dropped. */
  allLeft = Promise.resolve();
  #createLink;
  #clock;
  #listeners;

  constructor({ createLink, clock, listeners }) {
    this.#createLink = createLink;
    this.#clock = clock;
    this.#listeners = listeners;
  }

  /** `options` are the session's. A `host` that is a function is asked, because addresses move. */
  open(options, { display, muted }) {
    const { host, port, credentials, displayId, hostKey, allowPasswordSignIn, allowH264 } = options;
    const link = this.#createLink();
    this.current = new Attempt(link, this.#clock, this.#listeners);
    link.connect(typeof host === "function" ? host() : host, port, credentials, {
      display,
      displayId,
      hostKey,
      allowPasswordSignIn,
      allowH264,
      muted,
      watchClipboard: options.clipboardSync,
    });
    return link;
  }

  drop() {
    const attempt = this.current;
    this.current = null;
    if (attempt) this.allLeft = Promise.all([this.allLeft, attempt.leave()]).then(() => {});
  }
}
