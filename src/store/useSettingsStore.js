import { create } from "zustand";
import { DEFAULT_INPUT_SETTINGS } from "@/src/input/options";
import { storedSettings } from "@/src/services/storage";
import { notSaved, reportFailure } from "./reportFailure";

const DEFAULT_SETTINGS = {
  defaultPresetId: null,
  audioDefaultOn: true,
  clipboardSync: true,
  showStats: false,
  ...DEFAULT_INPUT_SETTINGS,
};

const useSettingsStore = create((set) => ({
  ...DEFAULT_SETTINGS,

  async load() {
    set(Object.fromEntries(await storedSettings.load()));
  },

  update(patch) {
    set(patch);
    return reportFailure(storedSettings.put(Object.entries(patch)), notSaved("this setting"));
  },
}));

export default useSettingsStore;
