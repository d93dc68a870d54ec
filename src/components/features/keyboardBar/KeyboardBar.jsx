import { ScrollView, View } from "react-native";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Touchable from "@/src/components/ui/button/Touchable";
import KeyCap from "@/src/components/ui/key/KeyCap";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import { describeKey, describeShortcut, MODIFIERS } from "@/src/input/barKeys";
import { KEYBOARD_BAR_HEIGHT } from "@/src/utils/sessionLayout";

const MODIFIER_ORDER = ["command", "option", "control", "shift"];
const KEYS = {
  escape: "Escape",
  tab: "Tab",
  left: "Left arrow",
  down: "Down arrow",
  up: "Up arrow",
  right: "Right arrow",
};
// The bar's height is fixed, because the picture is fitted above it.
const LARGEST_TEXT = 1.15;

/**
 * The keys that a software keyboard lacks. `modifiers` gives each one's state: "off", "latched" or
 * "locked". They stay in place while the other keys and the shortcuts scroll.
 */
export default function KeyboardBar({
  modifiers,
  shortcuts,
  keyboardOpen,
  onModifier,
  onKey,
  onShortcut,
  onToggleKeyboard,
}) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Keyboard bar" style={styles.bar}>
      <View style={styles.keys}>
        {MODIFIER_ORDER.map((name) => {
          const { symbol, label } = MODIFIERS[name];
          const state = modifiers[name];
          return (
            <KeyCap
              key={name}
              text={symbol}
              label={state === "off" ? label : `${label}, ${state}`}
              state={state}
              onPress={() => onModifier(name)}
            />
          );
        })}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.keys}
      >
        {Object.entries(KEYS).map(([key, label]) => (
          <KeyCap key={key} text={describeKey(key)} label={label} onPress={() => onKey(key)} />
        ))}
        {shortcuts.map((shortcut) => (
          <ShortcutKey key={shortcut.id} shortcut={shortcut} onPress={() => onShortcut(shortcut)} />
        ))}
      </ScrollView>
      <RoundButton
        label={keyboardOpen ? "Close keyboard" : "Open keyboard"}
        icon={keyboardOpen ? "keyboardOff" : "keyboard"}
        onPress={onToggleKeyboard}
        style={styles.toggle}
      />
    </View>
  );
}

function ShortcutKey({ shortcut, onPress }) {
  const styles = useStyles();
  const chord = describeShortcut(shortcut);
  return (
    <Touchable label={shortcut.label} filled onPress={onPress} style={styles.shortcut}>
      <Label variant="caption" maxFontSizeMultiplier={LARGEST_TEXT}>
        {shortcut.label}
      </Label>
      {chord !== shortcut.label && (
        <Label variant="caption" color="placeholder" maxFontSizeMultiplier={LARGEST_TEXT}>
          {chord}
        </Label>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: {
    height: KEYBOARD_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
  },
  keys: { flexDirection: "row", alignItems: "center", gap: 4, paddingHorizontal: space.xs },
  scroller: { flex: 1, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  shortcut: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  toggle: { marginHorizontal: 2 },
}));
