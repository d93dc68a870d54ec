import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

const INK = { primary: "onAccent", secondary: "text", plain: "accentText", danger: "text" };

/** `kind` is "primary" (one to a screen), "secondary", "plain" or "danger". */
export default function PillButton({ label, icon, kind = "primary", style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      filled={kind !== "plain"}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {icon && <Glyph name={icon} size={20} color={INK[kind]} strokeWidth={1.8} />}
      <Label variant="strong" color={INK[kind]} centered style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.field },
  danger: { backgroundColor: colors.dangerFill },
}));
