import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import { ANDROID_CLAIMS } from "../../src/input/claims.js";
import { scratchFolder } from "../support/scratch.js";
import { find, run } from "./sources.js";
import { withKotlin } from "./toolchains.js";

const KEYBOARD = { deviceId: 7, source: 0x101, flags: 0x8, metaState: 0, language: "en-US" };
const [A, BACK, VOLUME_UP, ESCAPE] = [29, 4, 24, 111];

/** Each key, and who must get it. */
const KEYS = {
  "a letter": [{ keyCode: A }, "app"],
  Escape: [{ keyCode: ESCAPE }, "app"],
  "volume, even under Control": [{ keyCode: VOLUME_UP, metaState: 0x3000 }, "system"],
  "Back from the navigation bar": [{ keyCode: BACK, deviceId: -1 }, "system"],
  "Back from a button beside the screen": [{ keyCode: BACK, flags: 0x48 }, "system"],
  "Back from a mouse": [{ keyCode: BACK, deviceId: -1, source: 0x2002 }, "app"],
  "Back from a keyboard that types Korean": [{ keyCode: BACK, language: "ko" }, "app"],
  "a letter in Japanese": [{ keyCode: A, metaState: 0x41, language: "ja_JP" }, "inputMethod"],
  "Control-A in Chinese": [{ keyCode: A, metaState: 0x3000, language: "zh-CN" }, "app"],
  "Meta-A in Chinese": [{ keyCode: A, metaState: 0x30000, language: "zh-CN" }, "app"],
};

/** As Expo hands a prop over, with every number a Double. */
function literal(value) {
  if (typeof value === "number") return value.toFixed(1);
  if (typeof value === "string") return `"${value}"`;
  if (Array.isArray(value)) return `listOf(${value.map(literal)})`;
  const pairs = Object.entries(value).map(([name, field]) => `"${name}" to ${literal(field)}`);
  return `mapOf<String, Any>(${pairs})`;
}

function lookUp(key) {
  const { keyCode, deviceId, source, flags, metaState, language } = { ...KEYBOARD, ...key };
  const facts = `KeyFacts(${[keyCode, deviceId, source, flags, metaState]})`;
  return `println(rules.receiverOf(${facts}) { "${language}" } ?: "app")`;
}

const MAIN = `
import expo.modules.hardwareinput.core.*
fun main() {
  val rules = KeyRules(${literal(ANDROID_CLAIMS.keyRules)})
  ${Object.values(KEYS)
    .map(([key]) => lookUp(key))
    .join("\n")}
}`;

test("Android's view gives each key to whom the rules name", async (t) => {
  const directory = scratchFolder(t);
  const [main, jar] = ["Main.kt", "rules.jar"].map((name) => path.join(directory, name));
  writeFileSync(main, MAIN);
  const sources = find("modules/hardware-input/android/src/**/core/*.kt");
  await run(withKotlin("kotlinc", "-Werror", "-include-runtime", "-d", jar, ...sources, main));

  const printed = (await run(withKotlin("java", "-cp", jar, "MainKt"))).split("\n");
  for (const [index, [name, [, receiver]]] of Object.entries(KEYS).entries()) {
    assert.equal(printed[index], receiver, name);
  }
});
