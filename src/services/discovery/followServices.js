import { systemClock, Timer } from "@/src/utils/clock";
import { mergeAnnouncement } from "@/src/utils/macRows";

// A busy network announces its services in a burst, and a list is drawn once for all of them.
const BATCH_MS = 50;

/** Starts `discovery`, and gives `onChange` all that it knows. Returns the function that stops. */
export function followServices(discovery, onChange) {
  const known = new Map();
  const batch = new Timer(systemClock);
  const publishSoon = () =>
    batch.running || batch.start(BATCH_MS, () => onChange([...known.values()]));

  discovery.on("found", (found) => {
    const service = mergeAnnouncement(known.get(found.serviceName), found);
    known.set(found.serviceName, { ...service, seenAt: systemClock.wall() });
    publishSoon();
  });
  discovery.on("lost", ({ serviceName }) => known.delete(serviceName) && publishSoon());
  discovery.start();

  return () => {
    discovery.stop();
    batch.stop();
  };
}
