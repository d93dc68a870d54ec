import { View } from "react-native";
import { TOP_BAR_HEIGHT } from "@/constants/metrics";
import GlassPanel from "@/src/components/layout/GlassPanel";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

/** The pill at the top of a screen. `action` is one round button on its right. */
export default function TopBar({ title, onBack, action, style, ...panel }) {
  const styles = useStyles();
  return (
    <GlassPanel style={[styles.bar, style]} {...panel}>
      <View style={styles.end}>
        {onBack && <RoundButton label="Back" icon="back" onPress={onBack} />}
      </View>
      <Label
        role="heading"
        variant="heading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </Label>
      <View style={styles.end}>{action}</View>
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ target }) => ({
  bar: { height: TOP_BAR_HEIGHT, flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  end: { width: target },
  title: { flex: 1 },
}));
