import { isMainlyText } from "@/src/utils/chooseFlavour";

// Browsers without this event (Firefox, Safari) also allow a read only during a key press. There,
// any return to the page may bring a new item, and each one waits for Command-V.
const reportsChanges = "onclipboardchange" in navigator.clipboard;

let changeCount = 0;
const countChange = () => void (changeCount += 1);
if (reportsChanges) navigator.clipboard.addEventListener("clipboardchange", countChange);
else window.addEventListener("focus", countChange);

const unlessRefused = (promise, refusal) =>
  promise.catch((error) => {
    if (error.name === "NotAllowedError") return refusal;
    throw error;
  });

async function readItem() {
  const [entry] = await navigator.clipboard.read();
  const flavour = (type) => (entry?.types.includes(type) ? entry.getType(type) : null);
  const text = (await (await flavour("text/plain"))?.text()) ?? "";
  const image = isMainlyText(text) ? null : await flavour("image/png");
  if (image)
    return { kind: "image", type: "png", bytes: new Uint8Array(await image.arrayBuffer()) };
  return text === "" ? null : { kind: "text", text };
}

/** PNG is the only image type that a page may put on the clipboard. */
async function toPng({ type, bytes }) {
  const blob = new Blob([bytes], { type: `image/${type}` });
  if (type === "png") return blob;
  const bitmap = await createImageBitmap(blob);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer").transferFromImageBitmap(bitmap);
  return canvas.convertToBlob();
}

async function writeItem(item) {
  if (item.kind === "text") await navigator.clipboard.writeText(item.text);
  else await navigator.clipboard.write([new ClipboardItem({ "image/png": await toPng(item) })]);
  return true;
}

export const deviceClipboard = {
  peek: async () => (document.hasFocus() ? { changeCount, concealed: !reportsChanges } : null),
  read: () => unlessRefused(readItem(), { kind: "refused" }),
  write: (item) => unlessRefused(writeItem(item), false),
  digest: (bytes) => crypto.subtle.digest("SHA-256", bytes),
};
