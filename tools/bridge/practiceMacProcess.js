// The practice Mac of `npm start`. Encoding has a process of its own, so it never delays the bridge.
import { exitWith } from "../commandLine.js";
import { SIGNALS } from "../launcher/programs.js";
import { startPracticeMac } from "../practice-mac/index.js";
import { loadPrivateKey } from "../practice-mac/savedKey.js";
import { onUsualPort } from "./usualPort.js";

const USUAL_PORT = 5990;

// Ctrl-C reaches this process too, but the bridge must leave the Mac first. The channel closes
// however the bridge ends.
for (const signal of SIGNALS) process.on(signal, () => {});
process.on("disconnect", () => process.exit());

const { host, port, user, password } = await onUsualPort(USUAL_PORT, (portNumber) =>
  startPracticeMac({ port: portNumber, paced: true, privateKey: loadPrivateKey() }),
).catch(exitWith);
process.send({ host, port, user, password });
