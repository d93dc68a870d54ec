const TEXT_AFTER_KEY_MS = 100;
const KEY_AFTER_TEXT_MS = 15;

const PLAIN_FORMS = { "“": '"', "”": '"', "‘": "'", "’": "'", "\r": "\n" };

/** The text system may have capitalised a key's character, or curled its quote. */
const plain = (text) => PLAIN_FORMS[text] ?? text.toLowerCase();

/** Some systems report a hardware key both as a key and as text, in either order. One is dropped. */
export class EchoFilter {
  #keys = [];
  #lastText = null;

  /** Notes the text of a key. Returns true if the same text has just arrived without it. */
  keyIsEcho(text, t) {
    const earlier = this.#lastText;
    this.#lastText = null;
    if (earlier?.text === plain(text) && t - earlier.t <= KEY_AFTER_TEXT_MS) return true;
    this.#forgetBefore(t - TEXT_AFTER_KEY_MS);
    this.#keys.push({ text: plain(text), t });
    return false;
  }

  textIsEcho(text, t) {
    this.#forgetBefore(t - TEXT_AFTER_KEY_MS);
    const index = this.#keys.findIndex((key) => key.text === plain(text));
    if (index >= 0) this.#keys.splice(0, index + 1);
    else this.#lastText = { text: plain(text), t };
    return index >= 0;
  }

  #forgetBefore(t) {
    this.#keys = this.#keys.filter((key) => key.t >= t);
  }
}
