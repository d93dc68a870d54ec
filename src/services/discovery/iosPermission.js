import { AppState } from "react-native";
import { systemClock, Timer } from "@/src/utils/clock";

/** A browse that is about to be denied says "ready" first, and the prompt follows the denial. */
const SETTLE_MS = 700;

/**
 * iOS has no query for the local-network permission, so this watches a browse: the first one raises
 * the prompt, and the app is inactive until that is answered.
 */
export function askIos(discovery) {
  return new Promise((resolve) => {
    const timer = new Timer(systemClock);
    let denied = false;

    function finish(allowed) {
      timer.stop();
      appState.remove();
      discovery.stop();
      resolve(allowed);
    }

    function settle() {
      if (AppState.currentState === "active") timer.start(SETTLE_MS, () => finish(!denied));
      else timer.stop();
    }

    const appState = AppState.addEventListener("change", settle);
    discovery.on("found", () => finish(true));
    discovery.on("status", (status) => {
      denied = status === "denied";
      settle();
    });
    discovery.start();
    settle();
  });
}
