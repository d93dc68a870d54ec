import assert from "node:assert/strict";
import path from "node:path";
import test from "node:test";
import { hermesIsMissing as skip, runOnHermes } from "../hermes/runOnHermes.js";
import run from "./hermesLibraries.js";

const INPUT = {
  typed: [" Mini.local ", "vnc://ada@192.168.1.20:5901", "[fd00::0:1]:5901", "192.168.1.256"],
  addresses: ["192.168.1.9", "::ffff:192.168.1.9", "192.168.2.9", "fe80::9%en0", "fd00::1"],
  subnets: [
    { address: "192.168.1.20", prefixLength: 24 },
    { address: "fe80::1", prefixLength: 64 },
  ],
};

test("offers, zlib and addresses come out on Hermes as they do on Node", { skip }, async () => {
  const onHermes = await runOnHermes(path.join(import.meta.dirname, "hermesLibraries.js"), INPUT);
  assert.deepEqual(onHermes.local, [true, true, false, true, false]);
  assert.ok(onHermes.image.isWhole);
  assert.deepEqual(onHermes, await run(INPUT));
});
