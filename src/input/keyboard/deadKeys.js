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

const JIS_CARET_USAGE = 0x2e;

const isCombining = (text) => /^[\u0300-\u036f]$/.test(text);

function markOf(char) {
  if (isCombining(char)) return char;
  return char ? [...ACCENTS].find(([, forms]) => forms.includes(char))?.[0] : undefined;
}

/** iPadOS has no dead-key flag, so a key is judged by the accent that it reports. */
function looksDead({ usage, text, baseText, mods = [] }) {
  if (text === "" || isCombining(text)) return true;
  const mark = markOf(text);
  if (!mark) return false;
  if (mods.includes("option")) {
    return !mods.includes("shift") && mark === markOf(OPTION_ACCENTS[baseText]);
  }
  if (baseText === "^") return text !== "~" && usage !== JIS_CARET_USAGE;
  return baseText === "´" || baseText === "¨" || baseText === "΄";
}

/** For a dead key, `{ mark, alone }`; both are undefined when the event does not tell the accent. */
export function deadKeyOf(event) {
  if (!(event.dead ?? looksDead(event))) return null;
  const { text, baseText, mods = [] } = event;
  let accent = text;
  if (!accent && mods.includes("option")) accent = OPTION_ACCENTS[baseText];
  else if (!accent && !mods.includes("shift")) accent = baseText;
  const mark = markOf(accent);
  return { mark, alone: mark && (ACCENTS.get(mark)?.[0] ?? mark) };
}

/** What a dead key and the next key's text make together. The system may have joined them already. */
export function compose({ mark, alone = "" }, text) {
  if (text === " ") return alone;
  if (!mark || markOf(text) === mark || text.normalize("NFD").includes(mark)) return text;
  const joined = (text + mark).normalize("NFC");
  if (joined.length === 1) return joined;
  return text.startsWith(alone) ? text : alone + text;
}
