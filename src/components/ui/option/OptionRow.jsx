import { View } from "react-native";
import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import OptionMark from "@/src/components/ui/option/OptionMark";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/**
 * One row of an `OptionGroup`. `kind` is "link" (a chevron, after any `value`), "action", "switch"
 * or "radio"; the last two show `checked`. Without `onPress` the row only shows its `children`.
 */
export default function OptionRow({
  kind = "link",
  icon,
  label,
  detail,
  value,
  checked = false,
  danger = false,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const checkable = kind === "switch" || kind === "radio";

  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Glyph name={icon} size={20} color={danger ? "danger" : "accentText"} />
        </View>
      )}
      <View style={styles.words}>
        <Label color={danger ? "danger" : "text"} style={styles.label}>
          {label}
        </Label>
        {detail && (
          <Label variant="detail" color="muted">
            {detail}
          </Label>
        )}
      </View>
      {value && (
        <Label variant="detail" color="accentText" style={styles.value}>
          {value}
        </Label>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={checkable ? kind : "button"}
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      aria-checked={checkable ? checked : undefined}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
      {checkable && <OptionMark kind={kind} checked={checked} />}
      {kind === "link" && <Glyph name="chevron" size={20} color="muted" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: space.md,
    // The card clips anything outside the row, a focus ring included.
    outlineOffset: -4,
  },
  tile: {
    width: 35,
    height: 35,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  words: { flex: 1, gap: 1 },
  label: { fontWeight: "500" },
  value: { maxWidth: "40%", textAlign: "right" },
}));
