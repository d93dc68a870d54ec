// A whole session, as both ends play it. Each end only answers what it sees of the other.
import { Input } from "../../src/input/Input.js";
import { ClipboardSync } from "../../src/session/ClipboardSync.js";
import { Session } from "../../src/session/Session.js";
import { systemClock as clock } from "../../src/utils/clock.js";
import { FakeDeviceClipboard } from "../support/FakeDeviceClipboard.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { waitFor } from "../support/waitFor.js";

// None of these is a word, so no message holds part of one by chance.
export const ACCOUNT = { username: "ada", password: "Tr0ub4dor&3é9" };
export const TYPED = "pin 480zq Ж 913xk";
export const DEVICE_COPY = "qv7-Zk2m-Wx9p-Jd4r";
export const MAC_COPY = "hb3-Yt8n-Lc5g-Fs6w";

const RESIZED_WIDTH = 1200;

/** A Mac that copies in answer to the device's copy, and does `mishap` at a right-click. */
export async function hostMac(t, { mishap = (mac) => mac.cutLink(), ...options } = {}) {
  const { username: user, password } = ACCOUNT;
  const mac = await withPracticeMac(t, { user, password, ...options });
  mac.on("log", ({ type, button }) =>
    setImmediate(() => {
      if (type === "clipboard") mac.desktop.copy({ kind: "text", text: MAC_COPY });
      else if (type === "click" && button === "right") mishap(mac);
    }),
  );
  return mac;
}

/**
 * Signs in, types, points, copies both ways, resizes, outlasts the mishap and leaves. Resolves to
 * how it ended and every error on the way, however far the session got.
 */
export async function visit({ createLink, host, port, ...options }) {
  const errors = [];
  const keepingErrors = () => {
    const link = createLink();
    link.on("error", (error) => errors.push(error));
    return link;
  };
  const session = new Session({ createLink: keepingErrors, clock });
  const clipboard = new FakeDeviceClipboard();
  const sync = new ClipboardSync({ session, clipboard, clock });
  const input = new Input({ mac: session, clock, platform: "ios" });
  session.on("live", (live) => input.setLive(live));
  sync.setEnabled(true);
  const view = { width: 800, height: 600 };
  session.start({ host, port, view, credentials: ACCOUNT, clipboardSync: true, ...options });

  const steps = [
    [() => {}, ({ state }) => state === "streaming"],
    [
      () => clipboard.copy({ kind: "text", text: DEVICE_COPY }),
      () => clipboard.item.text === MAC_COPY,
    ],
    [
      () => {
        input.handle({ t: clock.now(), type: "text", text: TYPED });
        session.sendScroll({ x: 9, y: 400, dx: 0, dy: 30 });
        session.setPreset("larger");
      },
      ({ remoteWidth, resizing }) => remoteWidth === RESIZED_WIDTH && !resizing,
    ],
    [
      () => [2, 0].forEach((buttons) => session.sendPointer({ x: 9, y: 400, buttons, clicks: 1 })),
      ({ reconnects }) => reconnects === 1,
    ],
  ];
  for (const [act, isDone] of steps) {
    if (session.snapshot.error) break;
    act();
    await waitFor(() => session.snapshot.error || isDone(session.snapshot), String(isDone));
  }
  await session.end();
  input.dispose();
  sync.dispose();
  const { error, reconnects } = session.snapshot;
  return { outcome: error?.code ?? `reconnects: ${reconnects}`, errors: [...errors, error] };
}
