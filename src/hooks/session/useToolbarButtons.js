import useSessionStore from "@/src/store/useSessionStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import useToastStore from "@/src/store/useToastStore";

const CLIPBOARD = {
  off: { icon: "clipboardOff", label: "Clipboard sync is off" },
  idle: { icon: "clipboard", label: "Clipboard sync is on" },
  sent: { icon: "clipboardDone", label: "Clipboard sent to the Mac" },
  received: { icon: "clipboardDone", label: "Clipboard received from the Mac" },
  blocked: { icon: "clipboardOff", color: "warning", label: "Clipboard access was refused" },
};

/** The props of the toolbar's buttons, in order. */
export default function useToolbarButtons({ setToolbar, openSheet }, layout) {
  const muted = useSessionStore((session) => session.audioMuted);
  const clipboardStatus = useSessionStore((session) => session.clipboardStatus);
  const { setMuted, disconnect } = useSessionStore.getState();
  const { keyboardOpen, setKeyboardOpen } = layout;

  function toggleKeyboard() {
    setKeyboardOpen(!keyboardOpen);
    setToolbar("folded");
  }

  function toggleClipboard() {
    const { clipboardSync, update } = useSettingsStore.getState();
    update({ clipboardSync: !clipboardSync });
    useToastStore
      .getState()
      .show({ message: `${CLIPBOARD[clipboardSync ? "off" : "idle"].label}.` });
  }

  return [
    { id: "display", icon: "display", label: "Display", onPress: () => openSheet("display") },
    {
      id: "keyboard",
      icon: "keyboard",
      label: keyboardOpen ? "Hide keyboard" : "Show keyboard",
      kind: keyboardOpen ? "active" : "plain",
      onPress: toggleKeyboard,
    },
    {
      id: "sound",
      icon: muted ? "muted" : "sound",
      label: muted ? "Unmute" : "Mute",
      onPress: () => setMuted(!muted),
    },
    { id: "clipboard", ...CLIPBOARD[clipboardStatus], onPress: toggleClipboard },
    { id: "help", icon: "help", label: "Keyboard help", onPress: () => openSheet("help") },
    {
      id: "leave",
      icon: "leave",
      label: "Disconnect",
      kind: "danger",
      onPress: () => disconnect(),
    },
  ];
}
