import { openSync, readSync, writeSync } from "node:fs";
import path from "node:path";
import { GATHER_WORDS, JOB_WORDS, POSITION_MASK } from "../../src/protocol/media/ring.js";
import { SharedObject } from "../support/streamStandIn.js";

/**
 * The module's UdpFlow, served by a core in another process. Node cannot map memory, so the core
 * maps files, and what either side could have touched is copied across around each call.
 */
export class MirroredFlow extends SharedObject {
  #core;
  #id;
  #slots;
  #slotSize;
  #files = {};
  #copiedUpTo = 0;

  constructor(core, { local, localPort, peer, peerPort, slots, slotSize }) {
    super();
    this.#core = core;
    this.#id = core.register((name, ...words) => this.raise(name, words.join(" ")));
    this.#slots = slots;
    this.#slotSize = slotSize;
    const stem = path.join(core.folder, `flow${this.#id}`);
    this.#call("openFlow", local, localPort, peer, peerPort, slots, slotSize, stem);
    const bytesPerSlot = {
      ...{ ring: slotSize, lengths: 4, arrivals: 8 },
      ...{ jobs: JOB_WORDS * 4, gather: 2 * GATHER_WORDS * 4 },
    };
    Object.entries(bytesPerSlot).forEach(([name, bytes], index) => {
      this[name] = new ArrayBuffer(slots * bytes);
      this.#files[name] = openSync(`${stem}.${index}`, "r+");
    });
  }

  start = () => this.#call("startFlow");
  setKeys = (aesKey, hmacKey) => this.#call("setKeys", aesKey, hmacKey);
  send = (bytes) => this.#call("send", bytes);

  poll(releasedUpTo) {
    const head = Number(this.#call("poll", releasedUpTo));
    this.#fetchUpTo(head);
    return head;
  }

  unprotect(count) {
    const jobs = new Int32Array(this.jobs);
    const slots = Array.from({ length: count }, (_, job) => jobs[job * JOB_WORDS]);
    const both = (move) => {
      this.#copy(move, "jobs", 0, count * JOB_WORDS * 4);
      for (const slot of slots) this.#copySlot(move, slot);
    };
    both(writeSync);
    this.#call("unprotect", count);
    both(readSync);
  }

  gathered(first, count) {
    const entries = new Int32Array(this.gather);
    this.#copy(writeSync, "gather", first * GATHER_WORDS * 4, count * GATHER_WORDS * 4);
    for (let at = first * GATHER_WORDS; at < (first + count) * GATHER_WORDS; at += GATHER_WORDS) {
      this.#copy(writeSync, "ring", entries[at], entries[at + 1]);
    }
    return Buffer.from(this.#call("gathered", first, count)[0] ?? "", "base64");
  }

  stats() {
    const pairs = this.#call("stats").map((pair) => pair.split("="));
    return Object.fromEntries(pairs.map(([name, value]) => [name, Number(value)]));
  }

  close() {
    this.#call("closeFlow");
    this.#fetchUpTo(this.stats().received & POSITION_MASK);
  }

  #call(command, ...values) {
    return this.#core.call(command, this.#id, ...values);
  }

  #fetchUpTo(head) {
    for (; this.#copiedUpTo !== head; this.#copiedUpTo = (this.#copiedUpTo + 1) & POSITION_MASK) {
      const slot = this.#copiedUpTo % this.#slots;
      this.#copy(readSync, "arrivals", slot * 8, 8);
      this.#copySlot(readSync, slot);
    }
  }

  #copySlot(move, slot) {
    this.#copy(move, "lengths", slot * 4, 4);
    this.#copy(move, "ring", slot * this.#slotSize, this.#slotSize);
  }

  /** A range out of bounds is skipped: refusing it is the core's job. */
  #copy(move, name, offset, length) {
    if (!(offset >= 0 && length > 0 && offset + length <= this[name].byteLength)) return;
    move(this.#files[name], new Uint8Array(this[name]), offset, length, offset);
  }
}
