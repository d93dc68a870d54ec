import { View } from "react-native";
import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/**
 * A device in a list. `online` adds the green dot. `accessory` is a second control at the end,
 * beside the row's own so that a screen reader can reach both.
 */
export default function ListRow({
  icon,
  title,
  subtitle,
  badge,
  online = false,
  selected = false,
  label = title,
  accessory,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable label={label} style={styles.main} {...props}>
        <View style={styles.avatar}>
          <Glyph name={icon} color="accentText" />
          {online && <View style={styles.dot} />}
        </View>
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Label variant="strong" numberOfLines={1} style={styles.title}>
              {title}
            </Label>
            {badge && (
              <View style={styles.badge}>
                <Label variant="caption">{badge}</Label>
              </View>
            )}
          </View>
          {subtitle && (
            <Label variant="mono" color="muted" numberOfLines={1}>
              {subtitle}
            </Label>
          )}
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radius.round },
  selected: { backgroundColor: colors.selected },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: space.sm,
    borderRadius: radius.round,
    outlineOffset: -2,
  },
  avatar: {
    width: 45,
    height: 45,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  dot: {
    position: "absolute",
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
  words: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
  accessory: { paddingRight: space.xs },
}));
