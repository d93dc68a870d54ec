import { create } from "zustand";
import { storedSettings } from "@/src/services/storage";
import { DEFAULT_SETTINGS } from "@/src/services/storage/settingRecords";
import { notSaved, reportFailure } from "./reportFailure";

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
