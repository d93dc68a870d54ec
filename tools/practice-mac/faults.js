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

const STEPS = "greeting hostKey challenge result serverInit keys layout ports answer".split(" ");
const CHOICES = {
  stallAt: [null, ...STEPS],
  badChallenge: [null, "group", "zero", "iterations"],
  loginChoice: [null, "granted", "pending", "declined", "hangUp"],
  refusedAs: ["unchanged", "scale1", "swapped", "other", "ignored"],
  udpBlocked: [false, true, "audio", "video"],
};
const SHARES = ["loss", "reorder", "duplicate", "forge"];
const TESTS = [...SHARES, "refuseSize", "refuseOffer", "ignore420"];
/** At less than these, the Mac would send pieces or packets without end. */
const LEAST = { recordBytes: 1, tcpChunk: 1, audioIntervalMs: 10, audioDriftPpm: -1e5 };

/** What a switch takes, in words, if `value` is not that. */
function expectation(name, value) {
  const unless = (fits, words) => (fits ? null : words);
  if (value === NO_FAULTS[name] || (TESTS.includes(name) && typeof value === "function"))
    return null;
  if (CHOICES[name])
    return unless(CHOICES[name].includes(value), CHOICES[name].map(String).join(", "));
  if (name === "banner" || name === "refusalText") return unless(typeof value === "string", "text");
  if (NO_FAULTS[name] === false) return unless(value === true, "true or false");
  const isNumber = typeof value === "number";
  if (SHARES.includes(name))
    return unless(isNumber && value >= 0 && value <= 1, "a share from 0 to 1");
  const least = LEAST[name] ?? 0;
  return unless(isNumber && value >= least, `a number from ${least}`);
}

/** A misspelt switch or value would leave a test passing without its fault, so it is refused. */
export function mergeFaults(faults, changes) {
  for (const [name, value] of Object.entries(changes)) {
    if (!Object.hasOwn(NO_FAULTS, name)) throw new Error(`There is no fault named "${name}".`);
    const expected = expectation(name, value);
    if (expected) throw new Error(`The fault "${name}" takes ${expected}.`);
  }
  return { ...faults, ...changes };
}
