import { getNetworkStateAsync } from "expo-network";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import Nearby from "@/modules/nearby";
import {
  advertise,
  createDiscovery,
  ensureLocalNetworkAccess,
  hasLocalNetwork,
  watchLocalNetwork,
} from "@/src/services/discovery";
import { port } from "@/src/services/port";
import { recordingModule } from "@/test/support/recordingModule";

jest.mock("@/modules/nearby", () =>
  require("@/test/support/recordingModule").recordingModule(
    "startBrowsing",
    "stopBrowsing",
    "startAdvertising",
    "stopAdvertising",
  ),
);
jest.mock("@/src/services/port", () => ({ port: { subnets: jest.fn() } }));
jest.mock("expo-network", () => ({
  NetworkStateType: { WIFI: "WIFI", ETHERNET: "ETHERNET" },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));

const MINI = { name: "Mini", host: "mini.local.", port: 5900, addresses: ["192.168.1.20"] };
const app = recordingModule();
const version = jest.spyOn(Platform, "Version", "get");

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const browseId = () => Nearby.startBrowsing.mock.lastCall[0];
const say = (event, fields) => Nearby.send(event, { id: browseId(), ...fields });

async function enter(state) {
  AppState.currentState = state;
  app.send("change", state);
  await wait();
}

let discovery;

async function browse() {
  const events = [];
  discovery = createDiscovery();
  for (const name of ["found", "lost", "status"])
    discovery.on(name, (value) => events.push([name, value]));
  discovery.start();
  await wait();
  return events;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  version.mockReturnValue(36);
  AppState.currentState = "active";
  AppState.addEventListener = app.addListener;
});

afterEach(() => {
  discovery?.stop();
  expect([Nearby.listeners.size, app.listeners.size, jest.getTimerCount()]).toEqual([0, 0, 0]);
});

test("a service is found with its scoped addresses, and lost", async () => {
  const events = await browse();
  expect(Nearby.startBrowsing).toHaveBeenCalledWith(expect.any(Number), "_rfb._tcp");
  say("onNearbyFound", { ...MINI, addresses: ["fe80::1%en0", "10.0.0.2", "10.0.0.2"] });
  say("onNearbyLost", { name: "Mini" });
  expect(events).toEqual([
    [
      "found",
      {
        serviceName: "Mini",
        host: "mini.local",
        port: 5900,
        addresses: ["fe80::1%en0", "10.0.0.2"],
      },
    ],
    ["lost", { serviceName: "Mini" }],
  ]);
});

test("without a host name, the IPv4 address stands for it", async () => {
  const events = await browse();
  say("onNearbyFound", { ...MINI, host: null, addresses: ["fd00::1", "10.0.0.2"] });
  expect(events[0][1].host).toBe("10.0.0.2");
});

test("a return browses afresh, and drops only the services that stay silent", async () => {
  const events = await browse();
  const earlier = browseId();
  say("onNearbyFound", MINI);
  say("onNearbyFound", { ...MINI, name: "Studio" });
  await enter("background");
  await enter("active");
  expect(Nearby.stopBrowsing).toHaveBeenCalledWith(earlier);
  say("onNearbyFound", MINI);
  Nearby.send("onNearbyFound", { ...MINI, name: "Studio", id: earlier });
  await wait(3000);
  expect(events.filter(([name]) => name === "lost")).toEqual([["lost", { serviceName: "Studio" }]]);
});

test("a failed browse is tried again", async () => {
  await browse();
  say("onNearbyState", { state: "failed" });
  await wait(3000);
  expect(Nearby.startBrowsing).toHaveBeenCalledTimes(2);
});

test("a denial is reported, but not while the prompt is still up", async () => {
  const events = await browse();
  await enter("inactive");
  say("onNearbyState", { state: "denied" });
  expect(events).toEqual([]);
  await enter("active");
  say("onNearbyState", { state: "denied" });
  expect(events).toEqual([["status", "denied"]]);
});

if (Platform.OS === "ios") {
  test.each([
    ["ready", true],
    ["denied", false],
  ])("the access check waits out the prompt, which ends %s", async (state, allowed) => {
    const answered = jest.fn();
    ensureLocalNetworkAccess().then(answered);
    await wait();
    say("onNearbyState", { state: "ready" });
    say("onNearbyState", { state: "denied" });
    await enter("inactive");
    await wait(60_000);
    expect(answered).not.toHaveBeenCalled();
    await enter("active");
    say("onNearbyState", { state });
    await wait(1000);
    expect(answered).toHaveBeenCalledWith(allowed);
  });

  test("the access check ends as soon as any Mac answers", async () => {
    const access = ensureLocalNetworkAccess();
    await wait();
    say("onNearbyFound", MINI);
    expect(await access).toBe(true);
  });
} else {
  test("Android 17 is asked once, and a later grant in Settings is noticed", async () => {
    version.mockReturnValue(37);
    const request = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
    const check = jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
    expect(await browse()).toEqual([["status", "denied"]]);
    expect(await ensureLocalNetworkAccess()).toBe(false);
    expect(Nearby.startBrowsing).not.toHaveBeenCalled();
    check.mockResolvedValue(true);
    await enter("active");
    expect(Nearby.startBrowsing).toHaveBeenCalledTimes(1);
    expect(request.mock.calls).toEqual([["android.permission.ACCESS_LOCAL_NETWORK"]]);
  });
}

test("an advertisement is renewed on return, until it is stopped", async () => {
  const stop = advertise({ name: "Tablet", type: "_pad._tcp", port: 4000 });
  await enter("active");
  stop();
  await enter("active");
  const call = [...Nearby.stopAdvertising.mock.lastCall, "Tablet", "_pad._tcp", 4000];
  expect(Nearby.startAdvertising.mock.calls).toEqual([call, call]);
});

test("Wi-Fi counts as a local network though the default route is cellular", async () => {
  const subnets = (...addresses) =>
    port.subnets.mockResolvedValue(addresses.map((address) => ({ address })));
  getNetworkStateAsync.mockResolvedValue({ type: "CELLULAR" });
  subnets("127.0.0.1", "::1", "fe80::1%en0");
  const heard = [];
  const stop = watchLocalNetwork((present) => heard.push(present));
  await wait(6000);
  subnets("127.0.0.1", "192.168.1.5");
  await wait(3000);
  stop();
  expect(heard).toEqual([false, true]);
  expect(await hasLocalNetwork()).toBe(true);
});
