import { openSettings } from "expo-linking";
import Notice from "@/src/components/ui/notice/Notice";
import { reportFailure } from "@/src/store/reportFailure";

const OPEN_SETTINGS = {
  label: "Open Settings",
  onPress: () => reportFailure(openSettings(), "Couldn't open this device's settings."),
};

export default function PermissionNotice() {
  return (
    <Notice
      tone="warning"
      title="Local network access is off"
      message="This app needs it to find your Macs and connect to them. Nothing leaves your network."
      actions={[OPEN_SETTINGS]}
    />
  );
}
