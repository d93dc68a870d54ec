import { ANDROID_META } from "../claims.js";
import { distance } from "../pointer/Buttons.js";
import { ANY_BUTTON, LEFT, MIDDLE, RIGHT } from "../pointer/MacPointer.js";
import { modsOf, POINTS_PER_NOTCH, wheelNotches } from "./common.js";

// The values of MotionEvent. KeyEvent has the same two for down and up.
const ACTION = { down: 0, up: 1, cancel: 3, hoverMove: 7, scroll: 8, hoverEnter: 9, hoverExit: 10 };
const BUTTON_STYLUS = { primary: 0x20, secondary: 0x40 };
const BUTTON_BACK = 0x8;
const PEN_TOOL_TYPES = [2, 4];
const CLASSIFICATION = { twoFingerSwipe: 3, multiFingerSwipe: 4, pinch: 5 };

/** How far a contact without a button may slide and still be a tap. */
const TAP_SLOP = 4;
/** A right click and the Back key that it raises arrive this close together. */
const SAME_CLICK_MS = 100;

/** Reads the Android view's mouse, touchpad and pen. */
export function createAndroidPointer(emit) {
  let last = null;
  let backDownAt = 0;
  let rightButtonAt = -Infinity;
  /** A touchpad contact without a button: undecided, scroll, pinch or ignored. */
  let contact = null;

  function point(t, { x, y }, buttons, mods) {
    if (buttons & RIGHT || last?.buttons & RIGHT) rightButtonAt = t;
    last = { x, y, buttons };
    emit({ t, type: "pointer", x, y, buttons, mods });
  }

  function click(t, place, button, mods) {
    point(t, place, button, mods);
    point(t, place, 0, mods);
  }

  function wheel({ t, scrollX, scrollY }, mods) {
    if (Number.isInteger(scrollX) && Number.isInteger(scrollY)) {
      for (const notch of wheelNotches({ t, mods }, -scrollX, scrollY)) emit(notch);
      return;
    }
    // Fine wheels, and touchpads before Android 14, report fractions of a notch.
    const [dx, dy] = [-scrollX * POINTS_PER_NOTCH || 0, scrollY * POINTS_PER_NOTCH];
    emit({ t, type: "scroll", dx, dy, phase: "none", mods });
  }

  function endContact(t, phase, mods) {
    const { kind, from } = contact;
    contact = null;
    if (kind === "scroll") emit({ t, type: "scroll", dx: 0, dy: 0, phase, mods });
    else if (kind === "pinch") emit({ t, type: "pinch", change: 0, phase });
    else if (kind === "undecided" && phase === "ended") click(t, from, LEFT, mods);
  }

  /** Touchpads report their gestures as the drag of a finger that is not where the pointer is. */
  function followContact(raw, mods) {
    const { t, x, y, action, classification } = raw;
    if (action === ACTION.up) return endContact(t, "ended", mods);
    if (action === ACTION.cancel) return endContact(t, "cancelled", mods);

    const began = contact.kind === "undecided";
    if (began) {
      if (classification === CLASSIFICATION.multiFingerSwipe) contact.kind = "ignored";
      else if (classification === CLASSIFICATION.pinch) contact.kind = "pinch";
      else if (classification === CLASSIFICATION.twoFingerSwipe) contact.kind = "scroll";
      else if (distance(raw, contact.from) > TAP_SLOP) contact.kind = "scroll";
    }
    const phase = began ? "began" : "changed";
    if (contact.kind === "pinch") {
      emit({ t, type: "pinch", change: (raw.pinchScale || 1) - 1, phase });
    } else if (contact.kind === "scroll") {
      emit({ t, type: "scroll", dx: x - contact.from.x, dy: y - contact.from.y, phase, mods });
      contact.from = { x, y };
    }
  }

  function pen(raw, mods) {
    const { action, buttonState } = raw;
    const hovering = action === ACTION.hoverMove || action === ACTION.hoverEnter;
    if (hovering || action === ACTION.up) return point(raw.t, raw, 0, mods);
    if (action !== ACTION.down) return point(raw.t, raw, last?.buttons ?? 0, mods);
    const barrel = buttonState & (BUTTON_STYLUS.primary | RIGHT) ? RIGHT : 0;
    point(raw.t, raw, barrel || (buttonState & BUTTON_STYLUS.secondary ? MIDDLE : LEFT), mods);
  }

  return {
    motion(raw) {
      const { t, action, buttonState } = raw;
      const mods = modsOf(raw.metaState, ANDROID_META);
      const buttons = buttonState & ANY_BUTTON;
      // Android sends an exit before every press, as well as when the pointer leaves.
      if (action === ACTION.hoverExit) return;
      if (action === ACTION.scroll) return wheel(raw, mods);

      const contactIsOver = buttons || action === ACTION.down || action === ACTION.hoverMove;
      if (contact && contactIsOver) endContact(t, "cancelled", mods);
      const isPen = PEN_TOOL_TYPES.includes(raw.toolType);
      if (action === ACTION.down && !isPen && buttonState === 0) {
        contact = { kind: "undecided", from: { x: raw.x, y: raw.y } };
      }
      if (buttonState & BUTTON_BACK) rightButtonAt = t;

      if (contact) followContact(raw, mods);
      else if (action === ACTION.cancel) point(t, last ?? raw, 0, mods);
      else if (isPen) pen(raw, mods);
      else point(t, raw, action === ACTION.up ? 0 : buttons, mods);
    },

    /**
     * A mouse's right button may raise Back as well as a motion event, or in place of one. By the
     * key's release it is known which.
     */
    back({ t, action, repeatCount }) {
      if (action === ACTION.down && repeatCount === 0) backDownAt = t;
      if (action === ACTION.down || !last || rightButtonAt >= backDownAt - SAME_CLICK_MS) return;
      click(t, last, RIGHT);
      rightButtonAt = -Infinity;
    },
  };
}
