import { ScrollView, useWindowDimensions, View } from "react-native";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Touchable from "@/src/components/ui/button/Touchable";
import KeyCap from "@/src/components/ui/key/KeyCap";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import { describeKey, describeShortcut, MODIFIERS } from "@/src/input/barKeys";
import { keyboardBarSize } from "@/src/utils/sessionLayout";

const MODIFIER_ORDER = ["command", "option", "control", "shift"];
const EDITING_KEYS = { escape: "Escape", tab: "Tab" };
const ARROWS = { left: "Left arrow", down: "Down arrow", up: "Up arrow", right: "Right arrow" };
// The bar's height is fixed, because the picture is fitted above it.
const LARGEST_TEXT = 1.15;
// Any narrower, the fixed keys fill their row and the keyboard's button moves to the one above.
const WIDTH_FOR_SEVEN_KEYS = 342;

/**
 * The keys that a software keyboard lacks. `modifiers` gives each one's state: "off", "latched" or
 * "locked". They stay in place, with Escape and Tab, while the arrows and shortcuts scroll.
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
  const { width } = useWindowDimensions();
  const { rows, height } = keyboardBarSize(width);
  const cramped = width < WIDTH_FOR_SEVEN_KEYS;

  const modifierKeys = MODIFIER_ORDER.map((name) => {
    const { symbol, label } = MODIFIERS[name];
    const state = modifiers[name];
    return (
      <KeyCap
        key={name}
        text={symbol}
        label={state === "off" ? label : `${label}, ${state}`}
        state={state}
        maxFontSizeMultiplier={LARGEST_TEXT}
        onPress={() => onModifier(name)}
        style={rows === 2 && styles.stretched}
      />
    );
  });
  const keyCaps = (keys, style) =>
    Object.entries(keys).map(([key, label]) => (
      <KeyCap
        key={key}
        text={describeKey(key)}
        label={label}
        maxFontSizeMultiplier={LARGEST_TEXT}
        onPress={() => onKey(key)}
        style={style}
      />
    ));
  const scroller = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {keyCaps(ARROWS)}
      {shortcuts.map((shortcut) => (
        <ShortcutKey key={shortcut.id} shortcut={shortcut} onPress={() => onShortcut(shortcut)} />
      ))}
    </ScrollView>
  );
  const toggle = (
    <RoundButton
      label={keyboardOpen ? "Close keyboard" : "Open keyboard"}
      icon={keyboardOpen ? "keyboardOff" : "keyboard"}
      onPress={onToggleKeyboard}
    />
  );

  return (
    <View role="toolbar" aria-label="Keyboard bar" style={[styles.bar, { height }]}>
      {rows === 2 && (
        <View style={styles.row}>
          {scroller}
          {cramped && toggle}
        </View>
      )}
      <View style={styles.row}>
        {modifierKeys}
        {keyCaps(EDITING_KEYS, rows === 2 && styles.stretched)}
        {rows === 1 && scroller}
        {!cramped && toggle}
      </View>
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
  bar: { gap: 4, padding: space.xs, backgroundColor: colors.card },
  row: { flexDirection: "row", gap: 4 },
  stretched: { flexGrow: 1, paddingHorizontal: 0 },
  shortcut: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
}));
