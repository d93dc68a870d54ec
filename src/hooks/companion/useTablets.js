import { useEffect, useState } from "react";
import { COMPANION_SERVICE } from "@/src/protocol/companion/companionInterface";
import { createDiscovery } from "@/src/services/discovery";
import { mergeAnnouncement } from "@/src/utils/macRows";

/** The tablets nearby that have a session and no phone. */
export default function useTablets() {
  const [tablets, setTablets] = useState([]);

  useEffect(() => {
    const known = new Map();
    const publish = () => setTablets([...known.values()]);
    const discovery = createDiscovery(COMPANION_SERVICE);
    discovery.on("found", (found) => {
      known.set(found.serviceName, mergeAnnouncement(known.get(found.serviceName), found));
      publish();
    });
    discovery.on("lost", ({ serviceName }) => known.delete(serviceName) && publish());
    discovery.start();
    return () => discovery.stop();
  }, []);

  return tablets;
}
