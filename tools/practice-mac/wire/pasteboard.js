import { constants, inflateSync } from "node:zlib";
import { counted32, join, Reader, u32 } from "./bytes.js";
import { expectLength } from "./viewerMessages.js";

const UTF8 = "public.utf8-plain-text";
const IMAGE = /^public\.(png|jpeg|tiff|heic)$/;

/** The flavours of a clipboard message: `[{ type, data }]`. */
export function parseClipboard(message) {
  const rawSize = message.readUInt32BE(8);
  const archive = inflateSync(message.subarray(16), {
    finishFlush: constants.Z_SYNC_FLUSH,
    maxOutputLength: rawSize + 1,
  });
  expectLength(archive, rawSize, "The clipboard archive");
  const reader = new Reader(archive);
  const flavours = [];
  while (reader.remaining > 0) {
    for (let left = reader.uint(4); left > 0; left--) {
      const type = reader.counted(4).toString();
      reader.take(4);
      for (let tagFields = 2 * reader.uint(4); tagFields > 0; tagFields--) reader.counted(4);
      flavours.push({ type, data: reader.counted(4) });
    }
  }
  return flavours;
}

export function buildArchive(flavours) {
  if (flavours.length === 0) return Buffer.alloc(0);
  const fields = flavours.map(({ type, tags = {}, data }) => {
    const texts = Object.entries(tags).flat();
    const tagFields = texts.map((text) => counted32(text));
    return join(counted32(type), u32(0, texts.length / 2), ...tagFields, counted32(data));
  });
  return join(u32(flavours.length), ...fields);
}

/** The flavours that a Mac offers for a clipboard item. Text comes in three. */
export function flavoursOf(item) {
  if (!item) return [];
  if (item.flavours) return item.flavours;
  if (item.kind === "image") return [{ type: `public.${item.type}`, data: item.bytes }];
  return [
    {
      type: UTF8,
      tags: {
        "com.apple.ostype": "utf8",
        "com.apple.nspboard-type": "NSStringPboardType",
        "public.mime-type": "text/plain;charset=utf-8",
      },
      data: Buffer.from(item.text),
    },
    {
      type: "com.apple.traditional-mac-plain-text",
      tags: { "com.apple.ostype": "TEXT" },
      data: Buffer.from(item.text.replace(/[^\0-\x7f]/gu, "?")),
    },
    {
      type: "public.utf16-plain-text",
      tags: { "com.apple.ostype": "utxt", "public.mime-type": "text/plain;charset=utf-16" },
      data: Buffer.from(item.text, "utf16le").swap16(),
    },
  ];
}

export function itemOf(flavours) {
  const text = flavours.find(({ type }) => type === UTF8);
  if (text) return { kind: "text", text: text.data.toString() };
  const image = flavours.find(({ type }) => IMAGE.test(type));
  if (!image) return flavours.length > 0 ? { flavours } : null;
  return { kind: "image", type: image.type.match(IMAGE)[1], bytes: new Uint8Array(image.data) };
}
