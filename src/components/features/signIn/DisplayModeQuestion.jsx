import { useState } from "react";
import Dialog from "@/src/components/layout/Dialog";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";

const MODES = [
  {
    value: "virtual",
    icon: "display",
    label: "Fit this device",
    detail: "Your windows move here. The Mac's own screens go dark and its sound plays here.",
  },
  {
    value: "mirror",
    icon: "mirror",
    label: "Mac's own screen",
    detail: "The Mac's screen stays on, and you see it at its own size.",
  },
];

/** Asked once for each Mac, because a virtual display changes what the Mac itself shows. */
export default function DisplayModeQuestion({ onChoose, onCancel }) {
  const [chosen, setChosen] = useState("virtual");
  return (
    <Dialog
      visible
      title="Choose what to show"
      message="You can change this during a session."
      confirm={{ label: "Continue", onPress: () => onChoose(chosen) }}
      onClose={onCancel}
    >
      <OptionGroup role="radiogroup">
        {MODES.map(({ value, ...row }) => (
          <OptionRow
            key={value}
            kind="radio"
            checked={value === chosen}
            onPress={() => setChosen(value)}
            {...row}
          />
        ))}
      </OptionGroup>
    </Dialog>
  );
}
