import { create } from "zustand";
import { deleteAllCredentials, deleteCredentials, storedMacs } from "@/src/services/storage";
import { readMac } from "@/src/utils/macRecord";
import { notSaved, reportFailure } from "./reportFailure";

/** The saved Macs. A save shows at once; each action resolves to whether storage took it. */
const useMacStore = create((set, get) => ({
  macs: [],

  async load() {
    set({ macs: [...(await storedMacs.load()).values()] });
  },

  /** Adds the Mac, or replaces the one with its id. */
  async saveMac(fields) {
    const mac = readMac(fields, fields.id);
    const before = get().macs.filter(({ id }) => id === mac.id);
    set(({ macs }) => ({ macs: [...macs.filter(({ id }) => id !== mac.id), mac] }));
    const stored = await reportFailure(storedMacs.put([[mac.id, mac]]), notSaved("this Mac"));
    // The list must not show as saved what a restart would lose.
    if (!stored) set(({ macs }) => ({ macs: macs.flatMap((one) => (one === mac ? before : one)) }));
    return stored;
  },

  /** Does nothing for a Mac that is not saved. */
  async updateMac(id, patch) {
    const mac = get().macs.find((saved) => saved.id === id);
    return mac ? get().saveMac({ ...mac, ...patch }) : false;
  },

  forgetPassword(id) {
    const forget = async () => {
      await deleteCredentials(id);
      await get().updateMac(id, { rememberCredentials: false });
    };
    return reportFailure(forget(), "Couldn't remove the saved password. Try again.");
  },

  // The password goes first: a Mac that is still listed can be deleted again.
  removeMac(id) {
    const remove = async () => {
      await deleteCredentials(id);
      await storedMacs.remove([id]);
      set(({ macs }) => ({ macs: macs.filter((mac) => mac.id !== id) }));
    };
    return reportFailure(remove(), "Couldn't delete this Mac. Try again.");
  },

  forgetAll() {
    const forget = async () => {
      await deleteAllCredentials();
      await storedMacs.remove(await storedMacs.ids());
      set({ macs: [] });
    };
    return reportFailure(forget(), "Couldn't forget the saved Macs. Try again.");
  },
}));

export default useMacStore;
