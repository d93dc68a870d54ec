import { concat, padTo, toUtf8, u16, u32 } from "../../utils/bytes.js";
import { LinkError } from "../../utils/errors.js";
import { VIEWER_NAME } from "../messages/clientMessages.js";

const Choice = { ask: 0, join: 1 };
const GRANTED = [0, 4];
const PENDING = [2, 3];

async function readOutcome(incoming) {
  try {
    return (await incoming.fields(await incoming.u16(), "login result")).skip(2).u32();
  } catch (error) {
    // Some Macs decline by hanging up.
    throw error.code === "connectionLost" ? new LinkError("declined") : error;
  }
}

/**
 * Someone else is logged in at the Mac. Joins their session if the Mac lets this account do so,
 * and otherwise asks them, calling `onAsking` as the wait begins.
 */
export async function chooseLoginSession(channel, onAsking) {
  const { incoming } = channel;
  const allowed = (await incoming.fields(await incoming.u16(), "login choice")).skip(2).u32();
  const choice = [Choice.join, Choice.ask].find((option) => allowed & (1 << option));
  if (choice === undefined) throw new LinkError("otherUserAtMac");
  channel.send(concat(u16(72), u16(1), u32(0), [choice, 0], padTo(64, toUtf8(VIEWER_NAME))));

  let asking = choice === Choice.ask;
  if (asking) onAsking();
  for (;;) {
    const outcome = await readOutcome(incoming);
    if (GRANTED.includes(outcome)) return;
    if (!PENDING.includes(outcome)) throw new LinkError("declined");
    if (!asking) onAsking();
    asking = true;
  }
}
