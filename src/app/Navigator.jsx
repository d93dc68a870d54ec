import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { Platform, StyleSheet, View } from "react-native";
import CompanionPadScreen from "@/src/app/CompanionPadScreen";
import CompanionPairingScreen from "@/src/app/CompanionPairingScreen";
import MacFormScreen from "@/src/app/MacFormScreen";
import MacListScreen from "@/src/app/MacListScreen";
import NewShortcutScreen from "@/src/app/NewShortcutScreen";
import Panes from "@/src/app/Panes";
import SessionScreen from "@/src/app/SessionScreen";
import SettingsScreen from "@/src/app/SettingsScreen";
import ShortcutsScreen from "@/src/app/ShortcutsScreen";
import SignInScreen from "@/src/app/SignInScreen";
import Ground from "@/src/components/layout/Ground";
import useTwoPanes from "@/src/hooks/app/useTwoPanes";
import useSessionStore from "@/src/store/useSessionStore";

const Stack = createStackNavigator();

const CLEAR_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: "transparent" } };
const DOCUMENT_TITLE = { formatter: () => "Remote Mac Screen Viewer" };
const AT_ONCE = { animation: "none", gestureEnabled: false };

export default function Navigator() {
  const twoPanes = useTwoPanes();
  const inSession = useSessionStore((session) => Boolean(session.sink));
  const slides = !twoPanes && Platform.OS !== "web";

  return (
    <NavigationContainer theme={CLEAR_THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        layout={(props) => <Panes {...props} split={twoPanes && !inSession} />}
        screenLayout={({ children }) => (
          <View style={styles.fill}>
            {slides && <Ground style={StyleSheet.absoluteFill} />}
            {children}
          </View>
        )}
        screenOptions={{
          headerShown: false,
          animation: slides ? "slide_from_right" : "none",
          gestureEnabled: slides && Platform.OS === "ios",
          // Without this a card on the web grows with its content instead of scrolling.
          cardStyle: styles.fill,
        }}
      >
        {/* A session replaces every other route, so leaving it always lands on the Mac list. */}
        {inSession ? (
          <Stack.Screen name="Session" component={SessionScreen} options={AT_ONCE} />
        ) : (
          <>
            <Stack.Screen name="MacList" component={MacListScreen} options={AT_ONCE} />
            <Stack.Screen name="MacForm" component={MacFormScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
            <Stack.Screen name="NewShortcut" component={NewShortcutScreen} />
            <Stack.Screen name="CompanionPairing" component={CompanionPairingScreen} />
            <Stack.Screen name="CompanionPad" component={CompanionPadScreen} options={AT_ONCE} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
