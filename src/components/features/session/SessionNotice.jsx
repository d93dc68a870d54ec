import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import GlassPanel from "@/src/components/layout/GlassPanel";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";
import { ASKING_AT_THE_MAC } from "@/src/hooks/signIn/steps";
import useSessionStore from "@/src/store/useSessionStore";

// Keeps the card above the open toolbar where a keyboard leaves little room.
const TOOLBAR_CLEARANCE = 90;

const RECONNECTING = {
  title: "Reconnecting",
  message: "Input is paused until the Mac is back.",
};
const RESIZING = { title: "Updating the display" };
const NEGOTIATING = { title: "Negotiating" };

function noticeFor({ state, resizing, waitingForPermission }) {
  if (waitingForPermission) return ASKING_AT_THE_MAC;
  if (state === "reconnecting") return RECONNECTING;
  if (state === "suspended") return null;
  if (resizing) return RESIZING;
  return state === "streaming" ? null : NEGOTIATING;
}

/** Dims the last picture while it is not live, and says why. */
export default function SessionNotice() {
  const { colors } = useTheme();
  const styles = useStyles();
  const notice = useSessionStore(noticeFor);

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  if (!notice) return null;
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.scrim}>
      <GlassPanel solid role="status" style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <View style={styles.words}>
          <Label variant="strong">{notice.title}</Label>
          {notice.message && (
            <Label variant="detail" color="muted">
              {notice.message}
            </Label>
          )}
        </View>
      </GlassPanel>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingBottom: TOOLBAR_CLEARANCE,
    backgroundColor: colors.scrim,
  },
  card: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xl,
  },
  words: { flexShrink: 1 },
}));
