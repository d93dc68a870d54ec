const MAX_SHORTCUTS = 100;

/**
 * Makes a paired phone one more device of the tablet's `Input`. The phone only reports fingers,
 * text and taps on its bar, so every rule runs here, once. What it held is released when it goes.
 */
export class CompanionRelay {
  #tablet;
  #input;
  #remote = null;
  #shortcuts = [];

  constructor({ tablet, input }) {
    this.#tablet = tablet;
    this.#input = input;
    tablet.on("link", ({ state }) => (state === "paired" ? this.#attach() : this.detach()));
    tablet.on("message", (message) => this.#handle(message));
  }

  setShortcuts(shortcuts) {
    this.#shortcuts = shortcuts.slice(0, MAX_SHORTCUTS);
    if (this.#remote) this.#tablet.send({ type: "shortcuts", shortcuts: this.#shortcuts });
  }

  detach() {
    this.#remote?.close();
    this.#remote = null;
  }

  #attach() {
    if (this.#remote) return;
    const remote = this.#input.openRemote();
    this.#remote = remote;
    remote.on("modifiers", (modifiers) => this.#tablet.send({ type: "modifiers", modifiers }));
    remote.on("composition", (text) => this.#tablet.send({ type: "composition", text }));
    remote.on("click", () => this.#tablet.send({ type: "click" }));
    this.setShortcuts(this.#shortcuts);
  }

  #handle(message) {
    if (message.type === "modifier") return this.#remote?.tapModifier(message.name);
    if (message.type !== "shortcut") return this.#remote?.handle(message);
    const shortcut = this.#shortcuts.find(({ id }) => id === message.id);
    if (shortcut) this.#remote?.tapShortcut(shortcut);
  }
}
