import { useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Chip from "@/src/components/features/session/Chip";
import StreamLabels from "@/src/components/features/session/StreamLabels";
import GlassPanel from "@/src/components/layout/GlassPanel";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Touchable from "@/src/components/ui/button/Touchable";
import Glyph from "@/src/components/ui/icon/Glyph";
import { makeStyles } from "@/src/context/ThemeContext";
import useMenuKeys from "@/src/hooks/session/useMenuKeys";
import useToolbarButtons from "@/src/hooks/session/useToolbarButtons";
import useSettingsStore from "@/src/store/useSettingsStore";

// In a narrower window, such as an iPad's Slide Over, the buttons fit only with no space between.
const ROOMY_WIDTH = 360;

/**
 * The floating toolbar. It lives in a bottom corner, clear of the Mac's Dock and menus, and folds
 * to a handle as soon as the desktop is used.
 */
export default function SessionDock({ controls, layout }) {
  const styles = useStyles();
  const onLeft = useSettingsStore((settings) => settings.toolbarOnLeft);
  const { safeArea, floor } = layout;
  const place = { bottom: floor, left: safeArea.left, right: safeArea.right };
  const folded = controls.toolbar === "folded";

  if (folded) {
    return (
      <View style={[styles.dock, place, styles.folded, !onLeft && styles.reversed]}>
        <Touchable
          label="Show toolbar"
          filled
          onPress={() => controls.setToolbar("open")}
          style={styles.handleTarget}
        >
          <View style={styles.handle}>
            <Glyph name="more" size={20} strokeWidth={3} />
          </View>
        </Touchable>
        <StreamLabels />
      </View>
    );
  }
  const side = { alignItems: onLeft ? "flex-start" : "flex-end" };
  const tight = layout.window.width < ROOMY_WIDTH;
  return (
    <View style={[styles.dock, place, styles.open, tight && styles.tight, side]}>
      <Toolbar controls={controls} layout={layout} onLeft={onLeft} tight={tight} />
    </View>
  );
}

function Toolbar({ controls, layout, onLeft, tight }) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(-1);
  const actions = useToolbarButtons(controls, layout);
  const fold = {
    id: "fold",
    icon: onLeft ? "chevronLeft" : "chevron",
    label: "Hide toolbar",
    onPress: () => controls.setToolbar("folded"),
  };
  // Hide takes the handle's place and Disconnect the far end, so a double tap never leaves.
  const buttons = onLeft ? [fold, ...actions] : [...actions.reverse(), fold];
  const selected = useMenuKeys(controls.toolbar === "steered" ? controls.menuKeys : null, {
    items: buttons,
    first: buttons.findIndex(({ id }) => id === "display"),
    onClose: fold.onPress,
  });
  const named = selected >= 0 ? selected : hovered;

  return (
    <View style={[styles.stack, !onLeft && styles.stackRight]}>
      {named < 0 ? (
        <StreamLabels />
      ) : (
        <View style={styles.caption}>
          <View style={{ flexGrow: named }} />
          <Chip text={buttons[named].label} />
          <View style={{ flexGrow: buttons.length - 1 - named }} />
        </View>
      )}
      <Animated.View entering={FadeIn.duration(120)}>
        <GlassPanel
          solid
          role="toolbar"
          aria-label="Session"
          style={[styles.toolbar, tight && styles.tight]}
        >
          {buttons.map(({ id, ...button }, index) => (
            <RoundButton
              key={id}
              {...button}
              onHoverIn={() => setHovered(index)}
              onHoverOut={() => setHovered(-1)}
              style={index === selected && styles.selected}
            />
          ))}
        </GlassPanel>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  dock: { position: "absolute", pointerEvents: "box-none" },
  open: { padding: 8 },
  stack: { alignItems: "flex-start", gap: space.xs, pointerEvents: "box-none" },
  stackRight: { alignItems: "flex-end" },
  caption: { alignSelf: "stretch", flexDirection: "row", pointerEvents: "none" },
  folded: { flexDirection: "row", alignItems: "center", padding: space.xs },
  reversed: { flexDirection: "row-reverse" },
  handleTarget: { alignItems: "center", justifyContent: "center" },
  handle: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.glass,
  },
  toolbar: {
    flexDirection: "row",
    gap: 4,
    padding: space.xs,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
  tight: { gap: 0, paddingHorizontal: 2 },
  selected: { outlineWidth: 2, outlineStyle: "solid", outlineColor: colors.accentText },
}));
