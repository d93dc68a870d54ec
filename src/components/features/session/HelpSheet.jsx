import { Platform, useWindowDimensions, View } from "react-native";
import Sheet from "@/src/components/layout/Sheet";
import KeyCap from "@/src/components/ui/key/KeyCap";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import { makeStyles } from "@/src/context/ThemeContext";
import useMenuKeys from "@/src/hooks/session/useMenuKeys";
import { MODIFIERS } from "@/src/input/barKeys";
import { listStandIns } from "@/src/input/standIns";
import useSettingsStore from "@/src/store/useSettingsStore";

const KEEPERS = { ios: "This device", android: "Android", web: "Your browser or computer" };

// Narrower than this, four keys no longer fit beside their label as words.
const WIDTH_FOR_WORDS = 500;
const SYMBOLS = new Map(Object.values(MODIFIERS).map(({ label, symbol }) => [label, symbol]));

const GESTURES = [
  ["Move the pointer", "Slide one finger"],
  ["Click", "Tap"],
  ["Right-click", "Two-finger tap"],
  ["Scroll", "Slide two fingers"],
  ["Drag", "Slide three fingers"],
  ["Zoom the picture", "Pinch"],
];

/** The stand-ins for shortcuts that this platform keeps, and the touch gestures. */
export default function HelpSheet({ menuKeys, onClose }) {
  const styles = useStyles();
  const standInModifier = useSettingsStore((settings) => settings.standInModifier);
  const narrow = useWindowDimensions().width < WIDTH_FOR_WORDS;
  useMenuKeys(menuKeys, { onClose });

  return (
    <Sheet visible title="Keyboard help" onClose={onClose}>
      <OptionGroup
        title="Stand-ins"
        note={`${KEEPERS[Platform.OS]} keeps some shortcuts for itself, so these send them to the Mac. You can choose other stand-in keys in Settings.`}
      >
        {listStandIns(Platform.OS, { standInModifier }).map(({ label, keys }) => (
          <OptionRow key={label} label={label} style={styles.row}>
            <View accessible aria-label={keys.join(" ")} style={styles.keys}>
              {keys.map((key) => (
                <KeyCap key={key} text={(narrow && SYMBOLS.get(key)) || key} />
              ))}
            </View>
          </OptionRow>
        ))}
      </OptionGroup>
      <OptionGroup title="The screen is a trackpad">
        {GESTURES.map(([label, gesture]) => (
          <OptionRow key={label} label={label} value={gesture} style={styles.row} />
        ))}
      </OptionGroup>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  row: { minHeight: target, paddingVertical: 8 },
  keys: {
    maxWidth: "62%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.xs,
  },
}));
