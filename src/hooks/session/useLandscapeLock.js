import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import useIsPhone from "@/src/hooks/app/useIsPhone";
import { reportFailure } from "@/src/store/reportFailure";

const REFUSED = "This device won't let the app turn the screen.";

/**
 * Holds a phone in landscape for this session, whatever its rotation lock says. Gives
 * `{ locked, toggle }`, or null on tablets and in browsers, which ignore such a request.
 */
export default function useLandscapeLock() {
  const isPhone = useIsPhone();
  const [locked, setLocked] = useState(false);

  useEffect(() => {
    if (!locked) return undefined;
    reportFailure(lockAsync(OrientationLock.LANDSCAPE), REFUSED).then(
      (ok) => ok || setLocked(false),
    );
    return () => void reportFailure(unlockAsync(), REFUSED);
  }, [locked]);

  return isPhone && Platform.OS !== "web" ? { locked, toggle: () => setLocked(!locked) } : null;
}
