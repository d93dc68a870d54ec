import ShortcutRow from "@/src/components/features/settings/ShortcutRow";
import Page from "@/src/components/layout/Page";
import PillButton from "@/src/components/ui/button/PillButton";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";
import useShortcutStore from "@/src/store/useShortcutStore";

export default function ShortcutsScreen({ navigation }) {
  const { shortcuts, moveTo, remove } = useShortcutStore();
  return (
    <Page title="Shortcut bar" onBack={navigation.goBack}>
      <OptionGroup note="These follow the modifiers, Escape, Tab and the arrows on the keyboard bar.">
        {shortcuts.length === 0 && (
          <OptionRow label="No shortcuts" detail="Add the ones that you reach for most." />
        )}
        {shortcuts.map((shortcut, index) => (
          <ShortcutRow
            key={shortcut.id}
            shortcut={shortcut}
            first={index === 0}
            last={index === shortcuts.length - 1}
            onMove={(by) => moveTo(shortcut.id, index + by)}
            onRemove={() => remove(shortcut.id)}
          />
        ))}
      </OptionGroup>
      <PillButton
        icon="add"
        label="Add shortcut"
        onPress={() => navigation.navigate("NewShortcut")}
      />
    </Page>
  );
}
