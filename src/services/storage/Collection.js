const FORMAT_VERSION = 1;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Stored records of one kind, each under its own key: `v1/<kind>/<id>`. One key to a record keeps
 * damage to that record, and the version in the key keeps this release away from whatever a later
 * format stores.
 */
export class Collection {
  #backend;
  #prefix;
  #read;
  #writes = Promise.resolve();

  /** `read(value, id)` gives the usable form of a stored value, or undefined if it has none. */
  constructor(backend, kind, read) {
    this.#backend = backend;
    this.#prefix = `v${FORMAT_VERSION}/${kind}/`;
    this.#read = read;
  }

  /** Every id in storage, those of damaged records included. */
  async ids() {
    await this.#writes;
    const keys = await this.#backend.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.#prefix))
      .map((key) => key.slice(this.#prefix.length));
  }

  /** The readable records by id. Damaged ones are left in storage as they are. */
  async load() {
    const ids = await this.ids();
    const stored = await this.#backend.multiGet(ids.map((id) => this.#prefix + id));
    const records = new Map();
    for (const [key, text] of stored) {
      const id = key.slice(this.#prefix.length);
      const record = this.#read(parse(text), id);
      if (record !== undefined) records.set(id, record);
    }
    return records;
  }

  /** `entries` is a list of `[id, value]`. */
  put(entries) {
    const pairs = entries.map(([id, value]) => [this.#prefix + id, JSON.stringify(value)]);
    return this.#write(() => pairs.length > 0 && this.#backend.multiSet(pairs));
  }

  remove(ids) {
    const keys = ids.map((id) => this.#prefix + id);
    return this.#write(() => keys.length > 0 && this.#backend.multiRemove(keys));
  }

  // In order, so that a save cannot land after the delete that followed it.
  #write(operation) {
    const done = this.#writes.then(operation);
    this.#writes = done.catch(() => {});
    return done;
  }
}
