import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";
import { readMac } from "@/src/utils/macRecord";
import { Collection } from "./Collection";
import { CredentialVault } from "./CredentialVault";
import { secrets } from "./secrets";
import { readSetting } from "./settingRecords";
import { readShortcut } from "./shortcutRecords";

export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

export const storedMacs = new Collection(AsyncStorage, "mac", readMac);
export const storedSettings = new Collection(AsyncStorage, "setting", readSetting);
export const storedShortcuts = new Collection(AsyncStorage, "shortcut", readShortcut);

const vault = new CredentialVault(secrets);

export const loadCredentials = (macId) => vault.load(macId);
export const saveCredentials = (macId, credentials) => vault.save(macId, credentials);
export const deleteCredentials = (macId) => vault.remove(macId);
export const deleteAllCredentials = () => vault.clear();
export const clearCredentialsOnFirstRun = () => vault.clearOnFirstRun(AsyncStorage);
