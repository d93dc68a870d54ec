import { MacLink } from "../../src/protocol/MacLink.js";
import { ClipboardSync } from "../../src/session/ClipboardSync.js";
import { Session } from "../../src/session/Session.js";
import { systemClock as clock } from "../../src/utils/clock.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { FakeDeviceClipboard } from "./FakeDeviceClipboard.js";
import { waitFor } from "./waitFor.js";

/** The real engine streaming from a practice Mac, and syncing with a fake device clipboard. */
export async function openSyncedSession({ host, port: portNumber, user, password }) {
  const port = createNodePort();
  const device = new FakeDeviceClipboard();
  const session = new Session({ createLink: () => new MacLink({ port, clock }), clock });
  const sync = new ClipboardSync({ session, clipboard: device, clock });
  sync.setEnabled(true);
  session.start({
    host,
    port: portNumber,
    credentials: { username: user, password },
    view: { width: 800, height: 600 },
    decoders: await port.probeDecoders(),
    clipboardSync: true,
  });
  await waitFor(() => {
    if (session.snapshot.error) throw new Error(session.snapshot.error.message);
    return session.snapshot.state === "streaming";
  }, "the stream");

  function close() {
    sync.dispose();
    return session.end();
  }
  return { device, session, sync, close };
}
