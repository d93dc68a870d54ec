const isFolded = (posture) => Boolean(posture?.halfOpen && posture.hinge);

/** The part of the window that the Mac's desktop is sized for. Keyboards have no say in it. */
export const desktopArea = ({ width, height }, posture) => ({
  width,
  height: isFolded(posture) ? posture.hinge.top : height,
});
