import { useEffect, useState } from "react";
import ChoiceRow from "@/src/components/features/settings/ChoiceRow";
import SettingSwitch from "@/src/components/features/settings/SettingSwitch";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import { defaultPresetId } from "@/src/services/macLink";
import useSettingsStore from "@/src/store/useSettingsStore";
import { PRESETS } from "@/src/utils/presets";

const PRESET_DETAILS = {
  native: "This screen's size, with the least to send.",
  larger: "Half as wide again, for more windows.",
  retina: "This screen's size, with the sharpest text.",
};

const PRESET_CHOICES = PRESETS.map(({ id, label }) => ({
  value: id,
  label,
  detail: PRESET_DETAILS[id],
}));

export default function SessionOptions() {
  const chosenPresetId = useSettingsStore((settings) => settings.defaultPresetId);
  const update = useSettingsStore((settings) => settings.update);
  const [devicePresetId, setDevicePresetId] = useState(null);

  useEffect(() => {
    defaultPresetId().then(setDevicePresetId, () => setDevicePresetId(null));
  }, []);

  return (
    <OptionGroup title="Session">
      <ChoiceRow
        icon="display"
        label="Default preset"
        note="A preset chosen during a session is remembered for that Mac."
        value={chosenPresetId ?? devicePresetId}
        choices={PRESET_CHOICES}
        onChange={(id) => update({ defaultPresetId: id })}
      />
      <SettingSwitch name="audioDefaultOn" icon="sound" label="Audio on by default" />
      <SettingSwitch
        name="clipboardSync"
        icon="clipboard"
        label="Clipboard sync"
        detail="Text and images, in both directions."
      />
      <SettingSwitch
        name="showStats"
        icon="stats"
        label="Statistics overlay"
        detail="Size, codec, frame rate, bit rate, loss and delay."
      />
    </OptionGroup>
  );
}
