/** Each combining mark, then the forms in which keyboards report it. The first is what Space types. */
const ACCENTS = new Map([
  ["\u0300", "`ˋ"],
  ["\u0301", "´'ˊ΄"],
  ["\u0302", "^ˆ"],
  ["\u0303", "~˜"],
  ["\u0304", "¯"],
  ["\u0306", "˘"],
  ["\u0307", "˙"],
  ["\u0308", '¨"'],
  ["\u030a", "˚°"],
  ["\u030b", "˝"],
  ["\u030c", "ˇ"],
  ["\u0327", "¸"],
  ["\u0328", "˛"],
]);

/** The accents that Option gives these keys on Apple's layouts. */
const OPTION_ACCENTS = { e: "´", u: "¨", i: "^", n: "~", "`": "`" };

/** What Shift makes of the accent keys of German, French and Nordic keyboards, by usage and label. */
const SHIFT_ACCENTS = { "2e ´": "`", "2f ^": "¨", "30 ¨": "^" };

const JIS_CARET_USAGE = 0x2e;
/** Where French keyboards have a grave accent. Elsewhere that sign is a plain backquote. */
const FRENCH_GRAVE_USAGES = [0x31, 0x32];

const isCombining = (text) => /^[\u0300-\u036f]$/.test(text);

/** The combining mark of an accent, in any of its forms. */
export function markOf(char) {
  if (isCombining(char)) return char;
  return char ? [...ACCENTS].find(([, forms]) => forms.includes(char))?.[0] : undefined;
}

/** The accent as it is printed on its key. */
export const printedAccent = (char) => ACCENTS.get(markOf(char))?.[0] ?? char;

/** iPadOS has no dead-key flag, so a key is judged by the accent that it reports. */
function looksDead({ usage, text, baseText, mods = [] }) {
  if (text === "" || isCombining(text)) return true;
  const mark = markOf(text);
  if (!mark) return false;
  if (mods.includes("option")) {
    return !mods.includes("shift") && mark === markOf(OPTION_ACCENTS[baseText]);
  }
  if (baseText === "^") return !"~°".includes(text) && usage !== JIS_CARET_USAGE;
  if (baseText === "`") return FRENCH_GRAVE_USAGES.includes(usage) && text === "`";
  return baseText === "´" || baseText === "¨" || baseText === "΄";
}

/** For a dead key, `{ mark, alone }`; both are undefined when the event does not tell the accent. */
export function deadKeyOf(event) {
  if (!(event.dead ?? looksDead(event))) return null;
  const { usage, text, baseText, mods = [] } = event;
  let accent = text;
  if (!accent && mods.includes("option")) accent = OPTION_ACCENTS[baseText];
  else if (!accent && mods.includes("shift"))
    accent = SHIFT_ACCENTS[`${usage?.toString(16)} ${baseText}`];
  else accent ||= baseText;
  const mark = markOf(accent);
  return { mark, alone: mark && printedAccent(mark) };
}

/** What a dead key and the next key's text make together. The system may have joined them already. */
export function compose({ mark, alone = "" }, text) {
  if (text === " ") return alone;
  if (!mark || markOf(text) === mark || text.normalize("NFD").includes(mark)) return text;
  const joined = (text + mark).normalize("NFC");
  if (joined.length === 1) return joined;
  return text.startsWith(alone) ? text : alone + text;
}
