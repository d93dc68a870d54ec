import { View } from "react-native";
import Dialog from "@/src/components/layout/Dialog";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";

const ANSWERS = {
  hostKeyChanged: { label: "Trust this Mac", patch: {} },
  passwordConsentNeeded: { label: "Send password", patch: { allowPasswordSignIn: true } },
};

export const isTrustQuestion = (error) => error.code in ANSWERS;

const inGroups = (hex) => hex.toUpperCase().replace(/(.{4})(?=.)/g, "$1 ");

/** Asks before signing in to a Mac that is not proven safe. The answer holds for this key alone. */
export default function TrustQuestion({ error, onAgree, onDecline }) {
  const styles = useStyles();
  const { label, patch } = ANSWERS[error.code];
  const { message, hint, hostKey } = error;
  return (
    <Dialog
      visible
      title={message}
      message={hint}
      confirm={{ label, kind: "danger", onPress: () => onAgree({ hostKey, ...patch }) }}
      onClose={onDecline}
    >
      {hostKey && (
        <View style={styles.key}>
          <Label variant="section" color="muted">
            Key fingerprint
          </Label>
          <Label variant="mono" selectable>
            {inGroups(hostKey)}
          </Label>
        </View>
      )}
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  key: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
}));
