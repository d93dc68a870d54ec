import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { makeStyles } from "@/src/context/ThemeContext";

/** A rounded panel. Make it `solid` over live video, where blurring would cost every frame. */
export default function GlassPanel({ solid = false, style, children, ...props }) {
  const styles = useStyles();
  const blurred = !solid && Platform.OS !== "android";
  return (
    <View style={[styles.panel, !blurred && styles.solid, style]} {...props}>
      {blurred && (
        <BlurView intensity={50} tint="dark" style={styles.behind}>
          <View style={styles.tint} />
        </BlurView>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  panel: {
    overflow: "hidden",
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  solid: { backgroundColor: colors.card },
  behind: {
    ...StyleSheet.absoluteFill,
    zIndex: -1,
    overflow: "hidden",
    borderRadius: radius.panel,
    pointerEvents: "none",
  },
  tint: { flex: 1, backgroundColor: colors.glass },
}));
