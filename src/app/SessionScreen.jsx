import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import Desktop from "@/src/components/features/session/Desktop";
import { makeStyles } from "@/src/context/ThemeContext";
import useSessionStore from "@/src/store/useSessionStore";

export default function SessionScreen() {
  const styles = useStyles();
  const connection = useSessionStore((session) => session.connection);
  return (
    <View style={styles.stage}>
      <StatusBar hidden />
      {connection && <Desktop connection={connection} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.stage },
}));
