import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { formatAddress, parseAddress, parsePort } from "../../src/utils/address.js";
import { applyMacForm, readMacForm } from "../../src/utils/macForm.js";

const SEED = { seed: 5900, numRuns: 500 };
const form = (fields) => ({ name: "Mini", host: "mini.local", port: "5900", ...fields });

test("N1 the host field takes names, ports and IPv6, and blocks a bad address", () => {
  const read = (host) => readMacForm(form({ host }));
  for (const [typed, host, port] of [
    [" mini.local ", "mini.local", 5900],
    ["192.168.1.20:5901", "192.168.1.20", 5901],
    ["fd00::1:5900", "fd00::1:5900", 5900],
    ["[fd00::1]:5901", "fd00::1", 5901],
  ]) {
    assert.deepEqual(read(typed), { values: { name: "Mini", host, port }, errors: {} });
  }
  assert.match(read("192.168.1.256").errors.host, /0 to 255/);
});

test("addresses are read as they are pasted", () => {
  for (const [typed, host, port = null] of [
    ["vnc://Mini.local/", "mini.local"],
    ["VNC://192.168.1.20:5901/?quality=full", "192.168.1.20", 5901],
    ["vnc://kim:p@ss/word@mini.local", "mini.local"],
    ["kim@mini.local", "mini.local"],
    ["mini.local.", "mini.local"],
    ["mini.local::5902", "mini.local", 5902],
    ["\u202a192.168.1.20\u202c\n", "192.168.1.20"],
    ["１９２．１６８．１．２０：５９０１", "192.168.1.20", 5901],
    ["[FD00:0:0:0:0:0:0:1]", "fd00::1"],
    ["fe80::1%en0", "fe80::1%en0"],
    ["vnc://[fe80::1%25en0]:5901", "fe80::1%en0", 5901],
    ["büro-mac.local", "büro-mac.local"],
    ["mini", "mini"],
  ]) {
    assert.deepEqual(parseAddress(typed), { host, port }, typed);
  }
});

test("a bad address gets a message that names the cause", () => {
  for (const [typed, cause] of [
    ["  ", /Enter the Mac's name/],
    ["vnc://", /Enter the Mac's name/],
    ["Studio Mac", /no spaces/],
    ["192.168.1", /four numbers/],
    ["192.168.01.20", /four numbers/],
    ["1", /four numbers/],
    ["fd00:::1", /IPv6/],
    ["mini.local:70000", /1 to 65535/],
    ["mini.local:", /1 to 65535/],
    ["https://mini.local", /doesn't use https/],
    ["mini..local", /letters, digits/],
    ["<b>mini</b>", /letters, digits/],
    [`${"a.".repeat(130)}local`, /too long/],
    ["a".repeat(1_000_000), /too long/],
  ]) {
    assert.match(parseAddress(typed).error ?? "accepted", cause, typed.slice(0, 40));
  }
});

test("a port is a whole number from 1 to 65535", () => {
  assert.deepEqual(["1", " 5900 ", "65535"].map(parsePort), [1, 5900, 65535]);
  for (const text of ["", "0", "65536", "70000", "-1", "59.5", "1e3", "0x10", "59 00"]) {
    assert.equal(parsePort(text), null, text);
  }
});

test("whatever is accepted is read back the same from how it is shown", async () => {
  const noise = fc.string({ unit: fc.constantFrom(..."af01.:[]%@/- é") });
  const host = fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain(), noise, fc.string({ unit: "binary" }));
  await fc.assert(
    fc.property(host, fc.integer({ min: 1, max: 5899 }), (typed, port) => {
      const parsed = parseAddress(typed);
      if (parsed.error) return assert.equal(parsed.host, undefined);
      const address = { host: parsed.host, port };
      assert.deepEqual(parseAddress(formatAddress(address)), address);
    }),
    SEED,
  );
});

test("a name has 1 to 40 characters", () => {
  const problem = (name) => readMacForm(form({ name })).errors.name;
  assert.match(problem("   "), /Enter a name/);
  assert.match(problem("a".repeat(41)), /at most 40/);
  assert.equal(problem("🖥".repeat(40)), undefined);
});

test("an address cannot be saved twice", () => {
  const saved = [{ name: "Office", host: "mini.local", port: 5900 }];
  assert.match(readMacForm(form({ host: "MINI.local." }), saved).errors.host, /“Office”/);
  assert.deepEqual(readMacForm(form({ port: "5901" }), saved).errors, {});
});

test("a new address ends following by name but keeps the host key; a rename changes neither", () => {
  const mac = { host: "mini.local", port: 5900, serviceName: "Mini", hostKey: "ab" };
  const renamed = applyMacForm(mac, { name: "Desk", host: "mini.local", port: 5900 });
  assert.deepEqual(renamed, { ...mac, name: "Desk" });
  const moved = applyMacForm(mac, { name: "Desk", host: "10.0.0.2", port: 5900 });
  assert.deepEqual([moved.serviceName, moved.source, moved.hostKey], [null, "manual", "ab"]);
});
