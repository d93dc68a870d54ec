import { readH264Sps, readHevcSps } from "./sps.js";

/**
 * All that differs between RFC 7798 and RFC 6184, as the Mac uses them. A unit's type is
 * `(firstByte >> typeShift) & typeMask`, and `parameterTypes` is in the order that they are sent.
 */
export const CODECS = {
  hevc: {
    name: "hevc",
    payloadTypes: [100],
    headerBytes: 2,
    typeShift: 1,
    typeMask: 63,
    aggregateType: 48,
    fragmentType: 49,
    sampleEntryByte: null,
    parameterTypes: [32, 33, 34],
    spsType: 33,
    isSlice: (type) => type < 32,
    isKeySlice: (type) => type >= 16 && type <= 21,
    readSps: readHevcSps,
  },
  h264: {
    name: "h264",
    payloadTypes: [123, 126],
    headerBytes: 1,
    typeShift: 0,
    typeMask: 31,
    aggregateType: 24,
    fragmentType: 28,
    // The Mac sends its parameter sets inside an MP4 sample entry, in a packet that starts thus.
    sampleEntryByte: 0x92,
    parameterTypes: [7, 8],
    spsType: 7,
    isSlice: (type) => type >= 1 && type <= 5,
    isKeySlice: (type) => type === 5,
    readSps: readH264Sps,
  },
};

export const unitType = (codec, firstByte) => (firstByte >> codec.typeShift) & codec.typeMask;
