import ChoiceRow from "@/src/components/features/settings/ChoiceRow";
import SettingSwitch from "@/src/components/features/settings/SettingSwitch";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import {
  DEFAULT_MODIFIER_MAP,
  KEYBOARD_MODE_CHOICES,
  MODIFIER_MAP_CHOICES,
  PC_KEYBOARD_MAP,
  STAND_IN_CHOICES,
} from "@/src/input/options";
import useSettingsStore from "@/src/store/useSettingsStore";

const [PRINTED_KEYS, MAC_LAYOUT] = KEYBOARD_MODE_CHOICES;

export default function KeyboardOptions() {
  const modifierMap = useSettingsStore((settings) => settings.modifierMap);
  const standInModifier = useSettingsStore((settings) => settings.standInModifier);
  const update = useSettingsStore((settings) => settings.update);

  const remap = (keys) => update({ modifierMap: { ...modifierMap, ...keys } });
  const swapped = ["option", "command"].every((key) => modifierMap[key] === PC_KEYBOARD_MAP[key]);

  // Only these two keys change, so a remapped Caps Lock survives the swap.
  function toggleSwap() {
    const { option, command } = swapped ? DEFAULT_MODIFIER_MAP : PC_KEYBOARD_MAP;
    remap({ option, command });
  }

  return (
    <>
      <OptionGroup title="Hardware keyboard">
        <SettingSwitch
          name="keyboardMode"
          on={MAC_LAYOUT.value}
          off={PRINTED_KEYS.value}
          icon="keyboard"
          label={MAC_LAYOUT.label}
          detail="Sends key positions instead of what is printed, for input methods and games."
        />
        <OptionRow
          kind="switch"
          icon="swap"
          label="PC keyboard"
          detail="Swaps Alt and Windows, so that Command is beside the space bar."
          checked={swapped}
          onPress={toggleSwap}
        />
        <ChoiceRow
          icon="standIn"
          label="Stand-in modifier"
          note="This device keeps some shortcuts for itself, such as Command-Tab. Hold the stand-in instead of Command to send them to the Mac."
          value={standInModifier}
          choices={STAND_IN_CHOICES}
          onChange={(value) => update({ standInModifier: value })}
        />
      </OptionGroup>
      <OptionGroup title="Modifier keys" note="What each key on your keyboard does on the Mac.">
        {MODIFIER_MAP_CHOICES.map(({ key, label, choices }) => (
          <ChoiceRow
            key={key}
            label={`${label} key`}
            value={modifierMap[key]}
            choices={choices}
            onChange={(role) => remap({ [key]: role })}
          />
        ))}
      </OptionGroup>
    </>
  );
}
