import { View } from "react-native";
import Touchable from "@/src/components/ui/button/Touchable";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/**
 * A key showing `text`: small on its own, a full-size button with `onPress`. `state` is "off",
 * "latched" (outlined) or "locked" (filled). `label` names it where the text is a symbol.
 */
export default function KeyCap({
  text,
  label = text,
  state = "off",
  maxFontSizeMultiplier,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  // The bundled monospace face has no modifier symbols or arrows.
  const variant = /^[ -~]*$/.test(text) ? "key" : "strong";
  const face = (
    <Label
      variant={variant}
      color={state === "locked" ? "onAccent" : "text"}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    >
      {text}
    </Label>
  );

  if (!onPress) {
    return (
      <View style={[styles.cap, styles.small, styles[state], style]} {...props}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      filled
      onPress={onPress}
      style={[styles.cap, styles.large, styles[state], style]}
      {...props}
    >
      {face}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cap: {
    alignItems: "center",
    justifyContent: "center",
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  small: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.key,
  },
  large: { paddingHorizontal: space.sm, borderWidth: 2, borderRadius: radius.tile },
  latched: { borderColor: colors.accentText },
  locked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
