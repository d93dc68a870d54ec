/**
 * Wraps a posture listener so that it hears of changes only. The wrapper takes the fold's rectangle
 * in window points, or null; only a fold that runs across the window counts as a hinge.
 */
export function reportPosture(listener) {
  let last = null;
  return (halfOpen, fold) => {
    const across = fold && fold.right - fold.left > fold.bottom - fold.top;
    const posture = { halfOpen, hinge: across ? { top: fold.top, bottom: fold.bottom } : null };
    const signature = JSON.stringify(posture);
    if (signature === last) return;
    last = signature;
    listener(posture);
  };
}
