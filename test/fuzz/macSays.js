// What a Mac says over TCP, with damage at every layer.
import { serialize } from "@plist/binary.serialize";
import { BLOB_KEY } from "../../src/protocol/stream/offer.js";
import { encodeFields } from "../../src/protocol/stream/protobuf.js";
import { counted32, hex, i32, join, u16, u32, u8 } from "../../tools/practice-mac/wire/bytes.js";
import * as mac from "../../tools/practice-mac/wire/macMessages.js";
import { buildArchive, flavoursOf } from "../../tools/practice-mac/wire/pasteboard.js";

const packed = (m, bytes) => m.bytes(mac.deflateOpen(m.bytes(bytes)), 0.5);

export function answer(m) {
  const video = [
    [1, m.number(77)],
    [
      3,
      [
        [1, 100],
        [3, "FLS;"],
      ],
    ],
    [6, m.number(1)],
  ];
  const blob = packed(
    m,
    encodeFields([
      [1, 1],
      [5, video],
      [6, "Viceroy"],
    ]),
  );
  const list = { [BLOB_KEY]: Uint8Array.from(blob).buffer, mode: 7, name: "é", rate: 0.5 };
  const part = m.below(4) > 0 ? m.bytes(new Uint8Array(serialize(list)), 1.5) : blob;
  return mac.answer(Buffer.alloc(m.below(3)), part);
}

export function cursor(m) {
  const [width, height] = [1 + m.below(20), 1 + m.below(20)];
  const area = [1, 2, width, height].map((field) => m.number(field, 16));
  const planes = m.below(4) > 0 ? packed(m, Buffer.alloc(5 * width * height, "shape")) : u8();
  return join(u16(0, 1, ...area), i32(mac.ENCODING.cursor), u32(m.below(3)), counted32(planes));
}

export function clipboard(m) {
  const item = m.pick([
    { kind: "text", text: "Grüße 😀" },
    { kind: "text", text: "https://example.com" },
    { kind: "image", type: "png", bytes: u8(1, 2, 3) },
    { flavours: [{ type: "", tags: { "public.mime-type": "image/tiff" }, data: u8(4) }] },
  ]);
  const flavours = m.list(flavoursOf(item)).map((each) => ({ ...each, data: m.bytes(each.data) }));
  const archive = buildArchive(flavours);
  return join(u8(0x1f, 0, 0, 0), u32(0, m.number(archive.length)), counted32(packed(m, archive)));
}

function layout(m) {
  const size = () => ({ width: m.number(1440, 16), height: m.number(900, 16) });
  const bounds = ({ width, height }) => ({
    top: 0,
    left: m.number(0, 16),
    right: width,
    bottom: height,
  });
  const displays = m.several(3, (_, id) => ({
    id,
    scale: m.pick([1, 2, 0, NaN]),
    flags: m.number(1),
    points: bounds(size()),
    pixels: bounds(size()),
  }));
  return mac.layout({ points: size(), pixels: size(), current: m.number(0), state: 0, displays });
}

const OTHERS = [
  (m) => mac.status(m.below(20)),
  (m) => mac.ports(m.number(5900, 16), m.number(5901, 16)),
  (m) => mac.mediaError(m.number(1), m.number(1)),
  (m) => mac.keyboardState(true, m.bytes(Buffer.from("com.apple.keylayout.US"))),
  () => mac.pixels(4, 4),
  () => mac.vendorKeysyms([1, 2]),
  () => mac.device("Mac16,10"),
  () => mac.recordKeys(Buffer.alloc(16), Buffer.alloc(16), Buffer.alloc(16)),
  () => mac.dragContents(1, u8(1)),
  () => hex("01 00 0000 0001 111111111111"),
  () => hex("03 000000 00000002 6869"),
  () => hex(`15 ${"00".repeat(12)} 0300 aabbcc`),
  () => hex("1e 000000 00000007 00000001 ff"),
  () => hex("51 0002 ffff"),
  () => hex("00000001 00000000 00010001 00000000 11223344"),
  () => hex(`00000001 00000000 00000000 0000044d 0000000000000000 0001 ${"ff".repeat(28)}`),
  () => hex("0000ffff 00000000 00000000 ffffff20"),
];

export const anyMessage = (m) =>
  m.bytes(m.pick([answer, cursor, clipboard, layout, layout, layout, ...OTHERS])(m), 0.7);
