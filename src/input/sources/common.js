/**
 * Handles the raw events that are the same on every platform: focus, keyboard, and an input
 * method's compose, commit, finish and delete. Only what is committed becomes text.
 */
export function createCommonSource(emit) {
  let marked = "";

  function mark(t, text) {
    if (text === marked) return;
    marked = text;
    emit({ t, type: "composition", text });
  }

  function commit(t, text) {
    if (text) emit({ t, type: "text", text });
    mark(t, "");
  }

  return {
    get marked() {
      return marked;
    },

    feed(raw) {
      const { kind, t } = raw;
      if (kind === "compose") mark(t, raw.text);
      else if (kind === "commit") commit(t, raw.text);
      else if (kind === "finish") commit(t, marked);
      else if (kind === "delete" && raw.count > 0) {
        emit({ t, type: "text", text: "\b".repeat(raw.count) });
      } else if (kind === "keyboard") emit({ t, type: "keyboard", attached: raw.attached });
      else if (kind === "focus") {
        if (!raw.focused) mark(t, "");
        emit({ t, type: "focus", focused: raw.focused });
      }
    },
  };
}

/** The names of the modifiers whose bits are set in `state`. */
export const modsOf = (state, bits) => Object.keys(bits).filter((name) => state & bits[name]);

/** Pairs a platform's key codes, given in usage order, with the usages from `first` upward. */
export const usageRun = (first, codes) => codes.map((code, i) => [code, first + i]);

export const range = (first, count) => Array.from({ length: count }, (_, i) => first + i);

/** One notch of a mouse wheel scrolls three lines. */
export const POINTS_PER_NOTCH = 30;

/** A turn of a wheel as one event for each notch. Positive is up or left. */
export function wheelNotches(event, across, up) {
  const count = Math.ceil(Math.max(Math.abs(across), Math.abs(up)));
  const [dx, dy] = [across, up].map((notches) => (notches / count) * POINTS_PER_NOTCH || 0);
  return range(0, count).map(() => ({ ...event, type: "scroll", dx, dy, phase: "wheel" }));
}
