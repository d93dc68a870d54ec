import { View } from "react-native";
import GlassPanel from "@/src/components/layout/GlassPanel";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useEmitted from "@/src/hooks/session/useEmitted";
import useSessionStore from "@/src/store/useSessionStore";

const CODECS = { hevc: "HEVC", h264: "H.264" };
const CHROMAS = { 444: "4:4:4", 420: "4:2:0" };

const figure = (value, digits, unit) =>
  Number.isFinite(value) ? `${value.toFixed(digits)} ${unit}` : "–";

/** The stream's figures, renewed once a second. */
export default function StatsOverlay({ session }) {
  const styles = useStyles();
  const format = useSessionStore((state) => state.format);
  const stats = useEmitted(session, "stats", {});
  if (!format) return null;

  const rows = [
    ["Size", `${format.width} × ${format.height}`],
    ["Codec", `${CODECS[format.codec]} ${CHROMAS[format.chroma]}`],
    ["Pictures", figure(stats.picturesPerSecond, 0, "/s")],
    ["Bit rate", figure(stats.bitsPerSecond / 1e6, 1, "Mbit/s")],
    ["Loss", figure(stats.lossShare * 100, 1, "%")],
    ["Delay", figure(stats.delayMs, 0, "ms")],
  ];
  return (
    <GlassPanel solid role="group" aria-label="Statistics" style={styles.panel}>
      {rows.map(([name, value]) => (
        <View key={name} style={styles.row}>
          <Label variant="mono" color="placeholder">
            {name}
          </Label>
          <Label variant="mono">{value}</Label>
        </View>
      ))}
    </GlassPanel>
  );
}

// Below the Mac's menu bar.
const TOP = 35;

const useStyles = makeStyles(({ radius, space }) => ({
  panel: {
    position: "absolute",
    top: TOP,
    left: space.sm,
    minWidth: 190,
    padding: space.sm,
    borderRadius: radius.tile,
  },
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.md },
}));
