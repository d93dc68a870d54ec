import { COLOURS } from "./brush.js";
import { flowText, ROW_HEIGHT, TITLE_HEIGHT } from "./places.js";

const RADIUS = 12;
const HINTS = [
  "Type here.",
  "",
  "Command-A, C, X, V and Z work,",
  "and so does Option-Delete.",
  "Drag this window by its title.",
];
const BIRDS = "Avocet Bittern Curlew Dunlin Egret Fulmar Godwit Heron Ibis Jay Knot Linnet".split(
  " ",
);
const TINTS = ["#e8684a", "#f2b04e", "#58b09c", "#6c7bd9"];

const wrap = (value, count) => ((value % count) + count) % count;

function drawFrame(brush, rect, title) {
  brush.fill(
    { ...rect, x: rect.x - 1, width: rect.width + 2, height: rect.height + 4 },
    "#0b0e2440",
    RADIUS + 1,
  );
  brush.fill(rect, COLOURS.paper, RADIUS);
  brush.fill({ ...rect, height: TITLE_HEIGHT }, COLOURS.bar, [RADIUS, RADIUS, 0, 0]);
  const middle = rect.y + TITLE_HEIGHT / 2;
  brush.write(title, rect.x + rect.width / 2, middle, { face: "Bold", align: "center" });
}

export function drawEditor(brush, { window, page }, { editor, magnification }) {
  drawFrame(brush, window, "Notes");
  TINTS.slice(0, 3).forEach((tint, at) =>
    brush.dot(window.x + 20 + 18 * at, window.y + TITLE_HEIGHT / 2, 5, tint),
  );
  const { fontSize, cell, lines, caretRow } = flowText(editor, page, magnification);
  const style = { size: fontSize, face: "Mono" };
  const top = (row) => page.y + row * cell.height;
  const span = (row, from, to) => ({
    x: page.x + from * cell.width,
    y: top(row),
    width: (to - from) * cell.width,
    height: cell.height,
  });

  brush.within({ ...page, width: page.width + 2 }, () => {
    const [from, to] = editor.range;
    lines.forEach(({ start, text }, row) => {
      const selected = span(row, Math.max(0, from - start), Math.min(text.length, to - start));
      if (selected.width > 0) brush.fill(selected, COLOURS.selection);
      brush.write(text.replaceAll("\t", " "), page.x, top(row + 0.5), style);
    });
    const hintStyle = { ...style, colour: COLOURS.faint };
    if (!editor.text)
      HINTS.forEach((hint, row) => brush.write(hint, page.x + 4, top(row + 0.5), hintStyle));
    // The caret does not blink, so that a screen left alone is still.
    const column = editor.caret - lines[caretRow].start;
    if (from === to) brush.fill({ ...span(caretRow, column, column), width: 2 }, COLOURS.accent);
  });
}

/** The list has no ends, so every scroll moves it by exactly what was sent. */
export function drawList(brush, { list }, { scrollOffset }) {
  drawFrame(brush, list, "Scroll me");
  const rows = { ...list, y: list.y + TITLE_HEIGHT, height: list.height - TITLE_HEIGHT - RADIUS };
  const first = Math.floor(scrollOffset.y / ROW_HEIGHT);
  const slide = wrap(scrollOffset.x, list.width);
  brush.within(rows, () => {
    for (let row = first; row <= first + rows.height / ROW_HEIGHT + 1; row++) {
      const y = rows.y + (row + 0.5) * ROW_HEIGHT - scrollOffset.y;
      for (const x of [list.x - slide, list.x - slide + list.width]) {
        brush.dot(x + 22, y, 5, TINTS[wrap(row, TINTS.length)]);
        brush.write(BIRDS[wrap(row, BIRDS.length)], x + 38, y, { size: 15 });
        brush.write(`${wrap(row, 1200) + 1}`, x + list.width - 18, y, {
          colour: COLOURS.faint,
          align: "right",
        });
      }
      brush.fill(
        { x: list.x + 38, y: y + ROW_HEIGHT / 2, width: list.width, height: 1 },
        COLOURS.bar,
      );
    }
  });
}

export function drawAnimation(brush, { animation: card }, { animation: playing }, now) {
  brush.fill(card, COLOURS.night, RADIUS);
  brush.write("Motion and sound", card.x + 16, card.y + 24, {
    face: "Bold",
    colour: COLOURS.light,
  });
  const toggle = { x: card.x + card.width - 54, y: card.y + 13, width: 38, height: 22 };
  brush.fill(toggle, playing ? COLOURS.accent : COLOURS.faint, 11);
  brush.dot(toggle.x + (playing ? 27 : 11), toggle.y + 11, 8, COLOURS.paper);

  const bars = Math.floor((card.width - 24) / 12);
  const [middle, reach] = [card.y + (card.height + 36) / 2, card.height - 70];
  for (let bar = 0; bar < bars; bar++) {
    const wave =
      Math.sin(bar * 0.45 - (playing ? now / 160 : 0)) *
      Math.sin(((bar + 1) / (bars + 1)) * Math.PI);
    const height = 6 + Math.abs(wave) * reach * (playing ? 1 : 0.4);
    const tint = TINTS[Math.floor((bar / bars) * TINTS.length)];
    brush.fill({ x: card.x + 16 + bar * 12, y: middle - height / 2, width: 6, height }, tint, 3);
  }
}

const spelled = (name) =>
  name.replace(/[A-Z]/g, " $&").replace(/(^| )./g, (first) => first.toUpperCase());

export function drawHeldKeys(brush, { keys }, desktop) {
  const y = keys.y + keys.height / 2;
  const buttons = desktop.heldButtons.map((button) => `${button}Button`);
  const held = [...(desktop.capsLock ? ["capsLock"] : []), ...desktop.heldKeys, ...buttons];
  const { modifiers, key } = desktop.lastShortcut ?? {};
  brush.fill(keys, COLOURS.night, RADIUS);
  brush.within(keys, () => {
    const x =
      keys.x + 28 + brush.write("Held", keys.x + 16, y, { face: "Bold", colour: COLOURS.light });
    brush.write(held.map(spelled).join("  +  ") || "Nothing", x, y, {
      colour: held.length > 0 ? TINTS[1] : "#a3a8c2",
    });
    if (!key || held.length > 2) return;
    const label = `Last shortcut: ${[...modifiers, key].map(spelled).join("-")}`;
    brush.write(label, keys.x + keys.width - 16, y, { colour: "#a3a8c2", align: "right" });
  });
}
