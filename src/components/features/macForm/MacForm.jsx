import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import FormField from "@/src/components/ui/input/FormField";
import { makeStyles } from "@/src/context/ThemeContext";
import { parseAddress } from "@/src/utils/address";

export default function MacForm({ form, autoFocus, onSubmit }) {
  const styles = useStyles();
  const { control, getValues, handleSubmit, setFocus, setValue, trigger } = form;
  const submit = handleSubmit(onSubmit);

  // An empty field is not an error until Save is pressed.
  const check = (name) => getValues(name) !== "" && trigger(name);

  // Shows how a pasted address was read: `vnc://mini.local:5901` fills two fields.
  function spreadAddress() {
    const { host, port, error } = parseAddress(getValues("host"));
    if (!error) setValue("host", host, { shouldDirty: true });
    if (port) setValue("port", String(port), { shouldDirty: true, shouldValidate: true });
    check("host");
  }

  const recheck = (name) => form.getFieldState(name).invalid && trigger(name);

  return (
    <GlassPanel solid style={styles.card}>
      <FormField
        control={control}
        name="name"
        rules={{ onBlur: () => check("name"), onChange: () => recheck("name") }}
        label="Name"
        placeholder="Studio Mac"
        autoCapitalize="words"
        autoFocus={autoFocus}
        onNext={() => setFocus("host")}
      />
      <FormField
        control={control}
        name="host"
        rules={{ onBlur: spreadAddress, onChange: () => recheck("host") }}
        label="Host"
        placeholder="mac-mini.local or 192.168.1.20"
        hint="Shown on the Mac in System Settings > General > Sharing."
        inputMode="url"
        onNext={() => setFocus("port")}
      />
      <FormField
        control={control}
        name="port"
        rules={{ onChange: () => check("port") }}
        label="Port"
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <PillButton label="Save" onPress={submit} style={styles.save} />
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md, padding: space.lg },
  save: { marginTop: space.sm },
}));
