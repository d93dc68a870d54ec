/** Every switch, at the value that leaves it off. docs/practice-mac.md says what each does. */
export const NO_FAULTS = {
  // Connecting and signing in
  hangUp: false,
  stallAt: null,
  banner: null,
  refusalText: null,
  noSrp: false,
  changedHostKey: false,
  unreadableIdentity: false,
  badChallenge: null,
  wrongProof: false,
  notAllowed: false,
  noHighPerformance: false,
  noGestures: false,
  captureNotPermitted: false,
  watchOnly: false,
  loginChoice: null,
  loginCommands: 0b001,
  keysDelayMs: 0,
  quickReconnectDelayMs: 0,

  // Displays
  resizeMs: 0,
  extraLayouts: 0,
  portsFirst: false,
  refuseSize: false,
  refusedAs: "unchanged",
  displayLingerMs: 0,

  // Offers and the stream
  otherViewer: false,
  refuseHevc: false,
  refuseOffer: false,
  ignore420: false,
  forceStrips: false,
  answerDelayMs: 0,
  packetsLeadMs: 0,
  duplicateAnswer: false,
  zeroSizeAnswer: false,
  noPackets: false,
  noAudio: false,
  noMarker: false,
  longExtension: false,
  wrapNumbers: false,
  reportTimeoutMs: 3000,
  audioIntervalMs: 10,
  audioDriftPpm: 0,

  // Input
  loseFirstKey: false,
  pointerDeafMs: 0,

  // The network
  silent: false,
  udpBlocked: false,
  seed: 1,
  loss: 0,
  tailLoss: 0,
  reorder: 0,
  duplicate: 0,
  forge: 0,
  recordBytes: null,
  tcpChunk: null,
  tcpSplitAt: null,
  tcpCutAt: null,
};

/** A misspelt switch would leave a test passing without its fault, so it is refused. */
export function mergeFaults(faults, changes) {
  const unknown = Object.keys(changes).find((name) => !(name in NO_FAULTS));
  if (unknown) throw new Error(`The practice Mac has no fault named "${unknown}"`);
  return { ...faults, ...changes };
}
