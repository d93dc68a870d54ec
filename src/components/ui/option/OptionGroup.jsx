import { Children } from "react";
import { View } from "react-native";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/** A card of rows with a heading above and a note beneath. Give a set of radios `role="radiogroup"`. */
export default function OptionGroup({ title, note, role = "group", children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <Label role="heading" aria-level={2} variant="section" color="muted" style={styles.inset}>
          {title}
        </Label>
      )}
      <View role={role} aria-label={title} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {note && (
        <Label variant="detail" color="muted" style={styles.inset}>
          {note}
        </Label>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.md },
  card: {
    overflow: "hidden",
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
