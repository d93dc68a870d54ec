import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOP_BAR_HEIGHT } from "@/constants/metrics";
import TopBar from "@/src/components/layout/TopBar";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

// Room under a focused field for its error line.
const KEYBOARD_CLEARANCE = 70;

/**
 * A screen: a column that scrolls beneath the top bar and keeps the focused field above the
 * keyboard. `narrow` suits a short form.
 */
export default function Page({ title, onBack, action, narrow = false, children }) {
  const { space } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: TOP_BAR_HEIGHT / 2 + space.lg,
    paddingBottom: bottom + space.xl,
    paddingLeft: left + space.md,
    paddingRight: right + space.md,
  };

  return (
    <View style={styles.page}>
      <TopBar
        title={title}
        onBack={onBack}
        action={action}
        style={[
          styles.bar,
          { top: top + space.sm, left: left + space.sm, right: right + space.sm },
        ]}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        // Content ends behind the middle of the bar, so it never runs into the status bar.
        style={{ marginTop: top + space.sm + TOP_BAR_HEIGHT / 2 }}
        contentContainerStyle={padding}
      >
        <View style={[styles.column, narrow && styles.narrow]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  page: { flex: 1 },
  bar: { position: "absolute", zIndex: 1 },
  column: { width: "100%", maxWidth: 680, alignSelf: "center", gap: space.xl },
  narrow: { maxWidth: 440, gap: space.lg },
}));
