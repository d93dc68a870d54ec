import { Emitter } from "../../utils/Emitter.js";

/** A Mac's pictures are in Display P3, and an sRGB canvas would clip them. */
export const CANVAS_OPTIONS = { alpha: false, colorSpace: "display-p3" };

/** The page's video sink: holds a connection's newest picture, and emits "picture" for each. */
export class PictureSink extends Emitter {
  /** A VideoFrame, a canvas once the connection is over, or null before the first. */
  picture = null;
  width = 0;
  height = 0;
  #frozen = false;

  show(frame) {
    if (this.#frozen) {
      frame.close();
      return;
    }
    this.picture?.close();
    this.picture = frame;
    this.width = frame.displayWidth;
    this.height = frame.displayHeight;
    this.emit("picture");
  }

  /** Gives the frame back to its decoder, and keeps a copy for a view that is mounted later. */
  freeze() {
    const frame = this.#frozen ? null : this.picture;
    this.#frozen = true;
    if (!frame) return;
    this.picture = new OffscreenCanvas(this.width, this.height);
    this.picture.getContext("2d", CANVAS_OPTIONS).drawImage(frame, 0, 0);
    frame.close();
  }
}
