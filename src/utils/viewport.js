// Where the Mac's picture sits in the view. A viewport is that rectangle in view points, with the
// zoom, and the pan: how far the picture's centre is from the centre of the usable area.

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** The part of the view that no safe area, keyboard or hinge covers. */
export function usableArea({ width, height, insets = {} }) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return { x: left, y: top, width: width - left - right, height: height - top - bottom };
}

/** Fits the desktop into the area, then zooms and pans it as far as the picture's edges allow. */
export function placePicture(area, desktop, { zoom = MIN_ZOOM, panX = 0, panY = 0 } = {}) {
  zoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const scale = Math.min(area.width / desktop.width, area.height / desktop.height) * zoom;
  const width = desktop.width * scale;
  const height = desktop.height * scale;
  const limit = (pan, overflow) => (overflow > 0 ? clamp(pan, -overflow / 2, overflow / 2) : 0);
  panX = limit(panX, width - area.width);
  panY = limit(panY, height - area.height);
  return {
    x: area.x + (area.width - width) / 2 + panX,
    y: area.y + (area.height - height) / 2 + panY,
    width,
    height,
    zoom,
    panX,
    panY,
  };
}

/** Zooms by `factor`, and carries what was under the view point `from` to `to`. */
export function zoomPicture(area, desktop, viewport, { factor, from, to }) {
  const zoom = clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const growth = zoom / viewport.zoom;
  const pan = (centre, old, start, end) => end - centre + (centre + old - start) * growth;
  return placePicture(area, desktop, {
    zoom,
    panX: pan(area.x + area.width / 2, viewport.panX, from.x, to.x),
    panY: pan(area.y + area.height / 2, viewport.panY, from.y, to.y),
  });
}

/** The nearest point of the area that is at least `margin` from its edges. */
export function nearestInside(area, point, margin = 0) {
  const inside = (value, start, length) => {
    const gap = Math.min(margin, length / 2);
    return clamp(value, start + gap, start + length - gap);
  };
  return { x: inside(point.x, area.x, area.width), y: inside(point.y, area.y, area.height) };
}

/** Pans as little as it takes to show a desktop pixel with `margin` view points around it. */
export function revealPixel(area, desktop, viewport, pixel, margin) {
  const from = toView(viewport, desktop, pixel);
  const to = nearestInside(area, from, margin);
  if (to.x === from.x && to.y === from.y) return viewport;
  return zoomPicture(area, desktop, viewport, { factor: 1, from, to });
}

/** The desktop pixel under a view point. Beside the picture, that is the nearest one on its edge. */
export function toDesktop(viewport, desktop, { x, y }) {
  return {
    x: clamp(((x - viewport.x) * desktop.width) / viewport.width, 0, desktop.width - 1),
    y: clamp(((y - viewport.y) * desktop.height) / viewport.height, 0, desktop.height - 1),
  };
}

export function toView(viewport, desktop, { x, y }) {
  return {
    x: viewport.x + (x * viewport.width) / desktop.width,
    y: viewport.y + (y * viewport.height) / desktop.height,
  };
}
