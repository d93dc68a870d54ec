import { IOS_FLAGS, IOS_NAVIGATION_KEYS } from "../claims.js";
import { KEYS } from "../keyboard/keyTable.js";
import { modsOf } from "./common.js";

const ESCAPE_INPUT = "UIKeyInputEscape";
const ESCAPE = 0x29;
const PERIOD = 0x37;
/** A key command and a press this close together are one keystroke. */
const SAME_KEYSTROKE_MS = 50;
const TYPED_BY_TEXT_SYSTEM = ["return", "keypadEnter", "delete", "space"];

/** Keys without a character report a placeholder, a control character or a private one. */
const printable = (text = "") =>
  text.startsWith("UIKeyInput") || text < " " || /^[\x7f\uf700-\uf8fe]/.test(text) ? "" : text;

const commandName = (input) => IOS_NAVIGATION_KEYS.get(input) ?? input;

/** The key command that would fire for this press. Command-period may pose as Escape. */
function pressName({ usage, characters, charactersIgnoringModifiers = "" }) {
  if (characters === ESCAPE_INPUT) return ESCAPE;
  return KEYS.get(usage)?.char ? charactersIgnoringModifiers.toLowerCase() : usage;
}

/** Reads the iOS view's presses and key commands, which may both report one keystroke. */
export function createIosKeys(emit, common) {
  /** The presses that were passed on and are still down, by usage. */
  const held = new Map();
  let lastCommand = null;
  let heldFlags = 0;

  const holdsCommand = () => [...held.keys()].some((usage) => KEYS.get(usage)?.role === "command");

  function leftToInputMethod({ usage, passed }) {
    const key = KEYS.get(usage);
    if (!passed || key?.role) return false;
    const typed = key?.char || key?.name?.startsWith("keypad");
    return Boolean(common.marked || typed) || TYPED_BY_TEXT_SYSTEM.includes(key?.name);
  }

  function press(raw) {
    const { t, phase, usage } = raw;
    const down = phase === "down";
    const role = KEYS.get(usage)?.role;
    // The system's cancel chord can arrive without its Command flag.
    const flags = usage === PERIOD && holdsCommand() ? raw.flags | IOS_FLAGS.command : raw.flags;
    heldFlags = flags;
    if (role && role !== "capsLock") {
      const twinHeld = [...held.keys()].some((u) => u !== usage && KEYS.get(u)?.role === role);
      heldFlags = down || twinHeld ? flags | IOS_FLAGS[role] : flags & ~IOS_FLAGS[role];
    }
    const underCommand = Boolean(heldFlags & IOS_FLAGS.command);
    if (!underCommand) {
      for (const [other, entry] of held) if (entry.underCommand) held.delete(other);
    }

    const name = pressName(raw);
    const earlier = held.get(usage);
    if (!down) held.delete(usage);
    else if (leftToInputMethod(raw)) return;
    else if (lastCommand?.name === name && Math.abs(t - lastCommand.t) <= SAME_KEYSTROKE_MS) return;
    else held.set(usage, { name, t, underCommand });

    emit({
      t,
      type: "key",
      down,
      usage: name === ESCAPE ? ESCAPE : usage,
      text: printable(raw.characters),
      baseText: printable(raw.charactersIgnoringModifiers),
      mods: modsOf(heldFlags, IOS_FLAGS),
      repeat: down && Boolean(earlier) && !underCommand,
    });
    // Its release may come without the Escape placeholder, so it is not left down.
    if (down && name === ESCAPE && usage !== ESCAPE) {
      emit({ t, type: "key", down: false, usage: ESCAPE, mods: modsOf(heldFlags, IOS_FLAGS) });
    }
  }

  /** A key command has no release and no position, so it becomes a tap. */
  function command({ t, input, flags }) {
    const name = commandName(input);
    // A press that got here first is already down, and repeats unless it is under Command.
    const alreadySent = [...held.values()].some(
      (entry) => entry.name === name && (!entry.underCommand || t - entry.t <= SAME_KEYSTROKE_MS),
    );
    if (alreadySent) return;
    lastCommand = { name, t };
    const text = printable(input);
    const key = { t, type: "key", usage: IOS_NAVIGATION_KEYS.get(input), text, baseText: text };
    const mods = modsOf(flags | (heldFlags & IOS_FLAGS.capsLock), IOS_FLAGS);
    emit({ ...key, down: true, mods, repeat: false });
    // Only modifiers whose presses were seen stay down: the others' releases may never be reported.
    emit({
      ...key,
      down: false,
      mods: modsOf(heldFlags & (flags | IOS_FLAGS.capsLock), IOS_FLAGS),
    });
  }

  function forget() {
    held.clear();
    heldFlags = 0;
  }

  return { press, command, forget };
}
