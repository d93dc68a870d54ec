import { toUtf8 } from "../../utils/bytes.js";
import { LinkError } from "../../utils/errors.js";

const VERSION = toUtf8("RFB 003.889\n");

/** Exchanges version lines, and resolves to the security types that the Mac lists. */
export async function greet(channel) {
  for (const expected of VERSION) {
    if ((await channel.incoming.u8()) !== expected) throw new LinkError("notAMac");
  }
  channel.send(VERSION);
  const count = await channel.incoming.u8();
  if (count === 0) throw new LinkError("turnedAway");
  return [...(await channel.incoming.read(count))];
}
