import assert from "node:assert/strict";
import { coreSuite } from "./coreSuite.js";

/** VideoToolbox takes a length before each unit, where the decoder here takes a start code. */
function toAnnexB(bytes) {
  let at = 0;
  while (at < bytes.length) {
    const length = bytes.readUInt32BE(at);
    bytes.writeUInt32BE(1, at);
    at += 4 + length;
  }
  assert.equal(at, bytes.length);
  return bytes;
}

await coreSuite("swift", toAnnexB);
