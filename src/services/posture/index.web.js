import { reportPosture } from "./reportPosture";

// A fold can come or go without the window changing size.
const QUERIES = ["(device-posture: folded)", "(vertical-viewport-segments: 2)"];

function foldBetweenSegments() {
  const [above, below] = window.viewport?.segments ?? [];
  if (!below || below.top < above.bottom) return null;
  return { left: above.left, right: above.right, top: above.bottom, bottom: below.top };
}

export function watchPosture(listener) {
  const report = reportPosture(listener);
  const queries = QUERIES.map((query) => window.matchMedia(query));
  const read = () => report(navigator.devicePosture?.type === "folded", foldBetweenSegments());

  window.addEventListener("resize", read);
  for (const query of queries) query.addEventListener("change", read);
  read();

  return () => {
    window.removeEventListener("resize", read);
    for (const query of queries) query.removeEventListener("change", read);
  };
}
