import { Emitter } from "../../src/utils/Emitter.js";

export const LOOPBACK = "127.0.0.1";

/** Services on loopback, which Bonjour cannot announce: the bridge tells its own pages of them. */
export class Noticeboard {
  #services = new Map();
  #changes = new Emitter();

  /** Returns the function that takes the service down. A name in use gets a number, as in Bonjour. */
  post({ name, type, host = LOOPBACK, ...details }) {
    let serviceName = name;
    for (let copy = 2; this.#services.has(serviceName); copy++) serviceName = `${name} (${copy})`;
    const service = { serviceName, host, addresses: [host], ...details };
    this.#services.set(serviceName, { type, service });
    this.#changes.emit(type, ["found", service]);
    return () => {
      this.#services.delete(serviceName);
      this.#changes.emit(type, ["lost", { serviceName }]);
    };
  }

  /** Calls `report(event, payload)` for what is there now and for each change, until stopped. */
  watch(type, report) {
    for (const posted of this.#services.values()) {
      if (posted.type === type) report("found", posted.service);
    }
    return this.#changes.on(type, (change) => report(...change));
  }
}
