import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import HardwareInput from "@/src/components/features/input/HardwareInput";
import TouchSurface from "@/src/components/features/input/TouchSurface";
import KeyboardBar from "@/src/components/features/keyboardBar/KeyboardBar";
import KeyboardStandIn from "@/src/components/features/keyboardBar/KeyboardStandIn";
import GlassPanel from "@/src/components/layout/GlassPanel";
import TopBar from "@/src/components/layout/TopBar";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Glyph from "@/src/components/ui/icon/Glyph";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useKeyboardHeight from "@/src/hooks/session/useKeyboardHeight";
import useCompanionStore from "@/src/store/useCompanionStore";

// In a shorter window the keyboard and a top bar together would leave no trackpad.
const HEIGHT_FOR_TOP_BAR = 500;

/** The phone as a trackpad and keyboard. It only reports: the tablet decides what it all means. */
export default function CompanionPad({ onDisconnect }) {
  useKeepAwake("companion", { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { tabletName, modifiers, shortcuts, composition, send } = useCompanionStore();
  const [keyboardOpen, setKeyboardOpen] = useState(true);
  const keyboardHeight = useKeyboardHeight();
  const short = useWindowDimensions().height < HEIGHT_FOR_TOP_BAR;
  const leave = (
    <RoundButton kind="danger" label="Disconnect" icon="leave" onPress={onDisconnect} />
  );

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {!short && <TopBar title={tabletName} action={leave} style={styles.topBar} />}
      <View style={styles.padRow}>
        <GlassPanel solid role="region" aria-label="Trackpad" style={styles.pad}>
          <Glyph name="trackpad" size={32} color="placeholder" />
          <Label color={composition ? "text" : "placeholder"}>{composition || "Trackpad"}</Label>
          <HardwareInput
            active
            softwareKeyboard={keyboardOpen}
            onSoftwareKeyboardHidden={() => setKeyboardOpen(false)}
            onEvent={send}
            style={StyleSheet.absoluteFill}
          >
            <TouchSurface onEvent={send} style={StyleSheet.absoluteFill} />
          </HardwareInput>
        </GlassPanel>
        {short && leave}
      </View>
      <KeyboardBar
        modifiers={modifiers}
        shortcuts={shortcuts}
        keyboardOpen={keyboardOpen}
        onModifier={(name) => send({ type: "modifier", name })}
        onKey={(key) => send({ type: "softKey", key })}
        onShortcut={({ id }) => send({ type: "shortcut", id })}
        onToggleKeyboard={() => setKeyboardOpen(!keyboardOpen)}
      />
      <View style={[styles.floor, { height: Math.max(keyboardOpen ? keyboardHeight : 0, bottom) }]}>
        {Platform.OS === "web" && keyboardOpen && <KeyboardStandIn />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1 },
  topBar: { marginHorizontal: space.sm, marginTop: space.sm },
  padRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    padding: space.sm,
  },
  pad: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  floor: { backgroundColor: colors.card },
}));
