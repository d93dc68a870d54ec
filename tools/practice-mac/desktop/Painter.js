import { createCanvas } from "@napi-rs/canvas";
import { createBrush } from "./brush.js";
import { cornersOf, CURSORS } from "./cursors.js";
import { drawLockScreen, drawMenuBar, drawRamp, drawWallpaper } from "./scenery.js";
import { drawAnimation, drawEditor, drawHeldKeys, drawList } from "./windows.js";

const SHADOW = 6;
const CURSOR_REACH = 24;

const grown = ({ x, y, width, height }, by) => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

/** Each part of the screen that can change by itself: where it is, and what it depends on. */
function describeParts(desktop, places, now) {
  const { editor, heldKeys, heldButtons, capsLock, lastShortcut } = desktop;
  return [
    [places.screen, desktop.session, desktop.passwordField.length],
    [grown(places.window, SHADOW), editor.text, editor.anchor, editor.caret, desktop.magnification],
    [places.list, desktop.scrollOffset],
    [places.animation, desktop.animation && now],
    [places.keys, heldKeys, heldButtons, capsLock, lastShortcut],
  ];
}

/**
 * Keeps a picture of a desktop up to date, drawing only the parts that have changed. The picture
 * may be taller than the display, to fill its strips.
 */
export class Painter {
  #desktop;
  #drawsCursor;
  #canvas;
  #brush;
  #parts = [];

  constructor(desktop, { width, height, drawsCursor }) {
    this.#desktop = desktop;
    this.#drawsCursor = drawsCursor;
    this.#canvas = createCanvas(width, height);
    const context = this.#canvas.getContext("2d");
    context.scale(desktop.display.scale, desktop.display.scale);
    this.#brush = createBrush(context);
    /** RGBA. */
    this.pixels = Buffer.alloc(4 * width * height);
  }

  /** Brings `pixels` to this moment, and returns the areas that it drew, in pixels. */
  paint(now) {
    const { places, pointer, cursor, display } = this.#desktop;
    const parts = describeParts(this.#desktop, places, now);
    const tip = { x: pointer.x / display.scale, y: pointer.y / display.scale, width: 0, height: 0 };
    if (this.#drawsCursor) parts.push([grown(tip, CURSOR_REACH), cursor]);

    const before = this.#parts;
    this.#parts = parts.map((part) => ({ rect: part[0], state: JSON.stringify(part) }));
    const changed = this.#parts.flatMap(({ rect, state }, index) =>
      state === before[index]?.state ? [] : [this.#cover(rect, before[index]?.rect ?? rect)],
    );
    const areas = changed.filter(({ width, height }) => width > 0 && height > 0);
    for (const area of areas) this.#redraw(area, places, tip, now);
    return areas;
  }

  /** The whole pixels under two rectangles that are given in points. */
  #cover(...rects) {
    const { scale } = this.#desktop.display;
    const span = (start, size) => {
      const from = Math.floor(scale * Math.min(...rects.map((rect) => rect[start])));
      const to = Math.ceil(scale * Math.max(...rects.map((rect) => rect[start] + rect[size])));
      const first = Math.max(0, from);
      return { [start]: first, [size]: Math.min(this.#canvas[size], to) - first };
    };
    return { ...span("x", "width"), ...span("y", "height") };
  }

  #redraw(area, places, tip, now) {
    const desktop = this.#desktop;
    const layers =
      desktop.session === "console"
        ? [drawWallpaper, drawAnimation, drawList, drawEditor, drawMenuBar, drawHeldKeys, drawRamp]
        : [drawWallpaper, drawLockScreen];
    const inPoints = Object.entries(area).map(([key, size]) => [key, size / desktop.display.scale]);
    this.#brush.within(Object.fromEntries(inPoints), () => {
      for (const draw of layers) draw(this.#brush, places, desktop, now);
      if (this.#drawsCursor) this.#drawCursor(tip);
    });

    const { x, y, width, height } = area;
    const { data } = this.#brush.context.getImageData(x, y, width, height);
    for (let row = 0; row < height; row++) {
      const line = data.subarray(4 * row * width, 4 * (row + 1) * width);
      this.pixels.set(line, 4 * ((y + row) * this.#canvas.width + x));
    }
  }

  #drawCursor(tip) {
    const { context } = this.#brush;
    const { cursor } = this.#desktop;
    const [hotX, hotY] = CURSORS[cursor].hot;
    context.beginPath();
    for (const [x, y] of cornersOf(cursor)) context.lineTo(tip.x + x - hotX, tip.y + y - hotY);
    context.closePath();
    Object.assign(context, { strokeStyle: "white", lineWidth: 2.4, fillStyle: "black" });
    context.stroke();
    context.fill();
  }
}
