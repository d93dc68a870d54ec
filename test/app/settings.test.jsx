import {
  press,
  restartApp,
  startApp,
  storedMacs,
  storeMac,
  type,
  world,
} from "../support/renderApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { parseKey } from "@/src/components/features/settings/readShortcutForm";
import useSettingsStore from "@/src/store/useSettingsStore";
import useShortcutStore from "@/src/store/useShortcutStore";

async function choose(row, choice) {
  await press(new RegExp(`^${row}`));
  await press(choice, "radio");
}

test("every setting outlives a restart", async () => {
  await startApp();
  await press("Settings");
  await choose("Default preset, Retina", "Larger desktop");
  await choose("Scroll direction", "Standard");
  await choose("Stand-in modifier", "Right Option");
  await choose("Caps Lock key", "Escape");
  for (const name of [
    "Audio on by default",
    "Clipboard sync",
    "Statistics overlay",
    "Use the Mac's keyboard layout",
    "PC keyboard",
  ]) {
    await press(name, "switch");
  }

  await restartApp();
  expect(useSettingsStore.getState()).toMatchObject({
    defaultPresetId: "larger",
    naturalScroll: false,
    standInModifier: "rightOption",
    audioDefaultOn: false,
    clipboardSync: false,
    showStats: true,
    keyboardMode: "mac",
    modifierMap: { capsLock: "escape", control: "control", option: "command", command: "option" },
  });
});

test("a setting that cannot be saved says so", async () => {
  await startApp();
  await press("Settings");
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));
  await press("Clipboard sync", "switch");
  expect(screen.getByText(/^Couldn't save this setting/)).toBeOnTheScreen();
});

test("shortcuts are added, moved and removed, and stay so after a restart", async () => {
  await startApp();
  await press("Settings");
  await press(/^Shortcut bar/);
  expect(screen.getByRole("button", { name: "Move Copy up" })).toBeDisabled();
  await press("Move Copy down");
  await press("Remove Cut");

  await press("Add shortcut");
  await press("Save");
  expect(screen.getByText("Enter a name for this shortcut.")).toBeOnTheScreen();
  await type("Name", "Redo");
  await press("Shift", "checkbox");
  await type("Key", "Z");
  await press("Save");
  expect(screen.getByLabelText("Shift Command Z")).toBeOnTheScreen();

  await restartApp();
  const { shortcuts } = useShortcutStore.getState();
  expect(shortcuts.slice(0, 3).map(({ label }) => label)).toEqual(["Paste", "Copy", "Undo"]);
  expect(shortcuts.at(-1)).toMatchObject({ keys: ["z"], modifiers: ["shift", "command"] });
});

test("a shortcut's key is one character or a key's name", () => {
  const typed = ["T", "é", " ", "esc", "Escape", "F5", "page up", "←", "", "ab"];
  const keys = ["t", "é", "space", "escape", "escape", "f5", "pageUp", "left", null, null];
  expect(typed.map(parseKey)).toEqual(keys);
});

test("Forget all saved Macs removes them and their passwords, after asking", async () => {
  await storeMac({ id: "desk", host: "10.0.0.2" }, { username: "user", password: "secret" });
  await startApp();
  await press("Settings");
  await press("Forget all saved Macs");
  expect(await storedMacs()).toHaveLength(1);
  await press("Forget all");
  expect([await storedMacs(), world.secrets.size]).toEqual([[], 0]);
  await press("Back");
  expect(screen.getByText(/^No Macs found/)).toBeOnTheScreen();
});
