import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Dimensions, Platform } from "react-native";
import { Input } from "@/src/input/Input";
import { deviceClipboard } from "@/src/services/clipboard";
import { createMacLink } from "@/src/services/macLink";
import { watchPosture } from "@/src/services/posture";
import { ClipboardSync } from "@/src/session/ClipboardSync";
import { Session } from "@/src/session/Session";
import { systemClock as clock } from "@/src/utils/clock";
import { desktopArea } from "@/src/utils/sessionLayout";
import useSettingsStore from "../useSettingsStore";
import useToastStore from "../useToastStore";

// Haptics and wake locks are comforts, and some devices and browsers refuse them.
const ignore = () => {};
const toast = ({ message }) => useToastStore.getState().show({ tone: "warning", message });
const inBackground = () => AppState.currentState === "background";

/** One session with its input and clipboard, joined to each other and to this device. Used once. */
export class Connection {
  session = new Session({ createLink: createMacLink, clock });
  clipboard = new ClipboardSync({ session: this.session, clipboard: deviceClipboard, clock });
  input = new Input({
    mac: this.session,
    clock,
    platform: Platform.OS,
    beforePaste: () => this.clipboard.beforePaste(),
  });
  /** Kept for the screen, which opens after the Mac has sent its first shape. */
  cursorShape = null;

  #posture = null;
  #started = false;
  #stops = [];

  /** Takes the options of `Session.start`, apart from the view. */
  open(options) {
    this.#joinParts();
    this.#stops.push(
      watchPosture((posture) => {
        this.#posture = posture;
        this.#followWindow();
      }),
    );
    const subscriptions = [
      Dimensions.addEventListener("change", () => this.#followWindow()),
      AppState.addEventListener("change", (state) => this.#followAppState(state)),
    ];
    this.#stops.push(
      () => subscriptions.forEach((subscription) => subscription.remove()),
      useSettingsStore.subscribe((settings, before) => this.#followSettings(settings, before)),
    );
    this.#followSettings(useSettingsStore.getState());
    this.#stayAwake();
    this.#started = true;
    this.session.start({ ...options, view: this.#view() });
    if (inBackground()) this.session.suspend();
  }

  /** Resolves once the Mac has been left. */
  async close() {
    // Ending first lets the releases of held keys go out while the parts are still joined.
    this.session.end();
    this.#stops.splice(0).forEach((stop) => stop());
    this.input.dispose();
    this.clipboard.dispose();
    await deactivateKeepAwake().catch(ignore);
    // Asked again, because a failing session announces its end before it starts to leave the Mac.
    await this.session.end();
  }

  #joinParts() {
    const { session, input, clipboard } = this;
    let desktop = {};
    this.#stops.push(
      session.on("live", (live) => input.setLive(live)),
      session.on("keyboard", (keyboard) => input.setMacKeyboard(keyboard)),
      session.on("cursor", (shape) => (this.cursorShape = shape)),
      session.on("change", ({ remoteWidth: width, remoteHeight: height, scale }) => {
        if (width === desktop.width && height === desktop.height && scale === desktop.scale) return;
        desktop = { width, height, scale };
        input.setDesktop(desktop);
      }),
      session.on("notice", toast),
      clipboard.on("notice", toast),
      input.on("click", () => Haptics.selectionAsync().catch(ignore)),
    );
  }

  #view() {
    return desktopArea(Dimensions.get("window"), this.#posture);
  }

  #followWindow() {
    // iPadOS turns a backgrounded window both ways to take its app-switcher pictures.
    if (this.#started && !inBackground()) this.session.setView(this.#view());
  }

  #followAppState(state) {
    // "inactive" is a system prompt or Control Center over a picture that is still in sight.
    if (state === "background") this.session.suspend();
    if (state !== "active") return;
    this.session.resume();
    this.#followWindow();
    // A browser takes the wake lock from a hidden tab.
    this.#stayAwake();
  }

  #followSettings(settings, before) {
    const changed = (name) => settings[name] !== before?.[name];
    const { naturalScroll, modifierMap, standInModifier, keyboardMode, clipboardSync } = settings;
    const forInput = { naturalScroll, modifierMap, standInModifier, keyboardMode };
    if (Object.keys(forInput).some(changed)) this.input.configure(forInput);
    if (!changed("clipboardSync")) return;
    this.clipboard.setEnabled(clipboardSync);
    if (this.#started) this.session.setClipboardSync(clipboardSync);
  }

  #stayAwake() {
    activateKeepAwakeAsync().catch(ignore);
  }
}
