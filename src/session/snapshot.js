/** Everything that a screen shows of a session. Sizes are in pixels. */
export const IDLE_SNAPSHOT = Object.freeze({
  id: null,
  macId: null,
  state: "idle",
  error: null,
  presetId: "native",
  displayMode: "virtual",
  displays: [],
  displayId: null,
  remoteWidth: 0,
  remoteHeight: 0,
  scale: 1,
  audioMuted: false,
  suspendedAt: null,
  macName: null,
  sink: null,
  format: null,
  waitingForPermission: false,
  resizing: false,
  watchOnly: false,
  reconnects: 0,
});

/** The link events that only change the snapshot, and the change that each makes. */
export const SNAPSHOT_UPDATES = {
  mac: ({ name }) => ({ macName: name }),
  waiting: (waitingForPermission) => ({ waitingForPermission }),
  control: (mayControl) => ({ watchOnly: !mayControl }),
  sink: ({ sink, format }) => ({ sink, format }),
  layout: ({ width, height, scale, displayId, displays }, before) => ({
    remoteWidth: width,
    remoteHeight: height,
    scale,
    displayId,
    // Layouts also come unchanged, and those should render nothing.
    displays:
      JSON.stringify(displays) === JSON.stringify(before.displays) ? before.displays : displays,
  }),
};
