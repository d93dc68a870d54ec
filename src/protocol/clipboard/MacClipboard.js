import { concat, totalLength, u32 } from "../../utils/bytes.js";
import { createPacer, Timer } from "../../utils/clock.js";
import { Emitter } from "../../utils/Emitter.js";
import { CLIPBOARD_FETCH, clipboardWatch } from "../messages/clientMessages.js";
import { inflatingStream, storeInZlib } from "../transport/zlib.js";
import { readArchive, writeArchive } from "./archive.js";

const FETCH_MS = 10_000;

/** The Mac's clipboard. Events: `item`, `failed(error)`. */
export class MacClipboard extends Emitter {
  #channel;
  #clock;
  #watching;
  #isOpen = false;
  /** Runs while a fetch is unanswered; the Mac takes one at a time. */
  #fetchTimer;
  #changedAgain = false;
  /** Rises whenever an item that is still being unpacked goes out of date. */
  #generation = 0;
  #fetchedGeneration = 0;

  constructor({ channel, clock, watching }) {
    super();
    this.#channel = channel;
    this.#clock = clock;
    this.#watching = watching;
    this.#fetchTimer = new Timer(clock);
  }

  /** Sent with the opening messages, and again after every layout, which cancels it. */
  renewWatch() {
    this.#isOpen = true;
    if (this.#watching) this.#channel.send(clipboardWatch(true));
  }

  setWatching(watching) {
    if (watching === this.#watching) return;
    this.#watching = watching;
    this.#generation++;
    if (this.#isOpen) this.#channel.send(clipboardWatch(watching));
  }

  onChanged() {
    if (!this.#watching) return;
    this.#changedAgain = this.#fetchTimer.running;
    if (this.#changedAgain) return;
    this.#fetchedGeneration = ++this.#generation;
    this.#channel.send(CLIPBOARD_FETCH);
    this.#fetchTimer.start(FETCH_MS, () => this.#changedAgain && this.onChanged());
  }

  /** Unpacks in the background, so that other messages are not held up. */
  onContents({ rawSize, chunks }) {
    // What we wrote after asking is newer than this reply.
    const isStale = this.#fetchTimer.running && this.#fetchedGeneration !== this.#generation;
    this.#fetchTimer.stop();
    if (this.#changedAgain) return this.onChanged();
    if (!this.#watching || isStale) return;

    const generation = ++this.#generation;
    const isCurrent = () => generation === this.#generation;
    const slice = createPacer(this.#clock);
    const pace = async () => {
      await slice();
      if (!isCurrent()) throw new Error("Superseded");
    };
    const unpacked = chunks
      ? readArchive(inflatingStream(chunks, "clipboard", pace), rawSize, pace)
      : Promise.resolve({ kind: "tooLarge" });
    unpacked.then(
      (item) => item && isCurrent() && this.emit("item", item),
      (error) => isCurrent() && this.emit("failed", error),
    );
  }

  write(item) {
    this.#generation++;
    return this.#channel.sendLong(async (pace) => {
      const archive = await writeArchive(item, pace);
      const [first, ...rest] = await storeInZlib(archive, pace);
      const sizes = concat(u32(totalLength(archive)), u32(first.length + totalLength(rest)));
      return [concat([0x1f, 0, 0, 0], u32(0), sizes, first), ...rest];
    });
  }

  close() {
    this.#watching = false;
    this.#generation++;
    this.#fetchTimer.stop();
  }
}
