import { v4 } from "uuid";
import { Emitter } from "../../utils/Emitter.js";
import { isOnSubnet } from "../../utils/subnets.js";
import { COMPANION_SERVICE } from "./companionInterface.js";
import { Line } from "./Line.js";
import { checkFromPhone } from "./messages.js";
import { newCode, readHello, reply, verifyPhone } from "./pairing.js";

const MAX_GUESSES = 3;
const MAX_STRANGERS = 16;
// Each request costs arithmetic on the thread that carries the video.
const MAX_REQUESTS = 6;
const REQUEST_WINDOW_MS = 10_000;

/**
 * The tablet's end of the companion link, for one session. It announces itself while it has no
 * phone. The newest request to pair replaces an older one, so nobody can sit on the code.
 *
 * Events: `link({ id, state, peerName, code, locked })`, and `message` from the paired phone.
 */
export class TabletEnd extends Emitter {
  #platform;
  #advertise;
  #address;
  #name = null;
  #listener = null;
  #listens = 0;
  #stopAdvertising = null;
  /** Connections that have not yet said hello, oldest first. */
  #strangers = new Set();
  #requests = [];
  /** The phone that is pairing or paired: `{ line, id, peerName, code, paired }`. */
  #phone = null;
  #guesses = 0;

  /** `address` limits the listener to one interface. */
  constructor({ port, clock, advertise, address }) {
    super();
    this.#platform = { port, clock };
    this.#advertise = advertise;
    this.#address = address;
  }

  /** Call it again after the background, where the system closes listeners. */
  async listen(name) {
    this.#name = name;
    const attempt = this.#stopListening();
    const listener = await this.#platform.port.listen({ address: this.#address });
    if (attempt !== this.#listens) return listener.close();
    this.#listener = listener;
    listener.on("connection", (socket) => this.#admit(socket));
    this.#publish();
  }

  /** Turns pairing on again after too many wrong codes. */
  allowPairing() {
    this.#guesses = 0;
    this.#publish();
  }

  /** Sends away the phone that is paired, or the one that is waiting for its code. */
  unpair() {
    this.#dismiss("unpaired");
  }

  send(message) {
    if (this.#phone?.paired) this.#phone.line.send(message);
  }

  close() {
    this.#stopListening();
    for (const line of this.#strangers) line.close();
    this.#dismiss("ended");
  }

  get #locked() {
    return this.#guesses >= MAX_GUESSES;
  }

  #stopListening() {
    this.#listener?.close();
    this.#listener = null;
    this.#setAdvertising(false);
    return ++this.#listens;
  }

  async #admit(socket) {
    const line = new Line(socket, this.#platform);
    this.#strangers.add(line);
    if (this.#strangers.size > MAX_STRANGERS) {
      const [oldest] = this.#strangers;
      this.#strangers.delete(oldest);
      oldest.close();
    }
    try {
      if (!isOnSubnet(socket.peerAddress, await this.#platform.port.subnets())) return;
      const peerName = await readHello(line);
      this.#strangers.delete(line);
      if (this.#phone?.paired) reply(line, "taken");
      else if (this.#locked) reply(line, "locked");
      else if (this.#mayRequest(socket.peerAddress)) await this.#serve(line, peerName);
    } catch {
      // Whatever went wrong, it ends this one connection and nothing else.
    } finally {
      this.#strangers.delete(line);
      line.close();
      if (this.#phone?.line === line) this.#lose();
    }
  }

  #mayRequest(address) {
    const now = this.#platform.clock.now();
    this.#requests = this.#requests.filter(({ at }) => now - at < REQUEST_WINDOW_MS);
    const made = this.#requests.filter((request) => request.address === address).length;
    if (made < MAX_REQUESTS) this.#requests.push({ address, at: now });
    return made < MAX_REQUESTS;
  }

  async #serve(line, peerName) {
    const { crypto } = this.#platform.port;
    this.#dismiss();
    const id = v4({ random: crypto.randomBytes(16) });
    const phone = { line, id, peerName, code: newCode(crypto), paired: false };
    this.#phone = phone;
    this.#publish();

    // Counted before it is judged, so that hanging up does not make a guess free.
    const onGuess = () => this.#guesses++;
    const details = { code: phone.code, name: peerName, onGuess };
    const receive = await verifyPhone(line, this.#platform, details);
    if (line.closed) return;
    this.#guesses = 0;
    Object.assign(phone, { paired: true, code: null });
    this.#publish();
    await receive((message) => this.emit("message", checkFromPhone(message)));
  }

  #dismiss(cause) {
    if (!this.#phone) return;
    const { line, paired } = this.#phone;
    if (paired) line.send({ type: "bye", cause });
    else reply(line, "cancelled");
    line.close();
    this.#lose();
  }

  #lose() {
    const { id, peerName } = this.#phone;
    this.#phone = null;
    this.emit("link", { id, state: "lost", peerName, code: null, locked: this.#locked });
    this.#publish();
  }

  #publish() {
    const { id = null, peerName = null, code = null, paired } = this.#phone ?? {};
    this.#setAdvertising(Boolean(this.#listener) && !paired && !this.#locked);
    const idle = this.#stopAdvertising ? "advertising" : "lost";
    const state = this.#phone ? (paired ? "paired" : "pairing") : idle;
    this.emit("link", { id, state, peerName, code, locked: this.#locked });
  }

  #setAdvertising(on) {
    if (on === Boolean(this.#stopAdvertising)) return;
    this.#stopAdvertising?.();
    const service = { name: this.#name, type: COMPANION_SERVICE, port: this.#listener?.port };
    this.#stopAdvertising = on ? this.#advertise(service) : null;
  }
}
