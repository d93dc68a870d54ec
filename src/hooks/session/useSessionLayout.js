import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { watchPosture } from "@/src/services/posture";
import { isFolded, sessionLayout } from "@/src/utils/sessionLayout";
import useKeyboardHeight from "./useKeyboardHeight";

/** Where the picture, the bar and the keyboard go, and the switch for the keyboard. */
export default function useSessionLayout() {
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [posture, setPosture] = useState(null);
  const [keyboardOpen, setKeyboardOpen] = useState(false);

  useEffect(() => {
    let wasFolded = false;
    return watchPosture((next) => {
      setPosture(next);
      // Standing a phone up like a laptop brings its keyboard, and opening it flat takes it away.
      if (isFolded(next) !== wasFolded) setKeyboardOpen(!wasFolded);
      wasFolded = isFolded(next);
    });
  }, []);

  return {
    ...sessionLayout({ window, safeArea, posture, keyboardOpen, keyboardHeight }),
    window,
    safeArea,
    keyboardOpen,
    setKeyboardOpen,
  };
}
