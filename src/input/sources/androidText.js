import { TEXT_OF_KEY } from "../keyboard/keyTable.js";
import { createCommonSource } from "./common.js";

/** How far back an input method may correct, in UTF-16 units. */
const KEPT_UNITS = 64;

/**
 * An Android input method names text by its place in a field, in UTF-16 units, and the Mac only
 * takes Delete and typing at its caret. So the end of that imagined field is kept here.
 * Key events go out through the returned `emit`, since they change the field too.
 */
export function createAndroidText(onEvent) {
  let caret = 0;
  let recent = "";

  function follow(text) {
    for (const char of text) {
      const erased = char === "\b" ? ([...recent].at(-1)?.length ?? 1) : 0;
      caret = Math.max(0, caret + (erased ? -erased : char.length));
      recent = erased ? recent.slice(0, -erased) : (recent + char).slice(-KEPT_UNITS);
    }
  }

  function emit(event) {
    if (event.type === "text") follow(event.text);
    else if (event.key in TEXT_OF_KEY) follow(TEXT_OF_KEY[event.key]);
    // Any other key may move the Mac's caret, and a lost focus may too.
    else if (event.type !== "composition") recent = "";
    onEvent(event);
  }

  const common = createCommonSource(emit);

  function deleteUnits({ t, count }) {
    const known = recent.slice(-count);
    common.feed({ t, kind: "delete", count: count - known.length + [...known].length });
  }

  /** The range may take in the composition. One that reaches beyond what is kept is left alone. */
  function replace({ t, start, end, text }) {
    const [from, to] = [start, end].map((at) => at - caret + recent.length).sort((a, b) => a - b);
    const field = recent + common.marked;
    if (from < 0 || to > field.length) {
      common.feed({ t, kind: "finish" });
      if (from === to) common.feed({ t, kind: "commit", text });
      return;
    }
    const before = [...recent];
    const after = [...(field.slice(0, from) + text + field.slice(to))];
    let same = 0;
    while (same < before.length && before[same] === after[same]) same++;
    common.feed({ t, kind: "delete", count: before.length - same });
    common.feed({ t, kind: "commit", text: after.slice(same).join("") });
  }

  function feed(raw) {
    if (raw.kind === "field") [caret, recent] = [raw.caret, ""];
    else if (raw.kind === "deleteUnits") deleteUnits(raw);
    else if (raw.kind === "replace") replace(raw);
    else common.feed(raw);
  }

  return { emit, feed };
}
