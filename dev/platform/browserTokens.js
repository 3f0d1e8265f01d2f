import { createStore, del, get, set } from 'idb-keyval';

/** The browser's stand-in for the phone's secure store. */
export function createBrowserTokens() {
  const store = createStore('gentle-slope-tokens', 'tokens');
  return {
    get: async (key) => (await get(key, store)) ?? null,
    set: (key, text) => set(key, text, store),
    remove: (key) => del(key, store),
  };
}
