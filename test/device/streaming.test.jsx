import { spawn } from "node:child_process";
import { once } from "node:events";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { PermissionsAndroid, Platform } from "react-native";
import MacStream from "@/modules/mac-stream";
import Nearby from "@/modules/nearby";
import App from "@/src/app/App";
import { AUDIO_FORMAT } from "@/src/protocol/media/AudioOutput";
import useSessionStore from "@/src/store/useSessionStore";

// Only what is native is replaced. The app, its native entries and the engine are the real ones.

jest.mock("@/modules/mac-stream", () => ({
  __esModule: true,
  NativePictureView: "NativePictureView",
  default: require("@/test/support/standInDevice").standInStreamModule({
    decodesFullChroma: require("react-native").Platform.OS === "ios",
  }),
}));
jest.mock("@/modules/nearby", () =>
  require("@/test/support/recordingModule").recordingModule(
    ...["startBrowsing", "stopBrowsing", "startAdvertising", "stopAdvertising"],
  ),
);
jest.mock("@/modules/hardware-input", () => ({
  __esModule: true,
  HardwareInputView: "HardwareInputView",
  default: require("@/test/support/recordingModule").recordingModule(),
}));
jest.mock("@/modules/device-signals", () => ({
  ...require("@/test/support/recordingModule").recordingModule(),
  readHinge: async () => ({ halfOpen: false }),
  peekClipboard: async () => null,
}));
jest.mock("react-native-quick-crypto", () => require("node:crypto"));
jest.mock("react-native-quick-base64", () => ({}));
jest.mock("expo-device", () => ({ DeviceType: { PHONE: 1, TABLET: 2 }, deviceType: 2 }));
jest.mock("expo-font", () => ({ useFonts: () => [true] }));
jest.mock("expo-network", () => ({
  NetworkStateType: { WIFI: "WIFI" },
  getNetworkStateAsync: async () => ({ type: "WIFI" }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const PATIENCE = { timeout: 30_000 };
const until = (expectation) => waitFor(expectation, PATIENCE);
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));

let mac;
let macPort;
let macComplaints = "";

beforeAll(async () => {
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  mac = spawn(process.execPath, ["tools/practice-mac/cli.js", "--port", "0", "--clip", "0.2"]);
  mac.stderr.on("data", (text) => (macComplaints += text));
  const [line] = await once(mac.stdout, "data");
  macPort = Number(/:(\d+) /.exec(line)[1]);
});

afterAll(async () => {
  mac.kill();
  await once(mac, "close");
});

async function signInFromTheList() {
  await render(<App />);
  await until(() => expect(Nearby.startBrowsing).toHaveBeenCalled());
  const service = { name: "Mini", host: "localhost.", port: macPort, addresses: ["127.0.0.1"] };
  const announce = () => {
    for (const [id] of Nearby.startBrowsing.mock.calls) {
      Nearby.send("onNearbyState", { id, state: "ready" });
      Nearby.send("onNearbyFound", { id, ...service });
    }
  };
  await act(announce);
  await press(/^Mini,/);
  await fireEvent.changeText(await screen.findByLabelText("Username", {}, PATIENCE), "practice");
  await fireEvent.changeText(screen.getByLabelText("Password"), "practice");
  await press("Connect");
  await press("Continue");
}

test("from the Mac list to picture and sound, and back", async () => {
  const { opened } = MacStream;
  await signInFromTheList();
  await until(() => expect(useSessionStore.getState().state).toBe("streaming"));

  const view = await screen.findByLabelText("Mac screen", {}, PATIENCE);
  expect(view.type).toBe("NativePictureView");
  expect(view.props.sink.inner).toBe(opened.video.at(-1));
  expect(opened.video.at(-1).pictures[0].isKey).toBe(true);
  expect(MacStream.lastVideoHasFullChroma()).toBe(Platform.OS === "ios");

  const { placement } = view.props;
  await until(() => expect(placement.setCursorFrame.mock.lastCall[2]).toBeGreaterThan(0));
  const [cursorWidth, cursorHeight, rgba] = placement.setCursorImage.mock.lastCall;
  expect(rgba).toHaveLength(4 * cursorWidth * cursorHeight);
  const { remoteWidth, remoteHeight } = useSessionStore.getState();
  const [, , width, height] = placement.setPictureFrame.mock.lastCall;
  expect(width / height).toBeCloseTo(remoteWidth / remoteHeight);

  await until(() => expect(opened.audio.at(-1).packets).toBeGreaterThan(0));
  const setup = Platform.OS === "ios" ? AUDIO_FORMAT.cookie : AUDIO_FORMAT.config;
  expect(opened.audio.at(-1).config.config).toEqual(setup);
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ allowsRecording: false });
  await press("Mute");
  expect(opened.audio.at(-1).muted).toBe(true);
  expect(MacStream.setLinkActive.mock.calls).toEqual([[true]]);

  await act(() => useSessionStore.getState().disconnect());
  await screen.findByRole("button", { name: /^Mini,/ }, PATIENCE);
  expect(MacStream.setLinkActive.mock.calls).toEqual([[true], [false]]);
  expect([...opened.video, ...opened.audio].every((sink) => sink.closed)).toBe(true);
  expect(macComplaints).toBe("");
});
