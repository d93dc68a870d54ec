// Reads what an Expo module declares from its Swift or Kotlin text, and what JavaScript uses of it.

const MEMBER = /\b(Function|AsyncFunction|Property|Constant|Prop)\("(\w+)"\)|\b(Constructor)\b/g;
const SCOPE = /\b(?:Class|View)\((?:"\w+", )?(\w+)(?:\.self|::class)\)\s*\{/g;
const EMITTED = /\b(?:emit|sendEvent)\(\s*(?:event: )?"(\w+)"/g;

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const withoutComments = (text) => text.replace(/\/\*[^]*?\*\/|(?<![:"])\/\/.*/g, "");

function blockEnd(text, start) {
  let depth = 1;
  let at = start;
  for (; depth > 0 && at < text.length; at++) depth += { "{": 1, "}": -1 }[text[at]] ?? 0;
  return at;
}

/** How many arguments JavaScript passes to the closure that `text` starts with. */
function countArguments(text) {
  const swift = /^\s*\{\s*(?:\[[^\]]*\]\s*)?\(([^)]*)\)[^{}]*?\bin\b/.exec(text);
  const kotlin = /^\s*(?:Coroutine\s*)?\{([\w\s:,.?<>]*?)->/.exec(text);
  const list = ((swift ?? kotlin)?.[1] ?? "").replace(/\[[^\]]*\]|<[^>]*>/g, "");
  return captures(list, /\w+\s*:\s*(\w*)/g).filter((type) => type !== "Promise").length;
}

/** `{ name, types, members, events, fields }`; a member is `{ name, signature }`. */
export function readDefinition(source) {
  const text = withoutComments(source);
  const scopes = [...text.matchAll(SCOPE)].map((match) => ({
    name: match[1],
    start: match.index,
    end: blockEnd(text, match.index + match[0].length),
  }));
  const members = [...text.matchAll(MEMBER)].map((match) => {
    const [whole, kind, name = "constructor"] = match;
    const scope = scopes.find(({ start, end }) => start < match.index && match.index < end);
    const count = countArguments(text.slice(match.index + whole.length));
    return { name, signature: `${kind ?? "new"} ${scope?.name ?? "module"}.${name}/${count}` };
  });
  const declared = captures(text, /\bEvents\(([^)]*)\)/g).flatMap((list) =>
    captures(list, /"(\w+)"/g),
  );
  return {
    name: /\bName\("(\w+)"\)/.exec(text)?.[1],
    types: scopes.map((scope) => scope.name),
    members,
    fields: captures(text, /@Field\s+va[rl] (\w+)/g),
    events: [...new Set([...declared, ...captures(text, EMITTED)])],
  };
}

/**
 * The members and events that JavaScript reaches through the module's binding, or through a
 * variable or field named `native`, which by convention holds one of its shared objects.
 */
export function readUses(source, folder, moduleName) {
  const text = withoutComments(source);
  const bindings = [
    "native",
    ...captures(text, new RegExp(`(\\w+) = require\\w*NativeModule\\("${moduleName}"`, "g")),
    ...captures(text, new RegExp(`import (\\w+)[^;]* from "[^"]*modules/${folder}\\b`, "g")),
  ].join("|");
  const receiver = `(?<![\\w/])(?<!index\\.)(?:${bindings})\\??\\.`;
  return {
    words: new Set(text.match(/\w+/g)),
    members: captures(text, new RegExp(`${receiver}(?!jsx?\\b)(\\w+)`, "g")),
    events: captures(text, new RegExp(`${receiver}addListener\\(\\s*"(\\w+)"`, "g")),
  };
}
