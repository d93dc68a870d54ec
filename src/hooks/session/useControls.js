import { useCallback, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { Emitter } from "@/src/utils/Emitter";

const TYPING = new Set(["key", "text", "softKey", "composition"]);

const startsWork = (event) =>
  (event.type === "touch" && event.phase === "began") ||
  (event.type === "pointer" && event.buttons !== 0) ||
  (event.type === "key" && event.down) ||
  event.type === "text";

/**
 * Which of our own controls are up, and whether device events go to them or to the Mac.
 * `toolbar` is "folded", "open" or "steered" (opened from a hardware keyboard, whose keys it then
 * takes); `sheet` is "display", "help", "leave" or null.
 */
export default function useControls(input) {
  const [toolbar, setToolbar] = useState("open");
  const [sheet, setSheet] = useState(null);
  const [menuKeys] = useState(() => new Emitter());

  const onDeviceEvent = useCallback(
    (event) => {
      if (TYPING.has(event.type) && menuKeys.emit("key", event)) return;
      // Folding comes first, because this event may be the chord that opens the toolbar.
      if (toolbar !== "folded" && startsWork(event)) setToolbar("folded");
      input.handle(event);
    },
    [input, menuKeys, toolbar],
  );

  const openSheet = useCallback(
    (name) => {
      input.releaseAll();
      setToolbar("folded");
      setSheet(name);
    },
    [input],
  );

  useEffect(
    () =>
      input.on("toolbar", () => {
        input.releaseAll();
        setToolbar("steered");
      }),
    [input],
  );

  // Back is a swipe from the edge, which a finger on the trackpad makes by accident.
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      openSheet("leave");
      return true;
    });
    return () => subscription.remove();
  }, [openSheet]);

  const closeSheet = () => setSheet(null);
  return { toolbar, setToolbar, sheet, openSheet, closeSheet, menuKeys, onDeviceEvent };
}
