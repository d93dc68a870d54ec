/** Outlines in points, and the point of each that does the pointing. */
export const CURSORS = {
  arrow: {
    id: 1000,
    hot: [3, 3],
    outline: "3,3 3,19 7,15.5 9.6,21.5 12.2,20.4 9.6,14.5 14.5,14.5",
  },
  text: {
    id: 1001,
    hot: [6, 11],
    outline: "3,3 10,3 10,4 7,4 7,18 10,18 10,19 3,19 3,18 6,18 6,4 3,4",
  },
  hand: {
    id: 1002,
    hot: [8, 3],
    outline: "7,3 9.5,3 9.5,9 17,10.5 17,16 15.5,20 8,20 3,13.5 4.5,12 7,14",
  },
};

const BORDER = 1.2;
const shapes = new Map();

export const cornersOf = (name) =>
  CURSORS[name].outline.split(" ").map((pair) => pair.split(",").map(Number));

/** Distance from a point to the outline; negative inside it. */
function signedDistance(corners, x, y) {
  let nearest = Infinity;
  let inside = false;
  corners.forEach(([ax, ay], index) => {
    const [bx, by] = corners.at(index - 1);
    const [dx, dy] = [bx - ax, by - ay];
    const along = clamp(((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy));
    nearest = Math.min(nearest, Math.hypot(x - ax - along * dx, y - ay - along * dy));
    if (ay > y !== by > y && x < ax + ((y - ay) * dx) / dy) inside = !inside;
  });
  return inside ? -nearest : nearest;
}

const clamp = (value) => Math.min(1, Math.max(0, value));

/** Black with a white border, premultiplied. Drawn by hand, so that clips need no canvas. */
function rasterise(name) {
  const corners = cornersOf(name);
  const [width, height] = [0, 1].map(
    (axis) => Math.ceil(Math.max(...corners.map((at) => at[axis]))) + 3,
  );
  const rgba = Buffer.alloc(4 * width * height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const distance = signedDistance(
      corners,
      (pixel % width) + 0.5,
      Math.floor(pixel / width) + 0.5,
    );
    const alpha = Math.round(255 * clamp(BORDER + 0.5 - distance));
    rgba.fill(Math.round(alpha * clamp(distance + 0.5)), 4 * pixel, 4 * pixel + 3);
    rgba[4 * pixel + 3] = alpha;
  }
  const { id, hot } = CURSORS[name];
  return { id, width, height, hotX: hot[0], hotY: hot[1], rgba };
}

export function cursorShape(name) {
  if (!shapes.has(name)) shapes.set(name, rasterise(name));
  return shapes.get(name);
}
