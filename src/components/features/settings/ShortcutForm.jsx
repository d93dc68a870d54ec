import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { parseKey } from "@/src/components/features/settings/readShortcutForm";
import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import FormField from "@/src/components/ui/input/FormField";
import KeyCap from "@/src/components/ui/key/KeyCap";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import { MODIFIERS, NAMED_KEYS } from "@/src/input/barKeys";

// Function keys are quicker to type than to find among twelve buttons.
const PICKABLE_KEYS = Object.entries(NAMED_KEYS).filter(([name]) => !/^f\d/.test(name));

export default function ShortcutForm({ form, onSubmit }) {
  const styles = useStyles();
  const { control, handleSubmit, setFocus, setValue } = form;
  const { field: modifiers } = useController({ control, name: "modifiers" });
  const chosenKey = parseKey(useWatch({ control, name: "key" }));
  const submit = handleSubmit(onSubmit);

  const isHeld = (name) => modifiers.value.includes(name);
  const toggle = (toggled) =>
    modifiers.onChange(
      Object.keys(MODIFIERS).filter((name) => isHeld(name) !== (name === toggled)),
    );

  return (
    <GlassPanel solid style={styles.card}>
      <FormField
        control={control}
        name="label"
        label="Name"
        placeholder="New Tab"
        autoCapitalize="words"
        onNext={() => setFocus("key")}
      />
      <View style={styles.field}>
        <Label variant="detail" color="muted" style={styles.inset}>
          Modifiers
        </Label>
        <View role="group" aria-label="Modifiers" style={styles.keys}>
          {Object.entries(MODIFIERS).map(([name, { symbol, label }]) => (
            <KeyCap
              key={name}
              role="checkbox"
              aria-checked={isHeld(name)}
              text={`${symbol} ${label}`}
              label={label}
              state={isHeld(name) ? "locked" : "off"}
              onPress={() => toggle(name)}
              style={styles.modifier}
            />
          ))}
        </View>
      </View>
      <FormField
        control={control}
        name="key"
        label="Key"
        placeholder="A character, or F1 to F12"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <View role="radiogroup" aria-label="Other keys" style={styles.keys}>
        {PICKABLE_KEYS.map(([name, text]) => (
          <KeyCap
            key={name}
            role="radio"
            aria-checked={name === chosenKey}
            text={text}
            state={name === chosenKey ? "locked" : "off"}
            onPress={() => setValue("key", text, { shouldDirty: true, shouldValidate: true })}
            style={styles.key}
          />
        ))}
      </View>
      <PillButton label="Save" onPress={submit} style={styles.save} />
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md, padding: space.lg },
  field: { gap: space.xs },
  inset: { paddingHorizontal: space.lg },
  keys: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  modifier: { flexGrow: 1, minWidth: "45%" },
  key: { flexGrow: 1 },
  save: { marginTop: space.sm },
}));
