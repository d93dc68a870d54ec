import { Text } from "react-native";
import { LARGEST_TEXT_SCALE } from "@/constants/typography";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

/** All text. `variant` is a key of the type scale; `color` is a palette key or a colour. */
export default function Label({
  variant = "body",
  color = "text",
  centered,
  maxFontSizeMultiplier = LARGEST_TEXT_SCALE,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        { color: colors[color] ?? color },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({ ...type, centered: { textAlign: "center" } }));
