import { readArchive, writeArchive } from "../../src/protocol/clipboard/archive.js";
import { checkFromPhone, messagesForTablet } from "../../src/protocol/companion/messages.js";
import { createOffer } from "../../src/protocol/stream/offer.js";
import { inflatingStream, storeInZlib } from "../../src/protocol/transport/zlib.js";
import { parseAddress } from "../../src/utils/address.js";
import { concat, toHex, totalLength } from "../../src/utils/bytes.js";
import { isOnSubnet } from "../../src/utils/subnets.js";

const noPause = async () => {};

function offer() {
  let next = 0;
  const randomBytes = (length) => new Uint8Array(length).map(() => 37 * next++);
  const format = { codec: "hevc", mode: 9, pixelFormats: 3 };
  return toHex(createOffer({ randomBytes }, format, 1_800_000_000_500).message);
}

async function imageThereAndBack() {
  const bytes = new Uint8Array(70_000).map((_, at) => at % 251);
  const archive = await writeArchive({ kind: "image", type: "png", bytes }, noPause);
  const packed = await storeInZlib(archive, noPause);
  const stream = inflatingStream(packed, "clipboard", noPause);
  const item = await readArchive(stream, totalLength(archive), noPause);
  return { packed: toHex(concat(...packed)), isWhole: toHex(item.bytes) === toHex(bytes) };
}

/** Everything in the engine that leans on a library, with results that are plain JSON. */
export default async function run({ typed, addresses, subnets }) {
  return {
    offer: offer(),
    image: await imageThereAndBack(),
    typed: typed.map(parseAddress),
    local: addresses.map((address) => isOnSubnet(address, subnets)),
    pieces: messagesForTablet({ type: "text", t: 1, text: "é😀\r\n".repeat(12) }).map(
      checkFromPhone,
    ),
  };
}
