import Sheet from "@/src/components/layout/Sheet";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import { makeStyles } from "@/src/context/ThemeContext";
import useDisplayOptions from "@/src/hooks/session/useDisplayOptions";
import useMenuKeys from "@/src/hooks/session/useMenuKeys";

/** `area` is the part of the window that presets are sized for. */
export default function DisplaySheet({ area, landscape, menuKeys, onClose }) {
  const styles = useStyles();
  const { desktops, monitors, switches } = useDisplayOptions({
    area,
    landscape,
    onChosen: onClose,
  });
  const items = [...desktops, ...monitors, ...switches];
  const selected = items[useMenuKeys(menuKeys, { items, onClose })];

  const row = (item) => (
    <OptionRow key={item.label} {...item} style={item === selected && styles.selected} />
  );
  return (
    <Sheet visible title="Display" onClose={onClose}>
      <OptionGroup
        role="radiogroup"
        note="The first three fit this device, and hide the Mac's own screens while you are connected."
      >
        {desktops.map(row)}
      </OptionGroup>
      {monitors.length > 0 && (
        <OptionGroup role="radiogroup" title="Monitor">
          {monitors.map(row)}
        </OptionGroup>
      )}
      <OptionGroup>{switches.map(row)}</OptionGroup>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({ selected: { backgroundColor: colors.selected } }));
