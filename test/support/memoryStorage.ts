export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => items.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function memorySecrets() {
  const items = new Map();
  return {
    items,
    get: async (key) => items.get(key) ?? null,
    set: async (key, secret) => void items.set(key, secret),
    remove: async (key) => void items.delete(key),
  };
}

export function memoryFiles() {
  const items = new Map();
  const under = (folder) => [...items.keys()].filter((name) => name.startsWith(folder));
  return {
    items,
    write: async (name, content) => void items.set(name, Buffer.from(content)),
    readBytes: async (name) => (items.has(name) ? new Uint8Array(items.get(name)) : null),
    readText: async (name) => items.get(name)?.toString() ?? null,
    uriOf: async (name) => (items.has(name) ? `data:;base64,${items.get(name).toString('base64')}` : null),
    list: async (folder) => under(folder).map((name) => ({ name, bytes: items.get(name).length })),
    remove: async (name) => (name.endsWith('/') ? under(name) : [name]).forEach((each) => items.delete(each)),
    temporaryBytes: async () => 0,
    clearTemporary: async () => undefined,
  };
}
