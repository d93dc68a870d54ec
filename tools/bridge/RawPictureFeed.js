/**
 * Sends decoded pictures to the page, one at a time. While the page has not taken the last one only
 * the newest waits, so a slow page sees fewer pictures, but never late ones and always the last.
 */
export class RawPictureFeed {
  #response = null;
  #waiting = null;
  #travelling = false;

  attach(response) {
    this.#response = response;
    this.#send();
  }

  offer(picture) {
    this.#waiting = picture;
    this.#send();
  }

  taken() {
    this.#travelling = false;
    this.#send();
  }

  #send() {
    if (!this.#response || !this.#waiting || this.#travelling) return;
    const picture = this.#waiting;
    this.#waiting = null;
    this.#travelling = true;
    const pixels = picture.toBytes();
    const chroma = Number(picture.format.slice(1));
    const header = Uint32Array.of(picture.width, picture.height, chroma, pixels.length);
    this.#response.write(new Uint8Array(header.buffer));
    this.#response.write(pixels);
  }
}
