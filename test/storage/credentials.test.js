import assert from "node:assert/strict";
import { test } from "node:test";
import { CredentialVault } from "../../src/services/storage/CredentialVault.js";

const ACCOUNT = { username: "user", password: ' pä"ss ' };

function vaultOver(held = new Map()) {
  const secrets = {
    get: async (key) => held.get(key) ?? null,
    set: async (key, text) => held.set(key, text),
    remove: async (key) => held.delete(key),
  };
  return { vault: new CredentialVault(secrets), held, secrets };
}

function appStorage() {
  const items = new Map();
  return { getItem: async (key) => items.get(key), setItem: async (...item) => items.set(...item) };
}

test("a password comes back exactly, for its own Mac only, until it is removed", async () => {
  const { vault } = vaultOver();
  await vault.save("a", ACCOUNT);
  assert.deepEqual(await vault.load("a"), ACCOUNT);
  assert.equal(await vault.load("b"), null);
  await vault.remove("a");
  assert.equal(await vault.load("a"), null);
});

test("clearing leaves nothing, even of saves that overlapped", async () => {
  const { vault, held } = vaultOver();
  await Promise.all([vault.save("a", ACCOUNT), vault.save("b", ACCOUNT), vault.clear()]);
  assert.equal(held.size, 0);
});

test("a fresh install clears the passwords of an old one; a restart does not", async () => {
  const { vault, held } = vaultOver();
  const installed = appStorage();
  await vault.clearOnFirstRun(installed);
  await vault.save("a", ACCOUNT);

  await vaultOver(held).vault.clearOnFirstRun(installed);
  assert.deepEqual(await vault.load("a"), ACCOUNT);

  await vaultOver(held).vault.clearOnFirstRun(appStorage());
  assert.equal(held.size, 0);
});

test("app storage that cannot be read is not taken for a fresh install", async () => {
  const { vault } = vaultOver();
  await vault.save("a", ACCOUNT);
  await assert.rejects(vault.clearOnFirstRun({ getItem: () => Promise.reject(new Error("busy")) }));
  assert.deepEqual(await vault.load("a"), ACCOUNT);
});

test("an entry that is damaged or cannot be decrypted counts as none", async (t) => {
  const { vault, held, secrets } = vaultOver();
  await vault.save("a", ACCOUNT);
  t.mock.method(secrets, "get", () => Promise.reject(new Error("no key")), { times: 1 });
  assert.equal(await vault.load("a"), null);
  held.set("credential.a", "{");
  assert.equal(await vault.load("a"), null);
});
