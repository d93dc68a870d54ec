import { useState } from "react";
import { View } from "react-native";
import CodeBoxes from "@/src/components/features/companion/CodeBoxes";
import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useCompanionHost from "@/src/hooks/companion/useCompanionHost";

// Below the Mac's menu bar, whose clock and Control Center are in the same corner.
const MENU_BAR_CLEARANCE = 30;

/** The tablet's side of the companion: the code, the paired phone, or that pairing is off. */
export default function CompanionIndicator({ input, safeArea }) {
  const styles = useStyles();
  const link = useCompanionHost(input);
  const place = { top: safeArea.top + MENU_BAR_CLEARANCE, right: safeArea.right };
  if (!link) return null;

  return (
    <View style={[styles.corner, place]}>
      {link.state === "pairing" && (
        <Card title={`Type this code on ${link.peerName || "the phone"}`}>
          <CodeBoxes code={link.code} role="img" aria-label={`Code ${[...link.code].join(" ")}`} />
          <PillButton kind="secondary" label="Cancel pairing" onPress={link.unpair} />
        </Card>
      )}
      {link.state === "paired" && (
        <Badge label="Phone paired" title={`${link.peerName || "A phone"} is paired`}>
          <PillButton kind="secondary" label="Unpair" onPress={link.unpair} />
        </Badge>
      )}
      {link.state === "lost" && link.locked && (
        <Badge label="Phone pairing is off" title="Pairing is off after three wrong codes" open>
          <PillButton kind="secondary" label="Turn pairing on" onPress={link.allowPairing} />
        </Badge>
      )}
    </View>
  );
}

/** Small enough to leave the desktop in sight; a tap shows the card. */
function Badge({ label, title, open = false, children }) {
  const styles = useStyles();
  const [expanded, setExpanded] = useState(open);
  return (
    <>
      <RoundButton
        label={label}
        icon="phone"
        iconSize={20}
        filled
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={styles.badge}
      />
      {expanded && <Card title={title}>{children}</Card>}
    </>
  );
}

function Card({ title, children }) {
  const styles = useStyles();
  return (
    <GlassPanel solid role="status" aria-live="polite" style={styles.card}>
      <Label variant="strong" centered>
        {title}
      </Label>
      {children}
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  corner: {
    position: "absolute",
    alignItems: "flex-end",
    gap: space.xs,
    padding: space.xs,
    pointerEvents: "box-none",
  },
  badge: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.glass },
  card: { width: 280, gap: space.md, padding: space.lg },
}));
