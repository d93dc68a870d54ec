import {
  announce,
  lastConnect,
  pass,
  press,
  restartApp,
  startApp,
  storedMacs,
  storeMac,
  type,
  world,
} from "../support/renderApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import useMacStore from "@/src/store/useMacStore";

const EMPTY = "No Macs found. Make sure Screen Sharing is on and you are on the same Wi-Fi.";
const ACCOUNT = { username: "user", password: "secret" };
const MINI = { serviceName: "Mini", host: "mini.local", port: 5900, addresses: ["192.168.1.37"] };
const DESK = { id: "desk", name: "Desk", host: "10.0.0.2", port: 5900 };

const rows = (name) => screen.queryAllByRole("button", { name });

describe("the list", () => {
  test("is empty until a Mac is announced, and again once it has gone", async () => {
    await startApp();
    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
    expect(rows("Use as keyboard for tablet")).toHaveLength(1);
    await announce("found", MINI);
    expect(rows("Mini, mini.local, reachable")).toHaveLength(1);
    expect(screen.queryByText(EMPTY)).toBeNull();
    await announce("lost", { serviceName: "Mini" });
    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  });

  test("explains a denied permission and opens Settings", async () => {
    await startApp();
    await announce("status", "denied");
    await press("Open Settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    await announce("status", "ready");
    expect(rows("Open Settings")).toHaveLength(0);
  });

  test("asks for a local network while there is none", async () => {
    await startApp();
    await announce("network", false);
    expect(screen.getByText("Connect to a local network")).toBeOnTheScreen();
    await announce("network", true);
    expect(screen.queryByText("Connect to a local network")).toBeNull();
  });

  test("marks the saved Macs that answer", async () => {
    await storeMac(DESK);
    await storeMac({ id: "attic", name: "Attic", host: "10.0.0.3", port: 5901 });
    world.answering = [DESK.host];
    await startApp();
    await pass(1000);
    expect(screen.getByRole("heading", { name: "Saved Macs" })).toBeOnTheScreen();
    expect(rows("Desk, 10.0.0.2, saved, reachable")).toHaveLength(1);
    expect(rows("Attic, 10.0.0.3:5901, saved")).toHaveLength(1);
  });

  test("N2 follows a saved Mac to its new address", async () => {
    await storeMac(
      { id: "mini", name: "Mini", host: "192.168.1.20", serviceName: "Mini" },
      ACCOUNT,
    );
    await startApp({ services: [{ ...MINI, addresses: ["fd00::37"] }, MINI] });
    expect(rows(/^Mini,/)).toHaveLength(1);
    await press("Mini, mini.local, saved, reachable");
    expect(lastConnect().host).toEqual(["192.168.1.37", "fd00::37"]);
    expect(await storedMacs()).toMatchObject([{ id: "mini", host: "mini.local" }]);
  });
});

describe("the Mac form", () => {
  async function fillNewMac(host) {
    await press("Add by address");
    await type("Name", " Desk ");
    await type("Host", host);
  }

  test("spreads a pasted address over its fields, and the Mac outlives a restart", async () => {
    await startApp();
    await fillNewMac("vnc://Mini.local:5901/");
    await fireEvent(screen.getByLabelText("Host"), "blur");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("5901");
    await press("Save");
    expect(rows("Desk, mini.local:5901, saved")).toHaveLength(1);

    await restartApp();
    expect(rows("Desk, mini.local:5901, saved")).toHaveLength(1);
    expect((await storedMacs())[0].id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4/);
  });

  test("blocks Save beside each bad field, and asks before dropping the text", async () => {
    await startApp();
    await fillNewMac("192.168.1.256");
    await type("Port", "70000");
    await press("Save");
    expect(screen.getByText(/four numbers from 0 to 255/)).toBeOnTheScreen();
    expect(screen.getByText("Port must be a number from 1 to 65535.")).toBeOnTheScreen();

    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("70000");
    await press("Back");
    await press("Discard");
    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
    expect(await storedMacs()).toEqual([]);
  });

  test("shows a failed save, keeps the text, and saves once on a second try", async () => {
    await startApp();
    await fillNewMac("10.0.0.2");
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));
    await press("Save");
    expect(screen.getByText(/^Couldn't save this Mac/)).toBeOnTheScreen();
    expect(useMacStore.getState().macs).toEqual([]);
    await press("Save");
    expect(await storedMacs()).toMatchObject([{ name: "Desk", host: "10.0.0.2" }]);
  });

  test("forgets a saved password, so that another account can sign in", async () => {
    await storeMac({ ...DESK, hostKey: "ab" }, ACCOUNT);
    await startApp();
    await press("Edit Desk");
    await press("Forget saved password");
    await press("Forget");
    expect(world.secrets.has("credential.desk")).toBe(false);
    await press("Save");
    expect(await storedMacs()).toMatchObject([{ hostKey: "ab", rememberCredentials: false }]);

    await press(/^Desk,/);
    expect(screen.getByLabelText("Username")).toHaveDisplayValue("");
    expect(world.links).toHaveLength(0);
  });

  test("renames a Mac, and deletes it with its password after asking", async () => {
    await storeMac({ ...DESK, hostKey: "ab" }, ACCOUNT);
    await startApp();
    await press("Edit Desk");
    await type("Name", "Office");
    await press("Save");
    expect(await storedMacs()).toMatchObject([
      { id: "desk", name: "Office", hostKey: "ab", rememberCredentials: true },
    ]);

    await press("Edit Office");
    await press("Delete this Mac");
    await press("Cancel");
    expect(await storedMacs()).toHaveLength(1);
    await press("Delete this Mac");
    await press("Delete");
    expect(await storedMacs()).toEqual([]);
    expect(world.secrets.has("credential.desk")).toBe(false);
    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  });
});
