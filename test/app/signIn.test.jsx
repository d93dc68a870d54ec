import {
  endSession,
  lastConnect,
  pass,
  press,
  settle,
  startApp,
  storedMacs,
  storeMac,
  type,
  world,
} from "../support/renderApp";
import { act, screen } from "@testing-library/react-native";
import { describeFailure } from "@/src/utils/errors";

const ACCOUNT = { username: "user", password: " secret " };
const MINI = { serviceName: "Mini", host: "mini.local", port: 5900, addresses: ["10.0.0.2"] };
const DESK = { id: "desk", name: "Desk", host: "10.0.0.2", port: 5900, hostKey: "01" };

const inSession = () => screen.queryByText("In session") !== null;
const failWith = (code, details) => ({ failAt: { state: "authenticating", code, details } });

async function submit({ username, password }, { remember = false } = {}) {
  await type("Username", username);
  await type("Password", password);
  if (remember) await press("Remember on this device", "switch");
  await press("Connect");
}

async function tapRememberedMac(script = {}) {
  world.script = script;
  await storeMac(DESK, ACCOUNT);
  await startApp();
  await press(/^Desk,/);
  world.script = {};
}

async function failLink(code) {
  await act(() => world.links.at(-1).fail(code));
  await settle();
}

test("the first sign-in asks what to show; with Remember on, the next asks nothing", async () => {
  await startApp({ services: [MINI] });
  await press(/^Mini,/);
  await submit({ ...ACCOUNT, username: " user " }, { remember: true });
  expect(world.links).toHaveLength(0);
  await press("Mac's own screen", "radio");
  await press("Continue");
  expect(inSession()).toBe(true);

  await endSession();
  await press(/^Mini,.*saved/);
  expect(inSession()).toBe(true);
  expect(lastConnect()).toMatchObject({ credentials: ACCOUNT, display: null });
  expect(JSON.stringify(await storedMacs())).not.toContain("secret");
});

test("a wrong password stores nothing, and a right one without Remember stores no password", async () => {
  world.script = { password: ACCOUNT.password };
  await startApp({ services: [MINI] });
  await press(/^Mini,/);
  await submit({ ...ACCOUNT, password: "typo" }, { remember: true });
  await press("Continue");
  expect(screen.getByText("Incorrect username or password.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Username")).toHaveDisplayValue("user");
  expect([world.secrets.size, await storedMacs()]).toEqual([0, []]);

  await press("Remember on this device", "switch");
  await submit(ACCOUNT);
  expect(inSession()).toBe(true);
  expect(world.secrets.size).toBe(0);
});

test("empty fields are pointed out, and nothing is sent", async () => {
  await startApp({ services: [MINI] });
  await press(/^Mini,/);
  await press("Connect");
  expect(screen.getByText("Enter your Mac username.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your Mac password.")).toBeOnTheScreen();
  expect(world.links).toHaveLength(0);
});

test("the practice Mac connects on a tap, and its account is not stored", async () => {
  await startApp({ services: [{ ...MINI, account: ACCOUNT }] });
  await press(/^Mini,/);
  expect(inSession()).toBe(true);
  expect(world.secrets.size).toBe(0);
});

test("a question that was declined is not asked again by the list", async () => {
  await tapRememberedMac(failWith("hostKeyChanged", { hostKey: "02" }));
  await press("Cancel");
  await press("Back");
  expect(screen.getByRole("heading", { name: "Macs" })).toBeOnTheScreen();
  expect(screen.queryByText("This Mac's identity has changed.")).toBeNull();
});

test.each(["Connecting", "Authenticating", "Negotiating"])("%s can be cancelled", async (step) => {
  await tapRememberedMac({ stopAt: step.toLowerCase() });
  expect(screen.getByRole("progressbar", { name: step })).toBeOnTheScreen();
  await press("Cancel");
  expect(world.links[0].callsTo("disconnect")).toHaveLength(1);
  expect(screen.getByRole("button", { name: /^Desk,/ })).toBeOnTheScreen();
});

test("it says when the person at the Mac is being asked", async () => {
  await tapRememberedMac({ stopAt: "negotiating" });
  await act(() => world.links[0].emit("waiting", true));
  expect(screen.getByText("Waiting for the person at the Mac")).toBeOnTheScreen();
});

describe("the permission prompt", () => {
  let answer;
  beforeEach(async () => {
    world.access = new Promise((resolve) => (answer = resolve));
    await tapRememberedMac();
  });
  async function answerWith(allowed) {
    answer(allowed);
    await settle();
  }

  test("comes before the connection and its timeout", async () => {
    await pass(15_000);
    expect(world.links).toHaveLength(0);
    await answerWith(true);
    expect(inSession()).toBe(true);
  });

  test("leads to Open Settings when refused", async () => {
    await answerWith(false);
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    expect(world.links).toHaveLength(0);
  });

  test("starts nothing after Cancel", async () => {
    await press("Cancel");
    await answerWith(true);
    expect(world.links).toHaveLength(0);
  });
});

test("each failure shows its own message and hint, and Retry tries again", async () => {
  await tapRememberedMac({ stopAt: "connecting" });
  world.script = { stopAt: "connecting" };
  for (const code of ["sharingOff", "unsupportedMac", "unreachable", "anotherViewer"]) {
    await failLink(code);
    const { message, hint } = describeFailure(code);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(hint)).toBeOnTheScreen();
    await press("Retry");
  }
  expect(world.links).toHaveLength(5);
});

test("a refused saved password brings up the form instead of Retry", async () => {
  await tapRememberedMac({ password: "changed" });
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
  await submit({ ...ACCOUNT, password: "changed" });
  expect(JSON.parse(world.secrets.get("credential.desk")).password).toBe("changed");
});

test("a session that fails leaves its message on the list, with Retry", async () => {
  await tapRememberedMac();
  await failLink("endedByMac");
  await pass(10_000);
  expect(screen.getByRole("heading", { name: "Macs" })).toBeOnTheScreen();
  expect(screen.getByText("The session was ended on the Mac.")).toBeOnTheScreen();
  await press("Retry");
  expect(inSession()).toBe(true);
});

test("a changed host key is trusted only when the user says so", async () => {
  const changed = failWith("hostKeyChanged", { hostKey: "02" });
  await tapRememberedMac(changed);
  await press("Cancel");
  expect(world.links).toHaveLength(1);
  expect(await storedMacs()).toMatchObject([{ hostKey: "01" }]);

  world.script = changed;
  await press("Retry");
  expect(lastConnect().hostKey).toBe("01");
  world.script = {};
  await press("Trust this Mac");
  expect(lastConnect()).toMatchObject({ hostKey: "02", allowPasswordSignIn: false });
});

test.each([
  ["Send password", failWith("passwordConsentNeeded", { hostKey: "01" }), "allowPasswordSignIn"],
  ["Use H.264", failWith("noDecoder", { canUseH264: true }), "allowH264"],
])("%s tries again, and is remembered for the Mac", async (answer, script, consent) => {
  await tapRememberedMac(script);
  expect(lastConnect()[consent]).toBe(false);
  await press(answer);
  expect(lastConnect()[consent]).toBe(true);
  expect(await storedMacs()).toMatchObject([{ [consent]: true }]);
});
