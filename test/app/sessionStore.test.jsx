import { ACCOUNT, MAC, pass, rig, session } from "../support/sessionRig";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { loadCredentials, saveCredentials } from "@/src/services/storage";
import useMacStore from "@/src/store/useMacStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import useToastStore from "@/src/store/useToastStore";
import { FAKE_HOST_KEY } from "../support/FakeMacLink";

const savedMacs = () => useMacStore.getState().macs;
const connectOptions = () => rig.link.callsTo("connect")[0][3];
const WRONG = { ...ACCOUNT, password: "wrong" };

describe("signing in", () => {
  test("a good sign-in saves the Mac with its key, and the password only when asked", async () => {
    await rig.connect({ remember: false });
    expect(session().state).toBe("streaming");
    expect(savedMacs()).toMatchObject([
      { id: MAC.id, hostKey: FAKE_HOST_KEY, lastConnectedAt: expect.any(String) },
    ]);
    expect(await loadCredentials(MAC.id)).toBeNull();

    await rig.connect({ remember: true });
    expect(await loadCredentials(MAC.id)).toEqual(ACCOUNT);

    await rig.connect({ mac: savedMacs()[0], remember: false });
    expect(await loadCredentials(MAC.id)).toBeNull();
    expect(savedMacs()[0].rememberCredentials).toBe(false);
  });

  test("a refused password stores nothing", async () => {
    await rig.connect({ credentials: WRONG, remember: true });
    expect(session()).toMatchObject({ state: "failed", error: { code: "wrongCredentials" } });
    expect(savedMacs()).toEqual([]);
    expect(await loadCredentials(MAC.id)).toBeNull();
  });

  test("a refused saved password is deleted, but a typo leaves the saved one alone", async () => {
    await saveCredentials(MAC.id, ACCOUNT);
    await rig.connect({ credentials: WRONG, remember: true });
    expect(await loadCredentials(MAC.id)).toEqual(ACCOUNT);

    rig.script.password = "changed on the Mac";
    await rig.connect({ remember: true });
    expect(await loadCredentials(MAC.id)).toBeNull();
  });

  test("accepting a new identity drops the consent that the old one had", async () => {
    const failAt = { state: "authenticating", code: "hostKeyChanged", details: { hostKey: "new" } };
    rig.script = { failAt };
    await rig.connect({ mac: { ...MAC, hostKey: "old", allowPasswordSignIn: true } });
    rig.script = {};
    await session().retry({ hostKey: session().error.hostKey });
    expect(rig.link.callsTo("connect")[0][2]).toEqual(ACCOUNT);
    expect(connectOptions()).toMatchObject({ hostKey: "new", allowPasswordSignIn: false });
  });

  test("Cancel before the link exists never opens one", async () => {
    const connecting = session().connect({ mac: MAC, credentials: ACCOUNT });
    expect(session().state).toBe("connecting");
    await session().disconnect();
    await connecting;
    expect(rig.links).toEqual([]);
    expect(session().state).toBe("ended");
  });

  test("a new session waits until the last one has left the Mac", async () => {
    await rig.connect();
    let finishLeaving;
    rig.link.disconnect = () => new Promise((resolve) => (finishLeaving = resolve));
    rig.link.fail("endedByMac");
    session().retry();
    await pass(1000);
    expect(rig.links).toHaveLength(1);
    finishLeaving();
    await pass(0);
    expect(rig.links).toHaveLength(2);
  });

  test("dismissing a failure forgets the password that Retry would have used", async () => {
    await rig.connect();
    rig.link.fail("endedByMac");
    session().dismissError();
    await session().retry();
    expect(rig.links).toHaveLength(1);
    expect(session().state).toBe("idle");
  });
});

