export const isFolded = (posture) => Boolean(posture?.halfOpen && posture.hinge);

/** The part of the window that the Mac's desktop is sized for. Keyboards have no say in it. */
export const desktopArea = ({ width, height }, posture) => ({
  width,
  height: isFolded(posture) ? posture.hinge.top : height,
});

const ONE_ROW_WIDTH = 520;
// iPadOS gives the keyboard's whole height, even to a floating window that is shorter than it.
const LEAST_PICTURE_HEIGHT = 40;

/** On an upright phone the bar takes a second row, so that shortcuts stay one tap away. */
export const keyboardBarSize = (width) =>
  width < ONE_ROW_WIDTH ? { rows: 2, height: 102 } : { rows: 1, height: 54 };

/**
 * Divides the window among the picture, the keyboard bar and the keyboard.
 * `barBottom` and `floor` are distances from the bottom of the window: to the underside of the
 * bar, and to the lowest point that floating controls may reach. `pad` is the free part of a
 * folded phone's lower half.
 */
export function sessionLayout({ window, safeArea, posture, keyboardOpen, keyboardHeight }) {
  const folded = isFolded(posture);
  const showsBar = keyboardOpen || folded;
  const barHeight = showsBar ? keyboardBarSize(window.width).height : 0;
  const room = window.height - safeArea.top - barHeight - LEAST_PICTURE_HEIGHT;
  const barBottom = Math.max(keyboardOpen ? Math.min(keyboardHeight, room) : 0, safeArea.bottom);
  const floor = barBottom + barHeight;
  const area = desktopArea(window, posture);
  return {
    desktopArea: area,
    showsBar,
    barBottom,
    floor,
    insets: { ...safeArea, bottom: Math.max(floor, window.height - area.height) },
    pad: folded
      ? { top: posture.hinge.bottom, height: window.height - floor - posture.hinge.bottom }
      : null,
  };
}
