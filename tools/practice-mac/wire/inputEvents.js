import { expectLength, Mistake } from "./viewerMessages.js";

const KEYBOARDS = { 40: "ansi", 41: "iso", 42: "jis" };
const PHASES = { 0: "none", 1: "began", 2: "changed", 4: "ended", 8: "cancelled", 128: "mayBegin" };
const MOMENTUM = ["none", "began", "changed", "ended"];
const POINTS_PER_LINE = 10;

const position = (bytes, at) => ({ x: bytes.readUInt16BE(at), y: bytes.readUInt16BE(at + 2) });

export const parsePlainKey = (bytes) => ({
  kind: "key",
  down: bytes[1] !== 0,
  keysym: bytes.readUInt32BE(4),
});

export const parsePlainPointer = (bytes) => ({
  kind: "pointer",
  buttons: bytes[1],
  ...position(bytes, 2),
  clicks: 0,
  microseconds: 0,
});

/** A decrypted block and its flag byte; null if it is noise, as under a wrong key. */
export function parseEventBlock(flag, block) {
  if (block[0] === 0xff && block[10] === 0) {
    const byKeyCode = (flag & 3) === 3;
    return {
      kind: "key",
      down: block[1] !== 0,
      keysym: block.readUInt32BE(2),
      keyCode: byKeyCode ? block.readUInt16BE(14) : undefined,
      keyboard: KEYBOARDS[block.readUInt16BE(12)],
    };
  }
  if (block[0] !== 0 || block[10] !== 0xff) return null;
  return {
    kind: "pointer",
    buttons: block[11],
    ...position(block, 12),
    clicks: flag & 1 ? (flag >> 1) & 7 : 0,
    microseconds: block.readUInt32BE(6),
  };
}

function parseScroll(bytes) {
  const continuous = (bytes.readUInt32BE(50) & 2) !== 0;
  // Applications scroll by points for a trackpad, and by lines for a wheel.
  const distance = (axis) =>
    continuous
      ? bytes.readInt32BE(26 + 4 * axis)
      : (bytes.readInt32BE(14 + 4 * axis) / 65536) * POINTS_PER_LINE;
  return {
    dx: distance(0),
    dy: distance(1),
    phase: PHASES[bytes.readUInt32BE(38)],
    momentum: MOMENTUM[bytes.readUInt32BE(42)],
    wheel: !continuous,
    ...position(bytes, 54),
  };
}

const parseTransform = (bytes) => ({
  change: bytes.readDoubleBE(8),
  ...position(bytes, 16),
  phase: PHASES[bytes.readUInt32BE(24)],
});

const GESTURES = {
  1: { kind: "gestureBegin", version: 1, size: 16 },
  2: { kind: "gestureEnd", version: 1, size: 16 },
  3: { kind: "magnify", version: 2, size: 36, parse: parseTransform },
  5: { kind: "rotate", version: 2, size: 36, parse: parseTransform },
  8: { kind: "gestureScroll", version: 1, size: 36 },
  10: { kind: "stayAwake", version: 1, size: 8 },
  11: { kind: "scroll", version: 1, size: 58, parse: parseScroll },
};

export function parseGesture(bytes) {
  const [version, number] = [bytes.readUInt16BE(4), bytes.readUInt16BE(6)];
  const gesture = GESTURES[number];
  if (gesture?.version !== version) {
    throw new Mistake("unknownMessage", `gesture ${number} in version ${version}`);
  }
  expectLength(bytes, gesture.size, `The ${gesture.kind} event`);
  return { kind: gesture.kind, ...gesture.parse?.(bytes) };
}
