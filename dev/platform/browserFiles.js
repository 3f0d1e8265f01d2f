import { createStore, del, get, keys, update } from 'idb-keyval';

/** The browser's stand-in for the phone's file store. */
export function createBrowserFiles() {
  const store = createStore('gentle-slope-files', 'files');
  const open = async (name) => {
    const blob = await get(name, store);
    if (!blob) throw new Error(`There is no file called ${name}.`);
    return blob;
  };

  return {
    list: () => keys(store),
    size: async (name) => (await get(name, store))?.size ?? 0,
    read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),
    append: (name, bytes) => update(name, (blob = '') => new Blob([blob, bytes]), store),
    remove: (name) => del(name, store),
    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
