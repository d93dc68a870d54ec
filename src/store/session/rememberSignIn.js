import { deleteCredentials, loadCredentials, saveCredentials } from "@/src/services/storage";
import useMacStore from "../useMacStore";
import useToastStore from "../useToastStore";

const warn = (message) => useToastStore.getState().show({ tone: "error", message });

/** Stores what a good sign-in has proved, and returns the Mac as it is now saved. */
export function rememberSignIn({ mac, hostKey, credentials, remember }) {
  const { saveMac, updateMac } = useMacStore.getState();
  const saved = {
    ...mac,
    hostKey: hostKey ?? mac.hostKey,
    lastConnectedAt: new Date().toISOString(),
    rememberCredentials: remember,
  };
  saveMac(saved);
  if (remember) {
    saveCredentials(mac.id, credentials).catch(() => {
      updateMac(mac.id, { rememberCredentials: false });
      warn("The password could not be saved on this device. You will be asked for it next time.");
    });
  } else if (mac.rememberCredentials) {
    deleteCredentials(mac.id).catch(() => warn("The saved password could not be removed."));
  }
  return saved;
}

/** Deletes the saved password if it is the one that was refused. A typo must not cost a good one. */
export async function forgetRefusedPassword(macId, refused) {
  try {
    const saved = await loadCredentials(macId);
    if (saved?.username !== refused.username || saved?.password !== refused.password) return;
    useMacStore.getState().updateMac(macId, { rememberCredentials: false });
    await deleteCredentials(macId);
  } catch {
    warn("The saved password could not be removed.");
  }
}
