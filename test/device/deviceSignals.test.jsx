import { randomBytes } from "node:crypto";
import * as Clipboard from "expo-clipboard";
import { Platform } from "react-native";
import DeviceSignals from "@/modules/device-signals";
import { deviceClipboard } from "@/src/services/clipboard";
import { watchPosture } from "@/src/services/posture";

jest.mock("@/modules/device-signals", () =>
  require("@/test/support/recordingModule").recordingModule("peekClipboard", "readHinge"),
);
jest.mock("expo-clipboard", () =>
  require("@/test/support/recordingModule").recordingModule(
    "hasStringAsync",
    "getStringAsync",
    "setStringAsync",
    "hasImageAsync",
    "getImageAsync",
    "setImageAsync",
  ),
);
jest.mock("react-native-quick-base64", () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString("base64"),
  toByteArray: (text) => Buffer.from(text, "base64"),
}));

/** As expo-clipboard gives it: Android breaks the lines. */
function dataUri(bytes) {
  const text = bytes.toString("base64");
  const lines = Platform.OS === "android" ? text.replace(/.{1,76}/g, "$&\n") : text;
  return { data: `data:image/png;base64,${lines}` };
}

function hold({ text, image, refused = false }) {
  Clipboard.hasStringAsync.mockResolvedValue(text !== undefined);
  Clipboard.hasImageAsync.mockResolvedValue(image !== undefined);
  Clipboard.getStringAsync.mockResolvedValue(refused ? "" : text);
  Clipboard.getImageAsync.mockImplementation(async ({ format }) =>
    refused ? null : dataUri(image[format]),
  );
}

beforeEach(() => jest.clearAllMocks());

describe("clipboard", () => {
  test("a password manager's mark is seen without reading", async () => {
    const secret = Platform.select({
      ios: "org.nspasteboard.ConcealedType",
      android: "android.content.extra.IS_SENSITIVE",
    });
    DeviceSignals.peekClipboard
      .mockResolvedValueOnce({ changeCount: 4, marks: ["public.utf8-plain-text"] })
      .mockResolvedValueOnce({ changeCount: 5, marks: [secret] })
      .mockResolvedValueOnce(null);
    expect(await deviceClipboard.peek()).toEqual({ changeCount: 4, concealed: false });
    expect(await deviceClipboard.peek()).toEqual({ changeCount: 5, concealed: true });
    expect(await deviceClipboard.peek()).toBeNull();
    expect(Clipboard.getStringAsync).not.toHaveBeenCalled();
  });

  test("an image of many slices is read and written byte for byte", async () => {
    const png = randomBytes(1_000_001);
    hold({ image: { png } });
    const item = await deviceClipboard.read();
    expect([item.type, png.equals(item.bytes)]).toEqual(["png", true]);
    await deviceClipboard.write(item);
    expect(Clipboard.setImageAsync.mock.lastCall[0] === png.toString("base64")).toBe(true);
  });

  test("a photo too large as PNG goes as JPEG, or is too large", async () => {
    const huge = Buffer.alloc(12_000_000);
    hold({ image: { png: huge, jpeg: randomBytes(100) } });
    expect((await deviceClipboard.read()).type).toBe("jpeg");
    hold({ image: { png: huge, jpeg: huge } });
    expect(await deviceClipboard.read()).toEqual({ kind: "tooLarge" });
  });

  test("text wins over its own picture, and a picture over its own address", async () => {
    const image = { png: randomBytes(10) };
    hold({ text: "1\t2", image });
    expect(await deviceClipboard.read()).toEqual({ kind: "text", text: "1\t2" });
    hold({ text: "https://example.com/cat.png", image });
    expect((await deviceClipboard.read()).kind).toBe("image");
  });

  test("a refusal is told from an empty clipboard, and asked for once", async () => {
    hold({});
    expect(await deviceClipboard.read()).toBeNull();
    hold({ text: "a", image: {}, refused: true });
    expect(await deviceClipboard.read()).toEqual({ kind: "refused" });
    expect(Clipboard.getStringAsync).not.toHaveBeenCalled();
    hold({ text: "a", refused: true });
    expect(await deviceClipboard.read()).toEqual({ kind: "refused" });
  });
});

test("posture follows a fold across the window, also when its region comes late", async () => {
  jest.useFakeTimers();
  const heard = [];
  const hingeBecomes = (state) => DeviceSignals.readHinge.mockResolvedValue(state);
  hingeBecomes({ halfOpen: false });
  const stop = watchPosture((posture) => heard.push(posture));
  await jest.advanceTimersByTimeAsync(1000);

  hingeBecomes({ halfOpen: true, fold: { left: 400, right: 420, top: 0, bottom: 700 } });
  DeviceSignals.send("onHingeChanged");
  await jest.advanceTimersByTimeAsync(100);
  hingeBecomes({ halfOpen: true, fold: { left: 0, right: 700, top: 400, bottom: 420 } });
  await jest.advanceTimersByTimeAsync(1000);
  stop();

  expect(heard).toEqual([
    { halfOpen: false, hinge: null },
    { halfOpen: true, hinge: null },
    { halfOpen: true, hinge: { top: 400, bottom: 420 } },
  ]);
  expect(DeviceSignals.listeners.size).toBe(0);
});
