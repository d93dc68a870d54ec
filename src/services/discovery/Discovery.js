import { AppState } from "react-native";
import Nearby from "@/modules/nearby";
import { systemClock, Timer } from "@/src/utils/clock";
import { Emitter } from "@/src/utils/Emitter";
import { askAndroid } from "./androidPermission";

const RETRY_MS = 3000;
/** How long a service has to answer a new browse before it counts as gone. */
const RECHECK_MS = 3000;

let lastId = 0;

/** Bonjour browsing on a device. */
export class Discovery extends Emitter {
  #type;
  /** Names the native browse in progress, so that a late event from an earlier one is ignored. */
  #id = null;
  #subscriptions = [];
  #services = new Set();
  #unconfirmed = new Set();
  #retry = new Timer(systemClock);
  #recheck = new Timer(systemClock);

  constructor(type) {
    super();
    this.#type = type;
  }

  start() {
    if (this.#id !== null) return;
    const ours = (handle) => (event) => event.id === this.#id && handle(event);
    this.#subscriptions = [
      Nearby.addListener(
        "onNearbyFound",
        ours((event) => this.#found(event)),
      ),
      Nearby.addListener(
        "onNearbyLost",
        ours(({ name }) => this.#lost(name)),
      ),
      Nearby.addListener(
        "onNearbyState",
        ours(({ state }) => this.#stateChanged(state)),
      ),
      // A browse dies in the background, and the permission may have been changed in Settings.
      AppState.addEventListener("change", (state) => state === "active" && this.#browse()),
    ];
    this.#browse();
  }

  stop() {
    for (const subscription of this.#subscriptions.splice(0)) subscription.remove();
    this.#endBrowse();
    this.#recheck.stop();
    this.#services.clear();
  }

  #endBrowse() {
    this.#retry.stop();
    if (this.#id !== null) Nearby.stopBrowsing(this.#id);
    this.#id = null;
  }

  async #browse() {
    this.#endBrowse();
    const id = (this.#id = ++lastId);
    this.#unconfirmed = new Set(this.#services);
    this.#recheck.start(RECHECK_MS, () => this.#unconfirmed.forEach((name) => this.#lost(name)));
    const allowed = await askAndroid();
    if (id !== this.#id) return;
    if (allowed) Nearby.startBrowsing(id, this.#type);
    else this.emit("status", "denied");
  }

  #stateChanged(state) {
    if (state === "failed") this.#retry.start(RETRY_MS, () => this.#browse());
    // iOS says "denied" while its prompt is still up. The browse that follows the answer tells.
    else if (state === "ready" || AppState.currentState === "active") this.emit("status", state);
  }

  #found({ name, host, port, addresses: heard }) {
    const addresses = [...new Set(heard)];
    if (addresses.length === 0) return;
    this.#services.add(name);
    this.#unconfirmed.delete(name);
    // Android before 16 gives no host name.
    const readable = addresses.find((address) => !address.includes(":")) ?? addresses[0];
    const hostName = host?.replace(/\.$/, "") ?? readable;
    this.emit("found", { serviceName: name, host: hostName, port, addresses });
  }

  #lost(name) {
    if (this.#services.delete(name)) this.emit("lost", { serviceName: name });
  }
}
