import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import PermissionNotice from "@/src/components/features/macList/PermissionNotice";
import ConnectionFailure, {
  needsNewCredentials,
} from "@/src/components/features/signIn/ConnectionFailure";
import ConnectionProgress from "@/src/components/features/signIn/ConnectionProgress";
import DisplayModeQuestion from "@/src/components/features/signIn/DisplayModeQuestion";
import MacHeading from "@/src/components/features/signIn/MacHeading";
import SignInForm from "@/src/components/features/signIn/SignInForm";
import Page from "@/src/components/layout/Page";
import PillButton from "@/src/components/ui/button/PillButton";
import useIsTall from "@/src/hooks/app/useIsTall";
import useSignIn from "@/src/hooks/signIn/useSignIn";
import useNearbyStore from "@/src/store/useNearbyStore";
import useSessionStore from "@/src/store/useSessionStore";

export default function SignInScreen({ navigation, route }) {
  const { mac } = route.params;
  const form = useForm({ defaultValues: { username: "", password: "", remember: false } });
  const [knownAttempt, setKnownAttempt] = useState(null);
  const tall = useIsTall();
  const denied = useNearbyStore((store) => store.denied);
  const error = useSessionStore((session) => session.error);
  const { phase, start, chooseDisplay, cancel } = useSignIn(mac, (attempt) => {
    const { credentials, remember } = attempt;
    form.reset({ username: credentials.username, password: "", remember });
    setKnownAttempt(attempt);
  });

  useEffect(() => navigation.addListener("beforeRemove", cancel), [navigation, cancel]);

  const showForm = !knownAttempt || needsNewCredentials(error);
  const stop = knownAttempt ? navigation.goBack : cancel;

  function submit({ username, password, remember }) {
    setKnownAttempt(null);
    start({ credentials: { username: username.trim(), password }, remember });
  }

  function fieldToFocus() {
    // In a short window, focusing the password would scroll the reason for it out of sight.
    if (needsNewCredentials(error)) return tall ? "password" : null;
    return form.formState.isSubmitted ? null : "username";
  }

  return (
    <Page narrow title="Sign in" onBack={navigation.goBack}>
      <MacHeading mac={mac} />
      {phase === "choosingDisplay" && (
        <DisplayModeQuestion onChoose={chooseDisplay} onCancel={stop} />
      )}
      {phase === "connecting" && <ConnectionProgress onCancel={stop} />}
      {phase === "resting" && (
        <>
          {denied && <PermissionNotice />}
          <ConnectionFailure canRetry={!showForm} />
          {showForm && <SignInForm form={form} focusOn={fieldToFocus()} onSubmit={submit} />}
          {!showForm && !error && (
            <PillButton label="Connect" onPress={() => start(knownAttempt)} />
          )}
          {!showForm && (
            <PillButton
              kind="plain"
              label="Use another account"
              onPress={() => setKnownAttempt(null)}
            />
          )}
        </>
      )}
    </Page>
  );
}
