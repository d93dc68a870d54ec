import { useMemo } from "react";
import { View } from "react-native";
import { GestureDetector, PointerType, useManualGesture } from "react-native-gesture-handler";
import { systemClock } from "@/src/utils/clock";

function touchCallbacks(onEvent) {
  const report = (phase, touches) =>
    onEvent({
      t: systemClock.now(),
      type: "touch",
      phase,
      touches: touches.map(({ id, x, y }) => ({ id, x, y })),
    });
  const fingersOnly = (handle) => (event) => {
    if (event.pointerType === PointerType.TOUCH) handle(event);
  };
  return {
    onTouchesDown: fingersOnly(({ allTouches }) => report("began", allTouches)),
    onTouchesMove: fingersOnly(({ allTouches }) => report("changed", allTouches)),
    // Platforms differ on whether a finger that has just lifted is still among `allTouches`.
    onTouchesUp: ({ allTouches, changedTouches }) =>
      report(
        "ended",
        allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id)),
      ),
    onTouchesCancel: () => report("cancelled", []),
  };
}

/** Reports fingers as raw touch events. What they mean is decided in `src/input/`. */
export default function TouchSurface({ onEvent, style }) {
  const config = useMemo(
    () => ({ disableReanimated: true, ...touchCallbacks(onEvent) }),
    [onEvent],
  );
  const gesture = useManualGesture(config);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style} />
    </GestureDetector>
  );
}
