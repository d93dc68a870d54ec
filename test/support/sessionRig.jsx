// The real session store, Session and Input, on a canned link and a device that tests can steer.
// Import this before anything from the app.
import { act } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";
import { createMacLink } from "@/src/services/macLink";
import { watchPosture } from "@/src/services/posture";
import { deleteAllCredentials } from "@/src/services/storage";
import useMacStore from "@/src/store/useMacStore";
import useSessionStore from "@/src/store/useSessionStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import useToastStore from "@/src/store/useToastStore";
import { Emitter } from "@/src/utils/Emitter";
import { readMac } from "@/src/utils/macRecord";
import { FakeMacLink } from "./FakeMacLink";

jest.mock("@/src/services/macLink", () => ({
  createMacLink: jest.fn(),
  probeDecoders: async () => ({ hevc444: { maxWidth: 8192, maxHeight: 8192 } }),
  defaultPresetId: async () => "retina",
}));
jest.mock("@/src/services/companion", () => require("./loopbackCompanion").loopbackChannel());
jest.mock("@/src/services/posture", () => ({ watchPosture: jest.fn() }));
jest.mock("@/src/services/clipboard", () => ({ deviceClipboard: { peek: async () => null } }));
jest.mock("@/src/services/storage/secrets", () => {
  const kept = new Map();
  return {
    secrets: {
      get: async (key) => kept.get(key) ?? null,
      set: async (key, text) => void kept.set(key, text),
      remove: async (key) => void kept.delete(key),
    },
  };
});
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

export const MAC = readMac({ name: "Studio", host: "10.0.0.5", displayMode: "virtual" }, "mac-1");
export const ACCOUNT = { username: "sam", password: "right" };

export const session = () => useSessionStore.getState();
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const device = new Emitter();

/** `links` holds every link made so far; `script` is what the next one is told to do. */
export const rig = {
  links: [],
  script: {},
  get link() {
    return this.links.at(-1);
  },
  async connect(request) {
    await act(() => session().connect({ mac: MAC, credentials: ACCOUNT, ...request }));
    await pass(0);
  },
  resize: (width, height) =>
    act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } })),
  fold: (posture) => act(() => void device.emit("posture", posture)),
  setAppState(state) {
    AppState.currentState = state;
    return act(() => void device.emit("appState", state));
  },
  deviceListeners: () => device.listenerCount("posture") + device.listenerCount("appState"),
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(rig, { links: [], script: { password: ACCOUNT.password } });
  createMacLink.mockImplementation(() => {
    rig.links.push(new FakeMacLink(rig.script));
    return rig.link;
  });
  watchPosture.mockImplementation((listener) => device.on("posture", listener));
  AppState.addEventListener.mockImplementation((_, listener) => ({
    remove: device.on("appState", listener),
  }));
  for (const store of [useMacStore, useSettingsStore, useToastStore]) {
    store.setState(store.getInitialState());
  }
  await deleteAllCredentials();
  await rig.setAppState("active");
  await rig.resize(1180, 820);
});

afterEach(() => act(() => session().disconnect()));
