import { useState } from "react";
import Dialog from "@/src/components/layout/Dialog";
import OptionGroup from "@/src/components/ui/option/OptionGroup";
import OptionRow from "@/src/components/ui/option/OptionRow";

/** A row, in a card of its own, for something that cannot be undone. It asks first. */
export default function DangerOption({ question, consequence, confirmLabel, onConfirm, ...row }) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <OptionGroup>
        <OptionRow kind="action" icon="delete" danger onPress={() => setAsking(true)} {...row} />
      </OptionGroup>
      <Dialog
        visible={asking}
        title={question}
        message={consequence}
        confirm={{ label: confirmLabel, kind: "danger", onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
