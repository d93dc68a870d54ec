import { useEffect, useState } from "react";
import { COMPANION_SERVICE } from "@/src/protocol/companion/companionInterface";
import { createDiscovery } from "@/src/services/discovery";
import { followServices } from "@/src/services/discovery/followServices";

/** The tablets nearby that have a session and no phone. */
export default function useTablets() {
  const [tablets, setTablets] = useState([]);
  useEffect(() => followServices(createDiscovery(COMPANION_SERVICE), setTablets), []);
  return tablets;
}
