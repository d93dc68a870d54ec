import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

const EVERY_ORIENTATION = ["portrait", "portrait-upside-down", "landscape"];

/** A layer above the whole app that keeps the focus, and closes on Escape or Android's Back. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={EVERY_ORIENTATION}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>{children}</GestureHandlerRootView>
    </Modal>
  );
}
