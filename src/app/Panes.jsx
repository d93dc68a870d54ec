import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { TWO_PANES } from "@/constants/metrics";
import MacList from "@/src/components/features/macList/MacList";
import GlassPanel from "@/src/components/layout/GlassPanel";
import Ground from "@/src/components/layout/Ground";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The frame around the stack. When `split`, the Mac list stays in view beside it. */
export default function Panes({ split, state, navigation, children }) {
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + space.sm,
    marginBottom: insets.bottom + space.sm,
    marginLeft: insets.left + space.sm,
  };
  const open = (name, params) =>
    navigation.reset({ index: 1, routes: [state.routes[0], { name, params }] });

  return (
    <Ground style={styles.panes}>
      {split && (
        <GlassPanel solid role="navigation" style={[styles.list, margins]}>
          <SafeAreaInsetsContext value={NO_INSETS}>
            <MacList inPane openRoute={state.routes[1]} onOpen={open} />
          </SafeAreaInsetsContext>
        </GlassPanel>
      )}
      <View role="main" style={styles.detail}>
        <SafeAreaInsetsContext value={split ? { ...insets, left: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </Ground>
  );
}

const useStyles = makeStyles(() => ({
  panes: { flexDirection: "row" },
  list: { width: TWO_PANES.listWidth },
  detail: { flex: 1 },
}));
