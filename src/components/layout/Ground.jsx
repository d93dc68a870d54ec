import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "@/src/context/ThemeContext";

const FILL = { flex: 1 };
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient behind every screen but the session. */
export default function Ground({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.groundStart, colors.groundEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[FILL, style]}
    >
      {children}
    </LinearGradient>
  );
}
