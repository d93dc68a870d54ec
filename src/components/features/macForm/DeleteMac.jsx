import DangerOption from "@/src/components/ui/option/DangerOption";

export default function DeleteMac({ name, onDelete }) {
  return (
    <DangerOption
      label="Delete this Mac"
      question={`Delete “${name}”?`}
      consequence="Its saved password is removed from this device too. Nothing changes on the Mac."
      confirmLabel="Delete"
      onConfirm={onDelete}
    />
  );
}
