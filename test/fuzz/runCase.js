import assert from "node:assert/strict";
import { getHeapStatistics } from "node:v8";
import { MessageError } from "../../src/services/bridge/messages.js";
import { Refusal } from "../../src/protocol/companion/pairing.js";
import { LinkError } from "../../src/utils/errors.js";
import { Mutator } from "./Mutator.js";
import * as bridge from "./targets/bridge.js";
import * as companion from "./targets/companion.js";
import * as media from "./targets/media.js";
import * as messages from "./targets/messages.js";
import * as session from "./targets/session.js";
import * as signIn from "./targets/signIn.js";

/** Each takes a Mutator, and may throw only its parser's refusal. */
export const TARGETS = { ...signIn, ...messages, ...media, ...companion, ...bridge, ...session };

// The largest thing that a few bytes may rightly ask for is a clipboard item of 10 MB.
const MAX_ALLOCATED_BYTES = 48 * 2 ** 20;

const PRINTING = ["log", "warn", "error"];
const CONSOLE = { ...console };

const bufferBytes = () => getHeapStatistics().external_memory;

/** Gives "accepted" or the reason for the refusal, and throws if the case is a finding. */
export async function runCase(name, seed) {
  const before = bufferBytes();
  const printed = [];
  for (const method of PRINTING) console[method] = (text) => printed.push(text);
  let outcome;
  try {
    outcome = (await TARGETS[name](new Mutator(seed))) ?? "accepted";
  } catch (error) {
    if (![LinkError, MessageError, Refusal].some((kind) => error instanceof kind)) throw error;
    outcome = (error.details?.cause ?? error.code ?? error.message).replace(/ -?\d+$/, "");
  } finally {
    for (const method of PRINTING) console[method] = CONSOLE[method];
  }
  assert.deepEqual(printed, [], "A parser wrote to the log");
  assert.ok(bufferBytes() - before < MAX_ALLOCATED_BYTES, "A large allocation");
  return outcome;
}
