/** Each way a connection can fail: the message, then what the user can do about it. */
const FAILURES = {
  sharingOff: [
    "Screen Sharing is off on this Mac.",
    "Turn it on in System Settings > General > Sharing, and check the port.",
  ],
  wrongCredentials: [
    "Incorrect username or password.",
    "If both are right, this account may not be allowed to use Screen Sharing on the Mac.",
  ],
  unsupportedMac: [
    "This Mac doesn't support high-performance mode (Apple Silicon required).",
    "It also needs macOS 14 or later.",
  ],
  unreachable: ["Mac not reachable.", "Check that it is awake and on the same network."],
  unknownHost: ["Mac not reachable.", "No computer on this network answers to that name."],
  notLocal: [
    "That address is not on your local network.",
    "The app only connects to Macs on the same Wi-Fi or Ethernet network.",
  ],
  notAMac: [
    "This is not a Mac's Screen Sharing.",
    "Something else answered. Check the address and the port.",
  ],
  turnedAway: ["The Mac turned the connection away.", "Wait a minute and try again."],
  hostKeyChanged: [
    "This Mac's identity has changed.",
    "That is expected after reinstalling macOS. Otherwise another computer may be posing as it.",
  ],
  passwordConsentNeeded: [
    "This Mac only offers a sign-in that reveals your password to it.",
    "Continue only if you are sure that this is your Mac.",
  ],
  credentialsTooLong: [
    "The username or password is too long for this Mac's sign-in.",
    "It takes at most 63 bytes of each.",
  ],
  badProof: [
    "The Mac could not prove that it knows this account.",
    "Another computer may be posing as it. Your password was not revealed.",
  ],
  signInStalled: ["The Mac stopped answering during sign-in.", "Wait a moment and try again."],
  declined: ["The person at the Mac declined the request.", "Ask them to accept, then try again."],
  unanswered: ["Nobody at the Mac answered the request.", "Ask them to accept, then try again."],
  otherUserAtMac: [
    "Someone else is logged in at this Mac.",
    "Switch to your account on the Mac, then try again.",
  ],
  watchOnly: [
    "This account may watch the Mac but not control it.",
    "Allow it to Observe and Control in System Settings > General > Sharing.",
  ],
  keysWithheld: [
    "The Mac is not ready for a new session.",
    "It needs up to 15 seconds after the last one. Try again.",
  ],
  displayStalled: ["The Mac did not set up its display.", "Wake the Mac and try again."],
  streamStalled: ["The Mac did not start its video.", "Wake the Mac and try again."],
  captureForbidden: [
    "The Mac does not allow its screen to be captured.",
    "Turn Screen Sharing off and on again on the Mac.",
  ],
  anotherViewer: [
    "Someone else is already viewing this Mac in high-performance mode.",
    "Disconnect the other viewer and try again.",
  ],
  videoBlocked: [
    "The video is being blocked, probably by a firewall or VPN.",
    "Turn off the VPN, or let UDP ports 5900 and 5901 through on both devices.",
  ],
  portsBusy: [
    "This device could not open the ports for the video.",
    "Close any other screen-sharing app and try again.",
  ],
  needsStrips: [
    "This Mac only sends its picture in strips, which this app can't show.",
    "Updating macOS may help.",
  ],
  noDecoder: [
    "This device can't decode the Mac's video in hardware.",
    "A smaller display preset, or a newer macOS, may help.",
  ],
  endedByMac: ["The session was ended on the Mac.", "Connect again when you are ready."],
  connectionLost: ["The connection to the Mac was lost.", "Check the network and try again."],
  bridgeLost: [
    "The program that serves this page has stopped.",
    "Start it again with npm start, then try again.",
  ],
  malformed: [
    "The Mac sent something that this app can't read.",
    "Try again. If it keeps happening, run check-mac and report what it prints.",
  ],
  internal: [
    "Something went wrong in this app.",
    "Try again, and report it if it keeps happening.",
  ],
};

/** A failure with a message for the user. `details` never holds anything secret. */
export class LinkError extends Error {
  constructor(code, details = {}) {
    super(FAILURES[code][0]);
    this.code = code;
    this.details = details;
  }
}

/** The plain form in which a failure is emitted: `{ code, message, hint, ...details }`. */
export function describeFailure(code, details = {}) {
  const [message, hint] = FAILURES[code];
  return { code, message, hint, ...details };
}

export const describeError = (error) =>
  error instanceof LinkError
    ? describeFailure(error.code, error.details)
    : describeFailure("internal", { cause: String(error?.message) });

export const malformed = (cause) => new LinkError("malformed", { cause });
