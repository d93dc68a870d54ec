import * as Haptics from "expo-haptics";
import { create } from "zustand";
import { NO_MODIFIERS } from "@/src/input/keyboard/StickyModifiers";
import { nameOfThisDevice, openPhoneEnd } from "@/src/services/companion";

const IDLE = {
  /** "idle", or the state of the link. */
  state: "idle",
  cause: null,
  tabletName: null,
  modifiers: NO_MODIFIERS,
  shortcuts: [],
  composition: "",
};

/** This phone as a tablet's keyboard and trackpad. */
const useCompanionStore = create((set, get) => {
  let phone = null;

  function onMessage(message) {
    if (message.type === "click") Haptics.selectionAsync().catch(() => {});
    else if (message.type === "composition") set({ composition: message.text });
    else set({ [message.type]: message[message.type] });
  }

  return {
    ...IDLE,

    pair({ serviceName, addresses, port }) {
      get().leave();
      const end = openPhoneEnd();
      phone = end;
      end.on("link", (link) => phone === end && set(link));
      end.on("message", onMessage);
      set({ state: "connecting", tabletName: serviceName });
      end.connect(addresses, port, nameOfThisDevice("Phone"));
    },

    submitCode: (code) => phone?.submitCode(code),

    /** Takes a device event, or a tap on the keyboard bar. */
    send: (event) => phone?.send(event),

    leave() {
      const end = phone;
      phone = null;
      end?.close();
      set(IDLE);
    },
  };
});

export default useCompanionStore;
