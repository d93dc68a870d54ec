import { PRESETS } from "./presets.js";

export const DEFAULT_PORT = 5900;
export const MAX_NAME_LENGTH = 40;

const isText = (value) => typeof value === "string" && value !== "";
const isFlag = (value) => typeof value === "boolean";
const oneOf =
  (...values) =>
  (value) =>
    values.includes(value);

export const isPresetId = oneOf(...PRESETS.map(({ id }) => id));

export const isPort = (value) => Number.isInteger(value) && value >= 1 && value <= 65535;

/** Each optional field of a saved Mac: what it may hold, and its value otherwise. */
const FIELDS = {
  port: [isPort, DEFAULT_PORT],
  source: [oneOf("discovered", "manual"), "manual"],
  serviceName: [isText, null],
  lastConnectedAt: [isText, null],
  rememberCredentials: [isFlag, false],
  preferredPresetId: [isPresetId, null],
  hostKey: [isText, null],
  // Null until the user has been asked.
  displayMode: [oneOf("virtual", "mirror"), null],
  allowH264: [isFlag, false],
  allowPasswordSignIn: [isFlag, false],
};

/**
 * A whole Mac record from some of its fields, or undefined without a host. Fields that this
 * release does not know are kept, so that saving the record again does not lose them.
 */
export function readMac(fields, id) {
  if (!isText(fields?.host)) return undefined;
  const mac = { ...fields, id, name: isText(fields.name) ? fields.name : fields.host };
  for (const [field, [isValid, fallback]] of Object.entries(FIELDS)) {
    if (!isValid(mac[field])) mac[field] = fallback;
  }
  return mac;
}
