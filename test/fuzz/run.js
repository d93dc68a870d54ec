// Fuzzes the named targets, or all of them, side by side. Exits 0 only if nothing was found.
import { parseArgs } from "node:util";
import { Worker } from "node:worker_threads";
import { TARGETS } from "./runCase.js";

const HEAP_CAP_MB = 128;
const HANG_MS = 20_000;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seconds: { type: "string", default: "300" }, seed: { type: "string", default: "1" } },
});
const names = positionals.length > 0 ? positionals : Object.keys(TARGETS);
const [ms, firstSeed] = [values.seconds * 1000, Number(values.seed)];
if (!names.every((name) => Object.hasOwn(TARGETS, name)) || !(ms > 0) || !(firstSeed >= 0)) {
  const choices = Object.keys(TARGETS).join(" ");
  console.error(`Usage: node test/fuzz/run.js [--seconds N] [--seed FIRST] [${choices}]`);
  process.exit(2);
}

async function fuzz(name) {
  const progress = new Uint32Array(new SharedArrayBuffer(4));
  const worker = new Worker(new URL("worker.js", import.meta.url), {
    workerData: { name, firstSeed, ms, progress },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_CAP_MB },
  });
  const { promise, resolve } = Promise.withResolvers();
  const stop = (why) => resolve({ outcomes: {}, findings: [`seed ${progress[0]}: ${why}`] });
  let lastSeen = null;
  const watch = setInterval(() => {
    if (progress[0] === lastSeen) stop("a hang");
    lastSeen = progress[0];
  }, HANG_MS);
  worker.on("message", resolve);
  worker.on("error", (error) => stop(error.stack));
  worker.on("exit", () => stop("a promise that never settles"));

  const { outcomes, findings } = await promise;
  clearInterval(watch);
  await worker.terminate();
  console.log(`${name}: ${progress[0] - firstSeed} cases, ${findings.length} findings`);
  console.log(`  ${JSON.stringify(outcomes)}`);
  for (const finding of findings) console.log(`  ${finding}`);
  if (findings.length > 0) process.exitCode = 1;
}

await Promise.all(names.map(fuzz));
