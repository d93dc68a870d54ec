import assert from "node:assert/strict";
import crypto from "node:crypto";
import test from "node:test";
import * as fc from "fast-check";
import { greet } from "../../src/protocol/signIn/greeting.js";
import { N, power, toPadded } from "../../src/protocol/signIn/group.js";
import { chooseLoginSession } from "../../src/protocol/signIn/loginSession.js";
import { exchangeInit } from "../../src/protocol/signIn/serverInit.js";
import { signIn } from "../../src/protocol/signIn/signIn.js";
import { concat, padTo, toUtf8, u16, u32 } from "../../src/utils/bytes.js";
import { fromHex, toHex, vectorTest } from "../support/vectors.js";
import { cryptoWithRandom, scriptedChannel } from "../support/wire.js";

const ALL_TYPES = [30, 33, 36, 35];
const sha256 = (hex) => crypto.createHash("sha256").update(fromHex(hex)).digest("hex");

function decryptAsMac(serverKey, bytes) {
  const key = { key: fromHex(serverKey.private_pkcs8_der), format: "der", type: "pkcs8" };
  const padded = crypto.privateDecrypt({ ...key, padding: crypto.constants.RSA_NO_PADDING }, bytes);
  assert.equal(padded[1], 2);
  return toHex(padded.subarray(padded.indexOf(0, 2) + 1));
}

function signInAgainst({ inputs, wire }, { edit = {}, ...options } = {}) {
  const said = { ...wire, ...edit };
  const script = said.server_key_reply + said.server_challenge + said.server_proof;
  const { channel, written } = scriptedChannel(fromHex(script + said.server_result));
  const random = cryptoWithRandom(fromHex(inputs.a), fromHex(inputs.client_random));
  const result = signIn(channel, random, { types: ALL_TYPES, credentials: inputs, ...options });
  return { result, written };
}

vectorTest("SRP sign-in sends the expected bytes", "signin-type33.json", async (vectors) => {
  for (const example of vectors.cases) {
    const { result, written } = signInAgainst(example);
    const { hostKey, wrapKey } = await result;
    assert.equal(toHex(wrapKey), example.outputs.wrap_key, example.note);
    assert.equal(hostKey, sha256(vectors.server_key.public_spki_der));

    const [request, identity, proof] = written;
    assert.equal(toHex(request), example.wire.client_key_request);
    assert.equal(toHex(proof), example.wire.client_proof);
    // RSA padding is random, so the name is compared after decryption.
    const outsideRsa = (hex) => hex.slice(0, 28) + hex.slice(28 + 512);
    assert.equal(outsideRsa(toHex(identity)), outsideRsa(example.wire.client_identity));
    const name = decryptAsMac(vectors.server_key, identity.subarray(14, 14 + 256));
    assert.equal(name, example.outputs.identity_plaintext);
  }
});

vectorTest("sign-in refuses a Mac that cheats", "signin-type33.json", async ({ cases, group }) => {
  const [example] = cases;
  const { wire, outputs, inputs } = example;
  const challenge = (from, to) => ({ server_challenge: wire.server_challenge.replace(from, to) });
  const iterations = `${outputs.B}${inputs.iterations.toString(16).padStart(16, "0")}`;
  const cheats = [
    ["badProof", { server_proof: wire.server_proof.replace(outputs.M2, "00".repeat(64)) }],
    ["malformed", challenge(outputs.B, "00".repeat(512))],
    ["malformed", challenge(outputs.B, group.N)],
    ["malformed", challenge(group.N, "ff".repeat(512))],
    ["malformed", challenge(`${group.N}000105`, `${group.N}000101`)],
    ["malformed", challenge(iterations, `${outputs.B}0000000000000000`)],
    ["malformed", challenge(iterations, `${outputs.B}00000000000f4241`)],
    ["malformed", { server_key_reply: "ffffffff" }],
    ["wrongCredentials", { server_proof: "00000006000000020000", server_result: "00000001" }],
    ["wrongCredentials", { server_result: "00000001" }],
  ];
  for (const [code, edit] of cheats) {
    await assert.rejects(signInAgainst(example, { edit }).result, { code });
  }
});

