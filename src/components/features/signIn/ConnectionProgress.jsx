import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";
import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import Glyph from "@/src/components/ui/icon/Glyph";
import Notice from "@/src/components/ui/notice/Notice";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";
import { ASKING_AT_THE_MAC, isConnecting, STEPS } from "@/src/hooks/signIn/steps";
import useSessionStore from "@/src/store/useSessionStore";

function stepIndex(state) {
  if (!isConnecting(state)) return 0;
  const index = STEPS.findIndex((step) => step.state === state);
  return index === -1 ? STEPS.length - 1 : index;
}

export default function ConnectionProgress({ onCancel }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const current = useSessionStore((session) => stepIndex(session.state));
  const waiting = useSessionStore((session) => session.waitingForPermission);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(STEPS[current].label);
  }, [current]);

  return (
    <GlassPanel solid style={styles.card}>
      <View role="progressbar" aria-label={STEPS[current].label} accessible style={styles.steps}>
        {STEPS.map(({ state, label }, index) => (
          <View key={state} style={styles.step}>
            <View style={styles.mark} aria-hidden>
              {index < current && <Glyph name="success" color="success" />}
              {index === current && <ActivityIndicator color={colors.accentText} />}
              {index > current && <View style={styles.ahead} />}
            </View>
            <Label
              variant={index === current ? "strong" : "body"}
              color={index > current ? "placeholder" : "text"}
            >
              {label}
            </Label>
          </View>
        ))}
      </View>
      {waiting && <Notice {...ASKING_AT_THE_MAC} />}
      <PillButton kind="secondary" label="Cancel" onPress={onCancel} />
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { gap: space.lg, padding: space.lg },
  steps: { gap: space.md, padding: space.xs },
  step: { flexDirection: "row", alignItems: "center", gap: space.md },
  mark: { width: 24, height: 24, alignItems: "center", justifyContent: "center" },
  ahead: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
}));
