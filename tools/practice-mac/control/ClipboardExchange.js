import { clipboard, STATUS } from "../wire/macMessages.js";
import { buildArchive, flavoursOf, itemOf, parseClipboard } from "../wire/pasteboard.js";

/** One viewer's watching, fetching and writing of the Mac's clipboard. */
export class ClipboardExchange {
  #mac;
  #viewer;
  /** "off", "on", or "lapsed" from a layout until the viewer repeats its watch. */
  #watch = "off";
  #noticeOwed = false;

  constructor(mac, viewer) {
    this.#mac = mac;
    this.#viewer = viewer;
  }

  watch(bytes) {
    this.#watch = bytes[3] === 1 && this.#viewer.mode !== 0 ? "on" : "off";
    if (this.#noticeOwed) this.changed();
  }

  lapse() {
    if (this.#watch === "on" && !this.#mac.lenient) this.#watch = "lapsed";
  }

  changed() {
    this.#noticeOwed = this.#watch === "lapsed";
    if (this.#watch === "on") this.#viewer.sendStatus(STATUS.clipboardChanged);
  }

  fetch(bytes) {
    const typesOnly = bytes[1] === 1;
    const flavours = flavoursOf(this.#mac.desktop.clipboard).map((flavour) =>
      typesOnly ? { ...flavour, data: "" } : flavour,
    );
    this.#mac.note("clipboardFetches", { typesOnly });
    this.#viewer.send(clipboard(bytes.readUInt32BE(4), buildArchive(flavours)));
  }

  write(bytes) {
    let item;
    try {
      item = itemOf(parseClipboard(bytes));
    } catch (error) {
      return this.#mac.violate("badClipboard", error.message);
    }
    if (this.#mac.faults.watchOnly) return;
    this.#mac.note("log", { type: "clipboard", item });
    this.#mac.desktop.copy(item);
  }
}
