import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import ipaddr from "ipaddr.js";
import { AppState, Platform } from "react-native";
import Nearby from "@/modules/nearby";
import { port } from "@/src/services/port";
import { askAndroid } from "./androidPermission";
import { Discovery } from "./Discovery";
import { askIos } from "./iosPermission";

const NETWORK_POLL_MS = 3000;

let lastAdvertId = 0;

export const createDiscovery = (type = "_rfb._tcp") => new Discovery(type);

export const ensureLocalNetworkAccess = () =>
  Platform.OS === "ios" ? askIos(createDiscovery()) : askAndroid();

/** Announces a port that is already listening. Returns the function that stops. */
export function advertise({ name, type, port: portNumber }) {
  const id = ++lastAdvertId;
  const announce = () => Nearby.startAdvertising(id, name, type, portNumber);
  // The system withdraws a suspended app's announcements.
  const appState = AppState.addEventListener("change", (state) => state === "active" && announce());
  announce();
  return () => {
    appState.remove();
    Nearby.stopAdvertising(id);
  };
}

/** expo-network knows the default route only, which is cellular when Wi-Fi has no internet. */
export async function hasLocalNetwork() {
  const { type } = await getNetworkStateAsync();
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return true;
  // An interface has a link-local IPv6 address whether or not it has joined a network.
  const isJoined = ({ address }) => {
    const parsed = ipaddr.parse(address);
    return (
      parsed.range() !== "loopback" && !(parsed.kind() === "ipv6" && parsed.range() === "linkLocal")
    );
  };
  return (await port.subnets()).some(isJoined);
}

/** Tells `listener` whether there is a local network, now and whenever that changes. */
export function watchLocalNetwork(listener) {
  let watching = true;
  let last = null;

  async function check() {
    const present = await hasLocalNetwork();
    if (!watching || present === last) return;
    last = present;
    listener(present);
  }

  const subscription = addNetworkStateListener(check);
  // Joining or leaving a network that is not the default route raises no event.
  const poll = setInterval(check, NETWORK_POLL_MS);
  check();

  return () => {
    watching = false;
    subscription.remove();
    clearInterval(poll);
  };
}
