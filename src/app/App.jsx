import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Navigator from "@/src/app/Navigator";
import ToastHost from "@/src/components/ui/notice/ToastHost";
import { ThemeProvider } from "@/src/context/ThemeContext";
import useStartup from "@/src/hooks/app/useStartup";

export default function App() {
  const ready = useStartup();
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="light" />
            <Navigator />
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
