import { KEYS } from "../keyboard/keyTable.js";
import { distance } from "../pointer/Buttons.js";
import { LEFT, MIDDLE, RIGHT } from "../pointer/MacPointer.js";
import { KEYCODE_BACK, USAGE_OF_KEY_CODE, USAGE_OF_SCAN_CODE } from "./androidKeys.js";
import { createCommonSource, modsOf, POINTS_PER_NOTCH, wheelNotches } from "./common.js";

// The values of KeyEvent, KeyCharacterMap, MotionEvent and InputDevice.
const META = { shift: 0x1, control: 0x1000, option: 0x2, command: 0x10000, capsLock: 0x100000 };
const META_ALT_RIGHT = 0x20;
const COMBINING_ACCENT_MASK = 0x7fffffff;
const ACTION = { down: 0, up: 1, move: 2, cancel: 3, hoverMove: 7, scroll: 8, hoverEnter: 9 };
const ACTION_HOVER_EXIT = 10;
const BUTTON_STYLUS = { primary: 0x20, secondary: 0x40 };
const BUTTON_BACK = 0x8;
const SOURCE_MOUSE = 0x2002;
const PEN_TOOL_TYPES = [2, 4];
const CLASSIFICATION = { twoFingerSwipe: 3, multiFingerSwipe: 4, pinch: 5 };

/** How far a contact without a button may slide and still be a tap. */
const TAP_SLOP = 4;
/** A right click and the Back key that it raises arrive this close together. */
const SAME_CLICK_MS = 100;

function charOf(unicode) {
  const codePoint = unicode & COMBINING_ACCENT_MASK;
  return codePoint < 0x20 ? "" : String.fromCodePoint(codePoint);
}

function handleKey(raw, emit) {
  const { t, keyCode, scanCode, metaState, unicode } = raw;
  const down = raw.action === ACTION.down;
  const usage = USAGE_OF_KEY_CODE.get(keyCode) ?? USAGE_OF_SCAN_CODE.get(scanCode);
  const text = charOf(unicode);

  // Software keyboards send some keys this way, and Shift only as a flag on the character.
  if (scanCode === 0 && !(metaState & (META.control | META.command))) {
    const key = KEYS.get(usage)?.name;
    if (down && key) emit({ t, type: "softKey", key });
    else if (down && text) emit({ t, type: "text", text });
    return;
  }

  const baseText = charOf(raw.baseUnicode);
  emit({
    t,
    type: "key",
    down,
    usage,
    // Alt with a key that has no Alt character gives none at all.
    text: text || baseText || undefined,
    baseText: baseText || undefined,
    mods: modsOf(metaState, META),
    repeat: raw.repeatCount > 0,
    dead: (unicode & ~COMBINING_ACCENT_MASK) !== 0,
    altGraph: Boolean(metaState & META_ALT_RIGHT) && text !== "" && text !== baseText,
  });
}

function createPointer(emit) {
  let last = null;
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
      const mods = modsOf(raw.metaState, META);
      const buttons = buttonState & (LEFT | RIGHT | MIDDLE);
      // Android sends an exit before every press, as well as when the pointer leaves.
      if (action === ACTION_HOVER_EXIT) return;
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
    back({ t, action }, downAt) {
      if (action === ACTION.down || !last || rightButtonAt >= downAt - SAME_CLICK_MS) return;
      click(t, last, RIGHT);
      rightButtonAt = -Infinity;
    },
  };
}

/** Returns the function that takes the Android view's raw events and hands device events to `emit`. */
export function createAndroidSource(emit) {
  const common = createCommonSource(emit);
  const pointer = createPointer(emit);
  let backDownAt = 0;
  return (raw) => {
    if (raw.kind === "motion") return pointer.motion(raw);
    if (raw.kind !== "key") return common.feed(raw);
    const fromMouse = (raw.source & SOURCE_MOUSE) === SOURCE_MOUSE;
    if (raw.keyCode !== KEYCODE_BACK || !fromMouse) return handleKey(raw, emit);
    if (raw.action === ACTION.down && raw.repeatCount === 0) backDownAt = raw.t;
    pointer.back(raw, backDownAt);
  };
}
