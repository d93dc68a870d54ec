import { parse } from "@plist/binary.parse";
import { ByteReader, fromUtf8 } from "../../utils/bytes.js";
import { malformed } from "../../utils/errors.js";
import { inflater } from "../transport/zlib.js";
import { BLOB_KEY } from "./offer.js";
import { decodeFields } from "./protobuf.js";

const Kind = { ports: 1, answer: 2, error: 3 };
const ANOTHER_VIEWER = { type: 1, code: 1 };
const MAX_LIST_OBJECTS = 64;
const FIRST_CONTAINER_MARKER = 0xa0;
const DICTIONARY_MARKER = 0xd0;
const LONG_COUNT = 15;

const readNumber = (reader, size) => reader.bytes(size).reduce((sum, byte) => sum * 256 + byte, 0);

/**
 * The library follows references without limit and copies what it finds, so a small list could keep
 * it busy for years or fill memory. Only one short dictionary of plain values is let through.
 */
function requireFlatList(list) {
  const from = (offset) => new ByteReader(list, "property list").skip(offset);
  const trailer = new ByteReader(list.subarray(-32), "property list").skip(6);
  const [offsetBytes, referenceBytes] = [trailer.u8(), trailer.u8()];
  const count = trailer.skip(4).u32();
  const top = trailer.skip(4).u32();
  const table = from(trailer.skip(4).u32());
  if (count > MAX_LIST_OBJECTS || top >= count) throw malformed("property list");
  const offsets = Array.from({ length: count }, () => readNumber(table, offsetBytes));

  const dictionary = from(offsets[top]);
  let entries = dictionary.u8() - DICTIONARY_MARKER;
  if (entries < 0 || entries > LONG_COUNT) throw malformed("property list");
  if (entries === LONG_COUNT) entries = readNumber(dictionary, 2 ** (dictionary.u8() & 15));
  if (entries > MAX_LIST_OBJECTS) throw malformed("property list");
  for (let left = 2 * entries; left > 0; left--) {
    const index = readNumber(dictionary, referenceBytes);
    if (index >= count || from(offsets[index]).u8() >= FIRST_CONTAINER_MARKER) {
      throw malformed("property list");
    }
  }
}

function compressedBlob(part) {
  if (fromUtf8(part.subarray(0, 6)) !== "bplist") return part;
  requireFlatList(part);
  const blob = parse(Uint8Array.from(part).buffer)[BLOB_KEY];
  if (!(blob instanceof ArrayBuffer)) throw malformed("property list");
  return new Uint8Array(blob);
}

/** Any of these may be missing from a good answer. */
function parseVideoAnswer(part) {
  try {
    // A blob is a few hundred bytes, well within the inflater's first step.
    const blob = inflater([compressedBlob(part)], "answer")();
    const nested = (bytes) => (bytes instanceof Uint8Array ? decodeFields(bytes) : {});
    const video = nested(decodeFields(blob)[5]);
    return { videoSsrc: video[1], payloadType: nested(video[3])[1], strips: video[6] };
  } catch {
    throw malformed("media answer");
  }
}

/** The body of a media rectangle: the Mac's ports, its answer to our offer, or its refusal. */
export function parseMediaMessage(body) {
  const kind = body.u16();
  body.skip(6);
  if (kind === Kind.ports) {
    const ports = { audioPort: body.u16(), videoPort: body.skip(4).u16() };
    if (!ports.audioPort || !ports.videoPort) throw malformed("media ports");
    return { type: "ports", ports };
  }
  if (kind === Kind.answer) {
    const [audioLength, videoLength] = [body.u16(), body.u16()];
    const part = body.skip(6 + audioLength).bytes(videoLength);
    return { type: "answer", answer: videoLength > 0 ? parseVideoAnswer(part) : {} };
  }
  if (kind === Kind.error) {
    const [type, code] = [body.u32(), body.u32()];
    const anotherViewer = type === ANOTHER_VIEWER.type && code === ANOTHER_VIEWER.code;
    return { type: "offerRefused", anotherViewer };
  }
  return null;
}
