/** The session states on the way to a picture, in order. */
export const STEPS = [
  { state: "connecting", label: "Connecting" },
  { state: "authenticating", label: "Authenticating" },
  { state: "negotiating", label: "Negotiating" },
];

export const ASKING_AT_THE_MAC = {
  title: "Waiting for the person at the Mac",
  message: "They have been asked to allow screen sharing.",
};

export const isConnecting = (state) => !["idle", "ended", "failed"].includes(state);
