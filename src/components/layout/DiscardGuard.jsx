import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import Dialog from "@/src/components/layout/Dialog";

/** Asks before a form with `unsaved` changes is left, and leaves it once it is `done`. */
export default function DiscardGuard({ unsaved, done }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    <Dialog
      visible={leaving !== null}
      title="Discard your changes?"
      cancelLabel="Keep editing"
      confirm={{ label: "Discard", kind: "danger", onPress: discard }}
      onClose={() => setLeaving(null)}
    />
  );
}
