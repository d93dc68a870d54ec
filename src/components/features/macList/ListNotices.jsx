import { View } from "react-native";
import PermissionNotice from "@/src/components/features/macList/PermissionNotice";
import ConnectionFailure from "@/src/components/features/signIn/ConnectionFailure";
import ConnectionProgress from "@/src/components/features/signIn/ConnectionProgress";
import Notice from "@/src/components/ui/notice/Notice";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import { isConnecting } from "@/src/hooks/signIn/steps";
import useNearbyStore from "@/src/store/useNearbyStore";
import useSessionStore from "@/src/store/useSessionStore";

/** What stands between the user and a Mac: the network, the permission, or the last attempt. */
export default function ListNotices({ showConnection, onSignIn }) {
  const styles = useStyles();
  const online = useNearbyStore((store) => store.online);
  const denied = useNearbyStore((store) => store.denied);
  const state = useSessionStore((session) => session.state);
  const mac = useSessionStore((session) => session.mac);
  const { disconnect, dismissError } = useSessionStore.getState();
  const failed = state === "failed";

  return (
    <View style={styles.notices}>
      {!online && (
        <Notice
          tone="warning"
          icon="noNetwork"
          title="Connect to a local network"
          message="Join the Wi-Fi or Ethernet network that your Mac is on."
        />
      )}
      {online && denied && <PermissionNotice />}
      {showConnection && (failed || isConnecting(state)) && (
        <>
          <Label variant="section" color="muted" numberOfLines={1} style={styles.macName}>
            {mac.name}
          </Label>
          {failed ? (
            <ConnectionFailure canRetry onSignIn={() => onSignIn(mac)} onClose={dismissError} />
          ) : (
            <ConnectionProgress onCancel={disconnect} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  notices: { gap: space.sm },
  macName: { paddingTop: space.xs, paddingHorizontal: space.md },
}));
