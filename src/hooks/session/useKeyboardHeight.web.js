import { useWindowDimensions } from "react-native";

const USUAL_HEIGHT = 300;
const LARGEST_SHARE = 0.4;

/** A desktop browser has no software keyboard, so this is the height of its stand-in. */
export default function useKeyboardHeight() {
  const { height } = useWindowDimensions();
  return Math.min(USUAL_HEIGHT, Math.round(height * LARGEST_SHARE));
}