describe("the display", () => {
  test("the Mac's own preset comes before the setting, and that before the default", async () => {
    await rig.connect();
    expect(connectOptions().display).toEqual({ width: 1180, height: 820, scale: 2 });
    useSettingsStore.setState({ defaultPresetId: "native" });
    await rig.connect();
    expect(session().presetId).toBe("native");
    await rig.connect({ mac: { ...MAC, preferredPresetId: "larger" } });
    expect(connectOptions().display).toEqual({ width: 1770, height: 1230, scale: 1 });
  });

  test("the preset and the display mode are remembered, through a reconnect too", async () => {
    await rig.connect();
    session().choosePreset("larger");
    session().mirror();
    await pass(1000);
    expect(connectOptions().display).toBeNull();
    expect(savedMacs()).toMatchObject([{ preferredPresetId: "larger", displayMode: "mirror" }]);
  });

  test("a choice that this device can't decode is not remembered", async () => {
    await rig.connect();
    session().choosePreset("larger");
    rig.link.fail("noDecoder");
    expect(savedMacs()[0].preferredPresetId).toBeNull();

    await rig.connect({ mac: { ...MAC, displayMode: "mirror" } });
    rig.link.fail("noDecoder");
    expect(savedMacs()[0].displayMode).toBeNull();
  });

  test("a refused size is reported in a toast", async () => {
    rig.script.refuses = ({ scale }) => scale === 2;
    await rig.connect();
    await pass(1000);
    expect(session().presetId).toBe("native");
    expect(useToastStore.getState().toasts).toMatchObject([{ message: /refused/ }]);
  });

  test("a flurry of rotations, or a fold, makes one request for the final shape", async () => {
    await rig.connect();
    await rig.resize(820, 1180);
    await rig.resize(1180, 820);
    await rig.resize(820, 1180);
    await pass(1000);
    await rig.fold({ halfOpen: true, hinge: { top: 600, bottom: 600 } });
    await pass(1000);
    expect(rig.link.callsTo("setPreset")).toEqual([
      [820, 1180, 2],
      [820, 600, 2],
    ]);
  });
});

describe("the device", () => {
  test("the background suspends the session, and a system prompt does not", async () => {
    await rig.connect();
    await rig.setAppState("inactive");
    expect(session().state).toBe("streaming");
    await rig.setAppState("background");
    expect(session().state).toBe("suspended");
    await rig.resize(820, 1180);
    await rig.setAppState("active");
    expect(session().state).toBe("streaming");
    await pass(1000);
    expect(rig.link.callsTo("setPreset")).toEqual([[820, 1180, 2]]);
  });

  test("settings reach a running session", async () => {
    useSettingsStore.setState({ audioDefaultOn: false });
    await rig.connect();
    expect(connectOptions()).toMatchObject({ muted: true, watchClipboard: true });
    expect(session().clipboardStatus).toBe("idle");
    useSettingsStore.setState({ clipboardSync: false });
    expect(rig.link.callsTo("setClipboardWatch")).toEqual([[false]]);
    expect(session().clipboardStatus).toBe("off");
  });

  test("input hears of a new scale, even when the pixels stay the same", async () => {
    await rig.connect();
    const { remoteWidth: width, remoteHeight: height, connection } = session();
    const setDesktop = jest.spyOn(connection.input, "setDesktop");
    rig.link.emit("layout", { width, height, scale: 1, displayId: 1, displays: [] });
    expect(setDesktop).toHaveBeenCalledWith({ width, height, scale: 1 });
  });

  test("a tap is felt", async () => {
    await rig.connect();
    const { input } = session().connection;
    input.setView({ width: 1180, height: 820 });
    input.handle({ t: 0, type: "touch", phase: "began", touches: [{ id: 1, x: 9, y: 9 }] });
    input.handle({ t: 50, type: "touch", phase: "ended", touches: [] });
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("leaving releases held keys first, lets the device sleep and leaves nothing running", async () => {
    await rig.connect();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    const shift = { t: 0, type: "key", down: true, usage: 0xe1, mods: ["shift"] };
    session().connection.input.handle(shift);
    await session().disconnect();
    await pass(1000);
    expect(rig.link.calls.slice(-2)).toMatchObject([["sendKey", { down: false }], ["disconnect"]]);
    expect(deactivateKeepAwake).toHaveBeenCalled();
    expect(rig.deviceListeners()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
