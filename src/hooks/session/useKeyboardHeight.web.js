import { useWindowDimensions } from "react-native";

const UPRIGHT_PHONE_KEYBOARD = 336;
const LARGEST_SHARE = 0.4;

/** A desktop browser has no software keyboard, so this is the height of its stand-in. */
export default function useKeyboardHeight() {
  const { height } = useWindowDimensions();
  return Math.min(UPRIGHT_PHONE_KEYBOARD, Math.round(height * LARGEST_SHARE));
}
