// Code that runs for every packet copies what it needs from here into constants of its own,
// because Metro turns each use of an imported name into a call.

/** Ring positions count modulo 2**30, so that they stay small integers on every engine. */
export const POSITION_MASK = 2 ** 30 - 1;

/** How far a packet may lag the newest, and so also the most packets that a picture may have. */
export const WINDOW = 4096;

// A job is [slot, payloadOffset, rollover, result, iv0, iv1, iv2, iv3].
export const JOB_WORDS = 8;
// A gather entry is [ringOffset, length, unitLength].
export const GATHER_WORDS = 3;

/**
 * The ring as 32-bit words. On Hermes a read costs the same at any width, so headers are read a
 * word at a time. Every platform that we run on is little-endian.
 */
export const wordsOf = ({ ring }) => new Int32Array(ring.buffer, ring.byteOffset, ring.length >> 2);

export const slotSizeOf = (flow) => flow.ring.length / flow.lengths.length;

export const swapBytes = (word) =>
  (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24);

// Bits of an RTP header's first word, as it lies in memory.
export const PADDING_BIT = 0x20;
export const EXTENSION_BIT = 0x10;
export const MARKER_BIT = 0x8000;

export const sequenceOf = (header) => ((header >> 8) & 0xff00) | (header >>> 24);
