import { View } from "react-native";
import PermissionNotice from "@/src/components/features/macList/PermissionNotice";
import Glyph from "@/src/components/ui/icon/Glyph";
import ListRow from "@/src/components/ui/list/ListRow";
import Label from "@/src/components/ui/text/Label";
import { makeStyles } from "@/src/context/ThemeContext";
import useNearbyStore from "@/src/store/useNearbyStore";

export default function TabletList({ tablets, onChoose }) {
  const styles = useStyles();
  const denied = useNearbyStore((store) => store.denied);
  if (denied) return <PermissionNotice />;

  if (tablets.length === 0) {
    return (
      <View style={styles.empty}>
        <Glyph name="tablet" size={36} color="accentText" />
        <Label color="muted" centered>
          No tablets found. Connect a tablet to a Mac, and keep this phone on the same Wi-Fi.
        </Label>
      </View>
    );
  }
  return (
    <View style={styles.list}>
      <Label color="muted" centered>
        Choose a tablet. It will show a code to type here.
      </Label>
      {tablets.map((tablet) => (
        <ListRow
          key={tablet.serviceName}
          icon="tablet"
          title={tablet.serviceName}
          online
          onPress={() => onChoose(tablet)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  empty: { alignItems: "center", gap: space.md, padding: space.xl },
  list: { gap: space.sm },
}));
