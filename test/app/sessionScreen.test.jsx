import {
  inputProps,
  onRender,
  picture,
  press,
  send,
  showSession,
  tapKey,
} from "../support/sessionScreen";
import { act, screen } from "@testing-library/react-native";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useKeyboardState } from "react-native-keyboard-controller";
import { storedSettings } from "@/src/services/storage";
import useIsPhone from "@/src/hooks/app/useIsPhone";
import { pass, rig, session } from "../support/sessionRig";

jest.mock("@/src/hooks/app/useIsPhone", () => jest.fn(() => false));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const [A, M, RETURN, ESCAPE, LEFT, DOWN, SHIFT] = [0x04, 0x10, 0x28, 0x29, 0x50, 0x51, 0xe1];

const emit = (event, payload) => act(() => void rig.link.emit(event, payload));
const keysSent = () => rig.link.callsTo("sendKey").map(([key]) => key);
const viewport = () => picture.setViewport.mock.lastCall[0];
const toolbarChord = () => tapKey(M, { baseText: "m", mods: ["control", "option", "shift"] });

test("the picture keeps to the safe area, with a cursor that came before the screen did", async () => {
  const shape = { width: 1, height: 1, visible: true };
  await showSession({ beforeShowing: () => rig.link.emit("cursor", shape) });
  expect(viewport()).toMatchObject({ y: 0, height: 800 });
  expect(picture.setCursorShape).toHaveBeenCalledWith(shape);
  expect(picture.setCursor.mock.lastCall[0].scale).toBeCloseTo(800 / 820);
});

test("streaming, pointing, scrolling and typing cause no render", async () => {
  await showSession();
  await press("Hide toolbar");
  onRender.mockClear();

  for (let step = 0; step < 20; step++) {
    await send({ type: "pointer", x: 100 + 10 * step, y: 100, buttons: step % 2 });
    await send({ type: "scroll", dx: 0, dy: 5, phase: "wheel" });
    await tapKey(A, { text: "a", baseText: "a" });
    await emit("cursor", { width: 1, height: 1, visible: true });
    await emit("stats", { packets: step, bytes: step, lost: 0, pictures: step });
    await pass(100);
  }
  expect(picture.setCursor.mock.lastCall[0].x).toBeCloseTo(290);
  expect(keysSent()).toHaveLength(40);
  expect(onRender).not.toHaveBeenCalled();
});

describe("the toolbar", () => {
  test("stays open under a moving pointer, and folds away at the first click", async () => {
    await showSession();
    await send({ type: "pointer", x: 50, y: 50, buttons: 0 });
    expect(screen.getByRole("button", { name: "Disconnect" })).toBeOnTheScreen();
    await send({ type: "pointer", x: 50, y: 50, buttons: 1 });
    expect(rig.link.callsTo("sendPointer").at(-1)).toMatchObject([{ buttons: 1 }]);
    expect(screen.queryByRole("button", { name: "Disconnect" })).toBeNull();

    await press("Show toolbar");
    await press("Disconnect");
    expect(session().state).toBe("ended");
  });

  test("mutes, and switches clipboard sync", async () => {
    await showSession();
    await press("Mute");
    await press("Unmute");
    await press("Clipboard sync is on");
    expect(rig.link.callsTo("setMuted")).toEqual([[true], [false]]);
    expect(screen.getByRole("button", { name: "Clipboard sync is off" })).toBeOnTheScreen();
  });

  test("and its sheet are steered by keys that never reach the Mac", async () => {
    await showSession();
    await toolbarChord();
    const before = keysSent().length;
    await tapKey(LEFT);
    await tapKey(LEFT);
    await tapKey(RETURN);
    expect(session().audioMuted).toBe(true);
    await send({ type: "key", down: true, usage: ESCAPE });
    await send({ type: "key", down: false, usage: ESCAPE });
    expect(keysSent()).toHaveLength(before);

    await toolbarChord();
    for (const key of [RETURN, DOWN, DOWN, RETURN]) await tapKey(key);
    expect(session().presetId).toBe("larger");
    expect(keysSent().filter(({ keyCode }) => keyCode === 36 || keyCode === 125)).toEqual([]);

    await tapKey(A, { text: "a", baseText: "a" });
    expect(keysSent().at(-1)).toMatchObject({ keysym: 0x61 });
  });
});

