// Runs one target's cases until its time is up. The runner watches `progress` for a hang.
import { parentPort, workerData } from "node:worker_threads";
import { runCase } from "./runCase.js";

const { name, firstSeed, ms, progress } = workerData;
const outcomes = {};
const findings = {};
const endsAt = performance.now() + ms;
for (progress[0] = firstSeed; performance.now() < endsAt; progress[0]++) {
  try {
    const outcome = await runCase(name, progress[0]);
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  } catch (error) {
    const place = /^ +at .*file:.*/m.exec(error.stack)?.[0].trim();
    findings[place] ??= `seed ${progress[0]}: ${error.message.split("\n")[0]} ${place}`;
  }
}
parentPort.postMessage({ outcomes, findings: Object.values(findings) });
