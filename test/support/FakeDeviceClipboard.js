import { hash } from "node:crypto";

/** A device's clipboard as `ClipboardSync` sees it. Like the real ones, it re-encodes images. */
export class FakeDeviceClipboard {
  item = null;
  changeCount = 0;
  /** False while the system will not describe it, as on Android without window focus. */
  visible = true;
  /** Answers the paste prompt, which appears for another app's item. */
  answerPrompt = () => true;
  prompts = 0;
  peeks = 0;
  writes = [];
  #concealed = false;
  #ours = false;

  /** The user copies in another app. */
  copy(item, { concealed = false } = {}) {
    this.item = item;
    this.changeCount += 1;
    this.#concealed = concealed;
    this.#ours = false;
  }

  async peek() {
    this.peeks += 1;
    return this.visible ? { changeCount: this.changeCount, concealed: this.#concealed } : null;
  }

  async read() {
    if (this.#ours || !this.item) return this.item;
    const { item } = this;
    this.prompts += 1;
    return (await this.answerPrompt()) ? item : { kind: "refused" };
  }

  async write(item) {
    this.writes.push(item);
    this.copy(item.kind === "image" ? { ...item, bytes: item.bytes.subarray(1) } : item);
    this.#ours = true;
    return true;
  }

  digest = async (bytes) => new Uint8Array(hash("sha256", bytes, "buffer")).buffer;
}
