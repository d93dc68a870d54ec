import { Timer } from "../utils/clock.js";
import { LinkError } from "../utils/errors.js";
import { isIPv4, isOnSubnet } from "../utils/subnets.js";

// An address that does not answer holds up the next one only this long.
const STAGGER_MS = 250;
const MAX_ADDRESSES = 16;
const PROBE_MS = 2000;

async function localAddresses(port, hosts) {
  const [subnets, ...resolved] = await Promise.all([
    port.subnets(),
    ...hosts.map((host) => port.resolve(host)),
  ]);
  const addresses = [...new Set(resolved.flat())];
  if (addresses.length === 0) throw new LinkError("unknownHost");
  const local = addresses.filter((address) => isOnSubnet(address, subnets));
  if (local.length === 0) throw new LinkError("notLocal");
  return local.sort((a, b) => isIPv4(b) - isIPv4(a)).slice(0, MAX_ADDRESSES);
}

/**
 * Opens TCP to whichever of a host's local addresses answers first, and never to one beyond the
 * local network. `onOpen` gets the socket before any of its data can be missed.
 *
 * @returns a function that gives up, and answers with the failure that best explains why.
 */
export function dial({ port, clock }, host, portNumber, { onOpen, onFailure }) {
  const stagger = new Timer(clock);
  const trying = new Set();
  let waiting = [];
  let refused = false;
  let over = false;

  const giveUp = () => {
    over = true;
    stagger.stop();
    for (const socket of trying) socket.close();
    trying.clear();
    return new LinkError(refused ? "sharingOff" : "unreachable");
  };

  const tryNext = () => {
    if (waiting.length === 0) {
      if (trying.size === 0) onFailure(giveUp());
      return;
    }
    const socket = port.connect(waiting.shift(), portNumber);
    trying.add(socket);
    stagger.start(STAGGER_MS, tryNext);
    socket.on("closed", ({ reason }) => {
      if (!trying.delete(socket)) return;
      refused ||= reason === "refused";
      tryNext();
    });
    socket.on("open", () => {
      trying.delete(socket);
      refused = false;
      giveUp();
      onOpen(socket);
    });
  };

  localAddresses(port, [host].flat())
    .then((addresses) => {
      waiting = addresses;
      if (!over) tryNext();
    })
    .catch((error) => over || onFailure(error));
  return giveUp;
}

/** Whether something on the local network accepts TCP there. Nothing is sent. */
export function probeMac(platform, host, portNumber) {
  return new Promise((resolve) => {
    const limit = new Timer(platform.clock);
    const finish = (socket) => {
      limit.stop();
      giveUp();
      socket?.close();
      resolve(Boolean(socket));
    };
    const giveUp = dial(platform, host, portNumber, { onOpen: finish, onFailure: () => finish() });
    limit.start(PROBE_MS, finish);
  });
}
