import { Platform } from "react-native";
import crypto from "react-native-quick-crypto";
import MacStream from "@/modules/mac-stream";
import { createDevicePort } from "./devicePort";

export const port = createDevicePort({ native: MacStream, crypto, platform: Platform.OS });
