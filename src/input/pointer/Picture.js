import { Emitter } from "../../utils/Emitter.js";
import {
  nearestInside,
  placePicture,
  revealPixel,
  toDesktop,
  toView,
  usableArea,
  zoomPicture,
} from "../../utils/viewport.js";

/** View points kept between the cursor and the edge of a zoomed picture. */
const CURSOR_MARGIN = 40;

const hasSize = ({ width, height }) => width > 0 && height > 0;
const same = (a, b) => b && Object.keys(a).every((key) => a[key] === b[key]);

/** The Mac's picture in the view, and the cursor on it. Both stay null until the sizes are known. */
export class Picture extends Emitter {
  viewport = null;
  /** In desktop pixels, with fractions kept. */
  cursor = null;

  #area = null;
  #desktop = null;
  #shownCursor = null;

  get cursorInView() {
    return toView(this.viewport, this.#desktop, this.cursor);
  }

  setView(view) {
    const area = usableArea(view);
    if (!hasSize(area)) return;
    this.#area = area;
    this.#refit();
  }

  setDesktop({ width, height }) {
    if (!hasSize({ width, height })) return;
    const old = this.#desktop;
    const [across, down] = old
      ? [this.cursor.x / old.width, this.cursor.y / old.height]
      : [0.5, 0.5];
    this.#desktop = { width, height };
    this.cursor = {
      x: Math.min(across * width, width - 1),
      y: Math.min(down * height, height - 1),
    };
    this.#refit();
  }

  /** Puts the cursor under a view point. The picture stays still, or it would slide from under it. */
  pointAt(point) {
    this.cursor = toDesktop(this.viewport, this.#desktop, nearestInside(this.#area, point));
    this.#show(this.viewport);
  }

  /** Moves the cursor by view points; a zoomed picture follows. */
  moveBy(dx, dy) {
    const { x, y } = this.cursorInView;
    this.cursor = toDesktop(this.viewport, this.#desktop, { x: x + dx, y: y + dy });
    this.#showWithCursor(this.viewport);
  }

  /** The cursor is pushed along by the edges, or the next move would undo the pan. */
  zoom(pinch) {
    this.#show(zoomPicture(this.#area, this.#desktop, this.viewport, pinch));
    this.pointAt(this.cursorInView);
  }

  #refit() {
    if (!this.#area || !this.#desktop) return;
    const { zoom, panX = 0, panY = 0, width } = this.viewport ?? {};
    // The pan grows with the picture, so the same part stays in the middle.
    const growth = width ? placePicture(this.#area, this.#desktop, { zoom }).width / width : 1;
    const pose = { zoom, panX: panX * growth, panY: panY * growth };
    this.#showWithCursor(placePicture(this.#area, this.#desktop, pose));
  }

  #showWithCursor(viewport) {
    this.#show(revealPixel(this.#area, this.#desktop, viewport, this.cursor, CURSOR_MARGIN));
  }

  #show(viewport) {
    if (!same(viewport, this.viewport)) {
      this.viewport = viewport;
      this.emit("viewport", viewport);
    }
    const cursor = this.cursorInView;
    if (same(cursor, this.#shownCursor)) return;
    this.#shownCursor = cursor;
    this.emit("cursor", cursor);
  }
}
