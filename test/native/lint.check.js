import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import test from "node:test";
import { ALL_KOTLIN, ALL_SWIFT, KOTLIN_STYLE, SWIFT_STYLE, find, run } from "./sources.js";
import { withKotlin, withSwift } from "./toolchains.js";

test("every Swift file parses", () =>
  run(withSwift("swiftc", "-frontend", "-parse", "-swift-version", "5", ...ALL_SWIFT)));

test("every Swift file passes swift-format's lint", () =>
  run(withSwift("swift", "format", "lint", "--strict", ...SWIFT_STYLE, ...ALL_SWIFT)));

test("every Kotlin file parses and passes ktlint", () =>
  run(withKotlin("ktlint", ...KOTLIN_STYLE, ...ALL_KOTLIN)));

test("core files import nothing from a platform SDK or from Expo", () => {
  const files = find("modules/*/ios/Core/*.swift", "modules/*/android/src/**/core/*.kt");
  assert.ok(files.length > 0);
  for (const file of files) {
    for (const [, name] of readFileSync(file, "utf8").matchAll(/^\s*import (\S+)/gm)) {
      assert.match(name, /^(Foundation$|javax?\.|kotlin\.)/, `${file} imports ${name}`);
    }
  }
});
