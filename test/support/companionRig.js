import { Line } from "../../src/protocol/companion/Line.js";
import { proveToTablet } from "../../src/protocol/companion/pairing.js";
import { FakeClock } from "./fakeClock.js";
import { loopbackChannel } from "./loopbackCompanion.js";

/** Gives `end` the fields `link`, `links` and `messages`, which follow its events. */
function observed(end) {
  Object.assign(end, { link: null, links: [], messages: [] });
  end.on("link", (link) => end.links.push((end.link = link)));
  end.on("message", (message) => end.messages.push(message));
  return end;
}

/** A listening tablet on virtual time, and ways to approach it. */
export async function companionRig() {
  const clock = new FakeClock();
  const channel = loopbackChannel(clock);
  const tablet = observed(channel.openTabletEnd());
  await tablet.listen("Tablet");
  const [{ port: portNumber }] = channel.announced;
  const settle = () => clock.run(20);

  async function approach(address = "127.0.0.1") {
    const phone = observed(channel.openPhoneEnd());
    phone.connect([address], portNumber, "Phone");
    await settle();
    return phone;
  }

  async function pair(guess = (code) => code) {
    const phone = await approach();
    phone.submitCode(guess(tablet.link.code));
    await settle();
    return phone;
  }

  /** A connection that follows no rules. `isClosed` says whether the tablet has hung up. */
  async function rawLine() {
    const socket = channel.port.connect("127.0.0.1", portNumber);
    const raw = { socket, line: new Line(socket, { port: channel.port, clock }), isClosed: false };
    socket.on("closed", () => (raw.isClosed = true));
    await settle();
    return raw;
  }

  async function pairedRawLine() {
    const raw = await rawLine();
    const askForCode = async () => tablet.link.code;
    proveToTablet(raw.line, { port: channel.port, clock }, { name: "Raw", askForCode });
    await settle();
    return raw;
  }

  return { ...channel, clock, tablet, settle, approach, pair, rawLine, pairedRawLine };
}
