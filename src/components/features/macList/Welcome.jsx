import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DevicesDrawing from "@/src/components/features/macList/DevicesDrawing";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/** Fills the second pane until something is opened in it. */
export default function Welcome() {
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ marginTop: top, marginRight: right, marginBottom: bottom }}
      contentContainerStyle={styles.content}
    >
      <DevicesDrawing />
      <View style={styles.column}>
        <Label role="heading" variant="display" centered>
          Your Mac, on this screen
        </Label>
        <Label color="muted" centered>
          Choose one from the list, or add it by address.
        </Label>
      </View>
      <View style={styles.column}>
        <OptionGroup>
          <OptionRow
            icon="mirror"
            label="Turn on Screen Sharing"
            detail="On the Mac: System Settings > General > Sharing."
          />
          <OptionRow
            icon="network"
            label="Join the same network"
            detail="The Mac needs Apple Silicon and macOS 14 or later."
          />
          <OptionRow
            icon="lock"
            label="Sign in with your Mac account"
            detail="There is nothing to install, and no other account."
          />
        </OptionGroup>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.xl,
  },
  column: { width: "100%", maxWidth: 440, gap: space.sm },
}));
