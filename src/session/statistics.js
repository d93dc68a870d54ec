/** @returns a function that turns one link's running totals into rates since its last call. */
export function rateMeter(clock) {
  let before = null;
  return (totals) => {
    const now = { ...totals, at: clock.now() };
    // A link's first totals come a second after its first picture.
    const last = before ?? { packets: 0, bytes: 0, lost: 0, pictures: 0, at: now.at - 1000 };
    before = now;
    const gain = (name) => now[name] - last[name];
    const perSecond = (name) => (1000 * gain(name)) / Math.max(1, gain("at"));
    return {
      picturesPerSecond: perSecond("pictures"),
      bitsPerSecond: 8 * perSecond("bytes"),
      lossShare: gain("lost") / Math.max(1, gain("packets") + gain("lost")),
      delayMs: totals.delayMs,
      totals,
    };
  };
}
