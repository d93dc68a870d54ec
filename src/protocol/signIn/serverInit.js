import { fromUtf8 } from "../../utils/bytes.js";
import { LinkError, malformed } from "../../utils/errors.js";

// Shared, with the extended ServerInit, and able to choose a login session.
const CLIENT_INIT = 0xc1;
const MAX_DETAIL_BYTES = 4096;
const Flag = { watchOnly: 0x01, chooseLoginSession: 0x04, captureRestricted: 0x08 };
const Command = { gesture: 0x17, mediaOffer: 0x1c, displayRequest: 0x1d };

/** Resolves to what the Mac says of itself, if it has High Performance mode and may be controlled. */
export async function exchangeInit(channel) {
  channel.send(Uint8Array.of(CLIENT_INIT));
  const length = (await channel.incoming.fields(24)).skip(20).u32();
  if (length > MAX_DETAIL_BYTES) throw malformed("ServerInit length");
  const details = await channel.incoming.fields(length);
  if (length < 22 || details.u16() !== 0) throw new LinkError("unsupportedMac");

  const flags = details.u32();
  const commands = details.bytes(16);
  const accepts = (type) => (commands[type >> 3] & (0x80 >> (type & 7))) !== 0;
  if (!accepts(Command.mediaOffer) || !accepts(Command.displayRequest)) {
    throw new LinkError("unsupportedMac");
  }
  if (flags & Flag.watchOnly) throw new LinkError("watchOnly");
  return {
    name: fromUtf8(details.bytes(details.remaining)),
    offersLoginChoice: (flags & Flag.chooseLoginSession) !== 0,
    captureRestricted: (flags & Flag.captureRestricted) !== 0,
    takesGestures: accepts(Command.gesture),
  };
}
