import assert from "node:assert/strict";
import { test } from "node:test";
import { BLUE } from "../../constants/colors.js";

function channels(colour) {
  if (colour.startsWith("#")) return [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return colour.match(/[\d.]+/g).map(Number);
}

/** The colour seen when translucent layers, top first, lie on the last one. */
const flatten = (...layers) =>
  layers
    .map(channels)
    .reduceRight((under, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + under[index] * (1 - alpha)),
    );

function luminance(rgb) {
  const [r, g, b] = rgb
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function assertContrast(least, ink, ...ground) {
  const [dark, light] = [flatten(ink), flatten(...ground)].map(luminance).sort((a, b) => a - b);
  const ratio = (light + 0.05) / (dark + 0.05);
  assert.ok(ratio >= least, `${ink} on ${ground.join(" over ")} is ${ratio.toFixed(2)}`);
}

const { text, muted, accentText, card, field, groundStart, groundEnd, selected } = BLUE;

test("text meets WCAG AA on every ground that it is used on", () => {
  for (const ink of [text, muted, accentText]) {
    for (const ground of [groundStart, groundEnd, card, field, selected]) {
      assertContrast(4.5, ink, ground);
    }
    assertContrast(4.5, ink, BLUE.glass, groundEnd);
    assertContrast(4.5, ink, BLUE.press, card);
    assertContrast(4.5, ink, BLUE.tile, card);
  }
  for (const ink of [BLUE.danger, BLUE.success, BLUE.warning, BLUE.placeholder]) {
    assertContrast(4.5, ink, card);
  }
  assertContrast(4.5, BLUE.placeholder, field);
  assertContrast(4.5, BLUE.onAccent, BLUE.accent);
  assertContrast(4.5, text, BLUE.dangerFill);
  assertContrast(4.5, text, BLUE.badge);
});

test("notices and their buttons meet WCAG AA", () => {
  for (const notice of Object.values(BLUE.notice)) {
    assertContrast(4.5, notice.text, notice.fill);
    assertContrast(4.5, text, notice.text);
  }
});

test("the edges of fields, switches and radios stand out from their card", () => {
  for (const edge of [BLUE.outline, BLUE.accent, BLUE.switchOn]) assertContrast(3, edge, card);
});
