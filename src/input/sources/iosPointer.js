import { IOS_FLAGS } from "../claims.js";
import { ANY_BUTTON, LEFT, RIGHT } from "../pointer/MacPointer.js";
import { modsOf } from "./common.js";

/** UIGestureRecognizer.State. */
const PHASES = { 1: "began", 2: "changed", 3: "ended", 4: "cancelled", 5: "cancelled" };

/** Reads the iOS view's mouse, trackpad and Pencil. Each method takes the raw event of its name. */
export function createIosPointer(emit) {
  let last = null;
  let scrolled = { x: 0, y: 0 };
  let pinched = 1;

  function point(t, { x, y }, buttons, mods) {
    last = { x, y, buttons };
    emit({ t, type: "pointer", x, y, buttons, mods });
  }

  return {
    hover(raw) {
      // When the pointer leaves or fades, the recognizer ends at a place where the pointer never was.
      const present = PHASES[raw.state] === "began" || PHASES[raw.state] === "changed";
      if (present) point(raw.t, raw, last?.buttons ?? 0, modsOf(raw.flags, IOS_FLAGS));
    },

    press(raw) {
      // On release the mask still holds the released button, and a cancel has no useful place.
      const lifted = raw.phase === "up" || raw.phase === "cancel";
      const buttons = raw.pencil
        ? LEFT
        : raw.buttonMask & ANY_BUTTON || (raw.buttonMask ? 0 : LEFT);
      const place = raw.phase === "cancel" ? (last ?? raw) : raw;
      point(raw.t, place, lifted ? 0 : buttons, modsOf(raw.flags, IOS_FLAGS));
    },

    pencilTap({ t }) {
      if (!last || last.buttons) return;
      point(t, last, RIGHT);
      point(t, last, 0);
    },

    scroll({ t, state, discrete, translationX: x, translationY: y, flags }) {
      const phase = PHASES[state];
      const from = phase === "began" ? { x: 0, y: 0 } : scrolled;
      const [dx, dy] = [x - from.x, y - from.y];
      scrolled = { x, y };
      if (!phase || (discrete && dx === 0 && dy === 0)) return;
      const mods = modsOf(flags, IOS_FLAGS);
      emit({ t, type: "scroll", dx, dy, phase: discrete ? "wheel" : phase, mods });
    },

    pinch({ t, state, scale }) {
      const phase = PHASES[state];
      const change = scale / (phase === "began" ? 1 : pinched) - 1;
      pinched = scale;
      if (phase) emit({ t, type: "pinch", change, phase });
    },

    forget() {
      if (last) last = { ...last, buttons: 0 };
    },
  };
}
