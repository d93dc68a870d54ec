import { useState } from "react";
import TrustQuestion, { isTrustQuestion } from "@/src/components/features/signIn/TrustQuestion";
import Notice from "@/src/components/ui/notice/Notice";
import useSessionStore from "@/src/store/useSessionStore";

const CREDENTIAL_FAILURES = ["wrongCredentials", "credentialsTooLong"];

export const needsNewCredentials = (error) => CREDENTIAL_FAILURES.includes(error?.code);

/**
 * The session's failure, with what can be done about it. Leave out `canRetry` and `onSignIn`
 * beside the sign-in form, which does both.
 */
export default function ConnectionFailure({ canRetry = false, onSignIn, onClose }) {
  const error = useSessionStore((session) => session.error);
  const retry = useSessionStore((session) => session.retry);
  const [declined, setDeclined] = useState(null);
  if (!error) return null;

  const actions = [];
  if (error.canUseH264) {
    actions.push({ label: "Use H.264", onPress: () => retry({ allowH264: true }) });
  }
  if (needsNewCredentials(error)) {
    if (onSignIn) actions.push({ label: "Sign in", onPress: onSignIn });
  } else if (canRetry) {
    actions.push({ label: "Retry", onPress: () => retry() });
  }

  if (isTrustQuestion(error) && declined !== error) {
    return <TrustQuestion error={error} onAgree={retry} onDecline={() => setDeclined(error)} />;
  }
  return (
    <Notice
      tone="error"
      title={error.message}
      message={error.hint}
      actions={actions}
      onClose={onClose}
    />
  );
}
