import { create } from "zustand";
import { defaultPresetId, probeDecoders } from "@/src/services/macLink";
import { newId } from "@/src/services/storage";
import { IDLE_SNAPSHOT } from "@/src/session/snapshot";
import { describeError } from "@/src/utils/errors";
import { Connection } from "./session/Connection";
import { forgetRefusedPassword, rememberSignIn } from "./session/rememberSignIn";
import useMacStore from "./useMacStore";
import useSettingsStore from "./useSettingsStore";

const IDLE = {
  ...IDLE_SNAPSHOT,
  mac: null,
  companionId: null,
  clipboardStatus: "off",
  decoders: null,
  /** The live `Connection`. Pictures, the cursor and input flow through it, never through state. */
  connection: null,
};

/** The one session with a Mac: what the screens show of it, and what they can ask of it. */
const useSessionStore = create((set, get) => {
  // What Retry needs. It holds the password, so it stays out of the state.
  let request = null;
  let leaving = Promise.resolve();

  function leave(next) {
    const { connection } = get();
    set({ ...IDLE, ...next });
    if (connection) leaving = connection.close();
    return leaving;
  }

  function rememberForMac(patch) {
    const mac = { ...get().mac, ...patch };
    set({ mac });
    useMacStore.getState().updateMac(mac.id, patch);
  }

  // A remembered size or monitor that can't be decoded would fail before the sheet could change it.
  function forgetDisplayChoice() {
    const { id, displayMode } = get().mac;
    if (displayMode === "mirror") useMacStore.getState().updateMac(id, { displayMode: null });
    else rememberForMac({ preferredPresetId: null });
  }

  function follow(connection, { credentials, remember }) {
    const whileCurrent = (listener) => (payload) => {
      if (get().connection === connection) listener(payload);
    };
    const onChange = (snapshot) => {
      const { state, error, macId } = snapshot;
      if (state !== "failed" && state !== "ended") return set(snapshot);
      if (error?.code === "wrongCredentials") forgetRefusedPassword(macId, credentials);
      if (error?.code === "noDecoder") forgetDisplayChoice();
      leave({ state, error, macId, mac: get().mac });
    };
    const onSignedIn = ({ hostKey }) =>
      set({ mac: rememberSignIn({ mac: get().mac, hostKey, credentials, remember }) });

    connection.session.on("change", whileCurrent(onChange));
    connection.session.on("signedIn", whileCurrent(onSignedIn));
    connection.clipboard.on(
      "status",
      whileCurrent((clipboardStatus) => set({ clipboardStatus })),
    );
  }

  return {
    ...IDLE,

    /** `host` is as in `Session.start`. Nothing is stored until the Mac accepts the sign-in. */
    async connect({ mac, host = mac.host, credentials, remember = false }) {
      const id = newId();
      request = { host, credentials, remember };
      leave({ id, mac, macId: mac.id, state: "connecting" });
      try {
        const [decoders, fallbackPresetId] = await Promise.all([
          probeDecoders(),
          defaultPresetId(),
          // The Mac takes one viewer, and the media ports are the same each time.
          leaving,
        ]);
        if (get().id !== id) return;

        const settings = useSettingsStore.getState();
        const connection = new Connection();
        set({ connection, decoders });
        follow(connection, request);
        connection.open({
          id,
          macId: mac.id,
          host,
          port: mac.port,
          credentials,
          decoders,
          presetId: mac.preferredPresetId ?? settings.defaultPresetId ?? fallbackPresetId,
          displayMode: mac.displayMode ?? "virtual",
          hostKey: mac.hostKey,
          allowH264: mac.allowH264,
          allowPasswordSignIn: mac.allowPasswordSignIn,
          audioMuted: !settings.audioDefaultOn,
          clipboardSync: settings.clipboardSync,
        });
      } catch (error) {
        if (get().id !== id) return;
        leave({ state: "failed", error: describeError(error), macId: mac.id, mac });
      }
    },

    /** Tries the same Mac again. `macPatch` answers the question that the failure asked. */
    retry(macPatch = {}) {
      const { mac, connect } = get();
      if (!request) return undefined;
      // Consent to reveal the password was given to one identity, and does not pass to another.
      const newIdentity = macPatch.hostKey && macPatch.hostKey !== mac.hostKey;
      const consent = newIdentity ? { allowPasswordSignIn: false } : {};
      return connect({ ...request, mac: { ...mac, ...consent, ...macPatch } });
    },

    /** Ends the session, or cancels the attempt at any step. */
    async disconnect() {
      request = null;
      await leave({ state: "ended" });
    },

    dismissError() {
      if (get().state !== "failed") return;
      request = null;
      set(IDLE);
    },

    choosePreset(presetId) {
      rememberForMac({ preferredPresetId: presetId, displayMode: "virtual" });
      get().connection.session.setPreset(presetId);
    },

    /** Shows the Mac's own screen: the given monitor, or the one that the Mac picks. */
    mirror(displayId) {
      rememberForMac({ displayMode: "mirror" });
      get().connection.session.mirror(displayId);
    },

    setMuted: (muted) => get().connection.session.setMuted(muted),
  };
});

export default useSessionStore;
