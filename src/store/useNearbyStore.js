import { create } from "zustand";
import {
  createDiscovery,
  ensureLocalNetworkAccess,
  watchLocalNetwork,
} from "@/src/services/discovery";
import { followServices } from "@/src/services/discovery/followServices";
import { announcedAddresses } from "@/src/utils/macRows";

/** What the local network looks like: whether it can be used, and the Macs announced on it. */
const useNearbyStore = create((set, get) => ({
  online: true,
  denied: false,
  services: [],

  /** Follows the network until the returned function is called. */
  watch() {
    const discovery = createDiscovery();
    discovery.on("status", (status) => set({ denied: status === "denied" }));
    const stopFollowing = followServices(discovery, (services) => set({ services }));
    const stopWatchingNetwork = watchLocalNetwork((online) => set({ online }));

    return () => {
      stopWatchingNetwork();
      stopFollowing();
      set({ online: true, denied: false, services: [] });
    };
  },

  /** Waits out the system's local-network prompt, and says whether the app may connect. */
  async requestAccess() {
    const { services, denied } = get();
    const allowed = (services.length > 0 && !denied) || (await ensureLocalNetworkAccess());
    set({ denied: !allowed });
    return allowed;
  },

  /**
   * A function that gives the addresses to try for a Mac, for each attempt of a session. Once the
   * Mac has been announced its stored address is never used, even if the announcement lapses.
   */
  followAddresses(mac) {
    let latest = mac.host;
    return () => (latest = announcedAddresses(mac, get().services) ?? latest);
  },

  /** The account that the practice Mac is announced with. */
  accountFor: (mac) =>
    get().services.find(({ serviceName }) => serviceName === mac.serviceName)?.account,
}));

export default useNearbyStore;
