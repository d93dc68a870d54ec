import Notice from "@/src/components/ui/notice/Notice";

const CAUSES = {
  wrongCode: "That was not the code on the tablet.",
  expired: "The code ran out after two minutes.",
  cancelled: "Pairing was cancelled on the tablet, or another phone asked to pair.",
  taken: "Another phone is already paired with that tablet.",
  locked: "The tablet stopped pairing after three wrong codes. Turn it on again there.",
  unpaired: "The tablet unpaired this phone.",
  ended: "The tablet has left the Mac.",
  unreachable: "The tablet could not be reached.",
  notLocal: "That tablet is not on this phone's network.",
  lost: "The link to the tablet was lost.",
};

/** `onRetry` is left out while the tablet is not announcing itself. */
export default function SessionEnded({ cause, onRetry, onClose }) {
  return (
    <Notice
      tone={cause === "ended" || cause === "unpaired" ? "info" : "error"}
      title="Session ended"
      message={CAUSES[cause]}
      actions={onRetry ? [{ label: "Try again", onPress: onRetry }] : []}
      onClose={onClose}
    />
  );
}
