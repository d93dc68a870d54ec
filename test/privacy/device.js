// The engine in a process of its own, so that its packets and its output are its alone. It reads a
// plan as JSON, and writes what came of it to `plan.resultFile`.
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { json } from "node:stream/consumers";
import { inspect } from "node:util";
import { probeMac } from "../../src/protocol/dial.js";
import { MacLink } from "../../src/protocol/MacLink.js";
import { systemClock as clock } from "../../src/utils/clock.js";
import { BonjourBrowser } from "../../tools/bridge/bonjour.js";
import { createNodePort } from "../../tools/node-port/index.js";
import { visit } from "./visit.js";

const { resultFile, discover, visits } = await json(process.stdin);
const platform = { port: createNodePort(), clock };

async function findMac() {
  const browser = new BonjourBrowser("_rfb._tcp");
  const [{ addresses: host, port }] = await once(browser, "found");
  const isReachable = await probeMac(platform, host, port);
  browser.close();
  return isReachable && { host, port };
}

const found = discover && (await findMac());
const results = await Promise.all(
  visits.map(async (plan) => {
    const createLink = () => new MacLink(platform);
    const { outcome, errors } = await visit({ createLink, ...found, ...plan });
    return { outcome, errors: inspect(errors, { depth: null, showHidden: true }) };
  }),
);
writeFileSync(resultFile, JSON.stringify(results));
