import { createCommonSource } from "./common.js";
import { createIosKeys } from "./iosKeys.js";
import { createIosPointer } from "./iosPointer.js";

/** Returns the function that takes the iOS view's raw events and hands device events to `emit`. */
export function createIosSource(emit) {
  const common = createCommonSource(emit);
  const keys = createIosKeys(emit, common);
  const { forget, ...pointer } = createIosPointer(emit);
  const handlers = { key: keys.press, command: keys.command, ...pointer };
  return (raw) => {
    if (raw.focused === false || raw.attached === false) {
      keys.forget();
      forget();
    }
    (handlers[raw.kind] ?? common.feed)(raw);
  };
}
