import { concat, fromUtf8, toUtf8, totalLength, u32, utf8Slices } from "../../utils/bytes.js";
import { isMainlyText } from "../../utils/chooseFlavour.js";
import { malformed } from "../../utils/errors.js";
import { MAX_CLIPBOARD_BYTES } from "../linkInterface.js";

const TEXT_STEP = 128 * 1024;
const MAX_LABEL_BYTES = 1024;

const image = (type) => ({ name: `public.${type}`, mime: `image/${type}`, type });
/** Best first within each kind. */
const FLAVOURS = [
  { name: "public.utf8-plain-text", mime: "text/plain;charset=utf-8", encoding: "utf-8" },
  { name: "public.utf16-plain-text", mime: "text/plain;charset=utf-16", encoding: "utf-16be" },
  ...["png", "jpeg", "heic", "tiff"].map(image),
];

async function encodeText(text, pace) {
  const parts = [];
  for (const part of utf8Slices(text, TEXT_STEP)) {
    parts.push(part);
    await pace();
  }
  return parts;
}

async function decodeText(bytes, encoding, pace) {
  const hasLittleEndianMark = encoding !== "utf-8" && bytes[0] === 0xff && bytes[1] === 0xfe;
  const decoder = new TextDecoder(hasLittleEndianMark ? "utf-16le" : encoding);
  const parts = [];
  for (let at = 0; at < bytes.length; at += TEXT_STEP) {
    parts.push(decoder.decode(bytes.subarray(at, at + TEXT_STEP), { stream: true }));
    await pace();
  }
  // One copy, which cannot be sliced. Appending would have Hermes make several.
  return [...parts, decoder.decode()].join("");
}

/** One item with one flavour, as parts that are never joined. */
export async function writeArchive(item, pace) {
  const isText = item.kind === "text";
  const name = toUtf8(isText ? FLAVOURS[0].name : image(item.type).name);
  const data = isText ? await encodeText(item.text, pace) : [item.bytes];
  return [concat(u32(1), u32(name.length), name, u32(0), u32(0), u32(totalLength(data))), ...data];
}

/**
 * Resolves to the best flavour in an archive of `size` bytes, `{ kind: "tooLarge" }` if all the
 * usable ones are over the limit, or null. The others are skipped as they stream past.
 */
export async function readArchive(stream, size, pace) {
  const readLength = async () => {
    const length = await stream.u32();
    if (stream.position + length > size) throw malformed("clipboard");
    await pace();
    return length;
  };
  const readLabel = async () => {
    const length = await readLength();
    return length > MAX_LABEL_BYTES ? stream.skip(length) : fromUtf8(await stream.read(length));
  };
  const readFlavour = async () => {
    const name = await readLabel();
    let mime;
    await stream.skip(4);
    for (let tags = await readLength(); tags > 0; tags--) {
      const [tag, value] = [await readLabel(), await readLabel()];
      if (tag === "public.mime-type") mime = value;
    }
    return FLAVOURS.find((known) => (name === "" ? known.mime === mime : known.name === name));
  };

  const best = {};
  let sawOversized = false;
  while (stream.position < size) {
    for (let flavours = await readLength(); flavours > 0; flavours--) {
      const flavour = await readFlavour();
      const length = await readLength();
      const kind = flavour?.encoding ? "text" : "image";
      const rank = FLAVOURS.indexOf(flavour);
      const isBetter = flavour && rank < (best[kind]?.rank ?? Infinity);
      sawOversized ||= Boolean(flavour) && length > MAX_CLIPBOARD_BYTES;
      // A flavour with no data is only a promise.
      if (isBetter && length > 0 && length <= MAX_CLIPBOARD_BYTES) {
        best[kind] = { ...flavour, rank, bytes: await stream.read(length) };
      } else {
        await stream.skip(length);
      }
    }
  }

  const text = best.text && (await decodeText(best.text.bytes, best.text.encoding, pace));
  if (text && (!best.image || isMainlyText(text))) return { kind: "text", text };
  if (best.image) return { kind: "image", type: best.image.type, bytes: best.image.bytes };
  return sawOversized ? { kind: "tooLarge" } : null;
}
