import { View } from "react-native";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

const ROOM_FOR_LABEL = 44;

/** The lower half of a folded phone. It only shows where to touch: all the glass is a trackpad. */
export default function FoldedPad({ top, height }) {
  const styles = useStyles();
  return (
    <View style={[styles.half, { top }]}>
      {height >= ROOM_FOR_LABEL && (
        <View style={[styles.pad, { height }]}>
          <Glyph name="trackpad" size={20} color="placeholder" />
          <Label variant="detail" color="placeholder">
            Trackpad
          </Label>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  half: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.groundStart,
    pointerEvents: "none",
  },
  pad: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
}));
