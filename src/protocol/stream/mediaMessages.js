import { fromUtf8 } from "../../utils/bytes.js";
import { malformed } from "../../utils/errors.js";
import { inflater } from "../transport/zlib.js";
import { BLOB_KEY } from "./offer.js";
import { parseFlatList } from "./propertyList.js";
import { decodeFields } from "./protobuf.js";

const Kind = { ports: 1, answer: 2, error: 3 };
const ANOTHER_VIEWER = { type: 1, code: 1 };

function compressedBlob(part) {
  if (fromUtf8(part.subarray(0, 6)) !== "bplist") return part;
  const blob = parseFlatList(part)[BLOB_KEY];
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
