import assert from "node:assert/strict";
import { test } from "node:test";
import { readMac } from "../../src/utils/macRecord.js";
import { announcedAddresses, buildMacRows, mergeAnnouncement } from "../../src/utils/macRows.js";

const service = (serviceName, host, ...addresses) => ({ serviceName, host, port: 5900, addresses });
const saved = (id, fields) => readMac({ name: id, ...fields }, id);
const summary = (rows) => rows.map((row) => `${row.mac.name}${row.saved ? " (saved)" : ""}`);

test("N2 a saved Mac that moved has one row, and its old address is not tried", () => {
  const mac = saved("Mini", { host: "192.168.1.20", serviceName: "Mini" });
  const services = [
    [
      service("Mini", "mini.local", "192.168.1.20"),
      service("Mini", "mini.local", "fd00::37"),
      service("Mini", "mini.local", "192.168.1.37"),
    ].reduce(mergeAnnouncement, undefined),
    service("Newcomer", "newcomer.local", "192.168.1.20"),
  ];

  const { nearby, elsewhere } = buildMacRows([mac], services);
  assert.deepEqual(summary(nearby), ["Mini (saved)", "Newcomer"]);
  assert.deepEqual(elsewhere, []);
  assert.equal(nearby[0].mac.host, "mini.local");
  assert.deepEqual(announcedAddresses(mac, services), ["192.168.1.37", "fd00::37"]);
});

test("a computer that took a named Mac's address is not mistaken for it", () => {
  const mac = saved("Mini", { host: "192.168.1.20", serviceName: "Mini" });
  const services = [service("Newcomer", "newcomer.local", "192.168.1.20")];
  const { nearby, elsewhere } = buildMacRows([mac], services);
  assert.deepEqual([summary(nearby), summary(elsewhere)], [["Newcomer"], ["Mini (saved)"]]);
  assert.equal(announcedAddresses(mac, services), null);
});

test("two service names on one host and port are one Mac", () => {
  const services = [
    service("Mini", "mini.local", "10.0.0.2"),
    service("Mini (2)", "Mini.local.", "10.0.0.3"),
  ];
  const { nearby } = buildMacRows([], services);
  assert.deepEqual(summary(nearby), ["Mini"]);
  assert.deepEqual(announcedAddresses(nearby[0].mac, services), ["10.0.0.2", "10.0.0.3"]);
});

test("a Mac added by name or address joins its announcement and learns its Bonjour name", () => {
  for (const host of ["mini.local", "10.0.0.2"]) {
    const macs = [saved("Desk", { host })];
    const { nearby } = buildMacRows(macs, [service("Mini", "Mini.local", "10.0.0.2")]);
    assert.deepEqual(summary(nearby), ["Desk (saved)"]);
    assert.deepEqual([nearby[0].mac.host, nearby[0].mac.serviceName], [host, "Mini"]);
  }
});

test("a Mac that was renamed is still found by its host name", () => {
  const macs = [saved("Desk", { host: "mini.local", serviceName: "Old name" })];
  const { nearby } = buildMacRows(macs, [service("New name", "mini.local", "10.0.0.2")]);
  assert.deepEqual(summary(nearby), ["Desk (saved)"]);
});

test("another port on the same host is another entry", () => {
  const macs = [saved("Guest", { host: "mini.local", port: 5901 })];
  const { nearby, elsewhere } = buildMacRows(macs, [service("Mini", "mini.local", "10.0.0.2")]);
  assert.deepEqual([summary(nearby), summary(elsewhere)], [["Mini"], ["Guest (saved)"]]);
});

test("the practice Mac added by address stays apart from its announcement", () => {
  const practice = { ...service("Practice Mac", "127.0.0.1", "127.0.0.1"), account: {} };
  const { nearby, elsewhere } = buildMacRows([saved("Mine", { host: "127.0.0.1" })], [practice]);
  assert.deepEqual([summary(nearby), summary(elsewhere)], [["Practice Mac"], ["Mine (saved)"]]);
});

test("rows are in name order, and an announced name is cut to what can be saved", () => {
  const names = ["beta", "Gamma", "Alpha", "z".repeat(63)];
  const { nearby } = buildMacRows(
    [],
    names.map((name) => service(name, `${name}.local`)),
  );
  assert.deepEqual(summary(nearby), ["Alpha", "beta", "Gamma", "z".repeat(40)]);
  assert.deepEqual(nearby[3].mac.serviceName, names[3]);
});
