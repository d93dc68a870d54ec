import { View } from "react-native";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/** A few words over the picture. Clicks and touches go through it to the Mac. */
export default function Chip({ text, variant = "caption" }) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Label variant={variant} aria-live="polite" numberOfLines={1}>
        {text}
      </Label>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chip: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
}));
