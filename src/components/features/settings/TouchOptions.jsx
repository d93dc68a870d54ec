import ChoiceRow from "@/src/components/features/settings/ChoiceRow";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import useSettingsStore from "@/src/store/useSettingsStore";
import useShortcutStore from "@/src/store/useShortcutStore";

const SCROLL_CHOICES = [
  { value: true, label: "Natural", detail: "Content follows your fingers." },
  { value: false, label: "Standard", detail: "Content moves the opposite way." },
];

export default function TouchOptions({ onEditShortcuts }) {
  const naturalScroll = useSettingsStore((settings) => settings.naturalScroll);
  const update = useSettingsStore((settings) => settings.update);
  const shortcutCount = useShortcutStore((store) => store.shortcuts.length);
  return (
    <OptionGroup title="Touch screen">
      <ChoiceRow
        icon="scroll"
        label="Scroll direction"
        note="A trackpad or mouse follows this device's own setting."
        value={naturalScroll}
        choices={SCROLL_CHOICES}
        onChange={(natural) => update({ naturalScroll: natural })}
      />
      <OptionRow
        icon="command"
        label="Shortcut bar"
        value={shortcutCount === 1 ? "1 shortcut" : `${shortcutCount} shortcuts`}
        onPress={onEditShortcuts}
      />
    </OptionGroup>
  );
}
