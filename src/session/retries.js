export const RETRY_WAITS_MS = [1000, 2000, 4000];

/** Trying these again would lock an account, overrule a person, or give the same answer. */
const FINAL_FAILURES = new Set([
  "wrongCredentials",
  "credentialsTooLong",
  "hostKeyChanged",
  "passwordConsentNeeded",
  "badProof",
  "endedByMac",
  "declined",
  "unanswered",
  "otherUserAtMac",
  "watchOnly",
  "needsStrips",
  "noDecoder",
]);

export const isWorthRetrying = (failure) => !FINAL_FAILURES.has(failure.code);
