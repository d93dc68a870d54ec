import * as Clipboard from "expo-clipboard";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import DeviceSignals from "@/modules/device-signals";
import { MAX_CLIPBOARD_BYTES } from "@/src/protocol/linkInterface";
import { fromDataUri, toBase64 } from "./base64";
import { isMainlyText } from "@/src/utils/chooseFlavour";

/** What password managers put beside a secret: a pasteboard type on iOS, an extra on Android. */
const CONCEALED_MARKS = [
  "org.nspasteboard.ConcealedType",
  "com.agilebits.onepassword",
  "android.content.extra.IS_SENSITIVE",
];

// expo-clipboard answers a refused paste prompt as it does an empty clipboard.
const REFUSED = { kind: "refused" };

/** The system decodes every image, so a small photo can come out as a huge PNG; JPEG undoes that. */
async function readImage() {
  for (const type of ["png", "jpeg"]) {
    const image = await Clipboard.getImageAsync({ format: type, jpegQuality: 0.9 });
    if (!image) return REFUSED;
    if (image.data.length > MAX_CLIPBOARD_BYTES * 1.5) continue;
    const bytes = await fromDataUri(image.data);
    if (bytes.length <= MAX_CLIPBOARD_BYTES) return { kind: "image", type, bytes };
  }
  return { kind: "tooLarge" };
}

export const deviceClipboard = {
  async peek() {
    const state = await DeviceSignals.peekClipboard();
    if (!state) return null;
    const concealed = state.marks.some((mark) => CONCEALED_MARKS.includes(mark));
    return { changeCount: state.changeCount, concealed };
  },

  async read() {
    const image = (await Clipboard.hasImageAsync()) ? await readImage() : null;
    if (image === REFUSED || !(await Clipboard.hasStringAsync())) return image;
    const text = await Clipboard.getStringAsync();
    if (image && !isMainlyText(text)) return image;
    return text === "" ? REFUSED : { kind: "text", text };
  },

  async write(item) {
    // Universal Clipboard would carry the text straight back to the Mac.
    if (item.kind === "text")
      return Clipboard.setStringAsync(item.text, { ios: { localOnly: true } });
    await Clipboard.setImageAsync(await toBase64(item.bytes));
    return true;
  },

  digest: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
