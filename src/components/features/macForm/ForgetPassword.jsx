import DangerOption from "@/src/components/ui/option/DangerOption";

/** A remembered Mac connects on a tap, so this is the way back to its sign-in form. */
export default function ForgetPassword({ onForget }) {
  return (
    <DangerOption
      icon="lock"
      label="Forget saved password"
      question="Forget the saved password?"
      consequence="You will be asked to sign in next time, and can use another account."
      confirmLabel="Forget"
      onConfirm={onForget}
    />
  );
}