vectorTest("a changed host key is told nothing", "signin-type33.json", async (vectors) => {
  const { result, written } = signInAgainst(vectors.cases[0], { pinnedKey: "00".repeat(32) });
  const hostKey = sha256(vectors.server_key.public_spki_der);
  await assert.rejects(result, { code: "hostKeyChanged", details: { hostKey } });
  assert.equal(written.length, 1);
});

vectorTest("the password form needs consent", "signin-type33-plain.json", async (vectors) => {
  const pinnedKey = sha256(vectors.server_key.public_spki_der);
  for (const { inputs, outputs, wire } of vectors.cases) {
    const attempt = (options) => {
      const { channel, written } = scriptedChannel(
        fromHex(wire.server_key_reply + wire.server_result),
      );
      const fills = [inputs.aes_key, inputs.username_fill, inputs.password_fill].map(fromHex);
      const all = { types: [30, 33], credentials: inputs, ...options };
      return { written, result: signIn(channel, cryptoWithRandom(...fills), all) };
    };
    for (const lacking of [{}, { pinnedKey }, { allowPassword: true }]) {
      const { result, written } = attempt(lacking);
      await assert.rejects(result, { code: "passwordConsentNeeded" });
      assert.equal(written.length, 1);
    }
    const consent = { pinnedKey, allowPassword: true };
    const tooLong = { ...consent, credentials: { username: "é".repeat(32), password: "x" } };
    await assert.rejects(attempt(tooLong).result, { code: "credentialsTooLong" });

    const { result, written } = attempt(consent);
    assert.equal(toHex((await result).wrapKey), outputs.wrap_key);
    assert.equal(toHex(written[1].subarray(0, -256)), wire.client_credentials.slice(0, -512));
    assert.equal(decryptAsMac(vectors.server_key, written[1].subarray(-256)), inputs.aes_key);
  }
});

vectorTest("a real Mac's greeting and ServerInit", "real-mac/server-init.json", async (vectors) => {
  const [types, init] = vectors.cases;
  const hello = concat(toUtf8("RFB 003.889\n"), fromHex(types.bytes + init.bytes));
  const { channel } = scriptedChannel(hello);
  assert.deepEqual(await greet(channel), types.expected.types);
  assert.deepEqual(await exchangeInit(channel), {
    name: init.expected.name,
    offersLoginChoice: false,
    captureRestricted: false,
    takesGestures: true,
  });
});

test("other servers are told apart from a Mac", async () => {
  const greeting = (text) => greet(scriptedChannel(toUtf8(text)).channel);
  await assert.rejects(greeting("RFB 003.008\n"), { code: "notAMac" });
  await assert.rejects(greeting("SSH"), { code: "notAMac" });
  await assert.rejects(greeting("RFB 003.889\n\0"), { code: "turnedAway" });
});

test("the login-session choice follows both readings of the result", async () => {
  const choose = async (allowed, ...outcomes) => {
    const offer = concat(u16(74), u16(1), u32(allowed), u32(0), padTo(64, toUtf8("other")));
    const results = outcomes.map((word) => concat(u16(80), padTo(80, concat(u16(1), u32(word)))));
    const { channel, written } = scriptedChannel(concat(offer, ...results));
    let asked = 0;
    await chooseLoginSession(channel, () => asked++);
    return { command: written[0][8], asked };
  };
  assert.deepEqual(await choose(0b011, 0), { command: 1, asked: 0 });
  assert.deepEqual(await choose(0b001, 2, 3, 4), { command: 0, asked: 1 });
  await assert.rejects(choose(0b001, 0x01000000), { code: "declined" });
  await assert.rejects(choose(0b001, 2), { code: "declined" });
  await assert.rejects(choose(0b100), { code: "otherUserAtMac" });
});

test("Montgomery exponentiation agrees with plain arithmetic", async () => {
  assert.equal(toHex(toPadded(N)), crypto.getDiffieHellman("modp16").getPrime("hex"));
  const bases = fc.oneof(fc.constantFrom(0n, 1n, N - 1n), fc.bigInt(0n, N - 1n));
  const property = fc.asyncProperty(bases, fc.bigInt(0n, 40n), async (base, exponent) => {
    assert.equal(await power(base, exponent), base ** exponent % N);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
