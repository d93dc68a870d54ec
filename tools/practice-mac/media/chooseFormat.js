const CURSOR_LEFT_OUT = 4;
const MAX_STRIPS = 4;

export const stripHeight = (height) => 16 * Math.ceil(height / 64);

/** What the Mac sends for an offer, or null if it refuses. */
export function chooseFormat(mac, offer) {
  const { flags, video } = offer;
  const { refuseHevc, forceStrips } = mac.faults;
  const codec = video.codecs.find((name) => name !== "hevc" || !refuseHevc);
  if (!codec || mac.faultApplies("refuseOffer", offer)) return null;
  if (flags >>> 24 !== 0) mac.violate("littleEndianFlags");

  const { width, height } = mac.displays.size;
  const isHevc = codec === "hevc";
  const strips = isHevc && (forceStrips || video.strips >= MAX_STRIPS) ? MAX_STRIPS : 1;
  const tooShort = (strips - 1) * stripHeight(height) > height;
  if (tooShort && !forceStrips) mac.violate("stripsTooShort", `${height} rows`);
  return {
    codec,
    chroma: isHevc && (video.accepts444 || mac.faultApplies("ignore420", offer)) ? "444" : "420",
    width,
    height,
    strips,
    drawsCursor: (flags & CURSOR_LEFT_OUT) === 0,
    hasPictures: !tooShort && width % 2 === 0 && height % 2 === 0,
  };
}
