import { View } from "react-native";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import { CODE_DIGITS } from "@/src/protocol/companion/companionInterface";

/** A pairing code, one digit to a box. `typing` marks the box that is next. */
export default function CodeBoxes({ code, typing = false, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.row} {...props}>
      {Array.from({ length: CODE_DIGITS }, (_, index) => (
        <View key={index} style={[styles.box, typing && index === code.length && styles.next]}>
          <Label variant="key" style={styles.digit}>
            {code[index]}
          </Label>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: "row", justifyContent: "center", gap: space.sm },
  box: {
    minWidth: 44,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  next: { borderWidth: 2, borderColor: colors.accentText },
  digit: { fontSize: 24, lineHeight: 34 },
}));
