import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/src/context/ThemeContext";

/** A laptop, and a tablet in front of it showing the same window. */
export default function DevicesDrawing() {
  const { colors } = useTheme();
  const line = { stroke: colors.accentText, strokeWidth: 2, strokeLinejoin: "round" };
  return (
    <View aria-hidden>
      <Svg width={300} height={170} viewBox="0 0 300 170">
        <Rect x={20} y={2} width={190} height={124} rx={10} fill={colors.card} {...line} />
        <Path d="M2 126h226v4a8 8 0 0 1-8 8H10a8 8 0 0 1-8-8z" fill={colors.field} {...line} />
        <G opacity={0.45}>
          <AppWindow x={46} y={26} />
        </G>
        <Rect x={146} y={62} width={152} height={106} rx={13} fill={colors.card} {...line} />
        <Rect x={153} y={69} width={138} height={92} rx={7} fill={colors.selected} />
        <AppWindow x={170} y={83} />
        <Path
          d="M256 126v22l6-5.5 4 9.5 4.5-2-4-9h8z"
          fill={colors.text}
          {...line}
          stroke={colors.card}
        />
      </Svg>
    </View>
  );
}

function AppWindow({ x, y }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={96} height={62} rx={6} fill={colors.accentText} />
      {[9, 17, 25].map((cx) => (
        <Circle key={cx} cx={cx} cy={9} r={2.5} fill={colors.selected} />
      ))}
      {[64, 76, 42].map((width, row) => (
        <Rect
          key={width}
          x={8}
          y={22 + row * 11}
          width={width}
          height={4}
          rx={2}
          fill={colors.accent}
        />
      ))}
    </G>
  );
}
