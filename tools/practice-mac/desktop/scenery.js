import { COLOURS } from "./brush.js";
import { MENU_HEIGHT, RAMP_GREYS } from "./places.js";

const SKY = ["#27306b", "#7a5a9e", "#f0a07c"];
const HILLS = ["#5a4a8c", "#3c3772", "#242652"];
const MENUS = ["File", "Edit", "View", "Window", "Help"];

/** Dusk over three ranges of hills. */
export function drawWallpaper(brush, { screen }) {
  const { context } = brush;
  const { width, height } = screen;
  const sky = context.createLinearGradient(0, 0, 0, height * 0.75);
  SKY.forEach((colour, index) => sky.addColorStop(index / (SKY.length - 1), colour));
  brush.fill(screen, sky);
  brush.dot(width * 0.66, height * 0.66, Math.min(width, height) * 0.09, "#ffe2b8");
  HILLS.forEach((colour, range) => {
    context.beginPath();
    context.moveTo(0, height);
    for (let x = 0; x <= width + 8; x += 8) {
      const swell = Math.sin(x / (170 + 50 * range) + 2.1 * range) + 0.4 * Math.sin(x / 83 + range);
      context.lineTo(x, height * (0.7 + 0.09 * range + 0.03 * swell));
    }
    context.lineTo(width + 8, height);
    context.fillStyle = colour;
    context.fill();
  });
}

export function drawMenuBar(brush, { screen }, { name, display }) {
  const y = MENU_HEIGHT / 2;
  const light = { colour: COLOURS.light };
  brush.fill({ ...screen, height: MENU_HEIGHT }, COLOURS.night);
  brush.dot(20, y, 6, COLOURS.accent);
  let x = 38 + brush.write(name, 38, y, { ...light, face: "Bold" });
  for (const menu of MENUS) x += 20 + brush.write(menu, x + 20, y, light);
  const size = `${display.width} × ${display.height}${display.scale === 2 ? " Retina" : ""}`;
  if (x + 160 < screen.width) brush.write(size, screen.width - 16, y, { ...light, align: "right" });
}

/** Five exact greys, which show whether a viewer keeps the full range. */
export function drawRamp(brush, { ramp }) {
  const width = ramp.width / RAMP_GREYS.length;
  RAMP_GREYS.forEach((grey, index) => {
    brush.fill({ ...ramp, x: ramp.x + index * width, width }, `rgb(${grey},${grey},${grey})`);
  });
}

export function drawLockScreen(brush, { screen }, { session, user, passwordField }) {
  const [x, y] = [screen.width / 2, screen.height * 0.36];
  const centred = { align: "center", colour: COLOURS.light };
  brush.dot(x, y - 60, 44, COLOURS.accent);
  brush.write(user.slice(0, 1).toUpperCase(), x, y - 60, { ...centred, size: 40, face: "Bold" });
  brush.write(session === "locked" ? "Locked" : "Log in", x, y + 10, {
    ...centred,
    size: 22,
    face: "Bold",
  });
  brush.fill({ x: x - 120, y: y + 40, width: 240, height: 36 }, COLOURS.paper, 18);
  const dots = "•".repeat(Math.min(passwordField.length, 20));
  brush.write(dots || "Password", x, y + 58, {
    align: "center",
    colour: dots ? COLOURS.ink : COLOURS.faint,
  });
}
