import { useController } from "react-hook-form";
import { Platform } from "react-native";
import GlassPanel from "@/src/components/layout/GlassPanel";
import PillButton from "@/src/components/ui/button/PillButton";
import FormField from "@/src/components/ui/input/FormField";
import OptionRow from "@/src/components/ui/option/OptionRow";
import { makeStyles } from "@/src/context/ThemeContext";

const USERNAME_RULES = { validate: (text) => text.trim() !== "" || "Enter your Mac username." };
const PASSWORD_RULES = { required: "Enter your Mac password." };

/** `form` is held by the screen, so that the text outlives an attempt. `focusOn` names a field. */
export default function SignInForm({ form, focusOn, onSubmit }) {
  const styles = useStyles();
  const { control, handleSubmit, setFocus } = form;
  const { field: remember } = useController({ control, name: "remember" });
  const submit = handleSubmit(onSubmit);

  return (
    <GlassPanel solid style={styles.card}>
      <FormField
        control={control}
        name="username"
        rules={USERNAME_RULES}
        label="Username"
        placeholder="Your account on the Mac"
        autoComplete="username"
        autoFocus={focusOn === "username"}
        onNext={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        rules={PASSWORD_RULES}
        label="Password"
        secret
        autoComplete="current-password"
        autoFocus={focusOn === "password"}
        selectTextOnFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <OptionRow
        kind="switch"
        label="Remember on this device"
        detail={Platform.OS === "web" ? "Until this page is closed." : undefined}
        checked={remember.value}
        onPress={() => remember.onChange(!remember.value)}
        style={styles.remember}
      />
      <PillButton label="Connect" onPress={submit} />
    </GlassPanel>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: { gap: space.md, padding: space.lg },
  remember: {
    minHeight: 48,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.panel,
  },
}));
