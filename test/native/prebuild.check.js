import assert from "node:assert/strict";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import test from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins";
import { MODULES, find, run } from "./sources.js";
import { ROOT } from "./toolchains.js";

const { Manifest } = configPlugins.AndroidConfig;
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
const tool = (name) => path.join(ROOT, "node_modules/.bin", name);

// In a copy, because prebuild rewrites package.json and would replace a developer's own projects.
const copy = mkdtempSync(path.join(os.tmpdir(), "mac-viewer-"));
process.on("exit", () => rmSync(copy, { recursive: true }));
for (const name of ["package.json", "app.config.js", "assets", "plugins", "modules"]) {
  cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
}
symlinkSync(path.join(ROOT, "node_modules"), path.join(copy, "node_modules"));
await run([tool("expo"), "prebuild", "--no-install"], { cwd: copy, env });

const read = (pattern) => readFileSync(globSync(path.join(copy, pattern))[0], "utf8");

async function autolink(...args) {
  return JSON.parse(await run([tool("expo-modules-autolinking"), ...args, "--json"], { env }));
}

test("Info.plist has the local network, pointers and rotation, and asks for nothing else", () => {
  const info = plist.default.parse(read("ios/*/Info.plist"));
  const usages = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usages, ["NSLocalNetworkUsageDescription"]);
  assert.match(info.NSLocalNetworkUsageDescription, /your Mac/);
  assert.equal(info.UIApplicationSupportsIndirectInputEvents, true);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.equal(info.UIRequiresFullScreen, false);
  for (const key of ["UISupportedInterfaceOrientations", "UISupportedInterfaceOrientations~ipad"]) {
    assert.equal(info[key].length, 4, key);
  }
  assert.equal(plist.default.parse(read("ios/*/Supporting/Expo.plist")).EXUpdatesEnabled, false);
});

test("Info.plist lists every Bonjour type that the app names", () => {
  const sources = find("src/**/*.{js,jsx}").map((file) => readFileSync(file, "utf8"));
  const named = new Set(sources.join().match(/(?<=")_[\w-]+\._tcp(?=")/g));
  const { NSBonjourServices: listed } = plist.default.parse(read("ios/*/Info.plist"));
  assert.ok(named.has("_rfb._tcp"));
  assert.deepEqual([...named.difference(new Set(listed))], []);
});

test("the iOS project is for iPhone and iPad, from iOS 17", () => {
  assert.equal(JSON.parse(read("ios/Podfile.properties.json"))["ios.deploymentTarget"], "17.0");
  const project = read("ios/*.xcodeproj/project.pbxproj");
  assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?17\.0/);
});

test("the Android manifest has the local network, and no backup, microphone or service", async () => {
  const file = path.join(copy, "android/app/src/main/AndroidManifest.xml");
  const root = await Manifest.readAndroidManifestAsync(file);
  const permissions = (removed) =>
    root.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  assert.deepEqual(permissions(false), [
    ...["ACCESS_LOCAL_NETWORK", "CAPTURE_KEYBOARD", "INTERNET"],
    ...["MODIFY_AUDIO_SETTINGS", "VIBRATE"],
  ]);
  assert.ok(permissions(true).includes("RECORD_AUDIO"));

  const application = Manifest.getMainApplicationOrThrow(root);
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(application.service, undefined);
  const updates = "expo.modules.updates.ENABLED";
  assert.equal(Manifest.getMainApplicationMetaDataValue(root, updates), "false");

  const { $: activity } = Manifest.getMainActivityOrThrow(root);
  assert.equal(activity["android:screenOrientation"], "unspecified");
  for (const change of ["keyboard", "navigation", "touchscreen", "density", "orientation"]) {
    assert.ok(activity["android:configChanges"].split("|").includes(change), change);
  }
  assert.match(read("android/gradle.properties"), /^android\.minSdkVersion=30$/m);
});

for (const platform of ["apple", "android"]) {
  test(`autolinking for ${platform} finds our modules, and none that phones home`, async () => {
    const { modules } = await autolink("resolve", "-p", platform);
    for (const folder of MODULES) {
      const [config] = find(`modules/${folder}/expo-module.config.json`);
      const found = JSON.stringify(modules.find(({ packageName }) => packageName === folder));
      for (const name of JSON.parse(readFileSync(config, "utf8"))[platform].modules) {
        assert.ok(found?.includes(`"${name}"`), name);
      }
    }
    const callers = /^expo-(updates|insights|observe|notifications)$/;
    assert.deepEqual(
      modules.filter(({ packageName }) => callers.test(packageName)),
      [],
    );
  });
}

for (const platform of ["ios", "android"]) {
  test(`autolinking for ${platform} finds the crypto library and what it needs`, async () => {
    const { dependencies } = await autolink("react-native-config", "-p", platform);
    for (const name of ["quick-crypto", "quick-base64", "nitro-modules"]) {
      assert.ok(dependencies[`react-native-${name}`]?.platforms[platform], name);
    }
  });
}
