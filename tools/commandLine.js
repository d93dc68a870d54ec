import { parseArgs } from "node:util";
import { parseAddress } from "../src/utils/address.js";

export const USAGE_STATUS = 2;

/** The command was given something that it cannot use. */
export class UsageError extends Error {
  /** With where to look next. npm keeps for itself the options that come before a "--". */
  get explanation() {
    const npm = process.env.npm_lifecycle_event ? " With npm, options go after --." : "";
    return `${this.message} See --help.${npm}`;
  }
}

export const wantsHelp = (args) => args.includes("--help") || args.includes("-h");

/** `texts` name the options that take a value, and `switches` those that take none. */
export function parseFlags(args, { texts, switches, allowPositionals = false }) {
  const options = Object.fromEntries([
    ...texts.map((name) => [name, { type: "string" }]),
    ...switches.map((name) => [name, { type: "boolean" }]),
  ]);
  try {
    return parseArgs({ args, options, allowPositionals });
  } catch (error) {
    const [sentence] = error.message.split(/\.?\n|\. |\.$/);
    const [, flag] = /^Option '(--[\w-]+).*(?:missing|ambiguous)$/.exec(sentence) ?? [];
    if (!flag) throw new UsageError(`${sentence}.`);
    throw new UsageError(`${flag} needs a value. Write ${flag}=VALUE if it starts with a dash.`);
  }
}

/** An option's number, or undefined if the option was left out. */
export function numberFlag(values, name, { most, whole = true }) {
  const text = values[name]?.trim();
  if (text === undefined) return undefined;
  const value = text === "" ? NaN : Number(text);
  if (value >= 0 && value <= most && (!whole || Number.isInteger(value))) return value;
  throw new UsageError(`--${name} takes a ${whole ? "whole " : ""}number from 0 to ${most}.`);
}

/** A host as people paste it, with the port that it or --port names, if either does. */
export function readAddress(text, flagPort) {
  const { host, port, error } = parseAddress(text);
  if (error) throw new UsageError(error);
  if (port !== null && flagPort !== undefined && port !== flagPort) {
    throw new UsageError("The host and --port name different ports.");
  }
  return { host, port: port ?? flagPort };
}

const LISTEN_FAILURES = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Choose another with --port.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Choose another with --port.`,
  EADDRNOTAVAIL: () => "--host must be an address of this computer.",
  ENOTFOUND: () => "--host must be an address of this computer.",
};

/** Ends a command that serves something, with the reason why it cannot. */
export function exitWith(error) {
  const isUsage = error instanceof UsageError;
  console.error(
    isUsage ? error.explanation : (LISTEN_FAILURES[error.code]?.(error) ?? error.message),
  );
  process.exit(isUsage ? USAGE_STATUS : 1);
}
