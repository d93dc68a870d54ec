import { useEffectEvent, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import RawInput, { HardwareInputView } from "@/modules/hardware-input";
import { ANDROID_CLAIMS, IOS_CLAIMS } from "@/src/input/claims";
import { createAndroidSource } from "@/src/input/sources/android";
import { createIosSource } from "@/src/input/sources/ios";

const { createSource, ...PLATFORM_PROPS } = Platform.select({
  ios: { createSource: createIosSource, ...IOS_CLAIMS },
  android: { createSource: createAndroidSource, ...ANDROID_CLAIMS },
});

let lastChannel = 0;

/** Hands `onEvent` the keys, text, mouse, trackpad and pen. Fingers are left to the children. */
export default function HardwareInput({
  onEvent,
  active,
  softwareKeyboard,
  onSoftwareKeyboardHidden,
  style,
  children,
}) {
  // Every view reports through the one module, so each marks its events.
  const [channel] = useState(() => ++lastChannel);
  const emit = useEffectEvent((event) => onEvent(event));
  const keyboardHidden = useEffectEvent(() => onSoftwareKeyboardHidden?.());

  // A layout effect, so that it listens before the view sends its first state.
  useLayoutEffect(() => {
    const feed = createSource((event) => emit(event));
    let lastTime = 0;
    const subscription = RawInput.addListener("onRawInput", (raw) => {
      if (raw.channel !== channel) return;
      lastTime = raw.t;
      if (raw.kind === "softwareKeyboardHidden") keyboardHidden();
      else feed(raw);
    });
    return () => {
      subscription.remove();
      // The view's own last word comes too late to be heard.
      feed({ kind: "focus", t: lastTime, focused: false });
    };
  }, [channel]);

  return (
    <HardwareInputView
      {...PLATFORM_PROPS}
      channel={channel}
      active={Boolean(active)}
      softwareKeyboard={Boolean(softwareKeyboard)}
      style={style}
    >
      {/* Android's gesture root sees every event before the views inside it, and takes a touchpad
          for a finger. With this root the outer one stays out, and the native view comes first. */}
      <GestureHandlerRootView unstable_forceActive>{children}</GestureHandlerRootView>
    </HardwareInputView>
  );
}
