import { Platform, Pressable } from "react-native";
import { makeStyles } from "@/src/context/ThemeContext";

/**
 * Everything that can be pressed. `label` is its accessible name. A `filled` control dims under
 * the pointer or finger; a clear one gains a tint.
 */
export default function Touchable({
  label,
  role = "button",
  filled = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();

  // react-native-web presses on Space for buttons alone; switches and radios need it too.
  const pressOnSpace = (event) => {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress(event);
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={Platform.OS === "web" && role !== "button" ? pressOnSpace : undefined}
      style={({ hovered, pressed }) => [
        styles.target,
        style,
        hovered && (filled ? styles.filledHover : styles.clearHover),
        pressed && (filled ? styles.filledPress : styles.clearPress),
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  target: { minWidth: target, minHeight: target, userSelect: "none" },
  clearHover: { backgroundColor: colors.hover },
  clearPress: { backgroundColor: colors.press },
  filledHover: { opacity: 0.9 },
  filledPress: { opacity: 0.8 },
  disabled: { opacity: 0.5 },
}));
