import { useId, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { LARGEST_TEXT_SCALE } from "@/constants/typography";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

/**
 * A labelled text field with its error, or else its hint, beneath. `secret` hides the text behind
 * an eye toggle. Other props, `ref` included, go to the input.
 */
export default function PillField({ label, error, hint, secret = false, onBlur, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <Label variant="detail" color="muted" style={styles.inset} aria-hidden>
        {label}
      </Label>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          keyboardAppearance="dark"
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          secureTextEntry={secret && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...props}
        />
        {secret && (
          <RoundButton
            label={`${revealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
            icon={revealed ? "hide" : "show"}
            iconSize={20}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note && (
        <Label
          id={noteId}
          role={error ? "alert" : undefined}
          variant="detail"
          color={error ? "danger" : "muted"}
          style={styles.inset}
        >
          {note}
        </Label>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  field: { gap: space.xs },
  inset: { paddingHorizontal: space.lg },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 2,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 2px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    ...Platform.select({ web: { outlineStyle: "none" } }),
  },
}));
