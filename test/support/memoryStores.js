export function createMemoryFiles() {
  const contents = new Map();
  return {
    list: async () => [...contents.keys()],
    size: async (name) => contents.get(name)?.length ?? 0,
    freeBytes: async () => 1e9,
    async read(name) {
      if (!contents.has(name)) throw new Error(`There is no file called ${name}.`);
      return new Uint8Array(contents.get(name));
    },
    async append(name, bytes) {
      contents.set(name, Buffer.concat([contents.get(name) ?? Buffer.alloc(0), bytes]));
    },
    async remove(name) {
      contents.delete(name);
    },
  };
}

export function createMemorySettings() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    clear: async () => items.clear(),
  };
}

export function createMemoryTokens() {
  const { getItem, setItem, removeItem } = createMemorySettings();
  return { get: getItem, set: setItem, remove: removeItem };
}

export function createMemoryOutbox(fetch) {
  const outbox = {
    chunks: [],
    append: async (bytes) => void outbox.chunks.push(bytes),
    clear: async () => void (outbox.chunks = []),
    async put({ url, headers, signal }) {
      const body = Buffer.concat(outbox.chunks);
      const reply = await fetch(url, { method: 'PUT', headers, body, signal });
      return { status: reply.status, data: await reply.text() };
    },
  };
  return outbox;
}
