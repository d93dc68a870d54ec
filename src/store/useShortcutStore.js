import { create } from "zustand";
import { DEFAULT_SHORTCUTS } from "@/src/input/barKeys";
import { storedShortcuts } from "@/src/services/storage";
import { REMOVED, shortcutsFrom } from "@/src/services/storage/shortcutRecords";
import { notSaved, reportFailure } from "./reportFailure";

/** The keyboard bar's shortcuts, in order. Each action resolves to whether storage took it. */
const useShortcutStore = create((set, get) => {
  function replace(list, removals = []) {
    const shortcuts = list.map((shortcut, order) => ({ ...shortcut, order }));
    set({ shortcuts });
    const records = [...shortcuts.map((shortcut) => [shortcut.id, shortcut]), ...removals];
    return reportFailure(storedShortcuts.put(records), notSaved("the shortcut bar"));
  }

  const without = (id) => get().shortcuts.filter((shortcut) => shortcut.id !== id);

  return {
    shortcuts: DEFAULT_SHORTCUTS,

    async load() {
      set({ shortcuts: shortcutsFrom(await storedShortcuts.load()) });
    },

    add: (shortcut) => replace([...without(shortcut.id), shortcut]),

    remove: (id) => replace(without(id), [[id, REMOVED]]),

    moveTo(id, index) {
      const list = without(id);
      const moved = get().shortcuts.find((shortcut) => shortcut.id === id);
      list.splice(index, 0, moved);
      return replace(list);
    },
  };
});

export default useShortcutStore;
