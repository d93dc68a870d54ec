import { deleteCredentials, loadCredentials, saveCredentials } from "@/src/services/storage";
import { reportFailure } from "../reportFailure";
import useMacStore from "../useMacStore";

const NOT_SAVED = "Couldn't save the password on this device. You will be asked for it next time.";
const NOT_REMOVED = "Couldn't remove the saved password. Delete this Mac to try again.";

/** Stores what a good sign-in has proved, and returns the Mac as it is now saved. */
export function rememberSignIn({ mac, hostKey, credentials, remember }) {
  const saved = {
    ...mac,
    hostKey: hostKey ?? mac.hostKey,
    lastConnectedAt: new Date().toISOString(),
    rememberCredentials: remember,
  };
  useMacStore.getState().saveMac(saved);
  if (remember) reportFailure(saveCredentials(mac.id, credentials), NOT_SAVED);
  else if (mac.rememberCredentials) reportFailure(deleteCredentials(mac.id), NOT_REMOVED);
  return saved;
}

/** Deletes the saved password if it is the one that was refused. A typo must not cost a good one. */
export async function forgetRefusedPassword(macId, refused) {
  const saved = await loadCredentials(macId);
  if (saved?.username !== refused.username || saved?.password !== refused.password) return;
  await useMacStore.getState().forgetPassword(macId);
}
