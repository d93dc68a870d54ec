import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { probeMac } from "@/src/services/macLink";
import useNearbyStore from "@/src/store/useNearbyStore";

const PROBES_AT_ONCE = 4;
// Most saved Macs are announced within this time, and then need no probe.
const DISCOVERY_HEAD_START_MS = 1000;

const NONE = new Set();

/** Probes each target after the head start. Returns the function that stops. */
function probeAll(targets, onResult) {
  const queue = [...targets];
  let stopped = false;

  async function work() {
    while (!stopped && queue.length > 0) {
      const [key, host, port] = queue.shift();
      const answered = await probeMac(host, port).catch(() => false);
      if (!stopped) onResult(key, answered);
    }
  }

  const timer = setTimeout(() => {
    for (let worker = 0; worker < PROBES_AT_ONCE; worker++) work();
  }, DISCOVERY_HEAD_START_MS);

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/**
 * The keys of the rows whose Mac accepts a connection. Each probe wakes the Mac's sharing service,
 * so they run when the list changes or comes back into view, never on a schedule.
 */
export default function useReachable(rows) {
  const [reachable, setReachable] = useState(NONE);
  const usable = useNearbyStore((store) => store.online && !store.denied);
  // As text, so that a rebuilt list of the same Macs starts nothing.
  const targets = JSON.stringify(rows.map(({ key, mac }) => [key, mac.host, mac.port]));

  useEffect(() => {
    if (!usable) return undefined;

    const record = (key, answered) =>
      setReachable((keys) => {
        if (keys.has(key) === answered) return keys;
        return new Set(answered ? [...keys, key] : [...keys].filter((other) => other !== key));
      });

    let stop = probeAll(JSON.parse(targets), record);
    const subscription = AppState.addEventListener("change", (state) => {
      stop();
      if (state === "active") stop = probeAll(JSON.parse(targets), record);
    });
    return () => {
      stop();
      subscription.remove();
    };
  }, [targets, usable]);

  return usable ? reachable : NONE;
}
