import { create } from "zustand";
import { DEFAULT_SHORTCUTS } from "@/src/input/barKeys";

const useShortcutStore = create(() => ({ shortcuts: DEFAULT_SHORTCUTS }));

export default useShortcutStore;
