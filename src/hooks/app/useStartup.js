import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { FONT_FILES } from "@/constants/typography";
import { clearCredentialsOnFirstRun } from "@/src/services/storage";
import { reportFailure } from "@/src/store/reportFailure";
import useMacStore from "@/src/store/useMacStore";
import useNearbyStore from "@/src/store/useNearbyStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import useShortcutStore from "@/src/store/useShortcutStore";

preventAutoHideAsync();

const loadStoredData = () =>
  Promise.all(
    [
      clearCredentialsOnFirstRun(),
      useMacStore.getState().load(),
      useSettingsStore.getState().load(),
      useShortcutStore.getState().load(),
    ].map((step) => reportFailure(step, "Couldn't read what this app has saved. Restart it.")),
  );

/** Loads the fonts and what is stored behind the splash screen, and starts looking for Macs. */
export default function useStartup() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [dataLoaded, setDataLoaded] = useState(false);
  const ready = dataLoaded && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    loadStoredData().then(() => setDataLoaded(true));
    return useNearbyStore.getState().watch();
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready;
}
