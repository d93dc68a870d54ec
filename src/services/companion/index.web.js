import { PHONE_METHODS, TABLET_METHODS } from "@/src/protocol/companion/companionInterface";
import { RemoteObject } from "@/src/services/bridge/RemoteObject";

function openInBridge(kind, methods) {
  const end = new RemoteObject(kind);
  const proxy = Object.fromEntries(
    methods.map((name) => [name, (...args) => end.send(name, ...args)]),
  );
  end.on("bridgeLost", () => end.emit("link", { state: "lost", cause: "lost" }));
  // The bridge closes an end when the page lets go of it.
  return { ...proxy, on: (event, listener) => end.on(event, listener), close: () => end.release() };
}

/** The `CompanionChannel`. Both ends run in the bridge, and meet over a real socket. */
export const openTabletEnd = () => openInBridge("tabletEnd", TABLET_METHODS);
export const openPhoneEnd = () => openInBridge("phoneEnd", PHONE_METHODS);

export const nameOfThisDevice = (role) => `Browser ${role.toLowerCase()}`;
