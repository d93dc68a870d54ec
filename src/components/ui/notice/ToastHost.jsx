import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  FadeInUp,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOP_BAR_HEIGHT } from "@/constants/metrics";
import Notice from "@/src/components/ui/notice/Notice";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";
import useToastStore from "@/src/store/useToastStore";

const TOAST_MS = 5000;

/** Toasts hang below the top bar, so that they never cover Back. */
export default function ToastHost() {
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  return (
    <View style={[styles.host, { top: top + space.sm + TOP_BAR_HEIGHT }]}>
      {toasts.map((toast) => (
        <Toast key={toast.id} {...toast} />
      ))}
    </View>
  );
}

function Toast({ id, tone, message }) {
  const { text } = useTheme().colors.notice[tone];
  const styles = useStyles();
  const dismiss = useToastStore((state) => state.dismiss);
  const remaining = useSharedValue(1);
  const countdown = useAnimatedStyle(() => ({ transform: [{ scaleX: remaining.get() }] }));

  useEffect(() => {
    // The line tells the time left, so it runs under reduced motion too.
    const timing = { duration: TOAST_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    remaining.set(withTiming(0, timing));
    const timer = setTimeout(() => dismiss(id), TOAST_MS);
    return () => clearTimeout(timer);
  }, [dismiss, id, remaining]);

  return (
    <Animated.View entering={FadeInUp.duration(300)} style={styles.toast}>
      <Notice tone={tone} message={message} onClose={() => dismiss(id)}>
        <Animated.View style={[styles.countdown, { backgroundColor: text }, countdown]} />
      </Notice>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  host: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
  toast: { width: "100%", maxWidth: 440, marginTop: space.sm },
  countdown: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: "left",
  },
}));
