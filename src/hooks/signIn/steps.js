/** The session states on the way to a picture, in order. */
export const STEPS = [
  { state: "connecting", label: "Connecting" },
  { state: "authenticating", label: "Authenticating" },
  { state: "negotiating", label: "Negotiating" },
];

export const isConnecting = (state) => !["idle", "ended", "failed"].includes(state);
