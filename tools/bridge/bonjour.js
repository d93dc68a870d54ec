import { isDeepStrictEqual } from "node:util";
import ciao from "@homebridge/ciao";
import { Bonjour } from "bonjour-service";
import { Emitter } from "../../src/utils/Emitter.js";

const ROUND_MS = 4000;
const ROUNDS_UNTIL_LOST = 3;

/** Both libraries take "rfb" for "_rfb._tcp". */
const bareType = (type) => type.replace(/^_|\._tcp\.?$/g, "");

/**
 * Emits found({ serviceName, host, port, addresses }), again when any of that changes, and
 * lost({ serviceName }). The library notices neither a new address nor a Mac that vanished without
 * a goodbye, so browsing starts afresh each round and the rounds are compared here.
 */
export class BonjourBrowser extends Emitter {
  #type;
  #bonjour = new Bonjour({}, () => {});
  #browser = null;
  #seen = new Map();
  #round = 0;
  #timer = setInterval(() => this.#browse(), ROUND_MS);

  constructor(type) {
    super();
    this.#type = bareType(type);
    this.#bonjour.server.mdns.on("error", () => this.emit("status", "denied"));
    this.#browse();
  }

  close() {
    clearInterval(this.#timer);
    this.#browser.stop();
    this.#bonjour.destroy();
  }

  #browse() {
    this.#round++;
    for (const [serviceName, { round }] of this.#seen) {
      if (this.#round - round > ROUNDS_UNTIL_LOST) this.#lose(serviceName);
    }
    this.#browser?.stop();
    this.#browser = this.#bonjour.find({ type: this.#type });
    this.#browser.on("up", (record) => this.#find(record));
    this.#browser.on("down", (record) => this.#lose(this.#nameOf(record)));
  }

  /** The library's own `name` ends at the first dot, and a Mac's name may have one. */
  #nameOf({ fqdn }) {
    return fqdn.slice(0, -`._${this.#type}._tcp.local`.length);
  }

  #find(record) {
    const serviceName = this.#nameOf(record);
    const { host, port } = record;
    const service = { serviceName, host, port, addresses: [...new Set(record.addresses)].sort() };
    const known = this.#seen.get(serviceName)?.service;
    this.#seen.set(serviceName, { service, round: this.#round });
    if (!isDeepStrictEqual(service, known)) this.emit("found", service);
  }

  #lose(serviceName) {
    if (this.#seen.delete(serviceName)) this.emit("lost", { serviceName });
  }
}

/** Announces a service of a type such as "_rfb._tcp". Gives the function that withdraws it. */
export async function advertise({ name, type, port }) {
  const responder = ciao.getResponder();
  const service = responder.createService({ name, type: bareType(type), port });
  await service.advertise();
  return async () => {
    await service.destroy();
    await responder.shutdown();
  };
}
