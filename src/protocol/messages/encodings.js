export const Encoding = {
  raw: 0,
  zlib: 6,
  zrle: 16,
  desktopSize: -223,
  lastRectangle: -224,
  media: 1010,
  cursorPosition: 1100,
  oldDisplayList: 1101,
  keys: 1103,
  cursor: 1104,
  layout: 1105,
  extraKeysyms: 1107,
  keyboard: 1109,
  device: 1110,
};

/** The Mac sends layouts only if the old display list is asked for too. */
export const CONTROL_ENCODINGS = [
  Encoding.zrle,
  Encoding.cursor,
  Encoding.cursorPosition,
  Encoding.desktopSize,
  Encoding.oldDisplayList,
  Encoding.layout,
  Encoding.extraKeysyms,
  Encoding.keyboard,
  Encoding.device,
];

/** With the media stream first, the Mac sends no pixels over TCP. */
export const MEDIA_ENCODINGS = [Encoding.media, ...CONTROL_ENCODINGS];
