/* global jest */

/** Stands in for a native module under Jest: its functions are mocks, and `send` raises an event. */
export function recordingModule(...functions) {
  const listeners = new Set();
  return {
    ...Object.fromEntries(functions.map((name) => [name, jest.fn()])),
    listeners,
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    send(event, payload) {
      for (const entry of [...listeners]) if (entry.event === event) entry.listener(payload);
    },
  };
}
