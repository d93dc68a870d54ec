import { Platform, View } from "react-native";
import KeyboardBar from "@/src/components/features/keyboardBar/KeyboardBar";
import KeyboardStandIn from "@/src/components/features/keyboardBar/KeyboardStandIn";
import Chip from "@/src/components/features/session/Chip";
import { makeStyles } from "@/src/context/ThemeContext";
import useEmitted from "@/src/hooks/session/useEmitted";
import useShortcutStore from "@/src/store/useShortcutStore";

/** The keyboard bar, with the room that the keyboard takes beneath it. */
export default function KeyboardArea({ input, layout }) {
  const styles = useStyles();
  const modifiers = useEmitted(input, "modifiers", input.modifiers);
  const shortcuts = useShortcutStore((state) => state.shortcuts);
  const { safeArea, floor, barBottom, keyboardOpen, setKeyboardOpen } = layout;

  return (
    <>
      <View style={[styles.composition, { bottom: floor }]}>
        <Composition input={input} />
      </View>
      <View style={[styles.area, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}>
        <KeyboardBar
          modifiers={modifiers}
          shortcuts={shortcuts}
          keyboardOpen={keyboardOpen}
          onModifier={(name) => input.tapModifier(name)}
          onKey={(key) => input.tapKey(key)}
          onShortcut={(shortcut) => input.tapShortcut(shortcut)}
          onToggleKeyboard={() => setKeyboardOpen(!keyboardOpen)}
        />
        <View style={{ height: barBottom }}>
          {Platform.OS === "web" && keyboardOpen && <KeyboardStandIn />}
        </View>
      </View>
    </>
  );
}

/** Text that an input method is still composing has not reached the Mac, so it shows here. */
function Composition({ input }) {
  const text = useEmitted(input, "composition", "");
  return text ? <Chip text={text} variant="body" /> : null;
}

const useStyles = makeStyles(({ colors, space }) => ({
  area: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: colors.card },
  composition: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    padding: space.sm,
    pointerEvents: "none",
  },
}));
