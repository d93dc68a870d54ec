import Dialog from "@/src/components/layout/Dialog";
import useSessionStore from "@/src/store/useSessionStore";

export default function LeaveQuestion({ onClose }) {
  const name = useSessionStore((session) => session.mac?.name);
  const disconnect = useSessionStore((session) => session.disconnect);
  return (
    <Dialog
      visible
      title={`Disconnect from ${name}?`}
      message="Everything on the Mac stays open."
      cancelLabel="Stay"
      confirm={{ label: "Disconnect", kind: "danger", onPress: () => disconnect() }}
      onClose={onClose}
    />
  );
}
