import crypto from "node:crypto";
import { greet } from "../../../src/protocol/signIn/greeting.js";
import { GENERATOR, N, toNumber, toPadded } from "../../../src/protocol/signIn/group.js";
import { chooseLoginSession } from "../../../src/protocol/signIn/loginSession.js";
import { exchangeInit } from "../../../src/protocol/signIn/serverInit.js";
import { signIn as signInTo } from "../../../src/protocol/signIn/signIn.js";
import { Srp } from "../../../src/protocol/signIn/srp.js";
import {
  counted16,
  counted32,
  counted8,
  join,
  u32,
  u8,
} from "../../../tools/practice-mac/wire/bytes.js";
import * as mac from "../../../tools/practice-mac/wire/macMessages.js";
import { scriptedChannel } from "../../support/wire.js";
import { smallSrpCrypto } from "../smallSrp.js";

const SALT = Buffer.alloc(32, 1);
const STRETCHED = Buffer.alloc(128, 2);
const SECRET = Buffer.of(3);
const jwk = { kty: "RSA", e: "AQAB", n: Buffer.alloc(256, 0xc3).toString("base64url") };
const HOST_KEY = crypto
  .createPublicKey({ key: jwk, format: "jwk" })
  .export({ type: "spki", format: "der" });
const PINNED_KEY = crypto.hash("sha256", HOST_KEY);

// A known secret lets the Mac's side be worked out once, and stretching would take all the time.
const fixedCrypto = {
  ...smallSrpCrypto,
  randomBytes: (length) => (length === 32 ? SECRET : Buffer.alloc(length)),
  pbkdf2: (...args) => args.at(-1)(null, STRETCHED),
};

const srp = new Srp(fixedCrypto);
const verifier = await srp.raise(srp.passwordKey(SALT, STRETCHED));
const A = await srp.raise(toNumber(SECRET));
const B = await srp.serverValue(verifier, 7n);
const { serverProof } = await srp.asServer({ verifier, b: 7n, A, B, salt: SALT });

export async function signIn(m) {
  const reply = (...parts) => counted32(m.bytes(join(u32(2), ...parts), 0.3));
  const block = (...fields) =>
    reply(counted16(counted32(...fields.map((field) => m.bytes(field, 0.1)))));
  const bySrp = () => [
    block(
      ...[
        u8(0),
        counted16(toPadded(N)),
        counted16(u8(Number(GENERATOR))),
        counted8(m.bytes(SALT, 0.1)),
      ],
      ...[counted16(m.bytes(toPadded(B), 0.2)), u32(m.number(0), m.number(1000))],
      counted16(m.bytes(Buffer.from("mda=SHA-512"))),
    ),
    block(counted8(m.bytes(serverProof, 0.2))),
  ];
  const hasSrp = m.below(4) > 0;
  const script = [
    join("RFB 003.889\n", counted8(hasSrp ? u8(30, 33, 36) : u8(30, 33))),
    reply(counted16(m.bytes(HOST_KEY, 0.5))),
    ...(hasSrp ? bySrp() : [reply()]),
    u32(0),
    mac.serverInit({ width: 1440, height: 900, flags: 4, name: m.bytes(Buffer.from("Mac")) }),
    mac.loginChoices(m.number(1), "other"),
    ...[2, 4].map((outcome) => mac.loginOutcome(m.number(outcome))),
  ];
  const { channel } = scriptedChannel(join(...script.map((part) => m.bytes(part, 0.2))));
  await signInTo(channel, fixedCrypto, {
    types: await greet(channel),
    credentials: { username: "user", password: "password" },
    pinnedKey: hasSrp ? null : PINNED_KEY,
    allowPassword: true,
  });
  await exchangeInit(channel);
  await chooseLoginSession(channel, () => {});
}
