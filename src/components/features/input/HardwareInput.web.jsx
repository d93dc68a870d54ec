import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { createWebSource } from "@/src/input/sources/web";
import { systemClock } from "@/src/utils/clock";

/** Software keyboards report Backspace only when there is something to delete. */
const FILLER = "\u200b";
const TAKES_ITS_OWN_KEYS = "input, textarea, [aria-modal=true] *";

const FIELD_STYLE = {
  position: "absolute",
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  opacity: 0,
  // Safari zooms the page to a field with smaller type.
  fontSize: 16,
  pointerEvents: "none",
};

function resetField(field) {
  field.value = FILLER;
}

function listenToKeyboard(source, field, on) {
  const consumeIf = (handle) => (event) => {
    if (!handle(event)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  // A browser cannot tell its keyboards apart, so while the software one is up, all typing is its.
  const key = (event) => source.key(event, field.inputMode === "text");
  // Only Chromium has the map, and no event tells of a change. A frame may be refused it.
  const readLabels = () => navigator.keyboard?.getLayoutMap().then(source.setLabels, () => {});
  readLabels();
  on(window, ["focus"], readLabels);
  on(field, ["keydown", "keyup"], consumeIf(key));
  on(field, ["beforeinput"], consumeIf(source.input));
  on(field, ["compositionupdate", "compositionend"], source.composition);
  on(field, ["compositionend"], () => resetField(field));
  on(window, ["blur", "focus"], (event) => {
    if (event.target === window) source.focus(event.type === "focus");
  });
  on(field, ["blur"], ({ relatedTarget }) => {
    if (document.activeElement === field) return;
    // A click on the toolbar or the keyboard bar must not take the keyboard away from the Mac.
    if (relatedTarget?.matches(TAKES_ITS_OWN_KEYS)) source.focus(false);
    else field.focus({ preventScroll: true });
  });
}

function listenToPointer(source, view, field, on) {
  on(view, ["pointerdown", "pointermove", "pointerup", "pointercancel"], (event) => {
    if (event.type === "pointerdown") field.focus({ preventScroll: true });
    if (event.pointerType === "touch") return;
    // Stopped on the way down, so that the touch surface never takes a mouse for a finger.
    event.stopPropagation();
    if (event.type === "pointerdown") view.setPointerCapture(event.pointerId);
    source.pointer(event, view.getBoundingClientRect());
  });
  on(view, ["wheel"], source.wheel);
  on(view, ["wheel", "mousedown", "mouseup", "contextmenu"], (event) => event.preventDefault());
}

/** Reports the browser's keyboard, mouse, wheel and pen as device events while `active`. */
export default function HardwareInput({ onEvent, active, softwareKeyboard, style, children }) {
  const viewRef = useRef(null);
  const fieldRef = useRef(null);
  const emit = useEffectEvent(onEvent);

  useEffect(() => {
    if (!active) return undefined;
    const field = fieldRef.current;
    const source = createWebSource((event) => emit(event), systemClock);
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const on = (target, types, listener) =>
      types.forEach((type) => target.addEventListener(type, listener, options));
    listenToKeyboard(source, field, on);
    listenToPointer(source, viewRef.current, field, on);
    resetField(field);
    field.focus({ preventScroll: true });
    return () => {
      listening.abort();
      source.focus(false);
      field.blur();
    };
  }, [active]);

  return (
    <View ref={viewRef} style={[style, active && styles.hidesPointer]}>
      {children}
      <textarea
        ref={fieldRef}
        aria-label="Type on the Mac"
        autoCapitalize="off"
        autoComplete="off"
        autoCorrect="off"
        inputMode={softwareKeyboard ? "text" : "none"}
        spellCheck={false}
        style={FIELD_STYLE}
        tabIndex={-1}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hidesPointer: { cursor: "none" } });
