import { View } from "react-native";
import PillButton from "@/src/components/ui/button/PillButton";
import { makeStyles } from "@/src/context/ThemeContext";
import useIsPhone from "@/src/hooks/app/useIsPhone";

/** `emphasised` makes adding a Mac the main action, for when there is none to tap. */
export default function ListActions({ emphasised, onOpen, style }) {
  const styles = useStyles();
  const isPhone = useIsPhone();
  return (
    <View style={[styles.actions, style]}>
      <PillButton
        kind={emphasised ? "primary" : "secondary"}
        icon="add"
        label="Add by address"
        onPress={() => onOpen("MacForm")}
        style={styles.action}
      />
      {isPhone && (
        <PillButton
          kind="secondary"
          icon="keyboard"
          label="Use as keyboard for tablet"
          onPress={() => onOpen("CompanionPairing")}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, padding: space.sm },
  action: { flexGrow: 1, flexBasis: 280 },
}));
