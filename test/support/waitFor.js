import { setTimeout as delay } from "node:timers/promises";

/** Polls on real time until `probe` gives something truthy, and returns it. */
export async function waitFor(probe, what = String(probe), timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await probe();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${what}`);
    await delay(10);
  }
}
