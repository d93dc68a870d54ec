import RoundButton from "@/src/components/ui/button/RoundButton";
import ListRow from "@/src/components/ui/list/ListRow";
import { formatAddress } from "@/src/utils/address";

export default function MacRow({ row, reachable, selected, onPress, onEdit }) {
  const { mac, saved, announced } = row;
  const address = formatAddress(mac);
  return (
    <ListRow
      icon="mac"
      title={mac.name}
      subtitle={address}
      // Rows that are only saved already sit under a heading that says so.
      badge={saved && announced ? "Saved" : undefined}
      online={reachable}
      selected={selected}
      label={[mac.name, address, saved && "saved", reachable && "reachable"]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      accessory={
        saved && (
          <RoundButton
            label={`Edit ${mac.name}`}
            icon="edit"
            iconSize={20}
            color="muted"
            onPress={onEdit}
          />
        )
      }
    />
  );
}
