import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import { makeStyles } from "@/src/context/ThemeContext";

/** An icon in a 44-point circle. `kind` is "plain", "active" or "danger". */
export default function RoundButton({
  label,
  icon,
  kind = "plain",
  color = kind === "active" ? "onAccent" : "text",
  iconSize = 24,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      filled={kind !== "plain"}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      <Glyph name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  active: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.dangerFill },
}));
