/** What a `MacLink` offers, as data, so that the browser build can reach one through its bridge. */
export const LINK_METHODS = [
  "connect",
  "setPreset",
  "selectDisplay",
  "restartStream",
  "requestFullFrame",
  "suspend",
  "resume",
  "setMuted",
  "setClipboardWatch",
  "sendKey",
  "sendPointer",
  "sendScroll",
  "sendMagnify",
  "sendClipboard",
  "disconnect",
];

export const LINK_EVENTS = [
  "state",
  "error",
  "step",
  "signedIn",
  "mac",
  "waiting",
  "layout",
  "settled",
  "busy",
  "alive",
  "heartbeat",
  "sink",
  "frame",
  "audio",
  "cursor",
  "keyboard",
  "control",
  "clipboard",
  "stats",
];

/** Back from the background, a stream is restarted if a packet or a key frame takes longer. */
export const RETURN_PACKET_MS = 200;
export const RETURN_KEY_FRAME_MS = 2000;

/** The largest clipboard item, text or image, that crosses in either direction. */
export const MAX_CLIPBOARD_BYTES = 10 * 1024 * 1024;
