import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { scratchFolder } from "../support/scratch.js";
import { find, run } from "./sources.js";
import { withSwift } from "./toolchains.js";

/** Each step is the view's committed text, its marked text, and the edits that must be reported. */
const TYPING = {
  "letters and Backspace": [
    [" l", "", "commit(l)"],
    [" ls", "", "commit(s)"],
    [" l", "", "delete(1)"],
  ],
  "Backspace with nothing typed": [["", "", "delete(1)"]],
  "Korean, rewritten without marking": [
    [" ㅎ", "", "commit(ㅎ)"],
    [" 하", "", "delete(1) commit(하)"],
    [" 한", "", "delete(1) commit(한)"],
  ],
  "Pinyin, with a first syllable chosen early": [
    [" ", "nihao", "compose(nihao)"],
    [" 你", "hao", "commit(你) compose(hao)"],
    [" 你好", "", "commit(好)"],
    [" 你好", "", ""],
  ],
  "an abandoned composition": [
    [" ", "ni", "compose(ni)"],
    [" ", "", "compose()"],
  ],
  "a combining mark on the filler": [[" \u0e31", "", "commit(\u0e31)"]],
  "one Backspace for a whole emoji": [
    [" 👩‍👩‍👧", "", "commit(👩‍👩‍👧)"],
    [" ", "", "delete(1)"],
  ],
};

const MAIN = `
var mirror = TextMirror()
for argument in CommandLine.arguments.dropFirst() {
  let parts = argument.unicodeScalars.split(separator: "|", omittingEmptySubsequences: false)
  let edits = mirror.update(committed: String(parts[0]), marked: String(parts[1]))
  let words = edits.map { edit -> String in
    switch edit {
    case .delete(let count): return "delete(\\(count))"
    case .commit(let text): return "commit(\\(text))"
    case .compose(let text): return "compose(\\(text))"
    }
  }
  print(words.joined(separator: " "))
}`;

test("the iOS text view's states become edits", async (t) => {
  const directory = scratchFolder(t);
  const [main, program] = ["main.swift", "mirror"].map((name) => path.join(directory, name));
  writeFileSync(main, MAIN);
  const sources = find("modules/hardware-input/ios/Core/*.swift");
  await run(withSwift("swiftc", "-swift-version", "5", ...sources, main, "-o", program));

  for (const [name, steps] of Object.entries(TYPING)) {
    await t.test(name, async () => {
      const states = steps.map(([committed, marked]) => `${committed}|${marked}`);
      const printed = await run(withSwift(program, ...states));
      assert.equal(printed, steps.map(([, , edits]) => `${edits}\n`).join(""));
    });
  }
});
