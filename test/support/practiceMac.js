import assert from "node:assert/strict";
import { startPracticeMac } from "../../tools/practice-mac/index.js";

/**
 * A practice Mac for one test: it plays a clip and signs in cheaply unless told otherwise. It is
 * closed after the test, which fails on any violation that `allow` does not name.
 */
export async function withPracticeMac(t, { allow = [], ...options } = {}) {
  const mac = await startPracticeMac({ video: "clip", iterations: 10, ...options });
  t.after(async () => {
    await mac.close();
    const unexpected = mac.violations.filter(({ name }) => !allow.includes(name));
    assert.deepEqual(unexpected, [], "The practice Mac saw the viewer make mistakes");
  });
  return mac;
}
