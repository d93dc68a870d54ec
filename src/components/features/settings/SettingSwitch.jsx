import OptionRow from "@/src/components/ui/option/OptionRow";
import useSettingsStore from "@/src/store/useSettingsStore";

/** A switch that moves the setting `name` between the values `on` and `off`. */
export default function SettingSwitch({ name, on = true, off = false, ...row }) {
  const checked = useSettingsStore((settings) => settings[name] === on);
  const update = useSettingsStore((settings) => settings.update);
  return (
    <OptionRow
      kind="switch"
      checked={checked}
      onPress={() => update({ [name]: checked ? off : on })}
      {...row}
    />
  );
}
