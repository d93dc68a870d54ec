import { Timer } from "../utils/clock.js";
import { Emitter } from "../utils/Emitter.js";
import { hashItem } from "./hashItem.js";

const POLL_MS = 400;
/** The Mac reports our own writes back to us, within about three seconds. */
const ECHO_MS = 5000;

const NOTICES = {
  clipboardTooLarge: "The copied item is over 10 MB, so it was not synced.",
  clipboardUnusable: "This device could not take what was copied on the Mac.",
};

/**
 * Keeps the device's clipboard and the Mac's in step.
 *
 * Reading the device's clipboard may raise a system prompt, so each item is read once at most, and
 * only its change count is polled. Two kinds of item are held back until a Command-V asks for
 * them: one marked concealed, and the one that was already there when syncing began.
 *
 * `clipboard` has:
 * - `peek()`: `{ changeCount, concealed }`, or null if the system won't say. Never prompts.
 * - `read()`: an item, `{ kind: "tooLarge" | "refused" }`, or null for nothing that can be sent.
 * - `write(item)`: false if the system refused; throws for an item that it cannot hold.
 * - `digest(bytes)`: SHA-256, as an ArrayBuffer.
 */
export class ClipboardSync extends Emitter {
  #session;
  #clipboard;
  #clock;
  #poll;
  #unsubscribes;
  #enabled = false;
  #live;
  #queue = Promise.resolve();
  #changeCount = null;
  #held = false;
  /** Read from the device, and waiting for a live session. */
  #outgoing = null;
  /** The hashes of what the Mac holds: its own form, and the one this device turned it into. */
  #onMac = [];
  /** Whether the device holds that too. */
  #inStep = false;
  #echoesDue = [];

  constructor({ session, clipboard, clock }) {
    super();
    this.#session = session;
    this.#clipboard = clipboard;
    this.#clock = clock;
    this.#poll = new Timer(clock);
    this.#live = session.snapshot.state === "streaming";
    this.#unsubscribes = [
      session.on("live", (live) => {
        this.#live = live;
        this.#watch();
      }),
      session.on("clipboard", (item) => this.#enqueue(() => this.#receive(item))),
    ];
  }

  setEnabled(on) {
    if (on === this.#enabled) return;
    this.#enabled = on;
    this.#outgoing = null;
    this.emit("status", on ? "idle" : "off");
    this.#enqueue(() => this.#begin());
    this.#watch();
  }

  /** A promise, never rejected, that Command-V waits for; nothing when sync is off. */
  beforePaste() {
    return this.#enabled ? this.#enqueue(() => this.#send({ pasting: true })) : undefined;
  }

  dispose() {
    this.removeAllListeners();
    this.setEnabled(false);
    for (const unsubscribe of this.#unsubscribes) unsubscribe();
  }

  /** One job at a time, so that a poll never takes a write in progress for the user's copy. */
  #enqueue(job) {
    this.#queue = this.#queue
      .then(() => this.#enabled && job())
      .catch(() => this.#report("blocked"));
    return this.#queue;
  }

  async #watch() {
    this.#poll.stop();
    if (!this.#enabled || !this.#live) return;
    await this.#enqueue(() => this.#send({ pasting: false }));
    if (this.#enabled && this.#live) this.#poll.start(POLL_MS, () => this.#watch());
  }

  async #begin() {
    this.#onMac = [];
    this.#inStep = false;
    await this.#look();
    this.#held = true;
  }

  /** Notes the change count. `changed` says whether it has moved since the last look. */
  async #look() {
    const mark = await this.#clipboard.peek();
    if (!mark) return { readable: false, changed: false };
    const changed = mark.changeCount !== this.#changeCount;
    this.#changeCount = mark.changeCount;
    return { readable: true, changed, concealed: mark.concealed };
  }

  async #send({ pasting }) {
    const { readable, changed, concealed } = await this.#look();
    if (changed) {
      this.#held = concealed;
      this.#inStep = false;
      this.#outgoing = null;
    }
    const wanted = this.#held ? pasting : changed;
    if (readable && wanted && this.#enabled) {
      this.#held = false;
      await this.#read();
    }
    await this.#flush();
  }

  async #read() {
    const item = await this.#clipboard.read();
    if (!item) return;
    if (item.kind === "refused") return this.#report("blocked");
    const hash = await this.#hash(item);
    if (!this.#enabled) return;
    if (!hash) this.#notify("clipboardTooLarge");
    else if (this.#onMac.includes(hash)) this.#inStep = true;
    else this.#outgoing = { item, hash };
  }

  async #flush() {
    if (!this.#outgoing || !this.#live) return;
    const { item, hash } = this.#outgoing;
    await this.#session.sendClipboard(item);
    // The link went down under the transfer: the item goes again once it is back.
    if (!this.#live) return;
    this.#outgoing = null;
    this.#onMac = [hash];
    this.#inStep = true;
    const now = this.#clock.now();
    this.#echoesDue = this.#echoesDue.filter(({ until }) => until > now);
    this.#echoesDue.push({ hash, until: now + ECHO_MS });
    this.#report("sent");
  }

  #isEcho(hash) {
    const now = this.#clock.now();
    return (
      (this.#inStep && this.#onMac.includes(hash)) ||
      this.#echoesDue.some((echo) => echo.hash === hash && echo.until > now)
    );
  }

  async #receive(item) {
    const hash = await this.#hash(item);
    if (this.#isEcho(hash)) return;

    // The Mac's copy is the newest, so nothing older may be sent over it, even if the write fails.
    await this.#look();
    this.#held = false;
    this.#inStep = false;
    this.#outgoing = null;
    this.#echoesDue = [];
    this.#onMac = hash ? [hash] : [];
    if (!this.#enabled) return;
    if (item.kind === "unreadable") return this.#notify("clipboardUnusable");
    if (!hash) return this.#notify("clipboardTooLarge");

    try {
      if (!(await this.#clipboard.write(item))) return this.#report("blocked");
    } catch {
      return this.#notify("clipboardUnusable");
    }
    this.#inStep = true;
    this.#report("received");
    await this.#learnDeviceForm();
  }

  /**
   * Systems re-encode images and change line endings, and may count one write twice. Reading our
   * own write back, which does not prompt, gives the hash by which it would otherwise return.
   */
  async #learnDeviceForm() {
    const { readable, concealed } = await this.#look();
    if (!readable || concealed || !this.#enabled) return;
    const item = await this.#clipboard.read();
    const hash = item && item.kind !== "refused" && (await this.#hash(item));
    if (hash) this.#onMac.push(hash);
  }

  #hash(item) {
    return hashItem(item, { digest: this.#clipboard.digest, clock: this.#clock });
  }

  #report(status) {
    if (this.#enabled) this.emit("status", status);
  }

  #notify(code) {
    this.emit("notice", { code, message: NOTICES[code] });
  }
}
