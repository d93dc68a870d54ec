import { concat, totalLength, u32 } from "../../utils/bytes.js";
import { createPacer, Timer } from "../../utils/clock.js";
import { Emitter } from "../../utils/Emitter.js";
import { CLIPBOARD_FETCH, clipboardWatch } from "../messages/clientMessages.js";
import { inflatingStream, storeInZlib } from "../transport/zlib.js";
import { readArchive, writeArchive } from "./archive.js";

const FETCH_MS = 10_000;

/** Runs `work(pace)` in slices, and gives up with null once `isWanted()` no longer holds. */
async function whileWanted(clock, isWanted, work) {
  const slice = createPacer(clock);
  const pace = async () => {
    await slice();
    if (!isWanted()) throw new Error("No longer wanted");
  };
  try {
    return await work(pace);
  } catch (error) {
    if (isWanted()) throw error;
    return null;
  }
}

async function unpack({ rawSize, chunks }, pace) {
  if (!chunks) return { kind: "tooLarge" };
  return readArchive(inflatingStream(chunks, "clipboard", pace), rawSize, pace);
}

async function pack(item, pace) {
  const archive = await writeArchive(item, pace);
  const [first, ...rest] = await storeInZlib(archive, pace);
  const sizes = concat(u32(totalLength(archive)), u32(first.length + totalLength(rest)));
  return [concat([0x1f, 0, 0, 0], u32(0), sizes, first), ...rest];
}

/**
 * The Mac's clipboard. It emits `item`: text, an image, or `{ kind: "tooLarge" | "unreadable" }`.
 * A bad archive costs only that item, since the message around it was read to its end.
 */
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
  /** The write that is being packed, or null. */
  #packing = null;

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
    // What is being packed will replace the change, and bring a notice of its own.
    if (!this.#watching || this.#packing) return;
    this.#changedAgain = this.#fetchTimer.running;
    if (this.#changedAgain) return;
    this.#fetchedGeneration = ++this.#generation;
    this.#channel.send(CLIPBOARD_FETCH);
    this.#fetchTimer.start(FETCH_MS, () => this.#changedAgain && this.onChanged());
  }

  /** Unpacks in the background, so that other messages are not held up. */
  onContents(contents) {
    // What we wrote after asking is newer than this reply.
    const isStale = this.#fetchTimer.running && this.#fetchedGeneration !== this.#generation;
    this.#fetchTimer.stop();
    if (this.#changedAgain) return this.onChanged();
    if (!this.#watching || isStale) return;

    const generation = ++this.#generation;
    const isCurrent = () => generation === this.#generation;
    whileWanted(this.#clock, isCurrent, (pace) => unpack(contents, pace))
      .catch(() => ({ kind: "unreadable" }))
      .then((item) => item && isCurrent() && this.emit("item", item));
  }

  /**
   * Resolves once the item is on the wire, or a newer one has taken its place. Packing a large one
   * takes seconds on a device, so input goes ahead meanwhile; a paste must wait for the promise.
   */
  async write(item) {
    const packing = Symbol();
    const isNewest = () => this.#packing === packing;
    this.#packing = packing;
    this.#generation++;
    try {
      const parts = await whileWanted(this.#clock, isNewest, (pace) => pack(item, pace));
      if (isNewest()) return this.#channel.sendLong(parts);
    } finally {
      if (isNewest()) this.#packing = null;
    }
  }

  close() {
    this.#watching = false;
    this.#packing = null;
    this.#generation++;
    this.#fetchTimer.stop();
  }
}
