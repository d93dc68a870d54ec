import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isConnecting } from "@/src/hooks/signIn/steps";
import { loadCredentials } from "@/src/services/storage";
import useMacStore from "@/src/store/useMacStore";
import useNearbyStore from "@/src/store/useNearbyStore";
import useSessionStore from "@/src/store/useSessionStore";

/** The attempt that needs no typing: the practice account or a remembered one. Otherwise null. */
async function knownAttempt(mac) {
  const account = useNearbyStore.getState().accountFor(mac);
  if (account) {
    // The practice Mac comes from this app's own bridge: it has a new key on each run, and no
    // screen of its own to hide.
    const patch = { hostKey: null, displayMode: mac.displayMode ?? "virtual" };
    return { credentials: account, remember: false, patch };
  }
  const credentials = mac.rememberCredentials ? await loadCredentials(mac.id) : null;
  return credentials && { credentials, remember: true };
}

/** Ends the attempt under way, or forgets the failed one and the password kept for its Retry. */
function dropAttempt() {
  const { state, disconnect, dismissError } = useSessionStore.getState();
  if (isConnecting(state)) disconnect();
  else dismissError();
}

/**
 * Takes one Mac from a tap to a session. `phase` is "loading", "choosingDisplay", "connecting" or
 * "resting". `onKnownAccount(attempt)` is called when one starts without the form.
 */
export default function useSignIn(mac, onKnownAccount) {
  const [step, setStep] = useState({ name: "loading" });
  const connecting = useSessionStore((session) => isConnecting(session.state));
  const displayMode = useRef(null);
  const attemptCount = useRef(0);

  async function start(attempt) {
    const saved = useMacStore.getState().macs.find(({ id }) => id === mac.id);
    const { serviceName, host, port } = mac;
    const target = { ...mac, ...saved, serviceName, host, port, ...attempt.patch };
    target.displayMode ??= displayMode.current;
    if (!target.displayMode) return setStep({ name: "choosingDisplay", attempt });

    const mine = ++attemptCount.current;
    const nearby = useNearbyStore.getState();
    useSessionStore.getState().dismissError();
    setStep({ name: "connecting" });
    // The system's prompt can stay up for as long as it likes, so it comes before the timeout starts.
    const allowed = await nearby.requestAccess();
    if (mine !== attemptCount.current) return;
    if (allowed) {
      const { credentials, remember } = attempt;
      const follow = nearby.followAddresses(target);
      useSessionStore.getState().connect({ mac: target, host: follow, credentials, remember });
    }
    setStep({ name: "resting" });
  }

  function chooseDisplay(mode) {
    displayMode.current = mode;
    start(step.attempt);
  }

  function cancel() {
    attemptCount.current++;
    setStep({ name: "resting" });
    dropAttempt();
  }

  const begin = useEffectEvent((attempt) => {
    if (!attempt) return setStep({ name: "resting" });
    onKnownAccount(attempt);
    start(attempt);
  });

  useEffect(() => {
    const mine = ++attemptCount.current;
    dropAttempt();
    knownAttempt(mac).then((attempt) => mine === attemptCount.current && begin(attempt));
  }, [mac]);

  const phase = step.name === "resting" && connecting ? "connecting" : step.name;
  return { phase, start, chooseDisplay, cancel };
}
