export const PRESETS = [
  { id: "native", label: "Native", widthFormula: "W", scale: 1 },
  { id: "larger", label: "Larger desktop", widthFormula: "round(W * 1.5)", scale: 1 },
  { id: "retina", label: "Retina", widthFormula: "W", scale: 2 },
];

const LARGER_FACTOR = 1.5;
// A phone's own points would make a desktop too small for the Mac's windows.
const MIN_SHORT_SIDE = 600;
export const MAX_SIDE_PIXELS = 5120;
// The most that one HEVC level 5.1 picture holds.
export const MAX_PIXELS = 8_912_896;

// The Mac creates a display of odd size, but never streams it.
const nearestEven = (value) => Math.max(2, 2 * Math.round(value / 2));
const evenBelow = (value) => Math.max(2, 2 * Math.floor(value / 2 + 1e-6));

/** The longest long side and short side, in pixels, that every usable decoder takes. */
function sideLimits(decoders) {
  const hevc = [decoders?.hevc444, decoders?.hevc420].filter(Boolean);
  const usable = hevc.length > 0 ? hevc : [decoders?.h264].filter(Boolean);
  const least = (pick) =>
    Math.min(MAX_SIDE_PIXELS, ...usable.map((limit) => pick(limit.maxWidth, limit.maxHeight)));
  return { long: least(Math.max), short: least(Math.min) };
}

/** The desktop that a preset gives on a view of this size: points, and pixels per point. */
export function presetSize(presetId, view, decoders) {
  const { scale } = PRESETS.find((preset) => preset.id === presetId);
  const enlarge = Math.max(1, MIN_SHORT_SIDE / Math.min(view.width, view.height));
  const factor = enlarge * (presetId === "larger" ? LARGER_FACTOR : 1);
  const width = nearestEven(Math.round(view.width * factor));
  const height = nearestEven(Math.round(view.height * factor));

  const limits = sideLimits(decoders);
  const shrink = Math.min(
    1,
    limits.long / (Math.max(width, height) * scale),
    limits.short / (Math.min(width, height) * scale),
    Math.sqrt(MAX_PIXELS / (width * height * scale * scale)),
  );
  return { width: evenBelow(width * shrink), height: evenBelow(height * shrink), scale };
}

export const isSameSize = (a, b) =>
  a?.width === b?.width && a?.height === b?.height && a?.scale === b?.scale;
