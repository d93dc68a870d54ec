export const RAMP_GREYS = [0, 16, 235, 243, 255];
export const MENU_HEIGHT = 30;
export const TITLE_HEIGHT = 38;
export const ROW_HEIGHT = 36;
const FONT_SIZE = 16;
/** The advance of the editor's monospaced typeface, and its line height, for each point of size. */
const CELL = { width: 0.612, height: 1.5 };
const MARGIN = 24;
const FOOTER_HEIGHT = 44;
const SWATCH_WIDTH = 32;

const rect = (x, y, width, height) => ({ x, y, width, height });

export const contains = ({ x, y, width, height }, point) =>
  point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;

/** Where everything is, in points. `shift` is how far the editor's window has been dragged. */
export function arrange({ width, height }, shift) {
  const top = MENU_HEIGHT + MARGIN;
  const footerY = height - MARGIN - FOOTER_HEIGHT;
  const room = rect(MARGIN, top, width - 2 * MARGIN, footerY - MARGIN - top);
  const sideWidth = Math.round(Math.min(320, room.width * 0.36));
  const sideX = width - MARGIN - sideWidth;
  const animation = rect(sideX, top, sideWidth, Math.round(Math.min(200, room.height * 0.4)));
  const listY = top + animation.height + MARGIN;
  const window = rect(
    Math.round(MARGIN + room.width * 0.03 + shift.x),
    Math.max(MENU_HEIGHT, Math.round(top + room.height * 0.05 + shift.y)),
    Math.round((room.width - sideWidth) * 0.86),
    Math.round(room.height * 0.8),
  );
  const ramp = rect(MARGIN, footerY, SWATCH_WIDTH * RAMP_GREYS.length, FOOTER_HEIGHT);
  const keysX = ramp.x + ramp.width + MARGIN;
  return {
    screen: rect(0, 0, width, height),
    window,
    titleBar: { ...window, height: TITLE_HEIGHT },
    page: rect(
      window.x + 20,
      window.y + TITLE_HEIGHT + 14,
      window.width - 40,
      window.height - TITLE_HEIGHT - 28,
    ),
    animation,
    list: rect(sideX, listY, sideWidth, top + room.height - listY),
    ramp,
    keys: rect(keysX, footerY, width - MARGIN - keysX, FOOTER_HEIGHT),
  };
}

/** The editor's text cut into the lines that show, scrolled so that the caret is among them. */
export function flowText({ text, caret }, page, magnification) {
  const fontSize = FONT_SIZE * magnification;
  const cell = { width: CELL.width * fontSize, height: CELL.height * fontSize };
  const columns = Math.max(1, Math.floor(page.width / cell.width));
  const rows = Math.max(1, Math.floor(page.height / cell.height));
  const lines = [];
  let start = 0;
  for (const paragraph of text.split("\n")) {
    for (let at = 0; at === 0 || at < paragraph.length; at += columns) {
      lines.push({ start: start + at, text: paragraph.slice(at, at + columns) });
    }
    start += paragraph.length + 1;
  }
  const caretLine = lines.findLastIndex((line) => line.start <= caret);
  const first = Math.max(0, caretLine - rows + 1);
  return { fontSize, cell, lines: lines.slice(first, first + rows), caretRow: caretLine - first };
}
