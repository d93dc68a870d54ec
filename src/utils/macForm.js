import { canonicalHost, parseAddress, parsePort, PORT_RANGE_ERROR } from "./address.js";
import { MAX_NAME_LENGTH } from "./macRecord.js";

/**
 * Reads the Add or Edit form's text. Gives `{ values, errors }`, with a message in `errors` for
 * each field that blocks saving. A port typed into the address wins over the port field.
 */
export function readMacForm(form, otherMacs = []) {
  const errors = {};

  const name = form.name.trim();
  if (name === "") errors.name = "Enter a name for this Mac.";
  else if ([...name].length > MAX_NAME_LENGTH) {
    errors.name = `Use at most ${MAX_NAME_LENGTH} characters.`;
  }

  const { host, port: typedPort, error } = parseAddress(form.host);
  if (error) errors.host = error;

  const port = typedPort ?? parsePort(form.port);
  if (port === null) errors.port = PORT_RANGE_ERROR;

  const twin = otherMacs.find((mac) => mac.port === port && canonicalHost(mac.host) === host);
  if (twin) errors.host = `This address is already saved as “${twin.name}”.`;

  return { values: { name, host, port }, errors };
}

/**
 * A saved Mac after an edit. A new address stops it following its Bonjour name, but it keeps its
 * host key, so that a saved password is not offered to a different computer unasked.
 */
export function applyMacForm(mac, values) {
  const moved = canonicalHost(mac.host) !== values.host || mac.port !== values.port;
  return { ...mac, ...values, ...(moved && { source: "manual", serviceName: null }) };
}
