import { View } from "react-native";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useIsTall from "@/src/hooks/app/useIsTall";
import { formatAddress } from "@/src/utils/address";

export default function MacHeading({ mac }) {
  const styles = useStyles();
  const tall = useIsTall();
  return (
    <View style={styles.heading}>
      {tall && (
        <View style={styles.disc}>
          <Glyph name="mac" size={32} color="accentText" />
        </View>
      )}
      <Label role="heading" aria-level={2} variant={tall ? "display" : "title"} centered>
        {mac.name}
      </Label>
      <Label variant="mono" color="muted" centered>
        {formatAddress(mac)}
      </Label>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  heading: { gap: 2 },
  disc: {
    width: 64,
    height: 64,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
}));
