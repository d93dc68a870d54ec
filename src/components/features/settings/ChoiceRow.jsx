import { useState } from "react";
import Sheet from "@/src/components/layout/Sheet";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";

/** Shows `value`, and opens a sheet of `choices`: `{ value, label, detail }`. */
export default function ChoiceRow({ label, value, choices, note, onChange, ...row }) {
  const [choosing, setChoosing] = useState(false);

  function choose(next) {
    setChoosing(false);
    onChange(next);
  }

  return (
    <>
      <OptionRow
        label={label}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setChoosing(true)}
        {...row}
      />
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        <OptionGroup role="radiogroup" note={note}>
          {choices.map((choice) => (
            <OptionRow
              key={choice.label}
              kind="radio"
              label={choice.label}
              detail={choice.detail}
              checked={choice.value === value}
              onPress={() => choose(choice.value)}
            />
          ))}
        </OptionGroup>
      </Sheet>
    </>
  );
}
