import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import RawInput, { HardwareInputView } from "@/modules/hardware-input";
import HardwareInput from "@/src/components/features/input/HardwareInput";

jest.mock("@/modules/hardware-input", () => ({
  __esModule: true,
  default: require("@/test/support/recordingModule").recordingModule(),
  HardwareInputView: jest.fn(({ children }) => children),
}));

const COMMAND_C = Platform.select({
  ios: {
    kind: "key",
    phase: "down",
    usage: 6,
    characters: "c",
    charactersIgnoringModifiers: "c",
    flags: 1 << 20,
    passed: false,
  },
  android: {
    kind: "key",
    action: 0,
    keyCode: 31,
    scanCode: 46,
    metaState: 0x30000,
    repeatCount: 0,
    source: 0x101,
    unicode: 99,
    baseUnicode: 99,
  },
});

const viewProps = () => HardwareInputView.mock.lastCall[0];
const report = (raw, channel = viewProps().channel) =>
  RawInput.send("onRawInput", { t: 5, channel, ...raw });

beforeEach(() => jest.clearAllMocks());

test("the view is told what to claim on this platform", async () => {
  await render(<HardwareInput active onEvent={() => {}} />);
  const claimed = Platform.select({
    ios: { claims: expect.arrayContaining([{ input: "w", flags: 1 << 20 }]) },
    android: { keyRules: expect.arrayContaining([{ to: "app", metaState: 0x10000 }]) },
  });
  expect(viewProps()).toMatchObject({ active: true, softwareKeyboard: false, ...claimed });
});

test("its own view's events reach the latest handler, without a render", async () => {
  const onEvent = jest.fn();
  const view = await render(<HardwareInput active onEvent={() => {}} />);
  await view.rerender(<HardwareInput active onEvent={onEvent} />);
  const renders = HardwareInputView.mock.calls.length;
  report(COMMAND_C);
  report({ kind: "commit", text: "another view's" }, viewProps().channel + 1);
  report({ kind: "commit", text: "你好" });
  expect(onEvent.mock.calls.flat()).toMatchObject([
    { type: "key", down: true, usage: 6, baseText: "c", mods: ["command"] },
    { type: "text", text: "你好" },
  ]);
  expect(HardwareInputView).toHaveBeenCalledTimes(renders);
});

test("putting the software keyboard away is reported", async () => {
  const hidden = jest.fn();
  await render(
    <HardwareInput active softwareKeyboard onEvent={() => {}} onSoftwareKeyboardHidden={hidden} />,
  );
  report({ kind: "softwareKeyboardHidden" });
  expect(hidden).toHaveBeenCalledTimes(1);
});

test("unmounting with a key down ends in a lost focus", async () => {
  const onEvent = jest.fn();
  const view = await render(<HardwareInput active onEvent={onEvent} />);
  report(COMMAND_C);
  await view.unmount();
  expect(onEvent).toHaveBeenLastCalledWith({ t: 5, type: "focus", focused: false });
  expect(RawInput.listeners.size).toBe(0);
});
