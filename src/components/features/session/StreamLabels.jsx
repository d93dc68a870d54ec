import Chip from "@/src/components/features/session/Chip";
import useSessionStore from "@/src/store/useSessionStore";

const describe = ({ watchOnly, format }) =>
  [
    watchOnly && "Watch only",
    format?.codec === "h264" && "H.264",
    format?.software && "Software decoding",
  ]
    .filter(Boolean)
    .join(" · ");

/** Says so for as long as the session is anything less than hardware HEVC with full control. */
export default function StreamLabels() {
  const text = useSessionStore(describe);
  return text ? <Chip text={text} /> : null;
}
