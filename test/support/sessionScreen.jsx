// The Session screen over `sessionRig`, with the two native views replaced by recorders.
import { pass, rig } from "./sessionRig";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import SessionScreen from "@/src/app/SessionScreen";
import HardwareInput from "@/src/components/features/input/HardwareInput";
import PictureView from "@/src/components/features/session/PictureView";

jest.mock("@/src/components/features/input/HardwareInput", () => jest.fn(() => null));
jest.mock("@/src/components/features/session/PictureView", () => jest.fn());

const METRICS = {
  frame: { x: 0, y: 0, width: 1180, height: 820 },
  insets: { top: 0, right: 0, bottom: 20, left: 0 },
};

export const picture = { setViewport: jest.fn(), setCursor: jest.fn(), setCursorShape: jest.fn() };
export const onRender = jest.fn();

export const inputProps = () => HardwareInput.mock.lastCall[0];
export const send = (event) => act(() => inputProps().onEvent({ mods: [], ...event }));
export const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));

export async function tapKey(usage, rest) {
  await send({ type: "key", down: true, usage, ...rest });
  await send({ type: "key", down: false, usage, ...rest });
}

export async function showSession({ beforeShowing } = {}) {
  PictureView.mockImplementation(({ ref }) => {
    ref.current = picture;
    return null;
  });
  await rig.connect();
  beforeShowing?.();
  await render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Profiler id="session" onRender={onRender}>
        <SessionScreen />
      </Profiler>
    </SafeAreaProvider>,
  );
  await pass(0);
}
