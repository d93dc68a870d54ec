import { View } from "react-native";
import Animated from "react-native-reanimated";
import Glyph from "@/src/components/ui/icon/Glyph";
import { makeStyles } from "@/src/context/ThemeContext";

const THUMB_TRAVEL = 20;

/** The picture of a switch or a radio; the row around it is the control. */
export default function OptionMark({ kind, checked }) {
  const styles = useStyles();
  if (kind === "radio") {
    return (
      <View style={[styles.radio, checked && styles.radioOn]}>
        {checked && <Glyph name="check" size={16} color="onAccent" strokeWidth={2.5} />}
      </View>
    );
  }
  const slide = {
    transform: [{ translateX: checked ? THUMB_TRAVEL : 0 }],
    transitionProperty: "transform",
    transitionDuration: 120,
  };
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  radio: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radioOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  track: {
    width: 45,
    height: 25,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  trackOn: { borderColor: colors.switchOn, backgroundColor: colors.switchOn },
  thumb: { width: 19, height: 19, borderRadius: radius.round, backgroundColor: colors.text },
}));
