import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import * as fc from "fast-check";
import { DEFAULT_SHORTCUTS } from "../../src/input/barKeys.js";
import { Collection } from "../../src/services/storage/Collection.js";
import { DEFAULT_SETTINGS, readSetting } from "../../src/services/storage/settingRecords.js";
import { readShortcut, shortcutsFrom } from "../../src/services/storage/shortcutRecords.js";
import { isPort, readMac } from "../../src/utils/macRecord.js";

/** The part of async-storage that a collection uses. Its saves are slower than its deletes. */
function memoryBackend(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    async multiSet(pairs) {
      await nextTurn();
      for (const [key, text] of pairs) items.set(key, text);
    },
  };
}

// Written out, not built by the code under test: every later release must open this whole.
const VERSION_1_MAC = {
  id: "7f0c2f0e-52c5-4a0b-9d0e-3b1f6a9c1d11",
  name: "Studio",
  host: "studio.local",
  port: 5901,
  source: "discovered",
  serviceName: "Studio",
  lastConnectedAt: "2027-01-06T07:00:00.000Z",
  rememberCredentials: true,
  preferredPresetId: "larger",
  hostKey: "0a1b",
  displayMode: "mirror",
  allowH264: true,
  allowPasswordSignIn: true,
};
const { id } = VERSION_1_MAC;
const STORED = { [`v1/mac/${id}`]: JSON.stringify(VERSION_1_MAC) };

test("a Mac in format version 1 opens whole", async () => {
  const macs = await new Collection(memoryBackend(STORED), "mac", readMac).load();
  assert.deepEqual([...macs.values()], [VERSION_1_MAC]);
});

test("a damaged record costs no other, and is left as it is", async () => {
  const damaged = { "v1/mac/a": '{"host":"cut', "v1/mac/b": "null", "v1/mac/c": '{"host":7}' };
  const backend = memoryBackend({ ...damaged, ...STORED });
  const macs = new Collection(backend, "mac", readMac);
  assert.deepEqual([...(await macs.load()).keys()], [id]);
  await macs.put([[id, VERSION_1_MAC]]);
  assert.deepEqual(Object.fromEntries(backend.items), { ...damaged, ...STORED });
});

test("a damaged field falls back alone, and never to a consent", () => {
  const mac = readMac({ ...VERSION_1_MAC, port: 70000, allowPasswordSignIn: "yes" }, id);
  assert.deepEqual(mac, { ...VERSION_1_MAC, port: 5900, allowPasswordSignIn: false });
});

test("what a later release stored survives saving and forgetting", async () => {
  const later = { [`v2/mac/${id}`]: "anything" };
  const backend = memoryBackend({
    ...later,
    [`v1/mac/${id}`]: JSON.stringify({ ...VERSION_1_MAC, colour: "teal" }),
  });
  const macs = new Collection(backend, "mac", readMac);

  await macs.put([[id, readMac({ ...(await macs.load()).get(id), name: "Desk" }, id)]]);
  assert.deepEqual((await macs.load()).get(id), { ...VERSION_1_MAC, colour: "teal", name: "Desk" });

  await macs.remove(await macs.ids());
  assert.deepEqual(Object.fromEntries(backend.items), later);
});

test("a delete is not overtaken by the save before it", async () => {
  const backend = memoryBackend();
  const macs = new Collection(backend, "mac", readMac);
  await Promise.all([macs.put([[id, VERSION_1_MAC]]), macs.remove([id])]);
  assert.equal(backend.items.size, 0);
});

test("a failed save is reported, and does not block the next", async (t) => {
  const backend = memoryBackend();
  t.mock.method(backend, "multiSet", () => Promise.reject(new Error("disk full")), { times: 1 });
  const macs = new Collection(backend, "mac", readMac);
  await assert.rejects(macs.put([[id, VERSION_1_MAC]]), /disk full/);
  await macs.put([[id, VERSION_1_MAC]]);
  assert.deepEqual(Object.fromEntries(backend.items), STORED);
});

test("settings load one by one, leaving out names and values that are unknown", async () => {
  const backend = memoryBackend({
    "v1/setting/naturalScroll": "false",
    "v1/setting/defaultPresetId": '"larger"',
    "v1/setting/keyboardMode": '"telepathy"',
    "v1/setting/modifierMap": '{"capsLock":"escape"}',
    "v1/setting/update": "true",
    "v1/setting/constructor": "true",
  });
  const settings = await new Collection(backend, "setting", readSetting).load();
  assert.deepEqual(Object.fromEntries(settings), {
    naturalScroll: false,
    defaultPresetId: "larger",
  });
});

test("every setting can be stored", () => {
  for (const [name, value] of Object.entries({ ...DEFAULT_SETTINGS, defaultPresetId: "native" })) {
    assert.deepEqual(readSetting(value, name), value, name);
  }
});

test("stored shortcuts add to, reorder and remove the built-in ones", async () => {
  const newTab = { id: "mine", label: "New Tab", keys: ["t"], modifiers: ["command"], order: -1 };
  const backend = memoryBackend({
    "v1/shortcut/mine": JSON.stringify(newTab),
    "v1/shortcut/copy": '{"removed":true}',
    "v1/shortcut/paste": "{damaged",
    "v1/shortcut/odd": JSON.stringify({ ...newTab, keys: ["hyperspace"] }),
  });
  const shortcuts = shortcutsFrom(await new Collection(backend, "shortcut", readShortcut).load());
  assert.deepEqual(shortcuts, [newTab, ...DEFAULT_SHORTCUTS.filter(({ id }) => id !== "copy")]);
});

test("no stored value can crash a reader or yield an unusable Mac", async () => {
  const fields = [...Object.keys(VERSION_1_MAC), "label", "keys", "modifiers", "order"];
  const value = fc.oneof(fc.jsonValue(), fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()));
  await fc.assert(
    fc.property(value, fc.constantFrom(...Object.keys(DEFAULT_SETTINGS)), (stored, name) => {
      readSetting(stored, name);
      readShortcut(stored, id);
      const mac = readMac(stored, id);
      return !mac || (mac.id === id && isPort(mac.port) && typeof mac.name === "string");
    }),
    { seed: 1, numRuns: 500 },
  );
});
