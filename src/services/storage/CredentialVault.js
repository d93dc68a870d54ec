const INDEX_KEY = "credential-index";
const INSTALLED_KEY = "installed";

const keyFor = (macId) => `credential.${macId}`;

/**
 * Mac passwords, in the system's secure storage. That storage cannot list its keys, and on iOS it
 * outlives the app, so an index of them is kept in it: a fresh install clears what an old one left.
 */
export class CredentialVault {
  #secrets;
  #queue = Promise.resolve();

  /** `secrets` has async `get(key)`, `set(key, text)` and `remove(key)`. */
  constructor(secrets) {
    this.#secrets = secrets;
  }

  /** Gives `{ username, password }`, or null when there is none that can be read. */
  load(macId) {
    return this.#inTurn(async () => {
      const stored = await this.#readJson(keyFor(macId));
      const { username, password } = stored ?? {};
      return typeof username === "string" && typeof password === "string"
        ? { username, password }
        : null;
    });
  }

  save(macId, { username, password }) {
    return this.#inTurn(async () => {
      // The index first, so that no password is ever stored unlisted.
      const ids = await this.#index();
      if (!ids.includes(macId)) await this.#secrets.set(INDEX_KEY, JSON.stringify([...ids, macId]));
      await this.#secrets.set(keyFor(macId), JSON.stringify({ macId, username, password }));
    });
  }

  remove(macId) {
    return this.#inTurn(async () => {
      await this.#secrets.remove(keyFor(macId));
      const ids = await this.#index();
      if (!ids.includes(macId)) return;
      await this.#secrets.set(INDEX_KEY, JSON.stringify(ids.filter((id) => id !== macId)));
    });
  }

  clear() {
    return this.#inTurn(async () => {
      for (const macId of await this.#index()) await this.#secrets.remove(keyFor(macId));
      await this.#secrets.remove(INDEX_KEY);
    });
  }

  /** `appStorage` is deleted with the app, so a missing mark there means a fresh install. */
  async clearOnFirstRun(appStorage) {
    if (await appStorage.getItem(INSTALLED_KEY)) return;
    await this.clear();
    await appStorage.setItem(INSTALLED_KEY, "true");
  }

  async #index() {
    const ids = await this.#readJson(INDEX_KEY);
    return Array.isArray(ids) ? ids : [];
  }

  async #readJson(key) {
    try {
      return JSON.parse(await this.#secrets.get(key));
    } catch {
      // Android throws once its keystore has lost the key; the user then signs in again.
      return null;
    }
  }

  #inTurn(operation) {
    const done = this.#queue.then(operation);
    this.#queue = done.catch(() => {});
    return done;
  }
}
