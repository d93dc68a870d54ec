import { useState } from "react";
import { useForm } from "react-hook-form";
import { readShortcutForm } from "@/src/components/features/settings/readShortcutForm";
import ShortcutForm from "@/src/components/features/settings/ShortcutForm";
import DiscardGuard from "@/src/components/layout/DiscardGuard";
import Page from "@/src/components/layout/Page";
import { newId } from "@/src/services/storage";
import useShortcutStore from "@/src/store/useShortcutStore";
import { formResolver } from "@/src/utils/formResolver";

export default function NewShortcutScreen({ navigation }) {
  const add = useShortcutStore((store) => store.add);
  const [id] = useState(newId);
  const [done, setDone] = useState(false);
  const form = useForm({
    defaultValues: { label: "", modifiers: ["command"], key: "" },
    resolver: formResolver(readShortcutForm),
  });

  return (
    <Page narrow title="New shortcut" onBack={navigation.goBack}>
      <ShortcutForm
        form={form}
        onSubmit={async (values) => setDone(await add({ id, ...values }))}
      />
      <DiscardGuard unsaved={form.formState.isDirty} done={done} />
    </Page>
  );
}
