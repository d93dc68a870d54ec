import { useKeyboardState } from "react-native-keyboard-controller";

/** The height of the system's software keyboard, or 0 while it is away. */
export default function useKeyboardHeight() {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
