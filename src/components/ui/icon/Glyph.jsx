import { HugeiconsIcon } from "@hugeicons/react-native";
import { View } from "react-native";
import { ICONS } from "@/constants/icons";
import { useTheme } from "@/src/context/ThemeContext";

/** A decorative icon: whatever holds it carries the name. `color` is as for `Label`. */
export default function Glyph({ name, size = 24, color = "text", strokeWidth = 1.5 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={ICONS[name]}
        size={size}
        color={colors[color] ?? color}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
