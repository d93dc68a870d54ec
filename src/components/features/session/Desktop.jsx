import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import CompanionIndicator from "@/src/components/features/companion/CompanionIndicator";
import HardwareInput from "@/src/components/features/input/HardwareInput";
import TouchSurface from "@/src/components/features/input/TouchSurface";
import DisplaySheet from "@/src/components/features/session/DisplaySheet";
import FoldedPad from "@/src/components/features/session/FoldedPad";
import HelpSheet from "@/src/components/features/session/HelpSheet";
import KeyboardArea from "@/src/components/features/session/KeyboardArea";
import LeaveQuestion from "@/src/components/features/session/LeaveQuestion";
import PictureView from "@/src/components/features/session/PictureView";
import SessionDock from "@/src/components/features/session/SessionDock";
import SessionNotice from "@/src/components/features/session/SessionNotice";
import StatsOverlay from "@/src/components/features/session/StatsOverlay";
import useIsPhone from "@/src/hooks/app/useIsPhone";
import useControls from "@/src/hooks/session/useControls";
import useLandscapeLock from "@/src/hooks/session/useLandscapeLock";
import usePicture from "@/src/hooks/session/usePicture";
import useSessionLayout from "@/src/hooks/session/useSessionLayout";
import useSessionStore from "@/src/store/useSessionStore";
import useSettingsStore from "@/src/store/useSettingsStore";

/** The Mac's picture, the surface that takes input for it, and our controls above both. */
export default function Desktop({ connection }) {
  const sink = useSessionStore((session) => session.sink);
  const showStats = useSettingsStore((settings) => settings.showStats);
  const layout = useSessionLayout();
  const picture = usePicture(connection, layout.window, layout.insets);
  const controls = useControls(connection.input);
  // Decided once, so that resizing a browser window does not send the phone away.
  const [isPhone] = useState(useIsPhone());
  const landscape = useLandscapeLock();
  const { sheet, menuKeys, closeSheet, onDeviceEvent } = controls;

  return (
    <>
      <PictureView ref={picture} sink={sink} />
      {layout.pad && <FoldedPad {...layout.pad} />}
      <HardwareInput
        // iPadOS gives a sheet no keyboard focus, so there the keys keep coming through here.
        active={!sheet || Platform.OS === "ios"}
        softwareKeyboard={layout.keyboardOpen && !sheet}
        onSoftwareKeyboardHidden={() => !sheet && layout.setKeyboardOpen(false)}
        onEvent={onDeviceEvent}
        style={StyleSheet.absoluteFill}
      >
        <TouchSurface onEvent={onDeviceEvent} style={StyleSheet.absoluteFill} />
      </HardwareInput>

      <View style={[styles.overPicture, layout.insets]}>
        {showStats && <StatsOverlay session={connection.session} />}
        <SessionNotice />
      </View>
      {layout.showsBar && <KeyboardArea input={connection.input} layout={layout} />}
      {!isPhone && <CompanionIndicator input={connection.input} safeArea={layout.safeArea} />}
      <SessionDock controls={controls} layout={layout} />

      {sheet === "display" && (
        <DisplaySheet
          area={layout.desktopArea}
          landscape={landscape}
          menuKeys={menuKeys}
          onClose={closeSheet}
        />
      )}
      {sheet === "help" && <HelpSheet menuKeys={menuKeys} onClose={closeSheet} />}
      {sheet === "leave" && <LeaveQuestion onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  overPicture: { position: "absolute", pointerEvents: "none" },
});
