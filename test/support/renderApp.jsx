import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "@/src/app/App";
import useMacStore from "@/src/store/useMacStore";
import useSessionStore from "@/src/store/useSessionStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import useShortcutStore from "@/src/store/useShortcutStore";
import useToastStore from "@/src/store/useToastStore";
import { Emitter } from "@/src/utils/Emitter";
import { FakeMacLink } from "./FakeMacLink";

// The whole app on virtual time, with a fake network around it. Import this before any app code.

const mockWorld = {};

/**
 * The fakes, which a test may change as it goes: `script` is given to each new `FakeMacLink`,
 * `links` are those made so far, `access` answers the permission prompt, `answering` lists the
 * hosts that a probe reaches, and `secrets` is the secure storage.
 */
export const world = mockWorld;

jest.mock("@/src/services/macLink", () => ({
  createMacLink: () => mockWorld.createLink(),
  probeDecoders: async () => ({ hevc444: { maxWidth: 8192, maxHeight: 8192 } }),
  probeMac: async (host) => mockWorld.answering.includes(host),
  defaultPresetId: async () => "retina",
}));
jest.mock("@/src/services/discovery", () => ({
  createDiscovery: () => mockWorld.discovery,
  ensureLocalNetworkAccess: async () => mockWorld.access,
  watchLocalNetwork: (listener) => mockWorld.discovery.on("network", listener),
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockWorld.secrets.get(key) ?? null,
  setItemAsync: async (key, text) => void mockWorld.secrets.set(key, text),
  deleteItemAsync: async (key) => void mockWorld.secrets.delete(key),
}));
jest.mock("@/src/services/companion", () => require("./loopbackCompanion").loopbackChannel());
jest.mock("@/src/components/features/input/HardwareInput", () => require("react-native").View);
jest.mock("@/src/services/posture", () => ({ watchPosture: () => () => {} }));
jest.mock("@/src/services/clipboard", () => ({}));
jest.mock("@/src/session/ClipboardSync", () => ({
  ClipboardSync: class extends require("@/src/utils/Emitter").Emitter {
    setEnabled() {}
    dispose() {}
  },
}));
jest.mock("@/src/app/SessionScreen", () => {
  const { Text } = require("react-native");
  return function SessionScreen() {
    return <Text>In session</Text>;
  };
});
jest.mock("expo-device", () => ({ DeviceType: { PHONE: 1 }, deviceType: 1 }));
jest.mock("expo-font", () => ({ useFonts: () => [true] }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  Object.assign(world, { script: {}, links: [], access: true, answering: [], secrets: new Map() });
  world.createLink = () => {
    world.links.push(new FakeMacLink(world.script));
    return world.links.at(-1);
  };
});

afterEach(() => endSession());

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Long enough for storage, a batch of announcements and a screen's transition. */
export const settle = () => pass(700);

export async function endSession() {
  await act(() => useSessionStore.getState().disconnect());
  await settle();
}

/** Starts the app as after a restart, on a network that announces `services`. */
export async function startApp({ services = [] } = {}) {
  for (const store of [useMacStore, useSettingsStore, useShortcutStore, useToastStore]) {
    store.setState(store.getInitialState());
  }
  const discovery = Object.assign(new Emitter(), {
    start: () => services.forEach((service) => discovery.emit("found", service)),
    stop() {},
  });
  world.discovery = discovery;
  await render(<App />);
  await settle();
}

export async function restartApp(options) {
  await screen.unmount();
  await startApp(options);
}

export async function announce(event, payload) {
  await act(() => world.discovery.emit(event, payload));
  await settle();
}

/** Stores a Mac, and perhaps its account, as an earlier run would have. */
export async function storeMac(mac, account) {
  const record = { displayMode: "virtual", rememberCredentials: Boolean(account), ...mac };
  await AsyncStorage.multiSet([
    ["installed", "true"],
    [`v1/mac/${mac.id}`, JSON.stringify(record)],
  ]);
  if (!account) return;
  world.secrets.set(`credential.${mac.id}`, JSON.stringify(account));
  world.secrets.set("credential-index", JSON.stringify([mac.id]));
}

export async function storedMacs() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("v1/mac/"));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
}

export async function press(name, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** What the latest link was asked to connect with. */
export function lastConnect() {
  const [host, port, credentials, options] = world.links.at(-1).callsTo("connect")[0];
  return { host, port, credentials, ...options };
}
