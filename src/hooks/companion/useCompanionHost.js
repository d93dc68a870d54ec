import { useEffect, useState } from "react";
import { nameOfThisDevice, openTabletEnd } from "@/src/services/companion";
import { CompanionRelay } from "@/src/session/CompanionRelay";
import { reportFailure } from "@/src/store/reportFailure";
import useSessionStore from "@/src/store/useSessionStore";
import useShortcutStore from "@/src/store/useShortcutStore";

/** Offers this session to a phone. Gives the link's state, with `unpair` and `allowPairing`. */
export default function useCompanionHost(input) {
  const [link, setLink] = useState(null);

  useEffect(() => {
    const tablet = openTabletEnd();
    const relay = new CompanionRelay({ tablet, input });
    const actions = { unpair: () => tablet.unpair(), allowPairing: () => tablet.allowPairing() };
    const listen = () =>
      reportFailure(
        Promise.resolve(tablet.listen(nameOfThisDevice("Tablet"))),
        "A phone can't be paired with this session.",
      );

    const stops = [
      tablet.on("link", (next) => {
        setLink({ ...next, ...actions });
        useSessionStore.setState({ companionId: next.state === "paired" ? next.id : null });
      }),
      useShortcutStore.subscribe(({ shortcuts }) => relay.setShortcuts(shortcuts)),
      useSessionStore.subscribe(({ state }, before) => {
        if (before.state === "suspended" && state !== "suspended") listen();
      }),
    ];
    relay.setShortcuts(useShortcutStore.getState().shortcuts);
    listen();

    return () => {
      stops.forEach((stop) => stop());
      relay.detach();
      tablet.close();
    };
  }, [input]);

  return link;
}
