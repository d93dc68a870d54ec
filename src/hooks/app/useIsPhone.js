import { DeviceType, deviceType } from "expo-device";
import { Platform, useWindowDimensions } from "react-native";

const TABLET_SHORT_SIDE = 600;

/** In a browser a small window stands for a phone, so that a second tab can be the companion. */
export default function useIsPhone() {
  const { width, height } = useWindowDimensions();
  if (Platform.OS === "web") return Math.min(width, height) < TABLET_SHORT_SIDE;
  return deviceType === DeviceType.PHONE;
}
