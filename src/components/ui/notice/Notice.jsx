import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

/**
 * A banner. `tone` is "error", "warning", "success" or "info"; `actions` is a list of
 * `{ label, onPress }`; `onClose` adds a cross.
 */
export default function Notice({
  tone = "info",
  icon = tone,
  title,
  message,
  actions = [],
  onClose,
  style,
  children,
}) {
  const { fill, text } = useTheme().colors.notice[tone];
  const styles = useStyles();

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(title ?? message);
  }, [title, message]);

  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: fill }, style]}>
      <View style={styles.row}>
        <Glyph name={icon} size={20} color={text} strokeWidth={1.8} />
        <View style={styles.words}>
          {title && (
            <Label variant="strong" color={text}>
              {title}
            </Label>
          )}
          {message && (
            <Label variant="detail" color={text}>
              {message}
            </Label>
          )}
        </View>
        {onClose && (
          <RoundButton
            label="Dismiss"
            icon="close"
            iconSize={18}
            color={text}
            onPress={onClose}
            style={styles.close}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              filled
              onPress={onPress}
              style={[styles.action, { backgroundColor: text }]}
            >
              <Label variant="strong">{label}</Label>
            </Touchable>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { padding: space.md, gap: space.sm, borderRadius: radius.panel, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  words: { flex: 1, gap: 2 },
  close: { margin: -12, marginLeft: -space.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, paddingLeft: 30 },
  action: { justifyContent: "center", paddingHorizontal: space.lg, borderRadius: radius.round },
}));
