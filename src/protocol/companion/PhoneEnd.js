import { Timer } from "../../utils/clock.js";
import { Emitter } from "../../utils/Emitter.js";
import { dial } from "../dial.js";
import { Line } from "./Line.js";
import { checkFromTablet, messagesForTablet } from "./messages.js";
import { proveToTablet, Refusal } from "./pairing.js";

const CONNECT_MS = 10_000;
const CHECK_MS = 10_000;

/**
 * The phone's end of the companion link. Used once.
 *
 * Events: `link({ state, cause })` through "connecting", "pairing" (type the code), "checking",
 * "paired" and "lost"; and `message` from the tablet.
 */
export class PhoneEnd extends Emitter {
  #platform;
  #limit;
  #stopDialling = null;
  #line = null;
  #giveCode = null;
  #state = "connecting";

  constructor({ port, clock }) {
    super();
    this.#platform = { port, clock };
    this.#limit = new Timer(clock);
  }

  connect(addresses, portNumber, name) {
    this.#enter("connecting");
    const onFailure = ({ code }) => this.#lose(code === "notLocal" ? code : "unreachable");
    const onOpen = (socket) => {
      this.#limit.stop();
      this.#line = new Line(socket, this.#platform);
      this.#run(name).catch((error) =>
        this.#lose((error instanceof Refusal && error.reason) || "lost"),
      );
    };
    this.#stopDialling = dial(this.#platform, addresses, portNumber, { onOpen, onFailure });
    this.#limit.start(CONNECT_MS, () => this.#lose("unreachable"));
  }

  submitCode(code) {
    if (this.#state !== "pairing") return;
    this.#limit.start(CHECK_MS, () => this.#lose("lost"));
    this.#enter("checking");
    this.#giveCode(code);
  }

  /** Takes a device event, or a tap on the keyboard bar. */
  send(event) {
    if (this.#state !== "paired") return;
    for (const message of messagesForTablet(event)) this.#line.send(message);
  }

  close() {
    this.#lose("left");
  }

  async #run(name) {
    const askForCode = () =>
      new Promise((resolve) => {
        this.#giveCode = resolve;
        this.#enter("pairing");
      });
    const receive = await proveToTablet(this.#line, this.#platform, { name, askForCode });
    this.#limit.stop();
    this.#enter("paired");
    await receive((message) => {
      if (checkFromTablet(message).type === "bye") this.#lose(message.cause);
      else this.emit("message", message);
    });
  }

  #lose(cause) {
    this.#limit.stop();
    this.#stopDialling?.();
    this.#line?.close();
    this.#enter("lost", cause);
  }

  #enter(state, cause = null) {
    if (this.#state === "lost") return;
    this.#state = state;
    this.emit("link", { state, cause });
  }
}
