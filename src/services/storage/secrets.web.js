// A page has no secure storage, so a remembered password lasts as long as the page does.
const held = new Map();

export const secrets = {
  get: async (key) => held.get(key) ?? null,
  set: async (key, text) => void held.set(key, text),
  remove: async (key) => void held.delete(key),
};
