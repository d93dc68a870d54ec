import { useController } from "react-hook-form";
import PillField from "@/src/components/ui/input/PillField";

// The second is how react-native-web spells the first.
const KEEP_KEYBOARD = { submitBehavior: "submit", blurOnSubmit: false };

/** A `PillField` bound to the react-hook-form field `name`. Return calls `onNext`, if given. */
export default function FormField({ control, name, rules, onNext, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <PillField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(onNext && { ...KEEP_KEYBOARD, enterKeyHint: "next", onSubmitEditing: onNext })}
      {...props}
    />
  );
}
