import { View } from "react-native";
import ShortcutKeys from "@/src/components/features/settings/ShortcutKeys";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/** Reordering is by buttons, not by dragging, so that a keyboard or screen reader can do it too. */
export default function ShortcutRow({ shortcut, first, last, onMove, onRemove }) {
  const styles = useStyles();
  const { label } = shortcut;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Label style={styles.label}>{label}</Label>
        <ShortcutKeys shortcut={shortcut} />
      </View>
      <RoundButton
        label={`Move ${label} up`}
        icon="up"
        iconSize={20}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <RoundButton
        label={`Move ${label} down`}
        icon="down"
        iconSize={20}
        disabled={last}
        onPress={() => onMove(1)}
      />
      <RoundButton
        label={`Remove ${label}`}
        icon="delete"
        iconSize={20}
        color="danger"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: space.md },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  label: { fontWeight: "500" },
}));
