import useToastStore from "./useToastStore";

/** Waits for a storage operation and says whether it worked. A failure is shown as `message`. */
export async function reportFailure(operation, message) {
  try {
    await operation;
    return true;
  } catch {
    useToastStore.getState().show({ tone: "error", message });
    return false;
  }
}

export const notSaved = (what) =>
  `Couldn't save ${what}. Free up some space on this device and try again.`;
