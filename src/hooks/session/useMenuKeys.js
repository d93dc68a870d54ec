import { useEffect, useEffectEvent, useState } from "react";
import { menuCommand } from "@/src/input/menuKeys";

/**
 * Steers a menu from a hardware keyboard, and gives the index of the highlighted item or -1.
 * While it listens to `menuKeys`, no key reaches the Mac. Each item has an `onPress`.
 */
export default function useMenuKeys(menuKeys, { items = [], first = -1, onClose }) {
  const [moved, setMoved] = useState(null);
  const index = moved ?? first;

  const onKey = useEffectEvent((event) => {
    const command = menuCommand(event);
    if (command === "close") onClose();
    if (items.length === 0) return;
    if (command === "choose") items[index]?.onPress();
    if (command === "next") setMoved((index + 1) % items.length);
    if (command === "previous") setMoved(index > 0 ? index - 1 : items.length - 1);
  });

  useEffect(() => {
    if (!menuKeys) return undefined;
    const stop = menuKeys.on("key", (event) => onKey(event));
    return () => {
      stop();
      setMoved(null);
    };
  }, [menuKeys]);

  return menuKeys ? index : -1;
}