describe("the sheets", () => {
  test("opening one releases what is held", async () => {
    await showSession();
    await send({ type: "key", down: true, usage: SHIFT, mods: ["shift"] });
    await press("Show toolbar");
    await press("Keyboard help");
    expect(keysSent().map(({ down }) => down)).toEqual([true, false]);
    expect(screen.getByText("Spotlight")).toBeOnTheScreen();
  });

  test("Display lists pixel sizes, checks the current one and changes it on one link", async () => {
    await showSession();
    await press("Display");
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Retina2360 × 1640/);
    await press("Larger desktop", "radio");
    await pass(1000);
    expect(session()).toMatchObject({ state: "streaming", remoteWidth: 1770 });
    expect(rig.links).toHaveLength(1);
  });

  test("the Mac's own screen offers its monitors when it has several", async () => {
    await showSession();
    await press("Display");
    await press("Mac's own screen", "radio");
    await pass(1000);
    const size = { width: 2880, height: 1800 };
    const displays = [
      { id: 1, ...size, main: true },
      { id: 7, ...size, main: false },
    ];
    await emit("layout", { ...size, scale: 2, displayId: 1, displays });
    await press("Show toolbar");
    await press("Display");
    await press("Monitor 2", "radio");
    expect(rig.link.callsTo("selectDisplay")).toEqual([[7]]);
  });

  test("the toolbar's side outlives a restart", async () => {
    await showSession();
    await press("Display");
    await press("Toolbar on the left", "switch");
    await pass(0);
    expect((await storedSettings.load()).get("toolbarOnLeft")).toBe(true);
  });

  test("a phone can be held in landscape until the session ends", async () => {
    useIsPhone.mockReturnValue(true);
    await showSession();
    await press("Display");
    await press("Stay in landscape", "switch");
    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    expect(unlockAsync).not.toHaveBeenCalled();
    await act(() => session().disconnect());
    expect(unlockAsync).toHaveBeenCalled();
  });
});

describe("notices", () => {
  test("a lost link says Reconnecting until the picture is back", async () => {
    await showSession();
    await act(() => rig.link.fail("connectionLost"));
    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
    await pass(1500);
    expect(screen.queryByText("Reconnecting")).toBeNull();
  });

  test("watch-only, H.264 and software decoding stay labelled when the toolbar folds", async () => {
    await showSession();
    await emit("control", false);
    await emit("sink", { sink: {}, format: { codec: "h264", software: true } });
    await press("Hide toolbar");
    expect(screen.getByText("Watch only · H.264 · Software decoding")).toBeOnTheScreen();
  });

  test("the statistics are rates", async () => {
    await showSession();
    await press("Display");
    await press("Show statistics", "switch");
    await press("Close");
    await emit("stats", { packets: 99, bytes: 1e6, lost: 1, pictures: 60, delayMs: 4 });
    for (const figure of ["HEVC 4:4:4", "60 /s", "8.0 Mbit/s", "1.0 %", "4 ms"]) {
      expect(screen.getByText(figure)).toBeOnTheScreen();
    }
  });
});

describe("the keyboard", () => {
  beforeEach(() =>
    useKeyboardState.mockImplementation((pick) => pick({ isVisible: true, height: 350 })),
  );

  test("lifts the picture without resizing the desktop, until the system hides it", async () => {
    await showSession();
    await press("Show keyboard");
    await pass(1000);
    expect(inputProps().softwareKeyboard).toBe(true);
    expect(viewport().height).toBeCloseTo(820 - 350 - 54);

    await act(() => inputProps().onSoftwareKeyboardHidden());
    await pass(1000);
    expect(viewport().height).toBe(800);
    expect(rig.link.callsTo("setPreset")).toEqual([]);
  });

  test("the bar's modifiers latch, lock and let go", async () => {
    await showSession();
    await press("Show keyboard");
    await press("Command");
    expect(screen.getByRole("button", { name: "Command, latched" })).toBeOnTheScreen();
    await press("Escape");
    await pass(1000);
    await press("Command");
    await press("Command, latched");
    await press("Tab");
    await pass(1000);
    await press("Command, locked");
    expect(
      keysSent()
        .map(({ keyCode, down }) => `${keyCode}${down ? "↓" : "↑"}`)
        .join(" "),
    ).toBe("55↓ 53↓ 53↑ 55↑ 55↓ 48↓ 48↑ 55↑");
  });

  test("shows what an input method is still composing", async () => {
    await showSession();
    await press("Show keyboard");
    await send({ type: "composition", text: "nihao" });
    expect(screen.getByText("nihao")).toBeOnTheScreen();
    await send({ type: "composition", text: "" });
    expect(screen.queryByText("nihao")).toBeNull();
  });
});
