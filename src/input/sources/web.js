import { Timer } from "../../utils/clock.js";
import { KEYS } from "../keyboard/keyTable.js";
import { ANY_BUTTON } from "../pointer/MacPointer.js";
import { createCommonSource, wheelNotches } from "./common.js";
import { USAGE_OF_CODE } from "./webKeys.js";

/** The legacy key code of a key that an input method has taken. */
const INPUT_METHOD_KEY_CODE = 229;
const DOM_DELTA_PIXEL = 0;
const WHEEL_DELTA_PER_NOTCH = 120;
/** What Chromium scrolls for a notch on Windows and on Linux. */
const PIXELS_PER_NOTCH = [100, 120];
const PIXELS_PER_PINCH = 100;
/** Browsers do not say when a pinch ends. */
const PINCH_IDLE_MS = 150;

const TEXT_OF_INPUT = { insertLineBreak: "\n", insertParagraph: "\n", deleteContentBackward: "\b" };

const isAltGraph = (event) => event.getModifierState("AltGraph") && !event.altKey;

function modsOf(event) {
  const held = {
    shift: event.shiftKey,
    control: event.ctrlKey,
    option: event.altKey || isAltGraph(event),
    command: event.metaKey,
    capsLock: event.getModifierState("CapsLock"),
  };
  return Object.keys(held).filter((name) => held[name]);
}

/**
 * A browser names only the finished character. But a letter's legacy key code follows the layout,
 * and some browsers give the `label` of every key.
 */
function baseTextOf(event, text, label, usLabel) {
  const lower = text?.toLowerCase();
  const alt = event.altKey || isAltGraph(event);
  if (text && !alt && !(event.shiftKey && lower === text)) return lower;
  const isLetterCode = event.keyCode >= 65 && event.keyCode <= 90;
  if (isLetterCode) return String.fromCharCode(event.keyCode).toLowerCase();
  return label ?? (text && !alt ? undefined : usLabel);
}

/** How many notches a wheel turned, or 0 for a trackpad, whose pixels are used as they are. */
function notchesOf({ deltaMode, deltaX, deltaY, wheelDelta }) {
  if (deltaMode !== DOM_DELTA_PIXEL) return 1;
  const notches = Math.abs(wheelDelta) / WHEEL_DELTA_PER_NOTCH;
  const perNotch = Math.abs(deltaX || deltaY) / notches;
  const isWheel = !(deltaX && deltaY) && Number.isInteger(notches);
  return isWheel && PIXELS_PER_NOTCH.includes(perNotch) ? notches : 0;
}

/** Takes DOM events and hands device events to `emit`. `key` and `input` return true if used. */
export function createWebSource(emit, clock) {
  const common = createCommonSource(emit);
  const pinchTimer = new Timer(clock);
  let controlKeyDown = false;
  let labels = new Map();

  function pinch({ timeStamp: t, deltaY }) {
    const change = Math.expm1(-deltaY / PIXELS_PER_PINCH);
    emit({ t, type: "pinch", change, phase: pinchTimer.running ? "changed" : "began" });
    pinchTimer.start(PINCH_IDLE_MS, () =>
      emit({ t: t + PINCH_IDLE_MS, type: "pinch", change: 0, phase: "ended" }),
    );
  }

  return {
    /** The keyboard's layout, as a map from `code` to label. */
    setLabels(map) {
      labels = map;
    },

    /** While `asSoftware`, plain typing is left to `input`, as a software keyboard's would be. */
    key(event, asSoftware) {
      const down = event.type === "keydown";
      const usage = USAGE_OF_CODE.get(event.code);
      const taken = event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE;
      controlKeyDown = event.ctrlKey;
      if (usage === undefined || (down && taken)) return false;
      const dead = event.key === "Dead";
      const text = [...event.key].length === 1 ? event.key : undefined;
      // Text shows the effect of Shift, but a Return or Backspace that went as text would lose it.
      const edits = text || dead || (!event.shiftKey && ["Backspace", "Enter"].includes(event.key));
      const plain = !event.ctrlKey && !event.metaKey && !event.altKey;
      if (asSoftware && down && edits && plain) return false;
      emit({
        t: event.timeStamp,
        type: "key",
        down,
        usage,
        text: dead ? "" : text,
        baseText:
          dead && !event.altKey
            ? ""
            : baseTextOf(event, text, labels.get(event.code), KEYS.get(usage)?.char),
        mods: modsOf(event),
        repeat: event.repeat,
        dead,
        altGraph: isAltGraph(event),
      });
      return true;
    },

    /** A `beforeinput` event, from a software keyboard or dictation. */
    input({ timeStamp: t, inputType, data, isComposing }) {
      if (isComposing || inputType.includes("Composition")) return false;
      const text = inputType === "insertText" ? data : TEXT_OF_INPUT[inputType];
      common.feed({ t, kind: "commit", text });
      return true;
    },

    composition({ timeStamp: t, type, data }) {
      common.feed({ t, kind: type === "compositionend" ? "commit" : "compose", text: data });
    },

    /** `origin` is the view's rectangle in the page. */
    pointer(event, origin) {
      const cancelled = event.type === "pointercancel";
      emit({
        t: event.timeStamp,
        type: "pointer",
        // A cancel is reported at the page's corner, where the pointer never was.
        ...(!cancelled && { x: event.clientX - origin.left, y: event.clientY - origin.top }),
        buttons: cancelled ? 0 : event.buttons & ANY_BUTTON,
        mods: modsOf(event),
      });
    },

    wheel(event) {
      // A trackpad pinch poses as a wheel with Control down.
      if (event.ctrlKey && !controlKeyDown) return pinch(event);
      const { timeStamp: t, deltaX, deltaY } = event;
      const mods = modsOf(event);
      const notches = notchesOf(event);
      const turn = (delta) => -Math.sign(delta) * notches;
      for (const notch of wheelNotches({ t, mods }, turn(deltaX), turn(deltaY))) emit(notch);
      // The system's own momentum is already in these, so they carry no phase.
      if (!notches)
        emit({ t, type: "scroll", dx: -deltaX || 0, dy: -deltaY || 0, phase: "none", mods });
    },

    focus(focused) {
      controlKeyDown = false;
      pinchTimer.stop();
      common.feed({ t: clock.now(), kind: "focus", focused });
    },
  };
}
