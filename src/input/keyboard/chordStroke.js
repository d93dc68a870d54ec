import { hasRole, usKey, usLabelAt } from "./keyTable.js";
import { shiftedOnUs } from "./MacLayout.js";
import { isLatin, isLetter, keysymOf, textStroke } from "./strokes.js";

/** Some keyboards print these on a digit key, and shortcuts for zooming need them. */
const ZOOM_SIGNS = ["+", "-"];

const isDigitKey = (keyCode) => /\d/.test(usLabelAt(keyCode));

/**
 * A printing key pressed as part of a shortcut. `label` is its character without modifiers. A
 * hardware key also has its key code as `position`, and may have `shifted`, its upper symbol.
 */
export function chordStroke({ label, shifted, position }, modifiers, layout) {
  const char = label.toLowerCase();
  const shift = hasRole(modifiers, "shift");
  const place = position ?? usKey(char)?.keyCode;

  // Every layout has the digits in the same places, but a French Mac would add Shift to reach one,
  // and take a screenshot for Command-3.
  const meansDigit = !isLetter(char) && (shift || !ZOOM_SIGNS.includes(char));
  if (isDigitKey(place) && meansDigit)
    return { keysym: keysymOf(usLabelAt(place)), keyCode: place };

  // Keyboards for other scripts carry the US labels too.
  const latin = isLatin(char) ? char : (usLabelAt(place) ?? char);
  const keysym = keysymOf(shift && isLetter(latin) ? latin.toUpperCase() : latin);
  // Given a keysym alone, the Mac drops Option unless Command is down, and sets Shift to suit.
  const dropsOption = hasRole(modifiers, "option") && !hasRole(modifiers, "command");
  const keysymWorks = isLatin(char) && layout.typesLatin && !dropsOption;
  if (keysymWorks && (!shift || isLetter(char))) return { keysym };

  const sameLabel = label === shifted ? undefined : layout.keyCodeOf(latin);
  if (sameLabel !== undefined && !isDigitKey(sameLabel)) return { keysym, keyCode: sameLabel };
  const symbol = shifted ?? (layout.isWhollyKnown ? shiftedOnUs(char) : undefined);
  return keysymWorks && symbol ? textStroke(symbol) : { keysym, keyCode: place };
}
