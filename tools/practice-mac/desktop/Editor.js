const UNDO_STEPS = 200;
const graphemes = new Intl.Segmenter();

const lineStart = (text, at) => (at === 0 ? 0 : text.lastIndexOf("\n", at - 1) + 1);
const lineEnd = (text, at) => (text.includes("\n", at) ? text.indexOf("\n", at) : text.length);
const isWordPart = (character) => /[\p{L}\p{N}_]/u.test(character);

function wordEdge(text, from, step) {
  const next = (at) => text[step < 0 ? at - 1 : at];
  let at = from;
  while (next(at) && !isWordPart(next(at))) at += step;
  while (next(at) && isWordPart(next(at))) at += step;
  return at;
}

function sameColumn(text, at, inLine) {
  if (inLine < 0 || inLine > text.length) return inLine < 0 ? 0 : text.length;
  return Math.min(lineStart(text, inLine) + at - lineStart(text, at), lineEnd(text, inLine));
}

/** Where each chord takes the caret. With Shift added, it selects up to there. */
const MOVES = {
  left: (text, at) => graphemes.segment(text).containing(at - 1)?.index ?? 0,
  right: (text, at) => at + (graphemes.segment(text).containing(at)?.segment.length ?? 0),
  up: (text, at) => sameColumn(text, at, lineStart(text, at) - 1),
  down: (text, at) => sameColumn(text, at, lineEnd(text, at) + 1),
  "option+left": (text, at) => wordEdge(text, at, -1),
  "option+right": (text, at) => wordEdge(text, at, 1),
  "command+left": lineStart,
  "command+right": lineEnd,
  "command+up": () => 0,
  "command+down": (text) => text.length,
  "control+a": lineStart,
  "control+e": lineEnd,
};

/** Each chord deletes as far as this move would go. */
const DELETIONS = {
  delete: "left",
  forwardDelete: "right",
  "option+delete": "option+left",
  "option+forwardDelete": "option+right",
  "command+delete": "command+left",
  "control+k": "command+right",
};

/** A plain text editor with a Mac's key bindings. */
export class Editor {
  #past = [];
  #future = [];
  #typing = false;
  text = "";
  caret = 0;
  anchor = 0;

  get range() {
    return [Math.min(this.anchor, this.caret), Math.max(this.anchor, this.caret)];
  }

  get selection() {
    return this.text.slice(...this.range);
  }

  /** A run of typing is undone as one step. */
  type(text) {
    this.replaceSelection(text, this.#typing);
    this.#typing = true;
  }

  replaceSelection(text, joinsLastStep = false) {
    if (!joinsLastStep) this.#past = [...this.#past.slice(-UNDO_STEPS), this.#snapshot()];
    const [start, end] = this.range;
    this.#future = [];
    this.text = this.text.slice(0, start) + text + this.text.slice(end);
    this.select(start + text.length);
  }

  select(anchor, caret = anchor) {
    Object.assign(this, { anchor, caret });
    this.#typing = false;
  }

  selectWord(at) {
    const end = wordEdge(this.text, at, 1);
    this.select(wordEdge(this.text, end, -1), end);
  }

  selectLine(at) {
    this.select(lineStart(this.text, at), lineEnd(this.text, at));
  }

  perform(chord) {
    const unshifted = chord.replace("shift+", "");
    if (chord === "command+a") this.select(0, this.text.length);
    else if (chord === "command+z") this.#travel(this.#past, this.#future);
    else if (chord === "shift+command+z") this.#travel(this.#future, this.#past);
    else if (chord === "shift+return") this.type("\n");
    else if (unshifted in MOVES) this.#move(unshifted, chord !== unshifted);
    else if (unshifted in DELETIONS) {
      if (!this.selection) this.#move(DELETIONS[unshifted], true);
      if (this.selection) this.replaceSelection("");
    }
  }

  #move(name, selects) {
    const edge = this.selection && !selects ? ["left", "right"].indexOf(name) : -1;
    const caret = edge >= 0 ? this.range[edge] : MOVES[name](this.text, this.caret);
    this.select(selects ? this.anchor : caret, caret);
  }

  #snapshot() {
    return { text: this.text, anchor: this.anchor, caret: this.caret };
  }

  #travel(from, to) {
    if (from.length === 0) return;
    to.push(this.#snapshot());
    const { text, anchor, caret } = from.pop();
    this.text = text;
    this.select(anchor, caret);
  }
}
