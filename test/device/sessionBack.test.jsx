import { press, showSession } from "../support/sessionScreen";
import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { session } from "../support/sessionRig";

test("Android's Back asks before it ends the session; iOS has no Back", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await showSession();
  if (Platform.OS === "ios") return expect(listen).not.toHaveBeenCalled();
  const back = () => act(() => expect(listen.mock.lastCall[1]()).toBe(true));

  await back();
  expect(screen.getByText("Disconnect from Studio?")).toBeOnTheScreen();
  await press("Stay");
  expect(session().state).toBe("streaming");

  await back();
  await press("Disconnect");
  expect(session().state).toBe("ended");
});
