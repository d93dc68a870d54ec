import { useState } from "react";
import { useForm } from "react-hook-form";
import DeleteMac from "@/src/components/features/macForm/DeleteMac";
import ForgetPassword from "@/src/components/features/macForm/ForgetPassword";
import MacForm from "@/src/components/features/macForm/MacForm";
import DiscardGuard from "@/src/components/layout/DiscardGuard";
import Page from "@/src/components/layout/Page";
import { newId } from "@/src/services/storage";
import useMacStore from "@/src/store/useMacStore";
import useSessionStore from "@/src/store/useSessionStore";
import { formResolver } from "@/src/utils/formResolver";
import { applyMacForm, readMacForm } from "@/src/utils/macForm";
import { DEFAULT_PORT } from "@/src/utils/macRecord";

/** Edits the Mac in `route.params`, or adds one. */
export default function MacFormScreen({ navigation, route }) {
  const mac = route.params?.mac;
  const [id] = useState(() => mac?.id ?? newId());
  const [done, setDone] = useState(false);
  const rememberCredentials = useMacStore(({ macs }) =>
    macs.some((saved) => saved.id === id && saved.rememberCredentials),
  );
  const { saveMac, removeMac, forgetPassword } = useMacStore.getState();
  const otherMacs = () => useMacStore.getState().macs.filter((other) => other.id !== id);

  const form = useForm({
    defaultValues: {
      name: mac?.name ?? "",
      host: mac?.host ?? "",
      port: String(mac?.port ?? DEFAULT_PORT),
    },
    resolver: formResolver((text) => readMacForm(text, otherMacs())),
  });

  // A Retry left over from before would use the old address, and store again what was removed.
  function dropRetry() {
    const session = useSessionStore.getState();
    if (session.macId === id) session.disconnect();
  }

  function finish(stored) {
    if (stored) dropRetry();
    setDone(stored);
  }

  async function save(values) {
    const fields = mac ? applyMacForm(mac, values) : { id, source: "manual", ...values };
    finish(await saveMac({ ...fields, rememberCredentials }));
  }

  function forget() {
    dropRetry();
    forgetPassword(id);
  }

  return (
    <Page narrow title={mac ? "Edit Mac" : "Add Mac"} onBack={navigation.goBack}>
      <MacForm form={form} autoFocus={!mac} onSubmit={save} />
      {rememberCredentials && <ForgetPassword onForget={forget} />}
      {mac && <DeleteMac name={mac.name} onDelete={async () => finish(await removeMac(id))} />}
      <DiscardGuard unsaved={form.formState.isDirty} done={done} />
    </Page>
  );
}
