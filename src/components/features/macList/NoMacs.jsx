import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useNearbyStore from "@/src/store/useNearbyStore";

const PULSE = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.6 }] },
  },
  animationDuration: 2400,
  animationTimingFunction: "ease-out",
  animationIterationCount: "infinite",
};

export default function NoMacs() {
  const styles = useStyles();
  const still = useReducedMotion();
  const searching = useNearbyStore((store) => store.online && !store.denied);
  // Otherwise a notice above already names the cause.
  if (!searching) return null;

  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        {!still && <Animated.View style={[styles.ring, PULSE]} />}
        <Glyph name="mac" size={36} color="accentText" />
      </View>
      <Label color="muted" centered style={styles.words}>
        No Macs found. Make sure Screen Sharing is on and you are on the same Wi-Fi.
      </Label>
    </View>
  );
}

const DISC = { width: 76, height: 76, borderRadius: 38 };

const useStyles = makeStyles(({ colors, space }) => ({
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.xl,
  },
  disc: { ...DISC, alignItems: "center", justifyContent: "center", backgroundColor: colors.tile },
  ring: { ...DISC, position: "absolute", borderWidth: 1.5, borderColor: colors.accent },
  words: { maxWidth: 320 },
}));
