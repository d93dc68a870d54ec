import { View } from "react-native";
import KeyCap from "@/src/components/ui/key/KeyCap";
import { makeStyles } from "@/src/context/ThemeContext";
import { describeKey, MODIFIERS } from "@/src/input/barKeys";

export default function ShortcutKeys({ shortcut: { keys, modifiers } }) {
  const styles = useStyles();
  const held = Object.keys(MODIFIERS)
    .filter((name) => modifiers.includes(name))
    .map((name) => MODIFIERS[name]);
  const pressed = keys.map(describeKey);
  const spoken = [...held.map(({ label }) => label), ...pressed].join(" ");

  return (
    <View role="img" accessible aria-label={spoken} style={styles.keys}>
      {[...held.map(({ symbol }) => symbol), ...pressed].map((text, index) => (
        <KeyCap key={index} text={text} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({ keys: { flexDirection: "row", flexWrap: "wrap", gap: 3 } }));
