import { fileURLToPath } from "node:url";
import { GlobalFonts } from "@napi-rs/canvas";

const FONT_FILES = {
  PracticeText: "urbanist/500Medium/Urbanist_500Medium.ttf",
  PracticeBold: "urbanist/700Bold/Urbanist_700Bold.ttf",
  PracticeMono: "space-mono/400Regular/SpaceMono_400Regular.ttf",
};
for (const [family, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(
    fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`)),
    family,
  );
}

export const COLOURS = {
  ink: "#22283a",
  faint: "#737a8c",
  paper: "#fffdf9",
  bar: "#f1ede6",
  night: "#1c2240",
  light: "#f4f1ff",
  accent: "#e8684a",
  selection: "#ffd9c7",
};

/** The few strokes that the desktop is made of, in points. */
export function createBrush(context) {
  const trace = ({ x, y, width, height }, radius) => {
    context.beginPath();
    context.roundRect(x, y, Math.max(0, width), Math.max(0, height), radius);
  };
  return {
    context,

    fill(rect, colour, radius = 0) {
      context.fillStyle = colour;
      trace(rect, radius);
      context.fill();
    },

    dot(x, y, radius, colour) {
      this.fill(
        { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
        colour,
        radius,
      );
    },

    /** Writes one line, centred on `y`, and returns its width. */
    write(text, x, y, { size = 14, face = "Text", colour = COLOURS.ink, align = "left" } = {}) {
      context.font = `${size}px Practice${face}, sans-serif`;
      context.fillStyle = colour;
      context.textAlign = align;
      context.textBaseline = "middle";
      context.fillText(text, x, y);
      return context.measureText(text).width;
    },

    within(rect, draw) {
      context.save();
      trace(rect, 0);
      context.clip();
      draw();
      context.restore();
    },
  };
}
