import KeyboardOptions from "@/src/components/features/settings/KeyboardOptions";
import SessionOptions from "@/src/components/features/settings/SessionOptions";
import TouchOptions from "@/src/components/features/settings/TouchOptions";
import Page from "@/src/components/layout/Page";
import DangerOption from "@/src/components/ui/option/DangerOption";
import useMacStore from "@/src/store/useMacStore";
import useSessionStore from "@/src/store/useSessionStore";
import useToastStore from "@/src/store/useToastStore";

async function forgetAllMacs() {
  // A Retry left over from before still holds a password, and would save its Mac again.
  useSessionStore.getState().disconnect();
  if (await useMacStore.getState().forgetAll()) {
    useToastStore.getState().show({ tone: "success", message: "All saved Macs were forgotten." });
  }
}

export default function SettingsScreen({ navigation }) {
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <SessionOptions />
      <TouchOptions onEditShortcuts={() => navigation.navigate("Shortcuts")} />
      <KeyboardOptions />
      <DangerOption
        label="Forget all saved Macs"
        question="Forget all saved Macs?"
        consequence="Their addresses and saved passwords are removed from this device."
        confirmLabel="Forget all"
        onConfirm={forgetAllMacs}
      />
    </Page>
  );
}
