import { useState } from "react";
import { ActivityIndicator, StyleSheet, TextInput, View } from "react-native";
import CodeBoxes from "@/src/components/features/companion/CodeBoxes";
import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";
import { CODE_DIGITS } from "@/src/protocol/companion/companionInterface";

/** `state` is "connecting", "pairing" or "checking". The last digit submits the code. */
export default function CodeEntry({ state, tabletName, onSubmit, onCancel }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [code, setCode] = useState("");
  const typing = state === "pairing";

  const onChangeText = (text) => {
    const digits = text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS) onSubmit(digits);
  };

  return (
    <GlassPanel solid style={styles.card}>
      <Label role="heading" variant="title" centered>
        {state === "connecting" ? "Connecting" : "Type the code"}
      </Label>
      <Label color="muted" centered>
        {state === "connecting" ? tabletName : `It is on the screen of ${tabletName}.`}
      </Label>
      <View>
        <CodeBoxes aria-hidden code={code} typing={typing} />
        {typing && (
          <TextInput
            aria-label="Pairing code"
            autoFocus
            caretHidden
            autoComplete="off"
            disableFullscreenUI
            keyboardAppearance="dark"
            inputMode="numeric"
            value={code}
            onChangeText={onChangeText}
            style={styles.field}
          />
        )}
      </View>
      {!typing && <ActivityIndicator aria-label="Pairing" color={colors.accentText} />}
      <PillButton kind="secondary" label="Cancel" onPress={onCancel} />
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md, padding: space.xl },
  // It lies over the boxes. iOS gives no touches to a view that is wholly clear.
  field: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent", fontSize: 16 },
}));
