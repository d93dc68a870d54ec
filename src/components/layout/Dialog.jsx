import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import GlassPanel from "@/src/components/layout/GlassPanel";
import Overlay from "@/src/components/layout/Overlay";
import PillButton from "@/src/components/ui/button/PillButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

/**
 * A question. `confirm` is `{ label, kind, onPress }`. Cancel comes first, so that it is what a
 * keyboard lands on.
 */
export default function Dialog({
  visible,
  title,
  message,
  confirm,
  cancelLabel = "Cancel",
  onClose,
  children,
}) {
  const { space } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[styles.scrim, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}
      >
        <GlassPanel solid style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Label role="heading" variant="title">
              {title}
            </Label>
            {message && <Label color="muted">{message}</Label>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <PillButton
              kind="secondary"
              label={cancelLabel}
              onPress={onClose}
              style={styles.button}
            />
            {confirm && <PillButton {...confirm} style={styles.button} />}
          </View>
        </GlassPanel>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  panel: { width: "100%", maxWidth: 480, flexShrink: 1 },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, padding: space.lg },
  button: { flexGrow: 1, minWidth: 130 },
}));
