import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { readDefinition, readUses } from "./definitions.js";
import { MODULES, find } from "./sources.js";

/** Members and events that only one platform has, by module. */
const ONE_PLATFORM = {
  "mac-stream": ["interrupted", "refused", "restart"],
  "hardware-input": ["claims", "inputMethodLanguages", "shortcutFlags", "keyRules"],
};

/** Files that hold a view's props as data. */
const PROPS_FROM = { "hardware-input": ["src/input/claims.js"] };

const FROM_EXPO = ["addListener", "removeListener", "removeAllListeners", "release"];

const read = (file) => readFileSync(file, "utf8");
const readAll = (files) => files.map(read).join("\n");

/** The module's own JavaScript, the files that load it, and the rest of a service that does. */
function callers(folder, moduleName) {
  const loads = new RegExp(`modules/${folder}\\b|Native(Module|View)\\("${moduleName}"`);
  const app = find("src/**/*.{js,jsx}").filter((file) => !file.includes(".web."));
  const direct = app.filter((file) => loads.test(read(file)));
  const services = direct.map(path.dirname).filter((dir) => dir.includes("/services/"));
  return [
    ...find(`modules/${folder}/*.js`, ...(PROPS_FROM[folder] ?? [])),
    ...app.filter((file) => direct.includes(file) || services.includes(path.dirname(file))),
  ];
}

for (const folder of MODULES) {
  describe(folder, () => {
    const swiftText = readAll(find(`modules/${folder}/ios/**/*.swift`));
    const kotlinText = readAll(find(`modules/${folder}/android/src/**/*.kt`));
    const [swift, kotlin] = [swiftText, kotlinText].map(readDefinition);
    const onBoth = (name) => !ONE_PLATFORM[folder]?.includes(name);

    test("Swift and Kotlin declare the same names, with the same number of arguments", () => {
      const outline = ({ name, types, members, events }) => ({
        name,
        types: types.filter(onBoth).sort(),
        members: members.flatMap((member) => (onBoth(member.name) ? member.signature : [])).sort(),
        events: events.filter(onBoth).sort(),
      });
      assert.ok(swift.name, "no Name(...) in Swift");
      assert.deepEqual(outline(swift), outline(kotlin));
    });

    test("JavaScript uses every declared name, and no other", () => {
      const uses = readUses(readAll(callers(folder, swift.name)), folder, swift.name);
      const events = [...swift.events, ...kotlin.events];
      const members = [...swift.members, ...kotlin.members].map((member) => member.name);
      const known = [...members, ...swift.types, ...FROM_EXPO];
      const unused = [swift.name, ...members, ...events].filter(
        (name) => name !== "constructor" && !uses.words.has(name),
      );
      const undeclared = [
        ...uses.members.filter((name) => !known.includes(name)),
        ...uses.events.filter((name) => !events.includes(name)),
      ];
      assert.deepEqual({ unused, undeclared }, { unused: [], undeclared: [] });
    });

    test("JavaScript names every field of its records", () => {
      const words = new Set(readAll(find("src/**/*.{js,jsx}")).match(/\w+/g));
      const unnamed = [...swift.fields, ...kotlin.fields].filter((name) => !words.has(name));
      assert.deepEqual(unnamed, []);
    });

    test("its config names classes that exist", () => {
      const config = JSON.parse(readAll(find(`modules/${folder}/expo-module.config.json`)));
      for (const name of config.apple.modules) {
        assert.match(swiftText, new RegExp(`public (final )?class ${name}: Module`));
      }
      for (const name of config.android.modules) {
        const [file] = find(
          `modules/${folder}/android/src/main/java/${name.replaceAll(".", "/")}.kt`,
        );
        const [, packageName, className] = /(.*)\.(\w+)/.exec(name);
        assert.match(
          read(file),
          new RegExp(`^package ${packageName}$[^]*class ${className}\\b`, "m"),
        );
      }
    });
  });
}
