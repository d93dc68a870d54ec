import { createCanvas } from "@napi-rs/canvas";
import { createBrush } from "./brush.js";
import { cornersOf, CURSORS } from "./cursors.js";
import { drawLockScreen, drawMenuBar, drawRamp, drawWallpaper } from "./scenery.js";
import { drawAnimation, drawEditor, drawHeldKeys, drawList } from "./windows.js";

/** Draws a desktop at one size. The canvas may be taller than the display, to fill its strips. */
export class Painter {
  #desktop;
  #drawsCursor;
  #brush;
  #wallpaper;

  constructor(desktop, { width, height, drawsCursor = false } = desktop.display) {
    this.#desktop = desktop;
    this.#drawsCursor = drawsCursor;
    this.canvas = createCanvas(width, height);
    const context = this.canvas.getContext("2d");
    context.scale(desktop.display.scale, desktop.display.scale);
    this.#brush = createBrush(context);
    drawWallpaper(this.#brush, desktop.places);
    this.#wallpaper = context.getImageData(0, 0, width, height);
  }

  /** The picture at a moment of the animation, as RGBA bytes. */
  paint(now) {
    const desktop = this.#desktop;
    const { places } = desktop;
    const layers =
      desktop.session === "console"
        ? [drawAnimation, drawList, drawEditor, drawMenuBar, drawHeldKeys, drawRamp]
        : [drawLockScreen];
    this.#brush.context.putImageData(this.#wallpaper, 0, 0);
    for (const draw of layers) draw(this.#brush, places, desktop, now);
    if (this.#drawsCursor) this.#drawCursor();
    return Buffer.from(this.canvas.data());
  }

  #drawCursor() {
    const { context } = this.#brush;
    const { cursor, pointer, display } = this.#desktop;
    const [hotX, hotY] = CURSORS[cursor].hot;
    context.beginPath();
    for (const [x, y] of cornersOf(cursor)) {
      context.lineTo(pointer.x / display.scale + x - hotX, pointer.y / display.scale + y - hotY);
    }
    context.closePath();
    Object.assign(context, { strokeStyle: "white", lineWidth: 2.4, fillStyle: "black" });
    context.stroke();
    context.fill();
  }
}
