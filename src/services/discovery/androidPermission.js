import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_17 = 37;

let asked = null;

/**
 * Whether Android lets the app use the local network; true elsewhere. It prompts once in a run:
 * the prompt pauses the app, so asking on every return would never end.
 */
export async function askAndroid() {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_17) return true;
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  await (asked ??= PermissionsAndroid.request(permission));
  return PermissionsAndroid.check(permission);
}
